infinitive: comparar
rank: 476
publishedAt: 2026-12-14
image: [green-apple, pear]
english: [compare, compares, compared, compared, comparing]
meanings:
  en: [to compare]
  bg: [сравнявам]
  de: [vergleichen]
  fr: [comparer]
  it: [confrontare, paragonare]
  pt: [comparar]
  ru: [сравнивать]
reflexive: compararse
synonyms: [contrastar, cotejar]
examples:
  - form: present tu
    es: ¿Por qué siempre me _comparas_ con mi hermana?
    en: Why do you always compare me with my sister?
    bg: Защо винаги ме сравняваш със сестра ми?
    de: Warum vergleichst du mich immer mit meiner Schwester?
    fr: Pourquoi me compares-tu toujours à ma sœur ?
    it: Perché mi paragoni sempre a mia sorella?
    pt: Por que você sempre me compara com a minha irmã?
    ru: Почему ты всё время сравниваешь меня с сестрой?
  - form: preterite el
    es: El experto _comparó_ las dos firmas.
    en: The expert compared the two signatures.
    bg: Експертът сравни двата подписа.
    de: Der Experte verglich die beiden Unterschriften.
    fr: L’expert a comparé les deux signatures.
    it: L’esperto ha confrontato le due firme.
    pt: O perito comparou as duas assinaturas.
    ru: Эксперт сравнил две подписи.
  - form: imperative vosotros
    es: _Comparad_ vuestras respuestas con las del compañero.
    en: Compare your answers with your partner’s.
    bg: Сравнете отговорите си с тези на съученика си.
    de: Vergleicht eure Antworten mit denen eures Partners.
    fr: Comparez vos réponses avec celles de votre voisin.
    it: Confrontate le vostre risposte con quelle del compagno.
    pt: Comparem suas respostas com as do colega.
    ru: Сравните свои ответы с ответами соседа.
phrases:
  - es: comparar precios
    en: to compare prices
    bg: сравнявам цени
    de: Preise vergleichen
    fr: comparer les prix
    it: confrontare i prezzi
    pt: comparar preços
    ru: сравнивать цены
