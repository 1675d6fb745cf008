infinitive: bucear
rank: 545
publishedAt: 2027-04-19
image: [diving-mask, tropical-fish]
english: [dive, dives, dived, dived, diving]
meanings:
  en: [to dive, to swim underwater]
  bg: [гмуркам се, плувам под вода]
  de: [tauchen]
  fr: [faire de la plongée, nager sous l’eau]
  it: [fare immersioni, nuotare sott’acqua]
  pt: [mergulhar]
  ru: [нырять, плавать под водой]
synonyms: [sumergirse]
examples:
  - form: present el
    es: Mi hija ya _bucea_ con los ojos abiertos.
    en: My daughter already swims underwater with her eyes open.
    bg: Дъщеря ми вече се гмурка с отворени очи.
    de: Meine Tochter taucht schon mit offenen Augen.
    fr: Ma fille nage déjà sous l’eau les yeux ouverts.
    it: Mia figlia nuota già sott’acqua a occhi aperti.
    pt: Minha filha já mergulha de olhos abertos.
    ru: Моя дочь уже ныряет с открытыми глазами.
  - form: preterite nosotros
    es: En Tenerife _buceamos_ entre tortugas y fue increíble.
    en: In Tenerife we dived among turtles and it was amazing.
    bg: В Тенерифе се гмуркахме сред костенурки и беше невероятно.
    de: Auf Teneriffa sind wir zwischen Schildkröten getaucht und es war unglaublich.
    fr: À Tenerife, nous avons plongé parmi les tortues et c’était incroyable.
    it: A Tenerife ci siamo immersi tra le tartarughe ed è stato incredibile.
    pt: Em Tenerife mergulhamos entre tartarugas e foi incrível.
    ru: На Тенерифе мы ныряли среди черепах, и это было невероятно.
  - form: presentPerfect tu
    es: ¿_Has buceado_ alguna vez de noche?
    en: Have you ever dived at night?
    bg: Гмуркал ли си се някога през нощта?
    de: Bist du schon einmal nachts getaucht?
    fr: Tu as déjà plongé de nuit ?
    it: Hai mai fatto un’immersione di notte?
    pt: Você já mergulhou à noite?
    ru: Ты когда-нибудь нырял ночью?
phrases:
  - es: bucear a pulmón
    en: to free-dive
    bg: гмуркам се без акваланг
    de: ohne Atemgerät tauchen
    fr: plonger en apnée
    it: immergersi in apnea
    pt: mergulhar em apneia
    ru: нырять без акваланга
