infinitive: pagar
rank: 82
publishedAt: 2026-12-14
image: [credit-card, receipt]
english: [pay, pays, paid, paid, paying]
meanings:
  en: [to pay, to pay for]
  bg: [плащам]
  de: [zahlen, bezahlen]
  fr: [payer]
  it: [pagare]
  pt: [pagar]
  ru: [платить, оплачивать]
synonyms: [abonar]
antonyms: [cobrar]
examples:
  - form: present vosotros
    es: ¿Cuánto _pagáis_ de alquiler al mes?
    en: How much rent do you all pay a month?
    bg: Колко наем плащате на месец?
    de: Wie viel Miete zahlt ihr im Monat?
    fr: Combien payez-vous de loyer par mois ?
    it: Quanto pagate di affitto al mese?
    pt: Quanto vocês pagam de aluguel por mês?
    ru: Сколько вы платите за аренду в месяц?
  - form: preterite yo
    es: La última vez _pagué_ yo la cena.
    en: I paid for dinner last time.
    bg: Миналия път аз платих вечерята.
    de: Letztes Mal habe ich das Abendessen bezahlt.
    fr: La dernière fois, c’est moi qui ai payé le dîner.
    it: L’ultima volta la cena l’ho pagata io.
    pt: Da última vez, fui eu que paguei o jantar.
    ru: В прошлый раз за ужин заплатил я.
  - form: imperfect ellos
    es: En aquella fábrica _pagaban_ muy mal.
    en: They used to pay very badly at that factory.
    bg: В онази фабрика плащаха много зле.
    de: In jener Fabrik zahlten sie sehr schlecht.
    fr: Dans cette usine, ils payaient très mal.
    it: In quella fabbrica pagavano malissimo.
    pt: Naquela fábrica pagavam muito mal.
    ru: На той фабрике очень плохо платили.
  - form: future el
    es: El seguro _pagará_ todos los daños.
    en: The insurance will pay for all the damage.
    bg: Застрахователят ще плати всички щети.
    de: Die Versicherung wird alle Schäden bezahlen.
    fr: L’assurance paiera tous les dégâts.
    it: L’assicurazione pagherà tutti i danni.
    pt: O seguro pagará todos os danos.
    ru: Страховая оплатит весь ущерб.
  - form: presentProgressive nosotros
    es: Todavía _estamos pagando_ la hipoteca.
    en: We’re still paying off the mortgage.
    bg: Още изплащаме ипотеката.
    de: Wir zahlen immer noch die Hypothek ab.
    fr: Nous remboursons encore notre prêt immobilier.
    it: Stiamo ancora pagando il mutuo.
    pt: Ainda estamos pagando o financiamento da casa.
    ru: Мы всё ещё выплачиваем ипотеку.
  - form: presentSubjunctive tu
    es: No es justo que _pagues_ tú siempre.
    en: It’s not fair that you always pay.
    bg: Не е честно винаги ти да плащаш.
    de: Es ist nicht fair, dass immer du zahlst.
    fr: Ce n’est pas juste que ce soit toujours toi qui paies.
    it: Non è giusto che paghi sempre tu.
    pt: Não é justo que você pague sempre.
    ru: Несправедливо, что всегда платишь ты.
phrases:
  - es: pagar en efectivo
    en: to pay cash
    bg: плащам в брой
    de: bar bezahlen
    fr: payer en espèces
    it: pagare in contanti
    pt: pagar em dinheiro
    ru: платить наличными
  - es: pagar el pato
    en: to carry the can
    bg: опирам пешкира
    de: es ausbaden müssen
    fr: payer les pots cassés
    it: farne le spese
    pt: pagar o pato
    ru: отдуваться за других
