infinitive: montar
rank: 459
publishedAt: 2027-02-22
image: [horse-racing, bicycle]
english: [ride, rides, rode, ridden, riding]
meanings:
  en: [to ride, to assemble, to set up (a business)]
  bg: [яздя, сглобявам, организирам]
  de: [reiten, aufbauen, gründen]
  fr: [monter, assembler]
  it: [montare, cavalcare, mettere su]
  pt: [montar, andar (a cavalo ou de bicicleta)]
  ru: [ездить верхом, собирать, устраивать]
reflexive: montarse
synonyms: [cabalgar, armar]
antonyms: [desmontar]
examples:
  - form: present el
    es: Mi sobrina _monta_ a caballo todos los sábados.
    en: My niece goes horse riding every Saturday.
    bg: Племенницата ми язди кон всяка събота.
    de: Meine Nichte reitet jeden Samstag.
    fr: Ma nièce monte à cheval tous les samedis.
    it: Mia nipote va a cavallo tutti i sabati.
    pt: Minha sobrinha anda a cavalo todo sábado.
    ru: Моя племянница каждую субботу ездит верхом.
  - form: preterite nosotros
    es: Ayer _montamos_ el armario sin mirar las instrucciones.
    en: Yesterday we assembled the wardrobe without looking at the instructions.
    bg: Вчера сглобихме гардероба, без да гледаме инструкциите.
    de: Gestern haben wir den Schrank aufgebaut, ohne in die Anleitung zu schauen.
    fr: Hier, nous avons monté l’armoire sans regarder la notice.
    it: Ieri abbiamo montato l’armadio senza guardare le istruzioni.
    pt: Ontem montamos o armário sem olhar as instruções.
    ru: Вчера мы собрали шкаф, не глядя в инструкцию.
  - form: nearFuture ellos
    es: Ana y Luis _van a montar_ una librería.
    en: Ana and Luis are going to set up a bookshop.
    bg: Ана и Луис ще отворят книжарница.
    de: Ana und Luis werden eine Buchhandlung aufmachen.
    fr: Ana et Luis vont monter une librairie.
    it: Ana e Luis metteranno su una libreria.
    pt: Ana e Luis vão montar uma livraria.
    ru: Ана и Луис собираются открыть книжный магазин.
phrases:
  - es: montar en bicicleta
    en: to ride a bike
    bg: карам колело
    de: Fahrrad fahren
    fr: faire du vélo
    it: andare in bicicletta
    pt: andar de bicicleta
    ru: кататься на велосипеде
