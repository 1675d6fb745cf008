infinitive: señalar
rank: 81
publishedAt: 2026-12-14
image: [backhand-index-pointing-left mirrored, world-map]
english: [point out, points out, pointed out, pointed out, pointing out]
meanings:
  en: [to point out, to point at, to mark]
  bg: [посочвам, соча, отбелязвам]
  de: [hinweisen, zeigen, markieren]
  fr: [signaler, montrer, marquer]
  it: [indicare, segnalare, segnare]
  pt: [apontar, assinalar, indicar]
  ru: [указывать, отмечать]
synonyms: [indicar, marcar, apuntar]
examples:
  - form: present el
    es: La brújula siempre _señala_ el norte.
    en: A compass always points north.
    bg: Компасът винаги сочи север.
    de: Der Kompass zeigt immer nach Norden.
    fr: La boussole indique toujours le nord.
    it: La bussola indica sempre il nord.
    pt: A bússola sempre aponta para o norte.
    ru: Компас всегда указывает на север.
  - form: preterite ellos
    es: Los expertos _señalaron_ varios errores en el informe.
    en: The experts pointed out several errors in the report.
    bg: Експертите посочиха няколко грешки в доклада.
    de: Die Fachleute wiesen auf mehrere Fehler im Bericht hin.
    fr: Les experts ont signalé plusieurs erreurs dans le rapport.
    it: Gli esperti hanno segnalato diversi errori nella relazione.
    pt: Os especialistas apontaram vários erros no relatório.
    ru: Эксперты указали на несколько ошибок в отчёте.
  - form: imperfect nosotros
    es: Como no hablábamos chino, _señalábamos_ los platos.
    en: As we didn’t speak Chinese, we would point at the dishes.
    bg: Тъй като не говорехме китайски, сочехме ястията.
    de: Da wir kein Chinesisch sprachen, zeigten wir auf die Gerichte.
    fr: Comme nous ne parlions pas chinois, nous montrions les plats du doigt.
    it: Siccome non parlavamo cinese, indicavamo i piatti.
    pt: Como não falávamos chinês, apontávamos para os pratos.
    ru: Мы не говорили по-китайски, поэтому показывали на блюда пальцем.
  - form: future yo
    es: Te _señalaré_ en el mapa las mejores playas.
    en: I’ll mark the best beaches on the map for you.
    bg: Ще ти отбележа на картата най-хубавите плажове.
    de: Ich werde dir die besten Strände auf der Karte markieren.
    fr: Je t’indiquerai les meilleures plages sur la carte.
    it: Ti segnerò sulla cartina le spiagge migliori.
    pt: Vou marcar no mapa as melhores praias para você.
    ru: Я отмечу тебе на карте лучшие пляжи.
  - form: presentProgressive tu
    es: ¿Qué estrella _estás señalando_ exactamente?
    en: Which star exactly are you pointing at?
    bg: Коя точно звезда сочиш?
    de: Auf welchen Stern zeigst du genau?
    fr: Quelle étoile est-ce que tu montres, au juste ?
    it: Quale stella stai indicando esattamente?
    pt: Para qual estrela exatamente você está apontando?
    ru: На какую именно звезду ты показываешь?
  - form: presentSubjunctive vosotros
    es: Necesito que _señaléis_ la respuesta con una cruz.
    en: I need you all to mark the answer with a cross.
    bg: Трябва да отбележите отговора с кръстче.
    de: Ihr müsst die Antwort ankreuzen.
    fr: Il faut que vous marquiez la réponse d’une croix.
    it: Ho bisogno che segniate la risposta con una crocetta.
    pt: Preciso que vocês marquem a resposta com um xis.
    ru: Мне нужно, чтобы вы отметили ответ крестиком.
phrases:
  - es: señalar con el dedo
    en: to point the finger
    bg: соча с пръст
    de: mit dem Finger zeigen
    fr: montrer du doigt
    it: additare
    pt: apontar o dedo
    ru: показывать пальцем
  - es: cabe señalar que
    en: it should be noted that
    bg: следва да се отбележи, че
    de: es sei darauf hingewiesen, dass
    fr: il convient de signaler que
    it: va segnalato che
    pt: cabe ressaltar que
    ru: следует отметить, что
