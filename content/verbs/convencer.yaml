infinitive: convencer
rank: 392
publishedAt: 2026-12-14
image: [head-shaking-vertically, speech-balloon]
english: [convince, convinces, convinced, convinced, convincing]
meanings:
  en: [to convince, to persuade]
  bg: [убеждавам]
  de: [überzeugen, überreden]
  fr: [convaincre]
  it: [convincere]
  pt: [convencer]
  ru: [убеждать, уговаривать]
reflexive: convencerse
synonyms: [persuadir]
antonyms: [disuadir]
examples:
  - form: present el
    es: Ese color no me _convence_ para el salón.
    en: I’m not convinced by that colour for the living room.
    bg: Този цвят не ми се струва подходящ за хола.
    de: Diese Farbe überzeugt mich fürs Wohnzimmer nicht.
    fr: Cette couleur ne me convainc pas pour le salon.
    it: Quel colore non mi convince per il soggiorno.
    pt: Essa cor não me convence para a sala.
    ru: Этот цвет для гостиной мне не очень нравится.
  - form: preterite vosotros
    es: ¿Cómo _convencisteis_ a vuestros padres?
    en: How did you persuade your parents?
    bg: Как убедихте родителите си?
    de: Wie habt ihr eure Eltern überzeugt?
    fr: Comment avez-vous convaincu vos parents ?
    it: Come avete convinto i vostri genitori?
    pt: Como vocês convenceram seus pais?
    ru: Как вы уговорили родителей?
  - form: presentPerfect tu
    es: Vale, me _has convencido_, voy contigo.
    en: All right, you’ve convinced me; I’m coming with you.
    bg: Добре, убеди ме, идвам с теб.
    de: Na gut, du hast mich überzeugt, ich komme mit.
    fr: D’accord, tu m’as convaincu, je viens avec toi.
    it: Va bene, mi hai convinto, vengo con te.
    pt: Está bem, você me convenceu, vou com você.
    ru: Ладно, ты меня убедил, я иду с тобой.
phrases:
  - es: dejarse convencer
    en: to let oneself be persuaded
    bg: оставям се да ме убедят
    de: sich überreden lassen
    fr: se laisser convaincre
    it: lasciarsi convincere
    pt: deixar-se convencer
    ru: поддаться на уговоры
