infinitive: llevar
rank: 19
publishedAt: 2026-12-14
image: [person-walking, backpack]
english: [carry, carries, carried, carried, carrying]
meanings:
  en: [to carry, to take, to wear]
  bg: [нося, водя, карам]
  de: [tragen, bringen, mitnehmen]
  fr: [porter, emmener, emporter]
  it: [portare, indossare]
  pt: [levar, carregar, usar (roupa)]
  ru: [нести, везти, носить (одежду)]
reflexive: llevarse
synonyms: [transportar]
antonyms: [traer]
examples:
  - form: present tu
    es: ¿Qué _llevas_ en esa mochila tan grande?
    en: What are you carrying in that huge rucksack?
    bg: Какво носиш в тази огромна раница?
    de: Was trägst du denn in diesem riesigen Rucksack?
    fr: Qu’est-ce que tu transportes dans ce gros sac à dos ?
    it: Che cosa porti in quello zaino così grande?
    pt: O que você leva nessa mochila tão grande?
    ru: Что ты несёшь в таком большом рюкзаке?
  - form: preterite nosotros
    es: El sábado _llevamos_ a los niños al circo.
    en: On Saturday we took the children to the circus.
    bg: В събота заведохме децата на цирк.
    de: Am Samstag sind wir mit den Kindern in den Zirkus gegangen.
    fr: Samedi, nous avons emmené les enfants au cirque.
    it: Sabato abbiamo portato i bambini al circo.
    pt: No sábado, levamos as crianças ao circo.
    ru: В субботу мы сводили детей в цирк.
  - form: imperfect el
    es: Mi abuelo siempre _llevaba_ boina.
    en: My grandfather always wore a beret.
    bg: Дядо ми винаги носеше барета.
    de: Mein Großvater trug immer eine Baskenmütze.
    fr: Mon grand-père portait toujours un béret.
    it: Mio nonno portava sempre il basco.
    pt: Meu avô sempre usava boina.
    ru: Мой дедушка всегда носил берет.
  - form: future yo
    es: _Llevaré_ una tortilla a la fiesta.
    en: I will take an omelette to the party.
    bg: Ще занеса тортиля на партито.
    de: Ich werde eine Tortilla zur Party mitbringen.
    fr: J’apporterai une tortilla à la fête.
    it: Porterò una tortilla alla festa.
    pt: Vou levar uma tortilha para a festa.
    ru: Я принесу на вечеринку тортилью.
  - form: presentProgressive ellos
    es: Los vecinos _están llevando_ cajas al trastero.
    en: The neighbours are carrying boxes to the storeroom.
    bg: Съседите носят кашони към килера.
    de: Die Nachbarn tragen gerade Kisten in den Abstellraum.
    fr: Les voisins sont en train de porter des cartons au débarras.
    it: I vicini stanno portando degli scatoloni nel ripostiglio.
    pt: Os vizinhos estão levando caixas para o depósito.
    ru: Соседи несут коробки в кладовку.
  - form: presentSubjunctive vosotros
    es: Conviene que _llevéis_ agua y algo de abrigo.
    en: You should all take water and something warm to wear.
    bg: Добре е да си носите вода и топла дреха.
    de: Ihr solltet Wasser und etwas Warmes zum Anziehen mitnehmen.
    fr: Il vaut mieux que vous emportiez de l’eau et un vêtement chaud.
    it: Conviene che portiate acqua e qualcosa per coprirvi.
    pt: É bom que vocês levem água e um agasalho.
    ru: Вам стоит взять с собой воду и что-нибудь тёплое.
phrases:
  - es: llevar a cabo
    en: to carry out
    bg: осъществявам
    de: durchführen
    fr: mener à bien
    it: portare a termine
    pt: levar a cabo
    ru: осуществлять
  - es: para llevar
    en: to take away
    bg: за вкъщи
    de: zum Mitnehmen
    fr: à emporter
    it: da asporto
    pt: para viagem
    ru: навынос, с собой
