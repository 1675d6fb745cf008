infinitive: defender
rank: 217
publishedAt: 2026-12-14
image: [shield, castle]
english: [defend, defends, defended, defended, defending]
meanings:
  en: [to defend, to stand up for]
  bg: [защитавам, отбранявам]
  de: [verteidigen]
  fr: [défendre]
  it: [difendere]
  pt: [defender]
  ru: [защищать, отстаивать]
reflexive: defenderse
synonyms: [proteger]
antonyms: [atacar]
examples:
  - form: present tu
    es: ¿Por qué _defiendes_ siempre a tu jefe?
    en: Why do you always defend your boss?
    bg: Защо винаги защитаваш шефа си?
    de: Warum verteidigst du immer deinen Chef?
    fr: Pourquoi défends-tu toujours ton patron ?
    it: Perché difendi sempre il tuo capo?
    pt: Por que você sempre defende seu chefe?
    ru: Почему ты всегда защищаешь своего начальника?
  - form: preterite ellos
    es: Los soldados _defendieron_ el castillo durante meses.
    en: The soldiers defended the castle for months.
    bg: Войниците отбраняваха замъка месеци наред.
    de: Die Soldaten verteidigten die Burg monatelang.
    fr: Les soldats ont défendu le château pendant des mois.
    it: I soldati difesero il castello per mesi.
    pt: Os soldados defenderam o castelo durante meses.
    ru: Солдаты несколько месяцев защищали замок.
  - form: nearFuture yo
    es: _Voy a defender_ mi tesis en junio.
    en: I am going to defend my thesis in June.
    bg: Ще защитавам дисертацията си през юни.
    de: Ich werde meine Doktorarbeit im Juni verteidigen.
    fr: Je vais soutenir ma thèse en juin.
    it: Discuterò la mia tesi a giugno.
    pt: Vou defender minha tese em junho.
    ru: Я буду защищать диссертацию в июне.
phrases:
  - es: defender a capa y espada
    en: to defend tooth and nail
    bg: защитавам със зъби и нокти
    de: mit Zähnen und Klauen verteidigen
    fr: défendre bec et ongles
    it: difendere a spada tratta
    pt: defender com unhas e dentes
    ru: стоять горой
