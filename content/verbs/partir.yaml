infinitive: partir
rank: 229
publishedAt: 2026-12-14
image: [watermelon, kitchen-knife]
english: [split, splits, split, split, splitting]
meanings:
  en: [to split, to cut, to depart]
  bg: [разделям, режа, заминавам]
  de: [teilen, zerschneiden, aufbrechen]
  fr: [couper, casser, partir]
  it: [dividere, spezzare, partire]
  pt: [partir, cortar]
  ru: [делить, разрезать, отправляться]
reflexive: partirse
synonyms: [dividir, cortar, salir]
antonyms: [unir, llegar]
examples:
  - form: present yo
    es: ¿_Parto_ la sandía ahora o después?
    en: Shall I cut the watermelon now or later?
    bg: Сега ли да разрежа динята, или после?
    de: Soll ich die Wassermelone jetzt oder später aufschneiden?
    fr: Je coupe la pastèque maintenant ou après ?
    it: Taglio l’anguria adesso o dopo?
    pt: Corto a melancia agora ou depois?
    ru: Мне разрезать арбуз сейчас или потом?
  - form: preterite el
    es: El barco _partió_ de Cádiz al amanecer.
    en: The ship departed from Cádiz at dawn.
    bg: Корабът отплава от Кадис призори.
    de: Das Schiff lief im Morgengrauen aus Cádiz aus.
    fr: Le bateau est parti de Cadix à l’aube.
    it: La nave è partita da Cadice all’alba.
    pt: O navio partiu de Cádis ao amanhecer.
    ru: Корабль отплыл из Кадиса на рассвете.
  - form: imperative tu
    es: _Parte_ el bocadillo por la mitad.
    en: Split the sandwich in half.
    bg: Раздели сандвича на две.
    de: Teil das belegte Brötchen in zwei Hälften.
    fr: Coupe le sandwich en deux.
    it: Dividi il panino a metà.
    pt: Parta o sanduíche ao meio.
    ru: Раздели бутерброд пополам.
phrases:
  - es: a partir de ahora
    en: from now on
    bg: отсега нататък
    de: von jetzt an
    fr: à partir de maintenant
    it: d’ora in poi
    pt: a partir de agora
    ru: с этого момента
