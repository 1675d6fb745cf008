infinitive: silbar
rank: 507
publishedAt: 2027-03-29
image: [kissing-face, musical-note]
english: [whistle, whistles, whistled, whistled, whistling]
meanings:
  en: [to whistle, to boo]
  bg: [подсвирквам, освирквам]
  de: [pfeifen, auspfeifen]
  fr: [siffler]
  it: [fischiare, fischiettare]
  pt: [assobiar, vaiar]
  ru: [свистеть, освистывать]
synonyms: [pitar]
examples:
  - form: present el
    es: Mi vecino _silba_ mientras riega las plantas.
    en: My neighbour whistles while he waters the plants.
    bg: Съседът ми си подсвирква, докато полива цветята.
    de: Mein Nachbar pfeift, während er die Pflanzen gießt.
    fr: Mon voisin siffle en arrosant ses plantes.
    it: Il mio vicino fischietta mentre annaffia le piante.
    pt: Meu vizinho assobia enquanto rega as plantas.
    ru: Мой сосед насвистывает, поливая цветы.
  - form: preterite yo
    es: _Silbé_ y el perro vino corriendo.
    en: I whistled and the dog came running.
    bg: Подсвирнах и кучето дотича.
    de: Ich pfiff und der Hund kam angerannt.
    fr: J’ai sifflé et le chien est arrivé en courant.
    it: Ho fischiato e il cane è arrivato di corsa.
    pt: Assobiei e o cachorro veio correndo.
    ru: Я свистнул, и собака прибежала.
  - form: imperfect ellos
    es: Los aficionados _silbaban_ cada decisión del árbitro.
    en: The fans booed the referee’s every decision.
    bg: Феновете освиркваха всяко решение на съдията.
    de: Die Fans pfiffen bei jeder Entscheidung des Schiedsrichters.
    fr: Les supporters sifflaient chaque décision de l’arbitre.
    it: I tifosi fischiavano ogni decisione dell’arbitro.
    pt: Os torcedores vaiavam cada decisão do árbitro.
    ru: Болельщики освистывали каждое решение судьи.
phrases:
  - es: silbar una melodía
    en: to whistle a tune
    bg: подсвирквам си мелодия
    de: eine Melodie pfeifen
    fr: siffler un air
    it: fischiettare un motivo
    pt: assobiar uma melodia
    ru: насвистывать мелодию
