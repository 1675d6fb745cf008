infinitive: caerse
rank: 201
publishedAt: 2026-12-14
image: [banana, face-with-head-bandage]
english: [fall over, falls over, fell over, fallen over, falling over]
meanings:
  en: [to fall over, to fall off, to fall out (of hair or teeth)]
  bg: [падам]
  de: [hinfallen, herunterfallen]
  fr: [tomber]
  it: [cadere]
  pt: [cair]
  ru: [падать, выпадать]
synonyms: [desplomarse]
antonyms: [levantarse]
examples:
  - form: present ellos
    es: Estos pantalones son tan grandes que _se caen_.
    en: These trousers are so big that they fall down.
    bg: Тези панталони са толкова големи, че падат.
    de: Diese Hose ist so groß, dass sie rutscht.
    fr: Ce pantalon est si grand qu’il tombe.
    it: Questi pantaloni sono così larghi che cadono.
    pt: Estas calças são tão grandes que caem.
    ru: Эти брюки такие большие, что спадают.
  - form: preterite el
    es: Hugo _se cayó_ de la bici bajando la cuesta.
    en: Hugo fell off his bike going down the hill.
    bg: Уго падна от колелото, докато се спускаше по склона.
    de: Hugo ist bergab vom Fahrrad gefallen.
    fr: Hugo est tombé de vélo en descendant la côte.
    it: Hugo è caduto dalla bici in discesa.
    pt: Hugo caiu da bicicleta descendo a ladeira.
    ru: Уго упал с велосипеда, съезжая с горки.
  - form: presentSubjunctive tu
    es: Dame la mano para que no _te caigas_.
    en: Give me your hand so you don’t fall.
    bg: Дай ми ръка, за да не паднеш.
    de: Gib mir die Hand, damit du nicht hinfällst.
    fr: Donne-moi la main pour ne pas tomber.
    it: Dammi la mano, così non cadi.
    pt: Segure a minha mão para você não cair.
    ru: Дай мне руку, чтобы не упасть.
phrases:
  - es: caerse de sueño
    en: to be dead on one’s feet
    bg: умирам за сън
    de: zum Umfallen müde sein
    fr: tomber de sommeil
    it: cascare dal sonno
    pt: cair de sono
    ru: валиться с ног от недосыпа
