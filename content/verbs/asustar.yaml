infinitive: asustar
rank: 496
publishedAt: 2026-12-14
image: [ghost, fearful-face]
english: [frighten, frightens, frightened, frightened, frightening]
meanings:
  en: [to frighten, to scare]
  bg: [плаша, стряскам]
  de: [erschrecken, Angst machen]
  fr: [effrayer, faire peur]
  it: [spaventare]
  pt: [assustar]
  ru: [пугать]
reflexive: asustarse
synonyms: [espantar, atemorizar]
antonyms: [tranquilizar, calmar]
examples:
  - form: present ellos
    es: Los petardos _asustan_ a los animales.
    en: Firecrackers frighten animals.
    bg: Пиратките плашат животните.
    de: Böller machen Tieren Angst.
    fr: Les pétards effraient les animaux.
    it: I petardi spaventano gli animali.
    pt: As bombinhas assustam os animais.
    ru: Петарды пугают животных.
  - form: preterite el
    es: Un portazo nos _asustó_ a medianoche.
    en: A slamming door frightened us at midnight.
    bg: Една затръшната врата ни стресна в полунощ.
    de: Eine zuschlagende Tür hat uns um Mitternacht erschreckt.
    fr: Un claquement de porte nous a effrayés à minuit.
    it: Una porta sbattuta ci ha spaventato a mezzanotte.
    pt: Uma porta batendo nos assustou à meia-noite.
    ru: В полночь нас напугала хлопнувшая дверь.
  - form: presentPerfect tu
    es: ¡Ay, me _has asustado_ con esa máscara!
    en: Oh, you scared me with that mask!
    bg: Ох, изплаши ме с тази маска!
    de: Huch, du hast mich mit der Maske erschreckt!
    fr: Oh, tu m’as fait peur avec ce masque !
    it: Oddio, mi hai spaventato con quella maschera!
    pt: Ai, você me assustou com essa máscara!
    ru: Ой, ты напугал меня этой маской!
phrases:
  - es: dejarse asustar
    en: to let oneself be scared
    bg: оставям се да ме сплашат
    de: sich Angst machen lassen
    fr: se laisser effrayer
    it: lasciarsi spaventare
    pt: deixar-se assustar
    ru: давать себя запугать
