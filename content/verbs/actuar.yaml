infinitive: actuar
rank: 157
publishedAt: 2026-12-14
image: [performing-arts, clapper-board]
english: [act, acts, acted, acted, acting]
meanings:
  en: [to act, to perform]
  bg: [действам, играя (роля), изнасям представление]
  de: [handeln, auftreten]
  fr: [agir, jouer, se produire]
  it: [agire, recitare, esibirsi]
  pt: [agir, atuar]
  ru: [действовать, выступать]
synonyms: [obrar, comportarse]
examples:
  - form: present el
    es: Mi sobrina _actúa_ esta noche en el teatro.
    en: My niece is performing at the theatre tonight.
    bg: Племенницата ми играе тази вечер в театъра.
    de: Meine Nichte tritt heute Abend im Theater auf.
    fr: Ma nièce joue ce soir au théâtre.
    it: Mia nipote recita stasera a teatro.
    pt: Minha sobrinha se apresenta hoje à noite no teatro.
    ru: Моя племянница сегодня вечером выступает в театре.
  - form: preterite ellos
    es: Los bomberos _actuaron_ con mucha rapidez.
    en: The firefighters acted very quickly.
    bg: Пожарникарите действаха много бързо.
    de: Die Feuerwehrleute handelten sehr schnell.
    fr: Les pompiers ont agi très rapidement.
    it: I vigili del fuoco hanno agito con grande rapidità.
    pt: Os bombeiros agiram com muita rapidez.
    ru: Пожарные действовали очень быстро.
  - form: negativeImperative tu
    es: _No actúes_ como si no supieras nada.
    en: Don’t act as if you knew nothing.
    bg: Не се дръж така, сякаш нищо не знаеш.
    de: Tu nicht so, als ob du nichts wüsstest.
    fr: Ne fais pas comme si tu ne savais rien.
    it: Non comportarti come se non sapessi niente.
    pt: Não aja como se não soubesse de nada.
    ru: Не веди себя так, будто ничего не знаешь.
phrases:
  - es: actuar de buena fe
    en: to act in good faith
    bg: действам добросъвестно
    de: in gutem Glauben handeln
    fr: agir de bonne foi
    it: agire in buona fede
    pt: agir de boa-fé
    ru: действовать добросовестно
