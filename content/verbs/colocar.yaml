infinitive: colocar
rank: 249
publishedAt: 2026-12-14
image: [framed-picture, round-pushpin]
english: [place, places, placed, placed, placing]
meanings:
  en: [to place, to put, to arrange]
  bg: [поставям, подреждам]
  de: [stellen, legen, anordnen]
  fr: [placer, ranger]
  it: [collocare, sistemare]
  pt: [colocar, arrumar]
  ru: [ставить, размещать, расставлять]
reflexive: colocarse
synonyms: [poner, situar]
antonyms: [quitar, descolocar]
examples:
  - form: present el
    es: El frutero _coloca_ las naranjas con mucho cuidado.
    en: The greengrocer arranges the oranges very carefully.
    bg: Продавачът подрежда портокалите много внимателно.
    de: Der Obsthändler ordnet die Orangen sehr sorgfältig an.
    fr: Le marchand de fruits dispose les oranges avec beaucoup de soin.
    it: Il fruttivendolo sistema le arance con molta cura.
    pt: O fruteiro arruma as laranjas com muito cuidado.
    ru: Продавец фруктов очень аккуратно раскладывает апельсины.
  - form: preterite yo
    es: _Coloqué_ el espejo frente a la ventana.
    en: I placed the mirror opposite the window.
    bg: Поставих огледалото срещу прозореца.
    de: Ich habe den Spiegel gegenüber dem Fenster angebracht.
    fr: J’ai placé le miroir en face de la fenêtre.
    it: Ho messo lo specchio di fronte alla finestra.
    pt: Coloquei o espelho de frente para a janela.
    ru: Я поставил зеркало напротив окна.
  - form: imperative ellos
    es: _Coloquen_ su equipaje debajo del asiento, por favor.
    en: Please place your luggage under the seat.
    bg: Моля, поставете багажа си под седалката.
    de: Bitte verstauen Sie Ihr Gepäck unter dem Sitz.
    fr: Placez vos bagages sous le siège, s’il vous plaît.
    it: Sistemate i bagagli sotto il sedile, per favore.
    pt: Coloquem a bagagem debaixo do assento, por favor.
    ru: Пожалуйста, разместите багаж под сиденьем.
phrases:
  - es: colocar en su sitio
    en: to put in its place
    bg: слагам на мястото му
    de: an seinen Platz stellen
    fr: mettre à sa place
    it: mettere al suo posto
    pt: colocar no lugar
    ru: поставить на место
