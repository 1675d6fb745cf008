infinitive: abandonar
rank: 208
publishedAt: 2026-12-14
image: [derelict-house, footprints]
english: [abandon, abandons, abandoned, abandoned, abandoning]
meanings:
  en: [to abandon, to leave, to give up]
  bg: [изоставям, напускам]
  de: [verlassen, aufgeben]
  fr: [abandonner, quitter]
  it: [abbandonare, lasciare]
  pt: [abandonar, deixar]
  ru: [покидать, бросать]
synonyms: [dejar, renunciar]
examples:
  - form: present ellos
    es: Muchos jóvenes _abandonan_ el campo por falta de trabajo.
    en: Many young people leave the countryside for lack of work.
    bg: Много млади хора напускат селата поради липса на работа.
    de: Viele junge Leute ziehen vom Land weg, weil Arbeit fehlt.
    fr: Beaucoup de jeunes quittent la campagne faute de travail.
    it: Molti giovani abbandonano la campagna per mancanza di lavoro.
    pt: Muitos jovens abandonam o campo por falta de trabalho.
    ru: Многие молодые люди покидают деревню из-за отсутствия работы.
  - form: preterite el
    es: El ciclista _abandonó_ la carrera tras la caída.
    en: The cyclist abandoned the race after the fall.
    bg: Колоездачът се отказа от състезанието след падането.
    de: Der Radfahrer gab das Rennen nach dem Sturz auf.
    fr: Le cycliste a abandonné la course après sa chute.
    it: Il ciclista ha abbandonato la gara dopo la caduta.
    pt: O ciclista abandonou a corrida após a queda.
    ru: После падения велосипедист сошёл с дистанции.
  - form: conditional yo
    es: Jamás _abandonaría_ a mi perro.
    en: I would never abandon my dog.
    bg: Никога не бих изоставил кучето си.
    de: Ich würde meinen Hund niemals aussetzen.
    fr: Jamais je n’abandonnerais mon chien.
    it: Non abbandonerei mai il mio cane.
    pt: Eu jamais abandonaria meu cachorro.
    ru: Я бы никогда не бросил свою собаку.
phrases:
  - es: abandonar los estudios
    en: to drop out of education
    bg: прекъсвам образованието си
    de: die Ausbildung abbrechen
    fr: abandonner ses études
    it: abbandonare gli studi
    pt: abandonar os estudos
    ru: бросать учёбу
