infinitive: fabricar
rank: 540
publishedAt: 2026-12-14
image: [factory, mechanical-arm]
english: [manufacture, manufactures, manufactured, manufactured, manufacturing]
meanings:
  en: [to manufacture, to make]
  bg: [произвеждам, изработвам]
  de: [herstellen, fertigen]
  fr: [fabriquer]
  it: [fabbricare, produrre]
  pt: [fabricar]
  ru: [производить, изготавливать]
synonyms: [producir, elaborar]
examples:
  - form: present el
    es: Esta empresa _fabrica_ zapatos en Alicante.
    en: This company manufactures shoes in Alicante.
    bg: Тази фирма произвежда обувки в Аликанте.
    de: Diese Firma stellt in Alicante Schuhe her.
    fr: Cette entreprise fabrique des chaussures à Alicante.
    it: Questa azienda fabbrica scarpe ad Alicante.
    pt: Esta empresa fabrica sapatos em Alicante.
    ru: Эта компания производит обувь в Аликанте.
  - form: preterite yo
    es: _Fabriqué_ una lámpara con una botella vieja.
    en: I made a lamp out of an old bottle.
    bg: Изработих лампа от стара бутилка.
    de: Ich habe aus einer alten Flasche eine Lampe gebaut.
    fr: J’ai fabriqué une lampe avec une vieille bouteille.
    it: Ho fabbricato una lampada con una vecchia bottiglia.
    pt: Fiz uma luminária com uma garrafa velha.
    ru: Я смастерил лампу из старой бутылки.
  - form: imperfect ellos
    es: En este taller _fabricaban_ guitarras a mano.
    en: They used to make guitars by hand in this workshop.
    bg: В тази работилница изработваха китари на ръка.
    de: In dieser Werkstatt fertigten sie früher Gitarren von Hand.
    fr: Dans cet atelier, ils fabriquaient des guitares à la main.
    it: In questo laboratorio fabbricavano chitarre a mano.
    pt: Nesta oficina, eles fabricavam violões à mão.
    ru: В этой мастерской вручную изготавливали гитары.
phrases:
  - es: fabricar en serie
    en: to mass-produce
    bg: произвеждам серийно
    de: in Serie herstellen
    fr: fabriquer en série
    it: produrre in serie
    pt: fabricar em série
    ru: производить серийно
