infinitive: definir
rank: 255
publishedAt: 2026-12-14
image: [open-book, input-latin-letters]
english: [define, defines, defined, defined, defining]
meanings:
  en: [to define]
  bg: [определям, дефинирам]
  de: [definieren, festlegen]
  fr: [définir]
  it: [definire]
  pt: [definir]
  ru: [определять]
reflexive: definirse
synonyms: [determinar, precisar]
examples:
  - form: present el
    es: ¿Cómo _define_ el diccionario esta palabra?
    en: How does the dictionary define this word?
    bg: Как речникът определя тази дума?
    de: Wie definiert das Wörterbuch dieses Wort?
    fr: Comment le dictionnaire définit-il ce mot ?
    it: Come definisce questa parola il dizionario?
    pt: Como o dicionário define esta palavra?
    ru: Как словарь определяет это слово?
  - form: preterite nosotros
    es: En la reunión de ayer _definimos_ los objetivos.
    en: We defined the goals at yesterday’s meeting.
    bg: На вчерашната среща определихме целите.
    de: In der gestrigen Besprechung haben wir die Ziele festgelegt.
    fr: À la réunion d’hier, nous avons défini les objectifs.
    it: Nella riunione di ieri abbiamo definito gli obiettivi.
    pt: Na reunião de ontem definimos os objetivos.
    ru: На вчерашнем совещании мы определили цели.
  - form: conditional tu
    es: ¿Cómo _definirías_ tu estilo de vestir?
    en: How would you define your style of dress?
    bg: Как би определил стила си на обличане?
    de: Wie würdest du deinen Kleidungsstil definieren?
    fr: Comment définirais-tu ton style vestimentaire ?
    it: Come definiresti il tuo modo di vestire?
    pt: Como você definiria seu estilo de se vestir?
    ru: Как бы ты определил свой стиль в одежде?
phrases:
  - es: difícil de definir
    en: hard to define
    bg: труден за определяне
    de: schwer zu definieren
    fr: difficile à définir
    it: difficile da definire
    pt: difícil de definir
    ru: трудноопределимый
