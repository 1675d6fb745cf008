infinitive: carecer
rank: 563
publishedAt: 2027-05-03
image: [empty-nest, cross-mark]
english: [lack, lacks, lacked, lacked, lacking]
omitTenses: [presentProgressive, imperfectProgressive]
meanings:
  en: [to lack]
  bg: [нямам, лишен съм от]
  de: [nicht haben, entbehren]
  fr: [manquer de, être dépourvu de]
  it: [essere privo di, mancare di]
  pt: [carecer, não ter]
  ru: [не иметь, быть лишённым]
antonyms: [tener, poseer]
examples:
  - form: present el
    es: Esa teoría _carece_ de base científica.
    en: That theory lacks any scientific basis.
    bg: Тази теория няма научна основа.
    de: Diese Theorie entbehrt jeder wissenschaftlichen Grundlage.
    fr: Cette théorie est dépourvue de fondement scientifique.
    it: Quella teoria è priva di basi scientifiche.
    pt: Essa teoria carece de base científica.
    ru: Эта теория лишена научной основы.
  - form: preterite nosotros
    es: Éramos pobres, pero nunca _carecimos_ de cariño.
    en: We were poor, but we never lacked affection.
    bg: Бяхме бедни, но никога не ни липсваше обич.
    de: Wir waren arm, aber an Zuneigung fehlte es uns nie.
    fr: Nous étions pauvres, mais nous n’avons jamais manqué d’affection.
    it: Eravamo poveri, ma non ci è mai mancato l’affetto.
    pt: Éramos pobres, mas nunca nos faltou carinho.
    ru: Мы были бедны, но никогда не были обделены любовью.
  - form: imperfect ellos
    es: Muchas casas _carecían_ entonces de agua corriente.
    en: Many houses lacked running water back then.
    bg: Тогава много къщи нямаха течаща вода.
    de: Viele Häuser hatten damals kein fließendes Wasser.
    fr: À l’époque, beaucoup de maisons n’avaient pas l’eau courante.
    it: Allora molte case erano prive di acqua corrente.
    pt: Naquela época, muitas casas não tinham água encanada.
    ru: Во многих домах тогда не было водопровода.
phrases:
  - es: carecer de sentido
    en: to make no sense
    bg: нямам смисъл
    de: keinen Sinn ergeben
    fr: n’avoir aucun sens
    it: essere privo di senso
    pt: não fazer sentido
    ru: не иметь смысла
