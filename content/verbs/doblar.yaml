infinitive: doblar
rank: 473
publishedAt: 2027-03-08
image: [t-shirt, right-arrow-curving-down]
english: [fold, folds, folded, folded, folding]
meanings:
  en: [to fold, to bend, to dub (a film)]
  bg: [сгъвам, огъвам, дублирам]
  de: [falten, biegen, synchronisieren]
  fr: [plier, courber, doubler (un film)]
  it: [piegare, doppiare]
  pt: [dobrar, dublar]
  ru: [складывать (пополам), сгибать, дублировать (фильм)]
reflexive: doblarse
synonyms: [plegar, torcer]
antonyms: [desdoblar, enderezar]
examples:
  - form: present ellos
    es: En España _doblan_ casi todas las películas.
    en: In Spain they dub almost all films.
    bg: В Испания дублират почти всички филми.
    de: In Spanien synchronisiert man fast alle Filme.
    fr: En Espagne, on double presque tous les films.
    it: In Spagna doppiano quasi tutti i film.
    pt: Na Espanha, dublam quase todos os filmes.
    ru: В Испании дублируют почти все фильмы.
  - form: preterite yo
    es: _Doblé_ las camisetas y las guardé en el cajón.
    en: I folded the T-shirts and put them in the drawer.
    bg: Сгънах тениските и ги прибрах в чекмеджето.
    de: Ich habe die T-Shirts gefaltet und in die Schublade gelegt.
    fr: J’ai plié les tee-shirts et je les ai rangés dans le tiroir.
    it: Ho piegato le magliette e le ho messe nel cassetto.
    pt: Dobrei as camisetas e guardei na gaveta.
    ru: Я сложил футболки и убрал их в ящик.
  - form: imperative vosotros
    es: _Doblad_ las rodillas y mantened la espalda recta.
    en: Bend your knees and keep your back straight.
    bg: Свийте коленете и дръжте гърба изправен.
    de: Beugt die Knie und haltet den Rücken gerade.
    fr: Pliez les genoux et gardez le dos droit.
    it: Piegate le ginocchia e tenete la schiena dritta.
    pt: Dobrem os joelhos e mantenham as costas retas.
    ru: Согните колени и держите спину прямо.
phrases:
  - es: doblar la esquina
    en: to turn the corner
    bg: завивам зад ъгъла
    de: um die Ecke biegen
    fr: tourner au coin de la rue
    it: girare l’angolo
    pt: dobrar a esquina
    ru: завернуть за угол
