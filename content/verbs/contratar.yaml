infinitive: contratar
rank: 402
publishedAt: 2026-12-14
image: [office-worker, handshake]
english: [hire, hires, hired, hired, hiring]
meanings:
  en: [to hire, to sign up for (a service)]
  bg: [наемам, договарям (услуга)]
  de: [einstellen (Personal), (einen Vertrag) abschließen]
  fr: [embaucher, souscrire (un contrat)]
  it: [assumere (personale), stipulare (un contratto)]
  pt: [contratar]
  ru: [нанимать, оформлять (услугу)]
synonyms: [emplear]
antonyms: [despedir]
examples:
  - form: present ellos
    es: Los hoteles _contratan_ más personal en verano.
    en: Hotels hire more staff in summer.
    bg: Хотелите наемат повече персонал през лятото.
    de: Hotels stellen im Sommer mehr Personal ein.
    fr: Les hôtels embauchent plus de personnel en été.
    it: Gli alberghi assumono più personale in estate.
    pt: Os hotéis contratam mais funcionários no verão.
    ru: Летом гостиницы нанимают больше персонала.
  - form: preterite el
    es: La empresa me _contrató_ después de las prácticas.
    en: The company hired me after my work placement.
    bg: Фирмата ме нае след стажа.
    de: Die Firma hat mich nach dem Praktikum eingestellt.
    fr: L’entreprise m’a embauché après mon stage.
    it: L’azienda mi ha assunto dopo il tirocinio.
    pt: A empresa me contratou depois do estágio.
    ru: Компания взяла меня на работу после стажировки.
  - form: nearFuture nosotros
    es: _Vamos a contratar_ a un fotógrafo para el bautizo.
    en: We’re going to hire a photographer for the christening.
    bg: Ще наемем фотограф за кръщенето.
    de: Wir werden für die Taufe einen Fotografen engagieren.
    fr: Nous allons engager un photographe pour le baptême.
    it: Ingaggeremo un fotografo per il battesimo.
    pt: Vamos contratar um fotógrafo para o batizado.
    ru: Мы собираемся нанять фотографа на крестины.
phrases:
  - es: contratar un seguro
    en: to take out insurance
    bg: сключвам застраховка
    de: eine Versicherung abschließen
    fr: souscrire une assurance
    it: stipulare un’assicurazione
    pt: contratar um seguro
    ru: оформлять страховку
