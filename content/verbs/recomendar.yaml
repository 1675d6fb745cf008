infinitive: recomendar
rank: 366
publishedAt: 2026-12-14
image: [thumbs-up, glowing-star]
english: [recommend, recommends, recommended, recommended, recommending]
meanings:
  en: [to recommend]
  bg: [препоръчвам]
  de: [empfehlen]
  fr: [recommander, conseiller]
  it: [consigliare, raccomandare]
  pt: [recomendar]
  ru: [рекомендовать, советовать]
synonyms: [aconsejar, sugerir]
antonyms: [desaconsejar]
examples:
  - form: present el
    es: ¿Qué vino nos _recomienda_ usted para el pescado?
    en: Which wine do you recommend with the fish?
    bg: Какво вино ни препоръчвате за рибата?
    de: Welchen Wein empfehlen Sie uns zum Fisch?
    fr: Quel vin nous recommandez-vous avec le poisson ?
    it: Quale vino ci consiglia con il pesce?
    pt: Que vinho o senhor nos recomenda para o peixe?
    ru: Какое вино вы нам порекомендуете к рыбе?
  - form: preterite tu
    es: Me encantó la serie que me _recomendaste_.
    en: I loved the series you recommended to me.
    bg: Много ми хареса сериалът, който ми препоръча.
    de: Die Serie, die du mir empfohlen hast, fand ich toll.
    fr: J’ai adoré la série que tu m’as recommandée.
    it: Mi è piaciuta tantissimo la serie che mi hai consigliato.
    pt: Adorei a série que você me recomendou.
    ru: Мне очень понравился сериал, который ты мне посоветовал.
  - form: conditional yo
    es: Yo no le _recomendaría_ ese hotel a nadie.
    en: I wouldn’t recommend that hotel to anyone.
    bg: Не бих препоръчал този хотел на никого.
    de: Ich würde dieses Hotel niemandem empfehlen.
    fr: Je ne recommanderais cet hôtel à personne.
    it: Non consiglierei quell’albergo a nessuno.
    pt: Eu não recomendaria esse hotel a ninguém.
    ru: Я бы никому не рекомендовал эту гостиницу.
phrases:
  - es: recomendar encarecidamente
    en: to strongly recommend
    bg: горещо препоръчвам
    de: wärmstens empfehlen
    fr: recommander vivement
    it: raccomandare vivamente
    pt: recomendar fortemente
    ru: настоятельно рекомендовать
