infinitive: graduarse
rank: 428
publishedAt: 2026-12-14
image: [graduation-cap, scroll]
english: [graduate, graduates, graduated, graduated, graduating]
meanings:
  en: [to graduate]
  bg: [дипломирам се, завършвам (образование)]
  de: [seinen Abschluss machen]
  fr: [obtenir son diplôme]
  it: [laurearsi, diplomarsi]
  pt: [formar-se]
  ru: [оканчивать учёбу, получать диплом]
synonyms: [licenciarse, titularse]
examples:
  - form: present el
    es: Mi nieta _se gradúa_ este sábado.
    en: My granddaughter is graduating this Saturday.
    bg: Внучка ми се дипломира тази събота.
    de: Meine Enkelin bekommt diesen Samstag ihr Abschlusszeugnis.
    fr: Ma petite-fille reçoit son diplôme ce samedi.
    it: Mia nipote si laurea questo sabato.
    pt: Minha neta se forma neste sábado.
    ru: Моя внучка получает диплом в эту субботу.
  - form: preterite yo
    es: _Me gradué_ en Derecho hace tres años.
    en: I graduated in law three years ago.
    bg: Завърших право преди три години.
    de: Ich habe vor drei Jahren meinen Abschluss in Jura gemacht.
    fr: J’ai obtenu mon diplôme de droit il y a trois ans.
    it: Mi sono laureato in giurisprudenza tre anni fa.
    pt: Eu me formei em Direito há três anos.
    ru: Я окончил юридический три года назад.
  - form: presentSubjunctive vosotros
    es: ¿Qué vais a hacer cuando _os graduéis_?
    en: What are you all going to do when you graduate?
    bg: Какво ще правите, когато се дипломирате?
    de: Was werdet ihr machen, wenn ihr euren Abschluss habt?
    fr: Qu’allez-vous faire quand vous aurez votre diplôme ?
    it: Che cosa farete quando vi laureerete?
    pt: O que vocês vão fazer quando se formarem?
    ru: Что вы будете делать, когда окончите учёбу?
phrases:
  - es: graduarse con matrícula de honor
    en: to graduate with distinction
    bg: завършвам с отличие
    de: mit Auszeichnung abschließen
    fr: être diplômé avec mention
    it: laurearsi con lode
    pt: formar-se com louvor
    ru: окончить с отличием
