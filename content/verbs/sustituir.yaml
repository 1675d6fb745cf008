infinitive: sustituir
rank: 512
publishedAt: 2026-12-14
image: [clockwise-vertical-arrows, battery]
english: [replace, replaces, replaced, replaced, replacing]
meanings:
  en: [to replace, to stand in for]
  bg: [заменям, замествам]
  de: [ersetzen, vertreten]
  fr: [remplacer]
  it: [sostituire]
  pt: [substituir]
  ru: [заменять, замещать]
synonyms: [reemplazar, cambiar]
examples:
  - form: present yo
    es: En esta receta _sustituyo_ el azúcar por miel.
    en: In this recipe I replace the sugar with honey.
    bg: В тази рецепта заменям захарта с мед.
    de: In diesem Rezept ersetze ich den Zucker durch Honig.
    fr: Dans cette recette, je remplace le sucre par du miel.
    it: In questa ricetta sostituisco lo zucchero con il miele.
    pt: Nesta receita substituo o açúcar por mel.
    ru: В этом рецепте я заменяю сахар мёдом.
  - form: preterite el
    es: El euro _sustituyó_ a la peseta.
    en: The euro replaced the peseta.
    bg: Еврото замени песетата.
    de: Der Euro ersetzte die Peseta.
    fr: L’euro a remplacé la peseta.
    it: L’euro ha sostituito la peseta.
    pt: O euro substituiu a peseta.
    ru: Евро заменил песету.
  - form: future tu
    es: Tú me _sustituirás_ durante las vacaciones.
    en: You’ll stand in for me during the holidays.
    bg: Ти ще ме заместваш по време на отпуската.
    de: Du wirst mich während des Urlaubs vertreten.
    fr: C’est toi qui me remplaceras pendant les vacances.
    it: Mi sostituirai tu durante le ferie.
    pt: Você vai me substituir durante as férias.
    ru: Ты будешь замещать меня во время отпуска.
phrases:
  - es: sustituir una pieza
    en: to replace a part
    bg: сменям част
    de: ein Teil austauschen
    fr: remplacer une pièce
    it: sostituire un pezzo
    pt: substituir uma peça
    ru: заменить деталь
