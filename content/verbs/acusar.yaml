infinitive: acusar
rank: 349
publishedAt: 2026-12-14
image: [index-pointing-at-the-viewer, angry-face]
english: [accuse, accuses, accused, accused, accusing]
meanings:
  en: [to accuse, to charge]
  bg: [обвинявам]
  de: [beschuldigen, anklagen]
  fr: [accuser]
  it: [accusare]
  pt: [acusar]
  ru: [обвинять]
synonyms: [culpar, denunciar]
antonyms: [defender]
examples:
  - form: present el
    es: La oposición _acusa_ al alcalde de mentir.
    en: The opposition accuses the mayor of lying.
    bg: Опозицията обвинява кмета в лъжа.
    de: Die Opposition beschuldigt den Bürgermeister zu lügen.
    fr: L’opposition accuse le maire de mentir.
    it: L’opposizione accusa il sindaco di mentire.
    pt: A oposição acusa o prefeito de mentir.
    ru: Оппозиция обвиняет мэра во лжи.
  - form: preterite ellos
    es: Lo _acusaron_ de copiar en el examen.
    en: They accused him of cheating in the exam.
    bg: Обвиниха го, че е преписвал на изпита.
    de: Sie beschuldigten ihn, in der Prüfung abgeschrieben zu haben.
    fr: Ils l’ont accusé d’avoir copié à l’examen.
    it: Lo hanno accusato di aver copiato all’esame.
    pt: Eles o acusaram de colar na prova.
    ru: Его обвинили в списывании на экзамене.
  - form: presentProgressive tu
    es: ¿Me _estás acusando_ de hacer trampas?
    en: Are you accusing me of cheating?
    bg: Да не ме обвиняваш, че мамя?
    de: Wirfst du mir etwa vor zu schummeln?
    fr: Tu es en train de m’accuser de tricher ?
    it: Mi stai accusando di barare?
    pt: Você está me acusando de trapacear?
    ru: Ты обвиняешь меня в жульничестве?
phrases:
  - es: acusar sin pruebas
    en: to accuse without evidence
    bg: обвинявам без доказателства
    de: ohne Beweise beschuldigen
    fr: accuser sans preuves
    it: accusare senza prove
    pt: acusar sem provas
    ru: обвинять без доказательств
