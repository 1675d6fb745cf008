infinitive: agradecer
rank: 341
publishedAt: 2026-12-14
image: [folded-hands, bouquet]
english: [give thanks, gives thanks, gave thanks, given thanks, giving thanks]
meanings:
  en: [to thank for, to be grateful for]
  bg: [благодаря, признателен съм]
  de: [danken, dankbar sein]
  fr: [remercier, être reconnaissant]
  it: [ringraziare, essere grato]
  pt: [agradecer]
  ru: [благодарить, быть благодарным]
examples:
  - form: present yo
    es: Te _agradezco_ mucho que hayas venido.
    en: I’m very grateful to you for coming.
    bg: Много ти благодаря, че дойде.
    de: Ich danke dir sehr, dass du gekommen bist.
    fr: Je te remercie beaucoup d’être venu.
    it: Ti ringrazio molto di essere venuto.
    pt: Agradeço muito por você ter vindo.
    ru: Я очень благодарен тебе за то, что ты пришёл.
  - form: preterite el
    es: La actriz _agradeció_ el premio entre lágrimas.
    en: The actress tearfully expressed her thanks for the award.
    bg: Актрисата благодари за наградата през сълзи.
    de: Die Schauspielerin bedankte sich unter Tränen für den Preis.
    fr: L’actrice, en larmes, a exprimé sa gratitude pour le prix.
    it: L’attrice ha ringraziato per il premio tra le lacrime.
    pt: A atriz agradeceu o prêmio em lágrimas.
    ru: Актриса со слезами поблагодарила за награду.
  - form: conditional nosotros
    es: Le _agradeceríamos_ que contestara cuanto antes.
    en: We would be grateful if you could reply as soon as possible.
    bg: Ще Ви бъдем благодарни, ако отговорите възможно най-скоро.
    de: Wir wären Ihnen dankbar, wenn Sie möglichst bald antworten würden.
    fr: Nous vous serions reconnaissants de répondre au plus vite.
    it: Le saremmo grati se rispondesse al più presto.
    pt: Agradeceríamos se o senhor respondesse o quanto antes.
    ru: Мы были бы вам благодарны за скорейший ответ.
phrases:
  - es: agradecer de todo corazón
    en: to thank from the bottom of one’s heart
    bg: благодаря от все сърце
    de: von ganzem Herzen danken
    fr: remercier de tout cœur
    it: ringraziare di cuore
    pt: agradecer de todo o coração
    ru: благодарить от всего сердца
