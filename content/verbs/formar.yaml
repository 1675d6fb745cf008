infinitive: formar
rank: 113
publishedAt: 2026-12-14
image: [teacher, graduation-cap]
english: [form, forms, formed, formed, forming]
meanings:
  en: [to form, to train (staff)]
  bg: [образувам, съставям, обучавам]
  de: [bilden, ausbilden]
  fr: [former]
  it: [formare]
  pt: [formar]
  ru: [образовывать, формировать, обучать]
reflexive: formarse
synonyms: [constituir, componer]
examples:
  - form: present el
    es: Esta escuela _forma_ a los mejores cocineros del país.
    en: This school trains the best chefs in the country.
    bg: Това училище обучава най-добрите готвачи в страната.
    de: Diese Schule bildet die besten Köche des Landes aus.
    fr: Cette école forme les meilleurs cuisiniers du pays.
    it: Questa scuola forma i migliori cuochi del paese.
    pt: Esta escola forma os melhores cozinheiros do país.
    ru: Эта школа готовит лучших поваров страны.
  - form: preterite ellos
    es: Los tres primos _formaron_ un grupo de música.
    en: The three cousins formed a band.
    bg: Тримата братовчеди основаха музикална група.
    de: Die drei Cousins gründeten eine Band.
    fr: Les trois cousins ont formé un groupe de musique.
    it: I tre cugini hanno formato un gruppo musicale.
    pt: Os três primos formaram uma banda.
    ru: Трое двоюродных братьев создали музыкальную группу.
  - form: imperative vosotros
    es: _Formad_ un círculo y daos la mano.
    en: Form a circle and hold hands.
    bg: Направете кръг и се хванете за ръце.
    de: Bildet einen Kreis und fasst euch an den Händen.
    fr: Formez un cercle et donnez-vous la main.
    it: Formate un cerchio e prendetevi per mano.
    pt: Formem um círculo e deem as mãos.
    ru: Встаньте в круг и возьмитесь за руки.
phrases:
  - es: formar parte de
    en: to be part of
    bg: част съм от
    de: Teil sein von
    fr: faire partie de
    it: fare parte di
    pt: fazer parte de
    ru: быть частью
