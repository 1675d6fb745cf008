infinitive: poder
rank: 5
publishedAt: 2026-12-14
image: [flexed-biceps, check-mark]
english: [be able, is able, was able, been able, being able]
englishByTense: { present: can, imperfect: could, conditional: could }
omitTenses: [presentProgressive, imperfectProgressive, imperative, negativeImperative]
meanings:
  en: [to be able to, to be allowed to]
  bg: [мога]
  de: [können, dürfen]
  fr: [pouvoir]
  it: [potere]
  pt: [poder, conseguir]
  ru: [мочь]
examples:
  - form: present tu
    es: ¿_Puedes_ bajar un poco la música?
    en: Can you turn the music down a bit?
    bg: Можеш ли да намалиш малко музиката?
    de: Kannst du die Musik etwas leiser machen?
    fr: Tu peux baisser un peu la musique ?
    it: Puoi abbassare un po’ la musica?
    pt: Você pode abaixar um pouco a música?
    ru: Можешь сделать музыку потише?
  - form: preterite yo
    es: Anoche no _pude_ dormir por el calor.
    en: I couldn’t sleep last night because of the heat.
    bg: Снощи не можах да спя от жегата.
    de: Letzte Nacht konnte ich wegen der Hitze nicht schlafen.
    fr: Cette nuit, je n’ai pas pu dormir à cause de la chaleur.
    it: Stanotte non sono riuscito a dormire per il caldo.
    pt: Ontem à noite não consegui dormir por causa do calor.
    ru: Прошлой ночью я не мог уснуть из-за жары.
  - form: imperfect nosotros
    es: De niños _podíamos_ jugar solos en la calle.
    en: As children we could play in the street on our own.
    bg: Като деца можехме да играем сами на улицата.
    de: Als Kinder durften wir allein auf der Straße spielen.
    fr: Enfants, nous pouvions jouer seuls dans la rue.
    it: Da bambini potevamo giocare da soli per strada.
    pt: Quando crianças, podíamos brincar sozinhos na rua.
    ru: В детстве мы могли играть на улице одни.
  - form: future el
    es: Pronto _podrá_ caminar sin muletas.
    en: He will soon be able to walk without crutches.
    bg: Скоро той ще може да ходи без патерици.
    de: Bald wird er ohne Krücken gehen können.
    fr: Il pourra bientôt marcher sans béquilles.
    it: Presto potrà camminare senza stampelle.
    pt: Logo ele poderá andar sem muletas.
    ru: Скоро он сможет ходить без костылей.
  - form: presentSubjunctive vosotros
    es: Ojalá _podáis_ venir a la boda.
    en: I hope you can all come to the wedding.
    bg: Дано можете да дойдете на сватбата.
    de: Hoffentlich könnt ihr zur Hochzeit kommen.
    fr: J’espère que vous pourrez venir au mariage.
    it: Spero che possiate venire al matrimonio.
    pt: Tomara que vocês possam vir ao casamento.
    ru: Надеюсь, вы сможете прийти на свадьбу.
phrases:
  - es: no poder más
    en: to be unable to take any more
    bg: не издържам повече
    de: nicht mehr können
    fr: n’en plus pouvoir
    it: non poterne più
    pt: não aguentar mais
    ru: выбиться из сил
  - es: puede ser
    en: maybe
    bg: може би
    de: kann sein
    fr: peut-être
    it: può darsi
    pt: pode ser
    ru: может быть
