infinitive: teñir
rank: 594
publishedAt: 2027-05-24
image: [woman-red-hair, paintbrush]
english: [dye, dyes, dyed, dyed, dyeing]
meanings:
  en: [to dye, to tinge]
  bg: [боядисвам (коса или плат), обагрям]
  de: [färben]
  fr: [teindre, teinter]
  it: [tingere]
  pt: [tingir]
  ru: [красить (волосы или ткань), окрашивать]
reflexive: teñirse
synonyms: [tintar]
antonyms: [desteñir]
examples:
  - form: present ellos
    es: Estas artesanas _tiñen_ la lana con plantas.
    en: These craftswomen dye the wool with plants.
    bg: Тези майсторки боядисват вълната с растения.
    de: Diese Kunsthandwerkerinnen färben die Wolle mit Pflanzen.
    fr: Ces artisanes teignent la laine avec des plantes.
    it: Queste artigiane tingono la lana con le piante.
    pt: Estas artesãs tingem a lã com plantas.
    ru: Эти мастерицы красят шерсть с помощью растений.
  - form: preterite el
    es: La peluquera me _tiñó_ el pelo de rojo.
    en: The hairdresser dyed my hair red.
    bg: Фризьорката ми боядиса косата в червено.
    de: Die Friseurin hat mir die Haare rot gefärbt.
    fr: La coiffeuse m’a teint les cheveux en rouge.
    it: La parrucchiera mi ha tinto i capelli di rosso.
    pt: A cabeleireira tingiu meu cabelo de vermelho.
    ru: Парикмахер покрасила мне волосы в красный цвет.
  - form: nearFuture yo
    es: _Voy a teñir_ estos vaqueros de negro.
    en: I’m going to dye these jeans black.
    bg: Ще боядисам тези дънки в черно.
    de: Ich werde diese Jeans schwarz färben.
    fr: Je vais teindre ce jean en noir.
    it: Tingerò questi jeans di nero.
    pt: Vou tingir esta calça jeans de preto.
    ru: Я собираюсь покрасить эти джинсы в чёрный цвет.
phrases:
  - es: teñir las canas
    en: to dye grey hair
    bg: боядисвам белите коси
    de: graue Haare färben
    fr: teindre les cheveux blancs
    it: tingere i capelli bianchi
    pt: tingir os cabelos brancos
    ru: закрашивать седину
