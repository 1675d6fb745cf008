infinitive: dar
rank: 9
publishedAt: 2026-12-14
image: [wrapped-gift, rightwards-hand]
english: [give, gives, gave, given, giving]
meanings:
  en: [to give]
  bg: [давам]
  de: [geben]
  fr: [donner]
  it: [dare]
  pt: [dar]
  ru: [давать]
reflexive: darse
synonyms: [entregar, regalar]
antonyms: [recibir, quitar]
examples:
  - form: present tu
    es: ¿Me _das_ un vaso de agua?
    en: Can you give me a glass of water?
    bg: Ще ми дадеш ли чаша вода?
    de: Gibst du mir ein Glas Wasser?
    fr: Tu me donnes un verre d’eau ?
    it: Mi dai un bicchiere d’acqua?
    pt: Você me dá um copo de água?
    ru: Дашь мне стакан воды?
  - form: preterite yo
    es: Le _di_ las llaves al portero.
    en: I gave the keys to the caretaker.
    bg: Дадох ключовете на портиера.
    de: Ich habe dem Hausmeister die Schlüssel gegeben.
    fr: J’ai donné les clés au concierge.
    it: Ho dato le chiavi al portiere.
    pt: Dei as chaves ao porteiro.
    ru: Я отдал ключи консьержу.
  - form: imperfect el
    es: Mi abuela siempre nos _daba_ caramelos a escondidas.
    en: My grandmother always used to give us sweets on the sly.
    bg: Баба ми винаги ни даваше бонбони тайно.
    de: Meine Oma gab uns immer heimlich Bonbons.
    fr: Ma grand-mère nous donnait toujours des bonbons en cachette.
    it: Mia nonna ci dava sempre le caramelle di nascosto.
    pt: Minha avó sempre nos dava balas às escondidas.
    ru: Бабушка всегда тайком давала нам конфеты.
  - form: future nosotros
    es: Le _daremos_ una respuesta el lunes, señora.
    en: We will give you an answer on Monday, madam.
    bg: Ще Ви дадем отговор в понеделник, госпожо.
    de: Wir werden Ihnen am Montag eine Antwort geben.
    fr: Nous vous donnerons une réponse lundi, madame.
    it: Le daremo una risposta lunedì, signora.
    pt: Daremos uma resposta à senhora na segunda-feira.
    ru: Мы дадим вам ответ в понедельник.
  - form: presentProgressive ellos
    es: Los niños _están dando_ de comer a los patos.
    en: The children are feeding the ducks.
    bg: Децата хранят патиците.
    de: Die Kinder füttern gerade die Enten.
    fr: Les enfants sont en train de donner à manger aux canards.
    it: I bambini stanno dando da mangiare alle anatre.
    pt: As crianças estão dando comida aos patos.
    ru: Дети кормят уток.
  - form: presentSubjunctive vosotros
    es: Quiero que me _deis_ vuestra opinión.
    en: I want you all to give me your opinion.
    bg: Искам да ми кажете мнението си.
    de: Ich möchte, dass ihr mir eure Meinung sagt.
    fr: Je veux que vous me donniez votre avis.
    it: Voglio che mi diate il vostro parere.
    pt: Quero que vocês me deem sua opinião.
    ru: Я хочу, чтобы вы высказали мне своё мнение.
phrases:
  - es: dar las gracias
    en: to say thank you
    bg: благодаря
    de: sich bedanken
    fr: remercier
    it: ringraziare
    pt: agradecer
    ru: благодарить
  - es: dar un paseo
    en: to go for a walk
    bg: разхождам се
    de: einen Spaziergang machen
    fr: faire une promenade
    it: fare una passeggiata
    pt: dar um passeio
    ru: прогуляться
