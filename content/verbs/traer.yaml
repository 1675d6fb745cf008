infinitive: traer
rank: 98
publishedAt: 2026-12-14
image: [person-walking, shopping-bags]
english: [bring, brings, brought, brought, bringing]
meanings:
  en: [to bring]
  bg: [донасям, нося, довеждам]
  de: [bringen, mitbringen]
  fr: [apporter, amener]
  it: [portare]
  pt: [trazer]
  ru: [приносить, привозить, приводить]
antonyms: [llevar]
examples:
  - form: present yo
    es: Os _traigo_ una buena noticia.
    en: I’ve got some good news for you all.
    bg: Нося ви добра новина.
    de: Ich bringe euch eine gute Nachricht.
    fr: Je vous apporte une bonne nouvelle.
    it: Vi porto una buona notizia.
    pt: Trago uma boa notícia para vocês.
    ru: Я к вам с хорошей новостью.
  - form: preterite ellos
    es: Mis tíos nos _trajeron_ queso de Asturias.
    en: My aunt and uncle brought us cheese from Asturias.
    bg: Леля и чичо ни донесоха сирене от Астурия.
    de: Meine Tante und mein Onkel haben uns Käse aus Asturien mitgebracht.
    fr: Mon oncle et ma tante nous ont rapporté du fromage des Asturies.
    it: I miei zii ci hanno portato del formaggio dalle Asturie.
    pt: Meus tios nos trouxeram queijo das Astúrias.
    ru: Дядя с тётей привезли нам сыр из Астурии.
  - form: imperfect tu
    es: Antes siempre me _traías_ flores.
    en: You always used to bring me flowers.
    bg: Преди винаги ми носеше цветя.
    de: Früher hast du mir immer Blumen mitgebracht.
    fr: Avant, tu m’apportais toujours des fleurs.
    it: Prima mi portavi sempre dei fiori.
    pt: Antes você sempre me trazia flores.
    ru: Раньше ты всегда приносил мне цветы.
  - form: future nosotros
    es: La próxima vez _traeremos_ a los niños.
    en: Next time we’ll bring the children.
    bg: Следващия път ще доведем децата.
    de: Nächstes Mal bringen wir die Kinder mit.
    fr: La prochaine fois, nous amènerons les enfants.
    it: La prossima volta porteremo i bambini.
    pt: Da próxima vez traremos as crianças.
    ru: В следующий раз мы приведём детей.
  - form: presentProgressive el
    es: El viento _está trayendo_ polvo del desierto.
    en: The wind is bringing dust from the desert.
    bg: Вятърът носи прах от пустинята.
    de: Der Wind bringt gerade Staub aus der Wüste.
    fr: Le vent apporte de la poussière du désert.
    it: Il vento sta portando polvere dal deserto.
    pt: O vento está trazendo poeira do deserto.
    ru: Ветер несёт пыль из пустыни.
  - form: presentSubjunctive vosotros
    es: Es importante que _traigáis_ calzado cómodo.
    en: It’s important that you all bring comfortable shoes.
    bg: Важно е да си носите удобни обувки.
    de: Es ist wichtig, dass ihr bequeme Schuhe mitbringt.
    fr: Il est important que vous apportiez des chaussures confortables.
    it: È importante che portiate scarpe comode.
    pt: É importante que vocês tragam calçados confortáveis.
    ru: Важно, чтобы вы взяли с собой удобную обувь.
phrases:
  - es: traer suerte
    en: to bring luck
    bg: нося късмет
    de: Glück bringen
    fr: porter chance
    it: portare fortuna
    pt: trazer sorte
    ru: приносить удачу
  - es: me trae sin cuidado
    en: I couldn’t care less
    bg: все ми е едно
    de: das ist mir völlig egal
    fr: ça m’est bien égal
    it: non me ne importa niente
    pt: não estou nem aí
    ru: мне всё равно
