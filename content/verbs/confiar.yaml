infinitive: confiar
rank: 232
publishedAt: 2026-12-14
image: [handshake, blue-heart]
english: [trust, trusts, trusted, trusted, trusting]
meanings:
  en: [to trust, to entrust]
  bg: [доверявам се, поверявам]
  de: [vertrauen, anvertrauen]
  fr: [faire confiance, confier]
  it: [fidarsi, affidare]
  pt: [confiar]
  ru: [доверять, вверять]
reflexive: confiarse
synonyms: [fiarse]
antonyms: [desconfiar]
examples:
  - form: present yo
    es: _Confío_ plenamente en mi dentista.
    en: I trust my dentist completely.
    bg: Имам пълно доверие на зъболекаря си.
    de: Ich vertraue meinem Zahnarzt voll und ganz.
    fr: Je fais entièrement confiance à mon dentiste.
    it: Mi fido pienamente del mio dentista.
    pt: Confio plenamente no meu dentista.
    ru: Я полностью доверяю своему стоматологу.
  - form: preterite ellos
    es: Los dueños me _confiaron_ las llaves de la tienda.
    en: The owners entrusted me with the keys to the shop.
    bg: Собствениците ми повериха ключовете от магазина.
    de: Die Besitzer vertrauten mir die Ladenschlüssel an.
    fr: Les propriétaires m’ont confié les clés du magasin.
    it: I proprietari mi hanno affidato le chiavi del negozio.
    pt: Os donos me confiaram as chaves da loja.
    ru: Хозяева доверили мне ключи от магазина.
  - form: presentSubjunctive tu
    es: Solo te pido que _confíes_ en mí.
    en: All I ask is that you trust me.
    bg: Моля те само да ми се довериш.
    de: Ich bitte dich nur, mir zu vertrauen.
    fr: Je te demande seulement de me faire confiance.
    it: Ti chiedo solo di fidarti di me.
    pt: Só peço que você confie em mim.
    ru: Я прошу тебя только довериться мне.
phrases:
  - es: confiar a ciegas
    en: to trust blindly
    bg: доверявам се сляпо
    de: blind vertrauen
    fr: faire une confiance aveugle
    it: fidarsi ciecamente
    pt: confiar cegamente
    ru: слепо доверять
