infinitive: hervir
rank: 336
publishedAt: 2026-12-14
image: [pot-of-food, hot-springs]
english: [boil, boils, boiled, boiled, boiling]
meanings:
  en: [to boil]
  bg: [кипя, вря, варя]
  de: [kochen (Flüssigkeit), sieden]
  fr: [bouillir, faire bouillir]
  it: [bollire]
  pt: [ferver]
  ru: [кипеть, кипятить, варить]
synonyms: [cocer]
examples:
  - form: present el
    es: Cuando el agua _hierve_, echo la pasta.
    en: When the water boils, I put the pasta in.
    bg: Когато водата заври, пускам пастата.
    de: Wenn das Wasser kocht, gebe ich die Nudeln hinein.
    fr: Quand l’eau bout, je mets les pâtes.
    it: Quando l’acqua bolle, butto la pasta.
    pt: Quando a água ferve, eu coloco o macarrão.
    ru: Когда вода закипает, я бросаю макароны.
  - form: preterite yo
    es: _Herví_ unas patatas para la ensaladilla.
    en: I boiled some potatoes for the potato salad.
    bg: Сварих няколко картофа за руската салата.
    de: Ich habe ein paar Kartoffeln für den Kartoffelsalat gekocht.
    fr: J’ai fait bouillir des pommes de terre pour la salade russe.
    it: Ho bollito delle patate per l’insalata russa.
    pt: Cozinhei umas batatas para a salada de maionese.
    ru: Я отварил несколько картофелин для оливье.
  - form: presentProgressive el
    es: Apaga el fuego, que la leche _está hirviendo_.
    en: Turn off the heat, the milk is boiling.
    bg: Изключи котлона, че млякото ври.
    de: Mach den Herd aus, die Milch kocht.
    fr: Éteins le feu, le lait est en train de bouillir.
    it: Spegni il fuoco, che il latte sta bollendo.
    pt: Apague o fogo, que o leite está fervendo.
    ru: Выключи плиту, молоко кипит.
phrases:
  - es: Me hierve la sangre.
    en: It makes my blood boil.
    bg: Кръвта ми кипва.
    de: Ich koche vor Wut.
    fr: Ça me fait bouillir.
    it: Mi ribolle il sangue.
    pt: Meu sangue ferve.
    ru: У меня кровь закипает.
