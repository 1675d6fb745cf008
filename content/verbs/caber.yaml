infinitive: caber
rank: 404
publishedAt: 2026-12-14
image: [package, cat]
english: [fit, fits, fitted, fitted, fitting]
omitTenses: [presentProgressive, imperfectProgressive]
meanings:
  en: [to fit (into a space)]
  bg: [побирам се, събирам се]
  de: [hineinpassen, Platz haben]
  fr: [tenir (dans un espace), rentrer]
  it: [starci, entrare (in uno spazio)]
  pt: [caber]
  ru: [помещаться, вмещаться]
synonyms: [entrar]
examples:
  - form: present yo
    es: Muévete un poco, que no _quepo_.
    en: Move over a bit; I don’t fit.
    bg: Мръдни малко, че не се побирам.
    de: Rück ein Stück, ich habe keinen Platz.
    fr: Pousse-toi un peu, je n’ai pas de place.
    it: Spostati un po’, non ci sto.
    pt: Chegue um pouco para lá, que eu não caibo.
    ru: Подвинься немного, я не помещаюсь.
  - form: preterite el
    es: Al final el sofá no _cupo_ en el ascensor.
    en: In the end the sofa didn’t fit in the lift.
    bg: Накрая диванът не се побра в асансьора.
    de: Am Ende passte das Sofa nicht in den Aufzug.
    fr: Finalement, le canapé n’est pas rentré dans l’ascenseur.
    it: Alla fine il divano non è entrato nell’ascensore.
    pt: No fim, o sofá não coube no elevador.
    ru: В итоге диван не поместился в лифт.
  - form: future nosotros
    es: ¿_Cabremos_ todos en un solo coche?
    en: Will we all fit in one car?
    bg: Ще се съберем ли всички в една кола?
    de: Werden wir alle in ein Auto passen?
    fr: Est-ce que nous tiendrons tous dans une seule voiture ?
    it: Ci staremo tutti in una sola macchina?
    pt: Será que vamos caber todos num carro só?
    ru: Мы все поместимся в одну машину?
phrases:
  - es: no cabe duda
    en: there is no doubt
    bg: няма съмнение
    de: es besteht kein Zweifel
    fr: il n’y a aucun doute
    it: non c’è dubbio
    pt: não há dúvida
    ru: нет сомнений
