infinitive: desayunar
rank: 168
publishedAt: 2026-12-14
image: [croissant, hot-beverage]
english: [have breakfast, has breakfast, had breakfast, had breakfast, having breakfast]
meanings:
  en: [to have breakfast]
  bg: [закусвам]
  de: [frühstücken]
  fr: [prendre le petit-déjeuner]
  it: [fare colazione]
  pt: [tomar café da manhã]
  ru: [завтракать]
examples:
  - form: present yo
    es: _Desayuno_ tostadas con tomate y aceite.
    en: I have toast with tomato and olive oil for breakfast.
    bg: Закусвам препечени филийки с домат и зехтин.
    de: Ich frühstücke Toast mit Tomate und Olivenöl.
    fr: Au petit-déjeuner, je prends des tartines à la tomate et à l’huile d’olive.
    it: Faccio colazione con pane tostato, pomodoro e olio.
    pt: No café da manhã, como torradas com tomate e azeite.
    ru: Я завтракаю тостами с помидором и оливковым маслом.
  - form: preterite nosotros
    es: Ayer _desayunamos_ churros cerca de la estación.
    en: Yesterday we had churros for breakfast near the station.
    bg: Вчера закусихме чурос близо до гарата.
    de: Gestern haben wir in der Nähe des Bahnhofs Churros gefrühstückt.
    fr: Hier, nous avons pris des churros au petit-déjeuner près de la gare.
    it: Ieri abbiamo fatto colazione con i churros vicino alla stazione.
    pt: Ontem comemos churros no café da manhã perto da estação.
    ru: Вчера мы позавтракали чуррос недалеко от вокзала.
  - form: presentPerfect tu
    es: ¿_Has desayunado_ o te preparo algo?
    en: Have you had breakfast, or shall I make you something?
    bg: Закусил ли си, или да ти приготвя нещо?
    de: Hast du gefrühstückt, oder soll ich dir etwas machen?
    fr: Tu as pris ton petit-déjeuner ou je te prépare quelque chose ?
    it: Hai fatto colazione o ti preparo qualcosa?
    pt: Você já tomou café ou quer que eu prepare alguma coisa?
    ru: Ты позавтракал или тебе что-нибудь приготовить?
phrases:
  - es: desayunar fuerte
    en: to have a big breakfast
    bg: закусвам обилно
    de: ausgiebig frühstücken
    fr: prendre un petit-déjeuner copieux
    it: fare una colazione abbondante
    pt: tomar um café da manhã reforçado
    ru: плотно завтракать
