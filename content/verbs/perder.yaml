infinitive: perder
rank: 46
publishedAt: 2026-12-14
image: [purse, hole]
english: [lose, loses, lost, lost, losing]
meanings:
  en: [to lose, to miss (a train or a chance), to waste]
  bg: [губя, изпускам]
  de: [verlieren, verpassen]
  fr: [perdre, rater]
  it: [perdere]
  pt: [perder]
  ru: [терять, проигрывать, упускать]
reflexive: perderse
synonyms: [extraviar]
antonyms: [ganar, encontrar]
examples:
  - form: present el
    es: Mi hijo _pierde_ un paraguas cada invierno.
    en: My son loses an umbrella every winter.
    bg: Синът ми губи по един чадър всяка зима.
    de: Mein Sohn verliert jeden Winter einen Regenschirm.
    fr: Mon fils perd un parapluie chaque hiver.
    it: Mio figlio perde un ombrello ogni inverno.
    pt: Meu filho perde um guarda-chuva todo inverno.
    ru: Мой сын каждую зиму теряет по зонту.
  - form: preterite nosotros
    es: _Perdimos_ la final por un solo gol.
    en: We lost the final by a single goal.
    bg: Загубихме финала само с един гол разлика.
    de: Wir haben das Finale mit nur einem Tor Unterschied verloren.
    fr: Nous avons perdu la finale d’un seul but.
    it: Abbiamo perso la finale per un solo gol.
    pt: Perdemos a final por apenas um gol.
    ru: Мы проиграли финал с разницей всего в один гол.
  - form: imperfect yo
    es: Contra mi abuela siempre _perdía_ a las cartas.
    en: I always used to lose at cards against my grandmother.
    bg: Винаги губех на карти от баба си.
    de: Gegen meine Oma verlor ich immer beim Kartenspielen.
    fr: Contre ma grand-mère, je perdais toujours aux cartes.
    it: Contro mia nonna perdevo sempre a carte.
    pt: Contra a minha avó, eu sempre perdia nas cartas.
    ru: Я всегда проигрывал бабушке в карты.
  - form: future vosotros
    es: Si no salís ya, _perderéis_ el autobús.
    en: Unless you all leave now, you’ll miss the bus.
    bg: Ако не тръгнете веднага, ще изпуснете автобуса.
    de: Wenn ihr nicht sofort losgeht, verpasst ihr den Bus.
    fr: Si vous ne partez pas maintenant, vous raterez le bus.
    it: Se non uscite subito, perderete l’autobus.
    pt: Se vocês não saírem já, vão perder o ônibus.
    ru: Если вы не выйдете сейчас, то опоздаете на автобус.
  - form: presentProgressive ellos
    es: Los árboles _están perdiendo_ las hojas.
    en: The trees are losing their leaves.
    bg: Дърветата губят листата си.
    de: Die Bäume verlieren gerade ihre Blätter.
    fr: Les arbres sont en train de perdre leurs feuilles.
    it: Gli alberi stanno perdendo le foglie.
    pt: As árvores estão perdendo as folhas.
    ru: Деревья сбрасывают листья.
  - form: presentSubjunctive tu
    es: Guarda el billete para que no lo _pierdas_.
    en: Put the ticket away so you don’t lose it.
    bg: Прибери билета, за да не го загубиш.
    de: Steck die Fahrkarte ein, damit du sie nicht verlierst.
    fr: Range le billet pour ne pas le perdre.
    it: Metti via il biglietto, così non lo perdi.
    pt: Guarde a passagem para não perdê-la.
    ru: Убери билет, чтобы не потерять его.
phrases:
  - es: perder el tiempo
    en: to waste time
    bg: губя си времето
    de: Zeit verschwenden
    fr: perdre son temps
    it: perdere tempo
    pt: perder tempo
    ru: терять время
  - es: perder de vista
    en: to lose sight of
    bg: изгубвам от поглед
    de: aus den Augen verlieren
    fr: perdre de vue
    it: perdere di vista
    pt: perder de vista
    ru: терять из виду
