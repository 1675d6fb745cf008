infinitive: regar
rank: 344
publishedAt: 2026-12-14
image: [potted-plant, sweat-droplets]
english: [water, waters, watered, watered, watering]
meanings:
  en: [to water, to irrigate]
  bg: [поливам, напоявам]
  de: [gießen (Pflanzen), bewässern]
  fr: [arroser, irriguer]
  it: [annaffiare, irrigare]
  pt: [regar, irrigar]
  ru: [поливать, орошать]
synonyms: [irrigar]
examples:
  - form: present el
    es: Mi vecina _riega_ los geranios al anochecer.
    en: My neighbour waters her geraniums at dusk.
    bg: Съседката ми полива мушкатото привечер.
    de: Meine Nachbarin gießt die Geranien in der Abenddämmerung.
    fr: Ma voisine arrose ses géraniums à la tombée de la nuit.
    it: La mia vicina annaffia i gerani all’imbrunire.
    pt: Minha vizinha rega os gerânios ao anoitecer.
    ru: Моя соседка поливает герань в сумерках.
  - form: preterite yo
    es: _Regué_ demasiado el cactus y se pudrió.
    en: I watered the cactus too much and it rotted.
    bg: Полях кактуса прекалено много и той изгни.
    de: Ich habe den Kaktus zu viel gegossen, und er ist verfault.
    fr: J’ai trop arrosé le cactus et il a pourri.
    it: Ho annaffiato troppo il cactus ed è marcito.
    pt: Reguei demais o cacto e ele apodreceu.
    ru: Я слишком сильно полил кактус, и он сгнил.
  - form: presentPerfect vosotros
    es: ¿_Habéis regado_ el huerto esta semana?
    en: Have you all watered the vegetable garden this week?
    bg: Поливали ли сте зеленчуковата градина тази седмица?
    de: Habt ihr diese Woche den Gemüsegarten gegossen?
    fr: Vous avez arrosé le potager cette semaine ?
    it: Avete annaffiato l’orto questa settimana?
    pt: Vocês regaram a horta esta semana?
    ru: Вы поливали огород на этой неделе?
phrases:
  - es: regar las plantas
    en: to water the plants
    bg: поливам цветята
    de: die Pflanzen gießen
    fr: arroser les plantes
    it: annaffiare le piante
    pt: regar as plantas
    ru: поливать растения
