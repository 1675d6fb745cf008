infinitive: acabar
rank: 65
publishedAt: 2026-12-14
image: [chequered-flag, hourglass-done]
english: [finish, finishes, finished, finished, finishing]
meanings:
  en: [to finish, to end up, to have just (acabar de)]
  bg: [свършвам, завършвам]
  de: [beenden, enden]
  fr: [finir, terminer, venir de (acabar de)]
  it: [finire, terminare]
  pt: [acabar, terminar]
  ru: [заканчивать, заканчиваться]
reflexive: acabarse
synonyms: [terminar, finalizar]
antonyms: [empezar, comenzar]
examples:
  - form: present el
    es: El tren de Sevilla _acaba_ de llegar.
    en: The train from Seville has just arrived.
    bg: Влакът от Севиля току-що пристигна.
    de: Der Zug aus Sevilla ist gerade angekommen.
    fr: Le train de Séville vient d’arriver.
    it: Il treno da Siviglia è appena arrivato.
    pt: O trem de Sevilha acaba de chegar.
    ru: Поезд из Севильи только что прибыл.
  - form: preterite nosotros
    es: Anoche _acabamos_ cantando en la playa.
    en: Last night we ended up singing on the beach.
    bg: Снощи завършихме вечерта с песни на плажа.
    de: Gestern Abend sind wir schließlich singend am Strand gelandet.
    fr: Hier soir, nous avons fini par chanter sur la plage.
    it: Ieri sera siamo finiti a cantare in spiaggia.
    pt: Ontem à noite acabamos cantando na praia.
    ru: Вчерашний вечер мы закончили песнями на пляже.
  - form: imperfect ellos
    es: En mi colegio las clases _acababan_ a las cinco.
    en: At my school, lessons finished at five.
    bg: В моето училище часовете свършваха в пет.
    de: An meiner Schule endete der Unterricht um fünf.
    fr: Dans mon école, les cours finissaient à cinq heures.
    it: Nella mia scuola le lezioni finivano alle cinque.
    pt: Na minha escola, as aulas acabavam às cinco.
    ru: В моей школе уроки заканчивались в пять.
  - form: future tu
    es: ¿Cuándo _acabarás_ por fin la tesis?
    en: When will you finally finish your thesis?
    bg: Кога най-после ще завършиш дисертацията?
    de: Wann wirst du endlich deine Doktorarbeit fertig haben?
    fr: Quand finiras-tu enfin ta thèse ?
    it: Quando finirai una buona volta la tesi?
    pt: Quando você vai finalmente terminar a tese?
    ru: Когда ты наконец закончишь диссертацию?
  - form: presentProgressive yo
    es: Un momento, que _estoy acabando_ de vestirme.
    en: Just a moment, I’m nearly dressed.
    bg: Един момент, дообличам се.
    de: Einen Moment, ich bin gleich fertig angezogen.
    fr: Un instant, je finis de m’habiller.
    it: Un attimo, sto finendo di vestirmi.
    pt: Um momento, estou acabando de me vestir.
    ru: Минутку, я уже заканчиваю одеваться.
  - form: presentSubjunctive vosotros
    es: Cuando _acabéis_ los deberes, iremos al parque.
    en: When you finish your homework, we’ll go to the park.
    bg: Когато си напишете домашните, ще отидем в парка.
    de: Wenn ihr mit den Hausaufgaben fertig seid, gehen wir in den Park.
    fr: Quand vous aurez fini vos devoirs, nous irons au parc.
    it: Quando avrete finito i compiti, andremo al parco.
    pt: Quando vocês acabarem a lição, vamos ao parque.
    ru: Когда вы доделаете уроки, мы пойдём в парк.
phrases:
  - es: acabar de hacer algo
    en: to have just done something
    bg: току-що съм направил нещо
    de: gerade etwas getan haben
    fr: venir de faire quelque chose
    it: avere appena fatto qualcosa
    pt: acabar de fazer algo
    ru: только что что-то сделать
  - es: acabar con algo
    en: to put an end to something
    bg: слагам край на нещо
    de: einer Sache ein Ende setzen
    fr: mettre fin à quelque chose
    it: porre fine a qualcosa
    pt: acabar com algo
    ru: покончить с чем-то
