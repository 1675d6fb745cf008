infinitive: tragar
rank: 499
publishedAt: 2027-03-22
image: [mouth, pill]
english: [swallow, swallows, swallowed, swallowed, swallowing]
meanings:
  en: [to swallow]
  bg: [гълтам, преглъщам]
  de: [schlucken]
  fr: [avaler]
  it: [inghiottire, ingoiare]
  pt: [engolir]
  ru: [глотать]
reflexive: tragarse
synonyms: [ingerir, engullir]
antonyms: [escupir]
examples:
  - form: present yo
    es: Me duele la garganta cuando _trago_.
    en: My throat hurts when I swallow.
    bg: Боли ме гърлото, когато преглъщам.
    de: Mir tut der Hals weh, wenn ich schlucke.
    fr: J’ai mal à la gorge quand j’avale.
    it: Mi fa male la gola quando deglutisco.
    pt: Minha garganta dói quando engulo.
    ru: У меня болит горло, когда я глотаю.
  - form: preterite el
    es: La niña _tragó_ mucha agua en la piscina.
    en: The girl swallowed a lot of water in the pool.
    bg: Момиченцето глътна много вода в басейна.
    de: Das Mädchen hat im Schwimmbad viel Wasser geschluckt.
    fr: La petite a avalé beaucoup d’eau à la piscine.
    it: La bambina ha ingoiato molta acqua in piscina.
    pt: A menina engoliu muita água na piscina.
    ru: Девочка наглоталась воды в бассейне.
  - form: imperative el
    es: _Trague_ la pastilla entera, sin masticar.
    en: Swallow the tablet whole, without chewing.
    bg: Глътнете хапчето цяло, без да го дъвчете.
    de: Schlucken Sie die Tablette ganz, ohne zu kauen.
    fr: Avalez le comprimé entier, sans le croquer.
    it: Inghiotta la pastiglia intera, senza masticare.
    pt: Engula o comprimido inteiro, sem mastigar.
    ru: Проглотите таблетку целиком, не разжёвывая.
phrases:
  - es: ¡Tierra, trágame!
    en: I wish the ground would swallow me up!
    bg: Иде ми да потъна вдън земя!
    de: Ich möchte im Boden versinken!
    fr: Je voudrais rentrer sous terre !
    it: Vorrei sprofondare!
    pt: Quero que o chão me engula!
    ru: Хоть сквозь землю провались!
