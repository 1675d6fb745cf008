infinitive: suspender
rank: 522
publishedAt: 2026-12-14
image: [memo, cross-mark]
english: [fail, fails, failed, failed, failing]
meanings:
  en: [to fail (an exam), to call off, to suspend]
  bg: [не издържам (изпит), отменям, преустановявам]
  de: [durchfallen (Prüfung), absagen, aussetzen]
  fr: [échouer (à un examen), annuler, suspendre]
  it: [essere bocciato, sospendere]
  pt: [ser reprovado, suspender]
  ru: [проваливать (экзамен), отменять, приостанавливать]
synonyms: [cancelar, interrumpir]
antonyms: [aprobar, reanudar]
examples:
  - form: present tu
    es: Si _suspendes_, puedes repetir el examen en junio.
    en: If you fail, you can resit the exam in June.
    bg: Ако те скъсат, можеш да се явиш пак през юни.
    de: Wenn du durchfällst, kannst du die Prüfung im Juni wiederholen.
    fr: Si tu échoues, tu peux repasser l’examen en juin.
    it: Se vieni bocciato, puoi ripetere l’esame a giugno.
    pt: Se você for reprovado, pode refazer a prova em junho.
    ru: Если не сдашь, сможешь пересдать экзамен в июне.
  - form: preterite yo
    es: _Suspendí_ dos veces el examen de conducir.
    en: I failed my driving test twice.
    bg: Два пъти ме скъсаха на шофьорския изпит.
    de: Ich bin zweimal durch die Fahrprüfung gefallen.
    fr: J’ai raté deux fois le permis de conduire.
    it: Sono stato bocciato due volte all’esame di guida.
    pt: Fui reprovado duas vezes no exame de direção.
    ru: Я дважды провалил экзамен по вождению.
  - form: presentPerfect ellos
    es: _Han suspendido_ el partido por la nieve.
    en: They’ve called off the match because of the snow.
    bg: Отмениха мача заради снега.
    de: Sie haben das Spiel wegen des Schnees abgesagt.
    fr: Ils ont annulé le match à cause de la neige.
    it: Hanno sospeso la partita per la neve.
    pt: Suspenderam o jogo por causa da neve.
    ru: Матч отменили из-за снега.
phrases:
  - es: suspender una asignatura
    en: to fail a subject
    bg: късат ме по предмет
    de: in einem Fach durchfallen
    fr: échouer dans une matière
    it: essere bocciato in una materia
    pt: ser reprovado em uma matéria
    ru: не сдать предмет
