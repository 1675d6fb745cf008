infinitive: charlar
rank: 562
publishedAt: 2026-12-14
image: [speech-balloon, teapot]
english: [chat, chats, chatted, chatted, chatting]
meanings:
  en: [to chat]
  bg: [бъбря, приказвам си]
  de: [plaudern, sich unterhalten]
  fr: [bavarder, discuter]
  it: [chiacchierare]
  pt: [conversar, bater papo]
  ru: [болтать, беседовать]
synonyms: [conversar, hablar]
examples:
  - form: present ellos
    es: Las vecinas _charlan_ a la puerta de casa.
    en: The neighbours chat outside their front doors.
    bg: Съседките си бъбрят пред вратата.
    de: Die Nachbarinnen plaudern vor der Haustür.
    fr: Les voisines bavardent sur le pas de la porte.
    it: Le vicine chiacchierano sulla porta di casa.
    pt: As vizinhas conversam na porta de casa.
    ru: Соседки болтают у дверей дома.
  - form: preterite yo
    es: _Charlé_ un rato con el taxista.
    en: I chatted with the taxi driver for a while.
    bg: Побъбрих си малко с таксиметровия шофьор.
    de: Ich habe eine Weile mit dem Taxifahrer geplaudert.
    fr: J’ai bavardé un moment avec le chauffeur de taxi.
    it: Ho chiacchierato un po’ con il tassista.
    pt: Conversei um pouco com o taxista.
    ru: Я немного поболтал с таксистом.
  - form: imperfect nosotros
    es: Mientras _charlábamos_, se enfrió la sopa.
    en: While we were chatting, the soup went cold.
    bg: Докато си приказвахме, супата изстина.
    de: Während wir plauderten, wurde die Suppe kalt.
    fr: Pendant que nous bavardions, la soupe a refroidi.
    it: Mentre chiacchieravamo, la minestra si è raffreddata.
    pt: Enquanto conversávamos, a sopa esfriou.
    ru: Пока мы болтали, суп остыл.
phrases:
  - es: charlar de todo un poco
    en: to chat about this and that
    bg: бъбря за това-онова
    de: über dies und das plaudern
    fr: parler de tout et de rien
    it: chiacchierare del più e del meno
    pt: conversar sobre tudo um pouco
    ru: болтать о том о сём
