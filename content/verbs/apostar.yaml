infinitive: apostar
rank: 326
publishedAt: 2026-12-14
image: [game-die, coin]
english: [bet, bets, bet, bet, betting]
meanings:
  en: [to bet, to back (a candidate or an idea)]
  bg: [залагам, обзалагам се]
  de: [wetten, setzen auf]
  fr: [parier, miser]
  it: [scommettere, puntare]
  pt: [apostar]
  ru: [держать пари, делать ставку]
reflexive: apostarse
synonyms: [jugarse, arriesgar]
examples:
  - form: present yo
    es: _Apuesto_ a que Javier llega tarde otra vez.
    en: I bet Javier will be late again.
    bg: Обзалагам се, че Хавиер пак ще закъснее.
    de: Ich wette, Javier kommt wieder zu spät.
    fr: Je parie que Javier sera encore en retard.
    it: Scommetto che Javier arriva di nuovo tardi.
    pt: Aposto que o Javier vai se atrasar de novo.
    ru: Спорим, Хавьер опять опоздает.
  - form: preterite nosotros
    es: _Apostamos_ una cena y perdimos.
    en: We bet a dinner and lost.
    bg: Обзаложихме се на една вечеря и загубихме.
    de: Wir haben um ein Abendessen gewettet und verloren.
    fr: Nous avons parié un dîner et nous avons perdu.
    it: Abbiamo scommesso una cena e abbiamo perso.
    pt: Apostamos um jantar e perdemos.
    ru: Мы поспорили на ужин и проиграли.
  - form: presentProgressive ellos
    es: Muchas empresas _están apostando_ por la energía solar.
    en: Many companies are backing solar power.
    bg: Много фирми залагат на слънчевата енергия.
    de: Viele Unternehmen setzen derzeit auf Solarenergie.
    fr: Beaucoup d’entreprises misent sur l’énergie solaire.
    it: Molte aziende stanno puntando sull’energia solare.
    pt: Muitas empresas estão apostando na energia solar.
    ru: Многие компании делают ставку на солнечную энергию.
phrases:
  - es: apostar sobre seguro
    en: to play it safe
    bg: залагам на сигурно
    de: auf Nummer sicher gehen
    fr: jouer la sécurité
    it: andare sul sicuro
    pt: apostar no certo
    ru: действовать наверняка
