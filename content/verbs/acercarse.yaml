infinitive: acercarse
rank: 128
publishedAt: 2026-12-14
image: [person-walking mirrored, deer]
english: [approach, approaches, approached, approached, approaching]
meanings:
  en: [to approach, to come closer]
  bg: [приближавам се, наближавам]
  de: [sich nähern, näher kommen]
  fr: [s’approcher]
  it: [avvicinarsi]
  pt: [aproximar-se]
  ru: [приближаться, подходить]
synonyms: [aproximarse]
antonyms: [alejarse]
examples:
  - form: present ellos
    es: Ya _se acercan_ las vacaciones de verano.
    en: The summer holidays are getting close.
    bg: Лятната ваканция вече наближава.
    de: Die Sommerferien rücken näher.
    fr: Les vacances d’été approchent.
    it: Si avvicinano ormai le vacanze estive.
    pt: As férias de verão já estão chegando.
    ru: Уже приближаются летние каникулы.
  - form: preterite el
    es: Un ciervo _se acercó_ a nuestro coche.
    en: A deer came up to our car.
    bg: Един елен се приближи до колата ни.
    de: Ein Hirsch näherte sich unserem Auto.
    fr: Un cerf s’est approché de notre voiture.
    it: Un cervo si è avvicinato alla nostra macchina.
    pt: Um cervo se aproximou do nosso carro.
    ru: К нашей машине подошёл олень.
  - form: imperative tu
    es: _Acércate_ un poco, que no te oigo.
    en: Come a bit closer; I can’t hear you.
    bg: Приближи се малко, не те чувам.
    de: Komm etwas näher, ich höre dich nicht.
    fr: Approche-toi un peu, je ne t’entends pas.
    it: Avvicinati un po’, non ti sento.
    pt: Chegue um pouco mais perto, não estou te ouvindo.
    ru: Подойди поближе, я тебя не слышу.
phrases:
  - es: acercarse a su fin
    en: to draw to a close
    bg: приближавам се към края си
    de: sich dem Ende nähern
    fr: toucher à sa fin
    it: volgere al termine
    pt: aproximar-se do fim
    ru: подходить к концу
