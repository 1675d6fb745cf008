infinitive: madrugar
rank: 549
publishedAt: 2027-04-19
image: [rooster, yawning-face]
english: [get up early, gets up early, got up early, got up early, getting up early]
meanings:
  en: [to get up early]
  bg: [ставам рано]
  de: [früh aufstehen]
  fr: [se lever tôt]
  it: [alzarsi presto]
  pt: [madrugar, acordar cedo]
  ru: [рано вставать]
antonyms: [trasnochar]
examples:
  - form: present yo
    es: Me voy a la cama, que mañana _madrugo_.
    en: I’m off to bed, I’m getting up early tomorrow.
    bg: Лягам си, че утре ставам рано.
    de: Ich gehe ins Bett, morgen stehe ich früh auf.
    fr: Je vais me coucher, demain je me lève tôt.
    it: Vado a letto, domani mi alzo presto.
    pt: Vou para a cama, porque amanhã acordo cedo.
    ru: Я иду спать, мне завтра рано вставать.
  - form: preterite ellos
    es: Los montañeros _madrugaron_ para evitar el calor.
    en: The climbers got up early to avoid the heat.
    bg: Планинарите станаха рано, за да избегнат жегата.
    de: Die Bergsteiger standen früh auf, um die Hitze zu meiden.
    fr: Les alpinistes se sont levés tôt pour éviter la chaleur.
    it: Gli alpinisti si sono alzati presto per evitare il caldo.
    pt: Os montanhistas madrugaram para evitar o calor.
    ru: Альпинисты встали рано, чтобы избежать жары.
  - form: presentPerfect tu
    es: ¡Vaya, hoy sí que _has madrugado_!
    en: Well, you really have got up early today!
    bg: Я, днес наистина си станал рано!
    de: Na, heute bist du aber früh aufgestanden!
    fr: Dis donc, tu t’es levé tôt aujourd’hui !
    it: Però, oggi sì che ti sei alzato presto!
    pt: Nossa, hoje você madrugou mesmo!
    ru: Надо же, как рано ты сегодня встал!
phrases:
  - es: a quien madruga, Dios le ayuda
    en: the early bird catches the worm
    bg: рано пиле рано пее
    de: Morgenstund hat Gold im Mund
    fr: l’avenir appartient à ceux qui se lèvent tôt
    it: il mattino ha l’oro in bocca
    pt: Deus ajuda quem cedo madruga
    ru: кто рано встаёт, тому Бог подаёт
