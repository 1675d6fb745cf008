infinitive: practicar
rank: 412
publishedAt: 2026-12-14
image: [violin, stopwatch]
english: [practise, practises, practised, practised, practising]
meanings:
  en: [to practise, to do (a sport)]
  bg: [упражнявам, упражнявам се, практикувам]
  de: [üben, ausüben]
  fr: [pratiquer, s’entraîner]
  it: [praticare, esercitarsi]
  pt: [praticar, treinar]
  ru: [практиковать, упражняться, заниматься]
synonyms: [ejercitar, ensayar]
examples:
  - form: present tu
    es: ¿_Practicas_ algún deporte de equipo?
    en: Do you do any team sports?
    bg: Практикуваш ли някакъв отборен спорт?
    de: Machst du einen Mannschaftssport?
    fr: Tu pratiques un sport d’équipe ?
    it: Pratichi qualche sport di squadra?
    pt: Você pratica algum esporte coletivo?
    ru: Ты занимаешься каким-нибудь командным спортом?
  - form: preterite yo
    es: _Practiqué_ el discurso delante del espejo.
    en: I practised the speech in front of the mirror.
    bg: Репетирах речта пред огледалото.
    de: Ich habe die Rede vor dem Spiegel geübt.
    fr: J’ai répété le discours devant le miroir.
    it: Ho provato il discorso davanti allo specchio.
    pt: Treinei o discurso na frente do espelho.
    ru: Я отрепетировал речь перед зеркалом.
  - form: presentSubjunctive vosotros
    es: Conviene que _practiquéis_ un poco cada día.
    en: It’s a good idea for you all to practise a little every day.
    bg: Добре е да се упражнявате по малко всеки ден.
    de: Ihr solltet jeden Tag ein bisschen üben.
    fr: Il est bon que vous vous entraîniez un peu chaque jour.
    it: Conviene che vi esercitiate un po’ ogni giorno.
    pt: Convém que vocês pratiquem um pouco todo dia.
    ru: Вам стоит понемногу заниматься каждый день.
phrases:
  - es: practicar un idioma
    en: to practise a language
    bg: упражнявам език
    de: eine Sprache üben
    fr: pratiquer une langue
    it: fare pratica di una lingua
    pt: praticar um idioma
    ru: практиковаться в языке
