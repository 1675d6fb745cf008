infinitive: llamar
rank: 33
publishedAt: 2026-12-14
image: [telephone-receiver, speech-balloon]
english: [call, calls, called, called, calling]
meanings:
  en: [to call, to ring, to knock (at the door)]
  bg: [викам, обаждам се, наричам]
  de: [rufen, anrufen, nennen]
  fr: [appeler, téléphoner, frapper (à la porte)]
  it: [chiamare, telefonare, bussare]
  pt: [chamar, ligar (por telefone), bater (à porta)]
  ru: [звать, звонить, называть]
reflexive: llamarse
synonyms: [telefonear, nombrar]
examples:
  - form: present tu
    es: ¿Por qué no _llamas_ a un fontanero?
    en: Why don’t you call a plumber?
    bg: Защо не извикаш водопроводчик?
    de: Warum rufst du keinen Klempner?
    fr: Pourquoi tu n’appelles pas un plombier ?
    it: Perché non chiami un idraulico?
    pt: Por que você não chama um encanador?
    ru: Почему ты не вызовешь сантехника?
  - form: preterite nosotros
    es: _Llamamos_ al timbre, pero nadie abrió.
    en: We rang the bell, but nobody answered.
    bg: Позвънихме на вратата, но никой не отвори.
    de: Wir haben geklingelt, aber niemand hat aufgemacht.
    fr: Nous avons sonné, mais personne n’a ouvert.
    it: Abbiamo suonato il campanello, ma nessuno ha aperto.
    pt: Tocamos a campainha, mas ninguém abriu.
    ru: Мы позвонили в дверь, но никто не открыл.
  - form: imperfect ellos
    es: En el colegio todos me _llamaban_ Pepe.
    en: At school everyone used to call me Pepe.
    bg: В училище всички ме наричаха Пепе.
    de: In der Schule nannten mich alle Pepe.
    fr: À l’école, tout le monde m’appelait Pepe.
    it: A scuola tutti mi chiamavano Pepe.
    pt: Na escola todos me chamavam de Pepe.
    ru: В школе все звали меня Пепе.
  - form: future yo
    es: Te _llamaré_ en cuanto aterrice.
    en: I’ll call you as soon as I land.
    bg: Ще ти се обадя веднага щом кацна.
    de: Ich rufe dich an, sobald ich gelandet bin.
    fr: Je t’appellerai dès que j’aurai atterri.
    it: Ti chiamerò appena atterro.
    pt: Vou te ligar assim que pousar.
    ru: Я позвоню тебе, как только приземлюсь.
  - form: presentProgressive el
    es: Alguien _está llamando_ a la puerta.
    en: Someone is knocking at the door.
    bg: Някой чука на вратата.
    de: Jemand klopft gerade an die Tür.
    fr: Quelqu’un frappe à la porte.
    it: Qualcuno sta bussando alla porta.
    pt: Alguém está batendo à porta.
    ru: Кто-то стучит в дверь.
  - form: presentSubjunctive vosotros
    es: La abuela quiere que la _llaméis_ más a menudo.
    en: Grandma wants you all to call her more often.
    bg: Баба иска да ѝ се обаждате по-често.
    de: Oma möchte, dass ihr sie öfter anruft.
    fr: Mamie veut que vous l’appeliez plus souvent.
    it: La nonna vuole che la chiamiate più spesso.
    pt: A vovó quer que vocês liguem para ela mais vezes.
    ru: Бабушка хочет, чтобы вы звонили ей почаще.
phrases:
  - es: llamar la atención
    en: to attract attention
    bg: привличам внимание
    de: auffallen
    fr: attirer l’attention
    it: attirare l’attenzione
    pt: chamar a atenção
    ru: привлекать внимание
  - es: llamar a las cosas por su nombre
    en: to call a spade a spade
    bg: наричам нещата с истинските им имена
    de: die Dinge beim Namen nennen
    fr: appeler un chat un chat
    it: chiamare le cose con il loro nome
    pt: dar nome aos bois
    ru: называть вещи своими именами
