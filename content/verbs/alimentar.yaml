infinitive: alimentar
rank: 456
publishedAt: 2026-12-14
image: [person-feeding-baby, bowl-with-spoon]
english: [feed, feeds, fed, fed, feeding]
meanings:
  en: [to feed, to nourish]
  bg: [храня, подхранвам]
  de: [ernähren, füttern]
  fr: [nourrir, alimenter]
  it: [nutrire, alimentare]
  pt: [alimentar]
  ru: [кормить, питать]
reflexive: alimentarse
synonyms: [nutrir]
examples:
  - form: present ellos
    es: Las golondrinas _alimentan_ a sus crías con insectos.
    en: Swallows feed their young on insects.
    bg: Лястовиците хранят малките си с насекоми.
    de: Schwalben füttern ihre Jungen mit Insekten.
    fr: Les hirondelles nourrissent leurs petits d’insectes.
    it: Le rondini nutrono i loro piccoli con insetti.
    pt: As andorinhas alimentam seus filhotes com insetos.
    ru: Ласточки кормят птенцов насекомыми.
  - form: preterite nosotros
    es: _Alimentamos_ al gatito con biberón hasta que creció.
    en: We bottle-fed the kitten until it grew bigger.
    bg: Хранихме котенцето с биберон, докато порасна.
    de: Wir haben das Kätzchen mit der Flasche gefüttert, bis es größer war.
    fr: Nous avons nourri le chaton au biberon jusqu’à ce qu’il grandisse.
    it: Abbiamo nutrito il gattino con il biberon finché non è cresciuto.
    pt: Alimentamos o gatinho com mamadeira até ele crescer.
    ru: Мы кормили котёнка из бутылочки, пока он не подрос.
  - form: imperfect el
    es: Aquel huerto _alimentaba_ a toda la familia.
    en: That vegetable garden used to feed the whole family.
    bg: Онази градина изхранваше цялото семейство.
    de: Dieser Gemüsegarten ernährte früher die ganze Familie.
    fr: Ce potager nourrissait toute la famille.
    it: Quell’orto sfamava tutta la famiglia.
    pt: Aquela horta alimentava a família inteira.
    ru: Тот огород кормил всю семью.
phrases:
  - es: alimentar los rumores
    en: to fuel the rumours
    bg: подхранвам слуховете
    de: die Gerüchte nähren
    fr: alimenter les rumeurs
    it: alimentare le voci
    pt: alimentar os boatos
    ru: подогревать слухи
