infinitive: lavarse
rank: 180
publishedAt: 2026-12-14
image: [palms-up-together, soap]
english: [wash oneself, washes oneself, washed oneself, washed oneself, washing oneself]
meanings:
  en: [to wash oneself, to have a wash]
  bg: [мия се]
  de: [sich waschen]
  fr: [se laver]
  it: [lavarsi]
  pt: [lavar-se]
  ru: [мыться, умываться]
synonyms: [asearse]
antonyms: [ensuciarse]
examples:
  - form: present yo
    es: _Me lavo_ el pelo cada dos días.
    en: I wash my hair every other day.
    bg: Мия си косата през ден.
    de: Ich wasche mir jeden zweiten Tag die Haare.
    fr: Je me lave les cheveux tous les deux jours.
    it: Mi lavo i capelli ogni due giorni.
    pt: Lavo o cabelo a cada dois dias.
    ru: Я мою голову через день.
  - form: preterite el
    es: Diego _se lavó_ la cara con agua fría.
    en: Diego washed his face with cold water.
    bg: Диего си изми лицето със студена вода.
    de: Diego wusch sich das Gesicht mit kaltem Wasser.
    fr: Diego s’est lavé le visage à l’eau froide.
    it: Diego si è lavato la faccia con l’acqua fredda.
    pt: Diego lavou o rosto com água fria.
    ru: Диего умылся холодной водой.
  - form: imperative vosotros
    es: Niños, _lavaos_ las manos, que vamos a comer.
    en: Children, wash your hands, we’re about to eat.
    bg: Деца, измийте си ръцете, че сядаме да ядем.
    de: Kinder, wascht euch die Hände, wir essen gleich.
    fr: Les enfants, lavez-vous les mains, on va manger.
    it: Bambini, lavatevi le mani, che si mangia.
    pt: Crianças, lavem as mãos, que vamos comer.
    ru: Дети, мойте руки, сейчас будем есть.
phrases:
  - es: lavarse los dientes
    en: to brush one’s teeth
    bg: мия си зъбите
    de: sich die Zähne putzen
    fr: se laver les dents
    it: lavarsi i denti
    pt: escovar os dentes
    ru: чистить зубы
