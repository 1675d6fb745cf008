infinitive: enamorarse
rank: 564
publishedAt: 2026-12-14
image: [smiling-face-with-heart-eyes, heart-with-arrow]
english: [fall in love, falls in love, fell in love, fallen in love, falling in love]
meanings:
  en: [to fall in love]
  bg: [влюбвам се]
  de: [sich verlieben]
  fr: [tomber amoureux]
  it: [innamorarsi]
  pt: [apaixonar-se]
  ru: [влюбляться]
antonyms: [desenamorarse]
examples:
  - form: present tu
    es: Siempre _te enamoras_ de la persona equivocada.
    en: You always fall in love with the wrong person.
    bg: Винаги се влюбваш в неподходящия човек.
    de: Du verliebst dich immer in die falsche Person.
    fr: Tu tombes toujours amoureux de la mauvaise personne.
    it: Ti innamori sempre della persona sbagliata.
    pt: Você sempre se apaixona pela pessoa errada.
    ru: Ты вечно влюбляешься не в того человека.
  - form: preterite ellos
    es: Mis padres _se enamoraron_ en una verbena.
    en: My parents fell in love at an open-air dance.
    bg: Родителите ми са се влюбили на един уличен празник.
    de: Meine Eltern haben sich auf einem Volksfest verliebt.
    fr: Mes parents sont tombés amoureux à un bal populaire.
    it: I miei genitori si sono innamorati a una festa di paese.
    pt: Meus pais se apaixonaram em uma festa de rua.
    ru: Мои родители влюбились друг в друга на народном гулянье.
  - form: presentPerfect yo
    es: _Me he enamorado_ de esta ciudad.
    en: I’ve fallen in love with this city.
    bg: Влюбих се в този град.
    de: Ich habe mich in diese Stadt verliebt.
    fr: Je suis tombé amoureux de cette ville.
    it: Mi sono innamorato di questa città.
    pt: Eu me apaixonei por esta cidade.
    ru: Я влюбился в этот город.
phrases:
  - es: enamorarse a primera vista
    en: to fall in love at first sight
    bg: влюбвам се от пръв поглед
    de: sich auf den ersten Blick verlieben
    fr: avoir le coup de foudre
    it: innamorarsi a prima vista
    pt: apaixonar-se à primeira vista
    ru: влюбиться с первого взгляда
