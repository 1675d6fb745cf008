infinitive: componer
rank: 405
publishedAt: 2027-01-18
image: [musical-score, fountain-pen]
english: [compose, composes, composed, composed, composing]
meanings:
  en: [to compose, to make up (a whole)]
  bg: [композирам, съставям]
  de: [komponieren, bilden]
  fr: [composer]
  it: [comporre]
  pt: [compor]
  ru: [сочинять, составлять]
reflexive: componerse
synonyms: [crear, formar]
antonyms: [descomponer]
examples:
  - form: present yo
    es: _Compongo_ música para películas de animación.
    en: I compose music for animated films.
    bg: Композирам музика за анимационни филми.
    de: Ich komponiere Musik für Animationsfilme.
    fr: Je compose de la musique pour des films d’animation.
    it: Compongo musica per film d’animazione.
    pt: Componho música para filmes de animação.
    ru: Я сочиняю музыку для мультфильмов.
  - form: preterite el
    es: Rodrigo _compuso_ su concierto más famoso en París.
    en: Rodrigo composed his most famous concerto in Paris.
    bg: Родриго композира най-известния си концерт в Париж.
    de: Rodrigo komponierte sein berühmtestes Konzert in Paris.
    fr: Rodrigo a composé son concerto le plus célèbre à Paris.
    it: Rodrigo compose il suo concerto più famoso a Parigi.
    pt: Rodrigo compôs seu concerto mais famoso em Paris.
    ru: Родриго сочинил свой самый известный концерт в Париже.
  - form: presentPerfect vosotros
    es: ¿De verdad _habéis compuesto_ vosotros esta canción?
    en: Did you all really write this song yourselves?
    bg: Наистина ли вие сте написали тази песен?
    de: Habt ihr dieses Lied wirklich selbst komponiert?
    fr: C’est vraiment vous qui avez composé cette chanson ?
    it: Davvero avete composto voi questa canzone?
    pt: Foram vocês mesmos que compuseram esta música?
    ru: Вы правда сами сочинили эту песню?
phrases:
  - es: componerse de
    en: to consist of
    bg: състоя се от
    de: bestehen aus
    fr: se composer de
    it: essere composto da
    pt: compor-se de
    ru: состоять из
