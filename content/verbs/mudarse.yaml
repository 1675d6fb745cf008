infinitive: mudarse
rank: 556
publishedAt: 2026-12-14
image: [delivery-truck, couch-and-lamp]
english: [move house, moves house, moved house, moved house, moving house]
meanings:
  en: [to move house]
  bg: [местя се, премествам се]
  de: [umziehen (in eine andere Wohnung)]
  fr: [déménager]
  it: [traslocare, trasferirsi]
  pt: [mudar-se]
  ru: [переезжать]
synonyms: [trasladarse]
examples:
  - form: present vosotros
    es: ¿Cuándo _os mudáis_ al piso nuevo?
    en: When are you all moving to the new flat?
    bg: Кога се местите в новия апартамент?
    de: Wann zieht ihr in die neue Wohnung?
    fr: Quand emménagez-vous dans le nouvel appartement ?
    it: Quando vi trasferite nel nuovo appartamento?
    pt: Quando vocês se mudam para o apartamento novo?
    ru: Когда вы переезжаете в новую квартиру?
  - form: preterite ellos
    es: Mis suegros _se mudaron_ a Alicante al jubilarse.
    en: My in-laws moved to Alicante when they retired.
    bg: Родителите на жена ми се преместиха в Аликанте, когато се пенсионираха.
    de: Meine Schwiegereltern zogen nach Alicante, als sie in Rente gingen.
    fr: Mes beaux-parents ont déménagé à Alicante à leur retraite.
    it: I miei suoceri si sono trasferiti ad Alicante una volta in pensione.
    pt: Meus sogros se mudaram para Alicante ao se aposentarem.
    ru: Выйдя на пенсию, родители моей жены переехали в Аликанте.
  - form: conditional yo
    es: Si pudiera, _me mudaría_ al campo.
    en: If I could, I would move to the country.
    bg: Ако можех, бих се преместил на село.
    de: Wenn ich könnte, würde ich aufs Land ziehen.
    fr: Si je pouvais, je déménagerais à la campagne.
    it: Se potessi, mi trasferirei in campagna.
    pt: Se pudesse, eu me mudaria para o campo.
    ru: Если бы я мог, я бы переехал за город.
phrases:
  - es: mudarse de casa
    en: to move house
    bg: сменям жилището си
    de: die Wohnung wechseln
    fr: changer de logement
    it: cambiare casa
    pt: mudar de casa
    ru: переезжать на новое место
