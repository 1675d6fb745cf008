infinitive: comentar
rank: 237
publishedAt: 2026-12-14
image: [speech-balloon, rolled-up-newspaper]
english: [comment, comments, commented, commented, commenting]
meanings:
  en: [to comment on, to discuss, to mention]
  bg: [коментирам, обсъждам, споменавам]
  de: [kommentieren, besprechen, erwähnen]
  fr: [commenter, parler de]
  it: [commentare, accennare]
  pt: [comentar]
  ru: [комментировать, обсуждать, рассказывать]
synonyms: [mencionar, contar]
examples:
  - form: present nosotros
    es: Los lunes _comentamos_ el partido en la oficina.
    en: On Mondays we discuss the match at the office.
    bg: Всеки понеделник обсъждаме мача в офиса.
    de: Montags sprechen wir im Büro über das Spiel.
    fr: Le lundi, nous commentons le match au bureau.
    it: Il lunedì commentiamo la partita in ufficio.
    pt: Às segundas comentamos o jogo no escritório.
    ru: По понедельникам мы обсуждаем матч в офисе.
  - form: preterite el
    es: Raúl me _comentó_ que buscabas piso.
    en: Raúl mentioned to me that you were looking for a flat.
    bg: Раул ми спомена, че търсиш апартамент.
    de: Raúl hat mir erzählt, dass du eine Wohnung suchst.
    fr: Raúl m’a dit que tu cherchais un appartement.
    it: Raúl mi ha accennato che cercavi casa.
    pt: Raúl comentou comigo que você estava procurando apartamento.
    ru: Рауль сказал мне, что ты ищешь квартиру.
  - form: negativeImperative vosotros
    es: _No comentéis_ esto con nadie todavía.
    en: Don’t discuss this with anyone yet.
    bg: Засега не обсъждайте това с никого.
    de: Sprecht noch mit niemandem darüber.
    fr: N’en parlez encore à personne.
    it: Non parlatene ancora con nessuno.
    pt: Não comentem isso com ninguém ainda.
    ru: Пока ни с кем это не обсуждайте.
phrases:
  - es: se comenta que
    en: word has it that
    bg: говори се, че
    de: man erzählt sich, dass
    fr: on raconte que
    it: si dice che
    pt: comenta-se que
    ru: поговаривают, что
