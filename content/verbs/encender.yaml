infinitive: encender
rank: 518
publishedAt: 2026-12-14
image: [candle, fire]
english: [turn on, turns on, turned on, turned on, turning on]
meanings:
  en: [to turn on, to light]
  bg: [включвам, паля]
  de: [einschalten, anzünden]
  fr: [allumer]
  it: [accendere]
  pt: [acender, ligar]
  ru: [включать, зажигать]
reflexive: encenderse
synonyms: [prender]
antonyms: [apagar]
examples:
  - form: present ellos
    es: Mis padres no _encienden_ la calefacción hasta noviembre.
    en: My parents don’t turn the heating on until November.
    bg: Родителите ми не пускат отоплението до ноември.
    de: Meine Eltern schalten die Heizung erst im November ein.
    fr: Mes parents n’allument pas le chauffage avant novembre.
    it: I miei genitori non accendono il riscaldamento fino a novembre.
    pt: Meus pais só ligam o aquecimento em novembro.
    ru: Мои родители не включают отопление до ноября.
  - form: preterite nosotros
    es: Se fue la luz y _encendimos_ unas velas.
    en: The power went off and we lit some candles.
    bg: Токът спря и запалихме няколко свещи.
    de: Der Strom fiel aus, und wir zündeten ein paar Kerzen an.
    fr: Il y a eu une coupure et nous avons allumé des bougies.
    it: È andata via la luce e abbiamo acceso delle candele.
    pt: A luz acabou e acendemos umas velas.
    ru: Отключили свет, и мы зажгли свечи.
  - form: imperative tu
    es: _Enciende_ la tele, que empieza el partido.
    en: Turn on the TV; the match is starting.
    bg: Пусни телевизора, мачът започва.
    de: Mach den Fernseher an, das Spiel fängt an.
    fr: Allume la télé, le match commence.
    it: Accendi la tele, comincia la partita.
    pt: Ligue a TV, o jogo vai começar.
    ru: Включи телевизор, матч начинается.
phrases:
  - es: encender la luz
    en: to turn on the light
    bg: светвам лампата
    de: das Licht anmachen
    fr: allumer la lumière
    it: accendere la luce
    pt: acender a luz
    ru: включить свет
