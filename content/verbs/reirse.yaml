infinitive: reírse
rank: 214
publishedAt: 2026-12-14
image: [face-with-tears-of-joy, clown-face]
english: [laugh, laughs, laughed, laughed, laughing]
meanings:
  en: [to laugh, to make fun of]
  bg: [смея се, присмивам се]
  de: [lachen, sich lustig machen]
  fr: [rire, se moquer]
  it: [ridere, prendere in giro]
  pt: [rir, zombar]
  ru: [смеяться, насмехаться]
synonyms: [reír, burlarse]
antonyms: [llorar]
examples:
  - form: present tu
    es: ¿De qué _te ríes_ tanto?
    en: What are you laughing at so much?
    bg: На какво се смееш толкова?
    de: Worüber lachst du so?
    fr: Qu’est-ce qui te fait tant rire ?
    it: Di che cosa ridi tanto?
    pt: Do que você ri tanto?
    ru: Над чем ты так смеёшься?
  - form: preterite ellos
    es: Todos _se rieron_ del chiste menos yo.
    en: Everyone laughed at the joke except me.
    bg: Всички се засмяха на вица освен мен.
    de: Alle außer mir lachten über den Witz.
    fr: Tout le monde a ri de la blague sauf moi.
    it: Tutti hanno riso della barzelletta tranne me.
    pt: Todos riram da piada, menos eu.
    ru: Над шуткой посмеялись все, кроме меня.
  - form: future nosotros
    es: Algún día _nos reiremos_ de todo esto.
    en: One day we’ll laugh about all this.
    bg: Някой ден ще се смеем на всичко това.
    de: Eines Tages werden wir über all das lachen.
    fr: Un jour, nous rirons de tout ça.
    it: Un giorno rideremo di tutto questo.
    pt: Um dia vamos rir de tudo isso.
    ru: Когда-нибудь мы посмеёмся над всем этим.
phrases:
  - es: reírse a carcajadas
    en: to roar with laughter
    bg: смея се с глас
    de: schallend lachen
    fr: rire aux éclats
    it: ridere a crepapelle
    pt: rir às gargalhadas
    ru: хохотать во всё горло
