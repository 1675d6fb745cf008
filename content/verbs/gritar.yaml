infinitive: gritar
rank: 397
publishedAt: 2027-01-11
image: [face-screaming-in-fear, megaphone]
english: [shout, shouts, shouted, shouted, shouting]
meanings:
  en: [to shout, to scream]
  bg: [викам, крещя]
  de: [schreien, rufen]
  fr: [crier]
  it: [gridare, urlare]
  pt: [gritar]
  ru: [кричать]
synonyms: [chillar, vocear]
antonyms: [susurrar]
examples:
  - form: present el
    es: El entrenador _grita_ mucho durante los partidos.
    en: The coach shouts a lot during matches.
    bg: Треньорът вика много по време на мачовете.
    de: Der Trainer schreit während der Spiele viel.
    fr: L’entraîneur crie beaucoup pendant les matchs.
    it: L’allenatore grida molto durante le partite.
    pt: O treinador grita muito durante os jogos.
    ru: Тренер много кричит во время матчей.
  - form: preterite yo
    es: _Grité_ tu nombre, pero no me oíste.
    en: I shouted your name, but you didn’t hear me.
    bg: Извиках името ти, но ти не ме чу.
    de: Ich habe deinen Namen gerufen, aber du hast mich nicht gehört.
    fr: J’ai crié ton nom, mais tu ne m’as pas entendu.
    it: Ho gridato il tuo nome, ma non mi hai sentito.
    pt: Gritei seu nome, mas você não me ouviu.
    ru: Я выкрикнул твоё имя, но ты меня не услышал.
  - form: negativeImperative tu
    es: _No grites_, que vas a despertar al bebé.
    en: Don’t shout, you’re going to wake the baby.
    bg: Не викай, ще събудиш бебето.
    de: Schrei nicht, du weckst noch das Baby.
    fr: Ne crie pas, tu vas réveiller le bébé.
    it: Non gridare, che svegli il bambino.
    pt: Não grite, que você vai acordar o bebê.
    ru: Не кричи, а то разбудишь малыша.
phrases:
  - es: gritar a los cuatro vientos
    en: to shout from the rooftops
    bg: разтръбявам навсякъде
    de: in alle Welt hinausposaunen
    fr: crier sur tous les toits
    it: gridare ai quattro venti
    pt: gritar aos quatro ventos
    ru: кричать на каждом углу
