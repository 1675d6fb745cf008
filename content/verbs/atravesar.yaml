infinitive: atravesar
rank: 442
publishedAt: 2027-01-04
image: [camel, desert]
english: [cross, crosses, crossed, crossed, crossing]
meanings:
  en: [to cross, to go through]
  bg: [прекосявам, преминавам през]
  de: [durchqueren, durchmachen]
  fr: [traverser]
  it: [attraversare]
  pt: [atravessar]
  ru: [пересекать, проходить сквозь]
synonyms: [cruzar, traspasar]
examples:
  - form: present el
    es: El río _atraviesa_ la ciudad de norte a sur.
    en: The river runs through the city from north to south.
    bg: Реката пресича града от север на юг.
    de: Der Fluss durchquert die Stadt von Norden nach Süden.
    fr: Le fleuve traverse la ville du nord au sud.
    it: Il fiume attraversa la città da nord a sud.
    pt: O rio atravessa a cidade de norte a sul.
    ru: Река пересекает город с севера на юг.
  - form: preterite ellos
    es: Los excursionistas _atravesaron_ el bosque de noche.
    en: The hikers crossed the forest at night.
    bg: Туристите прекосиха гората през нощта.
    de: Die Wanderer durchquerten den Wald bei Nacht.
    fr: Les randonneurs ont traversé la forêt de nuit.
    it: Gli escursionisti hanno attraversato il bosco di notte.
    pt: Os excursionistas atravessaram a floresta à noite.
    ru: Туристы пересекли лес ночью.
  - form: presentProgressive nosotros
    es: No te oigo, _estamos atravesando_ un túnel.
    en: I can’t hear you, we’re going through a tunnel.
    bg: Не те чувам, минаваме през тунел.
    de: Ich höre dich nicht, wir fahren gerade durch einen Tunnel.
    fr: Je ne t’entends pas, nous traversons un tunnel.
    it: Non ti sento, stiamo attraversando una galleria.
    pt: Não estou te ouvindo, estamos atravessando um túnel.
    ru: Я тебя не слышу, мы едем через туннель.
phrases:
  - es: atravesar una mala racha
    en: to go through a bad patch
    bg: преминавам през лош период
    de: eine Pechsträhne haben
    fr: traverser une mauvaise passe
    it: attraversare un brutto periodo
    pt: atravessar uma fase ruim
    ru: переживать чёрную полосу
