infinitive: tener
rank: 3
publishedAt: 2026-12-14
image: [palm-up-hand, key]
english: [have, has, had, had, having]
meanings:
  en: [to have, to hold]
  bg: [имам, държа]
  de: [haben, halten]
  fr: [avoir, tenir]
  it: [avere, tenere]
  pt: [ter, segurar]
  ru: [иметь, держать]
synonyms: [poseer]
antonyms: [carecer]
examples:
  - form: present yo
    es: _Tengo_ dos hermanas mayores.
    en: I have two older sisters.
    bg: Имам две по-големи сестри.
    de: Ich habe zwei ältere Schwestern.
    fr: J’ai deux grandes sœurs.
    it: Ho due sorelle maggiori.
    pt: Tenho duas irmãs mais velhas.
    ru: У меня две старшие сестры.
  - form: preterite nosotros
    es: Ayer _tuvimos_ un examen muy difícil.
    en: We had a very hard exam yesterday.
    bg: Вчера имахме много труден изпит.
    de: Gestern hatten wir eine sehr schwere Prüfung.
    fr: Hier, nous avons eu un examen très difficile.
    it: Ieri abbiamo avuto un esame molto difficile.
    pt: Ontem tivemos uma prova muito difícil.
    ru: Вчера у нас был очень трудный экзамен.
  - form: imperfect ellos
    es: Mis abuelos _tenían_ una casa junto al mar.
    en: My grandparents used to have a house by the sea.
    bg: Баба ми и дядо ми имаха къща край морето.
    de: Meine Großeltern hatten ein Haus am Meer.
    fr: Mes grands-parents avaient une maison au bord de la mer.
    it: I miei nonni avevano una casa sul mare.
    pt: Meus avós tinham uma casa à beira-mar.
    ru: У моих бабушки и дедушки был дом у моря.
  - form: future tu
    es: ¿_Tendrás_ tiempo para un café mañana?
    en: Will you have time for a coffee tomorrow?
    bg: Ще имаш ли време за кафе утре?
    de: Hast du morgen Zeit für einen Kaffee?
    fr: Tu auras le temps de prendre un café demain ?
    it: Avrai tempo per un caffè domani?
    pt: Você vai ter tempo para um café amanhã?
    ru: У тебя завтра будет время выпить кофе?
  - form: presentProgressive el
    es: La película _está teniendo_ mucho éxito.
    en: The film is proving very successful.
    bg: Филмът се радва на голям успех.
    de: Der Film hat gerade großen Erfolg.
    fr: Le film a beaucoup de succès en ce moment.
    it: Il film sta avendo molto successo.
    pt: O filme está fazendo muito sucesso.
    ru: Фильм пользуется большим успехом.
  - form: presentSubjunctive vosotros
    es: Espero que _tengáis_ un buen viaje.
    en: I hope you all have a good trip.
    bg: Надявам се да пътувате приятно.
    de: Ich hoffe, ihr habt eine gute Reise.
    fr: J’espère que vous ferez bon voyage.
    it: Spero che facciate buon viaggio.
    pt: Espero que vocês façam uma boa viagem.
    ru: Надеюсь, вы хорошо доедете.
phrases:
  - es: tener ganas de
    en: to feel like
    bg: иска ми се да
    de: Lust haben auf
    fr: avoir envie de
    it: avere voglia di
    pt: ter vontade de
    ru: хотеть, иметь желание
  - es: tener razón
    en: to be right
    bg: прав съм
    de: recht haben
    fr: avoir raison
    it: avere ragione
    pt: ter razão
    ru: быть правым
