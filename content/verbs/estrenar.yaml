infinitive: estrenar
rank: 535
publishedAt: 2027-04-12
image: [running-shoe, sparkles]
english:
  [
    use for the first time,
    uses for the first time,
    used for the first time,
    used for the first time,
    using for the first time,
  ]
meanings:
  en: [to use for the first time, to wear for the first time, to premiere]
  bg: [използвам за първи път, обличам за първи път, представям премиерно]
  de: [einweihen, zum ersten Mal tragen, uraufführen]
  fr: [étrenner, présenter en première]
  it: [usare per la prima volta, indossare per la prima volta, presentare in prima]
  pt: [estrear]
  ru: [использовать впервые, надевать впервые, показывать впервые]
reflexive: estrenarse
synonyms: [inaugurar]
examples:
  - form: present yo
    es: Hoy _estreno_ zapatos y me hacen daño.
    en: I’m wearing new shoes today and they hurt.
    bg: Днес съм с нови обувки и ми убиват.
    de: Heute trage ich neue Schuhe, und sie drücken.
    fr: Aujourd’hui, j’étrenne des chaussures et elles me font mal.
    it: Oggi ho le scarpe nuove e mi fanno male.
    pt: Hoje estou estreando uns sapatos e eles estão me machucando.
    ru: Сегодня я впервые надел новые туфли, и они жмут.
  - form: preterite el
    es: La compañía _estrenó_ la obra en Bilbao.
    en: The company premiered the play in Bilbao.
    bg: Трупата представи премиерата на пиесата в Билбао.
    de: Das Ensemble hat das Stück in Bilbao uraufgeführt.
    fr: La troupe a donné la première de la pièce à Bilbao.
    it: La compagnia ha messo in scena la prima dello spettacolo a Bilbao.
    pt: A companhia estreou a peça em Bilbao.
    ru: Труппа показала премьеру спектакля в Бильбао.
  - form: nearFuture vosotros
    es: ¿Cuándo _vais a estrenar_ la barbacoa?
    en: When are you all going to try out the new barbecue?
    bg: Кога ще изпробвате новото барбекю?
    de: Wann werdet ihr den Grill einweihen?
    fr: Quand allez-vous étrenner le barbecue ?
    it: Quando inaugurerete il barbecue?
    pt: Quando vocês vão estrear a churrasqueira?
    ru: Когда вы собираетесь опробовать новый мангал?
phrases:
  - es: a estrenar
    en: brand new
    bg: чисто нов
    de: nagelneu
    fr: tout neuf
    it: nuovo di zecca
    pt: novo em folha
    ru: совершенно новый
