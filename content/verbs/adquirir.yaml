infinitive: adquirir
rank: 335
publishedAt: 2026-12-14
image: [framed-picture, credit-card]
english: [acquire, acquires, acquired, acquired, acquiring]
meanings:
  en: [to acquire, to purchase]
  bg: [придобивам, закупувам]
  de: [erwerben, sich aneignen]
  fr: [acquérir, acheter]
  it: [acquisire, acquistare]
  pt: [adquirir]
  ru: [приобретать]
synonyms: [comprar, obtener]
antonyms: [vender, perder]
examples:
  - form: present ellos
    es: Los niños _adquieren_ el lenguaje sin esfuerzo.
    en: Children acquire language effortlessly.
    bg: Децата усвояват езика без усилие.
    de: Kinder erwerben Sprache mühelos.
    fr: Les enfants acquièrent le langage sans effort.
    it: I bambini acquisiscono il linguaggio senza sforzo.
    pt: As crianças adquirem a linguagem sem esforço.
    ru: Дети осваивают язык без усилий.
  - form: preterite el
    es: El museo _adquirió_ el cuadro en una subasta.
    en: The museum acquired the painting at an auction.
    bg: Музеят закупи картината на търг.
    de: Das Museum erwarb das Gemälde bei einer Auktion.
    fr: Le musée a acquis le tableau aux enchères.
    it: Il museo ha acquistato il quadro a un’asta.
    pt: O museu adquiriu o quadro num leilão.
    ru: Музей приобрёл картину на аукционе.
  - form: future tu
    es: Con la práctica _adquirirás_ más soltura.
    en: With practice you will become more fluent.
    bg: С практиката ще придобиеш повече увереност.
    de: Mit der Übung wirst du mehr Sicherheit gewinnen.
    fr: Avec la pratique, tu acquerras plus d’aisance.
    it: Con la pratica acquisirai più scioltezza.
    pt: Com a prática, você vai adquirir mais desenvoltura.
    ru: С практикой ты приобретёшь больше уверенности.
phrases:
  - es: adquirir experiencia
    en: to gain experience
    bg: натрупвам опит
    de: Erfahrung sammeln
    fr: acquérir de l’expérience
    it: acquisire esperienza
    pt: adquirir experiência
    ru: набираться опыта
