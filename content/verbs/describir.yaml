infinitive: describir
rank: 339
publishedAt: 2026-12-14
image: [speaking-head, national-park]
english: [describe, describes, described, described, describing]
meanings:
  en: [to describe]
  bg: [описвам]
  de: [beschreiben]
  fr: [décrire]
  it: [descrivere]
  pt: [descrever]
  ru: [описывать]
synonyms: [detallar, retratar]
examples:
  - form: present el
    es: La novela _describe_ la vida en un pueblo minero.
    en: The novel describes life in a mining town.
    bg: Романът описва живота в миньорско градче.
    de: Der Roman beschreibt das Leben in einem Bergarbeiterdorf.
    fr: Le roman décrit la vie dans un village minier.
    it: Il romanzo descrive la vita in un paese di minatori.
    pt: O romance descreve a vida em uma vila de mineradores.
    ru: Роман описывает жизнь в шахтёрском посёлке.
  - form: preterite ellos
    es: Dos testigos _describieron_ al ladrón como alto y rubio.
    en: Two witnesses described the thief as tall and blond.
    bg: Двама свидетели описаха крадеца като висок и рус.
    de: Zwei Zeugen beschrieben den Dieb als groß und blond.
    fr: Deux témoins ont décrit le voleur comme grand et blond.
    it: Due testimoni hanno descritto il ladro come alto e biondo.
    pt: Duas testemunhas descreveram o ladrão como alto e loiro.
    ru: Двое свидетелей описали вора как высокого блондина.
  - form: presentPerfect tu
    es: _Has descrito_ exactamente lo que siento.
    en: You’ve described exactly what I feel.
    bg: Ти описа точно това, което чувствам.
    de: Du hast genau beschrieben, was ich fühle.
    fr: Tu as décrit exactement ce que je ressens.
    it: Hai descritto esattamente quello che provo.
    pt: Você descreveu exatamente o que eu sinto.
    ru: Ты в точности описал то, что я чувствую.
phrases:
  - es: describir con pelos y señales
    en: to describe in minute detail
    bg: описвам с най-малки подробности
    de: haarklein beschreiben
    fr: décrire dans les moindres détails
    it: descrivere per filo e per segno
    pt: descrever tim-tim por tim-tim
    ru: описать во всех подробностях
