infinitive: convertir
rank: 71
publishedAt: 2026-12-14
image: [magic-wand, frog]
english: [convert, converts, converted, converted, converting]
meanings:
  en: [to turn into, to convert]
  bg: [превръщам, преобразувам]
  de: [verwandeln, umwandeln]
  fr: [transformer, convertir]
  it: [trasformare, convertire]
  pt: [transformar, converter]
  ru: [превращать, преобразовывать]
reflexive: convertirse
synonyms: [transformar]
examples:
  - form: present ellos
    es: Estas placas _convierten_ la luz solar en electricidad.
    en: These panels convert sunlight into electricity.
    bg: Тези панели превръщат слънчевата светлина в електричество.
    de: Diese Module wandeln Sonnenlicht in Strom um.
    fr: Ces panneaux convertissent la lumière du soleil en électricité.
    it: Questi pannelli convertono la luce solare in elettricità.
    pt: Estes painéis convertem a luz solar em eletricidade.
    ru: Эти панели преобразуют солнечный свет в электричество.
  - form: preterite el
    es: La bruja _convirtió_ al príncipe en rana.
    en: The witch turned the prince into a frog.
    bg: Вещицата превърна принца в жаба.
    de: Die Hexe verwandelte den Prinzen in einen Frosch.
    fr: La sorcière a transformé le prince en grenouille.
    it: La strega trasformò il principe in una rana.
    pt: A bruxa transformou o príncipe em sapo.
    ru: Ведьма превратила принца в лягушку.
  - form: imperfect yo
    es: De pequeña _convertía_ cualquier caja en un castillo.
    en: As a little girl I would turn any box into a castle.
    bg: Като малка превръщах всеки кашон в замък.
    de: Als kleines Mädchen verwandelte ich jeden Karton in eine Burg.
    fr: Petite, je transformais n’importe quel carton en château.
    it: Da piccola trasformavo qualsiasi scatola in un castello.
    pt: Quando pequena, eu transformava qualquer caixa num castelo.
    ru: В детстве я превращала любую коробку в замок.
  - form: future nosotros
    es: Algún día _convertiremos_ el garaje en un taller.
    en: One day we’ll turn the garage into a workshop.
    bg: Някой ден ще превърнем гаража в работилница.
    de: Eines Tages werden wir die Garage zur Werkstatt umbauen.
    fr: Un jour, nous transformerons le garage en atelier.
    it: Un giorno trasformeremo il garage in un laboratorio.
    pt: Um dia vamos transformar a garagem numa oficina.
    ru: Когда-нибудь мы превратим гараж в мастерскую.
  - form: presentProgressive vosotros
    es: ¡_Estáis convirtiendo_ el salón en una pocilga!
    en: You’re turning the living room into a pigsty!
    bg: Превръщате хола в кочина!
    de: Ihr verwandelt das Wohnzimmer in einen Schweinestall!
    fr: Vous êtes en train de transformer le salon en porcherie !
    it: State trasformando il salotto in un porcile!
    pt: Vocês estão transformando a sala num chiqueiro!
    ru: Вы превращаете гостиную в свинарник!
  - form: presentSubjunctive tu
    es: Ojalá _conviertas_ tu afición en tu profesión.
    en: I hope you turn your hobby into your profession.
    bg: Дано превърнеш хобито си в професия.
    de: Hoffentlich machst du dein Hobby zum Beruf.
    fr: J’espère que tu feras de ta passion ton métier.
    it: Spero che tu trasformi il tuo hobby in una professione.
    pt: Tomara que você transforme seu hobby em profissão.
    ru: Надеюсь, ты превратишь своё увлечение в профессию.
phrases:
  - es: convertir un sueño en realidad
    en: to make a dream come true
    bg: превръщам мечта в реалност
    de: einen Traum wahr machen
    fr: faire d’un rêve une réalité
    it: trasformare un sogno in realtà
    pt: transformar um sonho em realidade
    ru: воплотить мечту в жизнь
  - es: convertir euros en dólares
    en: to convert euros into dollars
    bg: обръщам евро в долари
    de: Euro in Dollar umrechnen
    fr: convertir des euros en dollars
    it: convertire euro in dollari
    pt: converter euros em dólares
    ru: перевести евро в доллары
