infinitive: tratar
rank: 29
publishedAt: 2026-12-14
image: [health-worker, adhesive-bandage]
english: [treat, treats, treated, treated, treating]
meanings:
  en: [to treat, to try (tratar de), to be about]
  bg: [отнасям се (с някого), опитвам се, разглеждам (тема)]
  de: [behandeln, versuchen, handeln von]
  fr: [traiter, essayer]
  it: [trattare, cercare di, curare]
  pt: [tratar, tentar]
  ru: [обращаться (с кем-то), пытаться, затрагивать (тему)]
reflexive: tratarse
synonyms: [intentar, atender]
examples:
  - form: present el
    es: La novela _trata_ de una familia de pescadores.
    en: The novel is about a family of fishermen.
    bg: Романът разказва за семейство рибари.
    de: Der Roman handelt von einer Fischerfamilie.
    fr: Le roman parle d’une famille de pêcheurs.
    it: Il romanzo parla di una famiglia di pescatori.
    pt: O romance trata de uma família de pescadores.
    ru: В романе рассказывается о семье рыбаков.
  - form: preterite ellos
    es: En el hospital nos _trataron_ de maravilla.
    en: They treated us wonderfully at the hospital.
    bg: В болницата се отнесоха чудесно с нас.
    de: Im Krankenhaus haben sie uns wunderbar behandelt.
    fr: À l’hôpital, ils nous ont très bien traités.
    it: In ospedale ci hanno trattato benissimo.
    pt: No hospital, eles nos trataram muito bem.
    ru: В больнице к нам прекрасно отнеслись.
  - form: imperfect nosotros
    es: Antes _tratábamos_ de usted a los profesores.
    en: We used to address our teachers formally.
    bg: Преди говорехме на учителите на „Вие“.
    de: Früher siezten wir die Lehrer.
    fr: Avant, nous vouvoyions les professeurs.
    it: Una volta davamo del lei agli insegnanti.
    pt: Antes, tratávamos os professores por senhor e senhora.
    ru: Раньше мы обращались к учителям на «вы».
  - form: future yo
    es: _Trataré_ de llegar antes de las ocho.
    en: I’ll try to arrive before eight.
    bg: Ще се опитам да пристигна преди осем.
    de: Ich werde versuchen, vor acht da zu sein.
    fr: J’essaierai d’arriver avant huit heures.
    it: Cercherò di arrivare prima delle otto.
    pt: Vou tentar chegar antes das oito.
    ru: Я постараюсь прийти до восьми.
  - form: presentProgressive tu
    es: ¿Qué _estás tratando_ de decirme?
    en: What are you trying to tell me?
    bg: Какво се опитваш да ми кажеш?
    de: Was versuchst du mir zu sagen?
    fr: Qu’est-ce que tu essaies de me dire ?
    it: Che cosa stai cercando di dirmi?
    pt: O que você está tentando me dizer?
    ru: Что ты пытаешься мне сказать?
  - form: presentSubjunctive vosotros
    es: Os pido que _tratéis_ los libros con cuidado.
    en: I ask you all to handle the books with care.
    bg: Моля ви да се отнасяте внимателно с книгите.
    de: Ich bitte euch, die Bücher sorgsam zu behandeln.
    fr: Je vous demande de manipuler les livres avec soin.
    it: Vi chiedo di trattare i libri con cura.
    pt: Peço que vocês tratem os livros com cuidado.
    ru: Прошу вас бережно обращаться с книгами.
phrases:
  - es: tratar de tú
    en: to address informally
    bg: говоря на „ти“
    de: duzen
    fr: tutoyer
    it: dare del tu
    pt: tratar por você
    ru: обращаться на «ты»
  - es: tratar un tema
    en: to deal with a subject
    bg: разглеждам тема
    de: ein Thema behandeln
    fr: traiter un sujet
    it: trattare un argomento
    pt: tratar de um assunto
    ru: обсуждать тему
