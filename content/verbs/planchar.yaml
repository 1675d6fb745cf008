infinitive: planchar
rank: 319
publishedAt: 2026-12-14
image: [t-shirt, hot-springs]
english: [iron, irons, ironed, ironed, ironing]
meanings:
  en: [to iron]
  bg: [гладя (с ютия)]
  de: [bügeln]
  fr: [repasser (du linge)]
  it: [stirare]
  pt: [passar (roupa)]
  ru: [гладить (утюгом)]
synonyms: [alisar]
antonyms: [arrugar]
examples:
  - form: present el
    es: Mi marido _plancha_ mientras escucha la radio.
    en: My husband irons while he listens to the radio.
    bg: Мъжът ми глади, докато слуша радио.
    de: Mein Mann bügelt, während er Radio hört.
    fr: Mon mari repasse en écoutant la radio.
    it: Mio marito stira mentre ascolta la radio.
    pt: Meu marido passa roupa enquanto ouve rádio.
    ru: Мой муж гладит, слушая радио.
  - form: preterite yo
    es: Anoche _planché_ la camisa para la entrevista.
    en: Last night I ironed my shirt for the interview.
    bg: Снощи си изгладих ризата за интервюто.
    de: Gestern Abend habe ich das Hemd für das Vorstellungsgespräch gebügelt.
    fr: Hier soir, j’ai repassé ma chemise pour l’entretien.
    it: Ieri sera ho stirato la camicia per il colloquio.
    pt: Ontem à noite, passei a camisa para a entrevista.
    ru: Вчера вечером я погладил рубашку для собеседования.
  - form: negativeImperative tu
    es: _No planches_ esa blusa, que es de seda.
    en: Don’t iron that blouse, it’s silk.
    bg: Не глади тази блуза, копринена е.
    de: Bügle die Bluse nicht, sie ist aus Seide.
    fr: Ne repasse pas ce chemisier, il est en soie.
    it: Non stirare quella camicetta, è di seta.
    pt: Não passe essa blusa, que é de seda.
    ru: Не гладь эту блузку, она шёлковая.
phrases:
  - es: tabla de planchar
    en: ironing board
    bg: дъска за гладене
    de: Bügelbrett
    fr: planche à repasser
    it: asse da stiro
    pt: tábua de passar
    ru: гладильная доска
