infinitive: tropezar
rank: 570
publishedAt: 2026-12-14
image: [running-shoe, rock]
english: [trip, trips, tripped, tripped, tripping]
meanings:
  en: [to trip, to stumble, to bump into]
  bg: [спъвам се, натъквам се]
  de: [stolpern, stoßen auf]
  fr: [trébucher, se heurter à]
  it: [inciampare, imbattersi]
  pt: [tropeçar, esbarrar]
  ru: [спотыкаться, натыкаться]
reflexive: tropezarse
synonyms: [chocar, toparse]
examples:
  - form: present el
    es: Todo el mundo _tropieza_ con este escalón.
    en: Everyone trips on this step.
    bg: Всички се спъват в това стъпало.
    de: Jeder stolpert über diese Stufe.
    fr: Tout le monde trébuche sur cette marche.
    it: Tutti inciampano in questo gradino.
    pt: Todo mundo tropeça neste degrau.
    ru: Все спотыкаются об эту ступеньку.
  - form: preterite yo
    es: _Tropecé_ con un cable y tiré el café.
    en: I tripped over a cable and spilt the coffee.
    bg: Спънах се в един кабел и разлях кафето.
    de: Ich bin über ein Kabel gestolpert und habe den Kaffee verschüttet.
    fr: J’ai trébuché sur un câble et renversé le café.
    it: Sono inciampato in un cavo e ho rovesciato il caffè.
    pt: Tropecei em um cabo e derrubei o café.
    ru: Я споткнулся о провод и пролил кофе.
  - form: nearFuture tu
    es: Átate los cordones, que _vas a tropezar_.
    en: Tie your laces, or you’re going to trip.
    bg: Вържи си връзките, че ще се спънеш.
    de: Binde dir die Schuhe zu, sonst stolperst du gleich.
    fr: Fais tes lacets, tu vas trébucher.
    it: Allacciati le scarpe, altrimenti inciamperai.
    pt: Amarre os cadarços, senão você vai tropeçar.
    ru: Завяжи шнурки, а то споткнёшься.
phrases:
  - es: tropezar dos veces con la misma piedra
    en: to make the same mistake twice
    bg: настъпвам два пъти една и съща мотика
    de: zweimal denselben Fehler machen
    fr: faire deux fois la même erreur
    it: fare due volte lo stesso errore
    pt: cometer o mesmo erro duas vezes
    ru: дважды наступать на одни и те же грабли
