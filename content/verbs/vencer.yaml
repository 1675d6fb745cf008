infinitive: vencer
rank: 356
publishedAt: 2026-12-14
image: [crossed-swords, 1st-place-medal]
english: [defeat, defeats, defeated, defeated, defeating]
meanings:
  en: [to defeat, to overcome, to expire]
  bg: [побеждавам, преодолявам, изтичам (за срок)]
  de: [besiegen, überwinden, ablaufen (Frist)]
  fr: [vaincre, surmonter, expirer]
  it: [vincere, sconfiggere, scadere]
  pt: [vencer, derrotar]
  ru: [побеждать, преодолевать, истекать (о сроке)]
synonyms: [derrotar, ganar, superar]
antonyms: [perder]
examples:
  - form: present el
    es: El plazo de matrícula _vence_ el viernes.
    en: The enrolment period ends on Friday.
    bg: Срокът за записване изтича в петък.
    de: Die Einschreibefrist läuft am Freitag ab.
    fr: Le délai d’inscription expire vendredi.
    it: Il termine per l’iscrizione scade venerdì.
    pt: O prazo de matrícula vence na sexta-feira.
    ru: Срок записи истекает в пятницу.
  - form: preterite ellos
    es: Las españolas _vencieron_ a Francia en la final.
    en: The Spanish women defeated France in the final.
    bg: Испанките победиха Франция на финала.
    de: Die Spanierinnen besiegten Frankreich im Finale.
    fr: Les Espagnoles ont battu la France en finale.
    it: Le spagnole hanno sconfitto la Francia in finale.
    pt: As espanholas venceram a França na final.
    ru: Испанки победили Францию в финале.
  - form: future tu
    es: Con el tiempo _vencerás_ tu timidez.
    en: In time you’ll overcome your shyness.
    bg: С времето ще преодолееш стеснителността си.
    de: Mit der Zeit wirst du deine Schüchternheit überwinden.
    fr: Avec le temps, tu vaincras ta timidité.
    it: Con il tempo vincerai la tua timidezza.
    pt: Com o tempo você vai vencer a timidez.
    ru: Со временем ты преодолеешь свою застенчивость.
phrases:
  - es: darse por vencido
    en: to give up
    bg: предавам се
    de: sich geschlagen geben
    fr: s’avouer vaincu
    it: darsi per vinto
    pt: dar-se por vencido
    ru: сдаваться
