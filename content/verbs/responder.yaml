infinitive: responder
rank: 126
publishedAt: 2026-12-14
image: [left-speech-bubble, right-arrow-curving-left]
english: [answer, answers, answered, answered, answering]
meanings:
  en: [to answer, to reply, to respond]
  bg: [отговарям]
  de: [antworten, beantworten]
  fr: [répondre]
  it: [rispondere]
  pt: [responder]
  ru: [отвечать]
synonyms: [contestar]
antonyms: [preguntar]
examples:
  - form: present tu
    es: Nunca _respondes_ a mis mensajes.
    en: You never reply to my messages.
    bg: Никога не отговаряш на съобщенията ми.
    de: Du antwortest nie auf meine Nachrichten.
    fr: Tu ne réponds jamais à mes messages.
    it: Non rispondi mai ai miei messaggi.
    pt: Você nunca responde às minhas mensagens.
    ru: Ты никогда не отвечаешь на мои сообщения.
  - form: preterite el
    es: El testigo _respondió_ con mucha calma.
    en: The witness answered very calmly.
    bg: Свидетелят отговори много спокойно.
    de: Der Zeuge antwortete ganz ruhig.
    fr: Le témoin a répondu très calmement.
    it: Il testimone ha risposto con molta calma.
    pt: A testemunha respondeu com muita calma.
    ru: Свидетель ответил очень спокойно.
  - form: imperative vosotros
    es: _Responded_ solo a las tres primeras preguntas.
    en: Answer only the first three questions.
    bg: Отговорете само на първите три въпроса.
    de: Beantwortet nur die ersten drei Fragen.
    fr: Répondez seulement aux trois premières questions.
    it: Rispondete solo alle prime tre domande.
    pt: Respondam apenas às três primeiras perguntas.
    ru: Ответьте только на первые три вопроса.
phrases:
  - es: responder por alguien
    en: to vouch for someone
    bg: гарантирам за някого
    de: für jemanden bürgen
    fr: répondre de quelqu’un
    it: garantire per qualcuno
    pt: responder por alguém
    ru: ручаться за кого-либо
