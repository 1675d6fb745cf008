infinitive: bañarse
rank: 277
publishedAt: 2026-12-14
image: [person-taking-bath, bubbles]
english: [have a bath, has a bath, had a bath, had a bath, having a bath]
meanings:
  en: [to have a bath, to go for a swim]
  bg: [къпя се]
  de: [baden, ein Bad nehmen]
  fr: [prendre un bain, se baigner]
  it: [fare il bagno]
  pt: [tomar banho, banhar-se]
  ru: [купаться, принимать ванну]
examples:
  - form: present ellos
    es: Los niños _se bañan_ antes de cenar.
    en: The children have a bath before dinner.
    bg: Децата се къпят преди вечеря.
    de: Die Kinder baden vor dem Abendessen.
    fr: Les enfants prennent leur bain avant le dîner.
    it: I bambini fanno il bagno prima di cena.
    pt: As crianças tomam banho antes do jantar.
    ru: Дети купаются перед ужином.
  - form: preterite nosotros
    es: Ayer _nos bañamos_ en un río helado.
    en: Yesterday we went for a swim in a freezing river.
    bg: Вчера се къпахме в една леденостудена река.
    de: Gestern haben wir in einem eiskalten Fluss gebadet.
    fr: Hier, nous nous sommes baignés dans une rivière glacée.
    it: Ieri abbiamo fatto il bagno in un fiume gelido.
    pt: Ontem tomamos banho em um rio gelado.
    ru: Вчера мы искупались в ледяной реке.
  - form: negativeImperative vosotros
    es: _No os bañéis_ si hay bandera roja.
    en: Don’t go swimming if there is a red flag.
    bg: Не се къпете, ако има червен флаг.
    de: Geht nicht baden, wenn die rote Flagge weht.
    fr: Ne vous baignez pas si le drapeau est rouge.
    it: Non fate il bagno se c’è la bandiera rossa.
    pt: Não entrem no mar se houver bandeira vermelha.
    ru: Не купайтесь, если поднят красный флаг.
phrases:
  - es: prohibido bañarse
    en: no swimming
    bg: къпането е забранено
    de: Baden verboten
    fr: baignade interdite
    it: divieto di balneazione
    pt: proibido nadar
    ru: купаться запрещено
