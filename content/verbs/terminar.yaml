infinitive: terminar
rank: 61
publishedAt: 2026-12-14
image: [chequered-flag, check-mark]
english: [finish, finishes, finished, finished, finishing]
meanings:
  en: [to finish, to end]
  bg: [завършвам, свършвам]
  de: [beenden, enden]
  fr: [terminer, finir]
  it: [finire, terminare]
  pt: [terminar, acabar]
  ru: [заканчивать, заканчиваться]
reflexive: terminarse
synonyms: [acabar, finalizar, concluir]
antonyms: [empezar, comenzar]
examples:
  - form: present el
    es: ¿A qué hora _termina_ el partido?
    en: What time does the match finish?
    bg: В колко часа свършва мачът?
    de: Um wie viel Uhr endet das Spiel?
    fr: À quelle heure se termine le match ?
    it: A che ora finisce la partita?
    pt: A que horas termina o jogo?
    ru: Во сколько заканчивается матч?
  - form: preterite yo
    es: _Terminé_ la carrera hace cinco años.
    en: I finished my degree five years ago.
    bg: Завърших университета преди пет години.
    de: Ich habe mein Studium vor fünf Jahren abgeschlossen.
    fr: J’ai terminé mes études il y a cinq ans.
    it: Ho finito l’università cinque anni fa.
    pt: Terminei a faculdade há cinco anos.
    ru: Я окончил университет пять лет назад.
  - form: imperfect tu
    es: Tú siempre _terminabas_ los deberes antes que yo.
    en: You always finished your homework before me.
    bg: Ти винаги свършваше с домашните преди мен.
    de: Du warst immer vor mir mit den Hausaufgaben fertig.
    fr: Tu finissais toujours tes devoirs avant moi.
    it: Tu finivi sempre i compiti prima di me.
    pt: Você sempre terminava a lição antes de mim.
    ru: Ты всегда заканчивал уроки раньше меня.
  - form: future ellos
    es: Los albañiles _terminarán_ la cocina esta semana.
    en: The builders will finish the kitchen this week.
    bg: Майсторите ще довършат кухнята тази седмица.
    de: Die Maurer werden die Küche diese Woche fertigstellen.
    fr: Les maçons termineront la cuisine cette semaine.
    it: I muratori finiranno la cucina questa settimana.
    pt: Os pedreiros terminarão a cozinha esta semana.
    ru: Строители закончат кухню на этой неделе.
  - form: presentProgressive nosotros
    es: _Estamos terminando_ de cenar, ahora te llamo.
    en: We are just finishing dinner, I’ll call you right back.
    bg: Привършваме вечерята, ей сега ще ти се обадя.
    de: Wir essen gerade zu Ende, ich rufe dich gleich an.
    fr: Nous finissons de dîner, je te rappelle tout de suite.
    it: Stiamo finendo di cenare, ti chiamo subito.
    pt: Estamos terminando de jantar, já ligo para você.
    ru: Мы заканчиваем ужинать, сейчас тебе перезвоню.
  - form: presentSubjunctive vosotros
    es: Cuando _terminéis_, dejad el examen en mi mesa.
    en: When you all finish, leave your exam on my desk.
    bg: Когато свършите, оставете теста на бюрото ми.
    de: Wenn ihr fertig seid, legt die Prüfung auf meinen Tisch.
    fr: Quand vous aurez fini, posez votre copie sur mon bureau.
    it: Quando finite, lasciate il compito sulla cattedra.
    pt: Quando vocês terminarem, deixem a prova na minha mesa.
    ru: Когда закончите, оставьте работу у меня на столе.
phrases:
  - es: terminar con alguien
    en: to break up with someone
    bg: късам с някого
    de: mit jemandem Schluss machen
    fr: rompre avec quelqu’un
    it: chiudere con qualcuno
    pt: terminar com alguém
    ru: расставаться с кем-либо
  - es: para terminar
    en: in conclusion
    bg: в заключение
    de: zum Abschluss
    fr: pour finir
    it: per concludere
    pt: para concluir
    ru: в заключение
