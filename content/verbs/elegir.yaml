infinitive: elegir
rank: 129
publishedAt: 2026-12-14
image: [ballot-box-with-ballot, index-pointing-up]
english: [choose, chooses, chose, chosen, choosing]
meanings:
  en: [to choose, to elect]
  bg: [избирам]
  de: [wählen, aussuchen]
  fr: [choisir, élire]
  it: [scegliere, eleggere]
  pt: [escolher, eleger]
  ru: [выбирать, избирать]
synonyms: [escoger, seleccionar]
antonyms: [descartar]
examples:
  - form: present yo
    es: Esta noche _elijo_ yo la película.
    en: I’m choosing the film tonight.
    bg: Тази вечер аз избирам филма.
    de: Heute Abend suche ich den Film aus.
    fr: Ce soir, c’est moi qui choisis le film.
    it: Stasera il film lo scelgo io.
    pt: Hoje à noite eu escolho o filme.
    ru: Сегодня вечером фильм выбираю я.
  - form: preterite ellos
    es: Sus compañeros la _eligieron_ delegada de clase.
    en: Her classmates elected her class representative.
    bg: Съучениците ѝ я избраха за отговорник на класа.
    de: Ihre Mitschüler wählten sie zur Klassensprecherin.
    fr: Ses camarades l’ont élue déléguée de classe.
    it: I compagni l’hanno eletta rappresentante di classe.
    pt: Os colegas a elegeram representante de turma.
    ru: Одноклассники выбрали её старостой.
  - form: presentPerfect vosotros
    es: ¿Ya _habéis elegido_ nombre para la niña?
    en: Have you chosen a name for the baby girl yet?
    bg: Избрахте ли вече име за момиченцето?
    de: Habt ihr schon einen Namen für die Kleine ausgesucht?
    fr: Vous avez déjà choisi un prénom pour la petite ?
    it: Avete già scelto un nome per la bambina?
    pt: Vocês já escolheram um nome para a menina?
    ru: Вы уже выбрали имя для девочки?
phrases:
  - es: elegir al azar
    en: to choose at random
    bg: избирам наслуки
    de: zufällig auswählen
    fr: choisir au hasard
    it: scegliere a caso
    pt: escolher ao acaso
    ru: выбирать наугад
