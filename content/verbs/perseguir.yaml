infinitive: perseguir
rank: 448
publishedAt: 2026-12-14
image: [cat mirrored, mouse mirrored]
english: [chase, chases, chased, chased, chasing]
meanings:
  en: [to chase, to pursue, to persecute]
  bg: [гоня, преследвам]
  de: [verfolgen, jagen]
  fr: [poursuivre, persécuter]
  it: [inseguire, perseguire, perseguitare]
  pt: [perseguir]
  ru: [преследовать, гнаться]
synonyms: [seguir, acosar]
examples:
  - form: present el
    es: Mi perro _persigue_ a las palomas del parque.
    en: My dog chases the pigeons in the park.
    bg: Кучето ми гони гълъбите в парка.
    de: Mein Hund jagt die Tauben im Park.
    fr: Mon chien poursuit les pigeons du parc.
    it: Il mio cane insegue i piccioni del parco.
    pt: Meu cachorro persegue os pombos do parque.
    ru: Моя собака гоняется за голубями в парке.
  - form: preterite ellos
    es: Dos agentes _persiguieron_ al ladrón por el mercado.
    en: Two officers chased the thief through the market.
    bg: Двама полицаи преследваха крадеца из пазара.
    de: Zwei Polizisten verfolgten den Dieb über den Markt.
    fr: Deux agents ont poursuivi le voleur à travers le marché.
    it: Due agenti hanno inseguito il ladro per il mercato.
    pt: Dois policiais perseguiram o ladrão pelo mercado.
    ru: Двое полицейских гнались за вором по рынку.
  - form: imperfect tu
    es: Soñé que me _perseguías_ con una escoba.
    en: I dreamt you were chasing me with a broom.
    bg: Сънувах, че ме гониш с метла.
    de: Ich habe geträumt, dass du mich mit einem Besen verfolgst.
    fr: J’ai rêvé que tu me poursuivais avec un balai.
    it: Ho sognato che mi inseguivi con una scopa.
    pt: Sonhei que você me perseguia com uma vassoura.
    ru: Мне приснилось, что ты гнался за мной с метлой.
phrases:
  - es: perseguir un sueño
    en: to pursue a dream
    bg: преследвам мечта
    de: einen Traum verfolgen
    fr: poursuivre un rêve
    it: inseguire un sogno
    pt: perseguir um sonho
    ru: идти за мечтой
