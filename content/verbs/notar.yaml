infinitive: notar
rank: 408
publishedAt: 2026-12-14
image: [face-with-raised-eyebrow, red-exclamation-mark]
english: [notice, notices, noticed, noticed, noticing]
meanings:
  en: [to notice, to feel]
  bg: [забелязвам, усещам]
  de: [bemerken, spüren]
  fr: [remarquer, sentir]
  it: [notare, sentire]
  pt: [notar, perceber]
  ru: [замечать, ощущать]
reflexive: notarse
synonyms: [percibir, advertir, sentir]
examples:
  - form: present vosotros
    es: ¿No _notáis_ un olor a quemado?
    en: Can’t you all smell something burning?
    bg: Не усещате ли миризма на изгоряло?
    de: Merkt ihr nicht, dass es verbrannt riecht?
    fr: Vous ne sentez pas une odeur de brûlé ?
    it: Non sentite odore di bruciato?
    pt: Vocês não estão sentindo um cheiro de queimado?
    ru: Вы не чувствуете запаха гари?
  - form: preterite yo
    es: _Noté_ algo raro en su voz.
    en: I noticed something odd in her voice.
    bg: Забелязах нещо странно в гласа ѝ.
    de: Ich bemerkte etwas Seltsames in ihrer Stimme.
    fr: J’ai remarqué quelque chose de bizarre dans sa voix.
    it: Ho notato qualcosa di strano nella sua voce.
    pt: Notei algo estranho na voz dela.
    ru: Я заметил что-то странное в её голосе.
  - form: future tu
    es: Con este colchón _notarás_ la diferencia enseguida.
    en: With this mattress you’ll notice the difference straight away.
    bg: С този матрак веднага ще усетиш разликата.
    de: Mit dieser Matratze wirst du den Unterschied sofort merken.
    fr: Avec ce matelas, tu sentiras tout de suite la différence.
    it: Con questo materasso noterai subito la differenza.
    pt: Com este colchão, você vai notar a diferença na hora.
    ru: С этим матрасом ты сразу почувствуешь разницу.
phrases:
  - es: hacerse notar
    en: to get oneself noticed
    bg: привличам вниманието върху себе си
    de: auf sich aufmerksam machen
    fr: se faire remarquer
    it: farsi notare
    pt: fazer-se notar
    ru: обращать на себя внимание
