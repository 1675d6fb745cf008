infinitive: conectar
rank: 430
publishedAt: 2026-12-14
image: [electric-plug, laptop]
english: [connect, connects, connected, connected, connecting]
meanings:
  en: [to connect, to plug in]
  bg: [свързвам, включвам]
  de: [verbinden, anschließen]
  fr: [connecter, brancher, relier]
  it: [collegare, connettere]
  pt: [conectar, ligar]
  ru: [соединять, подключать]
reflexive: conectarse
synonyms: [enchufar, unir]
antonyms: [desconectar]
examples:
  - form: present el
    es: Esta línea _conecta_ el aeropuerto con el centro.
    en: This line connects the airport with the centre.
    bg: Тази линия свързва летището с центъра.
    de: Diese Linie verbindet den Flughafen mit dem Zentrum.
    fr: Cette ligne relie l’aéroport au centre.
    it: Questa linea collega l’aeroporto al centro.
    pt: Esta linha liga o aeroporto ao centro.
    ru: Эта линия соединяет аэропорт с центром.
  - form: preterite nosotros
    es: Anoche _conectamos_ el móvil a los altavoces.
    en: Last night we connected the phone to the speakers.
    bg: Снощи свързахме телефона с тонколоните.
    de: Gestern Abend haben wir das Handy mit den Lautsprechern verbunden.
    fr: Hier soir, nous avons connecté le portable aux enceintes.
    it: Ieri sera abbiamo collegato il cellulare alle casse.
    pt: Ontem à noite conectamos o celular às caixas de som.
    ru: Вчера вечером мы подключили телефон к колонкам.
  - form: presentPerfect tu
    es: ¿_Has conectado_ la impresora al ordenador?
    en: Have you connected the printer to the computer?
    bg: Свърза ли принтера с компютъра?
    de: Hast du den Drucker an den Computer angeschlossen?
    fr: Tu as branché l’imprimante à l’ordinateur ?
    it: Hai collegato la stampante al computer?
    pt: Você conectou a impressora ao computador?
    ru: Ты подключил принтер к компьютеру?
phrases:
  - es: conectar con el público
    en: to connect with the audience
    bg: установявам контакт с публиката
    de: einen Draht zum Publikum finden
    fr: créer un lien avec le public
    it: entrare in sintonia con il pubblico
    pt: conectar-se com o público
    ru: находить контакт с публикой
