infinitive: anunciar
rank: 170
publishedAt: 2026-12-14
image: [loudspeaker, party-popper]
english: [announce, announces, announced, announced, announcing]
meanings:
  en: [to announce, to advertise, to herald]
  bg: [обявявам, рекламирам, вещая]
  de: [ankündigen, bekannt geben, werben für]
  fr: [annoncer, faire la publicité de]
  it: [annunciare, pubblicizzare]
  pt: [anunciar]
  ru: [объявлять, рекламировать, предвещать]
synonyms: [comunicar, avisar]
examples:
  - form: present ellos
    es: Esas nubes negras _anuncian_ tormenta.
    en: Those black clouds mean a storm is coming.
    bg: Тези черни облаци вещаят буря.
    de: Diese schwarzen Wolken kündigen ein Gewitter an.
    fr: Ces nuages noirs annoncent un orage.
    it: Quelle nuvole nere annunciano un temporale.
    pt: Essas nuvens escuras anunciam tempestade.
    ru: Эти чёрные тучи предвещают грозу.
  - form: preterite el
    es: La cantante _anunció_ una nueva gira.
    en: The singer announced a new tour.
    bg: Певицата обяви ново турне.
    de: Die Sängerin kündigte eine neue Tournee an.
    fr: La chanteuse a annoncé une nouvelle tournée.
    it: La cantante ha annunciato un nuovo tour.
    pt: A cantora anunciou uma nova turnê.
    ru: Певица объявила о новом туре.
  - form: nearFuture vosotros
    es: ¿Cuándo _vais a anunciar_ vuestro compromiso?
    en: When are you going to announce your engagement?
    bg: Кога ще обявите годежа си?
    de: Wann werdet ihr eure Verlobung bekannt geben?
    fr: Quand allez-vous annoncer vos fiançailles ?
    it: Quando annuncerete il vostro fidanzamento?
    pt: Quando vocês vão anunciar o noivado?
    ru: Когда вы собираетесь объявить о помолвке?
phrases:
  - es: anunciar a bombo y platillo
    en: to announce with great fanfare
    bg: обявявам с фанфари
    de: mit großem Tamtam ankündigen
    fr: annoncer en fanfare
    it: annunciare in pompa magna
    pt: anunciar com alarde
    ru: объявить с большой помпой
