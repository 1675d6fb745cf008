infinitive: deshacer
rank: 543
publishedAt: 2027-04-19
image: [knot, right-arrow-curving-left]
english: [undo, undoes, undid, undone, undoing]
meanings:
  en: [to undo, to unpack, to melt]
  bg: [развалям (направеното), развързвам, разопаковам]
  de: [rückgängig machen, lösen (Knoten), auspacken]
  fr: [défaire, annuler, faire fondre]
  it: [disfare, annullare, sciogliere]
  pt: [desfazer, derreter]
  ru: [отменять (действие), развязывать, распаковывать]
reflexive: deshacerse
synonyms: [desatar, desmontar, derretir]
antonyms: [hacer]
examples:
  - form: present yo
    es: ¿Cómo _deshago_ el último cambio del documento?
    en: How do I undo the last change to the document?
    bg: Как да отменя последната промяна в документа?
    de: Wie mache ich die letzte Änderung im Dokument rückgängig?
    fr: Comment est-ce que j’annule la dernière modification du document ?
    it: Come annullo l’ultima modifica del documento?
    pt: Como desfaço a última alteração do documento?
    ru: Как мне отменить последнее изменение в документе?
  - form: preterite el
    es: El marinero _deshizo_ el nudo en un segundo.
    en: The sailor undid the knot in a second.
    bg: Морякът развърза възела за секунда.
    de: Der Matrose löste den Knoten im Nu.
    fr: Le marin a défait le nœud en une seconde.
    it: Il marinaio ha sciolto il nodo in un secondo.
    pt: O marinheiro desfez o nó em um segundo.
    ru: Моряк развязал узел за секунду.
  - form: presentPerfect nosotros
    es: Aún no _hemos deshecho_ las maletas.
    en: We haven’t unpacked our suitcases yet.
    bg: Още не сме разопаковали куфарите.
    de: Wir haben die Koffer noch nicht ausgepackt.
    fr: Nous n’avons pas encore défait les valises.
    it: Non abbiamo ancora disfatto le valigie.
    pt: Ainda não desfizemos as malas.
    ru: Мы ещё не разобрали чемоданы.
phrases:
  - es: deshacerse de algo
    en: to get rid of something
    bg: отървавам се от нещо
    de: etwas loswerden
    fr: se débarrasser de quelque chose
    it: disfarsi di qualcosa
    pt: desfazer-se de algo
    ru: избавиться от чего-либо
