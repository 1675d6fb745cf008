infinitive: crecer
rank: 152
publishedAt: 2026-12-14
image: [deciduous-tree, seedling]
english: [grow, grows, grew, grown, growing]
meanings:
  en: [to grow, to grow up]
  bg: [раста, пораствам]
  de: [wachsen, aufwachsen]
  fr: [grandir, pousser, croître]
  it: [crescere]
  pt: [crescer]
  ru: [расти, вырастать]
synonyms: [aumentar, desarrollarse]
antonyms: [disminuir, menguar]
examples:
  - form: present ellos
    es: En este bosque _crecen_ muchas setas.
    en: Lots of mushrooms grow in this wood.
    bg: В тази гора растат много гъби.
    de: In diesem Wald wachsen viele Pilze.
    fr: Beaucoup de champignons poussent dans cette forêt.
    it: In questo bosco crescono molti funghi.
    pt: Nesta floresta crescem muitos cogumelos.
    ru: В этом лесу растёт много грибов.
  - form: preterite nosotros
    es: Pablo y yo _crecimos_ en el mismo barrio.
    en: Pablo and I grew up in the same neighbourhood.
    bg: С Пабло израснахме в един квартал.
    de: Pablo und ich sind im selben Viertel aufgewachsen.
    fr: Pablo et moi avons grandi dans le même quartier.
    it: Io e Pablo siamo cresciuti nello stesso quartiere.
    pt: Pablo e eu crescemos no mesmo bairro.
    ru: Мы с Пабло выросли в одном районе.
  - form: presentPerfect tu
    es: ¡Cuánto _has crecido_ desde el verano!
    en: How you’ve grown since the summer!
    bg: Колко си пораснал от лятото!
    de: Wie du seit dem Sommer gewachsen bist!
    fr: Comme tu as grandi depuis l’été !
    it: Quanto sei cresciuto dall’estate!
    pt: Como você cresceu desde o verão!
    ru: Как ты вырос с лета!
phrases:
  - es: crecer como la espuma
    en: to grow by leaps and bounds
    bg: раста главоломно
    de: rasant wachsen
    fr: croître à vue d’œil
    it: crescere a vista d’occhio
    pt: crescer a olhos vistos
    ru: расти как на дрожжах
