infinitive: coincidir
rank: 355
publishedAt: 2026-12-14
image: [heavy-equals-sign, spiral-calendar]
english: [coincide, coincides, coincided, coincided, coinciding]
meanings:
  en: [to coincide, to agree, to run into]
  bg: [съвпадам, съгласен съм, засичам се]
  de: [zusammenfallen, übereinstimmen, sich zufällig treffen]
  fr: [coïncider, être d’accord, se croiser]
  it: [coincidere, concordare, incontrarsi per caso]
  pt: [coincidir, concordar, encontrar-se por acaso]
  ru: [совпадать, сходиться во мнении, пересекаться]
synonyms: [concordar]
antonyms: [discrepar, diferir]
examples:
  - form: present ellos
    es: Este año nuestras vacaciones no _coinciden_.
    en: Our holidays don’t coincide this year.
    bg: Тази година отпуските ни не съвпадат.
    de: Dieses Jahr haben wir nicht zur selben Zeit Urlaub.
    fr: Cette année, nos vacances ne coïncident pas.
    it: Quest’anno le nostre ferie non coincidono.
    pt: Este ano, nossas férias não coincidem.
    ru: В этом году наши отпуска не совпадают.
  - form: preterite yo
    es: _Coincidí_ con tu hermana en el gimnasio.
    en: I ran into your sister at the gym.
    bg: Засякох се със сестра ти във фитнеса.
    de: Ich habe deine Schwester zufällig im Fitnessstudio getroffen.
    fr: J’ai croisé ta sœur à la salle de sport.
    it: Ho incontrato per caso tua sorella in palestra.
    pt: Encontrei sua irmã por acaso na academia.
    ru: Я пересёкся с твоей сестрой в спортзале.
  - form: imperfect el
    es: La firma no _coincidía_ con la del pasaporte.
    en: The signature didn’t match the one in the passport.
    bg: Подписът не съвпадаше с този в паспорта.
    de: Die Unterschrift stimmte nicht mit der im Pass überein.
    fr: La signature ne correspondait pas à celle du passeport.
    it: La firma non coincideva con quella del passaporto.
    pt: A assinatura não coincidia com a do passaporte.
    ru: Подпись не совпадала с подписью в паспорте.
phrases:
  - es: coincido contigo
    en: I agree with you
    bg: съгласен съм с теб
    de: ich stimme dir zu
    fr: je suis de ton avis
    it: concordo con te
    pt: concordo com você
    ru: я с тобой согласен
