infinitive: regresar
rank: 125
publishedAt: 2026-12-14
image: [airplane-arrival, house]
english: [return, returns, returned, returned, returning]
meanings:
  en: [to return, to come back]
  bg: [връщам се, завръщам се]
  de: [zurückkehren, zurückkommen]
  fr: [revenir, rentrer]
  it: [ritornare, rientrare]
  pt: [regressar, voltar]
  ru: [возвращаться]
synonyms: [volver, retornar]
antonyms: [partir, marcharse]
examples:
  - form: present ellos
    es: Las cigüeñas _regresan_ cada año al mismo campanario.
    en: The storks return to the same bell tower every year.
    bg: Щъркелите се връщат всяка година на същата камбанария.
    de: Die Störche kehren jedes Jahr zum selben Glockenturm zurück.
    fr: Les cigognes reviennent chaque année au même clocher.
    it: Le cicogne tornano ogni anno allo stesso campanile.
    pt: As cegonhas voltam todo ano ao mesmo campanário.
    ru: Аисты каждый год возвращаются на ту же колокольню.
  - form: preterite el
    es: Mi tío _regresó_ de Argentina tras treinta años.
    en: My uncle came back from Argentina after thirty years.
    bg: Чичо ми се завърна от Аржентина след трийсет години.
    de: Mein Onkel kehrte nach dreißig Jahren aus Argentinien zurück.
    fr: Mon oncle est rentré d’Argentine au bout de trente ans.
    it: Mio zio è tornato dall’Argentina dopo trent’anni.
    pt: Meu tio voltou da Argentina depois de trinta anos.
    ru: Мой дядя вернулся из Аргентины спустя тридцать лет.
  - form: future nosotros
    es: _Regresaremos_ al puerto antes de la tormenta.
    en: We’ll return to port before the storm.
    bg: Ще се върнем в пристанището преди бурята.
    de: Wir werden vor dem Sturm in den Hafen zurückkehren.
    fr: Nous rentrerons au port avant la tempête.
    it: Rientreremo in porto prima della tempesta.
    pt: Voltaremos ao porto antes da tempestade.
    ru: Мы вернёмся в порт до шторма.
phrases:
  - es: regresar sano y salvo
    en: to return safe and sound
    bg: връщам се жив и здрав
    de: wohlbehalten zurückkehren
    fr: revenir sain et sauf
    it: tornare sano e salvo
    pt: voltar são e salvo
    ru: вернуться целым и невредимым
