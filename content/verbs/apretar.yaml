infinitive: apretar
rank: 599
publishedAt: 2027-05-31
image: [clamp, lemon]
english: [squeeze, squeezes, squeezed, squeezed, squeezing]
meanings:
  en: [to squeeze, to press, to tighten]
  bg: [стискам, натискам, затягам]
  de: [drücken, festziehen]
  fr: [serrer, appuyer sur]
  it: [stringere, premere]
  pt: [apertar]
  ru: [сжимать, нажимать, затягивать]
reflexive: apretarse
synonyms: [presionar, pulsar]
antonyms: [aflojar, soltar]
examples:
  - form: present ellos
    es: Estas botas me _aprietan_ un poco.
    en: These boots are a bit tight on me.
    bg: Тези ботуши малко ме стискат.
    de: Diese Stiefel drücken mich ein bisschen.
    fr: Ces bottes me serrent un peu.
    it: Questi stivali mi stringono un po’.
    pt: Estas botas me apertam um pouco.
    ru: Эти сапоги мне немного жмут.
  - form: preterite el
    es: Ana me _apretó_ la mano durante el despegue.
    en: Ana squeezed my hand during take-off.
    bg: Ана ми стисна ръката по време на излитането.
    de: Ana drückte beim Start meine Hand.
    fr: Ana m’a serré la main très fort pendant le décollage.
    it: Ana mi ha stretto la mano durante il decollo.
    pt: Ana apertou minha mão durante a decolagem.
    ru: Ана сжала мою руку во время взлёта.
  - form: imperative tu
    es: _Aprieta_ bien los tornillos de la estantería.
    en: Tighten the screws on the shelves properly.
    bg: Затегни добре винтовете на етажерката.
    de: Zieh die Schrauben am Regal gut fest.
    fr: Serre bien les vis de l’étagère.
    it: Stringi bene le viti dello scaffale.
    pt: Aperte bem os parafusos da estante.
    ru: Хорошенько затяни винты на стеллаже.
phrases:
  - es: apretar el paso
    en: to quicken one’s pace
    bg: ускорявам крачка
    de: einen Schritt zulegen
    fr: presser le pas
    it: affrettare il passo
    pt: apertar o passo
    ru: прибавить шагу
