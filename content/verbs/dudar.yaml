infinitive: dudar
rank: 458
publishedAt: 2026-12-14
image: [face-with-diagonal-mouth, red-question-mark]
english: [doubt, doubts, doubted, doubted, doubting]
meanings:
  en: [to doubt, to hesitate]
  bg: [съмнявам се, колебая се]
  de: [zweifeln, zögern]
  fr: [douter, hésiter]
  it: [dubitare, esitare]
  pt: [duvidar, hesitar]
  ru: [сомневаться, колебаться]
synonyms: [vacilar, desconfiar]
antonyms: [creer, confiar]
examples:
  - form: present yo
    es: _Dudo_ que la tienda abra los domingos.
    en: I doubt the shop opens on Sundays.
    bg: Съмнявам се, че магазинът работи в неделя.
    de: Ich bezweifle, dass der Laden sonntags öffnet.
    fr: Je doute que le magasin ouvre le dimanche.
    it: Dubito che il negozio apra di domenica.
    pt: Duvido que a loja abra aos domingos.
    ru: Сомневаюсь, что магазин работает по воскресеньям.
  - form: preterite el
    es: Sara _dudó_ un instante antes de firmar.
    en: Sara hesitated for a moment before signing.
    bg: Сара се поколеба за миг, преди да подпише.
    de: Sara zögerte einen Moment, bevor sie unterschrieb.
    fr: Sara a hésité un instant avant de signer.
    it: Sara ha esitato un attimo prima di firmare.
    pt: Sara hesitou um instante antes de assinar.
    ru: Сара секунду поколебалась, прежде чем поставить подпись.
  - form: negativeImperative vosotros
    es: _No dudéis_ en llamarme si necesitáis algo.
    en: Don’t hesitate to call me if you need anything.
    bg: Не се колебайте да ми се обадите, ако ви трябва нещо.
    de: Zögert nicht, mich anzurufen, wenn ihr etwas braucht.
    fr: N’hésitez pas à m’appeler si vous avez besoin de quelque chose.
    it: Non esitate a chiamarmi se vi serve qualcosa.
    pt: Não hesitem em me ligar se precisarem de algo.
    ru: Не стесняйтесь звонить мне, если вам что-нибудь понадобится.
phrases:
  - es: lo dudo mucho
    en: I very much doubt it
    bg: силно се съмнявам
    de: das bezweifle ich sehr
    fr: j’en doute fort
    it: ne dubito molto
    pt: duvido muito
    ru: сильно сомневаюсь
