infinitive: sospechar
rank: 577
publishedAt: 2027-05-10
image: [face-with-raised-eyebrow, paw-prints]
english: [suspect, suspects, suspected, suspected, suspecting]
meanings:
  en: [to suspect]
  bg: [подозирам]
  de: [vermuten, verdächtigen]
  fr: [soupçonner, se douter]
  it: [sospettare]
  pt: [suspeitar, desconfiar]
  ru: [подозревать]
synonyms: [desconfiar, intuir]
antonyms: [confiar]
examples:
  - form: present yo
    es: _Sospecho_ que me están preparando una sorpresa.
    en: I suspect they are planning a surprise for me.
    bg: Подозирам, че ми готвят изненада.
    de: Ich vermute, dass sie eine Überraschung für mich vorbereiten.
    fr: Je les soupçonne de me préparer une surprise.
    it: Sospetto che mi stiano preparando una sorpresa.
    pt: Suspeito que estão preparando uma surpresa para mim.
    ru: Подозреваю, что мне готовят сюрприз.
  - form: preterite el
    es: La inspectora _sospechó_ del jardinero desde el principio.
    en: The inspector suspected the gardener from the start.
    bg: Инспекторката заподозря градинаря още от самото начало.
    de: Die Kommissarin verdächtigte von Anfang an den Gärtner.
    fr: L’inspectrice a soupçonné le jardinier dès le début.
    it: L’ispettrice ha sospettato del giardiniere fin dall’inizio.
    pt: A inspetora suspeitou do jardineiro desde o início.
    ru: Инспектор с самого начала заподозрила садовника.
  - form: imperfect vosotros
    es: ¿De verdad no _sospechabais_ nada?
    en: Did you really not suspect anything?
    bg: Наистина ли нищо не подозирахте?
    de: Habt ihr wirklich nichts geahnt?
    fr: Vous ne vous doutiez vraiment de rien ?
    it: Davvero non sospettavate niente?
    pt: Vocês realmente não suspeitavam de nada?
    ru: Вы правда ничего не подозревали?
phrases:
  - es: lo sospechaba
    en: I thought as much
    bg: така си и мислех
    de: das habe ich mir gedacht
    fr: je m’en doutais
    it: lo sospettavo
    pt: eu já desconfiava
    ru: я так и думал
