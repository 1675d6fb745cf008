infinitive: invitar
rank: 178
publishedAt: 2026-12-14
image: [incoming-envelope, party-popper]
english: [invite, invites, invited, invited, inviting]
meanings:
  en: [to invite, to treat (pay for someone)]
  bg: [каня, черпя]
  de: [einladen]
  fr: [inviter]
  it: [invitare, offrire (da bere o da mangiare)]
  pt: [convidar, pagar (para alguém)]
  ru: [приглашать, угощать]
synonyms: [convidar]
examples:
  - form: present yo
    es: Guarda la cartera, hoy _invito_ yo.
    en: Put your wallet away, it’s my treat today.
    bg: Прибери портфейла, днес аз черпя.
    de: Steck den Geldbeutel weg, heute lade ich ein.
    fr: Range ton portefeuille, aujourd’hui c’est moi qui invite.
    it: Metti via il portafoglio, oggi offro io.
    pt: Guarde a carteira, hoje é por minha conta.
    ru: Убери кошелёк, сегодня я угощаю.
  - form: preterite ellos
    es: Los vecinos nos _invitaron_ a una barbacoa.
    en: The neighbours invited us to a barbecue.
    bg: Съседите ни поканиха на барбекю.
    de: Die Nachbarn haben uns zum Grillen eingeladen.
    fr: Les voisins nous ont invités à un barbecue.
    it: I vicini ci hanno invitato a una grigliata.
    pt: Os vizinhos nos convidaram para um churrasco.
    ru: Соседи пригласили нас на барбекю.
  - form: nearFuture vosotros
    es: ¿A cuánta gente _vais a invitar_?
    en: How many people are you going to invite?
    bg: Колко души ще поканите?
    de: Wie viele Leute werdet ihr einladen?
    fr: Combien de personnes allez-vous inviter ?
    it: Quante persone inviterete?
    pt: Quantas pessoas vocês vão convidar?
    ru: Сколько человек вы собираетесь пригласить?
phrases:
  - es: invita la casa
    en: it’s on the house
    bg: за сметка на заведението
    de: das geht aufs Haus
    fr: c’est la maison qui offre
    it: offre la casa
    pt: é por conta da casa
    ru: за счёт заведения
