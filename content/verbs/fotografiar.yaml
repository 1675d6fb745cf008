infinitive: fotografiar
rank: 596
publishedAt: 2027-05-31
image: [camera-with-flash, butterfly]
english: [photograph, photographs, photographed, photographed, photographing]
meanings:
  en: [to photograph]
  bg: [снимам, фотографирам]
  de: [fotografieren]
  fr: [photographier]
  it: [fotografare]
  pt: [fotografar]
  ru: [фотографировать]
reflexive: fotografiarse
synonyms: [retratar]
examples:
  - form: present el
    es: Mi cuñado _fotografía_ aves en su tiempo libre.
    en: My brother-in-law photographs birds in his spare time.
    bg: Зет ми снима птици в свободното си време.
    de: Mein Schwager fotografiert in seiner Freizeit Vögel.
    fr: Mon beau-frère photographie des oiseaux pendant son temps libre.
    it: Mio cognato fotografa uccelli nel tempo libero.
    pt: Meu cunhado fotografa aves no tempo livre.
    ru: Мой зять в свободное время фотографирует птиц.
  - form: preterite yo
    es: _Fotografié_ los daños del coche para el seguro.
    en: I photographed the damage to the car for the insurer.
    bg: Снимах щетите по колата за застрахователя.
    de: Ich habe die Schäden am Auto für die Versicherung fotografiert.
    fr: J’ai photographié les dégâts sur la voiture pour l’assurance.
    it: Ho fotografato i danni all’auto per l’assicurazione.
    pt: Fotografei os danos do carro para a seguradora.
    ru: Я сфотографировал повреждения машины для страховой.
  - form: nearFuture nosotros
    es: Esta noche _vamos a fotografiar_ el eclipse.
    en: Tonight we’re going to photograph the eclipse.
    bg: Тази нощ ще снимаме затъмнението.
    de: Heute Nacht werden wir die Mondfinsternis fotografieren.
    fr: Cette nuit, nous allons photographier l’éclipse.
    it: Stanotte fotograferemo l’eclissi.
    pt: Hoje à noite vamos fotografar o eclipse.
    ru: Сегодня ночью мы будем фотографировать затмение.
phrases:
  - es: fotografiar en blanco y negro
    en: to photograph in black and white
    bg: снимам в черно-бяло
    de: schwarz-weiß fotografieren
    fr: photographier en noir et blanc
    it: fotografare in bianco e nero
    pt: fotografar em preto e branco
    ru: делать чёрно-белые снимки
