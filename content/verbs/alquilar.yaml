infinitive: alquilar
rank: 189
publishedAt: 2026-12-14
image: [houses, old-key]
english: [rent, rents, rented, rented, renting]
meanings:
  en: [to rent, to hire, to let (a property)]
  bg: [вземам под наем, давам под наем]
  de: [mieten, vermieten]
  fr: [louer]
  it: [affittare, noleggiare]
  pt: [alugar]
  ru: [арендовать, брать напрокат, сдавать (внаём)]
synonyms: [arrendar]
examples:
  - form: present el
    es: Mi tía _alquila_ habitaciones a estudiantes.
    en: My aunt lets rooms to students.
    bg: Леля ми дава стаи под наем на студенти.
    de: Meine Tante vermietet Zimmer an Studenten.
    fr: Ma tante loue des chambres à des étudiants.
    it: Mia zia affitta stanze agli studenti.
    pt: Minha tia aluga quartos para estudantes.
    ru: Моя тётя сдаёт комнаты студентам.
  - form: preterite nosotros
    es: El verano pasado _alquilamos_ una casa en Menorca.
    en: Last summer we rented a house in Menorca.
    bg: Миналото лято наехме къща на Менорка.
    de: Letzten Sommer haben wir ein Haus auf Menorca gemietet.
    fr: L’été dernier, nous avons loué une maison à Minorque.
    it: L’estate scorsa abbiamo affittato una casa a Minorca.
    pt: No verão passado alugamos uma casa em Menorca.
    ru: Прошлым летом мы сняли дом на Менорке.
  - form: conditional yo
    es: Yo que tú, _alquilaría_ una moto.
    en: If I were you, I’d hire a motorbike.
    bg: На твое място бих наел мотор.
    de: An deiner Stelle würde ich ein Motorrad mieten.
    fr: À ta place, je louerais une moto.
    it: Al posto tuo noleggerei una moto.
    pt: Se eu fosse você, alugaria uma moto.
    ru: На твоём месте я бы взял напрокат мотоцикл.
phrases:
  - es: se alquila
    en: to let
    bg: дава се под наем
    de: zu vermieten
    fr: à louer
    it: affittasi
    pt: aluga-se
    ru: сдаётся
