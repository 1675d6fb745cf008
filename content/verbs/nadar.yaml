infinitive: nadar
rank: 185
publishedAt: 2026-12-14
image: [person-swimming, water-wave]
english: [swim, swims, swam, swum, swimming]
meanings:
  en: [to swim]
  bg: [плувам]
  de: [schwimmen]
  fr: [nager]
  it: [nuotare]
  pt: [nadar]
  ru: [плавать, плыть]
examples:
  - form: present tu
    es: _Nadas_ mucho más rápido que yo.
    en: You swim much faster than I do.
    bg: Плуваш много по-бързо от мен.
    de: Du schwimmst viel schneller als ich.
    fr: Tu nages beaucoup plus vite que moi.
    it: Nuoti molto più veloce di me.
    pt: Você nada muito mais rápido do que eu.
    ru: Ты плаваешь гораздо быстрее меня.
  - form: preterite ellos
    es: Las chicas _nadaron_ hasta la boya amarilla.
    en: The girls swam out to the yellow buoy.
    bg: Момичетата доплуваха до жълтата шамандура.
    de: Die Mädchen schwammen bis zur gelben Boje.
    fr: Les filles ont nagé jusqu’à la bouée jaune.
    it: Le ragazze hanno nuotato fino alla boa gialla.
    pt: As meninas nadaram até a boia amarela.
    ru: Девочки доплыли до жёлтого буйка.
  - form: imperfect nosotros
    es: Cuando no había piscina, _nadábamos_ en el río.
    en: When there was no pool, we used to swim in the river.
    bg: Когато нямаше басейн, плувахме в реката.
    de: Als es noch kein Schwimmbad gab, schwammen wir im Fluss.
    fr: Quand il n’y avait pas de piscine, nous nagions dans la rivière.
    it: Quando non c’era la piscina, nuotavamo nel fiume.
    pt: Quando não havia piscina, nadávamos no rio.
    ru: Когда не было бассейна, мы плавали в реке.
phrases:
  - es: nadar a contracorriente
    en: to swim against the tide
    bg: плувам срещу течението
    de: gegen den Strom schwimmen
    fr: nager à contre-courant
    it: nuotare controcorrente
    pt: nadar contra a corrente
    ru: плыть против течения
