infinitive: mentir
rank: 387
publishedAt: 2026-12-14
image: [lying-face, crossed-fingers]
english: [lie, lies, lied, lied, lying]
meanings:
  en: [to lie (tell lies)]
  bg: [лъжа]
  de: [lügen]
  fr: [mentir]
  it: [mentire]
  pt: [mentir]
  ru: [лгать, врать]
synonyms: [engañar]
examples:
  - form: present tu
    es: Cuando _mientes_, te pones rojo.
    en: When you lie, you go red.
    bg: Когато лъжеш, се изчервяваш.
    de: Wenn du lügst, wirst du rot.
    fr: Quand tu mens, tu rougis.
    it: Quando menti, diventi rosso.
    pt: Quando você mente, fica vermelho.
    ru: Когда ты врёшь, ты краснеешь.
  - form: preterite el
    es: El candidato _mintió_ sobre sus estudios.
    en: The candidate lied about his education.
    bg: Кандидатът излъга за образованието си.
    de: Der Kandidat hat über seine Ausbildung gelogen.
    fr: Le candidat a menti sur ses études.
    it: Il candidato ha mentito sui suoi studi.
    pt: O candidato mentiu sobre sua formação.
    ru: Кандидат солгал о своём образовании.
  - form: conditional yo
    es: Yo jamás te _mentiría_ en algo tan serio.
    en: I would never lie to you about something so serious.
    bg: Никога не бих те излъгал за нещо толкова сериозно.
    de: Bei etwas so Ernstem würde ich dich niemals anlügen.
    fr: Jamais je ne te mentirais sur un sujet aussi grave.
    it: Non ti mentirei mai su una cosa così seria.
    pt: Eu jamais mentiria para você sobre algo tão sério.
    ru: Я бы никогда не солгал тебе о таких серьёзных вещах.
phrases:
  - es: miente más que habla
    en: he lies through his teeth
    bg: лъже, както диша
    de: er lügt wie gedruckt
    fr: il ment comme il respire
    it: mente come respira
    pt: mente que nem sente
    ru: врёт как дышит
