infinitive: contener
rank: 296
publishedAt: 2026-12-14
image: [jar, blueberries]
english: [contain, contains, contained, contained, containing]
englishSubject: it
meanings:
  en: [to contain, to hold back]
  bg: [съдържам, сдържам]
  de: [enthalten, zurückhalten]
  fr: [contenir, retenir]
  it: [contenere, trattenere]
  pt: [conter]
  ru: [содержать, сдерживать]
reflexive: contenerse
synonyms: [incluir, reprimir]
examples:
  - form: present el
    es: ¿Esta salsa _contiene_ frutos secos?
    en: Does this sauce contain nuts?
    bg: Този сос съдържа ли ядки?
    de: Enthält diese Soße Nüsse?
    fr: Cette sauce contient-elle des fruits à coque ?
    it: Questa salsa contiene frutta a guscio?
    pt: Este molho contém castanhas ou nozes?
    ru: В этом соусе есть орехи?
  - form: preterite yo
    es: _Contuve_ las lágrimas hasta llegar a casa.
    en: I held back my tears until I got home.
    bg: Сдържах сълзите си, докато не се прибрах.
    de: Ich hielt die Tränen zurück, bis ich zu Hause war.
    fr: J’ai retenu mes larmes jusqu’à la maison.
    it: Ho trattenuto le lacrime fino a casa.
    pt: Contive as lágrimas até chegar em casa.
    ru: Я сдерживала слёзы, пока не пришла домой.
  - form: imperfect ellos
    es: Las cajas _contenían_ cartas y fotos antiguas.
    en: The boxes contained letters and old photos.
    bg: Кутиите съдържаха писма и стари снимки.
    de: Die Kisten enthielten Briefe und alte Fotos.
    fr: Les boîtes contenaient des lettres et de vieilles photos.
    it: Le scatole contenevano lettere e vecchie foto.
    pt: As caixas continham cartas e fotos antigas.
    ru: В коробках лежали письма и старые фотографии.
phrases:
  - es: contener la respiración
    en: to hold one’s breath
    bg: задържам дъха си
    de: den Atem anhalten
    fr: retenir son souffle
    it: trattenere il respiro
    pt: prender a respiração
    ru: задержать дыхание
