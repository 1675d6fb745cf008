infinitive: enfadarse
rank: 222
publishedAt: 2026-12-14
image: [pouting-face, anger-symbol]
english: [get angry, gets angry, got angry, got angry, getting angry]
meanings:
  en: [to get angry, to fall out (with someone)]
  bg: [ядосвам се, сърдя се]
  de: [sich ärgern, böse werden]
  fr: [se fâcher]
  it: [arrabbiarsi]
  pt: [ficar bravo, zangar-se]
  ru: [сердиться, злиться]
synonyms: [enojarse, molestarse]
antonyms: [calmarse]
examples:
  - form: present el
    es: Mi hermano _se enfada_ cuando pierde a las cartas.
    en: My brother gets angry when he loses at cards.
    bg: Брат ми се ядосва, когато губи на карти.
    de: Mein Bruder ärgert sich, wenn er beim Kartenspielen verliert.
    fr: Mon frère se fâche quand il perd aux cartes.
    it: Mio fratello si arrabbia quando perde a carte.
    pt: Meu irmão fica bravo quando perde no baralho.
    ru: Мой брат злится, когда проигрывает в карты.
  - form: preterite yo
    es: _Me enfadé_ con Sara por una tontería.
    en: I got angry with Sara over something silly.
    bg: Разсърдих се на Сара за една глупост.
    de: Ich habe mich wegen einer Kleinigkeit über Sara geärgert.
    fr: Je me suis fâché contre Sara pour une bêtise.
    it: Mi sono arrabbiato con Sara per una sciocchezza.
    pt: Fiquei bravo com a Sara por uma bobagem.
    ru: Я рассердился на Сару из-за пустяка.
  - form: negativeImperative tu
    es: _No te enfades_, solo era una broma.
    en: Don’t get angry, it was only a joke.
    bg: Не се сърди, беше само шега.
    de: Sei nicht böse, es war nur ein Scherz.
    fr: Ne te fâche pas, c’était juste une blague.
    it: Non ti arrabbiare, era solo uno scherzo.
    pt: Não fique bravo, era só uma brincadeira.
    ru: Не сердись, это была просто шутка.
phrases:
  - es: enfadarse por nada
    en: to get angry over nothing
    bg: ядосвам се за нищо
    de: sich wegen nichts aufregen
    fr: se fâcher pour un rien
    it: arrabbiarsi per niente
    pt: ficar bravo à toa
    ru: сердиться по пустякам
