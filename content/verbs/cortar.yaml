infinitive: cortar
rank: 320
publishedAt: 2026-12-14
image: [scissors, page-facing-up]
english: [cut, cuts, cut, cut, cutting]
meanings:
  en: [to cut, to cut off]
  bg: [режа, прекъсвам]
  de: [schneiden, unterbrechen]
  fr: [couper]
  it: [tagliare, interrompere]
  pt: [cortar]
  ru: [резать, отключать, перекрывать]
reflexive: cortarse
synonyms: [partir, interrumpir]
antonyms: [unir]
examples:
  - form: present el
    es: Este cuchillo no _corta_ nada.
    en: This knife doesn’t cut at all.
    bg: Този нож изобщо не реже.
    de: Dieses Messer schneidet überhaupt nicht.
    fr: Ce couteau ne coupe pas du tout.
    it: Questo coltello non taglia per niente.
    pt: Esta faca não corta nada.
    ru: Этот нож совсем не режет.
  - form: preterite ellos
    es: Ayer nos _cortaron_ el agua sin avisar.
    en: Yesterday they cut off our water without warning.
    bg: Вчера ни спряха водата без предупреждение.
    de: Gestern haben sie uns ohne Vorwarnung das Wasser abgestellt.
    fr: Hier, ils nous ont coupé l’eau sans prévenir.
    it: Ieri ci hanno tolto l’acqua senza avvisare.
    pt: Ontem cortaram nossa água sem avisar.
    ru: Вчера нам без предупреждения отключили воду.
  - form: imperative tu
    es: _Corta_ las patatas en rodajas finas.
    en: Cut the potatoes into thin slices.
    bg: Нарежи картофите на тънки кръгчета.
    de: Schneide die Kartoffeln in dünne Scheiben.
    fr: Coupe les pommes de terre en fines rondelles.
    it: Taglia le patate a fette sottili.
    pt: Corte as batatas em rodelas finas.
    ru: Нарежь картошку тонкими кружочками.
phrases:
  - es: cortar por lo sano
    en: to take drastic action
    bg: вземам крути мерки
    de: kurzen Prozess machen
    fr: trancher dans le vif
    it: dare un taglio netto
    pt: cortar o mal pela raiz
    ru: принять решительные меры
