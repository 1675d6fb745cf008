infinitive: bajar
rank: 153
publishedAt: 2026-12-14
image: [ladder, down-arrow]
english: [go down, goes down, went down, gone down, going down]
meanings:
  en: [to go down, to lower, to get off (a vehicle)]
  bg: [слизам, свалям, намалявам]
  de: [hinuntergehen, senken, aussteigen]
  fr: [descendre, baisser]
  it: [scendere, abbassare]
  pt: [descer, baixar, abaixar]
  ru: [спускаться, снижать, опускать]
reflexive: bajarse
synonyms: [descender, reducir]
antonyms: [subir]
examples:
  - form: present nosotros
    es: Cada mañana _bajamos_ andando a la playa.
    en: Every morning we walk down to the beach.
    bg: Всяка сутрин слизаме пеша до плажа.
    de: Jeden Morgen gehen wir zu Fuß zum Strand hinunter.
    fr: Chaque matin, nous descendons à la plage à pied.
    it: Ogni mattina scendiamo in spiaggia a piedi.
    pt: Toda manhã descemos a pé para a praia.
    ru: Каждое утро мы спускаемся на пляж пешком.
  - form: preterite ellos
    es: Anoche las temperaturas _bajaron_ diez grados.
    en: Temperatures dropped by ten degrees last night.
    bg: Снощи температурите паднаха с десет градуса.
    de: Letzte Nacht sind die Temperaturen um zehn Grad gesunken.
    fr: La nuit dernière, les températures ont baissé de dix degrés.
    it: La notte scorsa le temperature sono scese di dieci gradi.
    pt: Ontem à noite as temperaturas caíram dez graus.
    ru: Прошлой ночью температура упала на десять градусов.
  - form: imperative tu
    es: _Baja_ la música, que el bebé duerme.
    en: Turn the music down, the baby’s asleep.
    bg: Намали музиката, бебето спи.
    de: Mach die Musik leiser, das Baby schläft.
    fr: Baisse la musique, le bébé dort.
    it: Abbassa la musica, il bambino dorme.
    pt: Abaixe a música, o bebê está dormindo.
    ru: Сделай музыку потише, малыш спит.
phrases:
  - es: bajar la guardia
    en: to let one’s guard down
    bg: свалям гарда
    de: unachtsam werden
    fr: baisser la garde
    it: abbassare la guardia
    pt: baixar a guarda
    ru: терять бдительность
