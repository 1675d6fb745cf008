infinitive: olvidarse
rank: 197
publishedAt: 2026-12-14
image: [man-facepalming, birthday-cake]
english: [forget, forgets, forgot, forgotten, forgetting]
meanings:
  en: [to forget]
  bg: [забравям]
  de: [vergessen]
  fr: [oublier]
  it: [dimenticarsi, scordarsi]
  pt: [esquecer-se]
  ru: [забывать]
synonyms: [olvidar]
antonyms: [acordarse, recordar]
examples:
  - form: present el
    es: Javier siempre _se olvida_ de mi cumpleaños.
    en: Javier always forgets my birthday.
    bg: Хавиер винаги забравя рождения ми ден.
    de: Javier vergisst immer meinen Geburtstag.
    fr: Javier oublie toujours mon anniversaire.
    it: Javier si dimentica sempre del mio compleanno.
    pt: O Javier sempre se esquece do meu aniversário.
    ru: Хавьер всегда забывает про мой день рождения.
  - form: preterite yo
    es: _Me olvidé_ de sacar el pollo del congelador.
    en: I forgot to take the chicken out of the freezer.
    bg: Забравих да извадя пилето от фризера.
    de: Ich habe vergessen, das Hähnchen aus dem Gefrierfach zu nehmen.
    fr: J’ai oublié de sortir le poulet du congélateur.
    it: Mi sono dimenticato di togliere il pollo dal congelatore.
    pt: Eu me esqueci de tirar o frango do congelador.
    ru: Я забыл достать курицу из морозилки.
  - form: negativeImperative vosotros
    es: _No os olvidéis_ de regar los geranios.
    en: Don’t forget to water the geraniums.
    bg: Не забравяйте да полеете мушкатото.
    de: Vergesst nicht, die Geranien zu gießen.
    fr: N’oubliez pas d’arroser les géraniums.
    it: Non dimenticatevi di annaffiare i gerani.
    pt: Não se esqueçam de regar os gerânios.
    ru: Не забудьте полить герань.
phrases:
  - es: olvidarse por completo
    en: to forget completely
    bg: напълно забравям
    de: völlig vergessen
    fr: oublier complètement
    it: dimenticarsi del tutto
    pt: esquecer-se completamente
    ru: напрочь забыть
