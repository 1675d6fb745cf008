infinitive: rellenar
rank: 603
publishedAt: 2026-12-14
image: [clipboard, pen]
english: [fill in, fills in, filled in, filled in, filling in]
meanings:
  en: [to fill in (a form), to refill, to stuff]
  bg: [попълвам, доливам, пълня]
  de: [ausfüllen, nachfüllen, füllen]
  fr: [remplir, farcir]
  it: [compilare, riempire, farcire]
  pt: [preencher, encher de novo, rechear]
  ru: [заполнять, доливать, фаршировать]
synonyms: [completar, llenar]
antonyms: [vaciar]
examples:
  - form: present yo
    es: Yo _relleno_ los pimientos con arroz y carne.
    en: I stuff the peppers with rice and meat.
    bg: Аз пълня чушките с ориз и месо.
    de: Ich fülle die Paprika mit Reis und Fleisch.
    fr: Moi, je farcis les poivrons de riz et de viande.
    it: Io farcisco i peperoni con riso e carne.
    pt: Eu recheio os pimentões com arroz e carne.
    ru: Я фарширую перцы рисом и мясом.
  - form: preterite ellos
    es: Los ciclistas _rellenaron_ sus botellas en la fuente.
    en: The cyclists refilled their bottles at the fountain.
    bg: Колоездачите напълниха отново бутилките си на чешмата.
    de: Die Radfahrer füllten ihre Flaschen am Brunnen nach.
    fr: Les cyclistes ont rempli leurs bouteilles à la fontaine.
    it: I ciclisti hanno riempito le bottiglie alla fontana.
    pt: Os ciclistas reabasteceram suas garrafas na fonte.
    ru: Велосипедисты снова наполнили бутылки у источника.
  - form: imperative el
    es: _Rellene_ este impreso con letra mayúscula.
    en: Fill in this form in capital letters.
    bg: Попълнете този формуляр с главни букви.
    de: Füllen Sie dieses Formular in Großbuchstaben aus.
    fr: Remplissez ce formulaire en majuscules.
    it: Compili questo modulo in stampatello.
    pt: Preencha este formulário em letras maiúsculas.
    ru: Заполните этот бланк заглавными буквами.
phrases:
  - es: rellenar los huecos
    en: to fill in the gaps
    bg: попълвам празните места
    de: die Lücken ausfüllen
    fr: remplir les blancs
    it: riempire gli spazi vuoti
    pt: preencher as lacunas
    ru: заполнить пропуски
