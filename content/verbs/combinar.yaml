infinitive: combinar
rank: 567
publishedAt: 2027-05-03
image: [necktie, artist-palette]
english: [combine, combines, combined, combined, combining]
meanings:
  en: [to combine, to match]
  bg: [съчетавам, комбинирам, подхождам]
  de: [kombinieren, zusammenpassen]
  fr: [combiner, aller avec]
  it: [combinare, abbinare]
  pt: [combinar]
  ru: [сочетать, сочетаться, совмещать]
synonyms: [mezclar, unir]
antonyms: [separar]
examples:
  - form: present ellos
    es: Esos zapatos no _combinan_ con el traje.
    en: Those shoes don’t go with the suit.
    bg: Тези обувки не подхождат на костюма.
    de: Diese Schuhe passen nicht zum Anzug.
    fr: Ces chaussures ne vont pas avec le costume.
    it: Quelle scarpe non si abbinano al completo.
    pt: Esses sapatos não combinam com o terno.
    ru: Эти туфли не сочетаются с костюмом.
  - form: preterite yo
    es: Durante años _combiné_ el trabajo con los estudios.
    en: For years I combined work with studying.
    bg: Години наред съчетавах работата с ученето.
    de: Jahrelang habe ich Arbeit und Studium miteinander verbunden.
    fr: Pendant des années, j’ai concilié travail et études.
    it: Per anni ho conciliato il lavoro con lo studio.
    pt: Durante anos conciliei o trabalho com os estudos.
    ru: Много лет я совмещал работу с учёбой.
  - form: future el
    es: El curso _combinará_ teoría y práctica.
    en: The course will combine theory and practice.
    bg: Курсът ще съчетава теория и практика.
    de: Der Kurs wird Theorie und Praxis verbinden.
    fr: Le cours combinera théorie et pratique.
    it: Il corso combinerà teoria e pratica.
    pt: O curso vai combinar teoria e prática.
    ru: Курс будет сочетать теорию и практику.
phrases:
  - es: combinar con todo
    en: to go with everything
    bg: отива на всичко
    de: zu allem passen
    fr: aller avec tout
    it: stare bene con tutto
    pt: combinar com tudo
    ru: сочетаться со всем
