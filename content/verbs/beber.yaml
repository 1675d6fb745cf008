infinitive: beber
rank: 292
publishedAt: 2026-12-14
image: [cup-with-straw, droplet]
english: [drink, drinks, drank, drunk, drinking]
meanings:
  en: [to drink]
  bg: [пия]
  de: [trinken]
  fr: [boire]
  it: [bere]
  pt: [beber]
  ru: [пить]
reflexive: beberse
synonyms: [tomar]
examples:
  - form: present vosotros
    es: ¿_Bebéis_ agua del grifo en casa?
    en: Do you all drink tap water at home?
    bg: Пиете ли чешмяна вода вкъщи?
    de: Trinkt ihr zu Hause Leitungswasser?
    fr: Vous buvez l’eau du robinet à la maison ?
    it: Bevete l’acqua del rubinetto a casa?
    pt: Vocês bebem água da torneira em casa?
    ru: Вы пьёте дома воду из-под крана?
  - form: preterite ellos
    es: Los caballos _bebieron_ en el arroyo.
    en: The horses drank from the stream.
    bg: Конете пиха вода от потока.
    de: Die Pferde tranken am Bach.
    fr: Les chevaux ont bu au ruisseau.
    it: I cavalli hanno bevuto al ruscello.
    pt: Os cavalos beberam no riacho.
    ru: Лошади напились из ручья.
  - form: negativeImperative tu
    es: _No bebas_ tanto café por la tarde.
    en: Don’t drink so much coffee in the afternoon.
    bg: Не пий толкова кафе следобед.
    de: Trink nachmittags nicht so viel Kaffee.
    fr: Ne bois pas autant de café l’après-midi.
    it: Non bere tanto caffè il pomeriggio.
    pt: Não beba tanto café à tarde.
    ru: Не пей столько кофе после обеда.
phrases:
  - es: beber a sorbos
    en: to sip
    bg: пия на глътки
    de: in kleinen Schlucken trinken
    fr: boire à petites gorgées
    it: sorseggiare
    pt: beber aos goles
    ru: пить маленькими глотками
