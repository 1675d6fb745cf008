infinitive: iniciar
rank: 150
publishedAt: 2026-12-14
image: [play-button, rocket]
english: [start, starts, started, started, starting]
meanings:
  en: [to start, to initiate]
  bg: [започвам, стартирам]
  de: [beginnen, einleiten]
  fr: [commencer, entamer]
  it: [iniziare, avviare]
  pt: [iniciar]
  ru: [начинать]
reflexive: iniciarse
synonyms: [empezar, comenzar]
antonyms: [terminar, finalizar]
examples:
  - form: present nosotros
    es: Señores pasajeros, ahora _iniciamos_ el descenso a Bilbao.
    en: Ladies and gentlemen, we are now starting our descent into Bilbao.
    bg: Уважаеми пътници, сега започваме снижаване към Билбао.
    de: Liebe Fluggäste, wir beginnen jetzt den Sinkflug auf Bilbao.
    fr: Mesdames et messieurs, nous entamons maintenant notre descente vers Bilbao.
    it: Signori passeggeri, iniziamo ora la discesa verso Bilbao.
    pt: Senhores passageiros, iniciamos agora a descida para Bilbao.
    ru: Уважаемые пассажиры, сейчас мы начинаем снижение для посадки в Бильбао.
  - form: preterite yo
    es: _Inicié_ los trámites del pasaporte en marzo.
    en: I started my passport application in March.
    bg: Започнах процедурата за паспорта през март.
    de: Ich habe im März mit den Formalitäten für den Pass begonnen.
    fr: J’ai entamé les démarches pour le passeport en mars.
    it: Ho avviato le pratiche per il passaporto a marzo.
    pt: Iniciei o processo do passaporte em março.
    ru: Я начал оформлять паспорт в марте.
  - form: presentPerfect el
    es: La policía _ha iniciado_ una investigación.
    en: The police have launched an investigation.
    bg: Полицията е започнала разследване.
    de: Die Polizei hat Ermittlungen eingeleitet.
    fr: La police a ouvert une enquête.
    it: La polizia ha avviato un’indagine.
    pt: A polícia iniciou uma investigação.
    ru: Полиция начала расследование.
phrases:
  - es: iniciar sesión
    en: to log in
    bg: влизам в профила си
    de: sich anmelden
    fr: se connecter
    it: effettuare l’accesso
    pt: fazer login
    ru: войти в систему
