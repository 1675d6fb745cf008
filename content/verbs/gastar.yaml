infinitive: gastar
rank: 466
publishedAt: 2026-12-14
image: [money-with-wings, shopping-bags]
english: [spend, spends, spent, spent, spending]
meanings:
  en: [to spend (money), to use up]
  bg: [харча, изразходвам]
  de: [ausgeben, verbrauchen]
  fr: [dépenser, consommer]
  it: [spendere, consumare]
  pt: [gastar, consumir]
  ru: [тратить, расходовать]
reflexive: gastarse
synonyms: [consumir]
antonyms: [ahorrar]
examples:
  - form: present el
    es: Esta estufa _gasta_ mucha electricidad.
    en: This heater uses a lot of electricity.
    bg: Тази печка харчи много ток.
    de: Dieser Heizofen verbraucht viel Strom.
    fr: Ce radiateur consomme beaucoup d’électricité.
    it: Questa stufa consuma molta elettricità.
    pt: Este aquecedor gasta muita energia.
    ru: Этот обогреватель расходует много электричества.
  - form: preterite vosotros
    es: ¿Cuánto _gastasteis_ en el viaje a Canarias?
    en: How much did you all spend on the trip to the Canaries?
    bg: Колко похарчихте за пътуването до Канарските острови?
    de: Wie viel habt ihr für die Reise auf die Kanaren ausgegeben?
    fr: Combien avez-vous dépensé pour le voyage aux Canaries ?
    it: Quanto avete speso per il viaggio alle Canarie?
    pt: Quanto vocês gastaram na viagem às Canárias?
    ru: Сколько вы потратили на поездку на Канары?
  - form: negativeImperative tu
    es: _No gastes_ la paga en tonterías.
    en: Don’t spend your pocket money on silly things.
    bg: Не харчи джобните си за глупости.
    de: Gib dein Taschengeld nicht für Unsinn aus.
    fr: Ne dépense pas ton argent de poche en bêtises.
    it: Non spendere la paghetta in sciocchezze.
    pt: Não gaste a mesada com bobagens.
    ru: Не трать карманные деньги на ерунду.
phrases:
  - es: gastar una broma
    en: to play a joke
    bg: правя си шега
    de: einen Streich spielen
    fr: faire une blague
    it: fare uno scherzo
    pt: pregar uma peça
    ru: разыгрывать, подшучивать
