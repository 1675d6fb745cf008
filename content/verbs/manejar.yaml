infinitive: manejar
rank: 254
publishedAt: 2026-12-14
image: [joystick, gear]
english: [handle, handles, handled, handled, handling]
meanings:
  en: [to handle, to operate, to drive (Latin America)]
  bg: [боравя, управлявам, шофирам (Латинска Америка)]
  de: [handhaben, bedienen (Gerät), fahren (Lateinamerika)]
  fr: [manier, gérer, conduire (Amérique latine)]
  it: [maneggiare, gestire, guidare (America Latina)]
  pt: [manejar, lidar com, dirigir (América Latina)]
  ru: [управлять, обращаться (с инструментом), водить (Латинская Америка)]
reflexive: manejarse
synonyms: [utilizar, manipular, gestionar]
examples:
  - form: present el
    es: Mi abuela _maneja_ el ordenador mejor que yo.
    en: My grandmother handles the computer better than I do.
    bg: Баба ми борави с компютъра по-добре от мен.
    de: Meine Oma geht besser mit dem Computer um als ich.
    fr: Ma grand-mère se sert de l’ordinateur mieux que moi.
    it: Mia nonna usa il computer meglio di me.
    pt: Minha avó mexe no computador melhor do que eu.
    ru: Моя бабушка управляется с компьютером лучше меня.
  - form: preterite tu
    es: _Manejaste_ la situación con mucha calma.
    en: You handled the situation very calmly.
    bg: Ти се справи със ситуацията много спокойно.
    de: Du bist sehr ruhig mit der Situation umgegangen.
    fr: Tu as géré la situation avec beaucoup de calme.
    it: Hai gestito la situazione con molta calma.
    pt: Você lidou com a situação com muita calma.
    ru: Ты очень спокойно справился с ситуацией.
  - form: presentPerfect yo
    es: Nunca _he manejado_ una grúa tan grande.
    en: I’ve never operated such a big crane.
    bg: Никога не съм управлявал толкова голям кран.
    de: Ich habe noch nie einen so großen Kran bedient.
    fr: Je n’ai jamais manœuvré une grue aussi grande.
    it: Non ho mai manovrato una gru così grande.
    pt: Nunca operei um guindaste tão grande.
    ru: Я никогда не управлял таким большим краном.
phrases:
  - es: manejar los hilos
    en: to pull the strings
    bg: дърпам конците
    de: die Fäden ziehen
    fr: tirer les ficelles
    it: muovere i fili
    pt: dar as cartas
    ru: дёргать за ниточки
