infinitive: dividir
rank: 462
publishedAt: 2026-12-14
image: [divide, pie]
english: [divide, divides, divided, divided, dividing]
meanings:
  en: [to divide, to split]
  bg: [деля, разделям]
  de: [teilen, aufteilen]
  fr: [diviser, partager]
  it: [dividere]
  pt: [dividir]
  ru: [делить, разделять]
reflexive: dividirse
synonyms: [partir, separar, repartir]
antonyms: [unir, multiplicar]
examples:
  - form: present nosotros
    es: ¿_Dividimos_ la cuenta entre los cuatro?
    en: Shall we split the bill between the four of us?
    bg: Да разделим ли сметката на четири?
    de: Teilen wir die Rechnung durch vier?
    fr: On divise l’addition en quatre ?
    it: Dividiamo il conto in quattro?
    pt: Vamos dividir a conta entre nós quatro?
    ru: Разделим счёт на четверых?
  - form: preterite el
    es: El profesor _dividió_ la clase en tres grupos.
    en: The teacher divided the class into three groups.
    bg: Учителят раздели класа на три групи.
    de: Der Lehrer teilte die Klasse in drei Gruppen auf.
    fr: Le professeur a divisé la classe en trois groupes.
    it: Il professore ha diviso la classe in tre gruppi.
    pt: O professor dividiu a turma em três grupos.
    ru: Учитель разделил класс на три группы.
  - form: imperative tu
    es: _Divide_ la masa en ocho partes iguales.
    en: Divide the dough into eight equal parts.
    bg: Раздели тестото на осем равни части.
    de: Teile den Teig in acht gleiche Stücke.
    fr: Divise la pâte en huit parts égales.
    it: Dividi l’impasto in otto parti uguali.
    pt: Divida a massa em oito partes iguais.
    ru: Раздели тесто на восемь равных частей.
phrases:
  - es: Divide y vencerás.
    en: Divide and rule.
    bg: Разделяй и владей.
    de: Teile und herrsche.
    fr: Diviser pour mieux régner.
    it: Dividi e comanda.
    pt: Dividir para conquistar.
    ru: Разделяй и властвуй.
