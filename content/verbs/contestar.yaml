infinitive: contestar
rank: 371
publishedAt: 2026-12-14
image: [telephone-receiver, left-speech-bubble]
english: [answer, answers, answered, answered, answering]
meanings:
  en: [to answer, to reply]
  bg: [отговарям]
  de: [antworten, beantworten]
  fr: [répondre]
  it: [rispondere]
  pt: [responder, atender (o telefone)]
  ru: [отвечать]
synonyms: [responder]
antonyms: [preguntar]
examples:
  - form: present tu
    es: Nunca _contestas_ a mis mensajes.
    en: You never reply to my messages.
    bg: Никога не отговаряш на съобщенията ми.
    de: Du antwortest nie auf meine Nachrichten.
    fr: Tu ne réponds jamais à mes messages.
    it: Non rispondi mai ai miei messaggi.
    pt: Você nunca responde às minhas mensagens.
    ru: Ты никогда не отвечаешь на мои сообщения.
  - form: preterite el
    es: Llamé dos veces, pero no _contestó_ nadie.
    en: I rang twice, but nobody answered.
    bg: Звънях два пъти, но никой не вдигна.
    de: Ich habe zweimal angerufen, aber niemand ist rangegangen.
    fr: J’ai appelé deux fois, mais personne n’a répondu.
    it: Ho chiamato due volte, ma non ha risposto nessuno.
    pt: Liguei duas vezes, mas ninguém atendeu.
    ru: Я звонил два раза, но никто не ответил.
  - form: future yo
    es: _Contestaré_ a sus preguntas al final de la charla.
    en: I will answer your questions at the end of the talk.
    bg: Ще отговоря на въпросите ви в края на лекцията.
    de: Ich werde Ihre Fragen am Ende des Vortrags beantworten.
    fr: Je répondrai à vos questions à la fin de l’exposé.
    it: Risponderò alle vostre domande alla fine dell’intervento.
    pt: Responderei às suas perguntas no fim da palestra.
    ru: Я отвечу на ваши вопросы в конце доклада.
phrases:
  - es: contestar al teléfono
    en: to answer the phone
    bg: вдигам телефона
    de: ans Telefon gehen
    fr: répondre au téléphone
    it: rispondere al telefono
    pt: atender o telefone
    ru: отвечать на звонок
