infinitive: organizar
rank: 284
publishedAt: 2026-12-14
image: [card-index-dividers, spiral-calendar]
english: [organise, organises, organised, organised, organising]
meanings:
  en: [to organise, to arrange]
  bg: [организирам, подреждам]
  de: [organisieren, ordnen]
  fr: [organiser]
  it: [organizzare]
  pt: [organizar]
  ru: [организовывать, упорядочивать]
reflexive: organizarse
synonyms: [ordenar, preparar]
antonyms: [desorganizar]
examples:
  - form: present el
    es: La biblioteca _organiza_ talleres para niños.
    en: The library organises workshops for children.
    bg: Библиотеката организира работилници за деца.
    de: Die Bibliothek veranstaltet Workshops für Kinder.
    fr: La bibliothèque organise des ateliers pour enfants.
    it: La biblioteca organizza laboratori per bambini.
    pt: A biblioteca organiza oficinas para crianças.
    ru: Библиотека организует мастер-классы для детей.
  - form: preterite yo
    es: Por fin _organicé_ las fotos por fechas.
    en: I finally organised the photos by date.
    bg: Най-после подредих снимките по дати.
    de: Endlich habe ich die Fotos nach Datum geordnet.
    fr: J’ai enfin classé les photos par date.
    it: Finalmente ho organizzato le foto per data.
    pt: Finalmente organizei as fotos por data.
    ru: Я наконец рассортировал фотографии по датам.
  - form: presentProgressive nosotros
    es: _Estamos organizando_ una fiesta sorpresa para Elena.
    en: We’re organising a surprise party for Elena.
    bg: Организираме парти изненада за Елена.
    de: Wir organisieren gerade eine Überraschungsparty für Elena.
    fr: Nous organisons une fête surprise pour Elena.
    it: Stiamo organizzando una festa a sorpresa per Elena.
    pt: Estamos organizando uma festa surpresa para a Elena.
    ru: Мы устраиваем вечеринку-сюрприз для Елены.
phrases:
  - es: organizar un viaje
    en: to organise a trip
    bg: организирам пътуване
    de: eine Reise organisieren
    fr: organiser un voyage
    it: organizzare un viaggio
    pt: organizar uma viagem
    ru: организовать поездку
