infinitive: apreciar
rank: 431
publishedAt: 2027-02-08
image: [smiling-face-with-smiling-eyes, gem-stone]
english: [appreciate, appreciates, appreciated, appreciated, appreciating]
meanings:
  en: [to appreciate, to be fond of, to notice]
  bg: [ценя, уважавам, забелязвам]
  de: [schätzen, wahrnehmen]
  fr: [apprécier, estimer, percevoir]
  it: [apprezzare, stimare, notare]
  pt: [apreciar, estimar, perceber]
  ru: [ценить, уважать, замечать]
synonyms: [valorar, estimar]
antonyms: [despreciar]
examples:
  - form: present nosotros
    es: Aquí todos _apreciamos_ tu sinceridad.
    en: We all appreciate your honesty here.
    bg: Тук всички ценим искреността ти.
    de: Wir alle hier schätzen deine Ehrlichkeit.
    fr: Ici, nous apprécions tous ta sincérité.
    it: Qui apprezziamo tutti la tua sincerità.
    pt: Aqui todos nós apreciamos sua sinceridade.
    ru: Мы все здесь ценим твою искренность.
  - form: preterite el
    es: La doctora no _apreció_ ninguna fractura en la radiografía.
    en: The doctor didn’t see any fracture on the X-ray.
    bg: Лекарката не забеляза счупване на рентгеновата снимка.
    de: Die Ärztin konnte auf dem Röntgenbild keinen Bruch erkennen.
    fr: Le médecin n’a décelé aucune fracture sur la radio.
    it: La dottoressa non ha rilevato fratture nella radiografia.
    pt: A médica não notou nenhuma fratura na radiografia.
    ru: Врач не увидела на снимке перелома.
  - form: imperfect yo
    es: De joven no _apreciaba_ la tranquilidad del campo.
    en: When I was young I didn’t appreciate the peace of the countryside.
    bg: На младини не ценях спокойствието на село.
    de: Als ich jung war, schätzte ich die Ruhe auf dem Land nicht.
    fr: Jeune, je n’appréciais pas le calme de la campagne.
    it: Da giovane non apprezzavo la tranquillità della campagna.
    pt: Quando jovem, eu não apreciava a tranquilidade do campo.
    ru: В молодости я не ценил деревенский покой.
phrases:
  - es: apreciar a simple vista
    en: to see with the naked eye
    bg: виждам с просто око
    de: mit bloßem Auge erkennen
    fr: voir à l’œil nu
    it: notare a occhio nudo
    pt: perceber a olho nu
    ru: видеть невооружённым глазом
