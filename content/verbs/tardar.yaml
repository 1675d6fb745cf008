infinitive: tardar
rank: 440
publishedAt: 2026-12-14
image: [snail, hourglass-not-done]
english:
  [take a long time, takes a long time, took a long time, taken a long time, taking a long time]
meanings:
  en: [to take (time), to take a long time]
  bg: [бавя се, отнема ми (време)]
  de: [brauchen (Zeit), lange brauchen]
  fr: [mettre (du temps), tarder]
  it: [metterci (tempo), tardare]
  pt: [demorar, levar (tempo)]
  ru: [задерживаться, тратить (время)]
synonyms: [demorarse, retrasarse]
antonyms: [apresurarse]
examples:
  - form: present el
    es: ¿Cuánto _tarda_ el tren en llegar a Valencia?
    en: How long does the train take to get to Valencia?
    bg: За колко време стига влакът до Валенсия?
    de: Wie lange braucht der Zug bis Valencia?
    fr: Combien de temps le train met-il pour arriver à Valence ?
    it: Quanto ci mette il treno ad arrivare a Valencia?
    pt: Quanto tempo o trem leva para chegar a Valência?
    ru: Сколько идёт поезд до Валенсии?
  - form: preterite nosotros
    es: _Tardamos_ tres horas en montar aquel armario.
    en: It took us three hours to put that wardrobe together.
    bg: Отне ни три часа да сглобим онзи гардероб.
    de: Wir haben drei Stunden gebraucht, um den Schrank aufzubauen.
    fr: Nous avons mis trois heures à monter cette armoire.
    it: Ci abbiamo messo tre ore a montare quell’armadio.
    pt: Levamos três horas para montar aquele armário.
    ru: Мы потратили три часа на сборку того шкафа.
  - form: negativeImperative tu
    es: _No tardes_, que se enfría la sopa.
    en: Don’t be long; the soup’s getting cold.
    bg: Не се бави, че супата изстива.
    de: Beeil dich, die Suppe wird kalt.
    fr: Ne tarde pas, la soupe refroidit.
    it: Non tardare, la minestra si raffredda.
    pt: Não demore, que a sopa está esfriando.
    ru: Не задерживайся, суп остывает.
phrases:
  - es: a más tardar
    en: at the latest
    bg: най-късно
    de: spätestens
    fr: au plus tard
    it: al più tardi
    pt: no mais tardar
    ru: самое позднее
