infinitive: volar
rank: 358
publishedAt: 2026-12-14
image: [eagle, cloud]
english: [fly, flies, flew, flown, flying]
meanings:
  en: [to fly, to blow up]
  bg: [летя, взривявам]
  de: [fliegen, sprengen]
  fr: [voler (dans les airs), faire sauter]
  it: [volare, far saltare]
  pt: [voar, explodir]
  ru: [летать, лететь, взрывать]
examples:
  - form: present ellos
    es: Las golondrinas _vuelan_ bajo antes de la tormenta.
    en: Swallows fly low before a storm.
    bg: Лястовиците летят ниско преди буря.
    de: Vor dem Gewitter fliegen die Schwalben tief.
    fr: Les hirondelles volent bas avant l’orage.
    it: Le rondini volano basso prima del temporale.
    pt: As andorinhas voam baixo antes da tempestade.
    ru: Перед грозой ласточки летают низко.
  - form: preterite nosotros
    es: El verano pasado _volamos_ en globo sobre Segovia.
    en: Last summer we flew over Segovia in a balloon.
    bg: Миналото лято летяхме с балон над Сеговия.
    de: Letzten Sommer sind wir im Ballon über Segovia geflogen.
    fr: L’été dernier, nous avons survolé Ségovie en montgolfière.
    it: L’estate scorsa abbiamo volato in mongolfiera sopra Segovia.
    pt: No verão passado, voamos de balão sobre Segóvia.
    ru: Прошлым летом мы летали на воздушном шаре над Сеговией.
  - form: presentPerfect tu
    es: ¿_Has volado_ alguna vez en helicóptero?
    en: Have you ever flown in a helicopter?
    bg: Летял ли си някога с хеликоптер?
    de: Bist du schon einmal mit einem Hubschrauber geflogen?
    fr: As-tu déjà volé en hélicoptère ?
    it: Hai mai volato in elicottero?
    pt: Você já voou de helicóptero?
    ru: Ты когда-нибудь летал на вертолёте?
phrases:
  - es: el tiempo vuela
    en: time flies
    bg: времето лети
    de: die Zeit vergeht wie im Flug
    fr: le temps file
    it: il tempo vola
    pt: o tempo voa
    ru: время летит
