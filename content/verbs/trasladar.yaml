infinitive: trasladar
rank: 364
publishedAt: 2026-12-14
image: [package, left-right-arrow]
english: [transfer, transfers, transferred, transferred, transferring]
meanings:
  en: [to transfer, to move]
  bg: [премествам, прехвърлям]
  de: [verlegen (an einen anderen Ort), versetzen]
  fr: [transférer, déplacer]
  it: [trasferire, spostare]
  pt: [transferir, transportar]
  ru: [перемещать, перевозить, переводить (на другое место)]
reflexive: trasladarse
synonyms: [mover, transportar]
examples:
  - form: present el
    es: Un autobús _traslada_ a los pasajeros hasta el avión.
    en: A bus takes the passengers to the plane.
    bg: Автобус превозва пътниците до самолета.
    de: Ein Bus bringt die Passagiere zum Flugzeug.
    fr: Un bus transporte les passagers jusqu’à l’avion.
    it: Un autobus trasporta i passeggeri fino all’aereo.
    pt: Um ônibus leva os passageiros até o avião.
    ru: Автобус доставляет пассажиров к самолёту.
  - form: preterite ellos
    es: A mi marido lo _trasladaron_ a Valencia.
    en: They transferred my husband to Valencia.
    bg: Преместиха съпруга ми във Валенсия.
    de: Sie haben meinen Mann nach Valencia versetzt.
    fr: Ils ont muté mon mari à Valence.
    it: Hanno trasferito mio marito a Valencia.
    pt: Transferiram meu marido para Valência.
    ru: Моего мужа перевели в Валенсию.
  - form: nearFuture nosotros
    es: _Vamos a trasladar_ la oficina al centro.
    en: We are going to move the office to the centre.
    bg: Ще преместим офиса в центъра.
    de: Wir werden das Büro ins Zentrum verlegen.
    fr: Nous allons transférer le bureau dans le centre.
    it: Trasferiremo l’ufficio in centro.
    pt: Vamos transferir o escritório para o centro.
    ru: Мы собираемся перенести офис в центр.
phrases:
  - es: trasladar al hospital
    en: to take to hospital
    bg: откарвам в болница
    de: ins Krankenhaus bringen
    fr: transporter à l’hôpital
    it: trasportare in ospedale
    pt: levar ao hospital
    ru: доставлять в больницу
