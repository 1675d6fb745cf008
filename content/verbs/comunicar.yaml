infinitive: comunicar
rank: 393
publishedAt: 2027-01-11
image: [loudspeaker, incoming-envelope]
english: [communicate, communicates, communicated, communicated, communicating]
meanings:
  en: [to communicate, to inform, to connect]
  bg: [съобщавам, свързвам]
  de: [mitteilen, verbinden]
  fr: [communiquer, annoncer, relier]
  it: [comunicare, collegare]
  pt: [comunicar, ligar]
  ru: [сообщать, соединять]
reflexive: comunicarse
synonyms: [informar, anunciar, conectar]
antonyms: [ocultar]
examples:
  - form: present el
    es: Un túnel _comunica_ las dos terminales.
    en: A tunnel connects the two terminals.
    bg: Тунел свързва двата терминала.
    de: Ein Tunnel verbindet die beiden Terminals.
    fr: Un tunnel relie les deux terminaux.
    it: Un tunnel collega i due terminal.
    pt: Um túnel liga os dois terminais.
    ru: Два терминала соединяет туннель.
  - form: preterite yo
    es: Ayer le _comuniqué_ mi decisión a la directora.
    en: Yesterday I informed the director of my decision.
    bg: Вчера съобщих решението си на директорката.
    de: Gestern habe ich der Direktorin meine Entscheidung mitgeteilt.
    fr: Hier, j’ai communiqué ma décision à la directrice.
    it: Ieri ho comunicato la mia decisione alla direttrice.
    pt: Ontem comuniquei minha decisão à diretora.
    ru: Вчера я сообщил директору о своём решении.
  - form: future nosotros
    es: Les _comunicaremos_ los resultados por correo electrónico.
    en: We will inform you of the results by email.
    bg: Ще ви съобщим резултатите по електронната поща.
    de: Wir werden Ihnen die Ergebnisse per E-Mail mitteilen.
    fr: Nous vous communiquerons les résultats par courrier électronique.
    it: Vi comunicheremo i risultati per posta elettronica.
    pt: Comunicaremos os resultados a vocês por e-mail.
    ru: Мы сообщим вам результаты по электронной почте.
phrases:
  - es: está comunicando
    en: the line is engaged
    bg: дава заето
    de: es ist besetzt
    fr: la ligne est occupée
    it: la linea è occupata
    pt: a linha está ocupada
    ru: линия занята
