infinitive: viajar
rank: 221
publishedAt: 2026-12-14
image: [airplane, luggage]
english: [travel, travels, travelled, travelled, travelling]
meanings:
  en: [to travel]
  bg: [пътувам]
  de: [reisen]
  fr: [voyager]
  it: [viaggiare]
  pt: [viajar]
  ru: [путешествовать, ездить]
synonyms: [desplazarse]
examples:
  - form: present vosotros
    es: ¿_Viajáis_ siempre con el perro?
    en: Do you always travel with your dog?
    bg: Винаги ли пътувате с кучето?
    de: Reist ihr immer mit dem Hund?
    fr: Vous voyagez toujours avec le chien ?
    it: Viaggiate sempre con il cane?
    pt: Vocês sempre viajam com o cachorro?
    ru: Вы всегда путешествуете с собакой?
  - form: preterite el
    es: Elena _viajó_ sola por Asia durante un año.
    en: Elena travelled around Asia on her own for a year.
    bg: Елена пътува сама из Азия цяла година.
    de: Elena reiste ein Jahr lang allein durch Asien.
    fr: Elena a voyagé seule en Asie pendant un an.
    it: Elena ha viaggiato da sola in Asia per un anno.
    pt: Elena viajou sozinha pela Ásia durante um ano.
    ru: Елена год путешествовала по Азии одна.
  - form: conditional yo
    es: Con más vacaciones, _viajaría_ a todas partes en tren.
    en: With more holiday, I would travel everywhere by train.
    bg: Ако имах повече отпуск, бих пътувал навсякъде с влак.
    de: Mit mehr Urlaub würde ich überallhin mit dem Zug reisen.
    fr: Avec plus de vacances, je voyagerais partout en train.
    it: Con più ferie, viaggerei ovunque in treno.
    pt: Com mais férias, eu viajaria de trem para todo lugar.
    ru: Будь отпуск подлиннее, я бы везде ездил на поезде.
phrases:
  - es: viajar ligero de equipaje
    en: to travel light
    bg: пътувам с малко багаж
    de: mit leichtem Gepäck reisen
    fr: voyager léger
    it: viaggiare leggeri
    pt: viajar com pouca bagagem
    ru: путешествовать налегке
