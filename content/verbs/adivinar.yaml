infinitive: adivinar
rank: 597
publishedAt: 2027-05-31
image: [crystal-ball, red-question-mark]
english: [guess, guesses, guessed, guessed, guessing]
meanings:
  en: [to guess, to foretell]
  bg: [отгатвам, познавам, предсказвам]
  de: [erraten, raten, wahrsagen]
  fr: [deviner, prédire]
  it: [indovinare, predire]
  pt: [adivinhar]
  ru: [угадывать, предсказывать]
synonyms: [acertar, predecir]
examples:
  - form: present el
    es: Mi mujer siempre _adivina_ quién es el asesino.
    en: My wife always guesses who the murderer is.
    bg: Жена ми винаги познава кой е убиецът.
    de: Meine Frau errät immer, wer der Mörder ist.
    fr: Ma femme devine toujours qui est l’assassin.
    it: Mia moglie indovina sempre chi è l’assassino.
    pt: Minha mulher sempre adivinha quem é o assassino.
    ru: Моя жена всегда угадывает, кто убийца.
  - form: preterite vosotros
    es: ¿Cómo _adivinasteis_ que el regalo era una bici?
    en: How did you all guess that the present was a bike?
    bg: Как познахте, че подаръкът е колело?
    de: Wie habt ihr erraten, dass das Geschenk ein Fahrrad war?
    fr: Comment avez-vous deviné que le cadeau était un vélo ?
    it: Come avete indovinato che il regalo era una bici?
    pt: Como vocês adivinharam que o presente era uma bicicleta?
    ru: Как вы догадались, что подарок — это велосипед?
  - form: imperative tu
    es: _Adivina_ a quién he visto en el mercado.
    en: Guess who I saw at the market.
    bg: Познай кого видях на пазара.
    de: Rate mal, wen ich auf dem Markt gesehen habe.
    fr: Devine qui j’ai vu au marché.
    it: Indovina chi ho visto al mercato.
    pt: Adivinha quem eu vi no mercado.
    ru: Угадай, кого я видел на рынке.
phrases:
  - es: adivinar el pensamiento
    en: to read someone’s mind
    bg: чета мисли
    de: Gedanken lesen
    fr: lire dans les pensées
    it: leggere nel pensiero
    pt: adivinhar o pensamento
    ru: читать мысли
