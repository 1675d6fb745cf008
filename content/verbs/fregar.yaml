infinitive: fregar
rank: 323
publishedAt: 2026-12-14
image: [sponge, fork-and-knife-with-plate]
english: [wash up, washes up, washed up, washed up, washing up]
meanings:
  en: [to wash up, to mop, to scrub]
  bg: [мия (съдове или под), търкам]
  de: [spülen (Geschirr), wischen, schrubben]
  fr: [laver (la vaisselle ou le sol), récurer]
  it: [lavare (piatti o pavimenti), strofinare]
  pt: [lavar (louça ou chão), esfregar]
  ru: [мыть (посуду или пол), оттирать]
synonyms: [lavar, limpiar]
antonyms: [ensuciar]
examples:
  - form: present yo
    es: Tú cocinas y yo _friego_, ¿vale?
    en: You cook and I’ll wash up, OK?
    bg: Ти готвиш, а аз мия чиниите, става ли?
    de: Du kochst und ich spüle, okay?
    fr: Tu cuisines et je fais la vaisselle, d’accord ?
    it: Tu cucini e io lavo i piatti, va bene?
    pt: Você cozinha e eu lavo a louça, está bem?
    ru: Ты готовишь, а я мою посуду, ладно?
  - form: preterite tu
    es: ¿Por qué no _fregaste_ la sartén anoche?
    en: Why didn’t you wash the frying pan last night?
    bg: Защо не изми тигана снощи?
    de: Warum hast du gestern Abend die Pfanne nicht gespült?
    fr: Pourquoi tu n’as pas lavé la poêle hier soir ?
    it: Perché ieri sera non hai lavato la padella?
    pt: Por que você não lavou a frigideira ontem à noite?
    ru: Почему ты не помыл сковородку вчера вечером?
  - form: presentProgressive el
    es: No entres, que papá _está fregando_ el suelo.
    en: Don’t go in, Dad is mopping the floor.
    bg: Не влизай, татко мие пода.
    de: Geh nicht rein, Papa wischt gerade den Boden.
    fr: N’entre pas, papa est en train de laver le sol.
    it: Non entrare, papà sta lavando il pavimento.
    pt: Não entre, o papai está passando pano no chão.
    ru: Не входи, папа моет пол.
phrases:
  - es: fregar los platos
    en: to do the washing-up
    bg: мия чиниите
    de: das Geschirr spülen
    fr: faire la vaisselle
    it: lavare i piatti
    pt: lavar a louça
    ru: мыть посуду
