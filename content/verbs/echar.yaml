infinitive: echar
rank: 171
publishedAt: 2026-12-14
image: [pouring-liquid, salt]
english: [throw, throws, threw, thrown, throwing]
meanings:
  en: [to throw, to pour, to throw out]
  bg: [хвърлям, сипвам, изгонвам]
  de: [werfen, gießen, hinauswerfen]
  fr: [jeter, verser, renvoyer]
  it: [gettare, versare, cacciare]
  pt: [jogar (lançar), despejar, expulsar]
  ru: [бросать, наливать, выгонять]
reflexive: echarse
synonyms: [tirar, verter, expulsar]
examples:
  - form: present tu
    es: ¿Me _echas_ un poco más de agua?
    en: Can you pour me a little more water?
    bg: Ще ми сипеш ли още малко вода?
    de: Gießt du mir noch etwas Wasser ein?
    fr: Tu me verses encore un peu d’eau ?
    it: Mi versi ancora un po’ d’acqua?
    pt: Você me serve mais um pouco de água?
    ru: Нальёшь мне ещё немного воды?
  - form: preterite ellos
    es: Nos _echaron_ de la biblioteca por hacer ruido.
    en: They threw us out of the library for making a noise.
    bg: Изгониха ни от библиотеката, защото вдигахме шум.
    de: Sie haben uns aus der Bibliothek geworfen, weil wir Lärm gemacht haben.
    fr: Ils nous ont mis à la porte de la bibliothèque parce qu’on faisait du bruit.
    it: Ci hanno cacciato dalla biblioteca perché facevamo rumore.
    pt: Eles nos expulsaram da biblioteca por fazer barulho.
    ru: Нас выгнали из библиотеки за шум.
  - form: nearFuture yo
    es: _Voy a echar_ más leña a la chimenea.
    en: I’m going to throw more wood on the fire.
    bg: Ще сложа още дърва в камината.
    de: Ich werde noch Holz im Kamin nachlegen.
    fr: Je vais remettre du bois dans la cheminée.
    it: Adesso metto altra legna nel camino.
    pt: Vou pôr mais lenha na lareira.
    ru: Я подброшу ещё дров в камин.
phrases:
  - es: echar de menos
    en: to miss
    bg: липсва ми
    de: vermissen
    fr: regretter l’absence de
    it: sentire la mancanza di
    pt: sentir falta de
    ru: скучать по
  - es: echar una mano
    en: to lend a hand
    bg: удрям едно рамо
    de: mit anpacken
    fr: donner un coup de main
    it: dare una mano
    pt: dar uma mão
    ru: помочь, подсобить
