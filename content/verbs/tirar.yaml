infinitive: tirar
rank: 275
publishedAt: 2026-12-14
image: [wastebasket, banana]
english: [throw, throws, threw, thrown, throwing]
meanings:
  en: [to throw, to throw away, to pull]
  bg: [хвърлям, изхвърлям, дърпам]
  de: [werfen, wegwerfen, ziehen]
  fr: [jeter, lancer, tirer]
  it: [buttare, lanciare, tirare]
  pt: [atirar, jogar fora, puxar]
  ru: [бросать, выбрасывать, тянуть]
reflexive: tirarse
synonyms: [lanzar, arrojar]
antonyms: [recoger, empujar]
examples:
  - form: present nosotros
    es: En casa nunca _tiramos_ el pan duro.
    en: At home we never throw away stale bread.
    bg: Вкъщи никога не изхвърляме коравия хляб.
    de: Zu Hause werfen wir hartes Brot nie weg.
    fr: À la maison, nous ne jetons jamais le pain rassis.
    it: A casa non buttiamo mai il pane raffermo.
    pt: Em casa nunca jogamos fora o pão duro.
    ru: Дома мы никогда не выбрасываем чёрствый хлеб.
  - form: preterite el
    es: Un chico _tiró_ una piedra al estanque.
    en: A boy threw a stone into the pond.
    bg: Едно момче хвърли камък в езерцето.
    de: Ein Junge warf einen Stein in den Teich.
    fr: Un garçon a jeté une pierre dans l’étang.
    it: Un ragazzo ha tirato un sasso nello stagno.
    pt: Um menino atirou uma pedra no lago.
    ru: Мальчик бросил камень в пруд.
  - form: imperative tu
    es: _Tira_ de la cuerda con las dos manos.
    en: Pull the rope with both hands.
    bg: Дърпай въжето с две ръце.
    de: Zieh mit beiden Händen am Seil.
    fr: Tire sur la corde à deux mains.
    it: Tira la corda con tutte e due le mani.
    pt: Puxe a corda com as duas mãos.
    ru: Тяни верёвку обеими руками.
phrases:
  - es: tirar la toalla
    en: to throw in the towel
    bg: предавам се
    de: das Handtuch werfen
    fr: jeter l’éponge
    it: gettare la spugna
    pt: jogar a toalha
    ru: опустить руки
  - es: tirar la casa por la ventana
    en: to spare no expense
    bg: не жаля пари
    de: keine Kosten scheuen
    fr: ne pas regarder à la dépense
    it: non badare a spese
    pt: não poupar gastos
    ru: не жалеть денег
