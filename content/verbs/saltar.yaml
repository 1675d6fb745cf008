infinitive: saltar
rank: 417
publishedAt: 2027-01-25
image: [kangaroo, dashing-away]
english: [jump, jumps, jumped, jumped, jumping]
meanings:
  en: [to jump, to leap]
  bg: [скачам, прескачам]
  de: [springen]
  fr: [sauter]
  it: [saltare]
  pt: [pular, saltar]
  ru: [прыгать, перепрыгивать]
reflexive: saltarse
synonyms: [brincar]
examples:
  - form: present ellos
    es: Los delfines _saltan_ delante del barco.
    en: The dolphins jump in front of the boat.
    bg: Делфините скачат пред кораба.
    de: Die Delfine springen vor dem Boot.
    fr: Les dauphins sautent devant le bateau.
    it: I delfini saltano davanti alla barca.
    pt: Os golfinhos saltam na frente do barco.
    ru: Дельфины прыгают перед кораблём.
  - form: preterite el
    es: El caballo _saltó_ la valla sin esfuerzo.
    en: The horse jumped the fence effortlessly.
    bg: Конят прескочи оградата без усилие.
    de: Das Pferd sprang mühelos über den Zaun.
    fr: Le cheval a sauté la barrière sans effort.
    it: Il cavallo ha saltato lo steccato senza sforzo.
    pt: O cavalo pulou a cerca sem esforço.
    ru: Лошадь легко перепрыгнула через ограду.
  - form: conditional tu
    es: ¿_Saltarías_ en paracaídas conmigo?
    en: Would you do a parachute jump with me?
    bg: Би ли скочил с парашут с мен?
    de: Würdest du mit mir Fallschirm springen?
    fr: Tu sauterais en parachute avec moi ?
    it: Ti lanceresti con il paracadute insieme a me?
    pt: Você saltaria de paraquedas comigo?
    ru: Ты бы прыгнул со мной с парашютом?
phrases:
  - es: saltar a la vista
    en: to be obvious
    bg: бие на очи
    de: ins Auge springen
    fr: sauter aux yeux
    it: saltare agli occhi
    pt: saltar aos olhos
    ru: бросаться в глаза
