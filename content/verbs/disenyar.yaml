infinitive: diseñar
rank: 516
publishedAt: 2026-12-14
image: [dress, triangular-ruler]
english: [design, designs, designed, designed, designing]
meanings:
  en: [to design]
  bg: [проектирам, създавам дизайн]
  de: [entwerfen, gestalten]
  fr: [concevoir, dessiner]
  it: [progettare, disegnare]
  pt: [projetar, desenhar]
  ru: [проектировать, разрабатывать]
synonyms: [proyectar, idear]
examples:
  - form: present yo
    es: _Diseño_ muebles para pisos pequeños.
    en: I design furniture for small flats.
    bg: Проектирам мебели за малки апартаменти.
    de: Ich entwerfe Möbel für kleine Wohnungen.
    fr: Je conçois des meubles pour les petits appartements.
    it: Progetto mobili per piccoli appartamenti.
    pt: Projeto móveis para apartamentos pequenos.
    ru: Я проектирую мебель для маленьких квартир.
  - form: preterite el
    es: La novia _diseñó_ su propio vestido.
    en: The bride designed her own dress.
    bg: Булката сама създаде дизайна на роклята си.
    de: Die Braut hat ihr Kleid selbst entworfen.
    fr: La mariée a dessiné sa propre robe.
    it: La sposa ha disegnato il proprio abito.
    pt: A noiva desenhou o próprio vestido.
    ru: Невеста сама придумала фасон своего платья.
  - form: presentProgressive ellos
    es: Dos arquitectas _están diseñando_ la nueva biblioteca.
    en: Two architects are designing the new library.
    bg: Две архитектки проектират новата библиотека.
    de: Zwei Architektinnen entwerfen gerade die neue Bibliothek.
    fr: Deux architectes sont en train de concevoir la nouvelle bibliothèque.
    it: Due architette stanno progettando la nuova biblioteca.
    pt: Duas arquitetas estão projetando a nova biblioteca.
    ru: Два архитектора проектируют новую библиотеку.
phrases:
  - es: diseñar una estrategia
    en: to devise a strategy
    bg: разработвам стратегия
    de: eine Strategie entwerfen
    fr: élaborer une stratégie
    it: elaborare una strategia
    pt: traçar uma estratégia
    ru: разрабатывать стратегию
