infinitive: comprar
rank: 108
publishedAt: 2026-12-14
image: [shopping-cart, credit-card]
english: [buy, buys, bought, bought, buying]
meanings:
  en: [to buy]
  bg: [купувам]
  de: [kaufen]
  fr: [acheter]
  it: [comprare]
  pt: [comprar]
  ru: [покупать]
reflexive: comprarse
synonyms: [adquirir]
antonyms: [vender]
examples:
  - form: present nosotros
    es: _Compramos_ siempre la fruta en el mismo puesto.
    en: We always buy our fruit from the same stall.
    bg: Винаги купуваме плодове от една и съща сергия.
    de: Wir kaufen das Obst immer am selben Stand.
    fr: Nous achetons toujours les fruits au même étal.
    it: Compriamo sempre la frutta allo stesso banco.
    pt: Sempre compramos frutas na mesma banca.
    ru: Мы всегда покупаем фрукты в одном и том же ларьке.
  - form: preterite tu
    es: ¿Dónde _compraste_ esas botas tan bonitas?
    en: Where did you buy those lovely boots?
    bg: Откъде купи тези хубави ботуши?
    de: Wo hast du diese schönen Stiefel gekauft?
    fr: Où as-tu acheté ces jolies bottes ?
    it: Dove hai comprato quegli stivali così belli?
    pt: Onde você comprou essas botas tão bonitas?
    ru: Где ты купила такие красивые сапоги?
  - form: imperative tu
    es: _Compra_ huevos si pasas por el supermercado.
    en: Buy some eggs if you go past the supermarket.
    bg: Купи яйца, ако минаваш покрай супермаркета.
    de: Kauf Eier, wenn du am Supermarkt vorbeikommst.
    fr: Achète des œufs si tu passes au supermarché.
    it: Compra le uova se passi dal supermercato.
    pt: Compre ovos se passar pelo supermercado.
    ru: Купи яиц, если будешь проходить мимо супермаркета.
phrases:
  - es: comprar a plazos
    en: to buy in instalments
    bg: купувам на изплащане
    de: auf Raten kaufen
    fr: acheter à crédit
    it: comprare a rate
    pt: comprar a prazo
    ru: покупать в рассрочку
