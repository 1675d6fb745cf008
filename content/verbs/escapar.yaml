infinitive: escapar
rank: 293
publishedAt: 2026-12-14
image: [person-running, broken-chain]
english: [escape, escapes, escaped, escaped, escaping]
meanings:
  en: [to escape, to get away]
  bg: [избягвам (отнякъде), измъквам се]
  de: [entkommen, fliehen]
  fr: [s’échapper, échapper à]
  it: [scappare, sfuggire]
  pt: [escapar, fugir]
  ru: [убегать, спасаться]
reflexive: escaparse
synonyms: [huir, fugarse]
examples:
  - form: present nosotros
    es: En agosto _escapamos_ del calor de Madrid.
    en: In August we escape the heat of Madrid.
    bg: През август бягаме от жегата в Мадрид.
    de: Im August entfliehen wir der Hitze Madrids.
    fr: En août, nous fuyons la chaleur de Madrid.
    it: Ad agosto scappiamo dal caldo di Madrid.
    pt: Em agosto fugimos do calor de Madri.
    ru: В августе мы сбегаем от мадридской жары.
  - form: preterite ellos
    es: Dos presos _escaparon_ por un túnel.
    en: Two prisoners escaped through a tunnel.
    bg: Двама затворници избягаха през тунел.
    de: Zwei Häftlinge entkamen durch einen Tunnel.
    fr: Deux détenus se sont échappés par un tunnel.
    it: Due detenuti sono scappati attraverso un tunnel.
    pt: Dois presos escaparam por um túnel.
    ru: Двое заключённых сбежали через туннель.
  - form: future tu
    es: ¡Esta vez no _escaparás_ tan fácilmente!
    en: You won’t get away so easily this time!
    bg: Този път няма да се измъкнеш толкова лесно!
    de: Diesmal wirst du nicht so leicht entkommen!
    fr: Cette fois, tu ne t’échapperas pas si facilement !
    it: Stavolta non scapperai così facilmente!
    pt: Desta vez você não vai escapar tão fácil!
    ru: На этот раз ты так легко не уйдёшь!
phrases:
  - es: escapar por los pelos
    en: to have a narrow escape
    bg: измъквам се на косъм
    de: um Haaresbreite entkommen
    fr: l’échapper belle
    it: scamparla per un pelo
    pt: escapar por um triz
    ru: чудом спастись
