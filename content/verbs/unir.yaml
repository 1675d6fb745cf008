infinitive: unir
rank: 203
publishedAt: 2026-12-14
image: [link, handshake]
english: [join, joins, joined, joined, joining]
meanings:
  en: [to join, to unite, to link]
  bg: [съединявам, обединявам, свързвам]
  de: [verbinden, vereinen]
  fr: [unir, relier]
  it: [unire, collegare]
  pt: [unir, ligar]
  ru: [соединять, объединять]
reflexive: unirse
synonyms: [juntar, conectar]
antonyms: [separar, dividir]
examples:
  - form: present el
    es: Un puente romano _une_ las dos orillas.
    en: A Roman bridge links the two banks.
    bg: Римски мост свързва двата бряга.
    de: Eine römische Brücke verbindet die beiden Ufer.
    fr: Un pont romain relie les deux rives.
    it: Un ponte romano unisce le due sponde.
    pt: Uma ponte romana liga as duas margens.
    ru: Два берега соединяет римский мост.
  - form: preterite ellos
    es: Aquellos meses tan duros nos _unieron_ mucho.
    en: Those hard months brought us much closer together.
    bg: Онези тежки месеци много ни сближиха.
    de: Diese schweren Monate haben uns zusammengeschweißt.
    fr: Ces mois si durs nous ont beaucoup rapprochés.
    it: Quei mesi così duri ci hanno unito molto.
    pt: Aqueles meses tão difíceis nos uniram muito.
    ru: Те тяжёлые месяцы очень нас сблизили.
  - form: imperative tu
    es: _Une_ los puntos y verás un elefante.
    en: Join the dots and you’ll see an elephant.
    bg: Свържи точките и ще видиш слон.
    de: Verbinde die Punkte und du siehst einen Elefanten.
    fr: Relie les points et tu verras un éléphant.
    it: Unisci i puntini e vedrai un elefante.
    pt: Ligue os pontos e você verá um elefante.
    ru: Соедини точки, и увидишь слона.
phrases:
  - es: unir fuerzas
    en: to join forces
    bg: обединявам сили
    de: die Kräfte bündeln
    fr: unir ses forces
    it: unire le forze
    pt: unir forças
    ru: объединить усилия
