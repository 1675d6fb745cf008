infinitive: girar
rank: 519
publishedAt: 2027-04-05
image: [ferris-wheel, clockwise-vertical-arrows]
english: [turn, turns, turned, turned, turning]
meanings:
  en: [to turn, to spin]
  bg: [завивам, въртя се, завъртам]
  de: [sich drehen, drehen, abbiegen]
  fr: [tourner]
  it: [girare]
  pt: [virar, girar]
  ru: [поворачивать, вращаться]
reflexive: girarse
synonyms: [torcer, rotar]
examples:
  - form: present el
    es: La Luna _gira_ alrededor de la Tierra.
    en: The Moon revolves around the Earth.
    bg: Луната се върти около Земята.
    de: Der Mond dreht sich um die Erde.
    fr: La Lune tourne autour de la Terre.
    it: La Luna gira intorno alla Terra.
    pt: A Lua gira em torno da Terra.
    ru: Луна вращается вокруг Земли.
  - form: preterite yo
    es: _Giré_ la llave, pero el motor no arrancó.
    en: I turned the key, but the engine didn’t start.
    bg: Завъртях ключа, но двигателят не запали.
    de: Ich drehte den Schlüssel, aber der Motor sprang nicht an.
    fr: J’ai tourné la clé, mais le moteur n’a pas démarré.
    it: Ho girato la chiave, ma il motore non è partito.
    pt: Girei a chave, mas o motor não pegou.
    ru: Я повернул ключ, но двигатель не завёлся.
  - form: imperative vosotros
    es: _Girad_ a la izquierda después de la gasolinera.
    en: Turn left after the petrol station.
    bg: Завийте наляво след бензиностанцията.
    de: Biegt nach der Tankstelle links ab.
    fr: Tournez à gauche après la station-service.
    it: Girate a sinistra dopo il distributore.
    pt: Virem à esquerda depois do posto de gasolina.
    ru: После заправки поверните налево.
phrases:
  - es: girar en torno a
    en: to revolve around
    bg: въртя се около
    de: sich drehen um
    fr: tourner autour de
    it: ruotare attorno a
    pt: girar em torno de
    ru: вращаться вокруг
