infinitive: recoger
rank: 224
publishedAt: 2026-12-14
image: [basket, red-apple]
english: [pick up, picks up, picked up, picked up, picking up]
meanings:
  en: [to pick up, to collect, to tidy up]
  bg: [вземам, събирам, прибирам]
  de: [abholen, aufsammeln, aufräumen]
  fr: [ramasser, aller chercher, ranger]
  it: [raccogliere, andare a prendere, riordinare]
  pt: [recolher, buscar, arrumar]
  ru: [забирать, собирать, убирать]
synonyms: [recolectar, ordenar]
examples:
  - form: present yo
    es: Te _recojo_ en el aeropuerto a las ocho.
    en: I’ll pick you up at the airport at eight.
    bg: Ще те взема от летището в осем.
    de: Ich hole dich um acht am Flughafen ab.
    fr: Je passe te prendre à l’aéroport à huit heures.
    it: Ti vengo a prendere in aeroporto alle otto.
    pt: Eu te busco no aeroporto às oito.
    ru: Я заберу тебя из аэропорта в восемь.
  - form: preterite ellos
    es: Los voluntarios _recogieron_ la basura de la playa.
    en: The volunteers picked up the litter on the beach.
    bg: Доброволците събраха боклука от плажа.
    de: Die Freiwilligen sammelten den Müll am Strand auf.
    fr: Les bénévoles ont ramassé les déchets sur la plage.
    it: I volontari hanno raccolto i rifiuti dalla spiaggia.
    pt: Os voluntários recolheram o lixo da praia.
    ru: Волонтёры собрали мусор на пляже.
  - form: imperative vosotros
    es: _Recoged_ los juguetes antes de cenar.
    en: Tidy up your toys before dinner.
    bg: Приберете играчките преди вечеря.
    de: Räumt vor dem Abendessen die Spielsachen auf.
    fr: Rangez vos jouets avant le dîner.
    it: Mettete a posto i giocattoli prima di cena.
    pt: Guardem os brinquedos antes do jantar.
    ru: Уберите игрушки перед ужином.
phrases:
  - es: recoger la mesa
    en: to clear the table
    bg: вдигам масата
    de: den Tisch abräumen
    fr: débarrasser la table
    it: sparecchiare la tavola
    pt: tirar a mesa
    ru: убирать со стола
