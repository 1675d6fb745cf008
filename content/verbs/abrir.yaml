infinitive: abrir
rank: 73
publishedAt: 2026-12-14
image: [unlocked, door]
english: [open, opens, opened, opened, opening]
meanings:
  en: [to open]
  bg: [отварям, откривам]
  de: [öffnen, eröffnen]
  fr: [ouvrir]
  it: [aprire]
  pt: [abrir]
  ru: [открывать]
reflexive: abrirse
synonyms: [destapar, inaugurar]
antonyms: [cerrar]
examples:
  - form: present el
    es: La panadería _abre_ a las siete.
    en: The bakery opens at seven.
    bg: Пекарната отваря в седем.
    de: Die Bäckerei öffnet um sieben.
    fr: La boulangerie ouvre à sept heures.
    it: Il panificio apre alle sette.
    pt: A padaria abre às sete.
    ru: Булочная открывается в семь.
  - form: preterite yo
    es: _Abrí_ la ventana y entró una avispa.
    en: I opened the window and a wasp flew in.
    bg: Отворих прозореца и влезе една оса.
    de: Ich öffnete das Fenster, und eine Wespe flog herein.
    fr: J’ai ouvert la fenêtre et une guêpe est entrée.
    it: Ho aperto la finestra ed è entrata una vespa.
    pt: Abri a janela e entrou uma vespa.
    ru: Я открыл окно, и влетела оса.
  - form: imperfect vosotros
    es: ¿Antes no _abríais_ también los domingos?
    en: Didn’t you all use to open on Sundays too?
    bg: Преди не отваряхте ли и в неделя?
    de: Hattet ihr früher nicht auch sonntags geöffnet?
    fr: Avant, vous n’ouvriez pas aussi le dimanche ?
    it: Prima non aprivate anche la domenica?
    pt: Antes vocês não abriam também aos domingos?
    ru: Разве раньше вы не работали и по воскресеньям?
  - form: future nosotros
    es: _Abriremos_ otra tienda en Valencia.
    en: We will open another shop in Valencia.
    bg: Ще отворим още един магазин във Валенсия.
    de: Wir werden einen weiteren Laden in Valencia eröffnen.
    fr: Nous ouvrirons un autre magasin à Valence.
    it: Apriremo un altro negozio a Valencia.
    pt: Abriremos outra loja em Valência.
    ru: Мы откроем ещё один магазин в Валенсии.
  - form: presentProgressive ellos
    es: Las niñas _están abriendo_ sus regalos.
    en: The girls are opening their presents.
    bg: Момичетата отварят подаръците си.
    de: Die Mädchen packen gerade ihre Geschenke aus.
    fr: Les filles sont en train d’ouvrir leurs cadeaux.
    it: Le bambine stanno aprendo i loro regali.
    pt: As meninas estão abrindo seus presentes.
    ru: Девочки открывают свои подарки.
  - form: presentSubjunctive tu
    es: Necesito que me _abras_ este bote.
    en: I need you to open this jar for me.
    bg: Трябва да ми отвориш този буркан.
    de: Du musst mir dieses Glas aufmachen.
    fr: J’ai besoin que tu m’ouvres ce bocal.
    it: Ho bisogno che tu mi apra questo barattolo.
    pt: Preciso que você abra este pote para mim.
    ru: Мне нужно, чтобы ты открыл мне эту банку.
phrases:
  - es: en un abrir y cerrar de ojos
    en: in the blink of an eye
    bg: за миг
    de: im Handumdrehen
    fr: en un clin d’œil
    it: in un batter d’occhio
    pt: num piscar de olhos
    ru: в мгновение ока
  - es: abrir el apetito
    en: to whet the appetite
    bg: отварям апетита
    de: den Appetit anregen
    fr: ouvrir l’appétit
    it: stuzzicare l’appetito
    pt: abrir o apetite
    ru: пробуждать аппетит
