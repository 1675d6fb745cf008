infinitive: dedicarse
rank: 248
publishedAt: 2026-12-14
image: [woman-artist, briefcase]
english: [devote oneself, devotes oneself, devoted oneself, devoted oneself, devoting oneself]
meanings:
  en: [to devote oneself, to do for a living]
  bg: [посвещавам се, занимавам се]
  de: [sich widmen, beruflich machen]
  fr: [se consacrer, faire comme métier]
  it: [dedicarsi, occuparsi]
  pt: [dedicar-se, trabalhar com]
  ru: [заниматься (по профессии), посвящать себя]
synonyms: [ocuparse, consagrarse]
examples:
  - form: present el
    es: Mi familia _se dedica_ al cultivo del olivo.
    en: My family grows olives for a living.
    bg: Семейството ми се занимава с отглеждане на маслини.
    de: Meine Familie lebt vom Olivenanbau.
    fr: Ma famille vit de la culture de l’olivier.
    it: La mia famiglia si dedica alla coltivazione dell’olivo.
    pt: Minha família se dedica ao cultivo de oliveiras.
    ru: Моя семья занимается выращиванием оливок.
  - form: preterite yo
    es: Durante años _me dediqué_ a la enseñanza.
    en: For years I worked in teaching.
    bg: Години наред се занимавах с преподаване.
    de: Jahrelang habe ich mich dem Unterrichten gewidmet.
    fr: Pendant des années, je me suis consacré à l’enseignement.
    it: Per anni mi sono dedicato all’insegnamento.
    pt: Durante anos me dediquei ao ensino.
    ru: Много лет я занимался преподаванием.
  - form: imperfect vosotros
    es: ¿A qué _os dedicabais_ antes de abrir el bar?
    en: What did you all do for a living before you opened the bar?
    bg: С какво се занимавахте, преди да отворите бара?
    de: Was habt ihr beruflich gemacht, bevor ihr die Bar eröffnet habt?
    fr: Que faisiez-vous comme métier avant d’ouvrir le bar ?
    it: Di che cosa vi occupavate prima di aprire il bar?
    pt: Com o que vocês trabalhavam antes de abrir o bar?
    ru: Чем вы занимались до того, как открыли бар?
phrases:
  - es: ¿a qué te dedicas?
    en: what do you do for a living?
    bg: с какво се занимаваш?
    de: was machst du beruflich?
    fr: que fais-tu dans la vie ?
    it: che lavoro fai?
    pt: com o que você trabalha?
    ru: кем ты работаешь?
