infinitive: ocupar
rank: 149
publishedAt: 2026-12-14
image: [seat, backpack]
english: [occupy, occupies, occupied, occupied, occupying]
meanings:
  en: [to occupy, to take up]
  bg: [заемам (място), окупирам]
  de: [einnehmen (Platz), besetzen]
  fr: [occuper]
  it: [occupare]
  pt: [ocupar]
  ru: [занимать (место)]
reflexive: ocuparse
synonyms: [llenar]
antonyms: [desocupar, desalojar]
examples:
  - form: present el
    es: El piano _ocupa_ medio salón.
    en: The piano takes up half the living room.
    bg: Пианото заема половината хол.
    de: Das Klavier nimmt das halbe Wohnzimmer ein.
    fr: Le piano occupe la moitié du salon.
    it: Il pianoforte occupa mezzo salotto.
    pt: O piano ocupa metade da sala.
    ru: Пианино занимает полгостиной.
  - form: preterite yo
    es: _Ocupé_ ese cargo durante ocho años.
    en: I held that post for eight years.
    bg: Заемах тази длъжност осем години.
    de: Ich hatte dieses Amt acht Jahre lang inne.
    fr: J’ai occupé ce poste pendant huit ans.
    it: Ho ricoperto quella carica per otto anni.
    pt: Ocupei esse cargo durante oito anos.
    ru: Я занимал эту должность восемь лет.
  - form: imperative ellos
    es: Señores pasajeros, _ocupen_ sus asientos, por favor.
    en: Ladies and gentlemen, please take your seats.
    bg: Уважаеми пътници, моля, заемете местата си.
    de: Liebe Fahrgäste, bitte nehmen Sie Ihre Plätze ein.
    fr: Mesdames et messieurs, veuillez prendre place.
    it: Signori passeggeri, prendete posto, per favore.
    pt: Senhores passageiros, ocupem seus assentos, por favor.
    ru: Уважаемые пассажиры, займите, пожалуйста, свои места.
phrases:
  - es: ocupar el primer puesto
    en: to be in first place
    bg: заемам първото място
    de: den ersten Platz belegen
    fr: occuper la première place
    it: occupare il primo posto
    pt: ocupar o primeiro lugar
    ru: занимать первое место
