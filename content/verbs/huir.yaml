infinitive: huir
rank: 406
publishedAt: 2026-12-14
image: [person-running, t-rex]
english: [flee, flees, fled, fled, fleeing]
meanings:
  en: [to flee, to run away]
  bg: [бягам (от опасност), спасявам се с бягство]
  de: [fliehen, flüchten]
  fr: [fuir, s’enfuir]
  it: [fuggire, scappare]
  pt: [fugir]
  ru: [убегать, спасаться бегством]
synonyms: [escapar, fugarse]
antonyms: [enfrentarse]
examples:
  - form: present yo
    es: En agosto _huyo_ del calor de Madrid.
    en: In August I flee the heat of Madrid.
    bg: През август бягам от жегата в Мадрид.
    de: Im August fliehe ich vor der Hitze Madrids.
    fr: En août, je fuis la chaleur de Madrid.
    it: Ad agosto fuggo dal caldo di Madrid.
    pt: Em agosto, fujo do calor de Madri.
    ru: В августе я сбегаю от мадридской жары.
  - form: preterite ellos
    es: Los atracadores _huyeron_ en una moto robada.
    en: The robbers fled on a stolen motorbike.
    bg: Обирджиите избягаха с откраднат мотор.
    de: Die Räuber flohen auf einem gestohlenen Motorrad.
    fr: Les braqueurs se sont enfuis sur une moto volée.
    it: I rapinatori sono fuggiti su una moto rubata.
    pt: Os assaltantes fugiram em uma moto roubada.
    ru: Грабители скрылись на угнанном мотоцикле.
  - form: presentProgressive tu
    es: ¿De quién _estás huyendo_ con tanta prisa?
    en: Who are you running away from in such a hurry?
    bg: От кого бягаш толкова бързо?
    de: Vor wem fliehst du denn so eilig?
    fr: Qui fuis-tu avec tant de hâte ?
    it: Da chi stai scappando così di fretta?
    pt: De quem você está fugindo com tanta pressa?
    ru: От кого ты так спешно убегаешь?
phrases:
  - es: huir como de la peste
    en: to avoid like the plague
    bg: бягам като от чума
    de: meiden wie die Pest
    fr: fuir comme la peste
    it: evitare come la peste
    pt: fugir como o diabo da cruz
    ru: бежать как от чумы
