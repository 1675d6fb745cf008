infinitive: valer
rank: 106
publishedAt: 2026-12-14
image: [gem-stone, label]
english: [be worth, is worth, was worth, been worth, being worth]
englishSubject: it
omitTenses: [presentProgressive, imperfectProgressive]
meanings:
  en: [to be worth, to cost, to be valid]
  bg: [струвам, важа]
  de: [wert sein, kosten, gelten]
  fr: [valoir, coûter, être valable]
  it: [valere, costare]
  pt: [valer, custar]
  ru: [стоить, годиться]
reflexive: valerse
synonyms: [costar, servir]
examples:
  - form: present ellos
    es: ¿Cuánto _valen_ estas sandalias?
    en: How much are these sandals?
    bg: Колко струват тези сандали?
    de: Wie viel kosten diese Sandalen?
    fr: Combien coûtent ces sandales ?
    it: Quanto costano questi sandali?
    pt: Quanto custam estas sandálias?
    ru: Сколько стоят эти сандалии?
  - form: preterite el
    es: La subida fue dura, pero _valió_ la pena.
    en: The climb was hard, but it was worth it.
    bg: Изкачването беше тежко, но си струваше.
    de: Der Aufstieg war hart, aber er hat sich gelohnt.
    fr: La montée a été dure, mais elle en valait la peine.
    it: La salita è stata dura, ma ne è valsa la pena.
    pt: A subida foi difícil, mas valeu a pena.
    ru: Подъём был тяжёлым, но оно того стоило.
  - form: future el
    es: Dentro de unos años, este cuadro _valdrá_ una fortuna.
    en: In a few years this painting will be worth a fortune.
    bg: След няколко години тази картина ще струва цяло състояние.
    de: In ein paar Jahren wird dieses Bild ein Vermögen wert sein.
    fr: Dans quelques années, ce tableau vaudra une fortune.
    it: Tra qualche anno questo quadro varrà una fortuna.
    pt: Daqui a alguns anos, este quadro valerá uma fortuna.
    ru: Через несколько лет эта картина будет стоить целое состояние.
phrases:
  - es: valer la pena
    en: to be worth it
    bg: струва си
    de: sich lohnen
    fr: valoir la peine
    it: valere la pena
    pt: valer a pena
    ru: стоить того
  - es: más vale tarde que nunca
    en: better late than never
    bg: по-добре късно, отколкото никога
    de: besser spät als nie
    fr: mieux vaut tard que jamais
    it: meglio tardi che mai
    pt: antes tarde do que nunca
    ru: лучше поздно, чем никогда
