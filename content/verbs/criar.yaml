infinitive: criar
rank: 579
publishedAt: 2027-05-10
image: [person-feeding-baby, front-facing-baby-chick]
english: [raise, raises, raised, raised, raising]
meanings:
  en: [to bring up, to raise (animals), to breed]
  bg: [отглеждам, възпитавам, развъждам]
  de: [großziehen, züchten]
  fr: [élever (des enfants ou des animaux)]
  it: [allevare, crescere (un figlio)]
  pt: [criar (filhos ou animais)]
  ru: [растить, воспитывать, разводить (животных)]
reflexive: criarse
synonyms: [educar]
examples:
  - form: present ellos
    es: Mis tíos _crían_ cabras en la sierra.
    en: My aunt and uncle breed goats in the mountains.
    bg: Леля ми и чичо ми отглеждат кози в планината.
    de: Meine Tante und mein Onkel züchten Ziegen in den Bergen.
    fr: Mon oncle et ma tante élèvent des chèvres à la montagne.
    it: I miei zii allevano capre in montagna.
    pt: Meus tios criam cabras na serra.
    ru: Мои дядя и тётя разводят коз в горах.
  - form: preterite el
    es: Dolores _crio_ sola a sus cuatro hijos.
    en: Dolores raised her four children on her own.
    bg: Долорес отгледа сама четирите си деца.
    de: Dolores hat ihre vier Kinder allein großgezogen.
    fr: Dolores a élevé seule ses quatre enfants.
    it: Dolores ha cresciuto da sola i suoi quattro figli.
    pt: Dolores criou sozinha os quatro filhos.
    ru: Долорес одна вырастила четверых детей.
  - form: presentPerfect nosotros
    es: _Hemos criado_ a este cordero con biberón.
    en: We’ve raised this lamb on a bottle.
    bg: Отгледахме това агънце с биберон.
    de: Wir haben dieses Lamm mit der Flasche aufgezogen.
    fr: Nous avons élevé cet agneau au biberon.
    it: Abbiamo allevato questo agnello con il biberon.
    pt: Criamos este cordeiro na mamadeira.
    ru: Мы выкормили этого ягнёнка из бутылочки.
phrases:
  - es: Dios los cría y ellos se juntan
    en: birds of a feather flock together
    bg: търкулнало се гърнето, намерило си похлупака
    de: Gleich und Gleich gesellt sich gern
    fr: qui se ressemble s’assemble
    it: Dio li fa e poi li accoppia
    pt: os iguais se atraem
    ru: рыбак рыбака видит издалека
