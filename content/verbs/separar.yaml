infinitive: separar
rank: 373
publishedAt: 2026-12-14
image: [left-right-arrow, broken-chain]
english: [separate, separates, separated, separated, separating]
meanings:
  en: [to separate, to move apart]
  bg: [разделям, отделям]
  de: [trennen]
  fr: [séparer, écarter]
  it: [separare]
  pt: [separar]
  ru: [разделять, отделять]
reflexive: separarse
synonyms: [apartar, dividir]
antonyms: [unir, juntar]
examples:
  - form: present ellos
    es: Los Pirineos _separan_ España de Francia.
    en: The Pyrenees separate Spain from France.
    bg: Пиренеите отделят Испания от Франция.
    de: Die Pyrenäen trennen Spanien von Frankreich.
    fr: Les Pyrénées séparent l’Espagne de la France.
    it: I Pirenei separano la Spagna dalla Francia.
    pt: Os Pireneus separam a Espanha da França.
    ru: Пиренеи отделяют Испанию от Франции.
  - form: preterite el
    es: La maestra nos _separó_ por hablar en clase.
    en: The teacher separated us for talking in class.
    bg: Учителката ни раздели, защото говорехме в час.
    de: Die Lehrerin setzte uns auseinander, weil wir im Unterricht redeten.
    fr: La maîtresse nous a séparés parce que nous parlions en classe.
    it: La maestra ci ha separati perché parlavamo in classe.
    pt: A professora nos separou por conversarmos na aula.
    ru: Учительница рассадила нас за разговоры на уроке.
  - form: imperative tu
    es: Primero, _separa_ las claras de las yemas.
    en: First, separate the whites from the yolks.
    bg: Първо отдели белтъците от жълтъците.
    de: Trenne zuerst das Eiweiß vom Eigelb.
    fr: D’abord, sépare les blancs des jaunes.
    it: Per prima cosa, separa gli albumi dai tuorli.
    pt: Primeiro, separe as claras das gemas.
    ru: Сначала отдели белки от желтков.
phrases:
  - es: separar el grano de la paja
    en: to separate the wheat from the chaff
    bg: отделям зърното от плявата
    de: die Spreu vom Weizen trennen
    fr: séparer le bon grain de l’ivraie
    it: separare il grano dalla pula
    pt: separar o joio do trigo
    ru: отделять зёрна от плевел
