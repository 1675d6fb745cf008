infinitive: ignorar
rank: 501
publishedAt: 2027-03-22
image: [hear-no-evil-monkey, bell-with-slash]
english: [ignore, ignores, ignored, ignored, ignoring]
meanings:
  en: [to ignore, to be unaware of]
  bg: [пренебрегвам, не зная]
  de: [ignorieren, nicht wissen]
  fr: [ignorer]
  it: [ignorare]
  pt: [ignorar, desconhecer]
  ru: [игнорировать, не знать]
synonyms: [desconocer, desatender]
antonyms: [saber, atender]
examples:
  - form: present nosotros
    es: Todavía _ignoramos_ la causa de la avería.
    en: We still don’t know the cause of the breakdown.
    bg: Все още не знаем причината за повредата.
    de: Wir kennen die Ursache der Panne noch nicht.
    fr: Nous ignorons encore la cause de la panne.
    it: Ignoriamo ancora la causa del guasto.
    pt: Ainda desconhecemos a causa da pane.
    ru: Мы пока не знаем причину поломки.
  - form: preterite ellos
    es: Algunos bañistas _ignoraron_ la bandera roja.
    en: Some swimmers ignored the red flag.
    bg: Някои плажуващи пренебрегнаха червения флаг.
    de: Einige Badegäste ignorierten die rote Flagge.
    fr: Certains baigneurs ont ignoré le drapeau rouge.
    it: Alcuni bagnanti hanno ignorato la bandiera rossa.
    pt: Alguns banhistas ignoraram a bandeira vermelha.
    ru: Некоторые купальщики проигнорировали красный флаг.
  - form: presentProgressive tu
    es: ¿Por qué _estás ignorando_ mis mensajes?
    en: Why are you ignoring my messages?
    bg: Защо игнорираш съобщенията ми?
    de: Warum ignorierst du meine Nachrichten?
    fr: Pourquoi est-ce que tu ignores mes messages ?
    it: Perché stai ignorando i miei messaggi?
    pt: Por que você está ignorando minhas mensagens?
    ru: Почему ты игнорируешь мои сообщения?
phrases:
  - es: ignorar por completo
    en: to ignore completely
    bg: напълно пренебрегвам
    de: völlig ignorieren
    fr: ignorer complètement
    it: ignorare del tutto
    pt: ignorar completamente
    ru: полностью игнорировать
