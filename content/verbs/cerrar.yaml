infinitive: cerrar
rank: 127
publishedAt: 2026-12-14
image: [locked, door]
english: [close, closes, closed, closed, closing]
meanings:
  en: [to close, to shut]
  bg: [затварям]
  de: [schließen, zumachen]
  fr: [fermer]
  it: [chiudere]
  pt: [fechar]
  ru: [закрывать]
reflexive: cerrarse
synonyms: [clausurar]
antonyms: [abrir]
examples:
  - form: present vosotros
    es: ¿A qué hora _cerráis_ los sábados?
    en: What time do you all close on Saturdays?
    bg: В колко часа затваряте в събота?
    de: Um wie viel Uhr macht ihr samstags zu?
    fr: À quelle heure fermez-vous le samedi ?
    it: A che ora chiudete il sabato?
    pt: A que horas vocês fecham aos sábados?
    ru: Во сколько вы закрываетесь по субботам?
  - form: preterite yo
    es: _Cerré_ los ojos y pedí un deseo.
    en: I closed my eyes and made a wish.
    bg: Затворих очи и си намислих желание.
    de: Ich schloss die Augen und wünschte mir etwas.
    fr: J’ai fermé les yeux et j’ai fait un vœu.
    it: Ho chiuso gli occhi e ho espresso un desiderio.
    pt: Fechei os olhos e fiz um pedido.
    ru: Я закрыл глаза и загадал желание.
  - form: imperative tu
    es: _Cierra_ la puerta, que hay corriente.
    en: Close the door, there’s a draught.
    bg: Затвори вратата, че става течение.
    de: Mach die Tür zu, es zieht.
    fr: Ferme la porte, il y a un courant d’air.
    it: Chiudi la porta, che c’è corrente.
    pt: Feche a porta, que está entrando vento.
    ru: Закрой дверь, а то сквозняк.
phrases:
  - es: cerrar con llave
    en: to lock
    bg: заключвам
    de: abschließen
    fr: fermer à clé
    it: chiudere a chiave
    pt: trancar
    ru: запирать на ключ
