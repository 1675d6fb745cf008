infinitive: animar
rank: 513
publishedAt: 2027-04-05
image: [megaphone, raising-hands]
english: [encourage, encourages, encouraged, encouraged, encouraging]
meanings:
  en: [to encourage, to cheer up, to cheer on]
  bg: [насърчавам, ободрявам, подкрепям]
  de: [ermutigen, aufmuntern, anfeuern]
  fr: [encourager, remonter le moral]
  it: [incoraggiare, tirare su]
  pt: [incentivar, animar, torcer por]
  ru: [подбадривать, воодушевлять, болеть за]
reflexive: animarse
synonyms: [alentar, motivar]
antonyms: [desanimar]
examples:
  - form: present el
    es: Esta canción me _anima_ en los días grises.
    en: This song cheers me up on grey days.
    bg: Тази песен ме ободрява в мрачните дни.
    de: Dieses Lied muntert mich an grauen Tagen auf.
    fr: Cette chanson me remonte le moral les jours gris.
    it: Questa canzone mi tira su nelle giornate grigie.
    pt: Esta música me anima nos dias cinzentos.
    ru: Эта песня поднимает мне настроение в серые дни.
  - form: preterite tu
    es: Tú me _animaste_ a estudiar medicina.
    en: You encouraged me to study medicine.
    bg: Ти ме насърчи да уча медицина.
    de: Du hast mich ermutigt, Medizin zu studieren.
    fr: C’est toi qui m’as encouragé à étudier la médecine.
    it: Sei stato tu a incoraggiarmi a studiare medicina.
    pt: Você me incentivou a estudar medicina.
    ru: Это ты вдохновил меня изучать медицину.
  - form: future nosotros
    es: Te _animaremos_ desde la línea de meta.
    en: We’ll cheer you on from the finish line.
    bg: Ще те подкрепяме от финалната линия.
    de: Wir werden dich von der Ziellinie aus anfeuern.
    fr: Nous t’encouragerons depuis la ligne d’arrivée.
    it: Faremo il tifo per te dal traguardo.
    pt: Vamos torcer por você da linha de chegada.
    ru: Мы будем болеть за тебя на финише.
phrases:
  - es: ¡Anima esa cara!
    en: Cheer up!
    bg: Горе главата!
    de: Kopf hoch!
    fr: Ne fais pas cette tête !
    it: Su con la vita!
    pt: Melhora essa cara!
    ru: Выше нос!
