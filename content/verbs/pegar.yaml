infinitive: pegar
rank: 398
publishedAt: 2026-12-14
image: [adhesive-bandage, page-with-curl]
english: [stick, sticks, stuck, stuck, sticking]
meanings:
  en: [to stick, to hit, to go with (match)]
  bg: [лепя, удрям, подхождам]
  de: [kleben, schlagen, passen zu]
  fr: [coller, frapper, aller avec]
  it: [incollare, picchiare, abbinarsi]
  pt: [colar, bater, combinar]
  ru: [клеить, бить, сочетаться]
reflexive: pegarse
synonyms: [adherir, golpear]
antonyms: [despegar]
examples:
  - form: present ellos
    es: Esos zapatos no _pegan_ con el vestido.
    en: Those shoes don’t go with the dress.
    bg: Тези обувки не си отиват с роклята.
    de: Diese Schuhe passen nicht zum Kleid.
    fr: Ces chaussures ne vont pas avec la robe.
    it: Quelle scarpe non si abbinano al vestito.
    pt: Esses sapatos não combinam com o vestido.
    ru: Эти туфли не подходят к платью.
  - form: preterite yo
    es: _Pegué_ una nota en la nevera.
    en: I stuck a note on the fridge.
    bg: Залепих бележка на хладилника.
    de: Ich habe einen Zettel an den Kühlschrank geklebt.
    fr: J’ai collé un mot sur le frigo.
    it: Ho attaccato un biglietto sul frigo.
    pt: Colei um bilhete na geladeira.
    ru: Я приклеил записку на холодильник.
  - form: negativeImperative tu
    es: ¡_No pegues_ a tu hermano!
    en: Don’t hit your brother!
    bg: Не удряй брат си!
    de: Schlag deinen Bruder nicht!
    fr: Ne frappe pas ton frère !
    it: Non picchiare tuo fratello!
    pt: Não bata no seu irmão!
    ru: Не бей брата!
phrases:
  - es: no pegar ojo
    en: not to sleep a wink
    bg: не мигвам
    de: kein Auge zutun
    fr: ne pas fermer l’œil
    it: non chiudere occhio
    pt: não pregar o olho
    ru: не сомкнуть глаз
  - es: copiar y pegar
    en: to copy and paste
    bg: копирам и поставям
    de: kopieren und einfügen
    fr: copier-coller
    it: copiare e incollare
    pt: copiar e colar
    ru: копировать и вставлять
