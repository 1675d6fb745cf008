infinitive: marcharse
rank: 376
publishedAt: 2026-12-14
image: [person-walking, luggage]
english: [leave, leaves, left, left, leaving]
meanings:
  en: [to leave, to go away]
  bg: [тръгвам си, заминавам]
  de: [weggehen, fortgehen]
  fr: [partir, s’en aller]
  it: [andarsene, partire]
  pt: [ir embora, partir]
  ru: [уходить, уезжать]
synonyms: [irse, partir]
antonyms: [quedarse, llegar]
examples:
  - form: present vosotros
    es: ¿Ya _os marcháis_, sin tomar postre?
    en: Are you all leaving already, without dessert?
    bg: Вече ли си тръгвате, без десерт?
    de: Geht ihr schon, ohne Nachtisch?
    fr: Vous partez déjà, sans prendre de dessert ?
    it: Ve ne andate già, senza prendere il dolce?
    pt: Vocês já vão embora, sem comer a sobremesa?
    ru: Вы уже уходите, без десерта?
  - form: preterite el
    es: Javier _se marchó_ sin despedirse de nadie.
    en: Javier left without saying goodbye to anyone.
    bg: Хавиер си тръгна, без да се сбогува с никого.
    de: Javier ging, ohne sich von jemandem zu verabschieden.
    fr: Javier est parti sans dire au revoir à personne.
    it: Javier se n’è andato senza salutare nessuno.
    pt: Javier foi embora sem se despedir de ninguém.
    ru: Хавьер ушёл, ни с кем не попрощавшись.
  - form: pluperfect ellos
    es: Cuando llegué, los músicos ya _se habían marchado_.
    en: When I arrived, the musicians had already left.
    bg: Когато пристигнах, музикантите вече си бяха тръгнали.
    de: Als ich ankam, waren die Musiker schon gegangen.
    fr: Quand je suis arrivé, les musiciens étaient déjà partis.
    it: Quando sono arrivato, i musicisti se n’erano già andati.
    pt: Quando cheguei, os músicos já tinham ido embora.
    ru: Когда я пришёл, музыканты уже ушли.
phrases:
  - es: marcharse de casa
    en: to leave home
    bg: напускам дома
    de: von zu Hause ausziehen
    fr: quitter la maison
    it: andarsene di casa
    pt: sair de casa
    ru: уходить из дома
