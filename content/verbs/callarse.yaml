infinitive: callarse
rank: 394
publishedAt: 2026-12-14
image: [zipper-mouth-face, muted-speaker]
english: [keep quiet, keeps quiet, kept quiet, kept quiet, keeping quiet]
meanings:
  en: [to keep quiet, to stop talking]
  bg: [млъквам, мълча]
  de: [schweigen, verstummen]
  fr: [se taire]
  it: [tacere, stare zitto]
  pt: [calar-se]
  ru: [замолкать, молчать]
synonyms: [callar, enmudecer]
antonyms: [hablar]
examples:
  - form: present el
    es: Este loro no _se calla_ ni de noche.
    en: This parrot doesn’t keep quiet even at night.
    bg: Този папагал не млъква дори нощем.
    de: Dieser Papagei ist nicht einmal nachts still.
    fr: Ce perroquet ne se tait même pas la nuit.
    it: Questo pappagallo non sta zitto neanche di notte.
    pt: Este papagaio não se cala nem à noite.
    ru: Этот попугай не замолкает даже ночью.
  - form: preterite yo
    es: _Me callé_ para no empezar otra discusión.
    en: I kept quiet so as not to start another argument.
    bg: Замълчах, за да не започна нов спор.
    de: Ich schwieg, um nicht noch einen Streit anzufangen.
    fr: Je me suis tu pour ne pas déclencher une autre dispute.
    it: Sono stato zitto per non iniziare un’altra discussione.
    pt: Eu me calei para não começar outra discussão.
    ru: Я промолчал, чтобы не начинать новый спор.
  - form: imperative vosotros
    es: ¡_Callaos_, que empieza la película!
    en: Be quiet, all of you, the film is starting!
    bg: Млъкнете, филмът започва!
    de: Seid still, der Film fängt an!
    fr: Taisez-vous, le film commence !
    it: State zitti, comincia il film!
    pt: Fiquem quietos, o filme está começando!
    ru: Замолчите, фильм начинается!
phrases:
  - es: callarse la boca
    en: to keep one’s mouth shut
    bg: затварям си устата
    de: den Mund halten
    fr: la fermer
    it: chiudere la bocca
    pt: calar a boca
    ru: держать рот на замке
