infinitive: esquiar
rank: 369
publishedAt: 2026-12-14
image: [skier, snow-capped-mountain]
english: [ski, skis, skied, skied, skiing]
meanings:
  en: [to ski]
  bg: [карам ски]
  de: [Ski fahren]
  fr: [skier, faire du ski]
  it: [sciare]
  pt: [esquiar]
  ru: [кататься на лыжах]
examples:
  - form: present tu
    es: _Esquías_ muy bien para ser principiante.
    en: You ski very well for a beginner.
    bg: Караш ски много добре за начинаещ.
    de: Für einen Anfänger fährst du sehr gut Ski.
    fr: Tu skies très bien pour un débutant.
    it: Scii molto bene per essere un principiante.
    pt: Você esquia muito bem para um iniciante.
    ru: Для новичка ты очень хорошо катаешься на лыжах.
  - form: preterite ellos
    es: Mis primos _esquiaron_ hasta que cerraron las pistas.
    en: My cousins skied until the slopes closed.
    bg: Братовчедите ми караха ски, докато пистите не затвориха.
    de: Meine Cousins sind Ski gefahren, bis die Pisten geschlossen wurden.
    fr: Mes cousins ont skié jusqu’à la fermeture des pistes.
    it: I miei cugini hanno sciato fino alla chiusura delle piste.
    pt: Meus primos esquiaram até as pistas fecharem.
    ru: Мои двоюродные братья катались на лыжах до закрытия трасс.
  - form: presentPerfect yo
    es: Nunca _he esquiado_ en los Pirineos.
    en: I’ve never skied in the Pyrenees.
    bg: Никога не съм карал ски в Пиренеите.
    de: Ich bin noch nie in den Pyrenäen Ski gefahren.
    fr: Je n’ai jamais skié dans les Pyrénées.
    it: Non ho mai sciato sui Pirenei.
    pt: Nunca esquiei nos Pireneus.
    ru: Я никогда не катался на лыжах в Пиренеях.
phrases:
  - es: esquiar fuera de pista
    en: to ski off-piste
    bg: карам ски извън пистата
    de: abseits der Piste Ski fahren
    fr: faire du hors-piste
    it: sciare fuori pista
    pt: esquiar fora da pista
    ru: кататься на лыжах вне трассы
