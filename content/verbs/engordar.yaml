infinitive: engordar
rank: 403
publishedAt: 2027-01-18
image: [doughnut, chart-increasing]
english: [put on weight, puts on weight, put on weight, put on weight, putting on weight]
meanings:
  en: [to put on weight, to be fattening]
  bg: [напълнявам, дебелея]
  de: [zunehmen (an Gewicht), dick machen]
  fr: [grossir, faire grossir]
  it: [ingrassare, far ingrassare]
  pt: [engordar]
  ru: [толстеть, поправляться]
antonyms: [adelgazar]
examples:
  - form: present tu
    es: Comes de todo y nunca _engordas_.
    en: You eat everything and never put on weight.
    bg: Ядеш от всичко и никога не напълняваш.
    de: Du isst alles und nimmst nie zu.
    fr: Tu manges de tout et tu ne grossis jamais.
    it: Mangi di tutto e non ingrassi mai.
    pt: Você come de tudo e nunca engorda.
    ru: Ты ешь всё подряд и никогда не толстеешь.
  - form: preterite yo
    es: _Engordé_ tres kilos las Navidades pasadas.
    en: I put on three kilos last Christmas.
    bg: Качих три килограма миналата Коледа.
    de: Letzte Weihnachten habe ich drei Kilo zugenommen.
    fr: J’ai pris trois kilos à Noël dernier.
    it: Lo scorso Natale sono ingrassato di tre chili.
    pt: Engordei três quilos no Natal passado.
    ru: В прошлое Рождество я поправился на три килограмма.
  - form: presentPerfect el
    es: El gato _ha engordado_ desde que vive contigo.
    en: The cat has put on weight since he has been living with you.
    bg: Котаракът е напълнял, откакто живее при теб.
    de: Der Kater hat zugenommen, seit er bei dir lebt.
    fr: Le chat a grossi depuis qu’il vit chez toi.
    it: Il gatto è ingrassato da quando vive con te.
    pt: O gato engordou desde que passou a morar com você.
    ru: Кот растолстел с тех пор, как живёт у тебя.
phrases:
  - es: lo que no mata engorda
    en: a bit of dirt never hurt anyone
    bg: каквото не те убива, те прави по-силен
    de: Dreck reinigt den Magen
    fr: tout ce qui entre fait ventre
    it: quel che non strozza ingrassa
    pt: o que não mata engorda
    ru: всё полезно, что в рот полезло
