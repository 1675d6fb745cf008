infinitive: calcular
rank: 506
publishedAt: 2026-12-14
image: [input-numbers, divide]
english: [calculate, calculates, calculated, calculated, calculating]
meanings:
  en: [to calculate, to estimate]
  bg: [изчислявам, пресмятам]
  de: [berechnen, schätzen]
  fr: [calculer, estimer]
  it: [calcolare, stimare]
  pt: [calcular, estimar]
  ru: [вычислять, рассчитывать, прикидывать]
synonyms: [estimar]
examples:
  - form: present el
    es: La aplicación _calcula_ la ruta más corta.
    en: The app calculates the shortest route.
    bg: Приложението изчислява най-краткия маршрут.
    de: Die App berechnet die kürzeste Route.
    fr: L’application calcule l’itinéraire le plus court.
    it: L’app calcola il percorso più breve.
    pt: O aplicativo calcula a rota mais curta.
    ru: Приложение рассчитывает кратчайший маршрут.
  - form: preterite yo
    es: _Calculé_ mal y sobró muchísima comida.
    en: I miscalculated and there was loads of food left over.
    bg: Не пресметнах добре и остана страшно много храна.
    de: Ich habe mich verschätzt, und es blieb sehr viel Essen übrig.
    fr: J’ai mal calculé et il est resté énormément de nourriture.
    it: Ho calcolato male ed è avanzato tantissimo cibo.
    pt: Calculei mal e sobrou muita comida.
    ru: Я не рассчитал, и осталась куча еды.
  - form: presentPerfect vosotros
    es: ¿_Habéis calculado_ cuánto costará la reforma?
    en: Have you worked out how much the renovation will cost?
    bg: Пресметнахте ли колко ще струва ремонтът?
    de: Habt ihr ausgerechnet, wie viel die Renovierung kosten wird?
    fr: Vous avez calculé combien coûteront les travaux ?
    it: Avete calcolato quanto costerà la ristrutturazione?
    pt: Vocês calcularam quanto vai custar a reforma?
    ru: Вы подсчитали, сколько будет стоить ремонт?
phrases:
  - es: calcular a ojo
    en: to make a rough guess
    bg: преценявам на око
    de: über den Daumen peilen
    fr: estimer à vue de nez
    it: calcolare a occhio
    pt: calcular a olho
    ru: прикинуть на глаз
