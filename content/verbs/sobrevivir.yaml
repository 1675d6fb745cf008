infinitive: sobrevivir
rank: 400
publishedAt: 2027-01-04
image: [desert-island, ring-buoy]
english: [survive, survives, survived, survived, surviving]
meanings:
  en: [to survive]
  bg: [оцелявам]
  de: [überleben]
  fr: [survivre]
  it: [sopravvivere]
  pt: [sobreviver]
  ru: [выживать]
synonyms: [subsistir, resistir]
antonyms: [morir, perecer]
examples:
  - form: present ellos
    es: Los cactus _sobreviven_ meses sin agua.
    en: Cacti survive for months without water.
    bg: Кактусите оцеляват месеци наред без вода.
    de: Kakteen überleben monatelang ohne Wasser.
    fr: Les cactus survivent des mois sans eau.
    it: I cactus sopravvivono mesi senz’acqua.
    pt: Os cactos sobrevivem meses sem água.
    ru: Кактусы месяцами выживают без воды.
  - form: preterite el
    es: Toda la tripulación _sobrevivió_ al naufragio.
    en: The whole crew survived the shipwreck.
    bg: Целият екипаж оцеля при корабокрушението.
    de: Die gesamte Besatzung überlebte den Schiffbruch.
    fr: Tout l’équipage a survécu au naufrage.
    it: Tutto l’equipaggio è sopravvissuto al naufragio.
    pt: Toda a tripulação sobreviveu ao naufrágio.
    ru: Весь экипаж выжил при кораблекрушении.
  - form: conditional tu
    es: Tú no _sobrevivirías_ ni un día sin móvil.
    en: You wouldn’t survive a single day without your phone.
    bg: Ти не би оцелял и ден без телефон.
    de: Du würdest keinen Tag ohne Handy überleben.
    fr: Tu ne survivrais pas un seul jour sans portable.
    it: Tu non sopravvivresti neanche un giorno senza cellulare.
    pt: Você não sobreviveria nem um dia sem celular.
    ru: Ты бы и дня не прожил без телефона.
phrases:
  - es: sobrevivir de milagro
    en: to survive by a miracle
    bg: оцелявам по чудо
    de: wie durch ein Wunder überleben
    fr: survivre par miracle
    it: sopravvivere per miracolo
    pt: sobreviver por milagre
    ru: чудом выжить
