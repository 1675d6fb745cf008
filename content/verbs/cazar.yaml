infinitive: cazar
rank: 587
publishedAt: 2027-05-17
image: [bow-and-arrow, boar]
english: [hunt, hunts, hunted, hunted, hunting]
meanings:
  en: [to hunt, to catch]
  bg: [ловувам, ловя]
  de: [jagen, fangen]
  fr: [chasser, attraper]
  it: [cacciare, catturare]
  pt: [caçar]
  ru: [охотиться, ловить]
synonyms: [atrapar, capturar]
examples:
  - form: present ellos
    es: Los búhos _cazan_ sobre todo de noche.
    en: Owls hunt mainly at night.
    bg: Бухалите ловуват предимно нощем.
    de: Eulen jagen vor allem nachts.
    fr: Les hiboux chassent surtout la nuit.
    it: I gufi cacciano soprattutto di notte.
    pt: As corujas caçam principalmente à noite.
    ru: Совы охотятся в основном ночью.
  - form: preterite el
    es: Nuestra gata _cazó_ un ratón en el desván.
    en: Our cat caught a mouse in the attic.
    bg: Котката ни хвана мишка на тавана.
    de: Unsere Katze hat auf dem Dachboden eine Maus gefangen.
    fr: Notre chatte a attrapé une souris au grenier.
    it: La nostra gatta ha catturato un topo in soffitta.
    pt: Nossa gata caçou um rato no sótão.
    ru: Наша кошка поймала мышь на чердаке.
  - form: imperfect nosotros
    es: De críos _cazábamos_ grillos detrás de la iglesia.
    en: As kids we used to catch crickets behind the church.
    bg: Като хлапета ловяхме щурци зад църквата.
    de: Als Kinder fingen wir hinter der Kirche Grillen.
    fr: Gamins, nous attrapions des grillons derrière l’église.
    it: Da bambini catturavamo i grilli dietro la chiesa.
    pt: Quando crianças, caçávamos grilos atrás da igreja.
    ru: В детстве мы ловили сверчков за церковью.
phrases:
  - es: cazarlas al vuelo
    en: to be quick on the uptake
    bg: схващам в движение
    de: schnell von Begriff sein
    fr: comprendre au quart de tour
    it: capire al volo
    pt: pegar as coisas no ar
    ru: схватывать на лету
