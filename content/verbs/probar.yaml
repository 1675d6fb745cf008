infinitive: probar
rank: 242
publishedAt: 2026-12-14
image: [face-savoring-food, spoon]
english: [try, tries, tried, tried, trying]
meanings:
  en: [to try, to taste, to prove]
  bg: [опитвам, пробвам, доказвам]
  de: [probieren, testen, beweisen]
  fr: [essayer, goûter, prouver]
  it: [provare, assaggiare, dimostrare]
  pt: [provar, experimentar, testar]
  ru: [пробовать, испытывать, доказывать]
reflexive: probarse
synonyms: [degustar, ensayar, demostrar]
examples:
  - form: present el
    es: Esa foto no _prueba_ nada.
    en: That photo doesn’t prove anything.
    bg: Тази снимка не доказва нищо.
    de: Dieses Foto beweist gar nichts.
    fr: Cette photo ne prouve rien.
    it: Quella foto non prova niente.
    pt: Essa foto não prova nada.
    ru: Эта фотография ничего не доказывает.
  - form: preterite yo
    es: _Probé_ tres llaves y ninguna abría.
    en: I tried three keys and none of them worked.
    bg: Пробвах три ключа и нито един не отключваше.
    de: Ich habe drei Schlüssel probiert, und keiner passte.
    fr: J’ai essayé trois clés et aucune n’ouvrait.
    it: Ho provato tre chiavi e nessuna apriva.
    pt: Testei três chaves e nenhuma abria.
    ru: Я попробовал три ключа, и ни один не подошёл.
  - form: presentPerfect vosotros
    es: ¿_Habéis probado_ las croquetas de mi madre?
    en: Have you all tried my mother’s croquettes?
    bg: Опитвали ли сте крокетите на майка ми?
    de: Habt ihr die Kroketten meiner Mutter schon probiert?
    fr: Vous avez goûté les croquettes de ma mère ?
    it: Avete assaggiato le crocchette di mia madre?
    pt: Vocês já provaram os croquetes da minha mãe?
    ru: Вы пробовали крокеты моей мамы?
phrases:
  - es: probar suerte
    en: to try one’s luck
    bg: опитвам късмета си
    de: sein Glück versuchen
    fr: tenter sa chance
    it: tentare la fortuna
    pt: tentar a sorte
    ru: попытать счастья
  - es: no probar bocado
    en: not to eat a thing
    bg: не слагам залък в уста
    de: keinen Bissen anrühren
    fr: ne rien avaler
    it: non toccare cibo
    pt: não tocar na comida
    ru: не съесть ни крошки
