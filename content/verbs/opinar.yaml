infinitive: opinar
rank: 453
publishedAt: 2027-02-22
image: [person-tipping-hand, thought-balloon]
english: [think, thinks, thought, thought, thinking]
meanings:
  en: [to think, to give an opinion]
  bg: [смятам, изказвам мнение]
  de: [meinen, seine Meinung äußern]
  fr: [penser, donner son avis]
  it: [pensare, esprimere un’opinione]
  pt: [achar, opinar]
  ru: [считать, высказывать мнение]
synonyms: [pensar, creer, considerar]
examples:
  - form: present vosotros
    es: ¿Qué _opináis_ del nuevo horario?
    en: What do you all think of the new timetable?
    bg: Какво мислите за новото разписание?
    de: Was haltet ihr vom neuen Zeitplan?
    fr: Que pensez-vous des nouveaux horaires ?
    it: Che ne pensate del nuovo orario?
    pt: O que vocês acham do novo horário?
    ru: Что вы думаете о новом расписании?
  - form: preterite ellos
    es: Todos _opinaron_ sobre la boda menos los novios.
    en: Everyone gave their opinion on the wedding except the bride and groom.
    bg: Всички си казаха мнението за сватбата освен младоженците.
    de: Alle äußerten sich zur Hochzeit, nur das Brautpaar nicht.
    fr: Tous ont donné leur avis sur le mariage, sauf les mariés.
    it: Tutti hanno detto la loro sul matrimonio tranne gli sposi.
    pt: Todos opinaram sobre o casamento, menos os noivos.
    ru: О свадьбе высказались все, кроме жениха и невесты.
  - form: imperfect yo
    es: A tu edad yo _opinaba_ de otra manera.
    en: At your age I thought differently.
    bg: На твоята възраст мислех другояче.
    de: In deinem Alter war ich anderer Meinung.
    fr: À ton âge, je pensais autrement.
    it: Alla tua età la pensavo diversamente.
    pt: Na sua idade eu pensava de outro jeito.
    ru: В твоём возрасте я считал иначе.
phrases:
  - es: opino lo mismo
    en: I think so too
    bg: и аз мисля така
    de: ich bin derselben Meinung
    fr: je suis du même avis
    it: la penso allo stesso modo
    pt: penso o mesmo
    ru: я того же мнения
