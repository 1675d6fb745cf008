infinitive: surgir
rank: 291
publishedAt: 2026-12-14
image: [hatching-chick, light-bulb]
english: [emerge, emerges, emerged, emerged, emerging]
englishSubject: it
meanings:
  en: [to emerge, to arise, to come up]
  bg: [възниквам, изниквам]
  de: [entstehen, auftauchen]
  fr: [surgir, apparaître]
  it: [sorgere, emergere]
  pt: [surgir]
  ru: [возникать, появляться]
synonyms: [aparecer, brotar]
antonyms: [desaparecer]
examples:
  - form: present ellos
    es: En una mudanza siempre _surgen_ imprevistos.
    en: Unexpected problems always come up when you move house.
    bg: При местене винаги изникват непредвидени неща.
    de: Bei einem Umzug tauchen immer unerwartete Probleme auf.
    fr: Lors d’un déménagement, des imprévus surgissent toujours.
    it: In un trasloco sorgono sempre degli imprevisti.
    pt: Em uma mudança sempre surgem imprevistos.
    ru: При переезде всегда возникают непредвиденные проблемы.
  - form: preterite el
    es: La idea _surgió_ durante una cena entre amigos.
    en: The idea came up during a dinner with friends.
    bg: Идеята възникна по време на приятелска вечеря.
    de: Die Idee entstand bei einem Abendessen unter Freunden.
    fr: L’idée est née lors d’un dîner entre amis.
    it: L’idea è nata durante una cena tra amici.
    pt: A ideia surgiu durante um jantar entre amigos.
    ru: Идея возникла во время дружеского ужина.
  - form: presentPerfect el
    es: Me _ha surgido_ un problema y llegaré tarde.
    en: A problem has come up and I’ll be late.
    bg: Изникна ми проблем и ще закъснея.
    de: Mir ist etwas dazwischengekommen, ich werde mich verspäten.
    fr: J’ai eu un contretemps et j’arriverai en retard.
    it: È sorto un problema e arriverò tardi.
    pt: Surgiu um problema e vou chegar atrasado.
    ru: У меня возникла проблема, и я опоздаю.
phrases:
  - es: surgir de la nada
    en: to appear out of nowhere
    bg: изниквам от нищото
    de: aus dem Nichts auftauchen
    fr: surgir de nulle part
    it: spuntare dal nulla
    pt: surgir do nada
    ru: возникнуть из ниоткуда
