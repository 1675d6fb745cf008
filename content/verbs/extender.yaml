infinitive: extender
rank: 391
publishedAt: 2027-01-11
image: [open-hands, left-right-arrow]
english: [extend, extends, extended, extended, extending]
meanings:
  en: [to extend, to spread, to stretch out]
  bg: [протягам, разстилам, разширявам]
  de: [ausbreiten, ausstrecken, ausdehnen]
  fr: [étendre, étaler]
  it: [estendere, stendere]
  pt: [estender, espalhar]
  ru: [протягивать, расстилать, расширять]
reflexive: extenderse
synonyms: [desplegar, estirar, ampliar]
antonyms: [doblar, reducir]
examples:
  - form: present el
    es: El águila _extiende_ las alas y echa a volar.
    en: The eagle spreads its wings and takes flight.
    bg: Орелът разперва криле и полита.
    de: Der Adler breitet die Flügel aus und fliegt los.
    fr: L’aigle déploie ses ailes et s’envole.
    it: L’aquila spiega le ali e spicca il volo.
    pt: A águia estende as asas e levanta voo.
    ru: Орёл расправляет крылья и взлетает.
  - form: preterite yo
    es: _Extendí_ la toalla sobre la arena.
    en: I spread the towel out on the sand.
    bg: Постлах кърпата на пясъка.
    de: Ich breitete das Handtuch auf dem Sand aus.
    fr: J’ai étendu la serviette sur le sable.
    it: Ho steso l’asciugamano sulla sabbia.
    pt: Estendi a toalha na areia.
    ru: Я расстелил полотенце на песке.
  - form: imperative vosotros
    es: _Extended_ los brazos y respirad hondo.
    en: Stretch out your arms and breathe deeply, everyone.
    bg: Протегнете ръце и дишайте дълбоко.
    de: Streckt die Arme aus und atmet tief ein.
    fr: Étendez les bras et respirez profondément.
    it: Stendete le braccia e respirate profondamente.
    pt: Estendam os braços e respirem fundo.
    ru: Вытяните руки и глубоко вдохните.
phrases:
  - es: extender un cheque
    en: to write a cheque
    bg: издавам чек
    de: einen Scheck ausstellen
    fr: faire un chèque
    it: emettere un assegno
    pt: passar um cheque
    ru: выписывать чек
