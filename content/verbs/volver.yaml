infinitive: volver
rank: 34
publishedAt: 2026-12-14
image: [boomerang, house]
english: [return, returns, returned, returned, returning]
meanings:
  en: [to return, to come back]
  bg: [връщам се]
  de: [zurückkommen, zurückkehren]
  fr: [revenir, retourner, rentrer]
  it: [tornare, ritornare]
  pt: [voltar, retornar]
  ru: [возвращаться]
reflexive: volverse
synonyms: [regresar, retornar]
antonyms: [irse, marcharse]
examples:
  - form: present yo
    es: Bajo a por pan y _vuelvo_ enseguida.
    en: I’m popping out for bread and I’ll be right back.
    bg: Слизам за хляб и веднага се връщам.
    de: Ich hole kurz Brot und komme gleich wieder.
    fr: Je descends chercher du pain et je reviens tout de suite.
    it: Scendo a prendere il pane e torno subito.
    pt: Vou descer para comprar pão e já volto.
    ru: Я схожу за хлебом и сразу вернусь.
  - form: preterite vosotros
    es: ¿A qué hora _volvisteis_ de la boda?
    en: What time did you all get back from the wedding?
    bg: В колко часа се върнахте от сватбата?
    de: Wann seid ihr von der Hochzeit zurückgekommen?
    fr: À quelle heure êtes-vous rentrés du mariage ?
    it: A che ora siete tornati dal matrimonio?
    pt: A que horas vocês voltaram do casamento?
    ru: Во сколько вы вернулись со свадьбы?
  - form: imperfect nosotros
    es: Siempre _volvíamos_ del colegio andando.
    en: We always used to walk back from school.
    bg: Винаги се връщахме от училище пеша.
    de: Wir gingen immer zu Fuß von der Schule nach Hause.
    fr: Nous rentrions toujours de l’école à pied.
    it: Tornavamo sempre da scuola a piedi.
    pt: Sempre voltávamos da escola a pé.
    ru: Мы всегда возвращались из школы пешком.
  - form: future el
    es: La doctora _volverá_ de vacaciones el lunes.
    en: The doctor will be back from holiday on Monday.
    bg: Лекарката ще се върне от отпуск в понеделник.
    de: Die Ärztin kommt am Montag aus dem Urlaub zurück.
    fr: La docteure reviendra de vacances lundi.
    it: La dottoressa tornerà dalle ferie lunedì.
    pt: A médica voltará das férias na segunda-feira.
    ru: Врач вернётся из отпуска в понедельник.
  - form: presentProgressive ellos
    es: Las cigüeñas ya _están volviendo_ a sus nidos.
    en: The storks are already returning to their nests.
    bg: Щъркелите вече се връщат в гнездата си.
    de: Die Störche kehren schon in ihre Nester zurück.
    fr: Les cigognes sont déjà en train de regagner leurs nids.
    it: Le cicogne stanno già tornando ai loro nidi.
    pt: As cegonhas já estão voltando para os ninhos.
    ru: Аисты уже возвращаются в свои гнёзда.
  - form: presentSubjunctive tu
    es: Cuando _vuelvas_, tenemos que hablar.
    en: When you get back, we need to talk.
    bg: Когато се върнеш, трябва да поговорим.
    de: Wenn du zurückkommst, müssen wir reden.
    fr: Quand tu reviendras, il faudra qu’on parle.
    it: Quando torni, dobbiamo parlare.
    pt: Quando você voltar, precisamos conversar.
    ru: Когда вернёшься, нам надо поговорить.
phrases:
  - es: volver a empezar
    en: to start again
    bg: започвам отначало
    de: von vorn anfangen
    fr: recommencer
    it: ricominciare
    pt: recomeçar
    ru: начинать заново
  - es: volver en sí
    en: to come round
    bg: идвам на себе си
    de: wieder zu sich kommen
    fr: revenir à soi
    it: tornare in sé
    pt: voltar a si
    ru: приходить в себя
