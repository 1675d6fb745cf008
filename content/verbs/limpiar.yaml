infinitive: limpiar
rank: 450
publishedAt: 2026-12-14
image: [sponge, bucket]
english: [clean, cleans, cleaned, cleaned, cleaning]
meanings:
  en: [to clean, to wipe]
  bg: [чистя, почиствам]
  de: [putzen, reinigen]
  fr: [nettoyer]
  it: [pulire]
  pt: [limpar]
  ru: [чистить, убирать]
reflexive: limpiarse
synonyms: [lavar, fregar]
antonyms: [ensuciar, manchar]
examples:
  - form: present tu
    es: Yo cocino y tú _limpias_ el baño.
    en: I’ll cook and you clean the bathroom.
    bg: Аз готвя, а ти чистиш банята.
    de: Ich koche und du putzt das Bad.
    fr: Je cuisine et toi, tu nettoies la salle de bains.
    it: Io cucino e tu pulisci il bagno.
    pt: Eu cozinho e você limpa o banheiro.
    ru: Я готовлю, а ты убираешь ванную.
  - form: preterite ellos
    es: Los voluntarios _limpiaron_ la playa en una mañana.
    en: The volunteers cleaned the beach in one morning.
    bg: Доброволците почистиха плажа за една сутрин.
    de: Die Freiwilligen säuberten den Strand an einem Vormittag.
    fr: Les bénévoles ont nettoyé la plage en une matinée.
    it: I volontari hanno pulito la spiaggia in una mattinata.
    pt: Os voluntários limparam a praia em uma manhã.
    ru: Волонтёры убрали пляж за одно утро.
  - form: presentPerfect yo
    es: _He limpiado_ los cristales y ahora llueve.
    en: I’ve cleaned the windows and now it’s raining.
    bg: Измих прозорците, а сега вали.
    de: Ich habe die Fenster geputzt und jetzt regnet es.
    fr: J’ai nettoyé les vitres et maintenant il pleut.
    it: Ho pulito i vetri e adesso piove.
    pt: Limpei os vidros e agora está chovendo.
    ru: Я помыл окна, а теперь идёт дождь.
phrases:
  - es: limpiar el polvo
    en: to dust
    bg: бърша прах
    de: Staub wischen
    fr: faire la poussière
    it: spolverare
    pt: tirar o pó
    ru: вытирать пыль
