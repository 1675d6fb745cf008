infinitive: asumir
rank: 253
publishedAt: 2026-12-14
image: [person-raising-hand, briefcase]
english: [take on, takes on, took on, taken on, taking on]
meanings:
  en: [to take on, to accept, to assume (responsibility)]
  bg: [поемам, приемам]
  de: [übernehmen, akzeptieren]
  fr: [assumer, accepter]
  it: [assumersi, accettare]
  pt: [assumir, aceitar]
  ru: [брать на себя, принимать]
synonyms: [aceptar, afrontar]
antonyms: [eludir, rechazar]
examples:
  - form: present el
    es: La empresa _asume_ los gastos del viaje.
    en: The company covers the travel expenses.
    bg: Фирмата поема разходите за пътуването.
    de: Die Firma übernimmt die Reisekosten.
    fr: L’entreprise prend en charge les frais du voyage.
    it: L’azienda si fa carico delle spese di viaggio.
    pt: A empresa assume as despesas da viagem.
    ru: Компания берёт на себя расходы на поездку.
  - form: preterite vosotros
    es: _Asumisteis_ un gran riesgo al abrir el restaurante.
    en: You all took a big risk when you opened the restaurant.
    bg: Поехте голям риск, като отворихте ресторанта.
    de: Ihr seid mit der Eröffnung des Restaurants ein großes Risiko eingegangen.
    fr: Vous avez pris un gros risque en ouvrant le restaurant.
    it: Vi siete assunti un grosso rischio aprendo il ristorante.
    pt: Vocês assumiram um grande risco ao abrir o restaurante.
    ru: Вы пошли на большой риск, открыв ресторан.
  - form: presentPerfect yo
    es: Ya _he asumido_ que nunca seré futbolista.
    en: I have now accepted that I will never be a footballer.
    bg: Вече съм приел, че никога няма да стана футболист.
    de: Ich habe inzwischen akzeptiert, dass ich nie Fußballer werde.
    fr: J’ai fini par accepter que je ne serai jamais footballeur.
    it: Ormai ho accettato che non sarò mai un calciatore.
    pt: Já aceitei que nunca serei jogador de futebol.
    ru: Я уже смирился с тем, что никогда не стану футболистом.
phrases:
  - es: asumir la responsabilidad
    en: to take responsibility
    bg: поемам отговорност
    de: die Verantwortung übernehmen
    fr: assumer la responsabilité
    it: assumersi la responsabilità
    pt: assumir a responsabilidade
    ru: брать на себя ответственность
