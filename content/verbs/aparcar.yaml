infinitive: aparcar
rank: 311
publishedAt: 2026-12-14
image: [automobile mirrored, p-button]
english: [park, parks, parked, parked, parking]
meanings:
  en: [to park, to shelve (a plan)]
  bg: [паркирам, отлагам]
  de: [parken, zurückstellen]
  fr: [garer, se garer, mettre de côté]
  it: [parcheggiare, accantonare]
  pt: [estacionar, deixar de lado]
  ru: [парковать, парковаться, откладывать]
synonyms: [estacionar]
examples:
  - form: present el
    es: El vecino siempre _aparca_ delante de mi garaje.
    en: My neighbour always parks in front of my garage.
    bg: Съседът винаги паркира пред гаража ми.
    de: Der Nachbar parkt immer vor meiner Garage.
    fr: Le voisin se gare toujours devant mon garage.
    it: Il vicino parcheggia sempre davanti al mio garage.
    pt: O vizinho sempre estaciona na frente da minha garagem.
    ru: Сосед всегда паркуется перед моим гаражом.
  - form: preterite tu
    es: ¿Recuerdas en qué planta _aparcaste_?
    en: Do you remember which level you parked on?
    bg: Помниш ли на кое ниво паркира?
    de: Weißt du noch, auf welcher Ebene du geparkt hast?
    fr: Tu te souviens à quel étage tu t’es garé ?
    it: Ti ricordi a che piano hai parcheggiato?
    pt: Você lembra em que andar estacionou?
    ru: Ты помнишь, на каком этаже припарковался?
  - form: presentProgressive yo
    es: Ya subo, que _estoy aparcando_.
    en: I’ll be right up, I’m just parking.
    bg: Ей сега се качвам, паркирам.
    de: Ich komme gleich hoch, ich parke gerade ein.
    fr: Je monte tout de suite, je suis en train de me garer.
    it: Salgo subito, sto parcheggiando.
    pt: Já subo, estou estacionando.
    ru: Сейчас поднимусь, я паркуюсь.
phrases:
  - es: aparcar en doble fila
    en: to double-park
    bg: паркирам на втори ред
    de: in zweiter Reihe parken
    fr: se garer en double file
    it: parcheggiare in doppia fila
    pt: estacionar em fila dupla
    ru: парковаться вторым рядом
