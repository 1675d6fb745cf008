infinitive: reciclar
rank: 515
publishedAt: 2027-04-05
image: [recycling-symbol, beverage-box]
english: [recycle, recycles, recycled, recycled, recycling]
meanings:
  en: [to recycle]
  bg: [рециклирам]
  de: [recyceln, wiederverwerten]
  fr: [recycler]
  it: [riciclare]
  pt: [reciclar]
  ru: [перерабатывать, сдавать на переработку]
reflexive: reciclarse
synonyms: [reutilizar]
antonyms: [desechar]
examples:
  - form: present vosotros
    es: ¿_Recicláis_ el papel en vuestra oficina?
    en: Do you recycle paper in your office?
    bg: Рециклирате ли хартията във вашия офис?
    de: Recycelt ihr in eurem Büro das Papier?
    fr: Vous recyclez le papier au bureau ?
    it: Riciclate la carta nel vostro ufficio?
    pt: Vocês reciclam o papel no escritório?
    ru: Вы в офисе сдаёте бумагу на переработку?
  - form: preterite el
    es: La ciudad _recicló_ más vidrio el año pasado.
    en: The city recycled more glass last year.
    bg: Миналата година градът рециклира повече стъкло.
    de: Die Stadt hat letztes Jahr mehr Glas recycelt.
    fr: La ville a recyclé davantage de verre l’an dernier.
    it: L’anno scorso la città ha riciclato più vetro.
    pt: A cidade reciclou mais vidro no ano passado.
    ru: В прошлом году город переработал больше стекла.
  - form: imperfectSubjunctive nosotros
    es: Si todos _recicláramos_, habría menos basura.
    en: If we all recycled, there would be less rubbish.
    bg: Ако всички рециклирахме, щеше да има по-малко боклук.
    de: Wenn wir alle recyceln würden, gäbe es weniger Müll.
    fr: Si nous recyclions tous, il y aurait moins de déchets.
    it: Se riciclassimo tutti, ci sarebbero meno rifiuti.
    pt: Se todos nós reciclássemos, haveria menos lixo.
    ru: Если бы мы все сдавали отходы на переработку, мусора было бы меньше.
phrases:
  - es: reciclar envases
    en: to recycle packaging
    bg: рециклирам опаковки
    de: Verpackungen recyceln
    fr: recycler les emballages
    it: riciclare gli imballaggi
    pt: reciclar embalagens
    ru: перерабатывать упаковку
