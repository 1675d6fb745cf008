infinitive: anochecer
rank: 557
publishedAt: 2027-04-26
image: [cityscape-at-dusk, crescent-moon]
english: [get dark, gets dark, got dark, got dark, getting dark]
kind: impersonal
meanings:
  en: [to get dark]
  bg: [стъмва се, свечерява се]
  de: [dunkel werden, Nacht werden]
  fr: [commencer à faire nuit]
  it: [farsi notte, fare buio]
  pt: [anoitecer]
  ru: [темнеть, смеркаться]
synonyms: [oscurecer]
antonyms: [amanecer]
examples:
  - form: present el
    es: En diciembre _anochece_ a las seis.
    en: In December it gets dark at six.
    bg: През декември се стъмва в шест.
    de: Im Dezember wird es um sechs dunkel.
    fr: En décembre, la nuit tombe à six heures.
    it: A dicembre fa buio alle sei.
    pt: Em dezembro anoitece às seis.
    ru: В декабре темнеет в шесть.
  - form: preterite el
    es: _Anocheció_ mientras montábamos la tienda.
    en: It got dark while we were putting up the tent.
    bg: Стъмни се, докато опъвахме палатката.
    de: Es wurde dunkel, während wir das Zelt aufbauten.
    fr: La nuit est tombée pendant que nous montions la tente.
    it: Si è fatto buio mentre montavamo la tenda.
    pt: Anoiteceu enquanto montávamos a barraca.
    ru: Пока мы ставили палатку, стемнело.
  - form: presentSubjunctive el
    es: Volved a casa antes de que _anochezca_.
    en: Come home before it gets dark.
    bg: Приберете се, преди да се стъмни.
    de: Kommt nach Hause, bevor es dunkel wird.
    fr: Rentrez avant qu’il fasse nuit.
    it: Tornate a casa prima che faccia buio.
    pt: Voltem para casa antes que anoiteça.
    ru: Возвращайтесь домой, пока не стемнело.
phrases:
  - es: al anochecer
    en: at nightfall
    bg: по здрач
    de: bei Einbruch der Dunkelheit
    fr: à la tombée de la nuit
    it: al calar della sera
    pt: ao anoitecer
    ru: с наступлением темноты
