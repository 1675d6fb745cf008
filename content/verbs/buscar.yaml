infinitive: buscar
rank: 38
publishedAt: 2026-12-14
image: [magnifying-glass-tilted-right, footprints]
english: [look for, looks for, looked for, looked for, looking for]
meanings:
  en: [to look for, to search]
  bg: [търся]
  de: [suchen]
  fr: [chercher]
  it: [cercare]
  pt: [procurar, buscar]
  ru: [искать]
antonyms: [encontrar]
examples:
  - form: present yo
    es: _Busco_ un piso cerca del centro.
    en: I’m looking for a flat near the centre.
    bg: Търся апартамент близо до центъра.
    de: Ich suche eine Wohnung in Zentrumsnähe.
    fr: Je cherche un appartement près du centre.
    it: Cerco un appartamento vicino al centro.
    pt: Procuro um apartamento perto do centro.
    ru: Я ищу квартиру недалеко от центра.
  - form: preterite ellos
    es: Los niños _buscaron_ al perro por todo el barrio.
    en: The children looked for the dog all over the neighbourhood.
    bg: Децата търсиха кучето из целия квартал.
    de: Die Kinder suchten den Hund im ganzen Viertel.
    fr: Les enfants ont cherché le chien dans tout le quartier.
    it: I bambini hanno cercato il cane in tutto il quartiere.
    pt: As crianças procuraram o cachorro pelo bairro todo.
    ru: Дети искали собаку по всему району.
  - form: imperfect tu
    es: ¿Es este el libro que _buscabas_?
    en: Is this the book you were looking for?
    bg: Това ли е книгата, която търсеше?
    de: Ist das das Buch, das du gesucht hast?
    fr: C’est le livre que tu cherchais ?
    it: È questo il libro che cercavi?
    pt: É este o livro que você procurava?
    ru: Это та книга, которую ты искал?
  - form: future nosotros
    es: Si está cerrado, _buscaremos_ otro restaurante.
    en: If it’s closed, we’ll look for another restaurant.
    bg: Ако е затворено, ще потърсим друг ресторант.
    de: Wenn es geschlossen ist, suchen wir ein anderes Restaurant.
    fr: Si c’est fermé, nous chercherons un autre restaurant.
    it: Se è chiuso, cercheremo un altro ristorante.
    pt: Se estiver fechado, vamos procurar outro restaurante.
    ru: Если там закрыто, мы поищем другой ресторан.
  - form: presentProgressive el
    es: El abuelo _está buscando_ sus gafas otra vez.
    en: Grandad is looking for his glasses again.
    bg: Дядо пак си търси очилата.
    de: Opa sucht schon wieder seine Brille.
    fr: Papi est encore en train de chercher ses lunettes.
    it: Il nonno sta di nuovo cercando gli occhiali.
    pt: O vovô está procurando os óculos de novo.
    ru: Дедушка опять ищет свои очки.
  - form: presentSubjunctive vosotros
    es: Quiero que _busquéis_ estas palabras en el diccionario.
    en: I want you all to look these words up in the dictionary.
    bg: Искам да потърсите тези думи в речника.
    de: Ich möchte, dass ihr diese Wörter im Wörterbuch nachschlagt.
    fr: Je veux que vous cherchiez ces mots dans le dictionnaire.
    it: Voglio che cerchiate queste parole nel dizionario.
    pt: Quero que vocês procurem estas palavras no dicionário.
    ru: Я хочу, чтобы вы нашли эти слова в словаре.
phrases:
  - es: buscar trabajo
    en: to look for a job
    bg: търся работа
    de: Arbeit suchen
    fr: chercher du travail
    it: cercare lavoro
    pt: procurar emprego
    ru: искать работу
  - es: buscar una aguja en un pajar
    en: to look for a needle in a haystack
    bg: търся игла в купа сено
    de: die Nadel im Heuhaufen suchen
    fr: chercher une aiguille dans une botte de foin
    it: cercare un ago in un pagliaio
    pt: procurar agulha no palheiro
    ru: искать иголку в стоге сена
