infinitive: alegrarse
rank: 510
publishedAt: 2026-12-14
image: [smiling-face-with-smiling-eyes, raising-hands]
english: [be glad, is glad, was glad, been glad, feeling glad]
meanings:
  en: [to be glad, to be happy]
  bg: [радвам се]
  de: [sich freuen]
  fr: [se réjouir, être content]
  it: [rallegrarsi, essere contento]
  pt: [ficar feliz, alegrar-se]
  ru: [радоваться]
antonyms: [entristecerse]
examples:
  - form: present yo
    es: _Me alegro_ de verte tan bien.
    en: I’m glad to see you looking so well.
    bg: Радвам се да те видя в толкова добра форма.
    de: Ich freue mich, dich so wohlauf zu sehen.
    fr: Je suis content de te voir en si bonne forme.
    it: Sono contento di vederti così bene.
    pt: Fico feliz em te ver tão bem.
    ru: Я рад видеть тебя в такой хорошей форме.
  - form: preterite ellos
    es: Todos _se alegraron_ cuando volvió la luz.
    en: Everyone was glad when the power came back on.
    bg: Всички се зарадваха, когато токът дойде.
    de: Alle freuten sich, als der Strom wieder da war.
    fr: Tout le monde s’est réjoui quand le courant est revenu.
    it: Tutti sono stati contenti quando è tornata la luce.
    pt: Todos ficaram felizes quando a luz voltou.
    ru: Все обрадовались, когда снова дали свет.
  - form: future el
    es: Tu abuela _se alegrará_ mucho si la llamas.
    en: Your grandmother will be very happy if you ring her.
    bg: Баба ти много ще се зарадва, ако ѝ се обадиш.
    de: Deine Oma wird sich sehr freuen, wenn du sie anrufst.
    fr: Ta grand-mère sera très contente si tu l’appelles.
    it: Tua nonna sarà molto contenta se la chiami.
    pt: Sua avó vai ficar muito feliz se você ligar para ela.
    ru: Твоя бабушка очень обрадуется, если ты ей позвонишь.
phrases:
  - es: Me alegro por ti.
    en: I’m happy for you.
    bg: Радвам се за теб.
    de: Ich freue mich für dich.
    fr: Je suis content pour toi.
    it: Sono contento per te.
    pt: Fico feliz por você.
    ru: Я рад за тебя.
