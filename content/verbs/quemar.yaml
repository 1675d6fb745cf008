infinitive: quemar
rank: 481
publishedAt: 2027-03-08
image: [fire, wood]
english: [burn, burns, burnt, burnt, burning]
meanings:
  en: [to burn, to be very hot]
  bg: [горя, изгарям, паря]
  de: [verbrennen, sehr heiß sein]
  fr: [brûler]
  it: [bruciare, scottare]
  pt: [queimar]
  ru: [жечь, сжигать, обжигать]
reflexive: quemarse
synonyms: [incendiar, abrasar]
examples:
  - form: present el
    es: A mediodía, la arena _quema_ muchísimo.
    en: At midday, the sand is burning hot.
    bg: По обед пясъкът пари ужасно.
    de: Mittags ist der Sand glühend heiß.
    fr: À midi, le sable est brûlant.
    it: A mezzogiorno la sabbia scotta tantissimo.
    pt: Ao meio-dia, a areia queima demais.
    ru: В полдень песок сильно обжигает.
  - form: preterite ellos
    es: _Quemaron_ las ramas secas en una hoguera.
    en: They burnt the dry branches on a bonfire.
    bg: Изгориха сухите клони в голям огън.
    de: Sie verbrannten die trockenen Äste in einem Feuer.
    fr: Ils ont brûlé les branches sèches dans un grand feu.
    it: Hanno bruciato i rami secchi in un falò.
    pt: Eles queimaram os galhos secos em uma fogueira.
    ru: Они сожгли сухие ветки на костре.
  - form: presentPerfect tu
    es: ¡Otra vez _has quemado_ las tostadas!
    en: You have burnt the toast again!
    bg: Пак си изгорил филийките!
    de: Du hast den Toast schon wieder anbrennen lassen!
    fr: Tu as encore brûlé les tartines !
    it: Hai bruciato di nuovo il pane tostato!
    pt: Você queimou as torradas de novo!
    ru: Ты опять сжёг тосты!
phrases:
  - es: quemar calorías
    en: to burn calories
    bg: горя калории
    de: Kalorien verbrennen
    fr: brûler des calories
    it: bruciare calorie
    pt: queimar calorias
    ru: сжигать калории
