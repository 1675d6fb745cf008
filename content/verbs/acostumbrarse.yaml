infinitive: acostumbrarse
rank: 552
publishedAt: 2026-12-14
image: [relieved-face, spiral-calendar]
english: [get used to it, gets used to it, got used to it, got used to it, getting used to it]
meanings:
  en: [to get used to]
  bg: [свиквам]
  de: [sich gewöhnen]
  fr: [s’habituer]
  it: [abituarsi]
  pt: [acostumar-se]
  ru: [привыкать]
synonyms: [habituarse, adaptarse]
examples:
  - form: present yo
    es: No _me acostumbro_ a cenar tan tarde.
    en: I can’t get used to having dinner so late.
    bg: Не мога да свикна да вечерям толкова късно.
    de: Ich gewöhne mich nicht daran, so spät zu Abend zu essen.
    fr: Je ne m’habitue pas à dîner si tard.
    it: Non mi abituo a cenare così tardi.
    pt: Não me acostumo a jantar tão tarde.
    ru: Я никак не привыкну ужинать так поздно.
  - form: preterite el
    es: La gata _se acostumbró_ pronto a su nueva casa.
    en: The cat soon got used to her new home.
    bg: Котката бързо свикна с новия си дом.
    de: Die Katze gewöhnte sich schnell an ihr neues Zuhause.
    fr: La chatte s’est vite habituée à sa nouvelle maison.
    it: La gatta si è abituata presto alla sua nuova casa.
    pt: A gata logo se acostumou com a casa nova.
    ru: Кошка быстро привыкла к новому дому.
  - form: future vosotros
    es: Ya _os acostumbraréis_ a la lluvia del norte.
    en: You’ll all get used to the northern rain.
    bg: Ще свикнете със северния дъжд.
    de: Ihr werdet euch schon an den Regen im Norden gewöhnen.
    fr: Vous vous habituerez à la pluie du Nord.
    it: Vi abituerete alla pioggia del nord.
    pt: Vocês vão se acostumar com a chuva do norte.
    ru: Вы ещё привыкнете к северным дождям.
phrases:
  - es: A todo se acostumbra uno.
    en: You can get used to anything.
    bg: Човек свиква с всичко.
    de: Man gewöhnt sich an alles.
    fr: On s’habitue à tout.
    it: Ci si abitua a tutto.
    pt: A gente se acostuma com tudo.
    ru: Ко всему привыкаешь.
