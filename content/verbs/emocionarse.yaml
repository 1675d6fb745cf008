infinitive: emocionarse
rank: 432
publishedAt: 2026-12-14
image: [face-holding-back-tears, sparkling-heart]
english: [get emotional, gets emotional, got emotional, got emotional, getting emotional]
meanings:
  en: [to get emotional, to be moved, to get excited]
  bg: [вълнувам се, трогвам се]
  de: [gerührt sein, sich begeistern]
  fr: [être ému, s’enthousiasmer]
  it: [emozionarsi, commuoversi]
  pt: [emocionar-se, empolgar-se]
  ru: [быть растроганным, волноваться]
synonyms: [conmoverse, entusiasmarse]
examples:
  - form: present yo
    es: _Me emociono_ cada vez que oigo esa canción.
    en: I get emotional every time I hear that song.
    bg: Вълнувам се всеки път, когато чуя тази песен.
    de: Ich bin jedes Mal gerührt, wenn ich dieses Lied höre.
    fr: Je suis ému chaque fois que j’entends cette chanson.
    it: Mi emoziono ogni volta che sento quella canzone.
    pt: Eu me emociono toda vez que ouço essa música.
    ru: Эта песня трогает меня каждый раз, когда я её слышу.
  - form: preterite ellos
    es: Los abuelos _se emocionaron_ al ver al bebé.
    en: The grandparents were moved when they saw the baby.
    bg: Бабата и дядото се трогнаха, като видяха бебето.
    de: Die Großeltern waren gerührt, als sie das Baby sahen.
    fr: Les grands-parents ont été émus en voyant le bébé.
    it: I nonni si sono commossi vedendo il neonato.
    pt: Os avós se emocionaram ao ver o bebê.
    ru: Бабушка и дедушка растрогались, увидев малыша.
  - form: negativeImperative vosotros
    es: _No os emocionéis_, que todavía no hemos ganado.
    en: Don’t get too excited, we haven’t won yet.
    bg: Не се въодушевявайте, още не сме спечелили.
    de: Freut euch nicht zu früh, wir haben noch nicht gewonnen.
    fr: Ne vous emballez pas, nous n’avons pas encore gagné.
    it: Non esaltatevi, non abbiamo ancora vinto.
    pt: Não se empolguem, ainda não ganhamos.
    ru: Не радуйтесь раньше времени, мы ещё не выиграли.
phrases:
  - es: emocionarse hasta las lágrimas
    en: to be moved to tears
    bg: трогвам се до сълзи
    de: zu Tränen gerührt sein
    fr: être ému aux larmes
    it: commuoversi fino alle lacrime
    pt: emocionar-se até as lágrimas
    ru: растрогаться до слёз
