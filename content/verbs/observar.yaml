infinitive: observar
rank: 158
publishedAt: 2026-12-14
image: [telescope mirrored, owl]
english: [observe, observes, observed, observed, observing]
meanings:
  en: [to observe, to watch, to notice]
  bg: [наблюдавам, забелязвам]
  de: [beobachten, bemerken]
  fr: [observer, remarquer]
  it: [osservare, notare]
  pt: [observar, notar]
  ru: [наблюдать, замечать]
synonyms: [mirar, contemplar, notar]
examples:
  - form: present el
    es: El gato _observa_ a los pájaros desde la ventana.
    en: The cat watches the birds from the window.
    bg: Котката наблюдава птиците от прозореца.
    de: Die Katze beobachtet die Vögel vom Fenster aus.
    fr: Le chat observe les oiseaux depuis la fenêtre.
    it: Il gatto osserva gli uccelli dalla finestra.
    pt: O gato observa os pássaros da janela.
    ru: Кот наблюдает за птицами из окна.
  - form: preterite nosotros
    es: Anoche _observamos_ la luna con un telescopio.
    en: Last night we observed the moon through a telescope.
    bg: Снощи наблюдавахме луната с телескоп.
    de: Gestern Nacht haben wir den Mond mit einem Teleskop beobachtet.
    fr: Hier soir, nous avons observé la lune au télescope.
    it: Ieri sera abbiamo osservato la luna con un telescopio.
    pt: Ontem à noite observamos a lua com um telescópio.
    ru: Вчера вечером мы наблюдали за луной в телескоп.
  - form: imperative vosotros
    es: _Observad_ cómo cambia el color del agua.
    en: Watch how the colour of the water changes.
    bg: Наблюдавайте как се променя цветът на водата.
    de: Beobachtet, wie sich die Farbe des Wassers ändert.
    fr: Observez comment la couleur de l’eau change.
    it: Osservate come cambia il colore dell’acqua.
    pt: Observem como a cor da água muda.
    ru: Понаблюдайте, как меняется цвет воды.
phrases:
  - es: observar de cerca
    en: to watch closely
    bg: наблюдавам отблизо
    de: aus der Nähe beobachten
    fr: observer de près
    it: osservare da vicino
    pt: observar de perto
    ru: наблюдать вблизи
