infinitive: confesar
rank: 447
publishedAt: 2027-02-15
image: [flushed-face, speech-balloon]
english: [confess, confesses, confessed, confessed, confessing]
meanings:
  en: [to confess, to admit]
  bg: [признавам си, изповядвам]
  de: [gestehen, beichten]
  fr: [avouer, confesser]
  it: [confessare]
  pt: [confessar]
  ru: [признаваться, исповедовать]
reflexive: confesarse
synonyms: [admitir, reconocer]
antonyms: [negar, ocultar]
examples:
  - form: present yo
    es: _Confieso_ que me he comido el último bombón.
    en: I confess that I’ve eaten the last chocolate.
    bg: Признавам си, че изядох последния бонбон.
    de: Ich gestehe, dass ich die letzte Praline gegessen habe.
    fr: J’avoue que j’ai mangé le dernier chocolat.
    it: Confesso che ho mangiato l’ultimo cioccolatino.
    pt: Confesso que comi o último bombom.
    ru: Признаюсь, я съел последнюю конфету.
  - form: preterite ellos
    es: Los detenidos _confesaron_ el robo ante el juez.
    en: The detainees confessed to the robbery before the judge.
    bg: Задържаните признаха за обира пред съдията.
    de: Die Festgenommenen gestanden den Raub vor dem Richter.
    fr: Les personnes arrêtées ont avoué le vol devant le juge.
    it: Gli arrestati hanno confessato il furto davanti al giudice.
    pt: Os detidos confessaram o roubo diante do juiz.
    ru: Задержанные признались в краже перед судьёй.
  - form: presentPerfect el
    es: Pablo me _ha confesado_ que no sabe nadar.
    en: Pablo has confessed to me that he can’t swim.
    bg: Пабло ми призна, че не може да плува.
    de: Pablo hat mir gestanden, dass er nicht schwimmen kann.
    fr: Pablo m’a avoué qu’il ne savait pas nager.
    it: Pablo mi ha confessato che non sa nuotare.
    pt: Pablo me confessou que não sabe nadar.
    ru: Пабло признался мне, что не умеет плавать.
phrases:
  - es: confesar de plano
    en: to make a full confession
    bg: правя пълни самопризнания
    de: ein volles Geständnis ablegen
    fr: faire des aveux complets
    it: confessare tutto
    pt: confessar tudo
    ru: сознаться во всём
