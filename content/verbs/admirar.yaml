infinitive: admirar
rank: 572
publishedAt: 2026-12-14
image: [star-struck, framed-picture]
english: [admire, admires, admired, admired, admiring]
meanings:
  en: [to admire]
  bg: [възхищавам се, любувам се]
  de: [bewundern]
  fr: [admirer]
  it: [ammirare]
  pt: [admirar]
  ru: [восхищаться, любоваться]
synonyms: [apreciar, contemplar]
antonyms: [despreciar]
examples:
  - form: present yo
    es: _Admiro_ tu paciencia con los niños.
    en: I admire your patience with the children.
    bg: Възхищавам се на търпението ти с децата.
    de: Ich bewundere deine Geduld mit den Kindern.
    fr: J’admire ta patience avec les enfants.
    it: Ammiro la tua pazienza con i bambini.
    pt: Admiro sua paciência com as crianças.
    ru: Я восхищаюсь твоим терпением с детьми.
  - form: preterite ellos
    es: Los turistas _admiraron_ las vidrieras de la catedral.
    en: The tourists admired the cathedral’s stained-glass windows.
    bg: Туристите се полюбуваха на витражите на катедралата.
    de: Die Touristen bewunderten die Buntglasfenster der Kathedrale.
    fr: Les touristes ont admiré les vitraux de la cathédrale.
    it: I turisti hanno ammirato le vetrate della cattedrale.
    pt: Os turistas admiraram os vitrais da catedral.
    ru: Туристы полюбовались витражами собора.
  - form: imperfect tu
    es: ¿A quién _admirabas_ cuando eras pequeña?
    en: Who did you admire when you were little?
    bg: На кого се възхищаваше, когато беше малка?
    de: Wen hast du bewundert, als du klein warst?
    fr: Qui admirais-tu quand tu étais petite ?
    it: Chi ammiravi quando eri piccola?
    pt: Quem você admirava quando era pequena?
    ru: Кем ты восхищалась, когда была маленькой?
phrases:
  - es: ser de admirar
    en: to be admirable
    bg: заслужавам възхищение
    de: bewundernswert sein
    fr: être admirable
    it: essere da ammirare
    pt: ser admirável
    ru: заслуживать восхищения
