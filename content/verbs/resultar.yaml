infinitive: resultar
rank: 102
publishedAt: 2026-12-14
image: [heavy-equals-sign, test-tube]
english: [turn out, turns out, turned out, turned out, turning out]
englishSubject: it
meanings:
  en: [to turn out, to prove to be, to seem]
  bg: [оказвам се, струвам се]
  de: [sich herausstellen, sich erweisen, vorkommen (erscheinen)]
  fr: [s’avérer, paraître, résulter]
  it: [risultare, rivelarsi]
  pt: [acabar sendo, parecer, resultar]
  ru: [оказываться, получаться, казаться]
synonyms: [salir, parecer]
examples:
  - form: present el
    es: Tu cara me _resulta_ muy familiar.
    en: Your face seems very familiar to me.
    bg: Лицето ти ми се струва много познато.
    de: Dein Gesicht kommt mir sehr bekannt vor.
    fr: Ton visage m’est très familier.
    it: La tua faccia mi è molto familiare.
    pt: Seu rosto me parece muito familiar.
    ru: Твоё лицо кажется мне очень знакомым.
  - form: preterite ellos
    es: Los billetes _resultaron_ ser falsos.
    en: The banknotes turned out to be fake.
    bg: Банкнотите се оказаха фалшиви.
    de: Die Geldscheine stellten sich als gefälscht heraus.
    fr: Les billets se sont avérés faux.
    it: Le banconote sono risultate false.
    pt: No fim, as notas eram falsas.
    ru: Купюры оказались фальшивыми.
  - form: future el
    es: Con la práctica te _resultará_ más fácil.
    en: With practice you’ll find it easier.
    bg: С практиката ще ти стане по-лесно.
    de: Mit etwas Übung wird es dir leichter fallen.
    fr: Avec la pratique, ça te paraîtra plus facile.
    it: Con la pratica ti risulterà più facile.
    pt: Com a prática, vai ficar mais fácil para você.
    ru: С практикой тебе станет легче.
phrases:
  - es: resulta que
    en: it turns out that
    bg: оказва се, че
    de: es stellt sich heraus, dass
    fr: il se trouve que
    it: si dà il caso che
    pt: acontece que
    ru: оказывается, что
