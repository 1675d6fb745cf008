infinitive: regalar
rank: 533
publishedAt: 2027-04-12
image: [wrapped-gift, smiling-face-with-hearts]
english:
  [
    give as a present,
    gives as a present,
    gave as a present,
    given as a present,
    giving as a present,
  ]
meanings:
  en: [to give as a present, to give away]
  bg: [подарявам]
  de: [schenken, verschenken]
  fr: [offrir (un cadeau), donner]
  it: [regalare]
  pt: [dar de presente, presentear]
  ru: [дарить]
synonyms: [obsequiar, dar]
examples:
  - form: present nosotros
    es: ¿Qué le _regalamos_ a Carmen por su jubilación?
    en: What shall we give Carmen for her retirement?
    bg: Какво да подарим на Кармен за пенсионирането ѝ?
    de: Was schenken wir Carmen zum Ruhestand?
    fr: Qu’est-ce qu’on offre à Carmen pour sa retraite ?
    it: Che cosa regaliamo a Carmen per la pensione?
    pt: O que vamos dar à Carmen pela aposentadoria?
    ru: Что подарим Кармен по случаю выхода на пенсию?
  - form: preterite tu
    es: Todavía llevo la bufanda que me _regalaste_.
    en: I still wear the scarf you gave me.
    bg: Още нося шала, който ми подари.
    de: Ich trage immer noch den Schal, den du mir geschenkt hast.
    fr: Je porte encore l’écharpe que tu m’as offerte.
    it: Porto ancora la sciarpa che mi hai regalato.
    pt: Ainda uso o cachecol que você me deu.
    ru: Я до сих пор ношу шарф, который ты мне подарил.
  - form: nearFuture yo
    es: _Voy a regalar_ la ropa que ya no uso.
    en: I’m going to give away the clothes I no longer wear.
    bg: Ще подаря дрехите, които вече не нося.
    de: Ich werde die Kleidung verschenken, die ich nicht mehr trage.
    fr: Je vais donner les vêtements que je ne porte plus.
    it: Regalerò i vestiti che non uso più.
    pt: Vou doar as roupas que não uso mais.
    ru: Я собираюсь раздать одежду, которую больше не ношу.
phrases:
  - es: regalar los oídos a alguien
    en: to flatter someone
    bg: лаская някого
    de: jemandem schmeicheln
    fr: flatter quelqu’un
    it: lusingare qualcuno
    pt: bajular alguém
    ru: льстить кому-то
