infinitive: soportar
rank: 439
publishedAt: 2027-02-08
image: [persevering-face, drum]
english: [endure, endures, endured, endured, enduring]
meanings:
  en: [to endure, to put up with, to bear (weight)]
  bg: [понасям, търпя, издържам]
  de: [ertragen, aushalten, tragen]
  fr: [supporter]
  it: [sopportare, reggere]
  pt: [suportar, aguentar]
  ru: [терпеть, выносить, выдерживать]
synonyms: [aguantar, tolerar, resistir]
examples:
  - form: present yo
    es: No _soporto_ el olor a tabaco.
    en: I can’t stand the smell of tobacco.
    bg: Не понасям миризмата на цигари.
    de: Ich ertrage den Geruch von Tabak nicht.
    fr: Je ne supporte pas l’odeur du tabac.
    it: Non sopporto l’odore del tabacco.
    pt: Não suporto cheiro de cigarro.
    ru: Я не выношу запаха табака.
  - form: preterite el
    es: La estantería no _soportó_ el peso de los libros.
    en: The shelves couldn’t bear the weight of the books.
    bg: Етажерката не издържа тежестта на книгите.
    de: Das Regal hielt das Gewicht der Bücher nicht aus.
    fr: L’étagère n’a pas supporté le poids des livres.
    it: Lo scaffale non ha retto il peso dei libri.
    pt: A estante não suportou o peso dos livros.
    ru: Стеллаж не выдержал веса книг.
  - form: conditional tu
    es: Tú no _soportarías_ un invierno en Burgos.
    en: You wouldn’t be able to endure a winter in Burgos.
    bg: Ти не би издържал една зима в Бургос.
    de: Du würdest keinen Winter in Burgos aushalten.
    fr: Toi, tu ne supporterais pas un hiver à Burgos.
    it: Tu non sopporteresti un inverno a Burgos.
    pt: Você não suportaria um inverno em Burgos.
    ru: Ты бы не выдержал зимы в Бургосе.
phrases:
  - es: soportar el dolor
    en: to bear the pain
    bg: понасям болката
    de: den Schmerz ertragen
    fr: supporter la douleur
    it: sopportare il dolore
    pt: suportar a dor
    ru: терпеть боль
