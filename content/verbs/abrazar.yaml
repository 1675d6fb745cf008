infinitive: abrazar
rank: 590
publishedAt: 2027-05-24
image: [people-hugging, two-hearts]
english: [hug, hugs, hugged, hugged, hugging]
meanings:
  en: [to hug, to embrace]
  bg: [прегръщам]
  de: [umarmen]
  fr: [serrer dans ses bras, enlacer]
  it: [abbracciare]
  pt: [abraçar]
  ru: [обнимать]
reflexive: abrazarse
synonyms: [estrechar]
examples:
  - form: present tu
    es: Me encanta cuando me _abrazas_ así.
    en: I love it when you hug me like that.
    bg: Обожавам, когато ме прегръщаш така.
    de: Ich liebe es, wenn du mich so umarmst.
    fr: J’adore quand tu me serres comme ça dans tes bras.
    it: Adoro quando mi abbracci così.
    pt: Adoro quando você me abraça assim.
    ru: Обожаю, когда ты меня так обнимаешь.
  - form: preterite yo
    es: _Abracé_ a mi madre nada más bajar del tren.
    en: I hugged my mother as soon as I got off the train.
    bg: Прегърнах майка си веднага щом слязох от влака.
    de: Ich umarmte meine Mutter, kaum dass ich aus dem Zug gestiegen war.
    fr: J’ai serré ma mère dans mes bras dès ma descente du train.
    it: Ho abbracciato mia madre appena sceso dal treno.
    pt: Abracei minha mãe assim que desci do trem.
    ru: Я обнял маму, как только сошёл с поезда.
  - form: imperfect el
    es: El niño _abrazaba_ su peluche mientras dormía.
    en: The boy was hugging his soft toy as he slept.
    bg: Момчето прегръщаше плюшената си играчка, докато спеше.
    de: Der Junge umarmte im Schlaf sein Kuscheltier.
    fr: L’enfant serrait sa peluche dans ses bras en dormant.
    it: Il bambino abbracciava il suo peluche mentre dormiva.
    pt: O menino abraçava seu bichinho de pelúcia enquanto dormia.
    ru: Мальчик обнимал во сне свою мягкую игрушку.
phrases:
  - es: abrazar con fuerza
    en: to hug tightly
    bg: прегръщам силно
    de: fest umarmen
    fr: serrer fort dans ses bras
    it: abbracciare forte
    pt: abraçar com força
    ru: крепко обнимать
