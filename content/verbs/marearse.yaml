infinitive: marearse
rank: 411
publishedAt: 2027-01-25
image: [face-with-spiral-eyes, sailboat]
english: [get dizzy, gets dizzy, got dizzy, got dizzy, getting dizzy]
meanings:
  en: [to get dizzy, to get travel-sick]
  bg: [замайвам се, прилошава ми]
  de: [sich schwindlig fühlen, reisekrank werden]
  fr: [avoir la tête qui tourne, avoir mal au cœur]
  it: [avere un capogiro, avere la nausea]
  pt: [ficar tonto, enjoar]
  ru: [испытывать головокружение, страдать от укачивания]
examples:
  - form: present yo
    es: Si leo en el coche, _me mareo_.
    en: If I read in the car, I get travel-sick.
    bg: Ако чета в колата, ми става лошо.
    de: Wenn ich im Auto lese, wird mir schlecht.
    fr: Si je lis en voiture, j’ai mal au cœur.
    it: Se leggo in macchina, mi viene la nausea.
    pt: Se leio no carro, fico enjoado.
    ru: Если я читаю в машине, меня укачивает.
  - form: preterite ellos
    es: Varios pasajeros _se marearon_ durante la travesía.
    en: Several passengers got seasick during the crossing.
    bg: На няколко пътници им прилоша по време на плаването.
    de: Mehrere Passagiere wurden während der Überfahrt seekrank.
    fr: Plusieurs passagers ont eu le mal de mer pendant la traversée.
    it: Diversi passeggeri hanno avuto il mal di mare durante la traversata.
    pt: Vários passageiros enjoaram durante a travessia.
    ru: Нескольких пассажиров укачало во время плавания.
  - form: future tu
    es: Deja de dar vueltas o _te marearás_.
    en: Stop spinning round or you’ll get dizzy.
    bg: Спри да се въртиш, че ще ти се завие свят.
    de: Hör auf, dich zu drehen, sonst wird dir schwindlig.
    fr: Arrête de tourner, sinon tu auras le tournis.
    it: Smettila di girare o ti girerà la testa.
    pt: Pare de rodar ou você vai ficar tonto.
    ru: Перестань кружиться, а то голова закружится.
phrases:
  - es: marearse en barco
    en: to get seasick
    bg: хваща ме морска болест
    de: seekrank werden
    fr: avoir le mal de mer
    it: soffrire il mal di mare
    pt: enjoar no barco
    ru: страдать морской болезнью
