infinitive: acordarse
rank: 151
publishedAt: 2026-12-14
image: [thought-balloon, reminder-ribbon]
english: [remember, remembers, remembered, remembered, remembering]
meanings:
  en: [to remember]
  bg: [спомням си, помня, сещам се]
  de: [sich erinnern, an etwas denken]
  fr: [se souvenir, se rappeler]
  it: [ricordarsi]
  pt: [lembrar-se]
  ru: [помнить, вспоминать]
synonyms: [recordar]
antonyms: [olvidarse, olvidar]
examples:
  - form: present tu
    es: ¿_Te acuerdas_ de nuestra primera cita?
    en: Do you remember our first date?
    bg: Помниш ли първата ни среща?
    de: Erinnerst du dich an unser erstes Date?
    fr: Tu te souviens de notre premier rendez-vous ?
    it: Ti ricordi del nostro primo appuntamento?
    pt: Você se lembra do nosso primeiro encontro?
    ru: Ты помнишь наше первое свидание?
  - form: preterite yo
    es: Oí esa canción y _me acordé_ de ti.
    en: I heard that song and thought of you.
    bg: Чух тази песен и се сетих за теб.
    de: Ich habe dieses Lied gehört und an dich gedacht.
    fr: J’ai entendu cette chanson et j’ai pensé à toi.
    it: Ho sentito quella canzone e mi sono ricordato di te.
    pt: Ouvi essa música e me lembrei de você.
    ru: Я услышал эту песню и вспомнил о тебе.
  - form: imperative vosotros
    es: _Acordaos_ de sacar la basura esta noche.
    en: Remember to take the rubbish out tonight, all of you.
    bg: Не забравяйте да изхвърлите боклука довечера.
    de: Denkt daran, heute Abend den Müll rauszubringen.
    fr: Pensez à sortir les poubelles ce soir.
    it: Ricordatevi di portare fuori la spazzatura stasera.
    pt: Lembrem-se de pôr o lixo para fora hoje à noite.
    ru: Не забудьте вечером вынести мусор.
phrases:
  - es: ahora que me acuerdo
    en: now that I think of it
    bg: сега се сещам
    de: da fällt mir ein
    fr: maintenant que j’y pense
    it: ora che ci penso
    pt: agora que me lembrei
    ru: кстати, вспомнил
