infinitive: consumir
rank: 422
publishedAt: 2026-12-14
image: [low-battery, electric-plug]
english: [consume, consumes, consumed, consumed, consuming]
meanings:
  en: [to consume, to use up]
  bg: [консумирам, изразходвам]
  de: [verbrauchen, konsumieren]
  fr: [consommer]
  it: [consumare]
  pt: [consumir]
  ru: [потреблять, расходовать]
reflexive: consumirse
synonyms: [gastar, tomar]
antonyms: [ahorrar, producir]
examples:
  - form: present ellos
    es: Estas bombillas _consumen_ muy poca electricidad.
    en: These bulbs use very little electricity.
    bg: Тези крушки консумират много малко ток.
    de: Diese Glühbirnen verbrauchen sehr wenig Strom.
    fr: Ces ampoules consomment très peu d’électricité.
    it: Queste lampadine consumano pochissima elettricità.
    pt: Estas lâmpadas consomem muito pouca eletricidade.
    ru: Эти лампочки потребляют очень мало электричества.
  - form: preterite nosotros
    es: El invierno pasado _consumimos_ menos gas.
    en: We used less gas last winter.
    bg: Миналата зима изразходвахме по-малко газ.
    de: Letzten Winter haben wir weniger Gas verbraucht.
    fr: L’hiver dernier, nous avons consommé moins de gaz.
    it: Lo scorso inverno abbiamo consumato meno gas.
    pt: No inverno passado consumimos menos gás.
    ru: Прошлой зимой мы израсходовали меньше газа.
  - form: presentPerfect tu
    es: Ya _has consumido_ todos los datos de tu tarifa.
    en: You’ve already used up all the data on your plan.
    bg: Вече си изразходвал всички мобилни данни от плана си.
    de: Du hast schon dein ganzes Datenvolumen verbraucht.
    fr: Tu as déjà consommé toutes les données de ton forfait.
    it: Hai già consumato tutti i dati del tuo piano.
    pt: Você já consumiu todos os dados do seu plano.
    ru: Ты уже израсходовал весь трафик по своему тарифу.
phrases:
  - es: consumir preferentemente antes de
    en: best before
    bg: най-добър до
    de: mindestens haltbar bis
    fr: à consommer de préférence avant
    it: da consumarsi preferibilmente entro
    pt: consumir de preferência antes de
    ru: годен до
