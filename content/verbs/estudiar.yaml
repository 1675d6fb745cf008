infinitive: estudiar
rank: 146
publishedAt: 2026-12-14
image: [woman-student, books]
english: [study, studies, studied, studied, studying]
meanings:
  en: [to study]
  bg: [уча, изучавам, следвам (в университет)]
  de: [lernen, studieren]
  fr: [étudier]
  it: [studiare]
  pt: [estudar]
  ru: [учиться, изучать]
synonyms: [cursar, analizar]
examples:
  - form: present tu
    es: ¿_Estudias_ mejor en casa o en la biblioteca?
    en: Do you study better at home or in the library?
    bg: Вкъщи ли учиш по-добре, или в библиотеката?
    de: Lernst du besser zu Hause oder in der Bibliothek?
    fr: Tu étudies mieux chez toi ou à la bibliothèque ?
    it: Studi meglio a casa o in biblioteca?
    pt: Você estuda melhor em casa ou na biblioteca?
    ru: Где тебе легче заниматься — дома или в библиотеке?
  - form: preterite el
    es: Mi madre _estudió_ medicina en Salamanca.
    en: My mother studied medicine in Salamanca.
    bg: Майка ми е следвала медицина в Саламанка.
    de: Meine Mutter hat in Salamanca Medizin studiert.
    fr: Ma mère a étudié la médecine à Salamanque.
    it: Mia madre ha studiato medicina a Salamanca.
    pt: Minha mãe estudou medicina em Salamanca.
    ru: Моя мама изучала медицину в Саламанке.
  - form: presentProgressive nosotros
    es: _Estamos estudiando_ para el examen del lunes.
    en: We’re studying for Monday’s exam.
    bg: Учим за изпита в понеделник.
    de: Wir lernen gerade für die Prüfung am Montag.
    fr: Nous sommes en train de réviser pour l’examen de lundi.
    it: Stiamo studiando per l’esame di lunedì.
    pt: Estamos estudando para a prova de segunda.
    ru: Мы готовимся к экзамену, который будет в понедельник.
phrases:
  - es: estudiar una carrera
    en: to study for a degree
    bg: следвам в университет
    de: ein Studium absolvieren
    fr: faire des études supérieures
    it: fare l’università
    pt: fazer faculdade
    ru: учиться в вузе
