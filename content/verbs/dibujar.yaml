infinitive: dibujar
rank: 593
publishedAt: 2027-05-24
image: [crayon, spiral-notepad]
english: [draw, draws, drew, drawn, drawing]
meanings:
  en: [to draw]
  bg: [рисувам, чертая]
  de: [zeichnen]
  fr: [dessiner]
  it: [disegnare]
  pt: [desenhar]
  ru: [рисовать, чертить]
synonyms: [trazar, esbozar]
examples:
  - form: present tu
    es: ¡Qué bien _dibujas_ los caballos!
    en: You draw horses so well!
    bg: Колко хубаво рисуваш коне!
    de: Wie gut du Pferde zeichnest!
    fr: Comme tu dessines bien les chevaux !
    it: Come disegni bene i cavalli!
    pt: Você desenha cavalos tão bem!
    ru: Как хорошо ты рисуешь лошадей!
  - form: preterite el
    es: El camarero nos _dibujó_ un plano en una servilleta.
    en: The waiter drew us a map on a napkin.
    bg: Сервитьорът ни нарисува карта на една салфетка.
    de: Der Kellner zeichnete uns einen Plan auf eine Serviette.
    fr: Le serveur nous a dessiné un plan sur une serviette.
    it: Il cameriere ci ha disegnato una mappa su un tovagliolo.
    pt: O garçom desenhou um mapa para nós num guardanapo.
    ru: Официант нарисовал нам схему на салфетке.
  - form: imperfect yo
    es: En clase _dibujaba_ dragones en los márgenes del cuaderno.
    en: In class I used to draw dragons in the margins of my exercise book.
    bg: В час рисувах дракони в полетата на тетрадката.
    de: Im Unterricht zeichnete ich Drachen an den Heftrand.
    fr: En classe, je dessinais des dragons dans les marges de mon cahier.
    it: In classe disegnavo draghi sui margini del quaderno.
    pt: Na aula eu desenhava dragões nas margens do caderno.
    ru: На уроках я рисовал драконов на полях тетради.
phrases:
  - es: dibujar a mano alzada
    en: to draw freehand
    bg: рисувам на свободна ръка
    de: freihändig zeichnen
    fr: dessiner à main levée
    it: disegnare a mano libera
    pt: desenhar à mão livre
    ru: рисовать от руки
