infinitive: pesar
rank: 333
publishedAt: 2026-12-14
image: [balance-scale, watermelon]
english: [weigh, weighs, weighed, weighed, weighing]
meanings:
  en: [to weigh, to be heavy]
  bg: [тежа, претеглям]
  de: [wiegen, schwer sein]
  fr: [peser, être lourd]
  it: [pesare]
  pt: [pesar]
  ru: [весить, взвешивать]
reflexive: pesarse
examples:
  - form: present ellos
    es: Estas cajas de libros _pesan_ muchísimo.
    en: These boxes of books are really heavy.
    bg: Тези кашони с книги тежат ужасно много.
    de: Diese Bücherkisten sind furchtbar schwer.
    fr: Ces cartons de livres pèsent très lourd.
    it: Queste scatole di libri pesano moltissimo.
    pt: Estas caixas de livros pesam muito.
    ru: Эти коробки с книгами очень много весят.
  - form: preterite el
    es: Nuestra hija _pesó_ tres kilos al nacer.
    en: Our daughter weighed three kilos at birth.
    bg: Дъщеря ни тежеше три килограма при раждането.
    de: Unsere Tochter wog bei der Geburt drei Kilo.
    fr: Notre fille pesait trois kilos à la naissance.
    it: Nostra figlia pesava tre chili alla nascita.
    pt: Nossa filha pesou três quilos ao nascer.
    ru: Наша дочь при рождении весила три килограмма.
  - form: imperative tu
    es: _Pesa_ la harina antes de añadir los huevos.
    en: Weigh the flour before adding the eggs.
    bg: Претегли брашното, преди да добавиш яйцата.
    de: Wieg das Mehl ab, bevor du die Eier dazugibst.
    fr: Pèse la farine avant d’ajouter les œufs.
    it: Pesa la farina prima di aggiungere le uova.
    pt: Pese a farinha antes de acrescentar os ovos.
    ru: Взвесь муку, прежде чем добавлять яйца.
phrases:
  - es: mal que te pese
    en: whether you like it or not
    bg: харесва ли ти, или не
    de: ob es dir passt oder nicht
    fr: que ça te plaise ou non
    it: che ti piaccia o no
    pt: quer você goste, quer não
    ru: нравится тебе это или нет
