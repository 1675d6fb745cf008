infinitive: llover
rank: 155
publishedAt: 2026-12-14
image: [cloud-with-rain, umbrella]
english: [rain, rains, rained, rained, raining]
kind: impersonal
meanings:
  en: [to rain]
  bg: [вали (за дъжд)]
  de: [regnen]
  fr: [pleuvoir]
  it: [piovere]
  pt: [chover]
  ru: [идти (о дожде)]
synonyms: [lloviznar, diluviar]
antonyms: [escampar]
examples:
  - form: present el
    es: En Asturias _llueve_ incluso en agosto.
    en: In Asturias it rains even in August.
    bg: В Астурия вали дори през август.
    de: In Asturien regnet es sogar im August.
    fr: Dans les Asturies, il pleut même en août.
    it: Nelle Asturie piove perfino ad agosto.
    pt: Nas Astúrias chove até em agosto.
    ru: В Астурии дожди идут даже в августе.
  - form: preterite el
    es: _Llovió_ tanto que suspendieron el partido.
    en: It rained so much that they called off the match.
    bg: Валя толкова много, че отмениха мача.
    de: Es regnete so stark, dass das Spiel abgesagt wurde.
    fr: Il a tellement plu que le match a été annulé.
    it: Ha piovuto così tanto che hanno sospeso la partita.
    pt: Choveu tanto que suspenderam o jogo.
    ru: Шёл такой сильный дождь, что матч отменили.
  - form: nearFuture el
    es: Recoge la ropa, que _va a llover_.
    en: Bring the washing in, it’s going to rain.
    bg: Прибери прането, че ще вали.
    de: Hol die Wäsche rein, es regnet gleich.
    fr: Rentre le linge, il va pleuvoir.
    it: Ritira il bucato, che sta per piovere.
    pt: Recolha a roupa, que vai chover.
    ru: Сними бельё, сейчас пойдёт дождь.
phrases:
  - es: llover a cántaros
    en: to rain cats and dogs
    bg: вали като из ведро
    de: wie aus Eimern schütten
    fr: pleuvoir des cordes
    it: piovere a catinelle
    pt: chover a cântaros
    ru: лить как из ведра
