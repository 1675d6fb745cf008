infinitive: insistir
rank: 324
publishedAt: 2026-12-14
image: [bellhop-bell, backhand-index-pointing-down]
english: [insist, insists, insisted, insisted, insisting]
meanings:
  en: [to insist]
  bg: [настоявам]
  de: [beharren, bestehen auf]
  fr: [insister]
  it: [insistere]
  pt: [insistir]
  ru: [настаивать]
synonyms: [persistir, empeñarse]
antonyms: [desistir]
examples:
  - form: present tu
    es: Bueno, si _insistes_, me quedo a cenar.
    en: Well, if you insist, I’ll stay for dinner.
    bg: Добре, щом настояваш, ще остана за вечеря.
    de: Na gut, wenn du darauf bestehst, bleibe ich zum Abendessen.
    fr: Bon, si tu insistes, je reste dîner.
    it: Va bene, se insisti, resto a cena.
    pt: Bom, se você insiste, eu fico para jantar.
    ru: Ладно, раз ты настаиваешь, я останусь на ужин.
  - form: preterite el
    es: Mi cuñado _insistió_ en pagar la cuenta.
    en: My brother-in-law insisted on paying the bill.
    bg: Зет ми настоя да плати сметката.
    de: Mein Schwager bestand darauf, die Rechnung zu bezahlen.
    fr: Mon beau-frère a insisté pour payer l’addition.
    it: Mio cognato ha insistito per pagare il conto.
    pt: Meu cunhado insistiu em pagar a conta.
    ru: Мой зять настоял на том, чтобы оплатить счёт.
  - form: negativeImperative vosotros
    es: _No insistáis_, hoy no hay más chocolate.
    en: Don’t keep asking, there’s no more chocolate today.
    bg: Не настоявайте, днес няма повече шоколад.
    de: Hört auf zu drängeln, heute gibt es keine Schokolade mehr.
    fr: N’insistez pas, il n’y aura plus de chocolat aujourd’hui.
    it: Non insistete, per oggi basta cioccolato.
    pt: Não insistam, hoje não tem mais chocolate.
    ru: Не упрашивайте, сегодня шоколада больше не будет.
phrases:
  - es: insistir una y otra vez
    en: to insist again and again
    bg: настоявам отново и отново
    de: immer wieder darauf bestehen
    fr: insister encore et encore
    it: insistere più e più volte
    pt: insistir repetidas vezes
    ru: настаивать снова и снова
