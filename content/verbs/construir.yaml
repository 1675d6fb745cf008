infinitive: construir
rank: 156
publishedAt: 2026-12-14
image: [building-construction, brick]
english: [build, builds, built, built, building]
meanings:
  en: [to build, to construct]
  bg: [строя, изграждам]
  de: [bauen]
  fr: [construire, bâtir]
  it: [costruire]
  pt: [construir]
  ru: [строить]
synonyms: [edificar, levantar]
antonyms: [destruir, derribar]
examples:
  - form: present el
    es: Mi sobrino _construye_ torres altísimas con sus bloques.
    en: My nephew builds really tall towers with his blocks.
    bg: Племенникът ми строи много високи кули с кубчетата си.
    de: Mein Neffe baut riesige Türme aus seinen Bauklötzen.
    fr: Mon neveu construit des tours très hautes avec ses cubes.
    it: Mio nipote costruisce torri altissime con i suoi mattoncini.
    pt: Meu sobrinho constrói torres altíssimas com seus blocos.
    ru: Мой племянник строит из кубиков высоченные башни.
  - form: preterite ellos
    es: Los romanos _construyeron_ el acueducto de Segovia.
    en: The Romans built the aqueduct in Segovia.
    bg: Римляните са построили акведукта в Сеговия.
    de: Die Römer bauten das Aquädukt von Segovia.
    fr: Les Romains ont construit l’aqueduc de Ségovie.
    it: I Romani costruirono l’acquedotto di Segovia.
    pt: Os romanos construíram o aqueduto de Segóvia.
    ru: Римляне построили акведук в Сеговии.
  - form: presentProgressive nosotros
    es: _Estamos construyendo_ una caseta para el perro.
    en: We’re building a kennel for the dog.
    bg: Строим колибка за кучето.
    de: Wir bauen gerade eine Hütte für den Hund.
    fr: Nous sommes en train de construire une niche pour le chien.
    it: Stiamo costruendo una cuccia per il cane.
    pt: Estamos construindo uma casinha para o cachorro.
    ru: Мы строим будку для собаки.
phrases:
  - es: construir castillos en el aire
    en: to build castles in the air
    bg: строя въздушни кули
    de: Luftschlösser bauen
    fr: bâtir des châteaux en Espagne
    it: fare castelli in aria
    pt: construir castelos no ar
    ru: строить воздушные замки
