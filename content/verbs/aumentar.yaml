infinitive: aumentar
rank: 182
publishedAt: 2026-12-14
image: [chart-increasing, plus]
english: [increase, increases, increased, increased, increasing]
meanings:
  en: [to increase, to rise]
  bg: [увеличавам, увеличавам се]
  de: [erhöhen, steigen, zunehmen]
  fr: [augmenter]
  it: [aumentare]
  pt: [aumentar]
  ru: [увеличивать, увеличиваться]
synonyms: [incrementar, subir, crecer]
antonyms: [disminuir, reducir]
examples:
  - form: present el
    es: El consumo de agua _aumenta_ en agosto.
    en: Water consumption increases in August.
    bg: Потреблението на вода се увеличава през август.
    de: Der Wasserverbrauch steigt im August.
    fr: La consommation d’eau augmente en août.
    it: Il consumo d’acqua aumenta ad agosto.
    pt: O consumo de água aumenta em agosto.
    ru: В августе потребление воды растёт.
  - form: preterite ellos
    es: Me _aumentaron_ el sueldo en enero.
    en: They increased my salary in January.
    bg: Увеличиха ми заплатата през януари.
    de: Sie haben mir im Januar das Gehalt erhöht.
    fr: Ils ont augmenté mon salaire en janvier.
    it: Mi hanno aumentato lo stipendio a gennaio.
    pt: Aumentaram meu salário em janeiro.
    ru: В январе мне повысили зарплату.
  - form: future nosotros
    es: _Aumentaremos_ la dosis poco a poco.
    en: We’ll increase the dose little by little.
    bg: Ще увеличаваме дозата постепенно.
    de: Wir werden die Dosis nach und nach erhöhen.
    fr: Nous augmenterons la dose petit à petit.
    it: Aumenteremo la dose a poco a poco.
    pt: Aumentaremos a dose aos poucos.
    ru: Мы будем понемногу увеличивать дозу.
phrases:
  - es: aumentar de peso
    en: to put on weight
    bg: качвам килограми
    de: an Gewicht zunehmen
    fr: prendre du poids
    it: aumentare di peso
    pt: ganhar peso
    ru: набирать вес
