infinitive: nombrar
rank: 504
publishedAt: 2026-12-14
image: [label, index-pointing-at-the-viewer]
english: [name, names, named, named, naming]
meanings:
  en: [to name, to appoint, to mention]
  bg: [назовавам, назначавам, споменавам]
  de: [nennen, ernennen, erwähnen]
  fr: [nommer, mentionner]
  it: [nominare]
  pt: [nomear, mencionar]
  ru: [называть, назначать, упоминать]
synonyms: [mencionar, designar]
antonyms: [destituir]
examples:
  - form: present el
    es: El autor _nombra_ a su maestra en el prólogo.
    en: The author mentions his teacher in the preface.
    bg: Авторът споменава учителката си в предговора.
    de: Der Autor erwähnt seine Lehrerin im Vorwort.
    fr: L’auteur mentionne son institutrice dans la préface.
    it: L’autore nomina la sua maestra nella prefazione.
    pt: O autor menciona sua professora no prefácio.
    ru: Автор упоминает свою учительницу в предисловии.
  - form: preterite ellos
    es: A Teresa la _nombraron_ directora del hospital.
    en: They appointed Teresa director of the hospital.
    bg: Назначиха Тереса за директорка на болницата.
    de: Sie haben Teresa zur Direktorin des Krankenhauses ernannt.
    fr: Ils ont nommé Teresa directrice de l’hôpital.
    it: Hanno nominato Teresa direttrice dell’ospedale.
    pt: Nomearam a Teresa diretora do hospital.
    ru: Тересу назначили директором больницы.
  - form: imperative tu
    es: _Nombra_ tres ríos de España.
    en: Name three rivers in Spain.
    bg: Назови три реки в Испания.
    de: Nenne drei Flüsse in Spanien.
    fr: Nomme trois fleuves d’Espagne.
    it: Nomina tre fiumi della Spagna.
    pt: Cite três rios da Espanha.
    ru: Назови три реки Испании.
phrases:
  - es: nombrar heredero a alguien
    en: to name someone as one’s heir
    bg: посочвам някого за наследник
    de: jemanden als Erben einsetzen
    fr: désigner quelqu’un comme héritier
    it: nominare qualcuno erede
    pt: nomear alguém herdeiro
    ru: назначать кого-либо наследником
