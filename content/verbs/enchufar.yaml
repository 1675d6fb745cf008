infinitive: enchufar
rank: 600
publishedAt: 2026-12-14
image: [electric-plug, high-voltage]
english: [plug in, plugs in, plugged in, plugged in, plugging in]
meanings:
  en: [to plug in]
  bg: [включвам в контакта]
  de: [einstecken (Stecker), anschließen]
  fr: [brancher]
  it: [attaccare alla presa, collegare]
  pt: [ligar na tomada]
  ru: [включать в розетку]
synonyms: [conectar]
antonyms: [desenchufar]
examples:
  - form: present yo
    es: ¿Dónde _enchufo_ el cargador del portátil?
    en: Where do I plug in the laptop charger?
    bg: Къде да включа зарядното на лаптопа?
    de: Wo stecke ich das Ladegerät für den Laptop ein?
    fr: Où est-ce que je branche le chargeur de l’ordinateur ?
    it: Dove attacco il caricabatterie del portatile?
    pt: Onde eu ligo o carregador do notebook?
    ru: Куда мне включить зарядку от ноутбука?
  - form: preterite nosotros
    es: _Enchufamos_ la estufa y se fue la luz.
    en: We plugged in the heater and the power went off.
    bg: Включихме печката и токът спря.
    de: Wir steckten den Heizofen ein und der Strom fiel aus.
    fr: Nous avons branché le radiateur et le courant a sauté.
    it: Abbiamo attaccato la stufa ed è saltata la corrente.
    pt: Ligamos o aquecedor na tomada e a luz caiu.
    ru: Мы включили обогреватель в розетку, и погас свет.
  - form: presentPerfect tu
    es: La impresora no funciona porque no la _has enchufado_.
    en: The printer isn’t working because you haven’t plugged it in.
    bg: Принтерът не работи, защото не си го включил в контакта.
    de: Der Drucker geht nicht, weil du ihn nicht eingesteckt hast.
    fr: L’imprimante ne marche pas parce que tu ne l’as pas branchée.
    it: La stampante non funziona perché non l’hai attaccata alla presa.
    pt: A impressora não funciona porque você não a ligou na tomada.
    ru: Принтер не работает, потому что ты не включил его в розетку.
phrases:
  - es: enchufar a alguien
    en: to pull strings to get someone a job
    bg: уреждам някого с връзки
    de: jemandem durch Beziehungen eine Stelle verschaffen
    fr: pistonner quelqu’un
    it: raccomandare qualcuno
    pt: arrumar emprego para alguém com pistolão
    ru: устроить кого-либо по блату
