infinitive: atacar
rank: 309
publishedAt: 2026-12-14
image: [person-fencing mirrored, collision]
english: [attack, attacks, attacked, attacked, attacking]
meanings:
  en: [to attack]
  bg: [нападам, атакувам]
  de: [angreifen]
  fr: [attaquer]
  it: [attaccare]
  pt: [atacar]
  ru: [нападать, атаковать]
synonyms: [agredir, asaltar]
antonyms: [defender]
examples:
  - form: present ellos
    es: Los lobos rara vez _atacan_ a las personas.
    en: Wolves rarely attack people.
    bg: Вълците рядко нападат хора.
    de: Wölfe greifen nur selten Menschen an.
    fr: Les loups attaquent rarement les humains.
    it: I lupi attaccano raramente le persone.
    pt: Os lobos raramente atacam as pessoas.
    ru: Волки редко нападают на людей.
  - form: preterite el
    es: Una gaviota me _atacó_ para quitarme el bocadillo.
    en: A seagull attacked me to get my sandwich.
    bg: Една чайка ме нападна, за да ми вземе сандвича.
    de: Eine Möwe hat mich angegriffen, um mir mein Brötchen wegzunehmen.
    fr: Une mouette m’a attaqué pour me prendre mon sandwich.
    it: Un gabbiano mi ha attaccato per rubarmi il panino.
    pt: Uma gaivota me atacou para pegar meu sanduíche.
    ru: На меня напала чайка, чтобы отнять бутерброд.
  - form: future nosotros
    es: En la segunda parte _atacaremos_ por las bandas.
    en: In the second half we’ll attack down the wings.
    bg: През второто полувреме ще атакуваме по фланговете.
    de: In der zweiten Halbzeit werden wir über die Flügel angreifen.
    fr: En deuxième mi-temps, nous attaquerons par les ailes.
    it: Nel secondo tempo attaccheremo sulle fasce.
    pt: No segundo tempo vamos atacar pelas laterais.
    ru: Во втором тайме мы будем атаковать по флангам.
phrases:
  - es: atacar por sorpresa
    en: to launch a surprise attack
    bg: нападам изненадващо
    de: überraschend angreifen
    fr: attaquer par surprise
    it: attaccare di sorpresa
    pt: atacar de surpresa
    ru: напасть внезапно
