infinitive: escoger
rank: 429
publishedAt: 2027-02-01
image: [pinching-hand, cherries]
english: [choose, chooses, chose, chosen, choosing]
meanings:
  en: [to choose, to pick]
  bg: [избирам, подбирам]
  de: [auswählen, aussuchen]
  fr: [choisir]
  it: [scegliere]
  pt: [escolher]
  ru: [выбирать, отбирать]
synonyms: [elegir, seleccionar]
antonyms: [descartar]
examples:
  - form: present yo
    es: Para el gazpacho _escojo_ los tomates más maduros.
    en: For gazpacho I pick the ripest tomatoes.
    bg: За гаспачото избирам най-зрелите домати.
    de: Für die Gazpacho suche ich die reifsten Tomaten aus.
    fr: Pour le gaspacho, je choisis les tomates les plus mûres.
    it: Per il gazpacho scelgo i pomodori più maturi.
    pt: Para o gaspacho, escolho os tomates mais maduros.
    ru: Для гаспачо я выбираю самые спелые помидоры.
  - form: preterite vosotros
    es: ¿Por qué _escogisteis_ Valencia para vivir?
    en: Why did you all choose to live in Valencia?
    bg: Защо избрахте да живеете във Валенсия?
    de: Warum habt ihr Valencia als Wohnort gewählt?
    fr: Pourquoi avez-vous choisi de vivre à Valence ?
    it: Perché avete scelto di vivere a Valencia?
    pt: Por que vocês escolheram Valência para morar?
    ru: Почему вы выбрали для жизни Валенсию?
  - form: imperative tu
    es: _Escoge_ una carta y no me la enseñes.
    en: Pick a card and don’t show it to me.
    bg: Избери една карта и не ми я показвай.
    de: Such dir eine Karte aus und zeig sie mir nicht.
    fr: Choisis une carte et ne me la montre pas.
    it: Scegli una carta e non farmela vedere.
    pt: Escolha uma carta e não me mostre.
    ru: Выбери карту и не показывай её мне.
phrases:
  - es: tener donde escoger
    en: to have plenty to choose from
    bg: имам голям избор
    de: eine große Auswahl haben
    fr: avoir l’embarras du choix
    it: avere l’imbarazzo della scelta
    pt: ter muitas opções
    ru: иметь большой выбор
