infinitive: demostrar
rank: 143
publishedAt: 2026-12-14
image: [scientist, bar-chart]
english: [prove, proves, proved, proved, proving]
meanings:
  en: [to prove, to show, to demonstrate]
  bg: [доказвам, показвам]
  de: [beweisen, zeigen]
  fr: [démontrer, prouver, montrer]
  it: [dimostrare]
  pt: [demonstrar, provar]
  ru: [доказывать, показывать]
synonyms: [probar, mostrar]
antonyms: [refutar]
examples:
  - form: present ellos
    es: Estas fotos _demuestran_ que yo tenía razón.
    en: These photos prove that I was right.
    bg: Тези снимки доказват, че бях прав.
    de: Diese Fotos beweisen, dass ich recht hatte.
    fr: Ces photos prouvent que j’avais raison.
    it: Queste foto dimostrano che avevo ragione io.
    pt: Estas fotos provam que eu tinha razão.
    ru: Эти фотографии доказывают, что я был прав.
  - form: preterite el
    es: La abogada _demostró_ la inocencia de su cliente.
    en: The lawyer proved her client’s innocence.
    bg: Адвокатката доказа невинността на клиента си.
    de: Die Anwältin bewies die Unschuld ihres Mandanten.
    fr: L’avocate a prouvé l’innocence de son client.
    it: L’avvocata ha dimostrato l’innocenza del suo cliente.
    pt: A advogada provou a inocência do seu cliente.
    ru: Адвокат доказала невиновность своего клиента.
  - form: presentPerfect vosotros
    es: Hoy _habéis demostrado_ que sois un gran equipo.
    en: Today you have shown that you’re a great team.
    bg: Днес показахте, че сте страхотен отбор.
    de: Heute habt ihr gezeigt, dass ihr ein tolles Team seid.
    fr: Aujourd’hui, vous avez montré que vous êtes une grande équipe.
    it: Oggi avete dimostrato di essere una grande squadra.
    pt: Hoje vocês mostraram que são um grande time.
    ru: Сегодня вы показали, что вы отличная команда.
phrases:
  - es: demostrar interés
    en: to show interest
    bg: проявявам интерес
    de: Interesse zeigen
    fr: manifester de l’intérêt
    it: dimostrare interesse
    pt: demonstrar interesse
    ru: проявлять интерес
