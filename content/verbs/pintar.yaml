infinitive: pintar
rank: 421
publishedAt: 2027-02-01
image: [artist-palette, paintbrush]
english: [paint, paints, painted, painted, painting]
meanings:
  en: [to paint]
  bg: [рисувам, боядисвам]
  de: [malen, streichen]
  fr: [peindre]
  it: [dipingere, pitturare]
  pt: [pintar]
  ru: [рисовать, красить]
reflexive: pintarse
synonyms: [colorear]
examples:
  - form: present el
    es: Mi tía _pinta_ paisajes con acuarelas.
    en: My aunt paints landscapes in watercolours.
    bg: Леля ми рисува пейзажи с акварел.
    de: Meine Tante malt Landschaften mit Aquarellfarben.
    fr: Ma tante peint des paysages à l’aquarelle.
    it: Mia zia dipinge paesaggi ad acquerello.
    pt: Minha tia pinta paisagens com aquarela.
    ru: Моя тётя рисует пейзажи акварелью.
  - form: preterite tu
    es: ¿_Pintaste_ tú este retrato?
    en: Did you paint this portrait yourself?
    bg: Ти ли нарисува този портрет?
    de: Hast du dieses Porträt gemalt?
    fr: C’est toi qui as peint ce portrait ?
    it: L’hai dipinto tu questo ritratto?
    pt: Foi você que pintou este retrato?
    ru: Это ты написал этот портрет?
  - form: nearFuture nosotros
    es: _Vamos a pintar_ el pasillo de azul.
    en: We are going to paint the hallway blue.
    bg: Ще боядисаме коридора в синьо.
    de: Wir werden den Flur blau streichen.
    fr: Nous allons peindre le couloir en bleu.
    it: Dipingeremo il corridoio di blu.
    pt: Vamos pintar o corredor de azul.
    ru: Мы собираемся покрасить коридор в синий цвет.
phrases:
  - es: no pintar nada
    en: to have no business being there
    bg: нямам работа там
    de: fehl am Platz sein
    fr: n’avoir rien à faire là
    it: non entrarci niente
    pt: estar sobrando
    ru: быть лишним
