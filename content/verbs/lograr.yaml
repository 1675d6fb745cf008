infinitive: lograr
rank: 70
publishedAt: 2026-12-14
image: [snow-capped-mountain, trophy]
english: [achieve, achieves, achieved, achieved, achieving]
meanings:
  en: [to achieve, to manage to]
  bg: [постигам, успявам]
  de: [erreichen, schaffen]
  fr: [réussir, parvenir à, obtenir]
  it: [riuscire, ottenere]
  pt: [conseguir, alcançar]
  ru: [добиваться, достигать]
synonyms: [conseguir, alcanzar]
antonyms: [fracasar]
examples:
  - form: present yo
    es: No _logro_ recordar su apellido.
    en: I can’t seem to remember his surname.
    bg: Не успявам да си спомня фамилията му.
    de: Ich kann mich einfach nicht an seinen Nachnamen erinnern.
    fr: Je n’arrive pas à me rappeler son nom de famille.
    it: Non riesco a ricordare il suo cognome.
    pt: Não consigo lembrar o sobrenome dele.
    ru: Я никак не могу вспомнить его фамилию.
  - form: preterite el
    es: La nadadora _logró_ su mejor marca del año.
    en: The swimmer achieved her best time of the year.
    bg: Плувкинята постигна най-доброто си време за годината.
    de: Die Schwimmerin erreichte ihre Jahresbestzeit.
    fr: La nageuse a réalisé son meilleur temps de l’année.
    it: La nuotatrice ha ottenuto il suo miglior tempo dell’anno.
    pt: A nadadora alcançou sua melhor marca do ano.
    ru: Пловчиха добилась своего лучшего результата в году.
  - form: imperfect ellos
    es: Los médicos no _lograban_ bajarle la fiebre.
    en: The doctors couldn’t manage to bring his fever down.
    bg: Лекарите не успяваха да му свалят температурата.
    de: Den Ärzten gelang es nicht, sein Fieber zu senken.
    fr: Les médecins n’arrivaient pas à faire baisser sa fièvre.
    it: I medici non riuscivano ad abbassargli la febbre.
    pt: Os médicos não conseguiam baixar a febre dele.
    ru: Врачам не удавалось сбить ему температуру.
  - form: future tu
    es: Gritando no _lograrás_ nada.
    en: You won’t achieve anything by shouting.
    bg: С викане няма да постигнеш нищо.
    de: Mit Schreien wirst du nichts erreichen.
    fr: Tu n’obtiendras rien en criant.
    it: Urlando non otterrai niente.
    pt: Gritando você não vai conseguir nada.
    ru: Криком ты ничего не добьёшься.
  - form: presentProgressive nosotros
    es: Poco a poco _estamos logrando_ reducir los gastos.
    en: Little by little we are managing to cut our spending.
    bg: Малко по малко успяваме да намалим разходите.
    de: Nach und nach schaffen wir es, die Ausgaben zu senken.
    fr: Petit à petit, nous parvenons à réduire les dépenses.
    it: A poco a poco stiamo riuscendo a ridurre le spese.
    pt: Aos poucos estamos conseguindo reduzir os gastos.
    ru: Понемногу нам удаётся сокращать расходы.
  - form: presentSubjunctive vosotros
    es: Ojalá _logréis_ vender el piso pronto.
    en: I hope you manage to sell the flat soon.
    bg: Дано успеете скоро да продадете апартамента.
    de: Hoffentlich schafft ihr es, die Wohnung bald zu verkaufen.
    fr: J’espère que vous réussirez à vendre l’appartement bientôt.
    it: Spero che riusciate a vendere presto l’appartamento.
    pt: Tomara que vocês consigam vender o apartamento logo.
    ru: Надеюсь, вам скоро удастся продать квартиру.
phrases:
  - es: lograr un objetivo
    en: to achieve a goal
    bg: постигам цел
    de: ein Ziel erreichen
    fr: atteindre un objectif
    it: raggiungere un obiettivo
    pt: alcançar um objetivo
    ru: достигать цели
  - es: lograr un acuerdo
    en: to reach an agreement
    bg: постигам споразумение
    de: eine Einigung erzielen
    fr: parvenir à un accord
    it: raggiungere un accordo
    pt: chegar a um acordo
    ru: достигать соглашения
