infinitive: acordar
rank: 317
publishedAt: 2026-12-14
image: [handshake, spiral-calendar]
english: [agree, agrees, agreed, agreed, agreeing]
meanings:
  en: [to agree on, to decide]
  bg: [договарям, споразумявам се]
  de: [vereinbaren, beschließen]
  fr: [convenir de, décider]
  it: [concordare, stabilire]
  pt: [combinar (com alguém), entrar em acordo]
  ru: [договариваться, согласовывать]
reflexive: acordarse
synonyms: [pactar, convenir]
examples:
  - form: present vosotros
    es: Si _acordáis_ una fecha, yo reservo el restaurante.
    en: If you agree on a date, I’ll book the restaurant.
    bg: Ако се разберете за дата, аз ще запазя ресторанта.
    de: Wenn ihr einen Termin vereinbart, reserviere ich das Restaurant.
    fr: Si vous convenez d’une date, je réserve le restaurant.
    it: Se concordate una data, io prenoto il ristorante.
    pt: Se vocês combinarem uma data, eu reservo o restaurante.
    ru: Если вы договоритесь о дате, я забронирую ресторан.
  - form: preterite nosotros
    es: Ayer _acordamos_ repartir los gastos a medias.
    en: Yesterday we agreed to split the costs equally.
    bg: Вчера се разбрахме да си поделим разходите наполовина.
    de: Gestern haben wir vereinbart, die Kosten zu teilen.
    fr: Hier, nous avons convenu de partager les frais à parts égales.
    it: Ieri abbiamo concordato di dividere le spese a metà.
    pt: Ontem combinamos dividir as despesas meio a meio.
    ru: Вчера мы договорились разделить расходы пополам.
  - form: presentPerfect ellos
    es: Los vecinos _han acordado_ instalar un ascensor.
    en: The residents have agreed to install a lift.
    bg: Съседите са се споразумели да монтират асансьор.
    de: Die Hausbewohner haben beschlossen, einen Aufzug einzubauen.
    fr: Les copropriétaires ont décidé d’installer un ascenseur.
    it: I condomini hanno deciso di installare un ascensore.
    pt: Os moradores decidiram instalar um elevador.
    ru: Жильцы договорились установить лифт.
phrases:
  - es: acordar un precio
    en: to agree on a price
    bg: договарям цена
    de: einen Preis vereinbaren
    fr: convenir d’un prix
    it: concordare un prezzo
    pt: combinar um preço
    ru: договориться о цене
