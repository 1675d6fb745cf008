infinitive: navegar
rank: 365
publishedAt: 2026-12-14
image: [sailboat, compass]
english: [sail, sails, sailed, sailed, sailing]
meanings:
  en: [to sail, to browse (the internet)]
  bg: [плавам, сърфирам (в интернет)]
  de: [segeln, surfen (im Internet)]
  fr: [naviguer]
  it: [navigare]
  pt: [navegar, velejar]
  ru: [плавать (на судне), путешествовать (по интернету)]
examples:
  - form: present el
    es: El velero _navega_ despacio hacia Menorca.
    en: The yacht is sailing slowly towards Menorca.
    bg: Платноходката плава бавно към Менорка.
    de: Das Segelboot segelt langsam Richtung Menorca.
    fr: Le voilier navigue lentement vers Minorque.
    it: La barca a vela naviga lentamente verso Minorca.
    pt: O veleiro navega devagar rumo a Menorca.
    ru: Парусник медленно плывёт к Менорке.
  - form: preterite nosotros
    es: _Navegamos_ tres días sin ver tierra.
    en: We sailed for three days without seeing land.
    bg: Плавахме три дни, без да видим суша.
    de: Wir segelten drei Tage, ohne Land zu sehen.
    fr: Nous avons navigué trois jours sans voir la terre.
    it: Abbiamo navigato tre giorni senza vedere terra.
    pt: Navegamos três dias sem ver terra.
    ru: Мы плыли три дня, не видя земли.
  - form: imperfect ellos
    es: Los antiguos marineros _navegaban_ guiándose por las estrellas.
    en: Ancient sailors used to navigate by the stars.
    bg: Древните моряци са плавали, ориентирайки се по звездите.
    de: Die Seeleute von einst navigierten nach den Sternen.
    fr: Les marins d’autrefois naviguaient en se guidant sur les étoiles.
    it: Gli antichi marinai navigavano orientandosi con le stelle.
    pt: Os antigos marinheiros navegavam guiando-se pelas estrelas.
    ru: Древние моряки плавали, ориентируясь по звёздам.
phrases:
  - es: navegar por la red
    en: to surf the net
    bg: сърфирам в интернет
    de: im Netz surfen
    fr: naviguer sur Internet
    it: navigare in rete
    pt: navegar na internet
    ru: сидеть в интернете
