infinitive: enviar
rank: 103
publishedAt: 2026-12-14
image: [outbox-tray, e-mail]
english: [send, sends, sent, sent, sending]
meanings:
  en: [to send]
  bg: [изпращам]
  de: [schicken, senden]
  fr: [envoyer]
  it: [inviare, spedire]
  pt: [enviar, mandar]
  ru: [отправлять, посылать]
synonyms: [mandar, remitir]
antonyms: [recibir]
examples:
  - form: present yo
    es: Ahora mismo te _envío_ la dirección.
    en: I’ll send you the address right now.
    bg: Веднага ти изпращам адреса.
    de: Ich schicke dir sofort die Adresse.
    fr: Je t’envoie l’adresse tout de suite.
    it: Ti mando subito l’indirizzo.
    pt: Envio o endereço para você agora mesmo.
    ru: Сейчас же отправлю тебе адрес.
  - form: preterite ellos
    es: Mis primos nos _enviaron_ una postal desde Menorca.
    en: My cousins sent us a postcard from Menorca.
    bg: Братовчедите ми ни изпратиха картичка от Менорка.
    de: Meine Cousins haben uns eine Postkarte aus Menorca geschickt.
    fr: Mes cousins nous ont envoyé une carte postale de Minorque.
    it: I miei cugini ci hanno spedito una cartolina da Minorca.
    pt: Meus primos nos enviaram um cartão-postal de Menorca.
    ru: Двоюродные братья прислали нам открытку с Менорки.
  - form: presentPerfect tu
    es: ¿_Has enviado_ ya las invitaciones?
    en: Have you sent the invitations yet?
    bg: Изпрати ли вече поканите?
    de: Hast du die Einladungen schon verschickt?
    fr: Tu as déjà envoyé les invitations ?
    it: Hai già spedito gli inviti?
    pt: Você já enviou os convites?
    ru: Ты уже отправил приглашения?
phrases:
  - es: enviar por correo
    en: to send by post
    bg: изпращам по пощата
    de: mit der Post schicken
    fr: envoyer par la poste
    it: spedire per posta
    pt: enviar pelo correio
    ru: отправлять по почте
