infinitive: subir
rank: 132
publishedAt: 2026-12-14
image: [ladder, up-arrow]
english: [go up, goes up, went up, gone up, going up]
meanings:
  en: [to go up, to get on (a vehicle), to raise]
  bg: [качвам се, качвам, повишавам]
  de: [hinaufgehen, steigen, einsteigen]
  fr: [monter, augmenter]
  it: [salire, alzare]
  pt: [subir, aumentar]
  ru: [подниматься, поднимать]
reflexive: subirse
synonyms: [ascender, aumentar, elevar]
antonyms: [bajar]
examples:
  - form: present yo
    es: Siempre _subo_ a casa por las escaleras.
    en: I always take the stairs up to my flat.
    bg: Винаги се качвам до вкъщи по стълбите.
    de: Ich gehe immer über die Treppe zur Wohnung hinauf.
    fr: Je monte toujours chez moi par l’escalier.
    it: Salgo sempre a casa per le scale.
    pt: Sempre subo para casa pela escada.
    ru: Я всегда поднимаюсь домой по лестнице.
  - form: preterite nosotros
    es: El domingo pasado _subimos_ al castillo andando.
    en: Last Sunday we walked up to the castle.
    bg: Миналата неделя се качихме пеша до замъка.
    de: Letzten Sonntag sind wir zu Fuß zur Burg hinaufgestiegen.
    fr: Dimanche dernier, nous sommes montés au château à pied.
    it: Domenica scorsa siamo saliti al castello a piedi.
    pt: No domingo passado, subimos a pé até o castelo.
    ru: В прошлое воскресенье мы поднялись к замку пешком.
  - form: presentPerfect ellos
    es: Los alquileres _han subido_ mucho en este barrio.
    en: Rents have gone up a lot in this neighbourhood.
    bg: Наемите в този квартал са се вдигнали много.
    de: Die Mieten sind in diesem Viertel stark gestiegen.
    fr: Les loyers ont beaucoup augmenté dans ce quartier.
    it: Gli affitti sono saliti molto in questo quartiere.
    pt: Os aluguéis subiram muito neste bairro.
    ru: Цены на аренду в этом районе сильно выросли.
phrases:
  - es: subir el volumen
    en: to turn up the volume
    bg: усилвам звука
    de: lauter stellen
    fr: monter le son
    it: alzare il volume
    pt: aumentar o volume
    ru: прибавить громкость
