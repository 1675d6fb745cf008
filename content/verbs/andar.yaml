infinitive: andar
rank: 230
publishedAt: 2026-12-14
image: [woman-walking, footprints]
english: [walk, walks, walked, walked, walking]
meanings:
  en: [to walk, to go, to work (of a machine)]
  bg: [ходя, вървя]
  de: [gehen, laufen, funktionieren]
  fr: [marcher]
  it: [camminare, funzionare]
  pt: [andar, funcionar]
  ru: [ходить, идти, работать (о механизме)]
synonyms: [caminar, funcionar]
examples:
  - form: present tu
    es: _Andas_ demasiado rápido para mí.
    en: You walk too fast for me.
    bg: Ходиш твърде бързо за мен.
    de: Du gehst mir zu schnell.
    fr: Tu marches trop vite pour moi.
    it: Cammini troppo in fretta per me.
    pt: Você anda rápido demais para mim.
    ru: Ты ходишь слишком быстро для меня.
  - form: preterite nosotros
    es: Aquel día _anduvimos_ veinte kilómetros bajo la lluvia.
    en: That day we walked twenty kilometres in the rain.
    bg: В онзи ден изминахме пеша двайсет километра под дъжда.
    de: An jenem Tag gingen wir zwanzig Kilometer im Regen.
    fr: Ce jour-là, nous avons marché vingt kilomètres sous la pluie.
    it: Quel giorno abbiamo camminato per venti chilometri sotto la pioggia.
    pt: Naquele dia andamos vinte quilômetros debaixo de chuva.
    ru: В тот день мы прошли двадцать километров под дождём.
  - form: imperfect el
    es: Con diez meses, mi hijo ya _andaba_.
    en: My son was already walking at ten months.
    bg: На десет месеца синът ми вече ходеше.
    de: Mit zehn Monaten lief mein Sohn schon.
    fr: À dix mois, mon fils marchait déjà.
    it: A dieci mesi mio figlio camminava già.
    pt: Com dez meses, meu filho já andava.
    ru: В десять месяцев мой сын уже ходил.
phrases:
  - es: andarse por las ramas
    en: to beat about the bush
    bg: говоря със заобикалки
    de: um den heißen Brei herumreden
    fr: tourner autour du pot
    it: menare il can per l’aia
    pt: fazer rodeios
    ru: ходить вокруг да около
