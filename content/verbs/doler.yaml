infinitive: doler
rank: 480
publishedAt: 2026-12-14
image: [face-with-head-bandage, high-voltage]
english: [hurt, hurts, hurt, hurt, hurting]
kind: gustar
note:
  en: 'Works like gustar: the part that hurts is the subject, and the person is me, te, le, nos, os or les. Use the article, not a possessive: me duele la cabeza.'
  bg: 'Употребява се като gustar: това, което боли, е подлог, а човекът се означава с me, te, le, nos, os или les. Използва се член, а не притежателно местоимение: me duele la cabeza.'
  de: 'Funktioniert wie gustar: Was wehtut, ist das Subjekt, die Person steht als me, te, le, nos, os oder les. Man verwendet den Artikel, kein Possessivpronomen: me duele la cabeza.'
  fr: 'Se construit comme gustar : ce qui fait mal est le sujet, et la personne est me, te, le, nos, os ou les. On emploie l’article, pas le possessif : me duele la cabeza.'
  it: 'Si costruisce come gustar: ciò che fa male è il soggetto e la persona è me, te, le, nos, os o les. Si usa l’articolo, non il possessivo: me duele la cabeza.'
  pt: 'Funciona como gustar: o que dói é o sujeito, e a pessoa é me, te, le, nos, os ou les. Usa-se o artigo, não o possessivo: me duele la cabeza.'
  ru: 'Употребляется как gustar: то, что болит, служит подлежащим, а человек обозначается местоимением me, te, le, nos, os или les. Нужен артикль, а не притяжательное местоимение: me duele la cabeza.'
meanings:
  en: [to hurt, to ache]
  bg: [причинявам болка, боли ме]
  de: [wehtun, schmerzen]
  fr: [faire mal]
  it: [fare male]
  pt: [doer]
  ru: [причинять боль, болеть (о части тела)]
synonyms: [molestar]
examples:
  - form: present ellos
    es: Me _duelen_ los pies de tanto bailar.
    en: My feet hurt from so much dancing.
    bg: Болят ме краката от толкова танци.
    de: Mir tun vom vielen Tanzen die Füße weh.
    fr: J’ai mal aux pieds à force de danser.
    it: Mi fanno male i piedi a forza di ballare.
    pt: Meus pés doem de tanto dançar.
    ru: У меня болят ноги от долгих танцев.
  - form: preterite el
    es: ¿Te _dolió_ mucho la inyección?
    en: Did the injection hurt much?
    bg: Много ли те заболя от инжекцията?
    de: Hat dir die Spritze sehr wehgetan?
    fr: La piqûre t’a fait très mal ?
    it: Ti ha fatto molto male l’iniezione?
    pt: A injeção doeu muito?
    ru: Тебе было очень больно от укола?
  - form: imperfect el
    es: A Jaime le _dolía_ tanto la espalda que cojeaba.
    en: Jaime’s back was hurting so much that he was limping.
    bg: Хайме така го болеше гърбът, че куцаше.
    de: Jaime tat der Rücken so weh, dass er humpelte.
    fr: Jaime avait tellement mal au dos qu’il boitait.
    it: A Jaime faceva così male la schiena che zoppicava.
    pt: As costas do Jaime doíam tanto que ele mancava.
    ru: У Хайме так болела спина, что он хромал.
phrases:
  - es: Me duele en el alma.
    en: It breaks my heart.
    bg: Сърцето ми се къса.
    de: Es tut mir in der Seele weh.
    fr: Ça me fend le cœur.
    it: Mi piange il cuore.
    pt: Dói na alma.
    ru: У меня душа болит.
