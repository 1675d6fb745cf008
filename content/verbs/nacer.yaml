infinitive: nacer
rank: 140
publishedAt: 2026-12-14
image: [hatching-chick, sparkles]
english: [be born, is born, was born, been born, being born]
meanings:
  en: [to be born]
  bg: [раждам се]
  de: [geboren werden]
  fr: [naître]
  it: [nascere]
  pt: [nascer]
  ru: [рождаться]
synonyms: [surgir]
antonyms: [morir]
examples:
  - form: present ellos
    es: Los gatos _nacen_ con los ojos cerrados.
    en: Cats are born with their eyes closed.
    bg: Котките се раждат със затворени очи.
    de: Katzen werden mit geschlossenen Augen geboren.
    fr: Les chats naissent les yeux fermés.
    it: I gatti nascono con gli occhi chiusi.
    pt: Os gatos nascem de olhos fechados.
    ru: Кошки рождаются с закрытыми глазами.
  - form: preterite yo
    es: _Nací_ en Sevilla, pero vivo en Bilbao.
    en: I was born in Seville, but I live in Bilbao.
    bg: Роден съм в Севиля, но живея в Билбао.
    de: Ich bin in Sevilla geboren, lebe aber in Bilbao.
    fr: Je suis né à Séville, mais j’habite à Bilbao.
    it: Sono nato a Siviglia, ma vivo a Bilbao.
    pt: Nasci em Sevilha, mas moro em Bilbao.
    ru: Я родился в Севилье, но живу в Бильбао.
  - form: pluperfect tu
    es: Cuando compramos esta casa, tú aún no _habías nacido_.
    en: When we bought this house, you hadn’t been born yet.
    bg: Когато купихме тази къща, ти още не се беше родил.
    de: Als wir dieses Haus kauften, warst du noch nicht geboren.
    fr: Quand nous avons acheté cette maison, tu n’étais pas encore né.
    it: Quando abbiamo comprato questa casa, tu non eri ancora nato.
    pt: Quando compramos esta casa, você ainda não tinha nascido.
    ru: Когда мы купили этот дом, ты ещё не родился.
phrases:
  - es: volver a nacer
    en: to have a narrow escape
    bg: раждам се втори път
    de: dem Tod knapp entgehen
    fr: l’échapper belle
    it: salvarsi per miracolo
    pt: nascer de novo
    ru: родиться заново
