infinitive: desarrollar
rank: 121
publishedAt: 2026-12-14
image: [technologist, seedling]
english: [develop, develops, developed, developed, developing]
meanings:
  en: [to develop]
  bg: [развивам, разработвам]
  de: [entwickeln]
  fr: [développer]
  it: [sviluppare]
  pt: [desenvolver]
  ru: [развивать, разрабатывать]
reflexive: desarrollarse
synonyms: [elaborar, ampliar]
examples:
  - form: present nosotros
    es: En mi empresa _desarrollamos_ aplicaciones para móviles.
    en: At my company we develop mobile apps.
    bg: В моята фирма разработваме мобилни приложения.
    de: In meiner Firma entwickeln wir Apps für Handys.
    fr: Dans mon entreprise, nous développons des applications mobiles.
    it: Nella mia azienda sviluppiamo applicazioni per cellulari.
    pt: Na minha empresa, desenvolvemos aplicativos para celular.
    ru: В нашей компании мы разрабатываем мобильные приложения.
  - form: preterite ellos
    es: Los científicos _desarrollaron_ la vacuna en un año.
    en: The scientists developed the vaccine in a year.
    bg: Учените разработиха ваксината за една година.
    de: Die Wissenschaftler entwickelten den Impfstoff in einem Jahr.
    fr: Les scientifiques ont développé le vaccin en un an.
    it: Gli scienziati hanno sviluppato il vaccino in un anno.
    pt: Os cientistas desenvolveram a vacina em um ano.
    ru: Учёные разработали вакцину за год.
  - form: imperative tu
    es: _Desarrolla_ un poco más esta idea.
    en: Develop this idea a little further.
    bg: Развий още малко тази идея.
    de: Führ diesen Gedanken noch etwas weiter aus.
    fr: Développe un peu plus cette idée.
    it: Sviluppa un po’ di più questa idea.
    pt: Desenvolva um pouco mais esta ideia.
    ru: Развей эту мысль ещё немного.
phrases:
  - es: desarrollar una habilidad
    en: to develop a skill
    bg: развивам умение
    de: eine Fähigkeit entwickeln
    fr: développer une compétence
    it: sviluppare un’abilità
    pt: desenvolver uma habilidade
    ru: развивать навык
