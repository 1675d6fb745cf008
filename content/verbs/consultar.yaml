infinitive: consultar
rank: 463
publishedAt: 2027-03-01
image: [health-worker, red-question-mark]
english: [consult, consults, consulted, consulted, consulting]
meanings:
  en: [to consult, to look up, to check]
  bg: [консултирам се, правя справка]
  de: [um Rat fragen, nachschlagen]
  fr: [consulter]
  it: [consultare]
  pt: [consultar]
  ru: [консультироваться, наводить справки]
synonyms: [preguntar]
examples:
  - form: present yo
    es: Cuando tengo dudas, _consulto_ el diccionario.
    en: When I am unsure, I consult the dictionary.
    bg: Когато се съмнявам, правя справка в речника.
    de: Wenn ich unsicher bin, schlage ich im Wörterbuch nach.
    fr: Quand j’ai un doute, je consulte le dictionnaire.
    it: Quando ho dei dubbi, consulto il dizionario.
    pt: Quando tenho dúvidas, consulto o dicionário.
    ru: Когда я сомневаюсь, я заглядываю в словарь.
  - form: preterite ellos
    es: Antes de firmar, _consultaron_ a una abogada.
    en: Before signing, they consulted a lawyer.
    bg: Преди да подпишат, се консултираха с адвокатка.
    de: Vor der Unterschrift fragten sie eine Anwältin um Rat.
    fr: Avant de signer, ils ont consulté une avocate.
    it: Prima di firmare hanno consultato un’avvocata.
    pt: Antes de assinar, eles consultaram uma advogada.
    ru: Перед подписанием они проконсультировались с адвокатом.
  - form: presentPerfect tu
    es: ¿_Has consultado_ el horario de los trenes?
    en: Have you checked the train timetable?
    bg: Провери ли разписанието на влаковете?
    de: Hast du im Zugfahrplan nachgesehen?
    fr: Tu as consulté les horaires des trains ?
    it: Hai consultato l’orario dei treni?
    pt: Você consultou o horário dos trens?
    ru: Ты посмотрел расписание поездов?
phrases:
  - es: consultarlo con la almohada
    en: to sleep on it
    bg: преспивам, преди да реша
    de: eine Nacht darüber schlafen
    fr: prendre la nuit pour réfléchir
    it: dormirci su
    pt: consultar o travesseiro
    ru: отложить решение до утра
