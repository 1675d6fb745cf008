infinitive: sugerir
rank: 347
publishedAt: 2026-12-14
image: [speech-balloon, light-bulb]
english: [suggest, suggests, suggested, suggested, suggesting]
meanings:
  en: [to suggest]
  bg: [предлагам, подсказвам]
  de: [vorschlagen, nahelegen]
  fr: [suggérer]
  it: [suggerire]
  pt: [sugerir]
  ru: [предлагать, советовать, наводить на мысль]
synonyms: [proponer, aconsejar]
examples:
  - form: present yo
    es: Les _sugiero_ la merluza, está muy fresca.
    en: I suggest the hake, it’s very fresh.
    bg: Предлагам ви хека, много е пресен.
    de: Ich empfehle Ihnen den Seehecht, er ist ganz frisch.
    fr: Je vous suggère le merlu, il est très frais.
    it: Vi suggerisco il nasello, è freschissimo.
    pt: Sugiro aos senhores a pescada, está bem fresca.
    ru: Советую вам взять хека, он очень свежий.
  - form: preterite el
    es: La profesora me _sugirió_ cambiar el título.
    en: The teacher suggested I change the title.
    bg: Учителката ми предложи да сменя заглавието.
    de: Die Lehrerin schlug mir vor, den Titel zu ändern.
    fr: La professeure m’a suggéré de changer le titre.
    it: La professoressa mi ha suggerito di cambiare il titolo.
    pt: A professora sugeriu que eu mudasse o título.
    ru: Преподавательница предложила мне изменить название.
  - form: presentProgressive tu
    es: ¿_Estás sugiriendo_ que la culpa es mía?
    en: Are you suggesting that it’s my fault?
    bg: Да не намекваш, че вината е моя?
    de: Willst du damit andeuten, dass es meine Schuld ist?
    fr: Tu es en train de suggérer que c’est ma faute ?
    it: Stai insinuando che la colpa è mia?
    pt: Você está sugerindo que a culpa é minha?
    ru: Ты намекаешь, что это я виноват?
phrases:
  - es: todo sugiere que
    en: everything suggests that
    bg: всичко подсказва, че
    de: alles deutet darauf hin, dass
    fr: tout porte à croire que
    it: tutto fa pensare che
    pt: tudo indica que
    ru: всё говорит о том, что
