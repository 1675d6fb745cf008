infinitive: presentar
rank: 43
publishedAt: 2026-12-14
image: [woman-tipping-hand, bar-chart]
english: [present, presents, presented, presented, presenting]
meanings:
  en: [to present, to introduce (someone), to submit]
  bg: [представям, запознавам, подавам (документи)]
  de: [vorstellen, präsentieren, einreichen]
  fr: [présenter, déposer (un dossier)]
  it: [presentare]
  pt: [apresentar]
  ru: [представлять, знакомить, подавать (документы)]
reflexive: presentarse
synonyms: [mostrar, exponer]
examples:
  - form: present yo
    es: Te _presento_ a Marta, mi compañera de piso.
    en: Let me introduce you to Marta, my flatmate.
    bg: Представям ти Марта, моята съквартирантка.
    de: Darf ich dir Marta vorstellen, meine Mitbewohnerin?
    fr: Je te présente Marta, ma colocataire.
    it: Ti presento Marta, la mia coinquilina.
    pt: Apresento a você a Marta, minha colega de apartamento.
    ru: Хочу представить тебе Марту, мою соседку по квартире.
  - form: preterite vosotros
    es: ¿_Presentasteis_ la solicitud a tiempo?
    en: Did you all submit the application on time?
    bg: Подадохте ли заявлението навреме?
    de: Habt ihr den Antrag rechtzeitig eingereicht?
    fr: Avez-vous déposé la demande à temps ?
    it: Avete presentato la domanda in tempo?
    pt: Vocês apresentaram o pedido a tempo?
    ru: Вы подали заявление вовремя?
  - form: imperfect el
    es: Ese periodista antes _presentaba_ un concurso.
    en: That journalist used to present a game show.
    bg: Този журналист преди водеше телевизионна игра.
    de: Dieser Journalist hat früher eine Quizshow moderiert.
    fr: Avant, ce journaliste présentait un jeu télévisé.
    it: Quel giornalista prima presentava un quiz.
    pt: Esse jornalista antes apresentava um programa de perguntas.
    ru: Этот журналист раньше вёл телевикторину.
  - form: future nosotros
    es: El jueves _presentaremos_ el proyecto al cliente.
    en: On Thursday we will present the project to the client.
    bg: В четвъртък ще представим проекта на клиента.
    de: Am Donnerstag werden wir dem Kunden das Projekt vorstellen.
    fr: Jeudi, nous présenterons le projet au client.
    it: Giovedì presenteremo il progetto al cliente.
    pt: Na quinta-feira, apresentaremos o projeto ao cliente.
    ru: В четверг мы представим проект клиенту.
  - form: presentProgressive ellos
    es: Los músicos _están presentando_ su nuevo disco.
    en: The musicians are presenting their new album.
    bg: Музикантите представят новия си албум.
    de: Die Musiker stellen gerade ihr neues Album vor.
    fr: Les musiciens sont en train de présenter leur nouvel album.
    it: I musicisti stanno presentando il loro nuovo disco.
    pt: Os músicos estão apresentando seu novo disco.
    ru: Музыканты представляют свой новый альбом.
  - form: presentSubjunctive tu
    es: Quiero que me _presentes_ a tus padres.
    en: I want you to introduce me to your parents.
    bg: Искам да ме запознаеш с родителите си.
    de: Ich möchte, dass du mich deinen Eltern vorstellst.
    fr: Je veux que tu me présentes à tes parents.
    it: Voglio che mi presenti ai tuoi genitori.
    pt: Quero que você me apresente aos seus pais.
    ru: Я хочу, чтобы ты познакомил меня со своими родителями.
phrases:
  - es: presentar una denuncia
    en: to file a police report
    bg: подавам жалба
    de: Anzeige erstatten
    fr: porter plainte
    it: sporgere denuncia
    pt: prestar queixa
    ru: подавать заявление в полицию
  - es: presentar la dimisión
    en: to hand in one’s resignation
    bg: подавам оставка
    de: seinen Rücktritt einreichen
    fr: présenter sa démission
    it: dare le dimissioni
    pt: pedir demissão
    ru: подавать в отставку
