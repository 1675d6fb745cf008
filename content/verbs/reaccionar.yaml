infinitive: reaccionar
rank: 555
publishedAt: 2027-04-26
image: [face-with-open-mouth, test-tube]
english: [react, reacts, reacted, reacted, reacting]
meanings:
  en: [to react]
  bg: [реагирам]
  de: [reagieren]
  fr: [réagir]
  it: [reagire]
  pt: [reagir]
  ru: [реагировать]
synonyms: [responder]
examples:
  - form: present el
    es: Mi piel _reacciona_ mal al cloro.
    en: My skin reacts badly to chlorine.
    bg: Кожата ми реагира зле на хлора.
    de: Meine Haut reagiert empfindlich auf Chlor.
    fr: Ma peau réagit mal au chlore.
    it: La mia pelle reagisce male al cloro.
    pt: Minha pele reage mal ao cloro.
    ru: Моя кожа плохо реагирует на хлорку.
  - form: preterite ellos
    es: ¿Cómo _reaccionaron_ tus padres ante la noticia?
    en: How did your parents react to the news?
    bg: Как реагираха родителите ти на новината?
    de: Wie haben deine Eltern auf die Nachricht reagiert?
    fr: Comment tes parents ont-ils réagi à la nouvelle ?
    it: Come hanno reagito i tuoi genitori alla notizia?
    pt: Como seus pais reagiram à notícia?
    ru: Как твои родители отреагировали на новость?
  - form: conditionalPerfect yo
    es: En tu lugar, yo _habría reaccionado_ igual.
    en: In your position, I would have reacted the same way.
    bg: На твое място щях да реагирам по същия начин.
    de: An deiner Stelle hätte ich genauso reagiert.
    fr: À ta place, j’aurais réagi de la même façon.
    it: Al posto tuo avrei reagito allo stesso modo.
    pt: No seu lugar, eu teria reagido do mesmo jeito.
    ru: На твоём месте я бы отреагировал так же.
phrases:
  - es: reaccionar a tiempo
    en: to react in time
    bg: реагирам навреме
    de: rechtzeitig reagieren
    fr: réagir à temps
    it: reagire in tempo
    pt: reagir a tempo
    ru: вовремя среагировать
