infinitive: criticar
rank: 484
publishedAt: 2026-12-14
image: [face-with-monocle, thumbs-down]
english: [criticise, criticises, criticised, criticised, criticising]
meanings:
  en: [to criticise]
  bg: [критикувам]
  de: [kritisieren]
  fr: [critiquer]
  it: [criticare]
  pt: [criticar]
  ru: [критиковать]
synonyms: [censurar, reprochar]
antonyms: [elogiar, alabar]
examples:
  - form: present vosotros
    es: _Criticáis_ mucho, pero no proponéis nada.
    en: You all criticise a lot, but you don’t suggest anything.
    bg: Много критикувате, но не предлагате нищо.
    de: Ihr kritisiert viel, schlagt aber nichts vor.
    fr: Vous critiquez beaucoup, mais vous ne proposez rien.
    it: Criticate molto, ma non proponete niente.
    pt: Vocês criticam muito, mas não propõem nada.
    ru: Вы много критикуете, но ничего не предлагаете.
  - form: preterite el
    es: La prensa _criticó_ duramente al entrenador.
    en: The press criticised the coach harshly.
    bg: Пресата остро разкритикува треньора.
    de: Die Presse kritisierte den Trainer scharf.
    fr: La presse a durement critiqué l’entraîneur.
    it: La stampa ha criticato duramente l’allenatore.
    pt: A imprensa criticou duramente o técnico.
    ru: Пресса жёстко раскритиковала тренера.
  - form: negativeImperative tu
    es: _No critiques_ el libro sin haberlo leído.
    en: Don’t criticise the book without having read it.
    bg: Не критикувай книгата, без да си я чел.
    de: Kritisiere das Buch nicht, ohne es gelesen zu haben.
    fr: Ne critique pas le livre sans l’avoir lu.
    it: Non criticare il libro senza averlo letto.
    pt: Não critique o livro sem ter lido.
    ru: Не критикуй книгу, не прочитав её.
phrases:
  - es: criticar a alguien a sus espaldas
    en: to criticise someone behind their back
    bg: критикувам някого зад гърба му
    de: hinter jemandes Rücken lästern
    fr: critiquer quelqu’un dans son dos
    it: criticare qualcuno alle spalle
    pt: criticar alguém pelas costas
    ru: критиковать кого-то за глаза
