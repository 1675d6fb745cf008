infinitive: participar
rank: 138
publishedAt: 2026-12-14
image: [person-raising-hand, busts-in-silhouette]
english: [take part, takes part, took part, taken part, taking part]
meanings:
  en: [to take part, to participate]
  bg: [участвам]
  de: [teilnehmen, sich beteiligen]
  fr: [participer]
  it: [partecipare]
  pt: [participar]
  ru: [участвовать]
synonyms: [intervenir, colaborar]
antonyms: [abstenerse]
examples:
  - form: present el
    es: Su hijo _participa_ mucho en clase.
    en: Your son participates a lot in class.
    bg: Синът ви участва активно в час.
    de: Ihr Sohn beteiligt sich rege am Unterricht.
    fr: Votre fils participe beaucoup en classe.
    it: Suo figlio partecipa molto in classe.
    pt: Seu filho participa muito das aulas.
    ru: Ваш сын активно работает на уроках.
  - form: preterite ellos
    es: En la carrera _participaron_ más de mil personas.
    en: More than a thousand people took part in the race.
    bg: В състезанието участваха над хиляда души.
    de: An dem Lauf nahmen über tausend Menschen teil.
    fr: Plus de mille personnes ont participé à la course.
    it: Alla gara hanno partecipato più di mille persone.
    pt: Mais de mil pessoas participaram da corrida.
    ru: В забеге участвовало более тысячи человек.
  - form: nearFuture vosotros
    es: ¿_Vais a participar_ en el concurso de paellas?
    en: Are you all going to take part in the paella contest?
    bg: Ще участвате ли в конкурса за паеля?
    de: Werdet ihr am Paella-Wettbewerb teilnehmen?
    fr: Vous allez participer au concours de paella ?
    it: Parteciperete alla gara di paella?
    pt: Vocês vão participar do concurso de paella?
    ru: Вы будете участвовать в конкурсе на лучшую паэлью?
phrases:
  - es: Lo importante es participar.
    en: It’s the taking part that counts.
    bg: Важно е участието.
    de: Dabei sein ist alles.
    fr: L’important, c’est de participer.
    it: L’importante è partecipare.
    pt: O importante é participar.
    ru: Главное не победа, а участие.
