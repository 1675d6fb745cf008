infinitive: juzgar
rank: 505
publishedAt: 2027-03-29
image: [judge, balance-scale]
english: [judge, judges, judged, judged, judging]
meanings:
  en: [to judge, to try (in court)]
  bg: [съдя, преценявам]
  de: [urteilen, beurteilen, vor Gericht stellen]
  fr: [juger]
  it: [giudicare, processare]
  pt: [julgar]
  ru: [судить, осуждать]
synonyms: [valorar, enjuiciar]
examples:
  - form: present tu
    es: _Juzgas_ a la gente sin conocerla.
    en: You judge people without knowing them.
    bg: Съдиш хората, без да ги познаваш.
    de: Du urteilst über Leute, ohne sie zu kennen.
    fr: Tu juges les gens sans les connaître.
    it: Giudichi le persone senza conoscerle.
    pt: Você julga as pessoas sem conhecê-las.
    ru: Ты судишь о людях, не зная их.
  - form: preterite yo
    es: Perdona, te _juzgué_ mal.
    en: Sorry, I misjudged you.
    bg: Извинявай, прецених те погрешно.
    de: Entschuldige, ich habe dich falsch eingeschätzt.
    fr: Pardon, je t’ai mal jugé.
    it: Scusa, ti ho giudicato male.
    pt: Desculpe, julguei você mal.
    ru: Прости, я неверно о тебе судил.
  - form: future el
    es: El tribunal _juzgará_ al empresario por fraude.
    en: The court will try the businessman for fraud.
    bg: Съдът ще съди бизнесмена за измама.
    de: Das Gericht wird dem Unternehmer wegen Betrugs den Prozess machen.
    fr: Le tribunal jugera l’homme d’affaires pour fraude.
    it: Il tribunale processerà l’imprenditore per frode.
    pt: O tribunal julgará o empresário por fraude.
    ru: Предпринимателя будут судить за мошенничество.
phrases:
  - es: a juzgar por
    en: judging by
    bg: съдейки по
    de: nach … zu urteilen
    fr: à en juger par
    it: a giudicare da
    pt: a julgar por
    ru: судя по
