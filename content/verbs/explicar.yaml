infinitive: explicar
rank: 48
publishedAt: 2026-12-14
image: [woman-teacher, light-bulb]
english: [explain, explains, explained, explained, explaining]
meanings:
  en: [to explain]
  bg: [обяснявам]
  de: [erklären]
  fr: [expliquer]
  it: [spiegare]
  pt: [explicar]
  ru: [объяснять]
reflexive: explicarse
synonyms: [aclarar, exponer]
examples:
  - form: present tu
    es: ¿Me _explicas_ cómo funciona la lavadora?
    en: Can you explain to me how the washing machine works?
    bg: Ще ми обясниш ли как работи пералнята?
    de: Erklärst du mir, wie die Waschmaschine funktioniert?
    fr: Tu m’expliques comment marche le lave-linge ?
    it: Mi spieghi come funziona la lavatrice?
    pt: Você me explica como funciona a máquina de lavar?
    ru: Объяснишь мне, как работает стиральная машина?
  - form: preterite yo
    es: Ya le _expliqué_ el problema al casero.
    en: I already explained the problem to the landlord.
    bg: Вече обясних проблема на хазяина.
    de: Ich habe dem Vermieter das Problem schon erklärt.
    fr: J’ai déjà expliqué le problème au propriétaire.
    it: Ho già spiegato il problema al padrone di casa.
    pt: Já expliquei o problema ao proprietário.
    ru: Я уже объяснил проблему хозяину квартиры.
  - form: imperfect el
    es: Nuestra profesora de química _explicaba_ muy bien.
    en: Our chemistry teacher used to explain things very well.
    bg: Учителката ни по химия обясняваше много добре.
    de: Unsere Chemielehrerin erklärte sehr gut.
    fr: Notre professeure de chimie expliquait très bien.
    it: La nostra professoressa di chimica spiegava molto bene.
    pt: Nossa professora de química explicava muito bem.
    ru: Наша учительница химии очень хорошо объясняла.
  - form: future ellos
    es: En recepción te _explicarán_ cómo llegar.
    en: At reception they’ll explain to you how to get there.
    bg: На рецепцията ще ти обяснят как да стигнеш.
    de: An der Rezeption werden sie dir den Weg erklären.
    fr: À la réception, ils t’expliqueront comment y aller.
    it: Alla reception ti spiegheranno come arrivarci.
    pt: Na recepção vão te explicar como chegar.
    ru: На стойке регистрации тебе объяснят, как добраться.
  - form: presentProgressive nosotros
    es: Le _estamos explicando_ las reglas del juego a Pablo.
    en: We’re explaining the rules of the game to Pablo.
    bg: Обясняваме правилата на играта на Пабло.
    de: Wir erklären Pablo gerade die Spielregeln.
    fr: Nous sommes en train d’expliquer les règles du jeu à Pablo.
    it: Stiamo spiegando le regole del gioco a Pablo.
    pt: Estamos explicando as regras do jogo ao Pablo.
    ru: Мы объясняем Пабло правила игры.
  - form: presentSubjunctive vosotros
    es: No me voy hasta que me _expliquéis_ esto.
    en: I’m not leaving until you all explain this to me.
    bg: Няма да си тръгна, докато не ми обясните това.
    de: Ich gehe nicht, bis ihr mir das erklärt.
    fr: Je ne pars pas avant que vous m’expliquiez ça.
    it: Non me ne vado finché non mi spiegate questa cosa.
    pt: Não vou embora até que vocês me expliquem isso.
    ru: Я не уйду, пока вы мне это не объясните.
phrases:
  - es: explicar con pelos y señales
    en: to explain in minute detail
    bg: обяснявам от игла до конец
    de: haarklein erklären
    fr: expliquer dans les moindres détails
    it: spiegare per filo e per segno
    pt: explicar tim-tim por tim-tim
    ru: объяснять во всех подробностях
  - es: Eso lo explica todo.
    en: That explains everything.
    bg: Това обяснява всичко.
    de: Das erklärt alles.
    fr: Ça explique tout.
    it: Questo spiega tutto.
    pt: Isso explica tudo.
    ru: Это всё объясняет.
