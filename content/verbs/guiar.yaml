infinitive: guiar
rank: 585
publishedAt: 2027-05-17
image: [guide-dog, compass]
english: [guide, guides, guided, guided, guiding]
meanings:
  en: [to guide, to lead]
  bg: [водя, насочвам]
  de: [führen, leiten]
  fr: [guider]
  it: [guidare]
  pt: [guiar, orientar]
  ru: [вести, направлять]
reflexive: guiarse
synonyms: [orientar, conducir, dirigir]
antonyms: [desorientar]
examples:
  - form: present el
    es: El faro _guía_ a los barcos hasta el puerto.
    en: The lighthouse guides the ships into the harbour.
    bg: Фарът насочва корабите към пристанището.
    de: Der Leuchtturm leitet die Schiffe in den Hafen.
    fr: Le phare guide les bateaux jusqu’au port.
    it: Il faro guida le navi fino al porto.
    pt: O farol guia os barcos até o porto.
    ru: Маяк указывает кораблям путь в порт.
  - form: preterite ellos
    es: Dos pastores nos _guiaron_ a través del bosque.
    en: Two shepherds guided us through the forest.
    bg: Двама овчари ни преведоха през гората.
    de: Zwei Hirten führten uns durch den Wald.
    fr: Deux bergers nous ont guidés à travers la forêt.
    it: Due pastori ci hanno guidato attraverso il bosco.
    pt: Dois pastores nos guiaram pela floresta.
    ru: Два пастуха провели нас через лес.
  - form: presentSubjunctive tu
    es: Necesito que me _guíes_, no conozco esta zona.
    en: I need you to guide me, I don’t know this area.
    bg: Трябва да ме насочваш, не познавам този район.
    de: Du musst mich lotsen, ich kenne diese Gegend nicht.
    fr: J’ai besoin que tu me guides, je ne connais pas le coin.
    it: Ho bisogno che tu mi guidi, non conosco questa zona.
    pt: Preciso que você me guie, não conheço esta região.
    ru: Мне нужно, чтобы ты показывал дорогу, я не знаю этот район.
phrases:
  - es: dejarse guiar por el instinto
    en: to follow one’s instinct
    bg: водя се от инстинкта си
    de: sich vom Instinkt leiten lassen
    fr: se laisser guider par son instinct
    it: lasciarsi guidare dall’istinto
    pt: deixar-se guiar pelo instinto
    ru: руководствоваться чутьём
