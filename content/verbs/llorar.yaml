infinitive: llorar
rank: 359
publishedAt: 2026-12-14
image: [loudly-crying-face, droplet]
english: [cry, cries, cried, cried, crying]
meanings:
  en: [to cry, to weep]
  bg: [плача]
  de: [weinen]
  fr: [pleurer]
  it: [piangere]
  pt: [chorar]
  ru: [плакать]
synonyms: [sollozar]
antonyms: [reír]
examples:
  - form: present yo
    es: Siempre _lloro_ cuando pico cebolla.
    en: I always cry when I chop onions.
    bg: Винаги плача, когато режа лук.
    de: Ich weine immer, wenn ich Zwiebeln schneide.
    fr: Je pleure toujours quand je coupe des oignons.
    it: Piango sempre quando trito la cipolla.
    pt: Sempre choro quando pico cebola.
    ru: Я всегда плачу, когда режу лук.
  - form: preterite el
    es: Hasta mi padre _lloró_ con el final.
    en: Even my father cried at the ending.
    bg: Дори баща ми се разплака на финала.
    de: Sogar mein Vater hat am Ende geweint.
    fr: Même mon père a pleuré à la fin.
    it: Perfino mio padre ha pianto per il finale.
    pt: Até meu pai chorou com o final.
    ru: Даже мой отец плакал в финале.
  - form: negativeImperative tu
    es: _No llores_, solo es un rasguño.
    en: Don’t cry, it’s only a scratch.
    bg: Не плачи, това е само драскотина.
    de: Wein nicht, es ist nur ein Kratzer.
    fr: Ne pleure pas, ce n’est qu’une égratignure.
    it: Non piangere, è solo un graffio.
    pt: Não chore, é só um arranhão.
    ru: Не плачь, это всего лишь царапина.
phrases:
  - es: llorar a lágrima viva
    en: to cry one’s eyes out
    bg: плача с горчиви сълзи
    de: bitterlich weinen
    fr: pleurer à chaudes larmes
    it: piangere a calde lacrime
    pt: debulhar-se em lágrimas
    ru: плакать навзрыд
