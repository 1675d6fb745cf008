infinitive: devolver
rank: 325
publishedAt: 2026-12-14
image: [books, right-arrow-curving-left]
english: [give back, gives back, gave back, given back, giving back]
meanings:
  en: [to give back, to return, to refund]
  bg: [връщам]
  de: [zurückgeben, erstatten]
  fr: [rendre, rembourser]
  it: [restituire, rimborsare]
  pt: [devolver]
  ru: [возвращать]
synonyms: [restituir, reembolsar]
examples:
  - form: present yo
    es: Mañana te _devuelvo_ los veinte euros.
    en: I’ll give you back the twenty euros tomorrow.
    bg: Утре ще ти върна двайсетте евро.
    de: Morgen gebe ich dir die zwanzig Euro zurück.
    fr: Je te rends les vingt euros demain.
    it: Domani ti restituisco i venti euro.
    pt: Amanhã devolvo os vinte euros para você.
    ru: Завтра я верну тебе двадцать евро.
  - form: preterite el
    es: Sara _devolvió_ el vestido porque le quedaba grande.
    en: Sara returned the dress because it was too big for her.
    bg: Сара върна роклята, защото ѝ беше голяма.
    de: Sara gab das Kleid zurück, weil es ihr zu groß war.
    fr: Sara a rendu la robe parce qu’elle était trop grande.
    it: Sara ha restituito il vestito perché le stava grande.
    pt: Sara devolveu o vestido porque ficou grande nela.
    ru: Сара вернула платье, потому что оно было ей велико.
  - form: presentPerfect vosotros
    es: ¿_Habéis devuelto_ los libros a la biblioteca?
    en: Have you all returned the books to the library?
    bg: Върнахте ли книгите в библиотеката?
    de: Habt ihr die Bücher in die Bibliothek zurückgebracht?
    fr: Avez-vous rendu les livres à la bibliothèque ?
    it: Avete restituito i libri alla biblioteca?
    pt: Vocês devolveram os livros à biblioteca?
    ru: Вы вернули книги в библиотеку?
phrases:
  - es: devolver la llamada
    en: to call back
    bg: връщам обаждане
    de: zurückrufen
    fr: rappeler
    it: richiamare
    pt: retornar a ligação
    ru: перезванивать
