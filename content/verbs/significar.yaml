infinitive: significar
rank: 100
publishedAt: 2026-12-14
image: [open-book, heavy-equals-sign]
english: [mean, means, meant, meant, meaning]
englishSubject: it
omitTenses: [presentProgressive, imperfectProgressive]
meanings:
  en: [to mean, to signify]
  bg: [означавам, знача]
  de: [bedeuten]
  fr: [signifier, vouloir dire]
  it: [significare, voler dire]
  pt: [significar]
  ru: [значить, означать]
synonyms: [implicar, suponer]
examples:
  - form: present el
    es: ¿Qué _significa_ esta señal de tráfico?
    en: What does this road sign mean?
    bg: Какво означава този пътен знак?
    de: Was bedeutet dieses Verkehrsschild?
    fr: Que signifie ce panneau de signalisation ?
    it: Che cosa significa questo segnale stradale?
    pt: O que significa esta placa de trânsito?
    ru: Что означает этот дорожный знак?
  - form: preterite ellos
    es: Tus palabras _significaron_ mucho para mí.
    en: Your words meant a lot to me.
    bg: Думите ти означаваха много за мен.
    de: Deine Worte haben mir viel bedeutet.
    fr: Tes paroles ont beaucoup compté pour moi.
    it: Le tue parole hanno significato molto per me.
    pt: Suas palavras significaram muito para mim.
    ru: Твои слова много значили для меня.
  - form: imperfect tu
    es: Tú lo _significabas_ todo para ella.
    en: You meant everything to her.
    bg: Ти означаваше всичко за нея.
    de: Du hast ihr alles bedeutet.
    fr: Tu étais tout pour elle.
    it: Tu significavi tutto per lei.
    pt: Você significava tudo para ela.
    ru: Ты был для неё всем.
  - form: future el
    es: El nuevo horario _significará_ madrugar más.
    en: The new timetable will mean getting up earlier.
    bg: Новото разписание ще означава по-ранно ставане.
    de: Der neue Zeitplan wird früheres Aufstehen bedeuten.
    fr: Avec le nouvel horaire, il faudra se lever plus tôt.
    it: Il nuovo orario significherà alzarsi prima.
    pt: O novo horário vai significar acordar mais cedo.
    ru: Новое расписание будет означать более ранний подъём.
  - form: presentSubjunctive el
    es: No creo que ese sueño _signifique_ nada.
    en: I don’t think that dream means anything.
    bg: Не мисля, че този сън означава нещо.
    de: Ich glaube nicht, dass dieser Traum etwas bedeutet.
    fr: Je ne crois pas que ce rêve signifie quoi que ce soit.
    it: Non credo che quel sogno significhi qualcosa.
    pt: Não acho que esse sonho signifique alguma coisa.
    ru: Не думаю, что этот сон что-то значит.
phrases:
  - es: significar mucho para alguien
    en: to mean a lot to someone
    bg: означавам много за някого
    de: jemandem viel bedeuten
    fr: compter beaucoup pour quelqu’un
    it: significare molto per qualcuno
    pt: significar muito para alguém
    ru: много значить для кого-то
  - es: eso no significa que
    en: that doesn’t mean that
    bg: това не значи, че
    de: das heißt nicht, dass
    fr: cela ne veut pas dire que
    it: ciò non significa che
    pt: isso não significa que
    ru: это не значит, что
