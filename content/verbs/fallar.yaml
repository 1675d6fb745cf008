infinitive: fallar
rank: 483
publishedAt: 2027-03-15
image: [goal-net, cross-mark]
english: [fail, fails, failed, failed, failing]
meanings:
  en: [to fail, to miss (a target), to let down]
  bg: [провалям се, не улучвам, подвеждам]
  de: [versagen, verfehlen, im Stich lassen]
  fr: [rater, tomber en panne, faire faux bond]
  it: [fallire, sbagliare, deludere]
  pt: [falhar, errar, decepcionar]
  ru: [давать сбой, промахиваться, подводить]
synonyms: [errar, fracasar]
antonyms: [acertar, funcionar]
examples:
  - form: present el
    es: Esta receta de bizcocho nunca _falla_.
    en: This sponge cake recipe never fails.
    bg: Тази рецепта за кекс винаги се получава.
    de: Dieses Kuchenrezept gelingt immer.
    fr: Cette recette de gâteau ne rate jamais.
    it: Questa ricetta del pan di Spagna riesce sempre.
    pt: Esta receita de bolo nunca falha.
    ru: Этот рецепт бисквита никогда не подводит.
  - form: preterite yo
    es: Solo _fallé_ dos preguntas de treinta.
    en: I only got two questions wrong out of thirty.
    bg: Сгреших само два въпроса от трийсет.
    de: Ich habe nur zwei von dreißig Fragen falsch beantwortet.
    fr: Je n’ai raté que deux questions sur trente.
    it: Ho sbagliato solo due domande su trenta.
    pt: Só errei duas perguntas de trinta.
    ru: Я ошибся только в двух вопросах из тридцати.
  - form: presentPerfect ellos
    es: Mis amigos nunca me _han fallado_.
    en: My friends have never let me down.
    bg: Приятелите ми никога не са ме подвеждали.
    de: Meine Freunde haben mich noch nie im Stich gelassen.
    fr: Mes amis ne m’ont jamais laissé tomber.
    it: I miei amici non mi hanno mai deluso.
    pt: Meus amigos nunca me deixaram na mão.
    ru: Друзья меня никогда не подводили.
phrases:
  - es: si no me falla la memoria
    en: if my memory serves me right
    bg: ако не ме лъже паметта
    de: wenn ich mich recht erinnere
    fr: si ma mémoire est bonne
    it: se la memoria non m’inganna
    pt: se não me falha a memória
    ru: если мне не изменяет память
