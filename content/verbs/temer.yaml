infinitive: temer
rank: 314
publishedAt: 2026-12-14
image: [anxious-face-with-sweat, cloud-with-lightning]
english: [fear, fears, feared, feared, fearing]
meanings:
  en: [to fear, to be afraid]
  bg: [страхувам се, опасявам се]
  de: [fürchten, befürchten]
  fr: [craindre, avoir peur]
  it: [temere]
  pt: [temer, recear]
  ru: [бояться, опасаться]
reflexive: temerse
synonyms: [recelar]
examples:
  - form: present ellos
    es: Los obreros _temen_ perder su empleo.
    en: The workers are afraid of losing their jobs.
    bg: Работниците се страхуват да не загубят работата си.
    de: Die Arbeiter fürchten, ihre Stelle zu verlieren.
    fr: Les ouvriers craignent de perdre leur emploi.
    it: Gli operai temono di perdere il lavoro.
    pt: Os operários temem perder o emprego.
    ru: Рабочие боятся потерять работу.
  - form: preterite yo
    es: Durante la tormenta _temí_ por mi vida.
    en: During the storm I feared for my life.
    bg: По време на бурята се уплаших за живота си.
    de: Während des Sturms fürchtete ich um mein Leben.
    fr: Pendant la tempête, j’ai craint pour ma vie.
    it: Durante la tempesta ho temuto per la mia vita.
    pt: Durante a tempestade temi pela minha vida.
    ru: Во время бури я испугался за свою жизнь.
  - form: imperfect nosotros
    es: Todos _temíamos_ al profesor de latín.
    en: We were all afraid of the Latin teacher.
    bg: Всички се страхувахме от учителя по латински.
    de: Wir alle fürchteten den Lateinlehrer.
    fr: Nous craignions tous le professeur de latin.
    it: Temevamo tutti il professore di latino.
    pt: Todos nós temíamos o professor de latim.
    ru: Мы все боялись учителя латыни.
phrases:
  - es: me temo que sí
    en: I’m afraid so
    bg: боя се, че да
    de: ich fürchte, ja
    fr: j’ai bien peur que oui
    it: temo di sì
    pt: receio que sim
    ru: боюсь, что да
