infinitive: atender
rank: 272
publishedAt: 2026-12-14
image: [bellhop-bell, person-tipping-hand]
english: [attend to, attends to, attended to, attended to, attending to]
meanings:
  en: [to attend to, to serve, to pay attention]
  bg: [обслужвам, обръщам внимание, внимавам]
  de: [bedienen, betreuen, aufpassen]
  fr: [s’occuper de, servir, être attentif]
  it: [servire, assistere, prestare attenzione]
  pt: [atender, prestar atenção]
  ru: [обслуживать, принимать (посетителей), внимательно слушать]
synonyms: [asistir, cuidar, escuchar]
antonyms: [desatender]
examples:
  - form: present yo
    es: Un momento, señora, enseguida la _atiendo_.
    en: One moment, madam, I’ll be right with you.
    bg: Един момент, госпожо, веднага ще ви обслужа.
    de: Einen Moment bitte, ich bediene Sie sofort.
    fr: Un instant, madame, je m’occupe de vous tout de suite.
    it: Un momento, signora, la servo subito.
    pt: Um momento, senhora, já vou atendê-la.
    ru: Одну минуту, сеньора, сейчас я вас обслужу.
  - form: preterite el
    es: En urgencias nos _atendió_ una doctora muy amable.
    en: A very kind doctor saw us in A&E.
    bg: В спешното ни прие много любезна лекарка.
    de: In der Notaufnahme hat uns eine sehr nette Ärztin betreut.
    fr: Aux urgences, une médecin très aimable s’est occupée de nous.
    it: Al pronto soccorso ci ha assistito una dottoressa molto gentile.
    pt: No pronto-socorro, uma médica muito gentil nos atendeu.
    ru: В отделении неотложной помощи нас приняла очень любезная женщина-врач.
  - form: imperative vosotros
    es: _Atended_, que esto entra en el examen.
    en: Pay attention; this will be in the exam.
    bg: Внимавайте, това ще го има на изпита.
    de: Passt auf, das kommt in der Prüfung dran.
    fr: Soyez attentifs, ce sera à l’examen.
    it: State attenti, questo ci sarà all’esame.
    pt: Prestem atenção, isto cai na prova.
    ru: Слушайте внимательно, это будет на экзамене.
phrases:
  - es: atender el teléfono
    en: to answer the phone
    bg: отговарям на телефона
    de: ans Telefon gehen
    fr: répondre au téléphone
    it: rispondere al telefono
    pt: atender o telefone
    ru: отвечать на звонки
