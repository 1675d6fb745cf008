infinitive: descubrir
rank: 139
publishedAt: 2026-12-14
image: [world-map, gem-stone]
english: [discover, discovers, discovered, discovered, discovering]
meanings:
  en: [to discover, to find out]
  bg: [откривам, разкривам]
  de: [entdecken, herausfinden]
  fr: [découvrir]
  it: [scoprire]
  pt: [descobrir]
  ru: [открывать, обнаруживать]
synonyms: [hallar, averiguar]
antonyms: [ocultar, cubrir]
examples:
  - form: present tu
    es: En cada viaje _descubres_ algo nuevo.
    en: You discover something new on every trip.
    bg: При всяко пътуване откриваш нещо ново.
    de: Auf jeder Reise entdeckst du etwas Neues.
    fr: À chaque voyage, tu découvres quelque chose de nouveau.
    it: In ogni viaggio scopri qualcosa di nuovo.
    pt: Em cada viagem você descobre algo novo.
    ru: В каждой поездке ты открываешь что-то новое.
  - form: preterite ellos
    es: Unos obreros _descubrieron_ un mosaico romano.
    en: Some workmen discovered a Roman mosaic.
    bg: Работници откриха римска мозайка.
    de: Arbeiter entdeckten ein römisches Mosaik.
    fr: Des ouvriers ont découvert une mosaïque romaine.
    it: Alcuni operai hanno scoperto un mosaico romano.
    pt: Uns operários descobriram um mosaico romano.
    ru: Рабочие обнаружили римскую мозаику.
  - form: presentPerfect yo
    es: _He descubierto_ un bar con unas croquetas buenísimas.
    en: I have discovered a bar with delicious croquettes.
    bg: Открих един бар с много вкусни крокети.
    de: Ich habe eine Bar mit köstlichen Kroketten entdeckt.
    fr: J’ai découvert un bar qui fait de délicieuses croquettes.
    it: Ho scoperto un bar con delle crocchette buonissime.
    pt: Descobri um bar com uns croquetes deliciosos.
    ru: Я нашёл бар с вкуснейшими крокетами.
phrases:
  - es: descubrir el pastel
    en: to let the cat out of the bag
    bg: разкривам тайната
    de: die Sache auffliegen lassen
    fr: vendre la mèche
    it: scoprire gli altarini
    pt: revelar o segredo
    ru: выдавать секрет
