infinitive: vender
rank: 116
publishedAt: 2026-12-14
image: [convenience-store, label]
english: [sell, sells, sold, sold, selling]
meanings:
  en: [to sell]
  bg: [продавам]
  de: [verkaufen]
  fr: [vendre]
  it: [vendere]
  pt: [vender]
  ru: [продавать]
reflexive: venderse
antonyms: [comprar]
examples:
  - form: present vosotros
    es: ¿_Vendéis_ pan sin gluten?
    en: Do you sell gluten-free bread?
    bg: Продавате ли хляб без глутен?
    de: Verkauft ihr glutenfreies Brot?
    fr: Vous vendez du pain sans gluten ?
    it: Vendete pane senza glutine?
    pt: Vocês vendem pão sem glúten?
    ru: Вы продаёте хлеб без глютена?
  - form: preterite yo
    es: _Vendí_ la moto para pagar el viaje.
    en: I sold my motorbike to pay for the trip.
    bg: Продадох мотора, за да платя пътуването.
    de: Ich habe das Motorrad verkauft, um die Reise zu bezahlen.
    fr: J’ai vendu ma moto pour payer le voyage.
    it: Ho venduto la moto per pagare il viaggio.
    pt: Vendi a moto para pagar a viagem.
    ru: Я продал мотоцикл, чтобы оплатить поездку.
  - form: imperfect el
    es: En esta esquina una señora _vendía_ castañas.
    en: A lady used to sell chestnuts on this corner.
    bg: На този ъгъл една жена продаваше кестени.
    de: An dieser Ecke verkaufte früher eine Frau Kastanien.
    fr: À ce coin de rue, une dame vendait des marrons.
    it: A quest’angolo una signora vendeva castagne.
    pt: Nesta esquina uma senhora vendia castanhas.
    ru: На этом углу одна женщина продавала каштаны.
phrases:
  - es: venderse como churros
    en: to sell like hot cakes
    bg: продавам се като топъл хляб
    de: weggehen wie warme Semmeln
    fr: se vendre comme des petits pains
    it: andare a ruba
    pt: vender como água
    ru: расходиться как горячие пирожки
