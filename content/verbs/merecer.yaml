infinitive: merecer
rank: 289
publishedAt: 2026-12-14
image: [sports-medal, thumbs-up]
english: [deserve, deserves, deserved, deserved, deserving]
meanings:
  en: [to deserve, to be worth]
  bg: [заслужавам]
  de: [verdienen (Lob oder Strafe), wert sein]
  fr: [mériter]
  it: [meritare]
  pt: [merecer]
  ru: [заслуживать, стоить]
reflexive: merecerse
synonyms: [ganarse]
examples:
  - form: present yo
    es: Creo que _merezco_ una explicación.
    en: I think I deserve an explanation.
    bg: Мисля, че заслужавам обяснение.
    de: Ich finde, ich verdiene eine Erklärung.
    fr: Je crois que je mérite une explication.
    it: Credo di meritare una spiegazione.
    pt: Acho que mereço uma explicação.
    ru: По-моему, я заслуживаю объяснения.
  - form: preterite vosotros
    es: Jugasteis mejor y _merecisteis_ ganar.
    en: You all played better and deserved to win.
    bg: Играхте по-добре и заслужавахте да спечелите.
    de: Ihr habt besser gespielt und den Sieg verdient.
    fr: Vous avez mieux joué et vous méritiez de gagner.
    it: Avete giocato meglio e avete meritato di vincere.
    pt: Vocês jogaram melhor e mereceram ganhar.
    ru: Вы играли лучше и заслужили победу.
  - form: imperfect el
    es: Aquella novela _merecía_ un final mejor.
    en: That novel deserved a better ending.
    bg: Онзи роман заслужаваше по-добър край.
    de: Jener Roman hätte ein besseres Ende verdient.
    fr: Ce roman méritait une meilleure fin.
    it: Quel romanzo meritava un finale migliore.
    pt: Aquele romance merecia um final melhor.
    ru: Тот роман заслуживал лучшего финала.
phrases:
  - es: merecer la pena
    en: to be worth it
    bg: струва си
    de: sich lohnen
    fr: valoir la peine
    it: valere la pena
    pt: valer a pena
    ru: стоить того
