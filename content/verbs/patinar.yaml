infinitive: patinar
rank: 541
publishedAt: 2027-04-19
image: [roller-skate, ice-skate]
english: [skate, skates, skated, skated, skating]
meanings:
  en: [to skate, to skid]
  bg: [карам кънки, поднасям (за превозно средство)]
  de: [Schlittschuh laufen, Rollschuh laufen, rutschen]
  fr: [patiner, déraper]
  it: [pattinare, slittare]
  pt: [patinar, derrapar]
  ru: [кататься на коньках, кататься на роликах, скользить]
synonyms: [deslizarse, resbalar]
examples:
  - form: present nosotros
    es: Los domingos _patinamos_ por el paseo marítimo.
    en: On Sundays we skate along the promenade.
    bg: В неделя караме ролери по крайбрежната алея.
    de: Sonntags skaten wir auf der Strandpromenade.
    fr: Le dimanche, nous faisons du roller sur le front de mer.
    it: La domenica pattiniamo sul lungomare.
    pt: Aos domingos, patinamos no calçadão.
    ru: По воскресеньям мы катаемся на роликах по набережной.
  - form: preterite el
    es: La moto _patinó_ en una curva mojada.
    en: The motorbike skidded on a wet bend.
    bg: Моторът поднесе на един мокър завой.
    de: Das Motorrad kam in einer nassen Kurve ins Rutschen.
    fr: La moto a dérapé dans un virage mouillé.
    it: La moto è slittata in una curva bagnata.
    pt: A moto derrapou em uma curva molhada.
    ru: Мотоцикл занесло на мокром повороте.
  - form: imperfect tu
    es: De pequeña _patinabas_ de maravilla.
    en: You used to skate beautifully as a little girl.
    bg: Като малка караше кънки чудесно.
    de: Als Kind bist du wunderbar Schlittschuh gelaufen.
    fr: Petite, tu patinais à merveille.
    it: Da piccola pattinavi benissimo.
    pt: Quando pequena, você patinava maravilhosamente.
    ru: В детстве ты прекрасно каталась на коньках.
phrases:
  - es: patinar sobre hielo
    en: to ice-skate
    bg: карам кънки на лед
    de: eislaufen
    fr: faire du patin à glace
    it: pattinare sul ghiaccio
    pt: patinar no gelo
    ru: кататься на коньках
