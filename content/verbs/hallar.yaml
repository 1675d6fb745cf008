infinitive: hallar
rank: 316
publishedAt: 2026-12-14
image: [magnifying-glass-tilted-right, amphora]
english: [find, finds, found, found, finding]
meanings:
  en: [to find, to discover]
  bg: [намирам, откривам]
  de: [finden, entdecken]
  fr: [trouver, découvrir]
  it: [trovare, rinvenire]
  pt: [achar, encontrar]
  ru: [находить, обнаруживать]
reflexive: hallarse
synonyms: [encontrar, descubrir]
antonyms: [perder]
examples:
  - form: present yo
    es: No _hallo_ palabras para darte las gracias.
    en: I can’t find the words to thank you.
    bg: Не намирам думи да ти благодаря.
    de: Ich finde keine Worte, um dir zu danken.
    fr: Je ne trouve pas les mots pour te remercier.
    it: Non trovo le parole per ringraziarti.
    pt: Não encontro palavras para agradecer a você.
    ru: Я не нахожу слов, чтобы тебя поблагодарить.
  - form: preterite ellos
    es: Los arqueólogos _hallaron_ monedas romanas bajo la plaza.
    en: The archaeologists found Roman coins under the square.
    bg: Археолозите откриха римски монети под площада.
    de: Die Archäologen fanden römische Münzen unter dem Platz.
    fr: Les archéologues ont découvert des pièces romaines sous la place.
    it: Gli archeologi hanno rinvenuto monete romane sotto la piazza.
    pt: Os arqueólogos acharam moedas romanas sob a praça.
    ru: Археологи нашли под площадью римские монеты.
  - form: presentPerfect el
    es: La policía no _ha hallado_ ninguna huella.
    en: The police haven’t found any prints.
    bg: Полицията не е открила никакви отпечатъци.
    de: Die Polizei hat keinerlei Spuren gefunden.
    fr: La police n’a trouvé aucune empreinte.
    it: La polizia non ha trovato nessuna impronta.
    pt: A polícia não achou nenhuma impressão digital.
    ru: Полиция не обнаружила никаких отпечатков.
phrases:
  - es: hallar una solución
    en: to find a solution
    bg: намирам решение
    de: eine Lösung finden
    fr: trouver une solution
    it: trovare una soluzione
    pt: achar uma solução
    ru: находить решение
