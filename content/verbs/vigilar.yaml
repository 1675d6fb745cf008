infinitive: vigilar
rank: 485
publishedAt: 2027-03-15
image: [guard, eyes]
english: [keep watch, keeps watch, kept watch, kept watch, keeping watch]
meanings:
  en: [to watch over, to keep an eye on, to guard]
  bg: [наблюдавам, наглеждам, охранявам]
  de: [überwachen, aufpassen, bewachen]
  fr: [surveiller]
  it: [sorvegliare, tenere d’occhio]
  pt: [vigiar]
  ru: [следить, присматривать, охранять]
synonyms: [custodiar, controlar]
antonyms: [descuidar]
examples:
  - form: present ellos
    es: Dos socorristas _vigilan_ la playa en verano.
    en: Two lifeguards watch over the beach in summer.
    bg: Двама спасители наблюдават плажа през лятото.
    de: Zwei Rettungsschwimmer überwachen im Sommer den Strand.
    fr: Deux maîtres-nageurs surveillent la plage en été.
    it: Due bagnini sorvegliano la spiaggia d’estate.
    pt: Dois salva-vidas vigiam a praia no verão.
    ru: Летом за пляжем следят двое спасателей.
  - form: preterite el
    es: La policía _vigiló_ el almacén durante semanas.
    en: The police watched the warehouse for weeks.
    bg: Полицията наблюдава склада в продължение на седмици.
    de: Die Polizei überwachte das Lager wochenlang.
    fr: La police a surveillé l’entrepôt pendant des semaines.
    it: La polizia ha sorvegliato il magazzino per settimane.
    pt: A polícia vigiou o depósito durante semanas.
    ru: Полиция неделями следила за складом.
  - form: imperative tu
    es: _Vigila_ el arroz mientras pongo la mesa.
    en: Keep an eye on the rice while I lay the table.
    bg: Наглеждай ориза, докато слагам масата.
    de: Pass auf den Reis auf, während ich den Tisch decke.
    fr: Surveille le riz pendant que je mets la table.
    it: Tieni d’occhio il riso mentre apparecchio.
    pt: Fique de olho no arroz enquanto eu ponho a mesa.
    ru: Присмотри за рисом, пока я накрываю на стол.
phrases:
  - es: vigilar de cerca
    en: to keep a close eye on
    bg: следя отблизо
    de: genau im Auge behalten
    fr: surveiller de près
    it: sorvegliare da vicino
    pt: vigiar de perto
    ru: пристально следить
