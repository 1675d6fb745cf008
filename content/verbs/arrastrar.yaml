infinitive: arrastrar
rank: 517
publishedAt: 2027-04-05
image: [tractor, wood]
english: [drag, drags, dragged, dragged, dragging]
meanings:
  en: [to drag, to sweep away]
  bg: [влача, отнасям]
  de: [schleppen, schleifen (über den Boden), mitreißen]
  fr: [traîner, emporter]
  it: [trascinare]
  pt: [arrastar]
  ru: [тащить, волочить, уносить]
reflexive: arrastrarse
synonyms: [remolcar]
antonyms: [empujar]
examples:
  - form: present ellos
    es: Los de arriba _arrastran_ muebles a todas horas.
    en: The people upstairs drag furniture around at all hours.
    bg: Съседите отгоре влачат мебели по всяко време.
    de: Die Leute von oben rücken Tag und Nacht Möbel.
    fr: Les voisins du dessus traînent des meubles à toute heure.
    it: Quelli di sopra trascinano mobili a tutte le ore.
    pt: Os vizinhos de cima arrastam móveis a toda hora.
    ru: Соседи сверху днём и ночью двигают мебель.
  - form: preterite el
    es: La corriente _arrastró_ la barca mar adentro.
    en: The current swept the boat out to sea.
    bg: Течението отнесе лодката навътре в морето.
    de: Die Strömung trieb das Boot aufs offene Meer hinaus.
    fr: Le courant a emporté la barque vers le large.
    it: La corrente ha trascinato la barca al largo.
    pt: A correnteza arrastou o barco mar adentro.
    ru: Течение унесло лодку в открытое море.
  - form: negativeImperative tu
    es: _No arrastres_ la mochila por el suelo.
    en: Don’t drag your rucksack along the ground.
    bg: Не влачи раницата по земята.
    de: Schleif den Rucksack nicht über den Boden.
    fr: Ne traîne pas ton sac à dos par terre.
    it: Non trascinare lo zaino per terra.
    pt: Não arraste a mochila pelo chão.
    ru: Не волочи рюкзак по земле.
phrases:
  - es: arrastrar los pies
    en: to drag one’s feet
    bg: влача си краката
    de: schlurfen
    fr: traîner les pieds
    it: strascicare i piedi
    pt: arrastar os pés
    ru: шаркать ногами
