infinitive: revisar
rank: 307
publishedAt: 2026-12-14
image: [clipboard, magnifying-glass-tilted-left]
english: [check, checks, checked, checked, checking]
meanings:
  en: [to check, to review, to inspect]
  bg: [проверявам, преглеждам]
  de: [überprüfen, durchsehen]
  fr: [vérifier, réviser, relire]
  it: [controllare, rivedere]
  pt: [revisar, verificar]
  ru: [проверять, просматривать]
synonyms: [comprobar, examinar, repasar]
examples:
  - form: present yo
    es: Siempre _reviso_ la cuenta antes de pagar.
    en: I always check the bill before paying.
    bg: Винаги проверявам сметката, преди да платя.
    de: Ich überprüfe immer die Rechnung, bevor ich bezahle.
    fr: Je vérifie toujours l’addition avant de payer.
    it: Controllo sempre il conto prima di pagare.
    pt: Sempre confiro a conta antes de pagar.
    ru: Я всегда проверяю счёт, прежде чем платить.
  - form: preterite ellos
    es: En la aduana nos _revisaron_ las maletas.
    en: They inspected our suitcases at customs.
    bg: На митницата ни провериха куфарите.
    de: Beim Zoll haben sie unsere Koffer kontrolliert.
    fr: À la douane, ils ont contrôlé nos valises.
    it: Alla dogana ci hanno controllato le valigie.
    pt: Na alfândega, revistaram nossas malas.
    ru: На таможне у нас проверили чемоданы.
  - form: future el
    es: Un técnico _revisará_ la caldera el miércoles.
    en: An engineer will check the boiler on Wednesday.
    bg: Техник ще прегледа котела в сряда.
    de: Ein Techniker wird am Mittwoch den Heizkessel überprüfen.
    fr: Un technicien vérifiera la chaudière mercredi.
    it: Un tecnico controllerà la caldaia mercoledì.
    pt: Um técnico vai revisar a caldeira na quarta-feira.
    ru: В среду мастер проверит котёл.
phrases:
  - es: revisar el correo
    en: to check one’s email
    bg: проверявам си пощата
    de: seine E-Mails durchsehen
    fr: consulter ses e-mails
    it: controllare la posta
    pt: checar o e-mail
    ru: проверять почту
