infinitive: controlar
rank: 204
publishedAt: 2026-12-14
image: [control-knobs, joystick]
english: [control, controls, controlled, controlled, controlling]
meanings:
  en: [to control, to monitor]
  bg: [контролирам, управлявам]
  de: [kontrollieren, steuern]
  fr: [contrôler, maîtriser]
  it: [controllare]
  pt: [controlar]
  ru: [контролировать, управлять]
reflexive: controlarse
synonyms: [dominar, vigilar]
examples:
  - form: present yo
    es: _Controlo_ la calefacción desde el móvil.
    en: I control the heating from my phone.
    bg: Управлявам отоплението от телефона си.
    de: Ich steuere die Heizung vom Handy aus.
    fr: Je contrôle le chauffage depuis mon portable.
    it: Controllo il riscaldamento dal cellulare.
    pt: Controlo o aquecimento pelo celular.
    ru: Я управляю отоплением с телефона.
  - form: preterite ellos
    es: Los bomberos _controlaron_ el incendio de madrugada.
    en: The firefighters got the blaze under control in the early hours.
    bg: Пожарникарите овладяха пожара призори.
    de: Die Feuerwehrleute brachten den Brand am frühen Morgen unter Kontrolle.
    fr: Les pompiers ont maîtrisé l’incendie au petit matin.
    it: I vigili del fuoco hanno domato l’incendio all’alba.
    pt: Os bombeiros controlaram o incêndio de madrugada.
    ru: Пожарные локализовали пожар под утро.
  - form: presentSubjunctive tu
    es: Es hora de que _controles_ tus gastos.
    en: It’s time you kept your spending under control.
    bg: Време е да контролираш разходите си.
    de: Es wird Zeit, dass du deine Ausgaben kontrollierst.
    fr: Il est temps que tu contrôles tes dépenses.
    it: È ora che tu controlli le tue spese.
    pt: Está na hora de você controlar seus gastos.
    ru: Тебе пора контролировать свои расходы.
phrases:
  - es: controlar los nervios
    en: to control one’s nerves
    bg: владея нервите си
    de: die Nerven behalten
    fr: maîtriser ses nerfs
    it: controllare i nervi
    pt: controlar os nervos
    ru: справляться с волнением
