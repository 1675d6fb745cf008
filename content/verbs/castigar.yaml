infinitive: castigar
rank: 592
publishedAt: 2027-05-24
image: [person-pouting, prohibited]
english: [punish, punishes, punished, punished, punishing]
meanings:
  en: [to punish]
  bg: [наказвам]
  de: [bestrafen]
  fr: [punir]
  it: [punire, castigare]
  pt: [castigar, punir]
  ru: [наказывать]
synonyms: [sancionar, penalizar]
antonyms: [premiar, perdonar]
examples:
  - form: present el
    es: La ley _castiga_ el maltrato animal.
    en: The law punishes cruelty to animals.
    bg: Законът наказва жестокостта към животни.
    de: Das Gesetz bestraft Tierquälerei.
    fr: La loi punit la maltraitance animale.
    it: La legge punisce il maltrattamento degli animali.
    pt: A lei pune os maus-tratos a animais.
    ru: Закон наказывает за жестокое обращение с животными.
  - form: preterite ellos
    es: Mis padres me _castigaron_ por llegar tarde.
    en: My parents punished me for coming home late.
    bg: Родителите ми ме наказаха, защото закъснях.
    de: Meine Eltern haben mich bestraft, weil ich zu spät kam.
    fr: Mes parents m’ont puni pour être rentré tard.
    it: I miei genitori mi hanno punito per essere tornato tardi.
    pt: Meus pais me castigaram por chegar tarde.
    ru: Родители наказали меня за опоздание.
  - form: negativeImperative tu
    es: _No castigues_ al niño, ha sido sin querer.
    en: Don’t punish the boy, it was an accident.
    bg: Не наказвай детето, не беше нарочно.
    de: Bestraf den Jungen nicht, es war keine Absicht.
    fr: Ne punis pas le petit, il ne l’a pas fait exprès.
    it: Non punire il bambino, non l’ha fatto apposta.
    pt: Não castigue o menino, foi sem querer.
    ru: Не наказывай ребёнка, он не нарочно.
phrases:
  - es: castigar sin salir
    en: to ground
    bg: наказвам да не излиза
    de: Hausarrest geben
    fr: priver de sortie
    it: vietare di uscire per punizione
    pt: deixar de castigo sem sair
    ru: сажать под домашний арест
