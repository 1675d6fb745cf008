infinitive: ofrecer
rank: 83
publishedAt: 2026-12-14
image: [person-tipping-hand, cookie]
english: [offer, offers, offered, offered, offering]
meanings:
  en: [to offer]
  bg: [предлагам]
  de: [anbieten, bieten]
  fr: [offrir, proposer]
  it: [offrire]
  pt: [oferecer]
  ru: [предлагать]
reflexive: ofrecerse
synonyms: [brindar, proponer]
examples:
  - form: present yo
    es: Te _ofrezco_ cien euros por la bici.
    en: I’ll offer you a hundred euros for the bike.
    bg: Предлагам ти сто евро за колелото.
    de: Ich biete dir hundert Euro für das Rad.
    fr: Je t’offre cent euros pour le vélo.
    it: Ti offro cento euro per la bici.
    pt: Eu te ofereço cem euros pela bicicleta.
    ru: Предлагаю тебе сто евро за велосипед.
  - form: preterite ellos
    es: A Marta le _ofrecieron_ un puesto en Bilbao.
    en: They offered Marta a job in Bilbao.
    bg: На Марта ѝ предложиха работа в Билбао.
    de: Sie haben Marta eine Stelle in Bilbao angeboten.
    fr: Ils ont proposé à Marta un poste à Bilbao.
    it: A Marta hanno offerto un posto a Bilbao.
    pt: Ofereceram à Marta um cargo em Bilbao.
    ru: Марте предложили должность в Бильбао.
  - form: imperfect el
    es: La vecina siempre nos _ofrecía_ galletas caseras.
    en: Our neighbour always used to offer us home-made biscuits.
    bg: Съседката винаги ни предлагаше домашни бисквити.
    de: Die Nachbarin bot uns immer selbst gebackene Kekse an.
    fr: La voisine nous offrait toujours des biscuits maison.
    it: La vicina ci offriva sempre biscotti fatti in casa.
    pt: A vizinha sempre nos oferecia biscoitos caseiros.
    ru: Соседка всегда угощала нас домашним печеньем.
  - form: future nosotros
    es: En verano _ofreceremos_ cursos de vela para niños.
    en: In summer we’ll offer sailing courses for children.
    bg: През лятото ще предлагаме курсове по ветроходство за деца.
    de: Im Sommer werden wir Segelkurse für Kinder anbieten.
    fr: Cet été, nous proposerons des cours de voile pour enfants.
    it: In estate offriremo corsi di vela per bambini.
    pt: No verão, ofereceremos cursos de vela para crianças.
    ru: Летом мы предложим детям курсы парусного спорта.
  - form: presentProgressive tu
    es: ¿Me _estás ofreciendo_ trabajo en tu empresa?
    en: Are you offering me a job at your company?
    bg: Работа във фирмата си ли ми предлагаш?
    de: Bietest du mir gerade einen Job in deiner Firma an?
    fr: Tu es en train de me proposer un travail dans ton entreprise ?
    it: Mi stai offrendo un lavoro nella tua azienda?
    pt: Você está me oferecendo um emprego na sua empresa?
    ru: Ты предлагаешь мне работу в своей фирме?
  - form: presentSubjunctive vosotros
    es: Os agradezco que me _ofrezcáis_ vuestra casa.
    en: I’m grateful to you all for offering me your home.
    bg: Благодаря ви, че ми предлагате дома си.
    de: Ich danke euch, dass ihr mir euer Haus anbietet.
    fr: Je vous remercie de me proposer votre maison.
    it: Vi ringrazio per avermi offerto la vostra casa.
    pt: Agradeço a vocês por me oferecerem sua casa.
    ru: Спасибо вам, что предлагаете мне свой дом.
phrases:
  - es: ofrecer ayuda
    en: to offer help
    bg: предлагам помощ
    de: Hilfe anbieten
    fr: proposer son aide
    it: offrire aiuto
    pt: oferecer ajuda
    ru: предлагать помощь
  - es: ofrecer resistencia
    en: to put up resistance
    bg: оказвам съпротива
    de: Widerstand leisten
    fr: opposer une résistance
    it: opporre resistenza
    pt: oferecer resistência
    ru: оказывать сопротивление
