infinitive: borrar
rank: 575
publishedAt: 2027-05-10
image: [pencil, cross-mark]
english: [erase, erases, erased, erased, erasing]
meanings:
  en: [to erase, to delete]
  bg: [изтривам, заличавам]
  de: [löschen, ausradieren]
  fr: [effacer, supprimer]
  it: [cancellare]
  pt: [apagar, excluir]
  ru: [стирать, удалять]
reflexive: borrarse
synonyms: [eliminar, suprimir]
examples:
  - form: present ellos
    es: Las olas _borran_ nuestras huellas en la arena.
    en: The waves wash away our footprints in the sand.
    bg: Вълните заличават стъпките ни по пясъка.
    de: Die Wellen verwischen unsere Spuren im Sand.
    fr: Les vagues effacent nos traces sur le sable.
    it: Le onde cancellano le nostre orme sulla sabbia.
    pt: As ondas apagam nossas pegadas na areia.
    ru: Волны стирают наши следы на песке.
  - form: preterite yo
    es: _Borré_ sin querer las fotos de las vacaciones.
    en: I accidentally deleted the holiday photos.
    bg: Без да искам, изтрих снимките от почивката.
    de: Ich habe aus Versehen die Urlaubsfotos gelöscht.
    fr: J’ai effacé les photos des vacances sans le vouloir.
    it: Ho cancellato per sbaglio le foto delle vacanze.
    pt: Apaguei sem querer as fotos das férias.
    ru: Я нечаянно удалил фотографии из отпуска.
  - form: negativeImperative el
    es: _No borre_ la pizarra todavía, por favor.
    en: Please don’t wipe the board yet.
    bg: Моля, не изтривайте още дъската.
    de: Bitte wischen Sie die Tafel noch nicht ab.
    fr: N’effacez pas encore le tableau, s’il vous plaît.
    it: Non cancelli ancora la lavagna, per favore.
    pt: Não apague a lousa ainda, por favor.
    ru: Пожалуйста, пока не стирайте с доски.
phrases:
  - es: borrar del mapa
    en: to wipe off the map
    bg: заличавам от картата
    de: von der Landkarte tilgen
    fr: rayer de la carte
    it: cancellare dalla faccia della terra
    pt: varrer do mapa
    ru: стереть с лица земли
