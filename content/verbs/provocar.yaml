infinitive: provocar
rank: 199
publishedAt: 2026-12-14
image: [firecracker, collision]
english: [cause, causes, caused, caused, causing]
meanings:
  en: [to cause, to provoke]
  bg: [предизвиквам, провокирам]
  de: [verursachen, provozieren]
  fr: [provoquer]
  it: [provocare]
  pt: [provocar, causar]
  ru: [вызывать, провоцировать]
synonyms: [causar, ocasionar]
antonyms: [evitar]
examples:
  - form: present el
    es: El polen me _provoca_ alergia cada primavera.
    en: Pollen sets off my allergy every spring.
    bg: Поленът ми предизвиква алергия всяка пролет.
    de: Pollen lösen bei mir jedes Frühjahr eine Allergie aus.
    fr: Le pollen me donne des allergies chaque printemps.
    it: Il polline mi provoca allergia ogni primavera.
    pt: O pólen me provoca alergia toda primavera.
    ru: Пыльца каждую весну вызывает у меня аллергию.
  - form: preterite ellos
    es: Las obras _provocaron_ un atasco enorme.
    en: The roadworks caused a huge traffic jam.
    bg: Ремонтните работи предизвикаха огромно задръстване.
    de: Die Bauarbeiten verursachten einen riesigen Stau.
    fr: Les travaux ont provoqué un énorme embouteillage.
    it: I lavori hanno provocato un ingorgo enorme.
    pt: As obras provocaram um engarrafamento enorme.
    ru: Дорожные работы вызвали огромную пробку.
  - form: negativeImperative tu
    es: _No provoques_ al gato, que araña.
    en: Don’t provoke the cat, he scratches.
    bg: Не дразни котката, че драска.
    de: Reiz den Kater nicht, er kratzt.
    fr: Ne provoque pas le chat, il griffe.
    it: Non provocare il gatto, che graffia.
    pt: Não provoque o gato, que ele arranha.
    ru: Не дразни кота, он царапается.
phrases:
  - es: provocar un incendio
    en: to start a fire
    bg: причинявам пожар
    de: einen Brand verursachen
    fr: provoquer un incendie
    it: provocare un incendio
    pt: provocar um incêndio
    ru: вызывать пожар
