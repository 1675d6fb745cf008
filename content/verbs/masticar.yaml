infinitive: masticar
rank: 503
publishedAt: 2027-03-29
image: [tooth, carrot]
english: [chew, chews, chewed, chewed, chewing]
meanings:
  en: [to chew]
  bg: [дъвча]
  de: [kauen]
  fr: [mâcher]
  it: [masticare]
  pt: [mastigar]
  ru: [жевать]
synonyms: [mascar]
examples:
  - form: present el
    es: La vaca _mastica_ la hierba sin prisa.
    en: The cow chews the grass unhurriedly.
    bg: Кравата дъвче тревата, без да бърза.
    de: Die Kuh kaut gemächlich das Gras.
    fr: La vache mâche l’herbe sans se presser.
    it: La mucca mastica l’erba senza fretta.
    pt: A vaca mastiga o capim sem pressa.
    ru: Корова не спеша жуёт траву.
  - form: preterite yo
    es: _Mastiqué_ un caramelo y me rompí una muela.
    en: I chewed a sweet and broke a tooth.
    bg: Сдъвках един бонбон и си счупих зъб.
    de: Ich habe ein Bonbon gekaut und mir einen Backenzahn abgebrochen.
    fr: J’ai croqué un bonbon et je me suis cassé une dent.
    it: Ho masticato una caramella e mi sono rotto un dente.
    pt: Mastiguei uma bala e quebrei um dente.
    ru: Я разгрыз леденец и сломал зуб.
  - form: negativeImperative tu
    es: _No mastiques_ con la boca abierta.
    en: Don’t chew with your mouth open.
    bg: Не дъвчи с отворена уста.
    de: Kau nicht mit offenem Mund.
    fr: Ne mâche pas la bouche ouverte.
    it: Non masticare con la bocca aperta.
    pt: Não mastigue de boca aberta.
    ru: Не жуй с открытым ртом.
phrases:
  - es: masticar chicle
    en: to chew gum
    bg: дъвча дъвка
    de: Kaugummi kauen
    fr: mâcher du chewing-gum
    it: masticare una gomma
    pt: mascar chiclete
    ru: жевать жвачку
