infinitive: parar
rank: 259
publishedAt: 2026-12-14
image: [stop-sign, bus]
english: [stop, stops, stopped, stopped, stopping]
meanings:
  en: [to stop]
  bg: [спирам]
  de: [anhalten, aufhören]
  fr: [arrêter, s’arrêter]
  it: [fermare, fermarsi, smettere]
  pt: [parar]
  ru: [останавливать, останавливаться, переставать]
reflexive: pararse
synonyms: [detener, cesar]
antonyms: [seguir, continuar]
examples:
  - form: present el
    es: ¿Este tren _para_ en Zaragoza?
    en: Does this train stop in Zaragoza?
    bg: Този влак спира ли в Сарагоса?
    de: Hält dieser Zug in Saragossa?
    fr: Ce train s’arrête à Saragosse ?
    it: Questo treno ferma a Saragozza?
    pt: Este trem para em Saragoça?
    ru: Этот поезд останавливается в Сарагосе?
  - form: preterite ellos
    es: Los gemelos no _pararon_ de llorar en toda la noche.
    en: The twins didn’t stop crying all night.
    bg: Близнаците не спряха да плачат цяла нощ.
    de: Die Zwillinge hörten die ganze Nacht nicht auf zu weinen.
    fr: Les jumeaux n’ont pas arrêté de pleurer de toute la nuit.
    it: I gemelli non hanno smesso di piangere per tutta la notte.
    pt: Os gêmeos não pararam de chorar a noite toda.
    ru: Близнецы всю ночь плакали не переставая.
  - form: nearFuture nosotros
    es: _Vamos a parar_ en la próxima gasolinera.
    en: We are going to stop at the next petrol station.
    bg: Ще спрем на следващата бензиностанция.
    de: Wir werden an der nächsten Tankstelle anhalten.
    fr: Nous allons nous arrêter à la prochaine station-service.
    it: Ci fermeremo al prossimo distributore.
    pt: Vamos parar no próximo posto de gasolina.
    ru: Мы остановимся на следующей заправке.
phrases:
  - es: sin parar
    en: non-stop
    bg: без спиране
    de: ununterbrochen
    fr: sans arrêt
    it: senza sosta
    pt: sem parar
    ru: без остановки
