infinitive: pasear
rank: 582
publishedAt: 2026-12-14
image: [man-walking, poodle]
english: [go for a walk, goes for a walk, went for a walk, gone for a walk, going for a walk]
meanings:
  en: [to go for a walk, to stroll, to take for a walk]
  bg: [разхождам се, разхождам]
  de: [spazieren gehen, ausführen (Hund)]
  fr: [se promener, promener]
  it: [passeggiare, portare a spasso]
  pt: [passear]
  ru: [гулять, выгуливать]
reflexive: pasearse
synonyms: [caminar, andar]
examples:
  - form: present ellos
    es: Los domingos las familias _pasean_ por el parque.
    en: On Sundays families stroll through the park.
    bg: В неделя семействата се разхождат в парка.
    de: Sonntags gehen die Familien im Park spazieren.
    fr: Le dimanche, les familles se promènent dans le parc.
    it: La domenica le famiglie passeggiano nel parco.
    pt: Aos domingos, as famílias passeiam pelo parque.
    ru: По воскресеньям семьи гуляют по парку.
  - form: preterite vosotros
    es: ¿_Paseasteis_ por la orilla del río?
    en: Did you all go for a walk along the riverbank?
    bg: Разходихте ли се по брега на реката?
    de: Seid ihr am Flussufer spazieren gegangen?
    fr: Vous vous êtes promenés au bord de la rivière ?
    it: Avete passeggiato lungo la riva del fiume?
    pt: Vocês passearam pela beira do rio?
    ru: Вы гуляли по берегу реки?
  - form: imperfectProgressive yo
    es: _Estaba paseando_ cuando empezó la tormenta.
    en: I was out for a walk when the storm began.
    bg: Разхождах се, когато започна бурята.
    de: Ich ging gerade spazieren, als das Gewitter losbrach.
    fr: J’étais en train de me promener quand l’orage a éclaté.
    it: Stavo passeggiando quando è iniziato il temporale.
    pt: Eu estava passeando quando a tempestade começou.
    ru: Я гулял, когда началась гроза.
phrases:
  - es: pasear al perro
    en: to walk the dog
    bg: разхождам кучето
    de: mit dem Hund Gassi gehen
    fr: promener le chien
    it: portare a spasso il cane
    pt: passear com o cachorro
    ru: выгуливать собаку
