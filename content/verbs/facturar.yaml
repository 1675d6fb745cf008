infinitive: facturar
rank: 604
publishedAt: 2026-12-14
image: [baggage-claim, ticket]
english: [check in, checks in, checked in, checked in, checking in]
meanings:
  en: [to check in (luggage), to invoice, to have a turnover of]
  bg: [чекирам (багаж), фактурирам, имам оборот]
  de: [aufgeben (Gepäck), in Rechnung stellen, umsetzen]
  fr: [enregistrer (des bagages), facturer, réaliser un chiffre d’affaires]
  it: [imbarcare (i bagagli), fatturare]
  pt: [despachar (bagagem), faturar]
  ru: [сдавать (в багаж), выставлять счёт, иметь оборот]
examples:
  - form: present el
    es: La empresa _factura_ dos millones al año.
    en: The company turns over two million a year.
    bg: Фирмата има оборот от два милиона годишно.
    de: Die Firma setzt zwei Millionen im Jahr um.
    fr: L’entreprise réalise deux millions de chiffre d’affaires par an.
    it: L’azienda fattura due milioni all’anno.
    pt: A empresa fatura dois milhões por ano.
    ru: Оборот компании составляет два миллиона в год.
  - form: preterite yo
    es: _Facturé_ la maleta y fui a desayunar.
    en: I checked in my suitcase and went for breakfast.
    bg: Чекирах куфара и отидох да закуся.
    de: Ich gab den Koffer auf und ging frühstücken.
    fr: J’ai enregistré ma valise et je suis allé prendre le petit-déjeuner.
    it: Ho imbarcato la valigia e sono andato a fare colazione.
    pt: Despachei a mala e fui tomar café da manhã.
    ru: Я сдал чемодан в багаж и пошёл завтракать.
  - form: nearFuture vosotros
    es: ¿_Vais a facturar_ o solo lleváis mochilas?
    en: Are you all going to check in bags or do you only have rucksacks?
    bg: Ще чекирате ли багаж, или носите само раници?
    de: Gebt ihr Gepäck auf, oder habt ihr nur Rucksäcke dabei?
    fr: Vous allez enregistrer des bagages ou vous n’avez que des sacs à dos ?
    it: Imbarcherete dei bagagli o avete solo gli zaini?
    pt: Vocês vão despachar bagagem ou só levam mochilas?
    ru: Вы будете сдавать багаж или у вас только рюкзаки?
phrases:
  - es: facturar el equipaje
    en: to check in one’s luggage
    bg: чекирам багажа
    de: das Gepäck aufgeben
    fr: enregistrer ses bagages
    it: imbarcare i bagagli
    pt: despachar a bagagem
    ru: сдавать багаж
