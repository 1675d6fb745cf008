infinitive: sorprender
rank: 329
publishedAt: 2026-12-14
image: [astonished-face, party-popper]
english: [surprise, surprises, surprised, surprised, surprising]
meanings:
  en: [to surprise, to catch unawares]
  bg: [изненадвам, учудвам]
  de: [überraschen, erstaunen]
  fr: [surprendre, étonner]
  it: [sorprendere]
  pt: [surpreender]
  ru: [удивлять, заставать врасплох]
reflexive: sorprenderse
synonyms: [asombrar, pillar]
examples:
  - form: present tu
    es: Cada día me _sorprendes_ con algo nuevo.
    en: Every day you surprise me with something new.
    bg: Всеки ден ме изненадваш с нещо ново.
    de: Jeden Tag überraschst du mich mit etwas Neuem.
    fr: Chaque jour, tu me surprends avec quelque chose de nouveau.
    it: Ogni giorno mi sorprendi con qualcosa di nuovo.
    pt: Todo dia você me surpreende com algo novo.
    ru: Каждый день ты удивляешь меня чем-то новым.
  - form: preterite el
    es: La tormenta nos _sorprendió_ en mitad del monte.
    en: The storm caught us out in the hills.
    bg: Бурята ни изненада насред планината.
    de: Das Gewitter überraschte uns mitten in den Bergen.
    fr: L’orage nous a surpris en pleine montagne.
    it: Il temporale ci ha sorpresi in piena montagna.
    pt: A tempestade nos surpreendeu no meio da serra.
    ru: Гроза застала нас в горах.
  - form: nearFuture nosotros
    es: _Vamos a sorprender_ a mamá con una tarta.
    en: We’re going to surprise Mum with a cake.
    bg: Ще изненадаме мама с торта.
    de: Wir werden Mama mit einer Torte überraschen.
    fr: Nous allons surprendre maman avec un gâteau.
    it: Sorprenderemo la mamma con una torta.
    pt: Vamos surpreender a mamãe com um bolo.
    ru: Мы собираемся удивить маму тортом.
phrases:
  - es: sorprender con las manos en la masa
    en: to catch red-handed
    bg: хващам на местопрестъплението
    de: auf frischer Tat ertappen
    fr: prendre la main dans le sac
    it: cogliere con le mani nel sacco
    pt: pegar com a boca na botija
    ru: поймать с поличным
