infinitive: llenar
rank: 413
publishedAt: 2027-01-25
image: [fuel-pump, automobile]
english: [fill, fills, filled, filled, filling]
meanings:
  en: [to fill]
  bg: [пълня, изпълвам]
  de: [füllen]
  fr: [remplir]
  it: [riempire]
  pt: [encher]
  ru: [наполнять, заполнять]
reflexive: llenarse
synonyms: [rellenar, colmar]
antonyms: [vaciar]
examples:
  - form: present ellos
    es: En julio los turistas _llenan_ las terrazas.
    en: In July tourists fill the pavement cafés.
    bg: През юли туристите пълнят кафенетата на открито.
    de: Im Juli füllen die Touristen die Straßencafés.
    fr: En juillet, les touristes remplissent les terrasses.
    it: A luglio i turisti affollano i tavolini all’aperto.
    pt: Em julho, os turistas lotam as mesas ao ar livre.
    ru: В июле туристы заполняют летние кафе.
  - form: preterite el
    es: La cantante _llenó_ el estadio dos noches seguidas.
    en: The singer filled the stadium two nights running.
    bg: Певицата напълни стадиона две вечери подред.
    de: Die Sängerin füllte das Stadion an zwei Abenden hintereinander.
    fr: La chanteuse a rempli le stade deux soirs de suite.
    it: La cantante ha riempito lo stadio per due sere di fila.
    pt: A cantora lotou o estádio duas noites seguidas.
    ru: Певица два вечера подряд собирала полный стадион.
  - form: imperative vosotros
    es: _Llenad_ las cantimploras en esta fuente.
    en: Fill your water bottles at this fountain.
    bg: Напълнете манерките на тази чешма.
    de: Füllt eure Trinkflaschen an diesem Brunnen.
    fr: Remplissez vos gourdes à cette fontaine.
    it: Riempite le borracce a questa fontana.
    pt: Encham os cantis nesta fonte.
    ru: Наполните фляги у этого источника.
phrases:
  - es: llenar el depósito
    en: to fill up the tank
    bg: пълня резервоара
    de: volltanken
    fr: faire le plein
    it: fare il pieno
    pt: encher o tanque
    ru: заправить полный бак
