infinitive: aprender
rank: 142
publishedAt: 2026-12-14
image: [student, light-bulb]
english: [learn, learns, learnt, learnt, learning]
meanings:
  en: [to learn]
  bg: [уча, научавам]
  de: [lernen]
  fr: [apprendre]
  it: [imparare, apprendere]
  pt: [aprender]
  ru: [учиться, учить]
reflexive: aprenderse
antonyms: [olvidar]
examples:
  - form: present ellos
    es: Los niños _aprenden_ mucho jugando.
    en: Children learn a lot through play.
    bg: Децата научават много, докато играят.
    de: Kinder lernen viel beim Spielen.
    fr: Les enfants apprennent beaucoup en jouant.
    it: I bambini imparano molto giocando.
    pt: As crianças aprendem muito brincando.
    ru: Дети многому учатся в игре.
  - form: preterite tu
    es: ¿Dónde _aprendiste_ a cocinar tan bien?
    en: Where did you learn to cook so well?
    bg: Къде се научи да готвиш толкова добре?
    de: Wo hast du so gut kochen gelernt?
    fr: Où as-tu appris à cuisiner aussi bien ?
    it: Dove hai imparato a cucinare così bene?
    pt: Onde você aprendeu a cozinhar tão bem?
    ru: Где ты научился так хорошо готовить?
  - form: presentProgressive yo
    es: _Estoy aprendiendo_ a tocar la guitarra.
    en: I’m learning to play the guitar.
    bg: Уча се да свиря на китара.
    de: Ich lerne gerade Gitarre spielen.
    fr: Je suis en train d’apprendre à jouer de la guitare.
    it: Sto imparando a suonare la chitarra.
    pt: Estou aprendendo a tocar violão.
    ru: Я учусь играть на гитаре.
phrases:
  - es: aprender de memoria
    en: to learn by heart
    bg: уча наизуст
    de: auswendig lernen
    fr: apprendre par cœur
    it: imparare a memoria
    pt: aprender de cor
    ru: учить наизусть
