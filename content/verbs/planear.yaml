infinitive: planear
rank: 468
publishedAt: 2026-12-14
image: [world-map, spiral-notepad]
english: [plan, plans, planned, planned, planning]
meanings:
  en: [to plan, to glide]
  bg: [планирам, замислям]
  de: [planen, gleiten]
  fr: [projeter, planifier, planer]
  it: [progettare, pianificare, planare]
  pt: [planejar, planar]
  ru: [планировать]
synonyms: [planificar, proyectar]
antonyms: [improvisar]
examples:
  - form: present vosotros
    es: ¿_Planeáis_ quedaros mucho tiempo en Valencia?
    en: Are you all planning to stay in Valencia long?
    bg: Планирате ли да останете дълго във Валенсия?
    de: Plant ihr, lange in Valencia zu bleiben?
    fr: Vous prévoyez de rester longtemps à Valence ?
    it: Avete in programma di restare a lungo a Valencia?
    pt: Vocês planejam ficar muito tempo em Valência?
    ru: Вы планируете надолго остаться в Валенсии?
  - form: preterite ellos
    es: Los presos _planearon_ la fuga durante meses.
    en: The prisoners planned their escape for months.
    bg: Затворниците планираха бягството месеци наред.
    de: Die Häftlinge planten die Flucht monatelang.
    fr: Les détenus ont planifié leur évasion pendant des mois.
    it: I detenuti hanno pianificato la fuga per mesi.
    pt: Os presos planejaram a fuga durante meses.
    ru: Заключённые месяцами планировали побег.
  - form: presentProgressive yo
    es: _Estoy planeando_ una sorpresa para mi mujer.
    en: I’m planning a surprise for my wife.
    bg: Планирам изненада за жена си.
    de: Ich plane gerade eine Überraschung für meine Frau.
    fr: Je suis en train de préparer une surprise pour ma femme.
    it: Sto organizzando una sorpresa per mia moglie.
    pt: Estou planejando uma surpresa para a minha mulher.
    ru: Я планирую сюрприз для жены.
phrases:
  - es: según lo planeado
    en: according to plan
    bg: по план
    de: wie geplant
    fr: comme prévu
    it: secondo i piani
    pt: conforme o planejado
    ru: по плану
