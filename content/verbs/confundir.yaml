infinitive: confundir
rank: 551
publishedAt: 2027-04-26
image: [confused-face, left-right-arrow]
english: [confuse, confuses, confused, confused, confusing]
meanings:
  en: [to confuse, to mix up]
  bg: [бъркам, обърквам]
  de: [verwechseln, verwirren]
  fr: [confondre, embrouiller]
  it: [confondere, scambiare]
  pt: [confundir]
  ru: [путать, сбивать с толку]
reflexive: confundirse
synonyms: [liar, desconcertar]
antonyms: [distinguir, aclarar]
examples:
  - form: present ellos
    es: Por teléfono todos me _confunden_ con mi hermana.
    en: On the phone everyone mistakes me for my sister.
    bg: По телефона всички ме бъркат със сестра ми.
    de: Am Telefon verwechseln mich alle mit meiner Schwester.
    fr: Au téléphone, tout le monde me confond avec ma sœur.
    it: Al telefono tutti mi scambiano per mia sorella.
    pt: No telefone todos me confundem com minha irmã.
    ru: По телефону все путают меня с сестрой.
  - form: preterite yo
    es: _Confundí_ la sal con el azúcar.
    en: I mistook the salt for sugar.
    bg: Обърках солта със захарта.
    de: Ich habe das Salz mit dem Zucker verwechselt.
    fr: J’ai confondu le sel avec le sucre.
    it: Ho scambiato il sale per lo zucchero.
    pt: Confundi o sal com o açúcar.
    ru: Я перепутал соль с сахаром.
  - form: presentProgressive vosotros
    es: Me _estáis confundiendo_ con tantas explicaciones.
    en: You’re all confusing me with so many explanations.
    bg: Обърквате ме с толкова обяснения.
    de: Ihr verwirrt mich mit euren vielen Erklärungen.
    fr: Vous m’embrouillez avec toutes ces explications.
    it: Mi state confondendo con tutte queste spiegazioni.
    pt: Vocês estão me confundindo com tantas explicações.
    ru: Вы сбиваете меня с толку своими объяснениями.
phrases:
  - es: confundir la velocidad con el tocino
    en: to mix up totally unrelated things
    bg: смесвам съвсем различни неща
    de: Äpfel mit Birnen verwechseln
    fr: mélanger les torchons et les serviettes
    it: prendere fischi per fiaschi
    pt: confundir alhos com bugalhos
    ru: путать божий дар с яичницей
