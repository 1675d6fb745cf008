infinitive: indicar
rank: 115
publishedAt: 2026-12-14
image: [backhand-index-pointing-up, round-pushpin]
english: [indicate, indicates, indicated, indicated, indicating]
meanings:
  en: [to indicate, to point out]
  bg: [посочвам, показвам]
  de: [anzeigen, angeben, hinweisen]
  fr: [indiquer]
  it: [indicare]
  pt: [indicar]
  ru: [указывать, показывать]
synonyms: [señalar, mostrar]
examples:
  - form: present ellos
    es: Las flechas amarillas _indican_ el camino a Santiago.
    en: The yellow arrows show the way to Santiago.
    bg: Жълтите стрелки показват пътя към Сантяго.
    de: Die gelben Pfeile weisen den Weg nach Santiago.
    fr: Les flèches jaunes indiquent le chemin de Saint-Jacques.
    it: Le frecce gialle indicano la strada per Santiago.
    pt: As setas amarelas indicam o caminho para Santiago.
    ru: Жёлтые стрелки указывают путь в Сантьяго.
  - form: preterite yo
    es: Le _indiqué_ al taxista dónde tenía que girar.
    en: I showed the taxi driver where he had to turn.
    bg: Посочих на таксиметровия шофьор къде да завие.
    de: Ich zeigte dem Taxifahrer, wo er abbiegen musste.
    fr: J’ai indiqué au chauffeur de taxi où il devait tourner.
    it: Ho indicato al tassista dove doveva girare.
    pt: Indiquei ao taxista onde ele tinha que virar.
    ru: Я показал таксисту, где нужно повернуть.
  - form: imperative el
    es: _Indique_ aquí su fecha de nacimiento.
    en: State your date of birth here.
    bg: Посочете тук датата си на раждане.
    de: Geben Sie hier Ihr Geburtsdatum an.
    fr: Indiquez ici votre date de naissance.
    it: Indichi qui la sua data di nascita.
    pt: Indique aqui sua data de nascimento.
    ru: Укажите здесь дату своего рождения.
phrases:
  - es: todo indica que
    en: everything suggests that
    bg: всичко сочи, че
    de: alles deutet darauf hin, dass
    fr: tout indique que
    it: tutto fa pensare che
    pt: tudo indica que
    ru: всё указывает на то, что
