infinitive: aterrizar
rank: 382
publishedAt: 2026-12-14
image: [airplane-arrival, palm-tree]
english: [land, lands, landed, landed, landing]
meanings:
  en: [to land]
  bg: [кацам, приземявам се]
  de: [landen]
  fr: [atterrir]
  it: [atterrare]
  pt: [aterrissar, pousar]
  ru: [приземляться]
synonyms: [posarse]
antonyms: [despegar]
examples:
  - form: present yo
    es: _Aterrizo_ en Málaga a mediodía.
    en: I land in Málaga at midday.
    bg: Кацам в Малага по обяд.
    de: Ich lande mittags in Málaga.
    fr: J’atterris à Malaga à midi.
    it: Atterro a Malaga a mezzogiorno.
    pt: Aterrisso em Málaga ao meio-dia.
    ru: Я приземляюсь в Малаге в полдень.
  - form: preterite el
    es: El helicóptero _aterrizó_ en un campo de fútbol.
    en: The helicopter landed on a football pitch.
    bg: Хеликоптерът кацна на футболно игрище.
    de: Der Hubschrauber landete auf einem Fußballplatz.
    fr: L’hélicoptère a atterri sur un terrain de football.
    it: L’elicottero è atterrato su un campo da calcio.
    pt: O helicóptero pousou em um campo de futebol.
    ru: Вертолёт приземлился на футбольном поле.
  - form: presentSubjunctive nosotros
    es: Te escribo en cuanto _aterricemos_.
    en: I’ll text you as soon as we land.
    bg: Ще ти пиша веднага щом кацнем.
    de: Ich schreibe dir, sobald wir landen.
    fr: Je t’écris dès que nous aurons atterri.
    it: Ti scrivo appena atterriamo.
    pt: Escrevo para você assim que pousarmos.
    ru: Напишу тебе, как только мы приземлимся.
phrases:
  - es: aterrizar de emergencia
    en: to make an emergency landing
    bg: кацам аварийно
    de: notlanden
    fr: atterrir d’urgence
    it: fare un atterraggio di emergenza
    pt: fazer um pouso de emergência
    ru: совершать аварийную посадку
