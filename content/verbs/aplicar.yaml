infinitive: aplicar
rank: 234
publishedAt: 2026-12-14
image: [lotion-bottle, palm-down-hand]
english: [apply, applies, applied, applied, applying]
meanings:
  en: [to apply]
  bg: [прилагам, нанасям]
  de: [anwenden, auftragen]
  fr: [appliquer]
  it: [applicare]
  pt: [aplicar]
  ru: [применять, наносить]
reflexive: aplicarse
synonyms: [emplear]
examples:
  - form: present nosotros
    es: Aquí _aplicamos_ las mismas normas a todos.
    en: Here we apply the same rules to everyone.
    bg: Тук прилагаме еднакви правила за всички.
    de: Hier wenden wir auf alle dieselben Regeln an.
    fr: Ici, nous appliquons les mêmes règles à tout le monde.
    it: Qui applichiamo le stesse regole a tutti.
    pt: Aqui aplicamos as mesmas regras a todos.
    ru: Здесь мы применяем ко всем одни и те же правила.
  - form: preterite ellos
    es: En la caja no me _aplicaron_ el descuento.
    en: They didn’t apply my discount at the till.
    bg: На касата не ми направиха отстъпката.
    de: An der Kasse haben sie mir den Rabatt nicht abgezogen.
    fr: À la caisse, ils ne m’ont pas appliqué la réduction.
    it: Alla cassa non mi hanno applicato lo sconto.
    pt: No caixa, não aplicaram o meu desconto.
    ru: На кассе мне не сделали скидку.
  - form: imperative el
    es: _Aplique_ la crema dos veces al día.
    en: Apply the cream twice a day.
    bg: Нанасяйте крема два пъти дневно.
    de: Tragen Sie die Creme zweimal täglich auf.
    fr: Appliquez la crème deux fois par jour.
    it: Applichi la crema due volte al giorno.
    pt: Aplique o creme duas vezes ao dia.
    ru: Наносите крем два раза в день.
phrases:
  - es: aplicar la ley
    en: to enforce the law
    bg: прилагам закона
    de: das Gesetz anwenden
    fr: appliquer la loi
    it: applicare la legge
    pt: aplicar a lei
    ru: применять закон
