infinitive: celebrar
rank: 181
publishedAt: 2026-12-14
image: [party-popper, clinking-glasses]
english: [celebrate, celebrates, celebrated, celebrated, celebrating]
meanings:
  en: [to celebrate, to hold (an event)]
  bg: [празнувам, провеждам]
  de: [feiern, abhalten]
  fr: [fêter, célébrer, tenir (une réunion)]
  it: [festeggiare, celebrare]
  pt: [comemorar, celebrar, realizar]
  ru: [праздновать, проводить]
reflexive: celebrarse
synonyms: [festejar, conmemorar]
examples:
  - form: present vosotros
    es: ¿Dónde _celebráis_ la Nochebuena este año?
    en: Where are you all celebrating Christmas Eve this year?
    bg: Къде ще празнувате Бъдни вечер тази година?
    de: Wo feiert ihr dieses Jahr Heiligabend?
    fr: Où fêtez-vous le réveillon de Noël cette année ?
    it: Dove festeggiate la vigilia di Natale quest’anno?
    pt: Onde vocês vão comemorar a véspera de Natal este ano?
    ru: Где вы в этом году празднуете сочельник?
  - form: preterite ellos
    es: Los aficionados _celebraron_ la victoria hasta la madrugada.
    en: The fans celebrated the victory into the small hours.
    bg: Феновете празнуваха победата до зори.
    de: Die Fans feierten den Sieg bis in die frühen Morgenstunden.
    fr: Les supporters ont fêté la victoire jusqu’au petit matin.
    it: I tifosi hanno festeggiato la vittoria fino a notte fonda.
    pt: Os torcedores comemoraram a vitória até de madrugada.
    ru: Болельщики праздновали победу до самого утра.
  - form: nearFuture nosotros
    es: _Vamos a celebrar_ tu ascenso con una cena.
    en: We are going to celebrate your promotion with a dinner.
    bg: Ще отпразнуваме повишението ти с вечеря.
    de: Wir werden deine Beförderung mit einem Abendessen feiern.
    fr: Nous allons fêter ta promotion avec un dîner.
    it: Festeggeremo la tua promozione con una cena.
    pt: Vamos comemorar sua promoção com um jantar.
    ru: Мы отметим твоё повышение ужином.
phrases:
  - es: celebrar por todo lo alto
    en: to celebrate in style
    bg: празнувам с размах
    de: ganz groß feiern
    fr: fêter en grande pompe
    it: festeggiare in grande stile
    pt: comemorar em grande estilo
    ru: праздновать с размахом
