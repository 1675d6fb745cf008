infinitive: besar
rank: 580
publishedAt: 2026-12-14
image: [kissing-face-with-closed-eyes, two-hearts]
english: [kiss, kisses, kissed, kissed, kissing]
meanings:
  en: [to kiss]
  bg: [целувам]
  de: [küssen]
  fr: [embrasser, donner un baiser]
  it: [baciare]
  pt: [beijar]
  ru: [целовать]
reflexive: besarse
examples:
  - form: present yo
    es: Cada noche _beso_ a mis hijos en la frente.
    en: Every night I kiss my children on the forehead.
    bg: Всяка вечер целувам децата си по челото.
    de: Jeden Abend küsse ich meine Kinder auf die Stirn.
    fr: Chaque soir, j’embrasse mes enfants sur le front.
    it: Ogni sera bacio i miei figli sulla fronte.
    pt: Toda noite beijo meus filhos na testa.
    ru: Каждый вечер я целую своих детей в лоб.
  - form: preterite tu
    es: En este banco me _besaste_ por primera vez.
    en: You kissed me for the first time on this bench.
    bg: На тази пейка ме целуна за първи път.
    de: Auf dieser Bank hast du mich zum ersten Mal geküsst.
    fr: C’est sur ce banc que tu m’as embrassée pour la première fois.
    it: Su questa panchina mi hai baciata per la prima volta.
    pt: Foi neste banco que você me beijou pela primeira vez.
    ru: На этой скамейке ты впервые меня поцеловал.
  - form: imperfect el
    es: La campeona _besaba_ su medalla entre lágrimas.
    en: The champion was kissing her medal through her tears.
    bg: Шампионката целуваше медала си през сълзи.
    de: Die Siegerin küsste unter Tränen ihre Medaille.
    fr: La championne embrassait sa médaille en pleurant.
    it: La campionessa baciava la medaglia tra le lacrime.
    pt: A campeã beijava a medalha entre lágrimas.
    ru: Чемпионка со слезами целовала свою медаль.
phrases:
  - es: llegar y besar el santo
    en: to strike lucky first time
    bg: успявам от раз
    de: auf Anhieb Erfolg haben
    fr: réussir du premier coup
    it: riuscire al primo colpo
    pt: conseguir de primeira
    ru: добиться своего с ходу
