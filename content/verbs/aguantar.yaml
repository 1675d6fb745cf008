infinitive: aguantar
rank: 493
publishedAt: 2027-03-22
image: [flexed-biceps, hourglass-not-done]
english: [hold out, holds out, held out, held out, holding out]
meanings:
  en: [to hold out, to put up with, to hold]
  bg: [издържам, търпя, държа]
  de: [aushalten, ertragen, halten]
  fr: [tenir bon, supporter, tenir]
  it: [resistere, sopportare, reggere]
  pt: [aguentar, segurar]
  ru: [выдерживать, терпеть, держать]
reflexive: aguantarse
synonyms: [soportar, resistir, sostener]
antonyms: [ceder, rendirse]
examples:
  - form: present vosotros
    es: No sé cómo _aguantáis_ este ruido.
    en: I don’t know how you all put up with this noise.
    bg: Не знам как търпите този шум.
    de: Ich weiß nicht, wie ihr diesen Lärm aushaltet.
    fr: Je ne sais pas comment vous supportez ce bruit.
    it: Non so come fate a sopportare questo rumore.
    pt: Não sei como vocês aguentam este barulho.
    ru: Не знаю, как вы терпите этот шум.
  - form: preterite yo
    es: Solo _aguanté_ dos meses en aquel trabajo.
    en: I only lasted two months in that job.
    bg: Издържах само два месеца на онази работа.
    de: Ich habe es nur zwei Monate in diesem Job ausgehalten.
    fr: Je n’ai tenu que deux mois dans ce travail.
    it: Ho resistito solo due mesi in quel posto di lavoro.
    pt: Só aguentei dois meses naquele emprego.
    ru: Я продержался на той работе всего два месяца.
  - form: future el
    es: La batería no _aguantará_ hasta la noche.
    en: The battery won’t hold out until tonight.
    bg: Батерията няма да издържи до довечера.
    de: Der Akku wird nicht bis zum Abend halten.
    fr: La batterie ne tiendra pas jusqu’à ce soir.
    it: La batteria non reggerà fino a stasera.
    pt: A bateria não vai aguentar até a noite.
    ru: Батарея не продержится до вечера.
phrases:
  - es: aguantar la respiración
    en: to hold one’s breath
    bg: задържам дъха си
    de: den Atem anhalten
    fr: retenir sa respiration
    it: trattenere il respiro
    pt: prender a respiração
    ru: задерживать дыхание
