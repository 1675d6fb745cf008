infinitive: explorar
rank: 581
publishedAt: 2027-05-10
image: [compass, desert-island]
english: [explore, explores, explored, explored, exploring]
meanings:
  en: [to explore, to examine]
  bg: [изследвам, проучвам]
  de: [erkunden, erforschen]
  fr: [explorer, examiner]
  it: [esplorare]
  pt: [explorar, examinar]
  ru: [исследовать, обследовать]
synonyms: [investigar, inspeccionar]
examples:
  - form: present ellos
    es: Los bebés _exploran_ el mundo con las manos.
    en: Babies explore the world with their hands.
    bg: Бебетата изследват света с ръце.
    de: Babys erkunden die Welt mit den Händen.
    fr: Les bébés explorent le monde avec leurs mains.
    it: I bambini piccoli esplorano il mondo con le mani.
    pt: Os bebês exploram o mundo com as mãos.
    ru: Младенцы исследуют мир руками.
  - form: preterite vosotros
    es: ¿_Explorasteis_ la cueva sin guía?
    en: Did you explore the cave without a guide?
    bg: Без водач ли изследвахте пещерата?
    de: Habt ihr die Höhle ohne Führer erkundet?
    fr: Vous avez exploré la grotte sans guide ?
    it: Avete esplorato la grotta senza una guida?
    pt: Vocês exploraram a caverna sem guia?
    ru: Вы исследовали пещеру без проводника?
  - form: future el
    es: La sonda _explorará_ las lunas de Júpiter.
    en: The probe will explore the moons of Jupiter.
    bg: Сондата ще изследва луните на Юпитер.
    de: Die Sonde wird die Monde des Jupiter erforschen.
    fr: La sonde explorera les lunes de Jupiter.
    it: La sonda esplorerà le lune di Giove.
    pt: A sonda explorará as luas de Júpiter.
    ru: Зонд будет исследовать спутники Юпитера.
phrases:
  - es: explorar el terreno
    en: to see how the land lies
    bg: проучвам терена
    de: das Terrain sondieren
    fr: tâter le terrain
    it: sondare il terreno
    pt: sondar o terreno
    ru: разведать обстановку
