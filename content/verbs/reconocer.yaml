infinitive: reconocer
rank: 105
publishedAt: 2026-12-14
image: [disguised-face, light-bulb]
english: [recognise, recognises, recognised, recognised, recognising]
meanings:
  en: [to recognise, to admit]
  bg: [разпознавам, признавам]
  de: [erkennen, zugeben, anerkennen]
  fr: [reconnaître, admettre]
  it: [riconoscere, ammettere]
  pt: [reconhecer, admitir]
  ru: [узнавать, признавать]
synonyms: [identificar, admitir]
antonyms: [negar]
examples:
  - form: present yo
    es: _Reconozco_ que esta vez me he equivocado.
    en: I admit that I was wrong this time.
    bg: Признавам, че този път сгреших.
    de: Ich gebe zu, dass ich mich diesmal geirrt habe.
    fr: Je reconnais que cette fois je me suis trompé.
    it: Riconosco che questa volta ho sbagliato.
    pt: Reconheço que desta vez eu errei.
    ru: Признаю, что на этот раз я ошибся.
  - form: preterite nosotros
    es: Con esa barba casi no te _reconocimos_.
    en: We hardly recognised you with that beard.
    bg: С тази брада едва те познахме.
    de: Mit dem Bart haben wir dich kaum erkannt.
    fr: Avec cette barbe, nous t’avons à peine reconnu.
    it: Con quella barba quasi non ti abbiamo riconosciuto.
    pt: Com essa barba, quase não reconhecemos você.
    ru: С этой бородой мы тебя едва узнали.
  - form: future tu
    es: _Reconocerás_ la casa por la puerta azul.
    en: You’ll recognise the house by its blue door.
    bg: Ще познаеш къщата по синята врата.
    de: Du wirst das Haus an der blauen Tür erkennen.
    fr: Tu reconnaîtras la maison à sa porte bleue.
    it: Riconoscerai la casa dalla porta blu.
    pt: Você vai reconhecer a casa pela porta azul.
    ru: Ты узнаешь дом по синей двери.
phrases:
  - es: hay que reconocer que
    en: you have to admit that
    bg: трябва да се признае, че
    de: man muss zugeben, dass
    fr: il faut reconnaître que
    it: bisogna riconoscere che
    pt: é preciso reconhecer que
    ru: надо признать, что
