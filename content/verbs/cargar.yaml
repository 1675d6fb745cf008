infinitive: cargar
rank: 475
publishedAt: 2027-03-08
image: [battery, articulated-lorry]
english: [load, loads, loaded, loaded, loading]
meanings:
  en: [to load, to charge (a battery), to carry]
  bg: [товаря, зареждам, нося]
  de: [laden, aufladen, schleppen]
  fr: [charger, porter]
  it: [caricare, portare]
  pt: [carregar]
  ru: [грузить, заряжать, таскать]
reflexive: cargarse
synonyms: [recargar, acarrear]
antonyms: [descargar]
examples:
  - form: present yo
    es: _Cargo_ el móvil todas las noches.
    en: I charge my phone every night.
    bg: Зареждам телефона си всяка нощ.
    de: Ich lade mein Handy jede Nacht auf.
    fr: Je charge mon portable toutes les nuits.
    it: Carico il cellulare tutte le notti.
    pt: Carrego o celular todas as noites.
    ru: Я заряжаю телефон каждую ночь.
  - form: preterite tu
    es: ¿_Cargaste_ tú solo con todas las bolsas?
    en: Did you carry all the bags by yourself?
    bg: Сам ли пренесе всичките торби?
    de: Hast du alle Tüten allein geschleppt?
    fr: Tu as porté tous les sacs tout seul ?
    it: Hai portato tutte le borse da solo?
    pt: Você carregou todas as sacolas sozinho?
    ru: Ты один тащил все пакеты?
  - form: presentProgressive ellos
    es: _Están cargando_ los muebles en la furgoneta.
    en: They are loading the furniture into the van.
    bg: Товарят мебелите в микробуса.
    de: Sie laden gerade die Möbel in den Transporter.
    fr: Ils sont en train de charger les meubles dans la camionnette.
    it: Stanno caricando i mobili sul furgone.
    pt: Eles estão carregando a van com os móveis.
    ru: Они грузят мебель в фургон.
phrases:
  - es: cargar las pilas
    en: to recharge one’s batteries
    bg: зареждам батериите
    de: neue Kraft tanken
    fr: recharger ses batteries
    it: ricaricare le pile
    pt: recarregar as energias
    ru: набираться сил
