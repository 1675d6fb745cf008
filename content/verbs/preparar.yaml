infinitive: preparar
rank: 141
publishedAt: 2026-12-14
image: [bowl-with-spoon, clipboard]
english: [prepare, prepares, prepared, prepared, preparing]
meanings:
  en: [to prepare, to get ready]
  bg: [приготвям, подготвям]
  de: [vorbereiten, zubereiten]
  fr: [préparer]
  it: [preparare]
  pt: [preparar]
  ru: [готовить, подготавливать]
reflexive: prepararse
synonyms: [organizar, disponer]
examples:
  - form: present tu
    es: ¿_Preparas_ tú los bocadillos para la excursión?
    en: Will you make the sandwiches for the trip?
    bg: Ти ли ще приготвиш сандвичите за екскурзията?
    de: Machst du die belegten Brote für den Ausflug?
    fr: C’est toi qui prépares les sandwichs pour l’excursion ?
    it: Prepari tu i panini per la gita?
    pt: Você prepara os sanduíches para o passeio?
    ru: Ты приготовишь бутерброды для поездки?
  - form: preterite ellos
    es: Mis amigas me _prepararon_ una fiesta sorpresa.
    en: My friends organised a surprise party for me.
    bg: Приятелките ми ми подготвиха парти изненада.
    de: Meine Freundinnen haben eine Überraschungsparty für mich vorbereitet.
    fr: Mes amies m’ont préparé une fête surprise.
    it: Le mie amiche mi hanno preparato una festa a sorpresa.
    pt: Minhas amigas prepararam uma festa surpresa para mim.
    ru: Подруги устроили мне вечеринку-сюрприз.
  - form: presentProgressive yo
    es: _Estoy preparando_ la presentación del jueves.
    en: I’m preparing Thursday’s presentation.
    bg: Подготвям презентацията за четвъртък.
    de: Ich bereite gerade die Präsentation für Donnerstag vor.
    fr: Je suis en train de préparer la présentation de jeudi.
    it: Sto preparando la presentazione di giovedì.
    pt: Estou preparando a apresentação de quinta-feira.
    ru: Я готовлю презентацию к четвергу.
phrases:
  - es: preparar el terreno
    en: to pave the way
    bg: подготвям почвата
    de: den Boden bereiten
    fr: préparer le terrain
    it: preparare il terreno
    pt: preparar o terreno
    ru: подготовить почву
