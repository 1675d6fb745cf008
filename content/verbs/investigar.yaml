infinitive: investigar
rank: 295
publishedAt: 2026-12-14
image: [detective, microscope]
english: [investigate, investigates, investigated, investigated, investigating]
meanings:
  en: [to investigate, to research]
  bg: [разследвам, изследвам]
  de: [untersuchen, forschen, ermitteln]
  fr: [enquêter, faire des recherches]
  it: [indagare, fare ricerca]
  pt: [investigar, pesquisar]
  ru: [расследовать, исследовать]
synonyms: [indagar, averiguar, estudiar]
examples:
  - form: present nosotros
    es: En este laboratorio _investigamos_ enfermedades raras.
    en: In this laboratory we research rare diseases.
    bg: В тази лаборатория изследваме редки болести.
    de: In diesem Labor erforschen wir seltene Krankheiten.
    fr: Dans ce laboratoire, nous faisons des recherches sur les maladies rares.
    it: In questo laboratorio facciamo ricerca sulle malattie rare.
    pt: Neste laboratório, pesquisamos doenças raras.
    ru: В этой лаборатории мы исследуем редкие заболевания.
  - form: preterite yo
    es: _Investigué_ un poco antes de comprar el coche.
    en: I did a bit of research before buying the car.
    bg: Направих малко проучване, преди да купя колата.
    de: Ich habe ein bisschen recherchiert, bevor ich das Auto gekauft habe.
    fr: J’ai fait quelques recherches avant d’acheter la voiture.
    it: Ho fatto qualche ricerca prima di comprare la macchina.
    pt: Pesquisei um pouco antes de comprar o carro.
    ru: Перед покупкой машины я навёл кое-какие справки.
  - form: presentProgressive el
    es: La policía _está investigando_ las causas del incendio.
    en: The police are investigating the causes of the fire.
    bg: Полицията разследва причините за пожара.
    de: Die Polizei untersucht derzeit die Brandursache.
    fr: La police enquête sur les causes de l’incendie.
    it: La polizia sta indagando sulle cause dell’incendio.
    pt: A polícia está investigando as causas do incêndio.
    ru: Полиция расследует причины пожара.
phrases:
  - es: investigar a fondo
    en: to investigate thoroughly
    bg: разследвам из основи
    de: gründlich untersuchen
    fr: enquêter en profondeur
    it: indagare a fondo
    pt: investigar a fundo
    ru: тщательно расследовать
