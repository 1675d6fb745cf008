infinitive: cobrar
rank: 363
publishedAt: 2026-12-14
image: [euro-banknote, receipt]
english: [charge, charges, charged, charged, charging]
meanings:
  en: [to charge (money), to get paid, to collect (a payment)]
  bg: [вземам (пари за услуга), получавам (заплата)]
  de: [kassieren, verlangen (Geld), verdienen]
  fr: [faire payer, toucher (un salaire), encaisser]
  it: [far pagare, riscuotere, incassare]
  pt: [cobrar, receber (um pagamento)]
  ru: [брать (плату), получать (зарплату)]
synonyms: [ganar, percibir]
antonyms: [pagar]
examples:
  - form: present tu
    es: ¿Cuánto _cobras_ por una clase de guitarra?
    en: How much do you charge for a guitar lesson?
    bg: Колко вземаш за един урок по китара?
    de: Wie viel verlangst du für eine Gitarrenstunde?
    fr: Combien tu prends pour un cours de guitare ?
    it: Quanto prendi per una lezione di chitarra?
    pt: Quanto você cobra por uma aula de violão?
    ru: Сколько ты берёшь за урок игры на гитаре?
  - form: preterite ellos
    es: Nos _cobraron_ cuatro euros por el pan.
    en: They charged us four euros for the bread.
    bg: Взеха ни четири евро за хляба.
    de: Sie haben uns vier Euro für das Brot berechnet.
    fr: Ils nous ont fait payer quatre euros pour le pain.
    it: Ci hanno fatto pagare quattro euro per il pane.
    pt: Eles nos cobraram quatro euros pelo pão.
    ru: С нас взяли четыре евро за хлеб.
  - form: presentSubjunctive yo
    es: Te devolveré el dinero en cuanto _cobre_.
    en: I’ll pay you back as soon as I get paid.
    bg: Ще ти върна парите веднага щом взема заплата.
    de: Ich gebe dir das Geld zurück, sobald ich mein Gehalt bekomme.
    fr: Je te rendrai l’argent dès que j’aurai été payé.
    it: Ti restituirò i soldi appena prendo lo stipendio.
    pt: Devolvo seu dinheiro assim que eu receber.
    ru: Я верну тебе деньги, как только получу зарплату.
phrases:
  - es: ¿Me cobra, por favor?
    en: Can I pay, please?
    bg: Може ли да платя?
    de: Zahlen, bitte!
    fr: Je peux régler, s’il vous plaît ?
    it: Posso pagare, per favore?
    pt: Pode fechar a conta, por favor?
    ru: Рассчитайте меня, пожалуйста.
