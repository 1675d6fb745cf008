infinitive: enseñar
rank: 202
publishedAt: 2026-12-14
image: [woman-teacher, abacus]
english: [teach, teaches, taught, taught, teaching]
meanings:
  en: [to teach, to show]
  bg: [преподавам, уча (някого), показвам]
  de: [unterrichten, beibringen, zeigen]
  fr: [enseigner, apprendre, montrer]
  it: [insegnare, mostrare]
  pt: [ensinar, mostrar]
  ru: [преподавать, учить (кого-либо), показывать]
synonyms: [instruir, mostrar]
antonyms: [ocultar]
examples:
  - form: present el
    es: Mi tía _enseña_ historia en un instituto.
    en: My aunt teaches history at a secondary school.
    bg: Леля ми преподава история в гимназия.
    de: Meine Tante unterrichtet Geschichte an einem Gymnasium.
    fr: Ma tante enseigne l’histoire dans un lycée.
    it: Mia zia insegna storia in un liceo.
    pt: Minha tia ensina história em um colégio.
    ru: Моя тётя преподаёт историю в школе.
  - form: preterite tu
    es: Tú me _enseñaste_ a montar en bici.
    en: You taught me to ride a bike.
    bg: Ти ме научи да карам колело.
    de: Du hast mir das Radfahren beigebracht.
    fr: C’est toi qui m’as appris à faire du vélo.
    it: Tu mi hai insegnato ad andare in bici.
    pt: Você me ensinou a andar de bicicleta.
    ru: Это ты научил меня кататься на велосипеде.
  - form: nearFuture yo
    es: Pasad, os _voy a enseñar_ la casa.
    en: Come in, all of you, I’m going to show you the house.
    bg: Влизайте, ще ви покажа къщата.
    de: Kommt rein, ich zeige euch das Haus.
    fr: Entrez, je vais vous montrer la maison.
    it: Entrate, vi faccio vedere la casa.
    pt: Entrem, vou mostrar a casa para vocês.
    ru: Проходите, я покажу вам дом.
phrases:
  - es: enseñar los dientes
    en: to bare one’s teeth
    bg: показвам си зъбите
    de: die Zähne zeigen
    fr: montrer les dents
    it: mostrare i denti
    pt: mostrar os dentes
    ru: показывать зубы
