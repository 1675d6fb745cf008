infinitive: dormirse
rank: 164
publishedAt: 2026-12-14
image: [sleepy-face, couch-and-lamp]
english: [fall asleep, falls asleep, fell asleep, fallen asleep, falling asleep]
meanings:
  en: [to fall asleep, to oversleep]
  bg: [заспивам, успивам се]
  de: [einschlafen, verschlafen]
  fr: [s’endormir, ne pas se réveiller à temps]
  it: [addormentarsi, non svegliarsi in tempo]
  pt: [adormecer, pegar no sono, dormir demais]
  ru: [засыпать, просыпать (не просыпаться вовремя)]
synonyms: [adormecerse]
antonyms: [despertarse]
examples:
  - form: present tu
    es: Siempre _te duermes_ a mitad de la película.
    en: You always fall asleep halfway through the film.
    bg: Винаги заспиваш по средата на филма.
    de: Du schläfst immer mitten im Film ein.
    fr: Tu t’endors toujours au milieu du film.
    it: Ti addormenti sempre a metà film.
    pt: Você sempre pega no sono no meio do filme.
    ru: Ты всегда засыпаешь на середине фильма.
  - form: preterite el
    es: La niña _se durmió_ en mis brazos.
    en: The little girl fell asleep in my arms.
    bg: Момиченцето заспа в ръцете ми.
    de: Das Mädchen ist in meinen Armen eingeschlafen.
    fr: La petite s’est endormie dans mes bras.
    it: La bambina si è addormentata tra le mie braccia.
    pt: A menina adormeceu nos meus braços.
    ru: Девочка уснула у меня на руках.
  - form: presentPerfect yo
    es: Hoy _me he dormido_ y he perdido el tren.
    en: I overslept today and missed the train.
    bg: Днес се успах и изпуснах влака.
    de: Heute habe ich verschlafen und den Zug verpasst.
    fr: Aujourd’hui, je ne me suis pas réveillé à temps et j’ai raté le train.
    it: Oggi non mi sono svegliato in tempo e ho perso il treno.
    pt: Hoje dormi demais e perdi o trem.
    ru: Сегодня я проспал и опоздал на поезд.
phrases:
  - es: dormirse en los laureles
    en: to rest on one’s laurels
    bg: лежа на стари лаври
    de: sich auf seinen Lorbeeren ausruhen
    fr: se reposer sur ses lauriers
    it: dormire sugli allori
    pt: dormir sobre os louros
    ru: почивать на лаврах
