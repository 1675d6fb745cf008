infinitive: empujar
rank: 508
publishedAt: 2026-12-14
image: [rightwards-pushing-hand, shopping-cart]
english: [push, pushes, pushed, pushed, pushing]
meanings:
  en: [to push]
  bg: [бутам, блъскам]
  de: [schieben, stoßen, drücken]
  fr: [pousser]
  it: [spingere]
  pt: [empurrar]
  ru: [толкать]
synonyms: [impulsar]
antonyms: [tirar]
examples:
  - form: present el
    es: El viento _empuja_ las nubes hacia el mar.
    en: The wind is pushing the clouds out to sea.
    bg: Вятърът тласка облаците към морето.
    de: Der Wind treibt die Wolken zum Meer.
    fr: Le vent pousse les nuages vers la mer.
    it: Il vento spinge le nuvole verso il mare.
    pt: O vento empurra as nuvens para o mar.
    ru: Ветер гонит облака к морю.
  - form: preterite nosotros
    es: Ayer _empujamos_ el coche hasta la gasolinera.
    en: Yesterday we pushed the car to the petrol station.
    bg: Вчера бутахме колата до бензиностанцията.
    de: Gestern haben wir das Auto bis zur Tankstelle geschoben.
    fr: Hier, nous avons poussé la voiture jusqu’à la station-service.
    it: Ieri abbiamo spinto la macchina fino al distributore.
    pt: Ontem empurramos o carro até o posto.
    ru: Вчера мы толкали машину до заправки.
  - form: negativeImperative vosotros
    es: ¡_No empujéis_, que cabemos todos!
    en: Don’t push, there’s room for us all!
    bg: Не се блъскайте, има място за всички ни!
    de: Drängelt nicht, wir passen alle rein!
    fr: Ne poussez pas, il y a de la place pour nous tous !
    it: Non spingete, ci stiamo tutti!
    pt: Não empurrem, cabe todo mundo!
    ru: Не толкайтесь, мы все поместимся!
phrases:
  - es: empujar a alguien a hacer algo
    en: to push someone into doing something
    bg: подтиквам някого да направи нещо
    de: jemanden zu etwas drängen
    fr: pousser quelqu’un à faire quelque chose
    it: spingere qualcuno a fare qualcosa
    pt: levar alguém a fazer algo
    ru: подталкивать кого-то к чему-то
