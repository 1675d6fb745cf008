infinitive: golpear
rank: 337
publishedAt: 2026-12-14
image: [boxing-glove, collision]
english: [hit, hits, hit, hit, hitting]
meanings:
  en: [to hit, to strike, to knock]
  bg: [удрям, блъскам, чукам (на врата)]
  de: [schlagen, klopfen]
  fr: [frapper, cogner]
  it: [colpire, battere]
  pt: [bater, golpear]
  ru: [ударять, бить, стучать]
reflexive: golpearse
synonyms: [pegar]
antonyms: [acariciar]
examples:
  - form: present ellos
    es: Las olas _golpean_ las rocas con fuerza.
    en: The waves hit the rocks hard.
    bg: Вълните се удрят силно в скалите.
    de: Die Wellen schlagen mit Wucht gegen die Felsen.
    fr: Les vagues frappent les rochers avec force.
    it: Le onde colpiscono gli scogli con forza.
    pt: As ondas batem nas rochas com força.
    ru: Волны с силой бьют о скалы.
  - form: preterite yo
    es: Al aparcar, _golpeé_ una farola sin querer.
    en: While parking, I accidentally hit a lamp post.
    bg: Докато паркирах, неволно ударих един стълб.
    de: Beim Einparken bin ich aus Versehen gegen eine Laterne gestoßen.
    fr: En me garant, j’ai heurté un lampadaire sans le vouloir.
    it: Parcheggiando, ho urtato un lampione senza volerlo.
    pt: Ao estacionar, bati em um poste sem querer.
    ru: Паркуясь, я нечаянно задел фонарный столб.
  - form: imperative tu
    es: _Golpea_ la pelota con el centro de la raqueta.
    en: Hit the ball with the centre of the racket.
    bg: Удряй топката с центъра на ракетата.
    de: Schlag den Ball mit der Mitte des Schlägers.
    fr: Frappe la balle avec le centre de la raquette.
    it: Colpisci la palla con il centro della racchetta.
    pt: Bata na bola com o centro da raquete.
    ru: Бей по мячу центром ракетки.
phrases:
  - es: golpear la puerta
    en: to bang on the door
    bg: блъскам по вратата
    de: gegen die Tür hämmern
    fr: cogner à la porte
    it: battere alla porta
    pt: bater na porta
    ru: колотить в дверь
