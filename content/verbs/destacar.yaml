infinitive: destacar
rank: 160
publishedAt: 2026-12-14
image: [glowing-star, busts-in-silhouette]
english: [stand out, stands out, stood out, stood out, standing out]
meanings:
  en: [to stand out, to highlight]
  bg: [изпъквам, подчертавам]
  de: [herausragen, hervorheben]
  fr: [se distinguer, souligner]
  it: [spiccare, sottolineare]
  pt: [destacar-se, destacar]
  ru: [выделяться, подчёркивать]
synonyms: [sobresalir, resaltar]
examples:
  - form: present el
    es: La catedral _destaca_ entre los tejados.
    en: The cathedral stands out among the rooftops.
    bg: Катедралата изпъква сред покривите.
    de: Die Kathedrale ragt zwischen den Dächern heraus.
    fr: La cathédrale se détache parmi les toits.
    it: La cattedrale spicca tra i tetti.
    pt: A catedral se destaca entre os telhados.
    ru: Собор выделяется среди крыш.
  - form: preterite yo
    es: Nunca _destaqué_ en los deportes.
    en: I never stood out at sport.
    bg: Никога не съм се отличавал в спорта.
    de: Im Sport habe ich mich nie hervorgetan.
    fr: Je ne me suis jamais distingué en sport.
    it: Non mi sono mai distinto nello sport.
    pt: Nunca me destaquei nos esportes.
    ru: Я никогда не отличался успехами в спорте.
  - form: conditional tu
    es: ¿Qué _destacarías_ de tu último trabajo?
    en: What would you highlight about your last job?
    bg: Какво би откроил от последната си работа?
    de: Was würdest du an deiner letzten Stelle hervorheben?
    fr: Que mettrais-tu en avant dans ton dernier emploi ?
    it: Che cosa metteresti in evidenza del tuo ultimo lavoro?
    pt: O que você destacaria do seu último emprego?
    ru: Что бы ты выделил в своей последней работе?
phrases:
  - es: cabe destacar que
    en: it is worth noting that
    bg: следва да се отбележи, че
    de: hervorzuheben ist, dass
    fr: il convient de souligner que
    it: va sottolineato che
    pt: vale destacar que
    ru: следует отметить, что
