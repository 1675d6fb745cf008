infinitive: ordenar
rank: 352
publishedAt: 2026-12-14
image: [card-index-dividers, books]
english: [tidy, tidies, tidied, tidied, tidying]
meanings:
  en: [to tidy, to sort, to order (someone to do something)]
  bg: [подреждам, нареждам]
  de: [aufräumen, ordnen, befehlen]
  fr: [ranger, classer, ordonner]
  it: [riordinare, ordinare]
  pt: [arrumar, ordenar]
  ru: [приводить в порядок, сортировать, приказывать]
synonyms: [organizar, mandar]
antonyms: [desordenar]
examples:
  - form: present yo
    es: _Ordeno_ mis libros por colores.
    en: I sort my books by colour.
    bg: Подреждам книгите си по цвят.
    de: Ich ordne meine Bücher nach Farben.
    fr: Je range mes livres par couleur.
    it: Ordino i miei libri per colore.
    pt: Organizo meus livros por cor.
    ru: Я расставляю свои книги по цветам.
  - form: preterite el
    es: La jueza _ordenó_ desalojar la sala.
    en: The judge ordered the courtroom to be cleared.
    bg: Съдийката нареди да се опразни залата.
    de: Die Richterin ordnete an, den Saal zu räumen.
    fr: La juge a ordonné l’évacuation de la salle.
    it: La giudice ha ordinato di sgomberare l’aula.
    pt: A juíza ordenou que a sala fosse esvaziada.
    ru: Судья приказала освободить зал.
  - form: imperative vosotros
    es: _Ordenad_ vuestro cuarto antes de cenar.
    en: Tidy your room before dinner, all of you.
    bg: Подредете стаята си преди вечеря.
    de: Räumt vor dem Abendessen euer Zimmer auf.
    fr: Rangez votre chambre avant le dîner.
    it: Riordinate la vostra stanza prima di cena.
    pt: Arrumem o quarto de vocês antes do jantar.
    ru: Уберите свою комнату до ужина.
phrases:
  - es: ordenar las ideas
    en: to gather one’s thoughts
    bg: подреждам мислите си
    de: seine Gedanken ordnen
    fr: mettre de l’ordre dans ses idées
    it: riordinare le idee
    pt: organizar as ideias
    ru: собираться с мыслями
