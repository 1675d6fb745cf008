infinitive: mejorar
rank: 183
publishedAt: 2026-12-14
image: [chart-increasing, sparkles]
english: [improve, improves, improved, improved, improving]
meanings:
  en: [to improve, to get better]
  bg: [подобрявам, подобрявам се]
  de: [verbessern, besser werden]
  fr: [améliorer, s’améliorer]
  it: [migliorare]
  pt: [melhorar]
  ru: [улучшать, улучшаться]
reflexive: mejorarse
synonyms: [perfeccionar, progresar]
antonyms: [empeorar]
examples:
  - form: present ellos
    es: Algunos vinos _mejoran_ con los años.
    en: Some wines improve with age.
    bg: Някои вина стават по-добри с годините.
    de: Manche Weine werden mit den Jahren besser.
    fr: Certains vins s’améliorent avec les années.
    it: Alcuni vini migliorano con gli anni.
    pt: Alguns vinhos melhoram com os anos.
    ru: Некоторые вина с годами становятся лучше.
  - form: preterite el
    es: El tiempo _mejoró_ y pudimos salir a navegar.
    en: The weather improved and we were able to go sailing.
    bg: Времето се оправи и успяхме да излезем с лодката.
    de: Das Wetter wurde besser und wir konnten segeln gehen.
    fr: Le temps s’est amélioré et nous avons pu sortir en mer.
    it: Il tempo è migliorato e siamo potuti uscire in barca.
    pt: O tempo melhorou e pudemos sair para velejar.
    ru: Погода улучшилась, и мы смогли выйти в море.
  - form: presentPerfect tu
    es: _Has mejorado_ muchísimo tu pronunciación.
    en: You’ve improved your pronunciation enormously.
    bg: Много си подобрил произношението си.
    de: Du hast deine Aussprache enorm verbessert.
    fr: Tu as énormément amélioré ta prononciation.
    it: Hai migliorato moltissimo la tua pronuncia.
    pt: Você melhorou muito sua pronúncia.
    ru: Ты значительно улучшил своё произношение.
phrases:
  - es: ¡Que te mejores!
    en: Get well soon!
    bg: Оздравявай бързо!
    de: Gute Besserung!
    fr: Bon rétablissement !
    it: Guarisci presto!
    pt: Melhoras!
    ru: Поправляйся!
