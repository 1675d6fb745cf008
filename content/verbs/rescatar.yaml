infinitive: rescatar
rank: 523
publishedAt: 2027-04-12
image: [helicopter, ring-buoy]
english: [rescue, rescues, rescued, rescued, rescuing]
meanings:
  en: [to rescue]
  bg: [спасявам]
  de: [retten, bergen]
  fr: [secourir, sauver]
  it: [salvare, soccorrere]
  pt: [resgatar]
  ru: [спасать, вызволять]
synonyms: [salvar, liberar]
examples:
  - form: present nosotros
    es: En nuestra asociación _rescatamos_ perros abandonados.
    en: At our charity we rescue abandoned dogs.
    bg: В нашето сдружение спасяваме изоставени кучета.
    de: In unserem Verein retten wir ausgesetzte Hunde.
    fr: Dans notre association, nous sauvons des chiens abandonnés.
    it: Nella nostra associazione salviamo cani abbandonati.
    pt: Na nossa associação, resgatamos cães abandonados.
    ru: В нашей организации мы спасаем брошенных собак.
  - form: preterite el
    es: Un helicóptero _rescató_ a los dos montañeros.
    en: A helicopter rescued the two climbers.
    bg: Хеликоптер спаси двамата планинари.
    de: Ein Hubschrauber rettete die beiden Bergsteiger.
    fr: Un hélicoptère a secouru les deux alpinistes.
    it: Un elicottero ha soccorso i due alpinisti.
    pt: Um helicóptero resgatou os dois montanhistas.
    ru: Вертолёт спас двух альпинистов.
  - form: presentPerfect ellos
    es: Unos buzos _han rescatado_ a una tortuga herida.
    en: Some divers have rescued an injured turtle.
    bg: Водолази са спасили ранена костенурка.
    de: Taucher haben eine verletzte Schildkröte gerettet.
    fr: Des plongeurs ont secouru une tortue blessée.
    it: Alcuni sommozzatori hanno salvato una tartaruga ferita.
    pt: Uns mergulhadores resgataram uma tartaruga ferida.
    ru: Водолазы спасли раненую черепаху.
phrases:
  - es: rescatar del olvido
    en: to rescue from oblivion
    bg: спасявам от забрава
    de: der Vergessenheit entreißen
    fr: tirer de l’oubli
    it: salvare dall’oblio
    pt: resgatar do esquecimento
    ru: спасать от забвения
