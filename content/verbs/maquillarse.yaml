infinitive: maquillarse
rank: 290
publishedAt: 2026-12-14
image: [lipstick, mirror]
english: [put on make-up, puts on make-up, put on make-up, put on make-up, putting on make-up]
meanings:
  en: [to put on make-up]
  bg: [гримирам се]
  de: [sich schminken]
  fr: [se maquiller]
  it: [truccarsi]
  pt: [maquiar-se]
  ru: [краситься, гримироваться]
synonyms: [pintarse]
antonyms: [desmaquillarse]
examples:
  - form: present yo
    es: Solo _me maquillo_ en ocasiones especiales.
    en: I only put on make-up on special occasions.
    bg: Гримирам се само при специални поводи.
    de: Ich schminke mich nur zu besonderen Anlässen.
    fr: Je ne me maquille que pour les grandes occasions.
    it: Mi trucco solo nelle occasioni speciali.
    pt: Só me maquio em ocasiões especiais.
    ru: Я крашусь только по особым случаям.
  - form: preterite el
    es: Lucía _se maquilló_ en el taxi.
    en: Lucía put on her make-up in the taxi.
    bg: Лусия се гримира в таксито.
    de: Lucía hat sich im Taxi geschminkt.
    fr: Lucía s’est maquillée dans le taxi.
    it: Lucía si è truccata in taxi.
    pt: Lucía se maquiou no táxi.
    ru: Лусия накрасилась в такси.
  - form: presentProgressive ellos
    es: Los actores _se están maquillando_ en el camerino.
    en: The actors are putting on their make-up in the dressing room.
    bg: Актьорите се гримират в гримьорната.
    de: Die Schauspieler schminken sich gerade in der Garderobe.
    fr: Les acteurs sont en train de se maquiller dans la loge.
    it: Gli attori si stanno truccando in camerino.
    pt: Os atores estão se maquiando no camarim.
    ru: Актёры гримируются в гримёрной.
phrases:
  - es: maquillarse los ojos
    en: to put on eye make-up
    bg: гримирам си очите
    de: sich die Augen schminken
    fr: se maquiller les yeux
    it: truccarsi gli occhi
    pt: maquiar os olhos
    ru: красить глаза
