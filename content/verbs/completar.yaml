infinitive: completar
rank: 455
publishedAt: 2027-02-22
image: [puzzle-piece, hundred-points]
english: [complete, completes, completed, completed, completing]
meanings:
  en: [to complete, to fill in]
  bg: [завършвам, допълвам, попълвам]
  de: [vervollständigen, abschließen, ausfüllen]
  fr: [compléter, achever]
  it: [completare]
  pt: [completar, preencher]
  ru: [завершать, дополнять, заполнять]
synonyms: [terminar, rellenar]
examples:
  - form: present yo
    es: Con este cromo _completo_ la colección.
    en: With this sticker I complete the collection.
    bg: С този стикер завършвам колекцията.
    de: Mit diesem Sammelbild mache ich die Sammlung komplett.
    fr: Avec cette vignette, je complète ma collection.
    it: Con questa figurina completo la collezione.
    pt: Com esta figurinha, completo a coleção.
    ru: С этой наклейкой я соберу всю коллекцию.
  - form: preterite ellos
    es: Solo doce corredores _completaron_ la carrera.
    en: Only twelve runners completed the race.
    bg: Само дванайсет бегачи завършиха състезанието.
    de: Nur zwölf Läufer beendeten das Rennen.
    fr: Seuls douze coureurs ont terminé la course.
    it: Solo dodici corridori hanno completato la gara.
    pt: Só doze corredores completaram a corrida.
    ru: Только двенадцать бегунов дошли до финиша.
  - form: imperative tu
    es: _Completa_ las frases con el verbo adecuado.
    en: Complete the sentences with the right verb.
    bg: Допълни изреченията с подходящия глагол.
    de: Ergänze die Sätze mit dem passenden Verb.
    fr: Complète les phrases avec le verbe qui convient.
    it: Completa le frasi con il verbo adatto.
    pt: Complete as frases com o verbo adequado.
    ru: Дополни предложения подходящим глаголом.
phrases:
  - es: completar un formulario
    en: to fill in a form
    bg: попълвам формуляр
    de: ein Formular ausfüllen
    fr: remplir un formulaire
    it: compilare un modulo
    pt: preencher um formulário
    ru: заполнить анкету
