infinitive: disfrutar
rank: 212
publishedAt: 2026-12-14
image: [smiling-face-with-sunglasses, tropical-drink]
english: [enjoy, enjoys, enjoyed, enjoyed, enjoying]
meanings:
  en: [to enjoy]
  bg: [наслаждавам се]
  de: [genießen]
  fr: [profiter de, apprécier]
  it: [godersi, divertirsi]
  pt: [aproveitar, desfrutar]
  ru: [наслаждаться, получать удовольствие]
synonyms: [gozar]
antonyms: [sufrir]
examples:
  - form: present el
    es: Mi padre _disfruta_ cocinando para toda la familia.
    en: My father enjoys cooking for the whole family.
    bg: Баща ми с удоволствие готви за цялото семейство.
    de: Mein Vater genießt es, für die ganze Familie zu kochen.
    fr: Mon père prend plaisir à cuisiner pour toute la famille.
    it: Mio padre si diverte a cucinare per tutta la famiglia.
    pt: Meu pai adora cozinhar para a família toda.
    ru: Мой отец с удовольствием готовит для всей семьи.
  - form: preterite nosotros
    es: _Disfrutamos_ muchísimo del concierto de anoche.
    en: We really enjoyed last night’s concert.
    bg: Снощният концерт ни достави огромно удоволствие.
    de: Wir haben das Konzert gestern Abend sehr genossen.
    fr: Nous avons beaucoup apprécié le concert d’hier soir.
    it: Ci siamo proprio goduti il concerto di ieri sera.
    pt: Aproveitamos muito o show de ontem à noite.
    ru: Мы получили огромное удовольствие от вчерашнего концерта.
  - form: imperative tu
    es: _Disfruta_ del sol, que mañana llueve.
    en: Enjoy the sun; it’s going to rain tomorrow.
    bg: Наслаждавай се на слънцето, че утре ще вали.
    de: Genieß die Sonne, morgen regnet es.
    fr: Profite du soleil, demain il va pleuvoir.
    it: Goditi il sole, domani piove.
    pt: Aproveite o sol, que amanhã vai chover.
    ru: Наслаждайся солнцем, завтра будет дождь.
phrases:
  - es: disfrutar de la vida
    en: to enjoy life
    bg: наслаждавам се на живота
    de: das Leben genießen
    fr: profiter de la vie
    it: godersi la vita
    pt: aproveitar a vida
    ru: наслаждаться жизнью
