infinitive: odiar
rank: 561
publishedAt: 2027-05-03
image: [pouting-face, black-heart]
english: [hate, hates, hated, hated, hating]
meanings:
  en: [to hate]
  bg: [мразя]
  de: [hassen]
  fr: [détester, haïr]
  it: [odiare]
  pt: [odiar]
  ru: [ненавидеть]
synonyms: [detestar, aborrecer]
antonyms: [amar, adorar]
examples:
  - form: present yo
    es: _Odio_ hacer cola en el supermercado.
    en: I hate queuing at the supermarket.
    bg: Мразя да чакам на опашка в супермаркета.
    de: Ich hasse es, im Supermarkt Schlange zu stehen.
    fr: Je déteste faire la queue au supermarché.
    it: Odio fare la fila al supermercato.
    pt: Odeio pegar fila no supermercado.
    ru: Ненавижу стоять в очереди в супермаркете.
  - form: preterite el
    es: Carmen _odió_ aquel uniforme desde el primer día.
    en: Carmen hated that uniform from day one.
    bg: Кармен намрази онази униформа от първия ден.
    de: Carmen hasste diese Uniform vom ersten Tag an.
    fr: Carmen a détesté cet uniforme dès le premier jour.
    it: Carmen ha odiato quella divisa fin dal primo giorno.
    pt: Carmen odiou aquele uniforme desde o primeiro dia.
    ru: Кармен возненавидела ту форму с первого дня.
  - form: imperfect tu
    es: Pero ¿tú no _odiabas_ las lentejas?
    en: But didn’t you use to hate lentils?
    bg: Ама ти не мразеше ли лещата?
    de: Aber hast du Linsen nicht immer gehasst?
    fr: Mais tu ne détestais pas les lentilles, toi ?
    it: Ma tu non odiavi le lenticchie?
    pt: Mas você não odiava lentilha?
    ru: Разве ты не ненавидел чечевицу?
phrases:
  - es: odiar a muerte
    en: to hate with a passion
    bg: мразя до смърт
    de: auf den Tod hassen
    fr: haïr à mort
    it: odiare a morte
    pt: odiar mortalmente
    ru: смертельно ненавидеть
