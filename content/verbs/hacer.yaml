infinitive: hacer
rank: 6
publishedAt: 2026-12-14
image: [hammer-and-wrench, sparkles]
english: [do, does, did, done, doing]
meanings:
  en: [to do, to make]
  bg: [правя]
  de: [machen, tun]
  fr: [faire]
  it: [fare]
  pt: [fazer]
  ru: [делать]
reflexive: hacerse
synonyms: [realizar, fabricar]
antonyms: [deshacer]
examples:
  - form: present yo
    es: Los sábados _hago_ la compra en el mercado.
    en: On Saturdays I do the shopping at the market.
    bg: В събота пазарувам на пазара.
    de: Samstags mache ich meine Einkäufe auf dem Markt.
    fr: Le samedi, je fais les courses au marché.
    it: Il sabato faccio la spesa al mercato.
    pt: Aos sábados, faço as compras no mercado.
    ru: По субботам я делаю покупки на рынке.
  - form: preterite vosotros
    es: ¿Qué _hicisteis_ el fin de semana?
    en: What did you all do at the weekend?
    bg: Какво правихте през уикенда?
    de: Was habt ihr am Wochenende gemacht?
    fr: Qu’est-ce que vous avez fait ce week-end ?
    it: Che cosa avete fatto nel fine settimana?
    pt: O que vocês fizeram no fim de semana?
    ru: Что вы делали на выходных?
  - form: imperfect el
    es: Mi abuela _hacía_ unas croquetas buenísimas.
    en: My grandmother used to make delicious croquettes.
    bg: Баба ми правеше много вкусни крокети.
    de: Meine Oma machte immer köstliche Kroketten.
    fr: Ma grand-mère faisait de délicieuses croquettes.
    it: Mia nonna faceva delle crocchette buonissime.
    pt: Minha avó fazia uns croquetes deliciosos.
    ru: Моя бабушка делала очень вкусные крокеты.
  - form: future nosotros
    es: _Haremos_ una fiesta cuando acabe el curso.
    en: We’ll have a party when the school year ends.
    bg: Ще направим купон, когато свърши учебната година.
    de: Wir werden eine Party machen, wenn das Schuljahr vorbei ist.
    fr: Nous ferons une fête quand l’année scolaire sera finie.
    it: Faremo una festa quando finirà l’anno scolastico.
    pt: Faremos uma festa quando o ano letivo acabar.
    ru: Мы устроим вечеринку, когда закончится учебный год.
  - form: presentProgressive ellos
    es: Los niños _están haciendo_ los deberes en la cocina.
    en: The children are doing their homework in the kitchen.
    bg: Децата си пишат домашните в кухнята.
    de: Die Kinder machen gerade in der Küche ihre Hausaufgaben.
    fr: Les enfants sont en train de faire leurs devoirs dans la cuisine.
    it: I bambini stanno facendo i compiti in cucina.
    pt: As crianças estão fazendo a lição de casa na cozinha.
    ru: Дети делают уроки на кухне.
  - form: presentSubjunctive tu
    es: Necesito que me _hagas_ un favor.
    en: I need you to do me a favour.
    bg: Трябва да ми направиш една услуга.
    de: Du musst mir einen Gefallen tun.
    fr: J’ai besoin que tu me rendes un service.
    it: Ho bisogno che tu mi faccia un favore.
    pt: Preciso que você me faça um favor.
    ru: Мне нужно, чтобы ты сделал мне одолжение.
phrases:
  - es: hacer falta
    en: to be needed
    bg: нужен съм
    de: nötig sein
    fr: être nécessaire
    it: servire, occorrere
    pt: ser necessário
    ru: быть нужным
  - es: hacer caso a alguien
    en: to listen to someone, to take notice of someone
    bg: вслушвам се в някого
    de: auf jemanden hören
    fr: écouter quelqu’un
    it: dare retta a qualcuno
    pt: dar ouvidos a alguém
    ru: слушаться кого-либо
