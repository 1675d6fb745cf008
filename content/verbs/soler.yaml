infinitive: soler
rank: 169
publishedAt: 2026-12-14
image: [clockwise-vertical-arrows, hot-beverage]
english: [tend to, tends to, tended to, tended to, tending to]
englishByTense: { imperfect: used to }
omitTenses:
  [
    preterite,
    future,
    presentProgressive,
    nearFuture,
    imperative,
    conditional,
    pluperfect,
    futurePerfect,
    negativeImperative,
    imperfectProgressive,
    conditionalPerfect,
    presentPerfectSubjunctive,
    pluperfectSubjunctive,
    preteritePerfect,
    futureSubjunctive,
    futurePerfectSubjunctive,
  ]
note:
  en: Soler is followed by an infinitive and says what someone usually does or used to do. It is used almost exclusively in the present and the imperfect.
  bg: След soler следва инфинитив, който казва какво някой обикновено прави или е правел. Използва се почти само в сегашно и минало несвършено време.
  de: Auf soler folgt ein Infinitiv, der sagt, was jemand gewöhnlich tut oder tat. Es kommt fast nur im Präsens und im Imperfekt vor.
  fr: Soler est suivi d’un infinitif et exprime une habitude. Il ne s’emploie guère qu’au présent et à l’imparfait.
  it: Soler è seguito da un infinito ed esprime un’abitudine. Si usa quasi solo al presente e all’imperfetto.
  pt: Soler é seguido de infinitivo e expressa um hábito, como “costumar”. É usado quase só no presente e no imperfeito.
  ru: После soler ставится инфинитив, обозначающий привычное действие. Глагол употребляется почти только в настоящем времени и имперфекте.
meanings:
  en: [to tend to, to usually do]
  bg: [имам навика да, обикновено правя]
  de: [gewöhnlich tun, zu tun pflegen]
  fr: [avoir l’habitude de]
  it: [essere solito]
  pt: [costumar]
  ru: [иметь обыкновение, обычно делать]
synonyms: [acostumbrar]
examples:
  - form: present yo
    es: _Suelo_ desayunar tostadas con tomate.
    en: I usually have toast with tomato for breakfast.
    bg: Обикновено закусвам препечени филийки с домат.
    de: Ich frühstücke meistens Toast mit Tomate.
    fr: D’habitude, je prends des tartines à la tomate au petit-déjeuner.
    it: Di solito faccio colazione con pane tostato e pomodoro.
    pt: Costumo comer torradas com tomate no café da manhã.
    ru: Обычно я завтракаю тостами с помидорами.
  - form: imperfect nosotros
    es: _Solíamos_ jugar a las cartas después de comer.
    en: We used to play cards after lunch.
    bg: Обикновено играехме карти след обяда.
    de: Früher spielten wir nach dem Mittagessen immer Karten.
    fr: Nous avions l’habitude de jouer aux cartes après le déjeuner.
    it: Eravamo soliti giocare a carte dopo pranzo.
    pt: Costumávamos jogar cartas depois do almoço.
    ru: После обеда мы обычно играли в карты.
  - form: presentSubjunctive el
    es: No creo que Pablo _suela_ madrugar mucho.
    en: I don’t think Pablo usually gets up very early.
    bg: Не мисля, че Пабло има навика да става много рано.
    de: Ich glaube nicht, dass Pablo normalerweise sehr früh aufsteht.
    fr: Je ne crois pas que Pablo ait l’habitude de se lever très tôt.
    it: Non credo che Pablo di solito si alzi molto presto.
    pt: Não acho que o Pablo costume acordar muito cedo.
    ru: Не думаю, что Пабло обычно встаёт очень рано.
phrases:
  - es: como suele decirse
    en: as the saying goes
    bg: както се казва
    de: wie man so sagt
    fr: comme on dit
    it: come si suol dire
    pt: como se costuma dizer
    ru: как говорится
