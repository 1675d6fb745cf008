infinitive: vestirse
rank: 427
publishedAt: 2027-02-01
image: [jeans, t-shirt]
english: [get dressed, gets dressed, got dressed, got dressed, getting dressed]
meanings:
  en: [to get dressed, to dress]
  bg: [обличам се]
  de: [sich anziehen, sich kleiden]
  fr: [s’habiller]
  it: [vestirsi]
  pt: [vestir-se]
  ru: [одеваться]
synonyms: [arreglarse]
antonyms: [desvestirse, desnudarse]
examples:
  - form: present el
    es: Mi hijo pequeño ya _se viste_ solo.
    en: My youngest son can already get dressed by himself.
    bg: Малкият ми син вече се облича сам.
    de: Mein kleiner Sohn zieht sich schon allein an.
    fr: Mon plus jeune fils s’habille déjà tout seul.
    it: Mio figlio piccolo si veste già da solo.
    pt: Meu filho caçula já se veste sozinho.
    ru: Мой младший сын уже одевается сам.
  - form: preterite ellos
    es: En carnaval _se vistieron_ de piratas.
    en: They dressed up as pirates for carnival.
    bg: За карнавала се облякоха като пирати.
    de: Zum Karneval verkleideten sie sich als Piraten.
    fr: Pour le carnaval, ils se sont habillés en pirates.
    it: A carnevale si sono vestiti da pirati.
    pt: No carnaval, eles se vestiram de pirata.
    ru: На карнавал они оделись пиратами.
  - form: imperative tu
    es: _Vístete_ rápido, que el taxi está abajo.
    en: Get dressed quickly, the taxi is downstairs.
    bg: Обличай се бързо, таксито е долу.
    de: Zieh dich schnell an, das Taxi steht unten.
    fr: Habille-toi vite, le taxi est en bas.
    it: Vestiti in fretta, che il taxi è qui sotto.
    pt: Vista-se rápido, que o táxi está lá embaixo.
    ru: Одевайся быстрее, такси уже внизу.
phrases:
  - es: vestirse de punta en blanco
    en: to dress up to the nines
    bg: издокарвам се
    de: sich in Schale werfen
    fr: se mettre sur son trente-et-un
    it: mettersi in ghingheri
    pt: vestir-se com todo o capricho
    ru: одеваться с иголочки
