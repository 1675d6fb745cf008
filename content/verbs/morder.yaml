infinitive: morder
rank: 494
publishedAt: 2026-12-14
image: [tooth, red-apple]
english: [bite, bites, bit, bitten, biting]
meanings:
  en: [to bite]
  bg: [хапя, захапвам]
  de: [beißen]
  fr: [mordre]
  it: [mordere]
  pt: [morder]
  ru: [кусать, кусаться]
reflexive: morderse
synonyms: [mordisquear]
examples:
  - form: present el
    es: Puedes acariciarlo, este perro no _muerde_.
    en: You can stroke him; this dog doesn’t bite.
    bg: Можеш да го погалиш, това куче не хапе.
    de: Du kannst ihn streicheln, dieser Hund beißt nicht.
    fr: Tu peux le caresser, ce chien ne mord pas.
    it: Puoi accarezzarlo, questo cane non morde.
    pt: Pode fazer carinho, este cachorro não morde.
    ru: Можешь погладить, эта собака не кусается.
  - form: preterite yo
    es: _Mordí_ el turrón y me rompí un diente.
    en: I bit into the nougat and broke a tooth.
    bg: Захапах нугата и си счупих зъб.
    de: Ich biss in den Turrón und brach mir einen Zahn ab.
    fr: J’ai mordu dans le nougat et je me suis cassé une dent.
    it: Ho morso il torrone e mi sono rotto un dente.
    pt: Mordi o torrone e quebrei um dente.
    ru: Я откусил кусок туррона и сломал зуб.
  - form: presentPerfect ellos
    es: Los cachorros _han mordido_ todas mis zapatillas.
    en: The puppies have chewed all my slippers.
    bg: Кученцата са изгризали всичките ми пантофи.
    de: Die Welpen haben alle meine Hausschuhe zerbissen.
    fr: Les chiots ont mordillé tous mes chaussons.
    it: I cuccioli hanno morso tutte le mie pantofole.
    pt: Os filhotes morderam todos os meus chinelos.
    ru: Щенки погрызли все мои тапочки.
phrases:
  - es: morderse la lengua
    en: to bite one’s tongue
    bg: прехапвам си езика
    de: sich auf die Zunge beißen
    fr: se mordre la langue
    it: mordersi la lingua
    pt: morder a língua
    ru: прикусить язык
