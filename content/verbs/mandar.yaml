infinitive: mandar
rank: 267
publishedAt: 2026-12-14
image: [outbox-tray, love-letter]
english: [send, sends, sent, sent, sending]
meanings:
  en: [to send, to order (someone to do something), to be in charge]
  bg: [изпращам, нареждам, командвам]
  de: [schicken, befehlen, das Sagen haben]
  fr: [envoyer, ordonner, commander]
  it: [mandare, ordinare, comandare]
  pt: [mandar, enviar]
  ru: [посылать, приказывать, командовать]
synonyms: [enviar, ordenar]
antonyms: [recibir, obedecer]
examples:
  - form: present el
    es: En esta cocina _manda_ mi abuela.
    en: My grandmother is in charge in this kitchen.
    bg: В тази кухня командва баба ми.
    de: In dieser Küche hat meine Oma das Sagen.
    fr: Dans cette cuisine, c’est ma grand-mère qui commande.
    it: In questa cucina comanda mia nonna.
    pt: Nesta cozinha quem manda é minha avó.
    ru: На этой кухне командует моя бабушка.
  - form: preterite yo
    es: Os _mandé_ una postal desde Granada.
    en: I sent you all a postcard from Granada.
    bg: Изпратих ви картичка от Гранада.
    de: Ich habe euch eine Postkarte aus Granada geschickt.
    fr: Je vous ai envoyé une carte postale de Grenade.
    it: Vi ho mandato una cartolina da Granada.
    pt: Mandei para vocês um cartão-postal de Granada.
    ru: Я послал вам открытку из Гранады.
  - form: imperative tu
    es: _Manda_ un mensaje al grupo cuando llegues.
    en: Send the group a message when you arrive.
    bg: Прати съобщение в групата, когато пристигнеш.
    de: Schick eine Nachricht in die Gruppe, wenn du ankommst.
    fr: Envoie un message au groupe quand tu arrives.
    it: Manda un messaggio al gruppo quando arrivi.
    pt: Mande uma mensagem no grupo quando chegar.
    ru: Отправь сообщение в группу, когда доберёшься.
phrases:
  - es: mandar recuerdos
    en: to send one’s regards
    bg: пращам поздрави
    de: Grüße ausrichten lassen
    fr: transmettre ses amitiés
    it: mandare i saluti
    pt: mandar lembranças
    ru: передавать привет
