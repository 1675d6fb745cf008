infinitive: costar
rank: 241
publishedAt: 2026-12-14
image: [label, euro-banknote]
english: [cost, costs, cost, cost, costing]
englishSubject: it
meanings:
  en: [to cost, to be difficult]
  bg: [струвам, затруднявам]
  de: [kosten, schwerfallen]
  fr: [coûter, être difficile]
  it: [costare, essere difficile]
  pt: [custar, ser difícil]
  ru: [стоить, даваться с трудом]
synonyms: [valer]
examples:
  - form: present el
    es: ¿Cuánto _cuesta_ el kilo de cerezas?
    en: How much does a kilo of cherries cost?
    bg: Колко струва килограм череши?
    de: Wie viel kostet das Kilo Kirschen?
    fr: Combien coûte le kilo de cerises ?
    it: Quanto costa un chilo di ciliegie?
    pt: Quanto custa o quilo de cerejas?
    ru: Сколько стоит килограмм черешни?
  - form: preterite ellos
    es: Estas botas me _costaron_ cuarenta euros.
    en: These boots cost me forty euros.
    bg: Тези ботуши ми струваха четирийсет евро.
    de: Diese Stiefel haben mich vierzig Euro gekostet.
    fr: Ces bottes m’ont coûté quarante euros.
    it: Questi stivali mi sono costati quaranta euro.
    pt: Estas botas me custaram quarenta euros.
    ru: Эти сапоги обошлись мне в сорок евро.
  - form: imperfect el
    es: Al principio me _costaba_ entender a mis suegros.
    en: At first I found it hard to understand my in-laws.
    bg: В началото ми беше трудно да разбирам свекъра и свекърва си.
    de: Am Anfang fiel es mir schwer, meine Schwiegereltern zu verstehen.
    fr: Au début, j’avais du mal à comprendre mes beaux-parents.
    it: All’inizio facevo fatica a capire i miei suoceri.
    pt: No começo, eu tinha dificuldade para entender meus sogros.
    ru: Поначалу мне было трудно понимать свёкра и свекровь.
phrases:
  - es: costar un ojo de la cara
    en: to cost an arm and a leg
    bg: струва майка си и баща си
    de: ein Vermögen kosten
    fr: coûter les yeux de la tête
    it: costare un occhio della testa
    pt: custar os olhos da cara
    ru: стоить бешеных денег
