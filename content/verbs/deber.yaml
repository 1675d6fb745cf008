infinitive: deber
rank: 12
publishedAt: 2026-12-14
image: [clipboard, red-exclamation-mark]
english: [have to, has to, had to, had to, having to]
englishByTense: { present: must, conditional: should, conditionalPerfect: should have }
omitTenses: [presentProgressive, imperfectProgressive]
note:
  en: Deber + infinitive expresses obligation, and deber de + infinitive expresses probability. With a noun, deber means “to owe”.
  bg: Deber + инфинитив изразява задължение, а deber de + инфинитив изразява вероятност. Със съществително deber означава „дължа“.
  de: Deber + Infinitiv drückt eine Pflicht aus, deber de + Infinitiv eine Vermutung. Mit einem Substantiv bedeutet deber „schulden“.
  fr: Deber + infinitif exprime l’obligation, et deber de + infinitif la probabilité. Suivi d’un nom, deber signifie « devoir quelque chose ».
  it: Deber + infinito esprime obbligo, deber de + infinito esprime probabilità. Con un sostantivo, deber significa «essere debitore di».
  pt: Deber + infinitivo expressa obrigação, e deber de + infinitivo expressa probabilidade. Com um substantivo, deber significa “dever algo”.
  ru: Deber + инфинитив выражает обязанность, а deber de + инфинитив выражает предположение. С существительным deber означает «быть должным что-либо».
meanings:
  en: [to have to, to owe]
  bg: [длъжен съм, трябва да, дължа]
  de: [müssen, sollen, schulden]
  fr: [devoir]
  it: [dovere]
  pt: [dever]
  ru: [быть должным, быть обязанным]
examples:
  - form: present nosotros
    es: _Debemos_ entregar las llaves antes de las doce.
    en: We must hand in the keys before twelve.
    bg: Трябва да предадем ключовете преди дванайсет.
    de: Wir müssen die Schlüssel vor zwölf abgeben.
    fr: Nous devons rendre les clés avant midi.
    it: Dobbiamo consegnare le chiavi prima delle dodici.
    pt: Devemos entregar as chaves antes do meio-dia.
    ru: Мы должны сдать ключи до двенадцати.
  - form: preterite tu
    es: _Debiste_ avisarme antes de salir.
    en: You should have told me before you left.
    bg: Трябваше да ме предупредиш, преди да излезеш.
    de: Du hättest mir Bescheid sagen sollen, bevor du losgegangen bist.
    fr: Tu aurais dû me prévenir avant de partir.
    it: Avresti dovuto avvisarmi prima di uscire.
    pt: Você devia ter me avisado antes de sair.
    ru: Ты должен был предупредить меня перед уходом.
  - form: imperfect yo
    es: Le _debía_ veinte euros a mi hermano.
    en: I owed my brother twenty euros.
    bg: Дължах двайсет евро на брат си.
    de: Ich schuldete meinem Bruder zwanzig Euro.
    fr: Je devais vingt euros à mon frère.
    it: Dovevo venti euro a mio fratello.
    pt: Eu devia vinte euros ao meu irmão.
    ru: Я был должен брату двадцать евро.
  - form: future ellos
    es: Los pasajeros _deberán_ mostrar el billete al subir.
    en: Passengers will have to show their tickets on boarding.
    bg: Пътниците ще трябва да покажат билета си при качване.
    de: Die Fahrgäste werden beim Einsteigen ihre Fahrkarte zeigen müssen.
    fr: Les passagers devront présenter leur billet en montant.
    it: I passeggeri dovranno mostrare il biglietto alla salita.
    pt: Os passageiros deverão mostrar a passagem ao embarcar.
    ru: Пассажиры должны будут предъявить билет при посадке.
  - form: presentSubjunctive el
    es: No creo que Marta _deba_ pagar la multa.
    en: I don’t think Marta should pay the fine.
    bg: Не мисля, че Марта трябва да плати глобата.
    de: Ich finde nicht, dass Marta die Strafe zahlen sollte.
    fr: Je ne pense pas que Marta doive payer l’amende.
    it: Non credo che Marta debba pagare la multa.
    pt: Não acho que a Marta deva pagar a multa.
    ru: Не думаю, что Марта должна платить штраф.
  - form: conditional vosotros
    es: _Deberíais_ descansar un poco antes del viaje.
    en: You should all get some rest before the journey.
    bg: Би трябвало да си починете малко преди пътуването.
    de: Ihr solltet euch vor der Reise etwas ausruhen.
    fr: Vous devriez vous reposer un peu avant le voyage.
    it: Dovreste riposare un po’ prima del viaggio.
    pt: Vocês deveriam descansar um pouco antes da viagem.
    ru: Вам стоило бы немного отдохнуть перед поездкой.
phrases:
  - es: deber un favor
    en: to owe a favour
    bg: дължа услуга
    de: einen Gefallen schulden
    fr: devoir un service
    it: dovere un favore
    pt: dever um favor
    ru: быть в долгу за услугу
  - es: como debe ser
    en: as it should be
    bg: както си му е редът
    de: wie es sich gehört
    fr: comme il se doit
    it: come si deve
    pt: como deve ser
    ru: как положено
