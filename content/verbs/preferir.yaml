infinitive: preferir
rank: 211
publishedAt: 2026-12-14
image: [strawberry, backhand-index-pointing-left]
english: [prefer, prefers, preferred, preferred, preferring]
omitTenses: [presentProgressive, imperfectProgressive]
meanings:
  en: [to prefer]
  bg: [предпочитам]
  de: [bevorzugen, lieber mögen]
  fr: [préférer]
  it: [preferire]
  pt: [preferir]
  ru: [предпочитать]
synonyms: [anteponer]
examples:
  - form: present tu
    es: ¿_Prefieres_ sentarte dentro o en la terraza?
    en: Do you prefer to sit inside or on the terrace?
    bg: Вътре ли предпочиташ да седнеш, или на терасата?
    de: Sitzt du lieber drinnen oder auf der Terrasse?
    fr: Tu préfères t’asseoir à l’intérieur ou en terrasse ?
    it: Preferisci sederti dentro o all’aperto?
    pt: Você prefere sentar dentro ou na área externa?
    ru: Ты предпочитаешь сесть внутри или на террасе?
  - form: preterite el
    es: Carmen _prefirió_ no decir nada.
    en: Carmen preferred not to say anything.
    bg: Кармен предпочете да не казва нищо.
    de: Carmen zog es vor, nichts zu sagen.
    fr: Carmen a préféré ne rien dire.
    it: Carmen ha preferito non dire niente.
    pt: Carmen preferiu não dizer nada.
    ru: Кармен предпочла ничего не говорить.
  - form: conditional nosotros
    es: _Preferiríamos_ una habitación con vistas al mar.
    en: We would prefer a room with a sea view.
    bg: Бихме предпочели стая с изглед към морето.
    de: Wir hätten lieber ein Zimmer mit Meerblick.
    fr: Nous préférerions une chambre avec vue sur la mer.
    it: Preferiremmo una camera con vista sul mare.
    pt: Preferiríamos um quarto com vista para o mar.
    ru: Мы бы предпочли номер с видом на море.
phrases:
  - es: como prefieras
    en: as you prefer
    bg: както предпочиташ
    de: wie es dir lieber ist
    fr: comme tu préfères
    it: come preferisci
    pt: como você preferir
    ru: как тебе удобнее
