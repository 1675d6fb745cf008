infinitive: copiar
rank: 357
publishedAt: 2026-12-14
image: [printer, bookmark-tabs]
english: [copy, copies, copied, copied, copying]
meanings:
  en: [to copy, to cheat (in an exam)]
  bg: [копирам, преписвам]
  de: [kopieren, abschreiben]
  fr: [copier, recopier]
  it: [copiare]
  pt: [copiar, colar (na prova)]
  ru: [копировать, списывать, переписывать]
synonyms: [imitar, reproducir]
examples:
  - form: present el
    es: Mi hermana pequeña _copia_ todo lo que hago.
    en: My little sister copies everything I do.
    bg: Малката ми сестра копира всичко, което правя.
    de: Meine kleine Schwester macht mir alles nach.
    fr: Ma petite sœur copie tout ce que je fais.
    it: La mia sorellina copia tutto quello che faccio.
    pt: Minha irmã mais nova copia tudo o que eu faço.
    ru: Моя младшая сестра копирует всё, что я делаю.
  - form: preterite ellos
    es: Dos alumnos _copiaron_ en el examen de historia.
    en: Two pupils cheated in the history exam.
    bg: Двама ученици преписваха на изпита по история.
    de: Zwei Schüler haben in der Geschichtsprüfung abgeschrieben.
    fr: Deux élèves ont copié à l’examen d’histoire.
    it: Due alunni hanno copiato all’esame di storia.
    pt: Dois alunos colaram na prova de história.
    ru: Двое учеников списали на экзамене по истории.
  - form: imperative vosotros
    es: _Copiad_ estas frases en el cuaderno.
    en: Copy these sentences into your exercise books.
    bg: Препишете тези изречения в тетрадките.
    de: Schreibt diese Sätze in euer Heft ab.
    fr: Recopiez ces phrases dans votre cahier.
    it: Copiate queste frasi sul quaderno.
    pt: Copiem estas frases no caderno.
    ru: Перепишите эти предложения в тетрадь.
phrases:
  - es: copiar y pegar
    en: to copy and paste
    bg: копирам и поставям
    de: kopieren und einfügen
    fr: copier-coller
    it: copiare e incollare
    pt: copiar e colar
    ru: копировать и вставлять
