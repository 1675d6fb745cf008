infinitive: comprender
rank: 209
publishedAt: 2026-12-14
image: [brain, puzzle-piece]
english: [understand, understands, understood, understood, understanding]
meanings:
  en: [to understand, to comprise]
  bg: [разбирам, обхващам]
  de: [verstehen, begreifen, umfassen]
  fr: [comprendre]
  it: [comprendere, capire]
  pt: [compreender, abranger]
  ru: [понимать, включать в себя]
synonyms: [entender, abarcar]
examples:
  - form: present yo
    es: _Comprendo_ tu enfado, pero fue un accidente.
    en: I understand your anger, but it was an accident.
    bg: Разбирам гнева ти, но стана случайно.
    de: Ich verstehe deinen Ärger, aber es war ein Versehen.
    fr: Je comprends ta colère, mais c’était un accident.
    it: Capisco la tua rabbia, ma è stato un incidente.
    pt: Compreendo sua raiva, mas foi um acidente.
    ru: Я понимаю, почему ты злишься, но это вышло случайно.
  - form: preterite nosotros
    es: Al verle la cara, _comprendimos_ que algo iba mal.
    en: When we saw his face, we realised something was wrong.
    bg: Щом видяхме лицето му, разбрахме, че нещо не е наред.
    de: Als wir sein Gesicht sahen, begriffen wir, dass etwas nicht stimmte.
    fr: En voyant son visage, nous avons compris que quelque chose n’allait pas.
    it: Vedendo la sua faccia, abbiamo capito che qualcosa non andava.
    pt: Ao ver o rosto dele, compreendemos que algo estava errado.
    ru: 'Увидев его лицо, мы поняли: что-то не так.'
  - form: future ellos
    es: Con el tiempo, tus padres _comprenderán_ tu decisión.
    en: In time, your parents will understand your decision.
    bg: С времето родителите ти ще разберат решението ти.
    de: Mit der Zeit werden deine Eltern deine Entscheidung verstehen.
    fr: Avec le temps, tes parents comprendront ta décision.
    it: Col tempo i tuoi genitori comprenderanno la tua decisione.
    pt: Com o tempo, seus pais compreenderão sua decisão.
    ru: Со временем родители поймут твоё решение.
phrases:
  - es: como comprenderás
    en: as you can imagine
    bg: както сам разбираш
    de: wie du dir denken kannst
    fr: comme tu t’en doutes
    it: come puoi capire
    pt: como você pode imaginar
    ru: как ты понимаешь
