infinitive: lavar
rank: 526
publishedAt: 2026-12-14
image: [t-shirt, bubbles]
english: [wash, washes, washed, washed, washing]
meanings:
  en: [to wash]
  bg: [мия, пера]
  de: [waschen, spülen]
  fr: [laver]
  it: [lavare]
  pt: [lavar]
  ru: [мыть, стирать]
reflexive: lavarse
synonyms: [limpiar, fregar]
antonyms: [ensuciar, manchar]
examples:
  - form: present nosotros
    es: En casa _lavamos_ las sábanas cada semana.
    en: At home we wash the sheets every week.
    bg: Вкъщи перем чаршафите всяка седмица.
    de: Zu Hause waschen wir die Bettlaken jede Woche.
    fr: À la maison, nous lavons les draps chaque semaine.
    it: A casa laviamo le lenzuola ogni settimana.
    pt: Em casa lavamos os lençóis toda semana.
    ru: Дома мы стираем простыни каждую неделю.
  - form: preterite yo
    es: _Lavé_ el coche y al día siguiente llovió.
    en: I washed the car and the next day it rained.
    bg: Измих колата и на следващия ден заваля.
    de: Ich habe das Auto gewaschen, und am nächsten Tag hat es geregnet.
    fr: J’ai lavé la voiture et le lendemain il a plu.
    it: Ho lavato la macchina e il giorno dopo è piovuto.
    pt: Lavei o carro e no dia seguinte choveu.
    ru: Я помыл машину, а на следующий день пошёл дождь.
  - form: imperative tu
    es: _Lava_ bien la lechuga antes de cortarla.
    en: Wash the lettuce well before you cut it.
    bg: Измий добре марулята, преди да я нарежеш.
    de: Wasch den Salat gut, bevor du ihn schneidest.
    fr: Lave bien la laitue avant de la couper.
    it: Lava bene la lattuga prima di tagliarla.
    pt: Lave bem a alface antes de cortar.
    ru: Хорошо вымой салат, прежде чем резать.
phrases:
  - es: lavar a mano
    en: to wash by hand
    bg: пера на ръка
    de: von Hand waschen
    fr: laver à la main
    it: lavare a mano
    pt: lavar à mão
    ru: стирать вручную
