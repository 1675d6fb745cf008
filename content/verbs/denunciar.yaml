infinitive: denunciar
rank: 380
publishedAt: 2026-12-14
image: [police-officer, memo]
english: [report, reports, reported, reported, reporting]
meanings:
  en: [to report (a crime), to denounce]
  bg: [подавам жалба, изобличавам]
  de: [anzeigen (bei der Polizei), anprangern]
  fr: [dénoncer, signaler, porter plainte]
  it: [denunciare]
  pt: [denunciar]
  ru: [заявлять (в полицию), обличать]
synonyms: [acusar, delatar]
antonyms: [encubrir]
examples:
  - form: present el
    es: El documental _denuncia_ la caza ilegal.
    en: The documentary denounces illegal hunting.
    bg: Документалният филм изобличава незаконния лов.
    de: Der Dokumentarfilm prangert die illegale Jagd an.
    fr: Le documentaire dénonce la chasse illégale.
    it: Il documentario denuncia la caccia illegale.
    pt: O documentário denuncia a caça ilegal.
    ru: Документальный фильм обличает незаконную охоту.
  - form: preterite ellos
    es: Los clientes _denunciaron_ a la agencia por estafa.
    en: The customers reported the agency for fraud.
    bg: Клиентите подадоха жалба срещу агенцията за измама.
    de: Die Kunden zeigten die Agentur wegen Betrugs an.
    fr: Les clients ont porté plainte contre l’agence pour escroquerie.
    it: I clienti hanno denunciato l’agenzia per truffa.
    pt: Os clientes denunciaram a agência por fraude.
    ru: Клиенты подали на агентство заявление о мошенничестве.
  - form: presentPerfect tu
    es: ¿Ya _has denunciado_ la pérdida del pasaporte?
    en: Have you reported the loss of your passport yet?
    bg: Съобщи ли вече в полицията за изгубения паспорт?
    de: Hast du den Verlust des Passes schon angezeigt?
    fr: Tu as déjà déclaré la perte de ton passeport ?
    it: Hai già denunciato lo smarrimento del passaporto?
    pt: Você já comunicou à polícia a perda do passaporte?
    ru: Ты уже заявил о потере паспорта?
phrases:
  - es: denunciar un robo
    en: to report a theft
    bg: подавам сигнал за кражба
    de: einen Diebstahl anzeigen
    fr: déclarer un vol
    it: denunciare un furto
    pt: denunciar um roubo
    ru: заявить о краже
