infinitive: cepillarse
rank: 294
publishedAt: 2026-12-14
image: [toothbrush, tooth]
english: [brush, brushes, brushed, brushed, brushing]
meanings:
  en: [to brush (one’s teeth or hair)]
  bg: [мия си (зъбите), реша си (косата)]
  de: [sich (die Zähne) putzen, sich (die Haare) bürsten]
  fr: [se brosser]
  it: [spazzolarsi, lavarsi (i denti)]
  pt: [escovar (os dentes ou o cabelo)]
  ru: [чистить (зубы), расчёсывать (волосы)]
synonyms: [peinarse]
examples:
  - form: present nosotros
    es: Siempre _nos cepillamos_ los dientes después de comer.
    en: We always brush our teeth after eating.
    bg: Винаги си мием зъбите след ядене.
    de: Wir putzen uns nach dem Essen immer die Zähne.
    fr: Nous nous brossons toujours les dents après manger.
    it: Ci laviamo sempre i denti dopo mangiato.
    pt: Sempre escovamos os dentes depois de comer.
    ru: Мы всегда чистим зубы после еды.
  - form: preterite el
    es: Clara _se cepilló_ el pelo frente al espejo.
    en: Clara brushed her hair in front of the mirror.
    bg: Клара си среса косата пред огледалото.
    de: Clara bürstete sich vor dem Spiegel die Haare.
    fr: Clara s’est brossé les cheveux devant le miroir.
    it: Clara si è spazzolata i capelli davanti allo specchio.
    pt: Clara escovou o cabelo em frente ao espelho.
    ru: Клара расчесала волосы перед зеркалом.
  - form: imperative tu
    es: _Cepíllate_ bien las muelas de atrás.
    en: Brush your back teeth properly.
    bg: Измий си добре задните зъби.
    de: Putz dir die hinteren Backenzähne gründlich.
    fr: Brosse-toi bien les dents du fond.
    it: Spazzolati bene i denti in fondo.
    pt: Escove bem os dentes do fundo.
    ru: Хорошо почисти задние зубы.
phrases:
  - es: cepillarse los dientes
    en: to brush one’s teeth
    bg: мия си зъбите
    de: sich die Zähne putzen
    fr: se brosser les dents
    it: lavarsi i denti
    pt: escovar os dentes
    ru: чистить зубы
