infinitive: pensar
rank: 26
publishedAt: 2026-12-14
image: [thinking-face, thought-balloon]
english: [think, thinks, thought, thought, thinking]
meanings:
  en: [to think, to intend]
  bg: [мисля, възнамерявам]
  de: [denken, vorhaben]
  fr: [penser, avoir l’intention]
  it: [pensare, avere intenzione]
  pt: [pensar, pretender]
  ru: [думать, собираться]
synonyms: [reflexionar, creer, opinar]
examples:
  - form: present vosotros
    es: ¿Qué _pensáis_ del nuevo profesor?
    en: What do you all think of the new teacher?
    bg: Какво мислите за новия учител?
    de: Was haltet ihr von dem neuen Lehrer?
    fr: Que pensez-vous du nouveau professeur ?
    it: Che cosa pensate del nuovo professore?
    pt: O que vocês acham do novo professor?
    ru: Что вы думаете о новом учителе?
  - form: preterite yo
    es: Vi esta bufanda y _pensé_ en ti.
    en: I saw this scarf and thought of you.
    bg: Видях този шал и си помислих за теб.
    de: Ich habe diesen Schal gesehen und an dich gedacht.
    fr: J’ai vu cette écharpe et j’ai pensé à toi.
    it: Ho visto questa sciarpa e ho pensato a te.
    pt: Vi este cachecol e pensei em você.
    ru: Я увидела этот шарф и подумала о тебе.
  - form: imperfect el
    es: Marta _pensaba_ que la reunión era el jueves.
    en: Marta thought the meeting was on Thursday.
    bg: Марта мислеше, че срещата е в четвъртък.
    de: Marta dachte, die Besprechung sei am Donnerstag.
    fr: Marta pensait que la réunion était jeudi.
    it: Marta pensava che la riunione fosse giovedì.
    pt: Marta pensava que a reunião era na quinta.
    ru: Марта думала, что совещание в четверг.
  - form: future ellos
    es: ¿Qué _pensarán_ los vecinos cuando lo vean?
    en: What will the neighbours think when they see it?
    bg: Какво ще си помислят съседите, когато го видят?
    de: Was werden die Nachbarn denken, wenn sie das sehen?
    fr: Que penseront les voisins quand ils verront ça ?
    it: Che cosa penseranno i vicini quando lo vedranno?
    pt: O que os vizinhos vão pensar quando virem isso?
    ru: Что подумают соседи, когда это увидят?
  - form: presentProgressive nosotros
    es: _Estamos pensando_ en adoptar un gato.
    en: We’re thinking of adopting a cat.
    bg: Мислим да осиновим котка.
    de: Wir überlegen, eine Katze aufzunehmen.
    fr: Nous pensons adopter un chat.
    it: Stiamo pensando di adottare un gatto.
    pt: Estamos pensando em adotar um gato.
    ru: Мы подумываем взять кошку.
  - form: presentSubjunctive tu
    es: Es hora de que _pienses_ en tu futuro.
    en: It’s time you thought about your future.
    bg: Време е да помислиш за бъдещето си.
    de: Es ist Zeit, dass du an deine Zukunft denkst.
    fr: Il est temps que tu penses à ton avenir.
    it: È ora che tu pensi al tuo futuro.
    pt: É hora de você pensar no seu futuro.
    ru: Тебе пора подумать о своём будущем.
phrases:
  - es: pensándolo bien
    en: on second thoughts
    bg: като се замисля
    de: wenn ich es mir recht überlege
    fr: réflexion faite
    it: pensandoci bene
    pt: pensando bem
    ru: если хорошенько подумать
  - es: sin pensarlo dos veces
    en: without thinking twice
    bg: без много да му мисля
    de: ohne lange zu überlegen
    fr: sans y réfléchir à deux fois
    it: senza pensarci due volte
    pt: sem pensar duas vezes
    ru: недолго думая
