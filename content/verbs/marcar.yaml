infinitive: marcar
rank: 276
publishedAt: 2026-12-14
image: [check-box-with-check, crayon]
english: [mark, marks, marked, marked, marking]
meanings:
  en: [to mark, to score, to dial]
  bg: [отбелязвам, набирам (номер)]
  de: [markieren, (ein Tor) schießen, (eine Nummer) wählen]
  fr: [marquer, composer (un numéro)]
  it: [segnare, comporre (un numero)]
  pt: [marcar, discar]
  ru: [отмечать, забивать (гол), набирать (номер)]
synonyms: [señalar, indicar]
examples:
  - form: present yo
    es: _Marco_ los cumpleaños en rojo en el calendario.
    en: I mark birthdays in red on the calendar.
    bg: Отбелязвам рождените дни с червено в календара.
    de: Ich markiere die Geburtstage im Kalender rot.
    fr: Je marque les anniversaires en rouge sur le calendrier.
    it: Segno i compleanni in rosso sul calendario.
    pt: Marco os aniversários em vermelho no calendário.
    ru: Я отмечаю дни рождения в календаре красным.
  - form: preterite el
    es: La capitana _marcó_ dos goles en la segunda parte.
    en: The captain scored two goals in the second half.
    bg: Капитанката отбеляза два гола през второто полувреме.
    de: Die Kapitänin schoss in der zweiten Halbzeit zwei Tore.
    fr: La capitaine a marqué deux buts en seconde période.
    it: La capitana ha segnato due gol nel secondo tempo.
    pt: A capitã marcou dois gols no segundo tempo.
    ru: Капитан команды забила два гола во втором тайме.
  - form: imperative el
    es: Para hablar con recepción, _marque_ el nueve.
    en: To speak to reception, dial nine.
    bg: За връзка с рецепцията наберете девет.
    de: Für die Rezeption wählen Sie die Neun.
    fr: Pour joindre la réception, composez le neuf.
    it: Per parlare con la reception, componga il nove.
    pt: Para falar com a recepção, disque nove.
    ru: Чтобы связаться с администратором, наберите девять.
phrases:
  - es: marcar la diferencia
    en: to make the difference
    bg: имам решаващо значение
    de: den Unterschied machen
    fr: faire la différence
    it: fare la differenza
    pt: fazer a diferença
    ru: играть решающую роль
