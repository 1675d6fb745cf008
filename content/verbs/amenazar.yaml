infinitive: amenazar
rank: 472
publishedAt: 2026-12-14
image: [angry-face, cloud-with-lightning]
english: [threaten, threatens, threatened, threatened, threatening]
meanings:
  en: [to threaten]
  bg: [заплашвам, застрашавам]
  de: [drohen, bedrohen]
  fr: [menacer]
  it: [minacciare]
  pt: [ameaçar]
  ru: [угрожать, грозить]
synonyms: [intimidar]
examples:
  - form: present ellos
    es: Las llamas _amenazan_ varias aldeas de la sierra.
    en: The flames are threatening several mountain villages.
    bg: Пламъците застрашават няколко села в планината.
    de: Die Flammen bedrohen mehrere Bergdörfer.
    fr: Les flammes menacent plusieurs villages de montagne.
    it: Le fiamme minacciano diversi villaggi di montagna.
    pt: As chamas ameaçam várias aldeias da serra.
    ru: Огонь угрожает нескольким горным деревням.
  - form: preterite el
    es: La vecina _amenazó_ con llamar a la policía.
    en: The neighbour threatened to call the police.
    bg: Съседката заплаши, че ще извика полиция.
    de: Die Nachbarin drohte, die Polizei zu rufen.
    fr: La voisine a menacé d’appeler la police.
    it: La vicina ha minacciato di chiamare la polizia.
    pt: A vizinha ameaçou chamar a polícia.
    ru: Соседка пригрозила вызвать полицию.
  - form: presentProgressive tu
    es: ¿Me _estás amenazando_ o es una broma?
    en: Are you threatening me or is this a joke?
    bg: Заплашваш ли ме, или се шегуваш?
    de: Drohst du mir gerade, oder ist das ein Witz?
    fr: Tu me menaces ou c’est une blague ?
    it: Mi stai minacciando o è uno scherzo?
    pt: Você está me ameaçando ou é brincadeira?
    ru: Ты мне угрожаешь или это шутка?
phrases:
  - es: amenaza lluvia
    en: it looks like rain
    bg: кани се да вали
    de: es sieht nach Regen aus
    fr: la pluie menace
    it: minaccia pioggia
    pt: ameaça chover
    ru: собирается дождь
