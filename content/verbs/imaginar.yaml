infinitive: imaginar
rank: 200
publishedAt: 2026-12-14
image: [thought-balloon, unicorn]
english: [imagine, imagines, imagined, imagined, imagining]
meanings:
  en: [to imagine, to suppose]
  bg: [представям си, предполагам]
  de: [sich vorstellen, vermuten]
  fr: [imaginer]
  it: [immaginare]
  pt: [imaginar]
  ru: [воображать, представлять себе]
reflexive: imaginarse
synonyms: [suponer, figurarse]
examples:
  - form: present tu
    es: ¿Cómo _imaginas_ tu vida dentro de diez años?
    en: How do you imagine your life in ten years’ time?
    bg: Как си представяш живота си след десет години?
    de: Wie stellst du dir dein Leben in zehn Jahren vor?
    fr: Comment imagines-tu ta vie dans dix ans ?
    it: Come immagini la tua vita tra dieci anni?
    pt: Como você imagina sua vida daqui a dez anos?
    ru: Какой ты представляешь свою жизнь через десять лет?
  - form: preterite yo
    es: Nunca _imaginé_ que acabaría viviendo aquí.
    en: I never imagined I’d end up living here.
    bg: Никога не съм си представял, че ще заживея тук.
    de: Ich hätte nie gedacht, dass ich einmal hier leben würde.
    fr: Je n’ai jamais imaginé que je finirais par vivre ici.
    it: Non ho mai immaginato che sarei finito a vivere qui.
    pt: Nunca imaginei que acabaria morando aqui.
    ru: Я и не представлял, что в итоге буду жить здесь.
  - form: imperative vosotros
    es: _Imaginad_ una ciudad sin coches.
    en: Imagine a city without cars.
    bg: Представете си град без коли.
    de: Stellt euch eine Stadt ohne Autos vor.
    fr: Imaginez une ville sans voitures.
    it: Immaginate una città senza auto.
    pt: Imaginem uma cidade sem carros.
    ru: Представьте себе город без машин.
phrases:
  - es: ya me lo imaginaba
    en: I thought as much
    bg: така си и мислех
    de: das dachte ich mir schon
    fr: je m’en doutais
    it: me lo immaginavo
    pt: eu já imaginava
    ru: я так и думал
