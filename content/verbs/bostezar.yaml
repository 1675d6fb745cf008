infinitive: bostezar
rank: 605
publishedAt: 2026-12-14
image: [yawning-face, hot-beverage]
english: [yawn, yawns, yawned, yawned, yawning]
meanings:
  en: [to yawn]
  bg: [прозявам се]
  de: [gähnen]
  fr: [bâiller]
  it: [sbadigliare]
  pt: [bocejar]
  ru: [зевать]
examples:
  - form: present yo
    es: Si te veo bostezar, _bostezo_ yo también.
    en: If I see you yawn, I yawn too.
    bg: Като те видя да се прозяваш, и аз се прозявам.
    de: Wenn ich dich gähnen sehe, gähne ich auch.
    fr: Si je te vois bâiller, je bâille aussi.
    it: Se ti vedo sbadigliare, sbadiglio anch’io.
    pt: Se vejo você bocejar, eu bocejo também.
    ru: Когда я вижу, как ты зеваешь, я тоже зеваю.
  - form: preterite el
    es: El león _bostezó_ y volvió a tumbarse.
    en: The lion yawned and lay down again.
    bg: Лъвът се прозя и отново легна.
    de: Der Löwe gähnte und legte sich wieder hin.
    fr: Le lion a bâillé et s’est recouché.
    it: Il leone ha sbadigliato e si è sdraiato di nuovo.
    pt: O leão bocejou e voltou a se deitar.
    ru: Лев зевнул и снова улёгся.
  - form: presentProgressive vosotros
    es: A la cama, que ya _estáis bostezando_.
    en: Off to bed, you’re all yawning already.
    bg: Хайде в леглото, че вече се прозявате.
    de: Ab ins Bett, ihr gähnt ja schon.
    fr: Au lit, vous bâillez déjà.
    it: A letto, che state già sbadigliando.
    pt: Para a cama, que vocês já estão bocejando.
    ru: Пора в кровать, вы уже зеваете.
phrases:
  - es: bostezar de aburrimiento
    en: to yawn with boredom
    bg: прозявам се от скука
    de: vor Langeweile gähnen
    fr: bâiller d’ennui
    it: sbadigliare dalla noia
    pt: bocejar de tédio
    ru: зевать от скуки
