infinitive: comer
rank: 107
publishedAt: 2026-12-14
image: [spaghetti, fork-and-knife]
english: [eat, eats, ate, eaten, eating]
meanings:
  en: [to eat, to have lunch]
  bg: [ям, обядвам]
  de: [essen, zu Mittag essen]
  fr: [manger, déjeuner]
  it: [mangiare, pranzare]
  pt: [comer, almoçar]
  ru: [есть, обедать]
reflexive: comerse
synonyms: [almorzar, alimentarse]
antonyms: [ayunar]
examples:
  - form: present nosotros
    es: Los domingos _comemos_ paella en casa de mis suegros.
    en: On Sundays we eat paella at my in-laws’.
    bg: В неделя ядем паеля у родителите на жена ми.
    de: Sonntags essen wir Paella bei meinen Schwiegereltern.
    fr: Le dimanche, nous mangeons de la paella chez mes beaux-parents.
    it: La domenica mangiamo la paella dai miei suoceri.
    pt: Aos domingos comemos paella na casa dos meus sogros.
    ru: По воскресеньям мы едим паэлью у родителей жены.
  - form: preterite yo
    es: En Galicia _comí_ pulpo por primera vez.
    en: In Galicia I ate octopus for the first time.
    bg: В Галисия за първи път ядох октопод.
    de: In Galicien habe ich zum ersten Mal Oktopus gegessen.
    fr: En Galice, j’ai mangé du poulpe pour la première fois.
    it: In Galizia ho mangiato il polpo per la prima volta.
    pt: Na Galícia comi polvo pela primeira vez.
    ru: В Галисии я впервые ел осьминога.
  - form: presentPerfect vosotros
    es: ¿_Habéis comido_ ya o os preparo algo?
    en: Have you eaten yet, or shall I make you something?
    bg: Яли ли сте вече, или да ви приготвя нещо?
    de: Habt ihr schon gegessen oder soll ich euch etwas machen?
    fr: Vous avez déjà mangé ou je vous prépare quelque chose ?
    it: Avete già mangiato o vi preparo qualcosa?
    pt: Vocês já comeram ou preparo alguma coisa?
    ru: Вы уже поели или вам что-нибудь приготовить?
phrases:
  - es: comer como una lima
    en: to eat like a horse
    bg: ям като вълк
    de: wie ein Scheunendrescher essen
    fr: manger comme quatre
    it: mangiare come un lupo
    pt: comer como um leão
    ru: есть за троих
