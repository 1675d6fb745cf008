infinitive: atraer
rank: 465
publishedAt: 2027-03-01
image: [magnet, nut-and-bolt]
english: [attract, attracts, attracted, attracted, attracting]
meanings:
  en: [to attract]
  bg: [привличам]
  de: [anziehen, anlocken]
  fr: [attirer]
  it: [attrarre, attirare]
  pt: [atrair]
  ru: [привлекать, притягивать]
synonyms: [cautivar, seducir]
antonyms: [repeler, ahuyentar]
examples:
  - form: present el
    es: La lavanda _atrae_ a las abejas.
    en: Lavender attracts bees.
    bg: Лавандулата привлича пчелите.
    de: Lavendel lockt Bienen an.
    fr: La lavande attire les abeilles.
    it: La lavanda attira le api.
    pt: A lavanda atrai as abelhas.
    ru: Лаванда привлекает пчёл.
  - form: preterite ellos
    es: Las Fallas _atrajeron_ a miles de visitantes.
    en: The Fallas festival attracted thousands of visitors.
    bg: Празникът Фаяс привлече хиляди посетители.
    de: Die Fallas lockten Tausende Besucher an.
    fr: Les Fallas ont attiré des milliers de visiteurs.
    it: Le Fallas hanno attirato migliaia di visitatori.
    pt: As Fallas atraíram milhares de visitantes.
    ru: Праздник Фальяс привлёк тысячи гостей.
  - form: conditional vosotros
    es: Con una terraza _atraeríais_ a más clientes.
    en: With a terrace you would attract more customers.
    bg: С тераса бихте привлекли повече клиенти.
    de: Mit einer Terrasse würdet ihr mehr Gäste anlocken.
    fr: Avec une terrasse, vous attireriez plus de clients.
    it: Con dei tavolini all’aperto attirereste più clienti.
    pt: Com mesas ao ar livre, vocês atrairiam mais clientes.
    ru: С террасой вы бы привлекли больше клиентов.
phrases:
  - es: los polos opuestos se atraen
    en: opposites attract
    bg: противоположностите се привличат
    de: Gegensätze ziehen sich an
    fr: les contraires s’attirent
    it: gli opposti si attraggono
    pt: os opostos se atraem
    ru: противоположности притягиваются
