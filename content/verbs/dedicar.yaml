infinitive: dedicar
rank: 228
publishedAt: 2026-12-14
image: [closed-book, heart-with-ribbon]
english: [dedicate, dedicates, dedicated, dedicated, dedicating]
meanings:
  en: [to dedicate, to devote]
  bg: [посвещавам, отделям]
  de: [widmen]
  fr: [consacrer, dédier]
  it: [dedicare]
  pt: [dedicar]
  ru: [посвящать, уделять]
reflexive: dedicarse
synonyms: [destinar, consagrar]
examples:
  - form: present tu
    es: ¿Cuántas horas _dedicas_ al piano cada semana?
    en: How many hours do you devote to the piano each week?
    bg: Колко часа отделяш за пианото всяка седмица?
    de: Wie viele Stunden widmest du jede Woche dem Klavier?
    fr: Combien d’heures consacres-tu au piano chaque semaine ?
    it: Quante ore dedichi al pianoforte ogni settimana?
    pt: Quantas horas você dedica ao piano por semana?
    ru: Сколько часов в неделю ты уделяешь фортепиано?
  - form: preterite el
    es: La actriz _dedicó_ el premio a su madre.
    en: The actress dedicated the award to her mother.
    bg: Актрисата посвети наградата на майка си.
    de: Die Schauspielerin widmete den Preis ihrer Mutter.
    fr: L’actrice a dédié le prix à sa mère.
    it: L’attrice ha dedicato il premio a sua madre.
    pt: A atriz dedicou o prêmio à mãe.
    ru: Актриса посвятила награду своей матери.
  - form: nearFuture yo
    es: _Voy a dedicar_ la tarde a ordenar el trastero.
    en: I’m going to spend the afternoon tidying the storeroom.
    bg: Ще посветя следобеда на подреждането на килера.
    de: Ich werde den Nachmittag damit verbringen, den Abstellraum aufzuräumen.
    fr: Je vais consacrer l’après-midi à ranger le débarras.
    it: Dedicherò il pomeriggio a riordinare il ripostiglio.
    pt: Vou dedicar a tarde a arrumar o depósito.
    ru: Я собираюсь посвятить вторую половину дня уборке кладовки.
phrases:
  - es: dedicar tiempo a alguien
    en: to make time for someone
    bg: отделям време на някого
    de: jemandem Zeit widmen
    fr: consacrer du temps à quelqu’un
    it: dedicare tempo a qualcuno
    pt: dedicar tempo a alguém
    ru: уделять время кому-либо
