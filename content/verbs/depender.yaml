infinitive: depender
rank: 213
publishedAt: 2026-12-14
image: [link, sun-behind-rain-cloud]
english: [depend, depends, depended, depended, depending]
meanings:
  en: [to depend]
  bg: [завися]
  de: [abhängen, abhängig sein]
  fr: [dépendre]
  it: [dipendere]
  pt: [depender]
  ru: [зависеть]
examples:
  - form: present el
    es: El precio _depende_ del tamaño del paquete.
    en: The price depends on the size of the parcel.
    bg: Цената зависи от размера на колета.
    de: Der Preis hängt von der Größe des Pakets ab.
    fr: Le prix dépend de la taille du colis.
    it: Il prezzo dipende dalle dimensioni del pacco.
    pt: O preço depende do tamanho do pacote.
    ru: Цена зависит от размера посылки.
  - form: preterite yo
    es: _Dependí_ de mis padres hasta los veinticinco años.
    en: I depended on my parents until I was twenty-five.
    bg: Бях зависим от родителите си, докато навърших двайсет и пет години.
    de: Bis ich fünfundzwanzig war, war ich von meinen Eltern abhängig.
    fr: J’ai dépendu de mes parents jusqu’à vingt-cinq ans.
    it: Sono dipeso dai miei genitori fino ai venticinque anni.
    pt: Dependi dos meus pais até os vinte e cinco anos.
    ru: Я зависел от родителей до двадцати пяти лет.
  - form: conditional nosotros
    es: Con coche no _dependeríamos_ del horario del autobús.
    en: With a car we wouldn’t depend on the bus timetable.
    bg: С кола не бихме зависели от разписанието на автобуса.
    de: Mit einem Auto wären wir nicht vom Busfahrplan abhängig.
    fr: Avec une voiture, nous ne dépendrions pas des horaires du bus.
    it: Con la macchina non dipenderemmo dagli orari dell’autobus.
    pt: Com carro, não dependeríamos do horário do ônibus.
    ru: С машиной мы бы не зависели от расписания автобуса.
phrases:
  - es: depende de ti
    en: it’s up to you
    bg: от теб зависи
    de: das hängt von dir ab
    fr: ça dépend de toi
    it: dipende da te
    pt: depende de você
    ru: это зависит от тебя
