infinitive: cocinar
rank: 525
publishedAt: 2026-12-14
image: [cook, shallow-pan-of-food]
english: [cook, cooks, cooked, cooked, cooking]
meanings:
  en: [to cook]
  bg: [готвя]
  de: [kochen]
  fr: [cuisiner, faire la cuisine]
  it: [cucinare]
  pt: [cozinhar]
  ru: [готовить]
synonyms: [guisar]
examples:
  - form: present yo
    es: Los domingos _cocino_ para toda la semana.
    en: On Sundays I cook for the whole week.
    bg: В неделя готвя за цялата седмица.
    de: Sonntags koche ich für die ganze Woche.
    fr: Le dimanche, je cuisine pour toute la semaine.
    it: La domenica cucino per tutta la settimana.
    pt: Aos domingos cozinho para a semana toda.
    ru: По воскресеньям я готовлю на всю неделю.
  - form: preterite el
    es: En Nochebuena mi suegro _cocinó_ para veinte personas.
    en: On Christmas Eve my father-in-law cooked for twenty people.
    bg: На Бъдни вечер свекър ми сготви за двайсет души.
    de: An Heiligabend hat mein Schwiegervater für zwanzig Personen gekocht.
    fr: Pour le réveillon de Noël, mon beau-père a cuisiné pour vingt personnes.
    it: La vigilia di Natale mio suocero ha cucinato per venti persone.
    pt: Na véspera de Natal meu sogro cozinhou para vinte pessoas.
    ru: В сочельник мой свёкор приготовил ужин на двадцать человек.
  - form: presentProgressive vosotros
    es: ¿Qué _estáis cocinando_, que huele tan bien?
    en: What are you all cooking that smells so good?
    bg: Какво готвите, че мирише толкова хубаво?
    de: Was kocht ihr da, das so gut riecht?
    fr: Qu’est-ce que vous cuisinez qui sent si bon ?
    it: Cosa state cucinando? Che buon profumo!
    pt: O que vocês estão cozinhando que cheira tão bem?
    ru: Что вы готовите? Так вкусно пахнет!
phrases:
  - es: cocinar a fuego lento
    en: to cook over a low heat
    bg: готвя на бавен огън
    de: bei schwacher Hitze kochen
    fr: faire cuire à feu doux
    it: cuocere a fuoco lento
    pt: cozinhar em fogo baixo
    ru: готовить на медленном огне
