infinitive: herir
rank: 538
publishedAt: 2026-12-14
image: [face-with-head-bandage, drop-of-blood]
english: [wound, wounds, wounded, wounded, wounding]
meanings:
  en: [to wound, to hurt]
  bg: [ранявам, наранявам]
  de: [verletzen, verwunden]
  fr: [blesser]
  it: [ferire]
  pt: [ferir, magoar]
  ru: [ранить, задевать (чувства)]
reflexive: herirse
synonyms: [lastimar, lesionar, ofender]
antonyms: [curar]
examples:
  - form: present ellos
    es: A veces tus bromas _hieren_ a los demás.
    en: Sometimes your jokes hurt other people.
    bg: Понякога шегите ти нараняват другите.
    de: Manchmal verletzen deine Witze andere.
    fr: Parfois, tes plaisanteries blessent les autres.
    it: A volte le tue battute feriscono gli altri.
    pt: Às vezes suas piadas magoam os outros.
    ru: Иногда твои шутки ранят других.
  - form: preterite el
    es: El toro _hirió_ a dos corredores.
    en: The bull injured two runners.
    bg: Бикът рани двама от бягащите.
    de: Der Stier verletzte zwei Läufer.
    fr: Le taureau a blessé deux coureurs.
    it: Il toro ha ferito due corridori.
    pt: O touro feriu dois corredores.
    ru: Бык ранил двух бегунов.
  - form: presentPerfect yo
    es: Perdona si te _he herido_ sin querer.
    en: I’m sorry if I have hurt you without meaning to.
    bg: Извинявай, ако съм те наранил, без да искам.
    de: Entschuldige, wenn ich dich ungewollt verletzt habe.
    fr: Pardon si je t’ai blessé sans le vouloir.
    it: Scusa se ti ho ferito senza volerlo.
    pt: Desculpe se magoei você sem querer.
    ru: Прости, если я нечаянно тебя задел.
phrases:
  - es: herir los sentimientos de alguien
    en: to hurt someone’s feelings
    bg: наранявам чувствата на някого
    de: jemandes Gefühle verletzen
    fr: blesser quelqu’un dans ses sentiments
    it: ferire i sentimenti di qualcuno
    pt: ferir os sentimentos de alguém
    ru: задевать чьи-то чувства
