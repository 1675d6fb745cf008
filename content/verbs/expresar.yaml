infinitive: expresar
rank: 175
publishedAt: 2026-12-14
image: [speaking-head, red-heart]
english: [express, expresses, expressed, expressed, expressing]
meanings:
  en: [to express]
  bg: [изразявам]
  de: [ausdrücken, äußern]
  fr: [exprimer]
  it: [esprimere]
  pt: [expressar, exprimir]
  ru: [выражать]
reflexive: expresarse
synonyms: [manifestar, comunicar]
examples:
  - form: present yo
    es: _Expreso_ mejor mis ideas por escrito.
    en: I express my ideas better in writing.
    bg: Изразявам по-добре идеите си писмено.
    de: Schriftlich drücke ich meine Gedanken besser aus.
    fr: J’exprime mieux mes idées par écrit.
    it: Esprimo meglio le mie idee per iscritto.
    pt: Expresso melhor minhas ideias por escrito.
    ru: Я лучше выражаю свои мысли письменно.
  - form: preterite ellos
    es: Varios padres _expresaron_ sus dudas en la reunión.
    en: Several parents expressed their doubts at the meeting.
    bg: Няколко родители изразиха съмненията си на срещата.
    de: Mehrere Eltern äußerten bei der Versammlung ihre Zweifel.
    fr: Plusieurs parents ont exprimé leurs doutes lors de la réunion.
    it: Diversi genitori hanno espresso i loro dubbi durante la riunione.
    pt: Vários pais expressaram suas dúvidas na reunião.
    ru: Несколько родителей выразили на собрании свои сомнения.
  - form: imperfect el
    es: Su mirada _expresaba_ una gran tristeza.
    en: Her eyes expressed great sadness.
    bg: Погледът ѝ изразяваше голяма тъга.
    de: Ihr Blick drückte große Traurigkeit aus.
    fr: Son regard exprimait une grande tristesse.
    it: Il suo sguardo esprimeva una grande tristezza.
    pt: Seu olhar expressava uma grande tristeza.
    ru: Её взгляд выражал глубокую печаль.
phrases:
  - es: expresar con palabras
    en: to put into words
    bg: изразявам с думи
    de: in Worte fassen
    fr: exprimer par des mots
    it: esprimere a parole
    pt: expressar em palavras
    ru: выражать словами
