infinitive: probarse
rank: 273
publishedAt: 2026-12-14
image: [dress, mirror]
english: [try on, tries on, tried on, tried on, trying on]
meanings:
  en: [to try on]
  bg: [пробвам (дреха), меря (дреха)]
  de: [anprobieren]
  fr: [essayer (un vêtement)]
  it: [provarsi (un vestito)]
  pt: [experimentar (roupa), provar (roupa)]
  ru: [примерять]
examples:
  - form: present tu
    es: ¿Por qué no _te pruebas_ la chaqueta verde?
    en: Why don’t you try on the green jacket?
    bg: Защо не пробваш зеленото яке?
    de: Warum probierst du nicht die grüne Jacke an?
    fr: Pourquoi tu n’essaies pas la veste verte ?
    it: Perché non ti provi la giacca verde?
    pt: Por que você não experimenta a jaqueta verde?
    ru: Почему бы тебе не примерить зелёную куртку?
  - form: preterite yo
    es: _Me probé_ cinco vaqueros y no compré ninguno.
    en: I tried on five pairs of jeans and didn’t buy any.
    bg: Пробвах пет чифта дънки и не купих нито едни.
    de: Ich habe fünf Jeans anprobiert und keine gekauft.
    fr: J’ai essayé cinq jeans et je n’en ai acheté aucun.
    it: Mi sono provato cinque paia di jeans e non ne ho comprato nessuno.
    pt: Experimentei cinco calças jeans e não comprei nenhuma.
    ru: Я примерил пять пар джинсов и ни одной не купил.
  - form: presentProgressive el
    es: La novia _se está probando_ el vestido.
    en: The bride is trying on her dress.
    bg: Булката пробва роклята.
    de: Die Braut probiert gerade das Kleid an.
    fr: La mariée est en train d’essayer sa robe.
    it: La sposa si sta provando l’abito.
    pt: A noiva está provando o vestido.
    ru: Невеста примеряет платье.
phrases:
  - es: ¿Me lo puedo probar?
    en: Can I try it on?
    bg: Може ли да го пробвам?
    de: Kann ich das anprobieren?
    fr: Je peux l’essayer ?
    it: Posso provarlo?
    pt: Posso experimentar?
    ru: Можно это примерить?
