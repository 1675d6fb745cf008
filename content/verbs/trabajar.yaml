infinitive: trabajar
rank: 35
publishedAt: 2026-12-14
image: [construction-worker, hammer-and-wrench]
english: [work, works, worked, worked, working]
meanings:
  en: [to work]
  bg: [работя]
  de: [arbeiten]
  fr: [travailler]
  it: [lavorare]
  pt: [trabalhar]
  ru: [работать]
antonyms: [descansar]
examples:
  - form: present el
    es: Mi cuñada _trabaja_ en una farmacia del centro.
    en: My sister-in-law works at a chemist’s in the town centre.
    bg: Снаха ми работи в аптека в центъра.
    de: Meine Schwägerin arbeitet in einer Apotheke im Zentrum.
    fr: Ma belle-sœur travaille dans une pharmacie du centre-ville.
    it: Mia cognata lavora in una farmacia del centro.
    pt: Minha cunhada trabalha numa farmácia do centro.
    ru: Моя невестка работает в аптеке в центре.
  - form: preterite yo
    es: _Trabajé_ dos veranos de camarero en Ibiza.
    en: I worked as a waiter in Ibiza for two summers.
    bg: Две лета работих като сервитьор в Ибиса.
    de: Ich habe zwei Sommer als Kellner auf Ibiza gearbeitet.
    fr: J’ai travaillé deux étés comme serveur à Ibiza.
    it: Ho lavorato per due estati come cameriere a Ibiza.
    pt: Trabalhei dois verões como garçom em Ibiza.
    ru: Я два лета проработал официантом на Ибице.
  - form: imperfect ellos
    es: Casi todos los hombres del pueblo _trabajaban_ en la mina.
    en: Almost all the men in the village worked in the mine.
    bg: Почти всички мъже от селото работеха в мината.
    de: Fast alle Männer des Dorfes arbeiteten im Bergwerk.
    fr: Presque tous les hommes du village travaillaient à la mine.
    it: Quasi tutti gli uomini del paese lavoravano in miniera.
    pt: Quase todos os homens do povoado trabalhavam na mina.
    ru: Почти все мужчины в посёлке работали на шахте.
  - form: future vosotros
    es: Hoy _trabajaréis_ en grupos de cuatro.
    en: Today you will work in groups of four.
    bg: Днес ще работите в групи по четирима.
    de: Heute werdet ihr in Vierergruppen arbeiten.
    fr: Aujourd’hui, vous travaillerez par groupes de quatre.
    it: Oggi lavorerete in gruppi di quattro.
    pt: Hoje vocês vão trabalhar em grupos de quatro.
    ru: Сегодня вы будете работать в группах по четыре человека.
  - form: presentProgressive nosotros
    es: _Estamos trabajando_ en un disco nuevo.
    en: We’re working on a new album.
    bg: Работим по нов албум.
    de: Wir arbeiten gerade an einem neuen Album.
    fr: Nous travaillons sur un nouvel album.
    it: Stiamo lavorando a un nuovo disco.
    pt: Estamos trabalhando num disco novo.
    ru: Мы работаем над новым альбомом.
  - form: presentSubjunctive tu
    es: No me gusta que _trabajes_ hasta tan tarde.
    en: I don’t like you working so late.
    bg: Не ми харесва, че работиш до толкова късно.
    de: Mir gefällt nicht, dass du abends so lange arbeitest.
    fr: Je n’aime pas que tu travailles si tard.
    it: Non mi piace che tu lavori fino a così tardi.
    pt: Não gosto que você trabalhe até tão tarde.
    ru: Мне не нравится, что ты работаешь допоздна.
phrases:
  - es: trabajar por cuenta propia
    en: to be self-employed
    bg: работя за себе си
    de: selbstständig arbeiten
    fr: travailler à son compte
    it: lavorare in proprio
    pt: trabalhar por conta própria
    ru: работать на себя
  - es: trabajar a media jornada
    en: to work part-time
    bg: работя на половин работен ден
    de: halbtags arbeiten
    fr: travailler à mi-temps
    it: lavorare part-time
    pt: trabalhar meio período
    ru: работать на полставки
