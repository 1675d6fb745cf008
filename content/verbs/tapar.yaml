infinitive: tapar
rank: 532
publishedAt: 2026-12-14
image: [jar, palm-down-hand]
english: [cover, covers, covered, covered, covering]
meanings:
  en: [to cover, to put a lid on, to block]
  bg: [покривам, захлупвам, закривам]
  de: [zudecken, verdecken]
  fr: [couvrir, boucher, cacher]
  it: [coprire, tappare]
  pt: [tampar, tapar, cobrir]
  ru: [накрывать, закрывать, заслонять]
reflexive: taparse
synonyms: [cubrir, ocultar]
antonyms: [destapar]
examples:
  - form: present el
    es: Ese edificio nos _tapa_ las vistas.
    en: That building blocks our view.
    bg: Тази сграда ни закрива гледката.
    de: Das Gebäude versperrt uns die Aussicht.
    fr: Cet immeuble nous cache la vue.
    it: Quel palazzo ci copre la vista.
    pt: Esse prédio tapa a nossa vista.
    ru: Это здание загораживает нам вид.
  - form: preterite yo
    es: _Tapé_ a la niña con una manta.
    en: I covered the little girl with a blanket.
    bg: Завих момиченцето с одеяло.
    de: Ich deckte das Mädchen mit einer Decke zu.
    fr: J’ai couvert la petite avec une couverture.
    it: Ho coperto la bambina con una coperta.
    pt: Cobri a menina com um cobertor.
    ru: Я укрыл девочку одеялом.
  - form: imperative tu
    es: _Tapa_ la olla y baja el fuego.
    en: Cover the pot and turn down the heat.
    bg: Захлупи тенджерата и намали котлона.
    de: Deck den Topf zu und stell den Herd kleiner.
    fr: Couvre la casserole et baisse le feu.
    it: Copri la pentola e abbassa la fiamma.
    pt: Tampe a panela e abaixe o fogo.
    ru: Накрой кастрюлю и убавь огонь.
phrases:
  - es: tapar agujeros
    en: to plug holes in the budget
    bg: запушвам дупки в бюджета
    de: Finanzlöcher stopfen
    fr: boucher les trous du budget
    it: tappare i buchi di bilancio
    pt: tapar buracos no orçamento
    ru: латать дыры в бюджете
