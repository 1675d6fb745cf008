infinitive: felicitar
rank: 461
publishedAt: 2027-02-22
image: [clapping-hands, confetti-ball]
english: [congratulate, congratulates, congratulated, congratulated, congratulating]
meanings:
  en: [to congratulate]
  bg: [поздравявам, честитя]
  de: [gratulieren, beglückwünschen]
  fr: [féliciter]
  it: [congratularsi, fare gli auguri]
  pt: [parabenizar, felicitar]
  ru: [поздравлять]
examples:
  - form: present yo
    es: Os _felicito_ por el trabajo tan bien hecho.
    en: I congratulate you all on a job so well done.
    bg: Поздравявам ви за отлично свършената работа.
    de: Ich gratuliere euch zu der hervorragenden Arbeit.
    fr: Je vous félicite pour cet excellent travail.
    it: Mi congratulo con voi per l’ottimo lavoro.
    pt: Parabenizo vocês pelo trabalho tão bem feito.
    ru: Поздравляю вас с отлично выполненной работой.
  - form: preterite el
    es: El entrenador _felicitó_ a las jugadoras tras la final.
    en: The coach congratulated the players after the final.
    bg: Треньорът поздрави състезателките след финала.
    de: Der Trainer gratulierte den Spielerinnen nach dem Finale.
    fr: L’entraîneur a félicité les joueuses après la finale.
    it: L’allenatore si è congratulato con le giocatrici dopo la finale.
    pt: O técnico parabenizou as jogadoras depois da final.
    ru: Тренер поздравил спортсменок после финала.
  - form: presentPerfect tu
    es: ¿_Has felicitado_ a la abuela por su cumpleaños?
    en: Have you wished Grandma a happy birthday?
    bg: Честити ли на баба рождения ден?
    de: Hast du Oma zum Geburtstag gratuliert?
    fr: Tu as souhaité son anniversaire à mamie ?
    it: Hai fatto gli auguri di compleanno alla nonna?
    pt: Você deu os parabéns à vovó pelo aniversário?
    ru: Ты поздравил бабушку с днём рождения?
phrases:
  - es: felicitar las fiestas
    en: to send season’s greetings
    bg: честитя празниците
    de: frohe Feiertage wünschen
    fr: souhaiter de bonnes fêtes
    it: augurare buone feste
    pt: desejar boas-festas
    ru: поздравлять с праздниками
