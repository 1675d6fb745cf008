infinitive: aprovechar
rank: 268
publishedAt: 2026-12-14
image: [sailboat, wind-face mirrored]
english: [take advantage, takes advantage, took advantage, taken advantage, taking advantage]
meanings:
  en: [to make the most of, to take advantage of]
  bg: [възползвам се, оползотворявам]
  de: [nutzen, ausnutzen]
  fr: [profiter de, tirer parti de]
  it: [approfittare, sfruttare]
  pt: [aproveitar]
  ru: [пользоваться, использовать]
reflexive: aprovecharse
synonyms: [utilizar]
antonyms: [desaprovechar, desperdiciar]
examples:
  - form: present yo
    es: _Aprovecho_ el trayecto en metro para leer.
    en: I use my journey on the underground to read.
    bg: Използвам пътуването с метрото, за да чета.
    de: Ich nutze die U-Bahn-Fahrt zum Lesen.
    fr: Je profite du trajet en métro pour lire.
    it: Approfitto del tragitto in metro per leggere.
    pt: Aproveito o trajeto de metrô para ler.
    ru: Я использую время поездки в метро, чтобы почитать.
  - form: preterite el
    es: El gato _aprovechó_ un descuido para escaparse.
    en: The cat took advantage of a moment’s inattention to escape.
    bg: Котката се възползва от миг невнимание, за да избяга.
    de: Die Katze nutzte einen unachtsamen Moment zur Flucht.
    fr: Le chat a profité d’un moment d’inattention pour s’enfuir.
    it: Il gatto ha approfittato di una distrazione per scappare.
    pt: O gato aproveitou um descuido para fugir.
    ru: Кот воспользовался моментом и сбежал.
  - form: imperative vosotros
    es: _Aprovechad_ el buen tiempo, que mañana llueve.
    en: Make the most of the good weather, it’s going to rain tomorrow.
    bg: Възползвайте се от хубавото време, че утре ще вали.
    de: Nutzt das schöne Wetter, morgen regnet es.
    fr: Profitez du beau temps, il va pleuvoir demain.
    it: Approfittate del bel tempo, domani piove.
    pt: Aproveitem o tempo bom, que amanhã chove.
    ru: Пользуйтесь хорошей погодой, завтра будет дождь.
phrases:
  - es: ¡Que aproveche!
    en: Enjoy your meal!
    bg: Добър апетит!
    de: Guten Appetit!
    fr: Bon appétit !
    it: Buon appetito!
    pt: Bom apetite!
    ru: Приятного аппетита!
  - es: aprovechar la ocasión
    en: to seize the opportunity
    bg: възползвам се от случая
    de: die Gelegenheit nutzen
    fr: profiter de l’occasion
    it: cogliere l’occasione
    pt: aproveitar a oportunidade
    ru: пользоваться случаем
