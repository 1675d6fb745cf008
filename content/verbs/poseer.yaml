infinitive: poseer
rank: 331
publishedAt: 2027-01-04
image: [castle, old-key]
english: [possess, possesses, possessed, possessed, possessing]
omitTenses: [presentProgressive, imperfectProgressive]
meanings:
  en: [to possess, to own]
  bg: [притежавам]
  de: [besitzen]
  fr: [posséder]
  it: [possedere]
  pt: [possuir]
  ru: [владеть, обладать]
synonyms: [tener]
antonyms: [carecer]
examples:
  - form: present el
    es: El museo _posee_ una magnífica colección de tapices.
    en: The museum possesses a magnificent collection of tapestries.
    bg: Музеят притежава великолепна колекция от гоблени.
    de: Das Museum besitzt eine prächtige Sammlung von Wandteppichen.
    fr: Le musée possède une magnifique collection de tapisseries.
    it: Il museo possiede una magnifica collezione di arazzi.
    pt: O museu possui uma magnífica coleção de tapeçarias.
    ru: Музей обладает великолепной коллекцией гобеленов.
  - form: preterite ellos
    es: Los duques _poseyeron_ este palacio durante tres siglos.
    en: The dukes owned this palace for three centuries.
    bg: Херцозите са притежавали този дворец в продължение на три века.
    de: Die Herzöge besaßen diesen Palast drei Jahrhunderte lang.
    fr: Les ducs ont possédé ce palais pendant trois siècles.
    it: I duchi possedettero questo palazzo per tre secoli.
    pt: Os duques possuíram este palácio durante três séculos.
    ru: Герцоги владели этим дворцом три столетия.
  - form: imperfect nosotros
    es: En la riada perdimos todo lo que _poseíamos_.
    en: We lost everything we owned in the flood.
    bg: При наводнението загубихме всичко, което притежавахме.
    de: Beim Hochwasser verloren wir alles, was wir besaßen.
    fr: Dans l’inondation, nous avons perdu tout ce que nous possédions.
    it: Nell’alluvione abbiamo perso tutto ciò che possedevamo.
    pt: Na enchente, perdemos tudo o que possuíamos.
    ru: Во время наводнения мы потеряли всё, что имели.
phrases:
  - es: poseer un don
    en: to have a gift
    bg: притежавам дарба
    de: eine Gabe besitzen
    fr: posséder un don
    it: possedere un dono
    pt: possuir um dom
    ru: обладать даром
