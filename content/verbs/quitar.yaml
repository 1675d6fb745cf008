infinitive: quitar
rank: 198
publishedAt: 2026-12-14
image: [minus, pinching-hand]
english: [remove, removes, removed, removed, removing]
meanings:
  en: [to remove, to take away]
  bg: [махам, отнемам]
  de: [entfernen, wegnehmen]
  fr: [enlever, retirer]
  it: [togliere]
  pt: [tirar, remover]
  ru: [убирать, снимать, отнимать]
reflexive: quitarse
synonyms: [retirar, eliminar]
antonyms: [poner, dar]
examples:
  - form: present el
    es: Este jabón _quita_ las manchas de vino.
    en: This soap removes wine stains.
    bg: Този сапун маха петната от вино.
    de: Diese Seife entfernt Weinflecken.
    fr: Ce savon enlève les taches de vin.
    it: Questo sapone toglie le macchie di vino.
    pt: Este sabão tira manchas de vinho.
    ru: Это мыло выводит пятна от вина.
  - form: preterite ellos
    es: Mis padres me _quitaron_ el móvil una semana.
    en: My parents took my phone away for a week.
    bg: Родителите ми ми взеха телефона за една седмица.
    de: Meine Eltern haben mir für eine Woche das Handy weggenommen.
    fr: Mes parents m’ont retiré mon portable pendant une semaine.
    it: I miei genitori mi hanno tolto il cellulare per una settimana.
    pt: Meus pais tiraram meu celular por uma semana.
    ru: Родители отобрали у меня телефон на неделю.
  - form: imperative tu
    es: _Quita_ los pies del sofá, por favor.
    en: Take your feet off the sofa, please.
    bg: Махни си краката от дивана, моля те.
    de: Nimm bitte die Füße vom Sofa.
    fr: Enlève tes pieds du canapé, s’il te plaît.
    it: Togli i piedi dal divano, per favore.
    pt: Tire os pés do sofá, por favor.
    ru: Убери ноги с дивана, пожалуйста.
phrases:
  - es: quitar la mesa
    en: to clear the table
    bg: раздигам масата
    de: den Tisch abräumen
    fr: débarrasser la table
    it: sparecchiare
    pt: tirar a mesa
    ru: убирать со стола
