infinitive: entregar
rank: 145
publishedAt: 2026-12-14
image: [delivery-truck, package]
english: [deliver, delivers, delivered, delivered, delivering]
meanings:
  en: [to deliver, to hand in, to hand over]
  bg: [доставям, предавам, връчвам]
  de: [liefern, abgeben, übergeben]
  fr: [livrer, remettre, rendre]
  it: [consegnare]
  pt: [entregar]
  ru: [доставлять, сдавать, вручать]
reflexive: entregarse
synonyms: [dar, repartir]
antonyms: [recibir, recoger]
examples:
  - form: present nosotros
    es: _Entregamos_ los pedidos en veinticuatro horas.
    en: We deliver orders within twenty-four hours.
    bg: Доставяме поръчките до двайсет и четири часа.
    de: Wir liefern Bestellungen innerhalb von vierundzwanzig Stunden.
    fr: Nous livrons les commandes en vingt-quatre heures.
    it: Consegniamo gli ordini in ventiquattro ore.
    pt: Entregamos os pedidos em vinte e quatro horas.
    ru: Мы доставляем заказы в течение суток.
  - form: preterite yo
    es: _Entregué_ el trabajo en el último minuto.
    en: I handed in the assignment at the last minute.
    bg: Предадох работата си в последната минута.
    de: Ich habe die Arbeit in letzter Minute abgegeben.
    fr: J’ai rendu le devoir à la dernière minute.
    it: Ho consegnato il lavoro all’ultimo minuto.
    pt: Entreguei o trabalho no último minuto.
    ru: Я сдал работу в последнюю минуту.
  - form: future el
    es: El casero os _entregará_ las llaves mañana.
    en: The landlord will hand over the keys to you tomorrow.
    bg: Хазяинът ще ви предаде ключовете утре.
    de: Der Vermieter wird euch morgen die Schlüssel übergeben.
    fr: Le propriétaire vous remettra les clés demain.
    it: Il padrone di casa vi consegnerà le chiavi domani.
    pt: O proprietário entregará as chaves a vocês amanhã.
    ru: Хозяин квартиры завтра передаст вам ключи.
phrases:
  - es: entregar en mano
    en: to deliver by hand
    bg: предавам на ръка
    de: persönlich übergeben
    fr: remettre en main propre
    it: consegnare a mano
    pt: entregar em mãos
    ru: вручать лично в руки
