infinitive: amar
rank: 233
publishedAt: 2026-12-14
image: [heart-hands, red-heart]
english: [love, loves, loved, loved, loving]
meanings:
  en: [to love]
  bg: [обичам]
  de: [lieben]
  fr: [aimer]
  it: [amare]
  pt: [amar]
  ru: [любить]
synonyms: [querer, adorar]
antonyms: [odiar]
examples:
  - form: present ellos
    es: Los buenos maestros _aman_ su profesión.
    en: Good teachers love their profession.
    bg: Добрите учители обичат професията си.
    de: Gute Lehrer lieben ihren Beruf.
    fr: Les bons enseignants aiment leur métier.
    it: I bravi insegnanti amano il loro mestiere.
    pt: Os bons professores amam sua profissão.
    ru: Хорошие учителя любят свою профессию.
  - form: preterite el
    es: El poeta la _amó_ en secreto toda su vida.
    en: The poet loved her in secret all his life.
    bg: Поетът я обичаше тайно през целия си живот.
    de: Der Dichter liebte sie sein Leben lang heimlich.
    fr: Le poète l’a aimée en secret toute sa vie.
    it: Il poeta la amò in segreto per tutta la vita.
    pt: O poeta a amou em segredo a vida inteira.
    ru: Поэт тайно любил её всю жизнь.
  - form: future yo
    es: Pase lo que pase, siempre te _amaré_.
    en: Whatever happens, I will always love you.
    bg: Каквото и да стане, винаги ще те обичам.
    de: Was auch passiert, ich werde dich immer lieben.
    fr: Quoi qu’il arrive, je t’aimerai toujours.
    it: Qualunque cosa accada, ti amerò sempre.
    pt: Aconteça o que acontecer, sempre vou te amar.
    ru: Что бы ни случилось, я всегда буду тебя любить.
phrases:
  - es: amar con locura
    en: to love madly
    bg: обичам до полуда
    de: wahnsinnig lieben
    fr: aimer à la folie
    it: amare alla follia
    pt: amar loucamente
    ru: любить без памяти
