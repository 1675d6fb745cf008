infinitive: interpretar
rank: 343
publishedAt: 2026-12-14
image: [violin, performing-arts]
english: [interpret, interprets, interpreted, interpreted, interpreting]
meanings:
  en: [to interpret, to perform, to play (a role)]
  bg: [тълкувам, изпълнявам, играя (роля)]
  de: [deuten, interpretieren, darstellen]
  fr: [interpréter]
  it: [interpretare]
  pt: [interpretar]
  ru: [толковать, исполнять, играть (роль)]
synonyms: [entender, representar]
examples:
  - form: present tu
    es: ¿Cómo _interpretas_ el final de la película?
    en: How do you interpret the ending of the film?
    bg: Как тълкуваш края на филма?
    de: Wie deutest du das Ende des Films?
    fr: Comment interprètes-tu la fin du film ?
    it: Come interpreti il finale del film?
    pt: Como você interpreta o final do filme?
    ru: Как ты понимаешь финал фильма?
  - form: preterite yo
    es: _Interpreté_ su silencio como un sí.
    en: I interpreted her silence as a yes.
    bg: Изтълкувах мълчанието ѝ като съгласие.
    de: Ich deutete ihr Schweigen als ein Ja.
    fr: J’ai interprété son silence comme un oui.
    it: Ho interpretato il suo silenzio come un sì.
    pt: Interpretei o silêncio dela como um sim.
    ru: Я истолковал её молчание как согласие.
  - form: future el
    es: La orquesta _interpretará_ obras de Falla.
    en: The orchestra will perform works by Falla.
    bg: Оркестърът ще изпълни творби на Де Файя.
    de: Das Orchester wird Werke von de Falla spielen.
    fr: L’orchestre interprétera des œuvres de Manuel de Falla.
    it: L’orchestra eseguirà opere di Manuel de Falla.
    pt: A orquestra interpretará obras de Falla.
    ru: Оркестр исполнит произведения де Фальи.
phrases:
  - es: interpretar un papel
    en: to play a role
    bg: играя роля
    de: eine Rolle spielen
    fr: interpréter un rôle
    it: interpretare un ruolo
    pt: interpretar um papel
    ru: исполнять роль
