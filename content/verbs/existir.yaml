infinitive: existir
rank: 55
publishedAt: 2026-12-14
image: [globe-showing-europe-africa, dna]
english: [exist, exists, existed, existed, existing]
omitTenses: [presentProgressive, imperfectProgressive]
meanings:
  en: [to exist]
  bg: [съществувам]
  de: [existieren, bestehen]
  fr: [exister]
  it: [esistere]
  pt: [existir]
  ru: [существовать]
synonyms: [haber]
examples:
  - form: present ellos
    es: Duérmete, cariño, los monstruos no _existen_.
    en: Go to sleep, darling, monsters don’t exist.
    bg: Заспивай, миличко, чудовищата не съществуват.
    de: Schlaf ein, Schatz, es gibt keine Monster.
    fr: Dors, mon chéri, les monstres n’existent pas.
    it: Dormi, tesoro, i mostri non esistono.
    pt: Durma, querido, monstros não existem.
    ru: Спи, милый, чудовищ не существует.
  - form: preterite el
    es: ¿Ese rey _existió_ de verdad?
    en: Did that king really exist?
    bg: Този крал наистина ли е съществувал?
    de: Hat dieser König wirklich existiert?
    fr: Ce roi a-t-il vraiment existé ?
    it: Quel re è esistito davvero?
    pt: Esse rei existiu de verdade?
    ru: Этот король действительно существовал?
  - form: imperfect tu
    es: Cuando hicimos esta foto, tú aún no _existías_.
    en: When we took this photo, you didn’t exist yet.
    bg: Когато направихме тази снимка, теб още те нямаше.
    de: Als wir dieses Foto machten, gab es dich noch nicht.
    fr: Quand nous avons pris cette photo, tu n’existais pas encore.
    it: Quando abbiamo fatto questa foto, tu non esistevi ancora.
    pt: Quando tiramos esta foto, você ainda não existia.
    ru: Когда мы сделали это фото, тебя ещё не было на свете.
  - form: future ellos
    es: Dentro de poco, estos oficios ya no _existirán_.
    en: Before long, these trades will no longer exist.
    bg: Скоро тези занаяти вече няма да съществуват.
    de: Bald wird es diese Berufe nicht mehr geben.
    fr: Bientôt, ces métiers n’existeront plus.
    it: Tra poco questi mestieri non esisteranno più.
    pt: Em breve, esses ofícios não existirão mais.
    ru: Скоро этих профессий уже не будет.
  - form: presentSubjunctive el
    es: Dudo que _exista_ una solución perfecta.
    en: I doubt that a perfect solution exists.
    bg: Съмнявам се, че съществува идеално решение.
    de: Ich bezweifle, dass es eine perfekte Lösung gibt.
    fr: Je doute qu’il existe une solution parfaite.
    it: Dubito che esista una soluzione perfetta.
    pt: Duvido que exista uma solução perfeita.
    ru: Сомневаюсь, что существует идеальное решение.
phrases:
  - es: dejar de existir
    en: to cease to exist
    bg: преставам да съществувам
    de: aufhören zu existieren
    fr: cesser d’exister
    it: cessare di esistere
    pt: deixar de existir
    ru: прекращать существование
  - es: existe la posibilidad de que
    en: there is a chance that
    bg: има вероятност да
    de: es besteht die Möglichkeit, dass
    fr: il est possible que
    it: c’è la possibilità che
    pt: existe a possibilidade de que
    ru: есть вероятность, что
