infinitive: respirar
rank: 471
publishedAt: 2027-03-01
image: [lungs, leaf-fluttering-in-wind]
english: [breathe, breathes, breathed, breathed, breathing]
meanings:
  en: [to breathe]
  bg: [дишам]
  de: [atmen]
  fr: [respirer]
  it: [respirare]
  pt: [respirar]
  ru: [дышать]
synonyms: [inspirar, inhalar]
antonyms: [ahogarse]
examples:
  - form: present yo
    es: Con este resfriado _respiro_ fatal por la noche.
    en: With this cold I can hardly breathe at night.
    bg: С тази настинка дишам ужасно трудно нощем.
    de: Mit dieser Erkältung bekomme ich nachts kaum Luft.
    fr: Avec ce rhume, je respire très mal la nuit.
    it: Con questo raffreddore di notte respiro malissimo.
    pt: Com este resfriado, respiro muito mal à noite.
    ru: Из-за этой простуды мне очень трудно дышать по ночам.
  - form: preterite nosotros
    es: Cuando apareció el niño, todos _respiramos_ aliviados.
    en: When the boy turned up, we all breathed a sigh of relief.
    bg: Когато детето се появи, всички въздъхнахме с облекчение.
    de: Als der Junge auftauchte, atmeten wir alle erleichtert auf.
    fr: Quand l’enfant est réapparu, nous avons tous poussé un soupir de soulagement.
    it: Quando il bambino è ricomparso, abbiamo tirato tutti un sospiro di sollievo.
    pt: Quando o menino apareceu, todos respiramos aliviados.
    ru: Когда мальчик нашёлся, мы все вздохнули с облегчением.
  - form: imperative el
    es: _Respire_ despacio por la boca, señor García.
    en: Breathe slowly through your mouth, Mr García.
    bg: Дишайте бавно през устата, господин Гарсия.
    de: Atmen Sie langsam durch den Mund, Herr García.
    fr: Respirez lentement par la bouche, monsieur García.
    it: Respiri lentamente con la bocca, signor García.
    pt: Respire devagar pela boca, senhor García.
    ru: Дышите медленно через рот, сеньор Гарсия.
phrases:
  - es: respirar hondo
    en: to take a deep breath
    bg: поемам дълбоко дъх
    de: tief durchatmen
    fr: respirer à fond
    it: fare un respiro profondo
    pt: respirar fundo
    ru: глубоко вдохнуть
