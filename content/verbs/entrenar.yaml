infinitive: entrenar
rank: 497
publishedAt: 2027-03-22
image: [person-lifting-weights, stopwatch]
english: [train, trains, trained, trained, training]
meanings:
  en: [to train, to coach]
  bg: [тренирам]
  de: [trainieren]
  fr: [entraîner, s’entraîner]
  it: [allenare, allenarsi]
  pt: [treinar]
  ru: [тренировать, тренироваться]
reflexive: entrenarse
synonyms: [ejercitar, adiestrar]
examples:
  - form: present vosotros
    es: ¿Cuántos días _entrenáis_ a la semana?
    en: How many days a week do you all train?
    bg: Колко дни в седмицата тренирате?
    de: An wie vielen Tagen in der Woche trainiert ihr?
    fr: Vous vous entraînez combien de jours par semaine ?
    it: Quanti giorni alla settimana vi allenate?
    pt: Quantos dias por semana vocês treinam?
    ru: Сколько дней в неделю вы тренируетесь?
  - form: preterite el
    es: Mi tía _entrenó_ al equipo juvenil cinco temporadas.
    en: My aunt coached the youth team for five seasons.
    bg: Леля ми беше треньорка на юношеския отбор пет сезона.
    de: Meine Tante trainierte die Jugendmannschaft fünf Spielzeiten lang.
    fr: Ma tante a entraîné l’équipe junior pendant cinq saisons.
    it: Mia zia ha allenato la squadra giovanile per cinque stagioni.
    pt: Minha tia treinou o time juvenil por cinco temporadas.
    ru: Моя тётя пять сезонов тренировала юношескую команду.
  - form: presentProgressive yo
    es: _Estoy entrenando_ para mi primer maratón.
    en: I’m training for my first marathon.
    bg: Тренирам за първия си маратон.
    de: Ich trainiere gerade für meinen ersten Marathon.
    fr: Je m’entraîne pour mon premier marathon.
    it: Mi sto allenando per la mia prima maratona.
    pt: Estou treinando para minha primeira maratona.
    ru: Я тренируюсь перед своим первым марафоном.
phrases:
  - es: entrenar la memoria
    en: to train one’s memory
    bg: тренирам паметта си
    de: das Gedächtnis trainieren
    fr: entraîner sa mémoire
    it: allenare la memoria
    pt: treinar a memória
    ru: тренировать память
