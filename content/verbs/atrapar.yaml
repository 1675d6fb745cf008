infinitive: atrapar
rank: 435
publishedAt: 2027-02-08
image: [spider-web, fly]
english: [catch, catches, caught, caught, catching]
meanings:
  en: [to catch, to trap]
  bg: [хващам, залавям]
  de: [fangen, fassen]
  fr: [attraper, piéger]
  it: [acchiappare, catturare]
  pt: [pegar, capturar]
  ru: [ловить, хватать]
synonyms: [coger, capturar, pillar]
antonyms: [soltar, liberar]
examples:
  - form: present ellos
    es: Las ranas _atrapan_ insectos con la lengua.
    en: Frogs catch insects with their tongues.
    bg: Жабите ловят насекоми с езика си.
    de: Frösche fangen Insekten mit der Zunge.
    fr: Les grenouilles attrapent les insectes avec leur langue.
    it: Le rane catturano gli insetti con la lingua.
    pt: As rãs pegam insetos com a língua.
    ru: Лягушки ловят насекомых языком.
  - form: preterite el
    es: La policía _atrapó_ al fugitivo cerca de la frontera.
    en: The police caught the fugitive near the border.
    bg: Полицията залови беглеца близо до границата.
    de: Die Polizei fasste den Flüchtigen nahe der Grenze.
    fr: La police a attrapé le fugitif près de la frontière.
    it: La polizia ha catturato il fuggitivo vicino al confine.
    pt: A polícia capturou o fugitivo perto da fronteira.
    ru: Полиция поймала беглеца недалеко от границы.
  - form: future vosotros
    es: ¡Nunca me _atraparéis_, soy demasiado rápido!
    en: You’ll never catch me, I’m too fast!
    bg: Никога няма да ме хванете, твърде бърз съм!
    de: Ihr werdet mich nie fangen, ich bin zu schnell!
    fr: Vous ne m’attraperez jamais, je suis trop rapide !
    it: Non mi prenderete mai, sono troppo veloce!
    pt: Vocês nunca vão me pegar, sou rápido demais!
    ru: Вы меня никогда не поймаете, я слишком быстрый!
phrases:
  - es: atrapar al vuelo
    en: to catch in mid-air
    bg: хващам във въздуха
    de: im Flug fangen
    fr: attraper au vol
    it: prendere al volo
    pt: pegar no ar
    ru: поймать на лету
