infinitive: cruzar
rank: 383
publishedAt: 2026-12-14
image: [children-crossing, person-walking]
english: [cross, crosses, crossed, crossed, crossing]
meanings:
  en: [to cross]
  bg: [пресичам, прекосявам, кръстосвам]
  de: [überqueren, kreuzen]
  fr: [traverser, croiser]
  it: [attraversare, incrociare]
  pt: [atravessar, cruzar]
  ru: [переходить, пересекать, скрещивать]
reflexive: cruzarse
synonyms: [atravesar]
examples:
  - form: present el
    es: El río _cruza_ la ciudad de norte a sur.
    en: The river crosses the city from north to south.
    bg: Реката пресича града от север на юг.
    de: Der Fluss durchquert die Stadt von Norden nach Süden.
    fr: Le fleuve traverse la ville du nord au sud.
    it: Il fiume attraversa la città da nord a sud.
    pt: O rio atravessa a cidade de norte a sul.
    ru: Река пересекает город с севера на юг.
  - form: preterite yo
    es: _Crucé_ el estrecho en un barco de pesca.
    en: I crossed the strait on a fishing boat.
    bg: Прекосих пролива с рибарски кораб.
    de: Ich habe die Meerenge auf einem Fischerboot überquert.
    fr: J’ai traversé le détroit sur un bateau de pêche.
    it: Ho attraversato lo stretto su un peschereccio.
    pt: Atravessei o estreito num barco de pesca.
    ru: Я пересёк пролив на рыбацком судне.
  - form: negativeImperative vosotros
    es: _No crucéis_ con el semáforo en rojo.
    en: Don’t cross when the light is red.
    bg: Не пресичайте на червено.
    de: Geht nicht bei Rot über die Straße.
    fr: Ne traversez pas au feu rouge.
    it: Non attraversate con il semaforo rosso.
    pt: Não atravessem com o sinal vermelho.
    ru: Не переходите на красный свет.
phrases:
  - es: cruzar los dedos
    en: to cross one’s fingers
    bg: стискам палци
    de: die Daumen drücken
    fr: croiser les doigts
    it: incrociare le dita
    pt: cruzar os dedos
    ru: скрестить пальцы
