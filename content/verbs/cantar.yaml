infinitive: cantar
rank: 244
publishedAt: 2026-12-14
image: [singer, musical-notes]
english: [sing, sings, sang, sung, singing]
meanings:
  en: [to sing]
  bg: [пея]
  de: [singen]
  fr: [chanter]
  it: [cantare]
  pt: [cantar]
  ru: [петь]
synonyms: [entonar]
examples:
  - form: present tu
    es: _Cantas_ mucho mejor que yo.
    en: You sing much better than I do.
    bg: Пееш много по-добре от мен.
    de: Du singst viel besser als ich.
    fr: Tu chantes bien mieux que moi.
    it: Canti molto meglio di me.
    pt: Você canta muito melhor do que eu.
    ru: Ты поёшь гораздо лучше меня.
  - form: preterite nosotros
    es: Anoche _cantamos_ hasta quedarnos sin voz.
    en: Last night we sang until we lost our voices.
    bg: Снощи пяхме, докато останахме без глас.
    de: Gestern Abend haben wir gesungen, bis wir heiser waren.
    fr: Hier soir, nous avons chanté à en perdre la voix.
    it: Ieri sera abbiamo cantato fino a restare senza voce.
    pt: Ontem à noite cantamos até ficar sem voz.
    ru: Вчера вечером мы пели, пока не охрипли.
  - form: imperfect el
    es: Mi padre me _cantaba_ nanas para dormirme.
    en: My father used to sing me lullabies to get me to sleep.
    bg: Баща ми ми пееше приспивни песни, за да заспя.
    de: Mein Vater sang mir zum Einschlafen Wiegenlieder vor.
    fr: Mon père me chantait des berceuses pour m’endormir.
    it: Mio padre mi cantava le ninne nanne per farmi dormire.
    pt: Meu pai cantava canções de ninar para eu dormir.
    ru: Папа пел мне колыбельные, чтобы я уснул.
phrases:
  - es: ser coser y cantar
    en: to be a piece of cake
    bg: лесно като детска игра
    de: ein Kinderspiel sein
    fr: être un jeu d’enfant
    it: essere un gioco da ragazzi
    pt: ser moleza
    ru: проще простого
