infinitive: identificar
rank: 258
publishedAt: 2026-12-14
image: [identification-card, magnifying-glass-tilted-left]
english: [identify, identifies, identified, identified, identifying]
meanings:
  en: [to identify]
  bg: [разпознавам, идентифицирам]
  de: [identifizieren, erkennen]
  fr: [identifier]
  it: [identificare]
  pt: [identificar]
  ru: [опознавать, определять]
reflexive: identificarse
synonyms: [reconocer, distinguir]
antonyms: [confundir]
examples:
  - form: present el
    es: Mi abuelo _identifica_ los pájaros por su canto.
    en: My grandfather identifies birds by their song.
    bg: Дядо ми разпознава птиците по песента им.
    de: Mein Großvater erkennt Vögel an ihrem Gesang.
    fr: Mon grand-père identifie les oiseaux à leur chant.
    it: Mio nonno riconosce gli uccelli dal canto.
    pt: Meu avô identifica os pássaros pelo canto.
    ru: Мой дедушка определяет птиц по голосу.
  - form: preterite ellos
    es: Dos testigos _identificaron_ al sospechoso.
    en: Two witnesses identified the suspect.
    bg: Двама свидетели разпознаха заподозрения.
    de: Zwei Zeugen identifizierten den Verdächtigen.
    fr: Deux témoins ont identifié le suspect.
    it: Due testimoni hanno identificato il sospettato.
    pt: Duas testemunhas identificaram o suspeito.
    ru: Два свидетеля опознали подозреваемого.
  - form: presentPerfect nosotros
    es: Ya _hemos identificado_ la causa de la avería.
    en: We’ve now identified the cause of the fault.
    bg: Вече установихме причината за повредата.
    de: Wir haben die Ursache der Störung bereits ermittelt.
    fr: Nous avons déjà identifié la cause de la panne.
    it: Abbiamo già identificato la causa del guasto.
    pt: Já identificamos a causa do defeito.
    ru: Мы уже определили причину поломки.
phrases:
  - es: objeto volador no identificado
    en: unidentified flying object
    bg: неидентифициран летящ обект
    de: unbekanntes Flugobjekt
    fr: objet volant non identifié
    it: oggetto volante non identificato
    pt: objeto voador não identificado
    ru: неопознанный летающий объект
