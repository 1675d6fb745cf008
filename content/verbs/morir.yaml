infinitive: morir
rank: 74
publishedAt: 2026-12-14
image: [headstone, wilted-flower]
english: [die, dies, died, died, dying]
meanings:
  en: [to die]
  bg: [умирам]
  de: [sterben]
  fr: [mourir]
  it: [morire]
  pt: [morrer]
  ru: [умирать]
reflexive: morirse
synonyms: [fallecer]
antonyms: [nacer, vivir]
examples:
  - form: present el
    es: El protagonista _muere_ al final de la novela.
    en: The main character dies at the end of the novel.
    bg: Главният герой умира в края на романа.
    de: Die Hauptfigur stirbt am Ende des Romans.
    fr: Le héros meurt à la fin du roman.
    it: Il protagonista muore alla fine del romanzo.
    pt: O protagonista morre no final do romance.
    ru: Главный герой умирает в конце романа.
  - form: preterite el
    es: Mi bisabuela _murió_ a los cien años.
    en: My great-grandmother died at the age of a hundred.
    bg: Прабаба ми почина на сто години.
    de: Meine Urgroßmutter starb mit hundert Jahren.
    fr: Mon arrière-grand-mère est morte à cent ans.
    it: La mia bisnonna è morta a cent’anni.
    pt: Minha bisavó morreu aos cem anos.
    ru: Моя прабабушка умерла в сто лет.
  - form: imperfect yo
    es: En ese videojuego siempre _moría_ en el primer nivel.
    en: In that video game I always died on the first level.
    bg: В тази видеоигра винаги умирах на първото ниво.
    de: In diesem Videospiel bin ich immer im ersten Level gestorben.
    fr: Dans ce jeu vidéo, je mourais toujours au premier niveau.
    it: In quel videogioco morivo sempre al primo livello.
    pt: Nesse videogame eu sempre morria na primeira fase.
    ru: В той видеоигре я всегда погибал на первом уровне.
  - form: future nosotros
    es: Todos _moriremos_ algún día, así que disfruta.
    en: We’ll all die one day, so enjoy yourself.
    bg: Всички ще умрем някой ден, така че се радвай на живота.
    de: Wir werden alle einmal sterben, also genieß das Leben.
    fr: Nous mourrons tous un jour, alors profite de la vie.
    it: Moriremo tutti un giorno, quindi goditi la vita.
    pt: Todos vamos morrer um dia, então aproveite.
    ru: Все мы когда-нибудь умрём, так что наслаждайся жизнью.
  - form: presentProgressive ellos
    es: Miles de peces _están muriendo_ por la contaminación.
    en: Thousands of fish are dying because of pollution.
    bg: Хиляди риби умират заради замърсяването.
    de: Tausende Fische sterben wegen der Verschmutzung.
    fr: Des milliers de poissons meurent à cause de la pollution.
    it: Migliaia di pesci stanno morendo per l’inquinamento.
    pt: Milhares de peixes estão morrendo por causa da poluição.
    ru: Тысячи рыб гибнут из-за загрязнения.
  - form: presentSubjunctive ellos
    es: No dejaremos que _mueran_ nuestras tradiciones.
    en: We won’t let our traditions die.
    bg: Няма да позволим традициите ни да умрат.
    de: Wir werden unsere Traditionen nicht sterben lassen.
    fr: Nous ne laisserons pas mourir nos traditions.
    it: Non lasceremo che le nostre tradizioni muoiano.
    pt: Não deixaremos que nossas tradições morram.
    ru: Мы не дадим нашим традициям умереть.
phrases:
  - es: morirse de risa
    en: to die laughing
    bg: умирам от смях
    de: sich totlachen
    fr: mourir de rire
    it: morire dal ridere
    pt: morrer de rir
    ru: умирать со смеху
  - es: morir de viejo
    en: to die of old age
    bg: умирам от старост
    de: an Altersschwäche sterben
    fr: mourir de vieillesse
    it: morire di vecchiaia
    pt: morrer de velhice
    ru: умереть от старости
