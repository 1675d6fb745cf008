infinitive: encontrarse
rank: 260
publishedAt: 2026-12-14
image: [people-hugging, bus-stop]
english: [meet, meets, met, met, meeting]
meanings:
  en: [to meet, to feel, to be located]
  bg: [срещам се, чувствам се, намирам се]
  de: [sich treffen, sich fühlen, sich befinden]
  fr: [se rencontrer, se sentir, se trouver]
  it: [incontrarsi, sentirsi, trovarsi]
  pt: [encontrar-se, sentir-se]
  ru: [встречаться, чувствовать себя, находиться]
synonyms: [reunirse, sentirse, hallarse]
examples:
  - form: present tu
    es: ¿_Te encuentras_ mejor esta mañana?
    en: Are you feeling better this morning?
    bg: По-добре ли се чувстваш тази сутрин?
    de: Fühlst du dich heute Morgen besser?
    fr: Tu te sens mieux ce matin ?
    it: Ti senti meglio stamattina?
    pt: Você está se sentindo melhor esta manhã?
    ru: Ты лучше себя чувствуешь сегодня утром?
  - form: preterite yo
    es: Ayer _me encontré_ con tu hermana en el mercado.
    en: I bumped into your sister at the market yesterday.
    bg: Вчера срещнах сестра ти на пазара.
    de: Gestern habe ich deine Schwester auf dem Markt getroffen.
    fr: Hier, j’ai croisé ta sœur au marché.
    it: Ieri ho incontrato tua sorella al mercato.
    pt: Ontem encontrei sua irmã no mercado.
    ru: Вчера я встретил твою сестру на рынке.
  - form: future nosotros
    es: _Nos encontraremos_ en la puerta del teatro.
    en: We’ll meet at the theatre entrance.
    bg: Ще се срещнем пред входа на театъра.
    de: Wir treffen uns am Eingang des Theaters.
    fr: Nous nous retrouverons à l’entrée du théâtre.
    it: Ci incontreremo all’ingresso del teatro.
    pt: Vamos nos encontrar na porta do teatro.
    ru: Мы встретимся у входа в театр.
phrases:
  - es: encontrarse mal
    en: to feel unwell
    bg: чувствам се зле
    de: sich unwohl fühlen
    fr: se sentir mal
    it: sentirsi male
    pt: sentir-se mal
    ru: плохо себя чувствовать
