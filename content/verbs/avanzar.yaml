infinitive: avanzar
rank: 322
publishedAt: 2026-12-14
image: [chess-pawn, right-arrow]
english: [move forward, moves forward, moved forward, moved forward, moving forward]
meanings:
  en: [to move forward, to make progress]
  bg: [напредвам, придвижвам се]
  de: [vorankommen, vorrücken]
  fr: [avancer, progresser]
  it: [avanzare, progredire]
  pt: [avançar, progredir]
  ru: [продвигаться, идти вперёд]
synonyms: [progresar, adelantar]
antonyms: [retroceder]
examples:
  - form: present el
    es: Esta cola no _avanza_ nada.
    en: This queue isn’t moving at all.
    bg: Тази опашка изобщо не върви.
    de: In dieser Schlange geht es überhaupt nicht voran.
    fr: Cette file n’avance pas du tout.
    it: Questa fila non avanza per niente.
    pt: Esta fila não anda nada.
    ru: Эта очередь совсем не движется.
  - form: preterite yo
    es: Ayer _avancé_ bastante con el informe.
    en: I made good progress on the report yesterday.
    bg: Вчера напреднах доста с доклада.
    de: Gestern bin ich mit dem Bericht gut vorangekommen.
    fr: Hier, j’ai bien avancé sur le rapport.
    it: Ieri sono andato parecchio avanti con la relazione.
    pt: Ontem avancei bastante no relatório.
    ru: Вчера я неплохо продвинулся с отчётом.
  - form: imperative ellos
    es: Señores, _avancen_ hacia el fondo del autobús.
    en: Ladies and gentlemen, move down to the back of the bus.
    bg: Дами и господа, придвижете се към задната част на автобуса.
    de: Meine Herrschaften, rücken Sie im Bus nach hinten durch.
    fr: Messieurs dames, avancez vers le fond du bus.
    it: Signori, avanzate verso il fondo dell’autobus.
    pt: Senhores, avancem para o fundo do ônibus.
    ru: Уважаемые пассажиры, проходите в конец автобуса.
phrases:
  - es: avanzar a pasos agigantados
    en: to advance in leaps and bounds
    bg: напредвам с гигантски крачки
    de: mit Riesenschritten vorankommen
    fr: avancer à pas de géant
    it: fare passi da gigante
    pt: avançar a passos largos
    ru: идти вперёд семимильными шагами
