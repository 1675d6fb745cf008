infinitive: estornudar
rank: 395
publishedAt: 2027-01-11
image: [sneezing-face, blossom]
english: [sneeze, sneezes, sneezed, sneezed, sneezing]
meanings:
  en: [to sneeze]
  bg: [кихам]
  de: [niesen]
  fr: [éternuer]
  it: [starnutire]
  pt: [espirrar]
  ru: [чихать]
examples:
  - form: present yo
    es: En primavera _estornudo_ mucho por el polen.
    en: In spring I sneeze a lot because of the pollen.
    bg: През пролетта кихам много заради цветния прашец.
    de: Im Frühling niese ich wegen der Pollen viel.
    fr: Au printemps, j’éternue beaucoup à cause du pollen.
    it: In primavera starnutisco molto per il polline.
    pt: Na primavera espirro muito por causa do pólen.
    ru: Весной я много чихаю из-за пыльцы.
  - form: preterite el
    es: Alguien _estornudó_ en pleno concierto.
    en: Someone sneezed in the middle of the concert.
    bg: Някой кихна насред концерта.
    de: Jemand nieste mitten im Konzert.
    fr: Quelqu’un a éternué en plein concert.
    it: Qualcuno ha starnutito nel bel mezzo del concerto.
    pt: Alguém espirrou no meio do concerto.
    ru: Кто-то чихнул посреди концерта.
  - form: presentSubjunctive tu
    es: Tápate la boca cuando _estornudes_.
    en: Cover your mouth when you sneeze.
    bg: Покривай си устата, когато кихаш.
    de: Halt dir die Hand vor den Mund, wenn du niest.
    fr: Couvre-toi la bouche quand tu éternues.
    it: Copriti la bocca quando starnutisci.
    pt: Cubra a boca quando você espirrar.
    ru: Прикрывай рот, когда чихаешь.
phrases:
  - es: tener ganas de estornudar
    en: to feel a sneeze coming
    bg: киха ми се
    de: niesen müssen
    fr: avoir envie d’éternuer
    it: sentire uno starnuto in arrivo
    pt: estar com vontade de espirrar
    ru: хотеть чихнуть
