infinitive: equivocarse
rank: 464
publishedAt: 2026-12-14
image: [man-facepalming, cross-mark]
english: [make a mistake, makes a mistake, made a mistake, made a mistake, making a mistake]
meanings:
  en: [to make a mistake, to be wrong]
  bg: [греша, бъркам]
  de: [sich irren, einen Fehler machen]
  fr: [se tromper]
  it: [sbagliarsi, sbagliare]
  pt: [enganar-se, errar]
  ru: [ошибаться]
synonyms: [confundirse, errar]
antonyms: [acertar]
examples:
  - form: present tu
    es: _Te equivocas_, yo nunca dije eso.
    en: You’re wrong; I never said that.
    bg: Грешиш, никога не съм казвал това.
    de: Du irrst dich, das habe ich nie gesagt.
    fr: Tu te trompes, je n’ai jamais dit ça.
    it: Ti sbagli, non l’ho mai detto.
    pt: Você está enganado, eu nunca disse isso.
    ru: Ты ошибаешься, я никогда такого не говорил.
  - form: preterite nosotros
    es: _Nos equivocamos_ de salida y acabamos en Toledo.
    en: We took the wrong exit and ended up in Toledo.
    bg: Объркахме изхода и се озовахме в Толедо.
    de: Wir nahmen die falsche Ausfahrt und landeten in Toledo.
    fr: Nous nous sommes trompés de sortie et avons fini à Tolède.
    it: Abbiamo sbagliato uscita e siamo finiti a Toledo.
    pt: Erramos a saída e fomos parar em Toledo.
    ru: Мы ошиблись съездом и оказались в Толедо.
  - form: presentPerfect yo
    es: Perdone, _me he equivocado_ de número.
    en: Sorry, I’ve got the wrong number.
    bg: Извинете, сбъркал съм номера.
    de: Entschuldigen Sie, ich habe mich verwählt.
    fr: Excusez-moi, je me suis trompé de numéro.
    it: Mi scusi, ho sbagliato numero.
    pt: Desculpe, liguei para o número errado.
    ru: Извините, я ошибся номером.
phrases:
  - es: si no me equivoco
    en: if I’m not mistaken
    bg: ако не греша
    de: wenn ich mich nicht irre
    fr: si je ne me trompe pas
    it: se non sbaglio
    pt: se não me engano
    ru: если не ошибаюсь
