infinitive: medir
rank: 396
publishedAt: 2026-12-14
image: [straight-ruler, triangular-ruler]
english: [measure, measures, measured, measured, measuring]
meanings:
  en: [to measure]
  bg: [меря, измервам, имам размер]
  de: [messen]
  fr: [mesurer]
  it: [misurare]
  pt: [medir]
  ru: [измерять, мерить, иметь размер]
reflexive: medirse
examples:
  - form: present el
    es: Mi primo _mide_ casi dos metros.
    en: My cousin is almost two metres tall.
    bg: Братовчед ми е висок почти два метра.
    de: Mein Cousin ist fast zwei Meter groß.
    fr: Mon cousin mesure presque deux mètres.
    it: Mio cugino è alto quasi due metri.
    pt: Meu primo mede quase dois metros.
    ru: Мой двоюродный брат ростом почти два метра.
  - form: preterite ellos
    es: Los técnicos _midieron_ el ruido del bar.
    en: The technicians measured the noise from the bar.
    bg: Техниците измериха шума от бара.
    de: Die Techniker haben den Lärm der Bar gemessen.
    fr: Les techniciens ont mesuré le bruit du bar.
    it: I tecnici hanno misurato il rumore del bar.
    pt: Os técnicos mediram o barulho do bar.
    ru: Специалисты измерили уровень шума от бара.
  - form: presentPerfect tu
    es: ¿_Has medido_ el hueco para la nevera?
    en: Have you measured the space for the fridge?
    bg: Измери ли мястото за хладилника?
    de: Hast du die Nische für den Kühlschrank ausgemessen?
    fr: Tu as mesuré l’emplacement du frigo ?
    it: Hai misurato lo spazio per il frigo?
    pt: Você mediu o espaço para a geladeira?
    ru: Ты измерил нишу для холодильника?
phrases:
  - es: medir las palabras
    en: to weigh one’s words
    bg: меря си думите
    de: seine Worte abwägen
    fr: peser ses mots
    it: misurare le parole
    pt: medir as palavras
    ru: взвешивать слова
