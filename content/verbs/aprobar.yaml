infinitive: aprobar
rank: 279
publishedAt: 2026-12-14
image: [hundred-points, memo]
english: [pass, passes, passed, passed, passing]
meanings:
  en: [to pass (an exam), to approve]
  bg: [вземам (изпит), одобрявам]
  de: [bestehen (Prüfung), billigen, verabschieden (Gesetz)]
  fr: [réussir (un examen), approuver]
  it: [superare (un esame), approvare]
  pt: [passar (em uma prova), aprovar]
  ru: [успешно сдавать (экзамен), одобрять]
synonyms: [superar, autorizar]
antonyms: [suspender, rechazar]
examples:
  - form: present tu
    es: Si _apruebas_ todo, iremos al parque de atracciones.
    en: If you pass everything, we’ll go to the theme park.
    bg: Ако си вземеш всички изпити, ще отидем в увеселителния парк.
    de: Wenn du alles bestehst, gehen wir in den Freizeitpark.
    fr: Si tu réussis tous tes examens, nous irons au parc d’attractions.
    it: Se superi tutti gli esami, andremo al parco divertimenti.
    pt: Se você passar em tudo, vamos ao parque de diversões.
    ru: Если ты всё сдашь, мы поедем в парк аттракционов.
  - form: preterite el
    es: El Congreso _aprobó_ la ley por amplia mayoría.
    en: Congress passed the law by a large majority.
    bg: Конгресът прие закона с голямо мнозинство.
    de: Der Kongress verabschiedete das Gesetz mit großer Mehrheit.
    fr: Le Congrès a adopté la loi à une large majorité.
    it: Il Congresso ha approvato la legge a larga maggioranza.
    pt: O Congresso aprovou a lei por ampla maioria.
    ru: Конгресс принял закон значительным большинством голосов.
  - form: presentPerfect yo
    es: ¡Por fin _he aprobado_ el examen de conducir!
    en: I’ve finally passed my driving test!
    bg: Най-после взех шофьорския изпит!
    de: Endlich habe ich die Fahrprüfung bestanden!
    fr: J’ai enfin réussi l’examen du permis de conduire !
    it: Finalmente ho superato l’esame di guida!
    pt: Finalmente passei no exame de direção!
    ru: Наконец-то я сдал экзамен по вождению!
phrases:
  - es: aprobar por los pelos
    en: to scrape a pass
    bg: минавам на косъм
    de: mit Ach und Krach bestehen
    fr: réussir de justesse
    it: passare per il rotto della cuffia
    pt: passar raspando
    ru: еле-еле сдать
