infinitive: retirar
rank: 313
publishedAt: 2026-12-14
image: [atm-sign, euro-banknote]
english: [remove, removes, removed, removed, removing]
meanings:
  en: [to remove, to withdraw]
  bg: [отстранявам, оттеглям, тегля (пари)]
  de: [entfernen, zurückziehen, abheben (Geld)]
  fr: [retirer, enlever]
  it: [togliere, ritirare]
  pt: [retirar]
  ru: [убирать, снимать (деньги), отзывать]
reflexive: retirarse
synonyms: [quitar, apartar, sacar]
antonyms: [poner, colocar]
examples:
  - form: present yo
    es: ¿Les _retiro_ ya los platos?
    en: Shall I take your plates away now?
    bg: Да ви отсервирам ли вече чиниите?
    de: Darf ich Ihre Teller schon abräumen?
    fr: Je peux débarrasser vos assiettes ?
    it: Vi porto già via i piatti?
    pt: Já posso retirar os pratos dos senhores?
    ru: Мне уже убрать ваши тарелки?
  - form: preterite ellos
    es: Le _retiraron_ el carné por conducir demasiado rápido.
    en: They took away his licence for driving too fast.
    bg: Отнеха му книжката за превишена скорост.
    de: Man hat ihm wegen zu schnellen Fahrens den Führerschein entzogen.
    fr: On lui a retiré son permis pour excès de vitesse.
    it: Gli hanno ritirato la patente per eccesso di velocità.
    pt: Suspenderam a carteira dele por excesso de velocidade.
    ru: У него отобрали права за превышение скорости.
  - form: imperative tu
    es: _Retira_ la sartén del fuego y añade el perejil.
    en: Remove the pan from the heat and add the parsley.
    bg: Дръпни тигана от огъня и добави магданоза.
    de: Nimm die Pfanne vom Herd und gib die Petersilie dazu.
    fr: Retire la poêle du feu et ajoute le persil.
    it: Togli la padella dal fuoco e aggiungi il prezzemolo.
    pt: Retire a frigideira do fogo e acrescente a salsinha.
    ru: Сними сковороду с огня и добавь петрушку.
phrases:
  - es: retirar dinero
    en: to withdraw money
    bg: тегля пари
    de: Geld abheben
    fr: retirer de l’argent
    it: prelevare denaro
    pt: sacar dinheiro
    ru: снимать деньги
