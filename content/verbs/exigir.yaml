infinitive: exigir
rank: 282
publishedAt: 2026-12-14
image: [megaphone, double-exclamation-mark]
english: [demand, demands, demanded, demanded, demanding]
meanings:
  en: [to demand, to require]
  bg: [изисквам, настоявам за]
  de: [fordern, verlangen, erfordern]
  fr: [exiger]
  it: [esigere, richiedere]
  pt: [exigir]
  ru: [требовать]
synonyms: [reclamar, requerir]
examples:
  - form: present yo
    es: ¡_Exijo_ hablar con el encargado!
    en: I demand to speak to the manager!
    bg: Настоявам да говоря с управителя!
    de: Ich verlange, den Geschäftsführer zu sprechen!
    fr: J’exige de parler au responsable !
    it: Esigo di parlare con il responsabile!
    pt: Exijo falar com o gerente!
    ru: Я требую позвать управляющего!
  - form: preterite ellos
    es: Los trabajadores _exigieron_ una subida de sueldo.
    en: The workers demanded a pay rise.
    bg: Работниците поискаха увеличение на заплатите.
    de: Die Arbeiter forderten eine Lohnerhöhung.
    fr: Les travailleurs ont exigé une augmentation de salaire.
    it: I lavoratori hanno preteso un aumento di stipendio.
    pt: Os trabalhadores exigiram um aumento de salário.
    ru: Рабочие потребовали повышения зарплаты.
  - form: imperfect el
    es: Aquel trabajo _exigía_ mucha paciencia.
    en: That job required a lot of patience.
    bg: Онази работа изискваше много търпение.
    de: Diese Arbeit erforderte damals viel Geduld.
    fr: Ce travail exigeait beaucoup de patience.
    it: Quel lavoro richiedeva molta pazienza.
    pt: Aquele trabalho exigia muita paciência.
    ru: Та работа требовала большого терпения.
phrases:
  - es: exigir una explicación
    en: to demand an explanation
    bg: искам обяснение
    de: eine Erklärung verlangen
    fr: exiger une explication
    it: esigere una spiegazione
    pt: exigir uma explicação
    ru: требовать объяснений
