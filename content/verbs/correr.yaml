infinitive: correr
rank: 134
publishedAt: 2026-12-14
image: [woman-running, dashing-away]
english: [run, runs, ran, run, running]
meanings:
  en: [to run, to hurry]
  bg: [тичам, бягам, бързам]
  de: [laufen, rennen, sich beeilen]
  fr: [courir, se dépêcher]
  it: [correre]
  pt: [correr]
  ru: [бегать, бежать, спешить]
synonyms: [apresurarse]
examples:
  - form: present nosotros
    es: Los domingos _corremos_ junto al río.
    en: On Sundays we run by the river.
    bg: В неделя тичаме край реката.
    de: Sonntags laufen wir am Fluss entlang.
    fr: Le dimanche, nous courons le long de la rivière.
    it: La domenica corriamo lungo il fiume.
    pt: Aos domingos corremos à beira do rio.
    ru: По воскресеньям мы бегаем вдоль реки.
  - form: preterite yo
    es: _Corrí_ hasta la parada, pero perdí el autobús.
    en: I ran to the stop, but I missed the bus.
    bg: Тичах до спирката, но изпуснах автобуса.
    de: Ich rannte zur Haltestelle, verpasste aber den Bus.
    fr: J’ai couru jusqu’à l’arrêt, mais j’ai raté le bus.
    it: Sono corso fino alla fermata, ma ho perso l’autobus.
    pt: Corri até o ponto, mas perdi o ônibus.
    ru: Я добежал до остановки, но опоздал на автобус.
  - form: negativeImperative vosotros
    es: _No corráis_, que el suelo está mojado.
    en: Don’t run; the floor is wet.
    bg: Не тичайте, подът е мокър.
    de: Rennt nicht, der Boden ist nass.
    fr: Ne courez pas, le sol est mouillé.
    it: Non correte, il pavimento è bagnato.
    pt: Não corram, o chão está molhado.
    ru: Не бегайте, пол мокрый.
phrases:
  - es: correr el riesgo
    en: to run the risk
    bg: поемам риска
    de: das Risiko eingehen
    fr: courir le risque
    it: correre il rischio
    pt: correr o risco
    ru: идти на риск
  - es: correr prisa
    en: to be urgent
    bg: спешно е
    de: eilig sein
    fr: être urgent
    it: essere urgente
    pt: ser urgente
    ru: быть срочным
