infinitive: arrestar
rank: 527
publishedAt: 2026-12-14
image: [police-officer, chains]
english: [arrest, arrests, arrested, arrested, arresting]
meanings:
  en: [to arrest]
  bg: [арестувам]
  de: [verhaften, festnehmen]
  fr: [arrêter (un suspect)]
  it: [arrestare]
  pt: [prender (um suspeito), deter]
  ru: [арестовывать]
synonyms: [detener, apresar]
antonyms: [liberar, soltar]
examples:
  - form: present el
    es: En el último capítulo, la inspectora _arresta_ al mayordomo.
    en: In the last chapter, the inspector arrests the butler.
    bg: В последната глава инспекторката арестува иконома.
    de: Im letzten Kapitel verhaftet die Kommissarin den Butler.
    fr: Au dernier chapitre, l’inspectrice arrête le majordome.
    it: Nell’ultimo capitolo l’ispettrice arresta il maggiordomo.
    pt: No último capítulo, a inspetora prende o mordomo.
    ru: В последней главе инспектор арестовывает дворецкого.
  - form: preterite ellos
    es: Lo _arrestaron_ por conducir un coche robado.
    en: They arrested him for driving a stolen car.
    bg: Арестуваха го, защото караше крадена кола.
    de: Sie nahmen ihn fest, weil er ein gestohlenes Auto fuhr.
    fr: Ils l’ont arrêté parce qu’il conduisait une voiture volée.
    it: Lo hanno arrestato perché guidava un’auto rubata.
    pt: Eles o prenderam por dirigir um carro roubado.
    ru: Его арестовали за езду на угнанной машине.
  - form: future nosotros
    es: En cuanto tengamos pruebas, _arrestaremos_ a toda la banda.
    en: As soon as we have evidence, we’ll arrest the whole gang.
    bg: Щом имаме доказателства, ще арестуваме цялата банда.
    de: Sobald wir Beweise haben, werden wir die ganze Bande verhaften.
    fr: Dès que nous aurons des preuves, nous arrêterons toute la bande.
    it: Appena avremo le prove, arresteremo tutta la banda.
    pt: Assim que tivermos provas, prenderemos toda a quadrilha.
    ru: Как только у нас будут доказательства, мы арестуем всю банду.
phrases:
  - es: arrestar a un sospechoso
    en: to arrest a suspect
    bg: арестувам заподозрян
    de: einen Verdächtigen festnehmen
    fr: arrêter un suspect
    it: arrestare un sospettato
    pt: prender um suspeito
    ru: арестовать подозреваемого
