infinitive: desaparecer
rank: 215
publishedAt: 2026-12-14
image: [dotted-line-face, dashing-away]
english: [disappear, disappears, disappeared, disappeared, disappearing]
meanings:
  en: [to disappear]
  bg: [изчезвам]
  de: [verschwinden]
  fr: [disparaître]
  it: [sparire, scomparire]
  pt: [desaparecer, sumir]
  ru: [исчезать, пропадать]
synonyms: [esfumarse, desvanecerse]
antonyms: [aparecer]
examples:
  - form: present tu
    es: Siempre _desapareces_ cuando hay que recoger.
    en: You always disappear when it’s time to tidy up.
    bg: Винаги изчезваш, когато трябва да се разтребва.
    de: Du verschwindest immer, wenn aufgeräumt werden muss.
    fr: Tu disparais toujours quand il faut ranger.
    it: Sparisci sempre quando c’è da mettere a posto.
    pt: Você sempre some na hora de arrumar.
    ru: Ты всегда исчезаешь, когда нужно убираться.
  - form: preterite ellos
    es: Las croquetas _desaparecieron_ en cinco minutos.
    en: The croquettes disappeared in five minutes.
    bg: Крокетите изчезнаха за пет минути.
    de: Die Kroketten waren in fünf Minuten verschwunden.
    fr: Les croquettes ont disparu en cinq minutes.
    it: Le crocchette sono sparite in cinque minuti.
    pt: Os croquetes desapareceram em cinco minutos.
    ru: Крокеты исчезли за пять минут.
  - form: pluperfect el
    es: Cuando volví, mi maleta _había desaparecido_.
    en: When I got back, my suitcase had disappeared.
    bg: Когато се върнах, куфарът ми беше изчезнал.
    de: Als ich zurückkam, war mein Koffer verschwunden.
    fr: Quand je suis revenu, ma valise avait disparu.
    it: Quando sono tornato, la mia valigia era sparita.
    pt: Quando voltei, minha mala tinha desaparecido.
    ru: Когда я вернулся, моего чемодана уже не было.
phrases:
  - es: desaparecer sin dejar rastro
    en: to vanish without trace
    bg: изчезвам безследно
    de: spurlos verschwinden
    fr: disparaître sans laisser de traces
    it: sparire senza lasciare traccia
    pt: desaparecer sem deixar rastro
    ru: исчезнуть бесследно
