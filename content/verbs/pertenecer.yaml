infinitive: pertenecer
rank: 283
publishedAt: 2026-12-14
image: [people-hugging, house-with-garden]
english: [belong, belongs, belonged, belonged, belonging]
omitTenses: [presentProgressive, imperfectProgressive]
meanings:
  en: [to belong]
  bg: [принадлежа]
  de: [gehören, angehören]
  fr: [appartenir]
  it: [appartenere]
  pt: [pertencer]
  ru: [принадлежать, относиться]
synonyms: [corresponder]
examples:
  - form: present yo
    es: _Pertenezco_ a un club de montaña.
    en: I belong to a mountaineering club.
    bg: Членувам в планинарски клуб.
    de: Ich gehöre einem Bergsteigerverein an.
    fr: J’appartiens à un club de montagne.
    it: Faccio parte di un club alpino.
    pt: Pertenço a um clube de montanhismo.
    ru: Я состою в альпинистском клубе.
  - form: preterite el
    es: Este anillo _perteneció_ a mi bisabuela.
    en: This ring belonged to my great-grandmother.
    bg: Този пръстен е принадлежал на прабаба ми.
    de: Dieser Ring gehörte meiner Urgroßmutter.
    fr: Cette bague a appartenu à mon arrière-grand-mère.
    it: Questo anello è appartenuto alla mia bisnonna.
    pt: Este anel pertenceu à minha bisavó.
    ru: Это кольцо принадлежало моей прабабушке.
  - form: imperfect ellos
    es: Antes, estas tierras _pertenecían_ al monasterio.
    en: This land used to belong to the monastery.
    bg: Преди тези земи принадлежаха на манастира.
    de: Früher gehörten diese Ländereien dem Kloster.
    fr: Autrefois, ces terres appartenaient au monastère.
    it: Un tempo queste terre appartenevano al monastero.
    pt: Antes, estas terras pertenciam ao mosteiro.
    ru: Раньше эти земли принадлежали монастырю.
phrases:
  - es: pertenecer al pasado
    en: to be a thing of the past
    bg: принадлежа на миналото
    de: der Vergangenheit angehören
    fr: appartenir au passé
    it: appartenere al passato
    pt: ser coisa do passado
    ru: оставаться в прошлом
