infinitive: fijarse
rank: 368
publishedAt: 2026-12-14
image: [face-with-monocle, lady-beetle]
english: [notice, notices, noticed, noticed, noticing]
meanings:
  en: [to notice, to pay attention]
  bg: [забелязвам, обръщам внимание]
  de: [bemerken, achten auf]
  fr: [remarquer, faire attention]
  it: [notare, fare attenzione]
  pt: [notar, reparar em, prestar atenção]
  ru: [замечать, обращать внимание]
synonyms: [notar, observar, reparar]
examples:
  - form: present el
    es: Mi jefa _se fija_ en todos los detalles.
    en: My boss notices every detail.
    bg: Шефката ми обръща внимание на всяка подробност.
    de: Meine Chefin achtet auf jedes Detail.
    fr: Ma chef fait attention à tous les détails.
    it: La mia capa nota ogni dettaglio.
    pt: Minha chefe repara em todos os detalhes.
    ru: Моя начальница обращает внимание на каждую мелочь.
  - form: preterite yo
    es: No _me fijé_ en la matrícula del coche.
    en: I didn’t notice the car’s number plate.
    bg: Не обърнах внимание на номера на колата.
    de: Ich habe nicht auf das Kennzeichen des Autos geachtet.
    fr: Je n’ai pas fait attention à la plaque de la voiture.
    it: Non ho fatto caso alla targa dell’auto.
    pt: Não reparei na placa do carro.
    ru: Я не обратил внимания на номер машины.
  - form: presentPerfect tu
    es: ¿_Te has fijado_ en el anillo de Carmen?
    en: Have you noticed Carmen’s ring?
    bg: Забеляза ли пръстена на Кармен?
    de: Hast du Carmens Ring bemerkt?
    fr: Tu as remarqué la bague de Carmen ?
    it: Hai notato l’anello di Carmen?
    pt: Você reparou no anel da Carmen?
    ru: Ты заметила кольцо Кармен?
phrases:
  - es: fíjate bien
    en: look carefully
    bg: гледай внимателно
    de: schau genau hin
    fr: regarde bien
    it: guarda bene
    pt: preste bem atenção
    ru: смотри внимательно
