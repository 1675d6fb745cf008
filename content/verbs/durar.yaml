infinitive: durar
rank: 384
publishedAt: 2026-12-14
image: [hourglass-not-done, battery]
english: [last, lasts, lasted, lasted, lasting]
englishSubject: it
meanings:
  en: [to last]
  bg: [трая, продължавам, издържам]
  de: [dauern, halten]
  fr: [durer]
  it: [durare]
  pt: [durar]
  ru: [длиться, продолжаться, держаться]
synonyms: [prolongarse, perdurar]
examples:
  - form: present el
    es: ¿Cuánto _dura_ el vuelo a Tenerife?
    en: How long is the flight to Tenerife?
    bg: Колко трае полетът до Тенерифе?
    de: Wie lange dauert der Flug nach Teneriffa?
    fr: Combien de temps dure le vol pour Tenerife ?
    it: Quanto dura il volo per Tenerife?
    pt: Quanto tempo dura o voo para Tenerife?
    ru: Сколько длится перелёт на Тенерифе?
  - form: preterite yo
    es: Solo _duré_ un mes en aquel trabajo.
    en: I only lasted a month in that job.
    bg: Издържах само месец на онази работа.
    de: Ich habe es in dem Job nur einen Monat ausgehalten.
    fr: Je n’ai tenu qu’un mois dans ce travail.
    it: Sono durato solo un mese in quel lavoro.
    pt: Só durei um mês naquele emprego.
    ru: Я продержался на той работе всего месяц.
  - form: future ellos
    es: Las obras _durarán_ hasta finales de año.
    en: The building work will last until the end of the year.
    bg: Ремонтът ще продължи до края на годината.
    de: Die Bauarbeiten werden bis Jahresende dauern.
    fr: Les travaux dureront jusqu’à la fin de l’année.
    it: I lavori dureranno fino alla fine dell’anno.
    pt: As obras vão durar até o fim do ano.
    ru: Строительные работы продлятся до конца года.
phrases:
  - es: durar una eternidad
    en: to take for ever
    bg: трая цяла вечност
    de: eine Ewigkeit dauern
    fr: durer une éternité
    it: durare un’eternità
    pt: durar uma eternidade
    ru: длиться целую вечность
