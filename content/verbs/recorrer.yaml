infinitive: recorrer
rank: 419
publishedAt: 2027-01-25
image: [world-map, bicycle]
english: [tour, tours, toured, toured, touring]
meanings:
  en: [to travel around, to cover (a distance)]
  bg: [обикалям, изминавам]
  de: [bereisen, zurücklegen]
  fr: [parcourir]
  it: [percorrere, girare]
  pt: [percorrer]
  ru: [объезжать, обходить, преодолевать (расстояние)]
examples:
  - form: present el
    es: El cartero _recorre_ diez kilómetros al día.
    en: The postman covers ten kilometres a day.
    bg: Пощальонът изминава по десет километра на ден.
    de: Der Briefträger legt täglich zehn Kilometer zurück.
    fr: Le facteur parcourt dix kilomètres par jour.
    it: Il postino percorre dieci chilometri al giorno.
    pt: O carteiro percorre dez quilômetros por dia.
    ru: Почтальон проходит десять километров в день.
  - form: preterite nosotros
    es: El verano pasado _recorrimos_ Portugal en furgoneta.
    en: Last summer we toured Portugal in a van.
    bg: Миналото лято обиколихме Португалия с бус.
    de: Letzten Sommer haben wir Portugal mit dem Van bereist.
    fr: L’été dernier, nous avons parcouru le Portugal en van.
    it: L’estate scorsa abbiamo girato il Portogallo in furgone.
    pt: No verão passado percorremos Portugal de van.
    ru: Прошлым летом мы объехали Португалию на фургоне.
  - form: presentPerfect yo
    es: _He recorrido_ todas las librerías buscando ese libro.
    en: I’ve been round all the bookshops looking for that book.
    bg: Обиколих всички книжарници в търсене на тази книга.
    de: Ich habe alle Buchhandlungen nach diesem Buch abgeklappert.
    fr: J’ai fait toutes les librairies pour trouver ce livre.
    it: Ho girato tutte le librerie cercando quel libro.
    pt: Percorri todas as livrarias procurando esse livro.
    ru: Я обошёл все книжные в поисках этой книги.
phrases:
  - es: recorrer mundo
    en: to see the world
    bg: обикалям света
    de: die Welt bereisen
    fr: courir le monde
    it: girare il mondo
    pt: correr o mundo
    ru: странствовать по свету
