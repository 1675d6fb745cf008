infinitive: informar
rank: 122
publishedAt: 2026-12-14
image: [information, newspaper]
english: [inform, informs, informed, informed, informing]
meanings:
  en: [to inform, to report]
  bg: [информирам, съобщавам]
  de: [informieren, berichten]
  fr: [informer]
  it: [informare]
  pt: [informar]
  ru: [информировать, сообщать]
reflexive: informarse
synonyms: [avisar, comunicar]
examples:
  - form: present nosotros
    es: Les _informamos_ de que el museo va a cerrar.
    en: We would like to inform you that the museum is about to close.
    bg: Уведомяваме ви, че музеят скоро ще затвори.
    de: Wir informieren Sie, dass das Museum gleich schließt.
    fr: Nous vous informons que le musée va fermer.
    it: Vi informiamo che il museo sta per chiudere.
    pt: Informamos que o museu vai fechar.
    ru: Сообщаем вам, что музей закрывается.
  - form: preterite el
    es: Nadie me _informó_ del cambio de horario.
    en: Nobody informed me of the timetable change.
    bg: Никой не ме уведоми за промяната в графика.
    de: Niemand hat mich über die Änderung des Zeitplans informiert.
    fr: Personne ne m’a informé du changement d’horaire.
    it: Nessuno mi ha informato del cambio di orario.
    pt: Ninguém me informou da mudança de horário.
    ru: Никто не сообщил мне об изменении расписания.
  - form: future ellos
    es: Los médicos _informarán_ a la familia esta tarde.
    en: The doctors will inform the family this afternoon.
    bg: Лекарите ще информират семейството днес следобед.
    de: Die Ärzte werden die Familie heute Nachmittag informieren.
    fr: Les médecins informeront la famille cet après-midi.
    it: I medici informeranno la famiglia oggi pomeriggio.
    pt: Os médicos informarão a família hoje à tarde.
    ru: Врачи проинформируют семью сегодня днём.
phrases:
  - es: informar por escrito
    en: to inform in writing
    bg: уведомявам писмено
    de: schriftlich informieren
    fr: informer par écrit
    it: informare per iscritto
    pt: informar por escrito
    ru: уведомить в письменном виде
