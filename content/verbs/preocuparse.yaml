infinitive: preocuparse
rank: 133
publishedAt: 2026-12-14
image: [worried-face, thought-balloon]
english: [worry, worries, worried, worried, worrying]
meanings:
  en: [to worry, to be concerned]
  bg: [тревожа се, притеснявам се]
  de: [sich Sorgen machen, sich kümmern]
  fr: [s’inquiéter, se soucier]
  it: [preoccuparsi]
  pt: [preocupar-se]
  ru: [беспокоиться, волноваться]
synonyms: [inquietarse]
antonyms: [tranquilizarse, despreocuparse]
examples:
  - form: present el
    es: Mi padre _se preocupa_ si llego tarde.
    en: My father worries if I am late.
    bg: Баща ми се тревожи, ако закъснея.
    de: Mein Vater macht sich Sorgen, wenn ich spät komme.
    fr: Mon père s’inquiète si je rentre tard.
    it: Mio padre si preoccupa se faccio tardi.
    pt: Meu pai se preocupa se eu chego tarde.
    ru: Папа волнуется, если я прихожу поздно.
  - form: preterite nosotros
    es: _Nos preocupamos_ mucho cuando no cogiste el teléfono.
    en: We got very worried when you didn’t answer the phone.
    bg: Много се притеснихме, когато не вдигна телефона.
    de: Wir haben uns große Sorgen gemacht, als du nicht ans Telefon gegangen bist.
    fr: Nous nous sommes beaucoup inquiétés quand tu n’as pas décroché.
    it: Ci siamo preoccupati molto quando non hai risposto al telefono.
    pt: Ficamos muito preocupados quando você não atendeu o telefone.
    ru: Мы очень забеспокоились, когда ты не взял трубку.
  - form: negativeImperative tu
    es: _No te preocupes_, yo riego tus plantas.
    en: Don’t worry, I’ll water your plants.
    bg: Не се притеснявай, аз ще ти поливам цветята.
    de: Mach dir keine Sorgen, ich gieße deine Pflanzen.
    fr: Ne t’inquiète pas, j’arroserai tes plantes.
    it: Non ti preoccupare, le annaffio io le tue piante.
    pt: Não se preocupe, eu rego suas plantas.
    ru: Не волнуйся, я полью твои цветы.
phrases:
  - es: preocuparse por nada
    en: to worry about nothing
    bg: тревожа се напразно
    de: sich grundlos Sorgen machen
    fr: s’inquiéter pour rien
    it: preoccuparsi per niente
    pt: preocupar-se à toa
    ru: волноваться по пустякам
