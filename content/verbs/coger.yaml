infinitive: coger
rank: 308
publishedAt: 2026-12-14
image: [pinching-hand, tangerine]
english: [take, takes, took, taken, taking]
note:
  en: An everyday verb in Spain. In much of Latin America it is vulgar, so people there say tomar or agarrar.
  bg: В Испания е всекидневен глагол. В голяма част от Латинска Америка е вулгарен и там казват tomar или agarrar.
  de: In Spanien ein Alltagsverb. In weiten Teilen Lateinamerikas ist es vulgär; dort sagt man tomar oder agarrar.
  fr: Verbe courant en Espagne. Dans une grande partie de l’Amérique latine, il est vulgaire et l’on dit tomar ou agarrar.
  it: In Spagna è un verbo di uso quotidiano. In gran parte dell’America Latina è volgare e si dice tomar o agarrar.
  pt: Na Espanha é um verbo do dia a dia. Em boa parte da América Latina é vulgar, e lá se diz tomar ou agarrar.
  ru: В Испании это обычный глагол. Во многих странах Латинской Америки он вульгарен, там говорят tomar или agarrar.
meanings:
  en: [to take, to catch, to pick up]
  bg: [вземам, хващам]
  de: [nehmen, fangen, greifen]
  fr: [prendre, attraper]
  it: [prendere, afferrare]
  pt: [pegar, apanhar]
  ru: [брать, хватать, садиться (на транспорт)]
synonyms: [tomar, agarrar]
antonyms: [soltar, dejar]
examples:
  - form: present yo
    es: _Cojo_ el metro para ir a trabajar.
    en: I take the underground to work.
    bg: Ходя на работа с метрото.
    de: Ich nehme die U-Bahn zur Arbeit.
    fr: Je prends le métro pour aller travailler.
    it: Prendo la metro per andare al lavoro.
    pt: Pego o metrô para ir trabalhar.
    ru: Я езжу на работу на метро.
  - form: preterite el
    es: El portero _cogió_ el balón con una mano.
    en: The goalkeeper caught the ball with one hand.
    bg: Вратарят хвана топката с една ръка.
    de: Der Torwart fing den Ball mit einer Hand.
    fr: Le gardien a attrapé le ballon d’une main.
    it: Il portiere ha preso il pallone con una mano.
    pt: O goleiro pegou a bola com uma mão.
    ru: Вратарь поймал мяч одной рукой.
  - form: imperative tu
    es: _Coge_ una chaqueta por si refresca.
    en: Take a jacket in case it gets chilly.
    bg: Вземи си яке, в случай че захладнее.
    de: Nimm eine Jacke mit, falls es kühl wird.
    fr: Prends une veste au cas où il ferait frais.
    it: Prendi una giacca, nel caso rinfreschi.
    pt: Pegue um casaco, caso esfrie.
    ru: Возьми куртку на случай, если похолодает.
phrases:
  - es: coger un resfriado
    en: to catch a cold
    bg: хващам настинка
    de: sich erkälten
    fr: attraper un rhume
    it: prendere il raffreddore
    pt: pegar um resfriado
    ru: простудиться
