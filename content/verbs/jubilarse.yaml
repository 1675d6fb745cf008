infinitive: jubilarse
rank: 416
publishedAt: 2026-12-14
image: [old-man, beach-with-umbrella]
english: [retire, retires, retired, retired, retiring]
meanings:
  en: [to retire]
  bg: [пенсионирам се]
  de: [in Rente gehen]
  fr: [prendre sa retraite]
  it: [andare in pensione]
  pt: [aposentar-se]
  ru: [выходить на пенсию]
synonyms: [retirarse]
examples:
  - form: present el
    es: Nuestro cartero _se jubila_ este mes.
    en: Our postman is retiring this month.
    bg: Нашият пощальон се пенсионира този месец.
    de: Unser Briefträger geht diesen Monat in Rente.
    fr: Notre facteur prend sa retraite ce mois-ci.
    it: Il nostro postino va in pensione questo mese.
    pt: Nosso carteiro se aposenta este mês.
    ru: Наш почтальон в этом месяце выходит на пенсию.
  - form: preterite ellos
    es: Mis suegros _se jubilaron_ el mismo año.
    en: My in-laws retired in the same year.
    bg: Свекър ми и свекърва ми се пенсионираха в една и съща година.
    de: Meine Schwiegereltern sind im selben Jahr in Rente gegangen.
    fr: Mes beaux-parents ont pris leur retraite la même année.
    it: I miei suoceri sono andati in pensione lo stesso anno.
    pt: Meus sogros se aposentaram no mesmo ano.
    ru: Мои свёкор и свекровь вышли на пенсию в один год.
  - form: presentSubjunctive yo
    es: Cuando _me jubile_, viviré en el campo.
    en: When I retire, I’ll live in the country.
    bg: Когато се пенсионирам, ще живея на село.
    de: Wenn ich in Rente gehe, werde ich auf dem Land leben.
    fr: Quand je prendrai ma retraite, je vivrai à la campagne.
    it: Quando andrò in pensione, vivrò in campagna.
    pt: Quando eu me aposentar, vou morar no campo.
    ru: Когда я выйду на пенсию, буду жить за городом.
phrases:
  - es: jubilarse anticipadamente
    en: to take early retirement
    bg: пенсионирам се предсрочно
    de: vorzeitig in Rente gehen
    fr: prendre une retraite anticipée
    it: andare in pensione anticipata
    pt: aposentar-se antecipadamente
    ru: досрочно выйти на пенсию
