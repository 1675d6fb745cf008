infinitive: fumar
rank: 477
publishedAt: 2027-03-08
image: [cigarette, dashing-away]
english: [smoke, smokes, smoked, smoked, smoking]
meanings:
  en: [to smoke]
  bg: [пуша]
  de: [rauchen]
  fr: [fumer]
  it: [fumare]
  pt: [fumar]
  ru: [курить]
examples:
  - form: present yo
    es: No, gracias, ya no _fumo_.
    en: No, thanks, I don’t smoke any more.
    bg: Не, благодаря, вече не пуша.
    de: Nein, danke, ich rauche nicht mehr.
    fr: Non merci, je ne fume plus.
    it: No, grazie, non fumo più.
    pt: Não, obrigado, não fumo mais.
    ru: Нет, спасибо, я больше не курю.
  - form: preterite el
    es: Mi padre _fumó_ en pipa durante treinta años.
    en: My father smoked a pipe for thirty years.
    bg: Баща ми е пушил лула в продължение на трийсет години.
    de: Mein Vater hat dreißig Jahre lang Pfeife geraucht.
    fr: Mon père a fumé la pipe pendant trente ans.
    it: Mio padre ha fumato la pipa per trent’anni.
    pt: Meu pai fumou cachimbo durante trinta anos.
    ru: Мой отец тридцать лет курил трубку.
  - form: imperfect ellos
    es: Antes los pasajeros _fumaban_ hasta en los aviones.
    en: Passengers even used to smoke on planes.
    bg: Преди пътниците пушеха дори в самолетите.
    de: Früher rauchten die Passagiere sogar im Flugzeug.
    fr: Avant, les passagers fumaient même dans les avions.
    it: Una volta i passeggeri fumavano perfino in aereo.
    pt: Antigamente os passageiros fumavam até nos aviões.
    ru: Раньше пассажиры курили даже в самолётах.
phrases:
  - es: prohibido fumar
    en: no smoking
    bg: пушенето е забранено
    de: Rauchen verboten
    fr: défense de fumer
    it: vietato fumare
    pt: proibido fumar
    ru: курить запрещено
