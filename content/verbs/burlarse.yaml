infinitive: burlarse
rank: 441
publishedAt: 2027-02-15
image: [squinting-face-with-tongue, backhand-index-pointing-left]
english: [mock, mocks, mocked, mocked, mocking]
meanings:
  en: [to make fun of, to mock]
  bg: [подигравам се]
  de: [sich lustig machen, spotten]
  fr: [se moquer]
  it: [prendere in giro, burlarsi]
  pt: [zombar, caçoar]
  ru: [насмехаться, издеваться]
synonyms: [reírse, mofarse]
antonyms: [respetar]
examples:
  - form: present ellos
    es: Mis hijas _se burlan_ de mi forma de bailar.
    en: My daughters make fun of the way I dance.
    bg: Дъщерите ми се подиграват на начина, по който танцувам.
    de: Meine Töchter machen sich über meinen Tanzstil lustig.
    fr: Mes filles se moquent de ma façon de danser.
    it: Le mie figlie mi prendono in giro per come ballo.
    pt: Minhas filhas zombam do meu jeito de dançar.
    ru: Дочери смеются над тем, как я танцую.
  - form: preterite el
    es: Nadie _se burló_ de mi acento en clase.
    en: Nobody made fun of my accent in class.
    bg: Никой не се подигра на акцента ми в час.
    de: Niemand hat sich im Unterricht über meinen Akzent lustig gemacht.
    fr: Personne ne s’est moqué de mon accent en classe.
    it: Nessuno mi ha preso in giro per il mio accento in classe.
    pt: Ninguém zombou do meu sotaque na aula.
    ru: На уроке никто не насмехался над моим акцентом.
  - form: negativeImperative tu
    es: _No te burles_, que lo digo en serio.
    en: Don’t mock, I mean it.
    bg: Не се подигравай, говоря сериозно.
    de: Mach dich nicht lustig, ich meine es ernst.
    fr: Ne te moque pas, je parle sérieusement.
    it: Non prendermi in giro, dico sul serio.
    pt: Não zombe, estou falando sério.
    ru: Не смейся, я серьёзно говорю.
phrases:
  - es: burlarse de alguien a sus espaldas
    en: to make fun of someone behind their back
    bg: подигравам се на някого зад гърба му
    de: sich hinter jemandes Rücken über ihn lustig machen
    fr: se moquer de quelqu’un dans son dos
    it: ridere alle spalle di qualcuno
    pt: zombar de alguém pelas costas
    ru: насмехаться над кем-либо за спиной
