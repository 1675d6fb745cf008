infinitive: prestar
rank: 330
publishedAt: 2026-12-14
image: [rightwards-hand, blue-book]
english: [lend, lends, lent, lent, lending]
meanings:
  en: [to lend]
  bg: [давам назаем, заемам (на някого)]
  de: [verleihen, leihen (jemandem)]
  fr: [prêter]
  it: [prestare]
  pt: [emprestar]
  ru: [давать взаймы, одалживать (кому-либо)]
reflexive: prestarse
synonyms: [dejar]
examples:
  - form: present tu
    es: ¿Me _prestas_ tu taladro este fin de semana?
    en: Will you lend me your drill this weekend?
    bg: Ще ми дадеш ли назаем бормашината си този уикенд?
    de: Leihst du mir dieses Wochenende deine Bohrmaschine?
    fr: Tu me prêtes ta perceuse ce week-end ?
    it: Mi presti il tuo trapano questo fine settimana?
    pt: Você me empresta sua furadeira neste fim de semana?
    ru: Одолжишь мне свою дрель на эти выходные?
  - form: preterite yo
    es: Le _presté_ la bici a un compañero.
    en: I lent my bike to a colleague.
    bg: Дадох назаем колелото си на един колега.
    de: Ich habe mein Rad einem Kollegen geliehen.
    fr: J’ai prêté mon vélo à un collègue.
    it: Ho prestato la bici a un collega.
    pt: Emprestei a bicicleta a um colega.
    ru: Я одолжил велосипед коллеге.
  - form: future el
    es: Sin aval, el banco no nos _prestará_ el dinero.
    en: Without a guarantee, the bank won’t lend us the money.
    bg: Без гаранция банката няма да ни отпусне парите.
    de: Ohne Bürgschaft wird uns die Bank das Geld nicht leihen.
    fr: Sans caution, la banque ne nous prêtera pas l’argent.
    it: Senza garanzia, la banca non ci presterà i soldi.
    pt: Sem garantia, o banco não vai nos emprestar o dinheiro.
    ru: Без поручительства банк не даст нам денег в долг.
phrases:
  - es: prestar atención
    en: to pay attention
    bg: внимавам, обръщам внимание
    de: aufpassen
    fr: prêter attention
    it: prestare attenzione
    pt: prestar atenção
    ru: обращать внимание
