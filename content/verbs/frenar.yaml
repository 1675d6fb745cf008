infinitive: frenar
rank: 584
publishedAt: 2026-12-14
image: [automobile mirrored, stop-sign]
english: [brake, brakes, braked, braked, braking]
meanings:
  en: [to brake, to slow down, to curb]
  bg: [спирам (със спирачка), забавям, възпирам]
  de: [bremsen, eindämmen]
  fr: [freiner]
  it: [frenare]
  pt: [frear, conter]
  ru: [тормозить, сдерживать]
synonyms: [detener, parar]
antonyms: [acelerar]
examples:
  - form: present el
    es: Esta bicicleta _frena_ mal cuando llueve.
    en: This bike doesn’t brake well when it rains.
    bg: Това колело спира лошо, когато вали.
    de: Dieses Fahrrad bremst schlecht, wenn es regnet.
    fr: Ce vélo freine mal quand il pleut.
    it: Questa bicicletta frena male quando piove.
    pt: Esta bicicleta freia mal quando chove.
    ru: Этот велосипед плохо тормозит в дождь.
  - form: preterite yo
    es: _Frené_ para no atropellar a un erizo.
    en: I braked so as not to run over a hedgehog.
    bg: Натиснах спирачката, за да не сгазя един таралеж.
    de: Ich bremste, um einen Igel nicht zu überfahren.
    fr: J’ai freiné pour ne pas écraser un hérisson.
    it: Ho frenato per non investire un riccio.
    pt: Freei para não atropelar um ouriço.
    ru: Я затормозил, чтобы не задавить ежа.
  - form: future ellos
    es: Estas medidas _frenarán_ la subida de los alquileres.
    en: These measures will curb the rise in rents.
    bg: Тези мерки ще забавят покачването на наемите.
    de: Diese Maßnahmen werden den Anstieg der Mieten bremsen.
    fr: Ces mesures freineront la hausse des loyers.
    it: Queste misure freneranno l’aumento degli affitti.
    pt: Estas medidas vão frear a alta dos aluguéis.
    ru: Эти меры сдержат рост арендной платы.
phrases:
  - es: frenar en seco
    en: to slam on the brakes
    bg: набивам спирачки
    de: eine Vollbremsung machen
    fr: freiner net
    it: inchiodare
    pt: frear bruscamente
    ru: резко затормозить
