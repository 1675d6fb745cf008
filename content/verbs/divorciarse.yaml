infinitive: divorciarse
rank: 420
publishedAt: 2026-12-14
image: [broken-heart, ring]
english: [get divorced, gets divorced, got divorced, got divorced, getting divorced]
meanings:
  en: [to get divorced]
  bg: [развеждам се]
  de: [sich scheiden lassen]
  fr: [divorcer]
  it: [divorziare]
  pt: [divorciar-se]
  ru: [разводиться]
synonyms: [separarse]
antonyms: [casarse]
examples:
  - form: present ellos
    es: Muchas parejas _se divorcian_ después del verano.
    en: Many couples get divorced after the summer.
    bg: Много двойки се развеждат след лятото.
    de: Viele Paare lassen sich nach dem Sommer scheiden.
    fr: Beaucoup de couples divorcent après l’été.
    it: Molte coppie divorziano dopo l’estate.
    pt: Muitos casais se divorciam depois do verão.
    ru: Многие пары разводятся после лета.
  - form: preterite yo
    es: _Me divorcié_ a los cuarenta años.
    en: I got divorced at forty.
    bg: Разведох се на четирийсет години.
    de: Ich habe mich mit vierzig scheiden lassen.
    fr: J’ai divorcé à quarante ans.
    it: Ho divorziato a quarant’anni.
    pt: Eu me divorciei aos quarenta anos.
    ru: Я развёлся в сорок лет.
  - form: pluperfect el
    es: No sabía que Raúl _se había divorciado_.
    en: I didn’t know Raúl had got divorced.
    bg: Не знаех, че Раул се е развел.
    de: Ich wusste nicht, dass Raúl sich hatte scheiden lassen.
    fr: Je ne savais pas que Raúl avait divorcé.
    it: Non sapevo che Raúl avesse divorziato.
    pt: Eu não sabia que o Raúl tinha se divorciado.
    ru: Я не знал, что Рауль развёлся.
phrases:
  - es: divorciarse de mutuo acuerdo
    en: to divorce by mutual consent
    bg: развеждам се по взаимно съгласие
    de: sich einvernehmlich scheiden lassen
    fr: divorcer par consentement mutuel
    it: divorziare consensualmente
    pt: divorciar-se de comum acordo
    ru: разводиться по взаимному согласию
