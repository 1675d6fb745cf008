infinitive: obligar
rank: 278
publishedAt: 2026-12-14
image: [index-pointing-at-the-viewer, scroll]
english: [force, forces, forced, forced, forcing]
meanings:
  en: [to force, to oblige]
  bg: [принуждавам, задължавам]
  de: [zwingen, verpflichten]
  fr: [obliger, forcer]
  it: [obbligare, costringere]
  pt: [obrigar]
  ru: [заставлять, обязывать]
synonyms: [forzar]
examples:
  - form: present el
    es: Nadie te _obliga_ a venir con nosotros.
    en: Nobody is forcing you to come with us.
    bg: Никой не те принуждава да идваш с нас.
    de: Niemand zwingt dich, mit uns zu kommen.
    fr: Personne ne t’oblige à venir avec nous.
    it: Nessuno ti obbliga a venire con noi.
    pt: Ninguém te obriga a vir conosco.
    ru: Никто не заставляет тебя идти с нами.
  - form: preterite el
    es: La nieve nos _obligó_ a dar la vuelta.
    en: The snow forced us to turn back.
    bg: Снегът ни принуди да се върнем.
    de: Der Schnee zwang uns umzukehren.
    fr: La neige nous a obligés à faire demi-tour.
    it: La neve ci ha costretti a tornare indietro.
    pt: A neve nos obrigou a voltar.
    ru: Снег вынудил нас повернуть назад.
  - form: imperfect ellos
    es: En el colegio nos _obligaban_ a llevar uniforme.
    en: At school they used to make us wear a uniform.
    bg: В училище ни задължаваха да носим униформа.
    de: In der Schule zwangen sie uns, Uniform zu tragen.
    fr: À l’école, on nous obligeait à porter un uniforme.
    it: A scuola ci obbligavano a portare la divisa.
    pt: Na escola nos obrigavam a usar uniforme.
    ru: В школе нас заставляли носить форму.
phrases:
  - es: verse obligado a
    en: to be forced to
    bg: принуден съм да
    de: sich gezwungen sehen
    fr: se voir obligé de
    it: vedersi costretto a
    pt: ver-se obrigado a
    ru: быть вынужденным
