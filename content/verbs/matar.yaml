infinitive: matar
rank: 101
publishedAt: 2026-12-14
image: [skull, dagger]
english: [kill, kills, killed, killed, killing]
meanings:
  en: [to kill]
  bg: [убивам]
  de: [töten, umbringen]
  fr: [tuer]
  it: [uccidere, ammazzare]
  pt: [matar]
  ru: [убивать]
reflexive: matarse
synonyms: [asesinar]
examples:
  - form: present el
    es: La lejía _mata_ casi todas las bacterias.
    en: Bleach kills almost all bacteria.
    bg: Белината убива почти всички бактерии.
    de: Chlorbleiche tötet fast alle Bakterien.
    fr: L’eau de Javel tue presque toutes les bactéries.
    it: La candeggina uccide quasi tutti i batteri.
    pt: A água sanitária mata quase todas as bactérias.
    ru: Хлорка убивает почти все бактерии.
  - form: preterite yo
    es: Anoche _maté_ tres mosquitos con la zapatilla.
    en: Last night I killed three mosquitoes with my slipper.
    bg: Снощи убих три комара с чехъла.
    de: Gestern Nacht habe ich drei Mücken mit dem Hausschuh erschlagen.
    fr: Hier soir, j’ai tué trois moustiques avec ma pantoufle.
    it: Ieri sera ho ucciso tre zanzare con la ciabatta.
    pt: Ontem à noite matei três mosquitos com o chinelo.
    ru: Вчера ночью я убил тапком трёх комаров.
  - form: presentProgressive ellos
    es: Estos zapatos nuevos me _están matando_.
    en: These new shoes are killing me.
    bg: Тези нови обувки направо ме убиват.
    de: Diese neuen Schuhe bringen mich um.
    fr: Ces nouvelles chaussures me font un mal de chien.
    it: Queste scarpe nuove mi stanno uccidendo.
    pt: Estes sapatos novos estão me matando.
    ru: Эти новые туфли меня просто убивают.
phrases:
  - es: matar el tiempo
    en: to kill time
    bg: убивам времето
    de: die Zeit totschlagen
    fr: tuer le temps
    it: ammazzare il tempo
    pt: matar o tempo
    ru: убивать время
  - es: matar dos pájaros de un tiro
    en: to kill two birds with one stone
    bg: с един куршум два заека
    de: zwei Fliegen mit einer Klappe schlagen
    fr: faire d’une pierre deux coups
    it: prendere due piccioni con una fava
    pt: matar dois coelhos com uma cajadada só
    ru: убить двух зайцев одним выстрелом
