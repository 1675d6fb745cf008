infinitive: cubrir
rank: 250
publishedAt: 2026-12-14
image: [snow-capped-mountain, cloud-with-snow]
english: [cover, covers, covered, covered, covering]
meanings:
  en: [to cover]
  bg: [покривам]
  de: [bedecken, abdecken]
  fr: [couvrir, recouvrir]
  it: [coprire]
  pt: [cobrir]
  ru: [покрывать, накрывать]
reflexive: cubrirse
synonyms: [tapar]
antonyms: [descubrir, destapar]
examples:
  - form: present el
    es: La garantía no _cubre_ los golpes.
    en: The warranty doesn’t cover impact damage.
    bg: Гаранцията не покрива щети от удар.
    de: Die Garantie deckt keine Stoßschäden ab.
    fr: La garantie ne couvre pas les chocs.
    it: La garanzia non copre gli urti.
    pt: A garantia não cobre danos por impacto.
    ru: Гарантия не покрывает повреждения от ударов.
  - form: preterite nosotros
    es: Ayer _cubrimos_ los muebles antes de pintar.
    en: Yesterday we covered the furniture before painting.
    bg: Вчера покрихме мебелите, преди да боядисваме.
    de: Gestern haben wir vor dem Streichen die Möbel abgedeckt.
    fr: Hier, nous avons couvert les meubles avant de peindre.
    it: Ieri abbiamo coperto i mobili prima di imbiancare.
    pt: Ontem cobrimos os móveis antes de pintar.
    ru: Вчера перед покраской мы накрыли мебель.
  - form: presentPerfect el
    es: La nieve _ha cubierto_ todo el valle.
    en: Snow has covered the whole valley.
    bg: Снегът е покрил цялата долина.
    de: Der Schnee hat das ganze Tal bedeckt.
    fr: La neige a recouvert toute la vallée.
    it: La neve ha coperto tutta la valle.
    pt: A neve cobriu o vale inteiro.
    ru: Снег покрыл всю долину.
phrases:
  - es: cubrir gastos
    en: to cover costs
    bg: покривам разходите
    de: die Kosten decken
    fr: couvrir les frais
    it: coprire le spese
    pt: cobrir as despesas
    ru: покрывать расходы
