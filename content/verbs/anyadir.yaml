infinitive: añadir
rank: 179
publishedAt: 2026-12-14
image: [salt, pot-of-food]
english: [add, adds, added, added, adding]
meanings:
  en: [to add]
  bg: [добавям, прибавям]
  de: [hinzufügen, dazugeben]
  fr: [ajouter]
  it: [aggiungere]
  pt: [acrescentar, adicionar]
  ru: [добавлять]
synonyms: [agregar, sumar]
antonyms: [quitar]
examples:
  - form: present el
    es: Mi abuela le _añade_ canela al chocolate.
    en: My grandmother adds cinnamon to her hot chocolate.
    bg: Баба ми добавя канела в горещия шоколад.
    de: Meine Oma gibt Zimt in die heiße Schokolade.
    fr: Ma grand-mère ajoute de la cannelle au chocolat chaud.
    it: Mia nonna aggiunge la cannella alla cioccolata.
    pt: Minha avó acrescenta canela ao chocolate quente.
    ru: Моя бабушка добавляет корицу в горячий шоколад.
  - form: preterite nosotros
    es: A última hora _añadimos_ dos invitados a la lista.
    en: At the last minute we added two guests to the list.
    bg: В последния момент добавихме двама гости в списъка.
    de: In letzter Minute haben wir noch zwei Gäste auf die Liste gesetzt.
    fr: À la dernière minute, nous avons ajouté deux invités à la liste.
    it: All’ultimo momento abbiamo aggiunto due invitati alla lista.
    pt: Na última hora, acrescentamos dois convidados à lista.
    ru: В последний момент мы добавили в список двух гостей.
  - form: negativeImperative tu
    es: _No añadas_ más sal, que ya está bueno.
    en: Don’t add any more salt, it’s fine as it is.
    bg: Не добавяй повече сол, вече е вкусно.
    de: Gib kein Salz mehr dazu, es schmeckt schon gut.
    fr: N’ajoute plus de sel, c’est déjà bon.
    it: Non aggiungere altro sale, è già buono.
    pt: Não coloque mais sal, que já está bom.
    ru: Не добавляй больше соли, и так вкусно.
phrases:
  - es: añadir leña al fuego
    en: to add fuel to the fire
    bg: наливам масло в огъня
    de: Öl ins Feuer gießen
    fr: jeter de l’huile sur le feu
    it: gettare benzina sul fuoco
    pt: pôr lenha na fogueira
    ru: подливать масла в огонь
