infinitive: mirar
rank: 60
publishedAt: 2026-12-14
image: [eyes mirrored, window]
english: [look, looks, looked, looked, looking]
meanings:
  en: [to look, to watch]
  bg: [гледам]
  de: [schauen, ansehen]
  fr: [regarder]
  it: [guardare]
  pt: [olhar]
  ru: [смотреть]
reflexive: mirarse
synonyms: [observar, contemplar]
examples:
  - form: present tu
    es: ¿Por qué me _miras_ con esa cara?
    en: Why are you looking at me like that?
    bg: Защо ме гледаш така?
    de: Warum siehst du mich so an?
    fr: Pourquoi tu me regardes comme ça ?
    it: Perché mi guardi con quella faccia?
    pt: Por que você me olha com essa cara?
    ru: Почему ты так на меня смотришь?
  - form: preterite el
    es: Andrés _miró_ el reloj y echó a correr.
    en: Andrés looked at his watch and started running.
    bg: Андрес погледна часовника и хукна.
    de: Andrés sah auf die Uhr und rannte los.
    fr: Andrés a regardé sa montre et s’est mis à courir.
    it: Andrés ha guardato l’orologio e si è messo a correre.
    pt: Andrés olhou o relógio e saiu correndo.
    ru: Андрес посмотрел на часы и бросился бежать.
  - form: imperfect nosotros
    es: Por las noches _mirábamos_ las estrellas desde el patio.
    en: At night we used to look at the stars from the courtyard.
    bg: Нощем гледахме звездите от двора.
    de: Nachts betrachteten wir vom Hof aus die Sterne.
    fr: La nuit, nous regardions les étoiles depuis la cour.
    it: Di notte guardavamo le stelle dal cortile.
    pt: À noite, ficávamos no pátio olhando as estrelas.
    ru: По ночам мы смотрели со двора на звёзды.
  - form: future yo
    es: Luego _miraré_ los horarios del tren.
    en: I’ll look at the train times later.
    bg: После ще погледна разписанието на влака.
    de: Ich werde später nach den Zugzeiten schauen.
    fr: Je regarderai les horaires du train plus tard.
    it: Più tardi guarderò gli orari del treno.
    pt: Depois vou olhar os horários do trem.
    ru: Я потом посмотрю расписание поездов.
  - form: presentProgressive ellos
    es: Baja la voz, que todos nos _están mirando_.
    en: Keep your voice down, everyone’s looking at us.
    bg: Говори по-тихо, че всички ни гледат.
    de: Sprich leiser, alle schauen uns an.
    fr: Baisse la voix, tout le monde nous regarde.
    it: Abbassa la voce, ci stanno guardando tutti.
    pt: Fale mais baixo, que todos estão olhando para nós.
    ru: Говори тише, на нас все смотрят.
  - form: presentSubjunctive vosotros
    es: Es importante que _miréis_ antes de cruzar.
    en: It’s important that you all look before crossing.
    bg: Важно е да се оглеждате, преди да пресечете.
    de: Es ist wichtig, dass ihr schaut, bevor ihr über die Straße geht.
    fr: Il est important que vous regardiez avant de traverser.
    it: È importante che guardiate prima di attraversare.
    pt: É importante que vocês olhem antes de atravessar.
    ru: Важно, чтобы вы смотрели по сторонам, прежде чем переходить дорогу.
phrases:
  - es: mirar de reojo
    en: to look out of the corner of one’s eye
    bg: гледам с крайчеца на окото
    de: aus dem Augenwinkel ansehen
    fr: regarder du coin de l’œil
    it: guardare con la coda dell’occhio
    pt: olhar de soslaio
    ru: смотреть искоса
  - es: ¡Mira quién habla!
    en: Look who’s talking!
    bg: Виж ти кой го казва!
    de: Das sagt der Richtige!
    fr: Tu peux parler !
    it: Senti chi parla!
    pt: Olha quem fala!
    ru: Кто бы говорил!
