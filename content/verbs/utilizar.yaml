infinitive: utilizar
rank: 87
publishedAt: 2026-12-14
image: [toolbox, screwdriver]
english: [use, uses, used, used, using]
meanings:
  en: [to use, to make use of]
  bg: [използвам]
  de: [benutzen, verwenden]
  fr: [utiliser]
  it: [utilizzare, usare]
  pt: [utilizar, usar]
  ru: [использовать, пользоваться]
synonyms: [usar, emplear]
examples:
  - form: present nosotros
    es: En este restaurante solo _utilizamos_ aceite de oliva.
    en: In this restaurant we only use olive oil.
    bg: В този ресторант използваме само зехтин.
    de: In diesem Restaurant verwenden wir nur Olivenöl.
    fr: Dans ce restaurant, nous n’utilisons que de l’huile d’olive.
    it: In questo ristorante utilizziamo solo olio d’oliva.
    pt: Neste restaurante só utilizamos azeite de oliva.
    ru: В этом ресторане мы используем только оливковое масло.
  - form: preterite yo
    es: _Utilicé_ una moneda para aflojar el tornillo.
    en: I used a coin to loosen the screw.
    bg: Използвах монета, за да разхлабя винта.
    de: Ich habe eine Münze benutzt, um die Schraube zu lösen.
    fr: J’ai utilisé une pièce pour desserrer la vis.
    it: Ho usato una moneta per allentare la vite.
    pt: Usei uma moeda para afrouxar o parafuso.
    ru: Я воспользовался монетой, чтобы ослабить винт.
  - form: imperfect ellos
    es: Los romanos _utilizaban_ la sal para conservar el pescado.
    en: The Romans used salt to preserve fish.
    bg: Римляните са използвали сол, за да съхраняват рибата.
    de: Die Römer verwendeten Salz, um Fisch haltbar zu machen.
    fr: Les Romains utilisaient le sel pour conserver le poisson.
    it: I Romani utilizzavano il sale per conservare il pesce.
    pt: Os romanos utilizavam o sal para conservar o peixe.
    ru: Римляне использовали соль для хранения рыбы.
  - form: future el
    es: La nueva fábrica _utilizará_ energía solar.
    en: The new factory will use solar power.
    bg: Новата фабрика ще използва слънчева енергия.
    de: Die neue Fabrik wird Solarenergie nutzen.
    fr: La nouvelle usine utilisera l’énergie solaire.
    it: La nuova fabbrica utilizzerà l’energia solare.
    pt: A nova fábrica utilizará energia solar.
    ru: Новый завод будет использовать солнечную энергию.
  - form: presentProgressive tu
    es: Perdona, ¿_estás utilizando_ este enchufe?
    en: Excuse me, are you using this socket?
    bg: Извинявай, използваш ли този контакт?
    de: Entschuldige, benutzt du gerade diese Steckdose?
    fr: Excuse-moi, tu utilises cette prise ?
    it: Scusa, stai usando questa presa?
    pt: Com licença, você está usando esta tomada?
    ru: Извини, ты пользуешься этой розеткой?
  - form: presentSubjunctive vosotros
    es: Os recomiendo que _utilicéis_ el transporte público.
    en: I recommend that you all use public transport.
    bg: Препоръчвам ви да използвате обществения транспорт.
    de: Ich empfehle euch, öffentliche Verkehrsmittel zu benutzen.
    fr: Je vous recommande d’utiliser les transports en commun.
    it: Vi consiglio di utilizzare i mezzi pubblici.
    pt: Recomendo que vocês utilizem o transporte público.
    ru: Советую вам пользоваться общественным транспортом.
phrases:
  - es: fácil de utilizar
    en: easy to use
    bg: лесен за използване
    de: einfach zu bedienen
    fr: facile à utiliser
    it: facile da usare
    pt: fácil de usar
    ru: простой в использовании
  - es: utilizar como excusa
    en: to use as an excuse
    bg: използвам като оправдание
    de: als Ausrede benutzen
    fr: utiliser comme prétexte
    it: usare come scusa
    pt: usar como desculpa
    ru: использовать как предлог
