infinitive: competir
rank: 470
publishedAt: 2026-12-14
image: [person-fencing, sports-medal]
english: [compete, competes, competed, competed, competing]
meanings:
  en: [to compete]
  bg: [състезавам се, конкурирам се]
  de: [konkurrieren, antreten (im Wettkampf)]
  fr: [concourir, rivaliser]
  it: [competere, gareggiare]
  pt: [competir]
  ru: [соревноваться, конкурировать]
synonyms: [rivalizar]
antonyms: [colaborar, cooperar]
examples:
  - form: present ellos
    es: Ocho equipos _compiten_ por el título.
    en: Eight teams are competing for the title.
    bg: Осем отбора се състезават за титлата.
    de: Acht Mannschaften kämpfen um den Titel.
    fr: Huit équipes se disputent le titre.
    it: Otto squadre competono per il titolo.
    pt: Oito equipes competem pelo título.
    ru: Восемь команд борются за титул.
  - form: preterite el
    es: Mi entrenadora _compitió_ en los Juegos Olímpicos.
    en: My coach competed in the Olympic Games.
    bg: Треньорката ми се е състезавала на Олимпийските игри.
    de: Meine Trainerin ist bei den Olympischen Spielen angetreten.
    fr: Ma coach a participé aux Jeux olympiques.
    it: La mia allenatrice ha gareggiato alle Olimpiadi.
    pt: Minha treinadora competiu nos Jogos Olímpicos.
    ru: Мой тренер выступала на Олимпийских играх.
  - form: imperfect vosotros
    es: De niños, tu hermano y tú _competíais_ por todo.
    en: As children, you and your brother competed over everything.
    bg: Като деца с брат ти се състезавахте за всичко.
    de: Du und dein Bruder habt als Kinder um alles gewetteifert.
    fr: Enfants, ton frère et toi rivalisiez en tout.
    it: Da bambini tu e tuo fratello competevate in tutto.
    pt: Quando crianças, você e seu irmão competiam por tudo.
    ru: В детстве вы с братом соревновались во всём.
phrases:
  - es: competir en igualdad de condiciones
    en: to compete on equal terms
    bg: състезавам се при равни условия
    de: unter gleichen Bedingungen antreten
    fr: lutter à armes égales
    it: competere ad armi pari
    pt: competir em igualdade de condições
    ru: соревноваться на равных
