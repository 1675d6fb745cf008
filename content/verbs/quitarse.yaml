infinitive: quitarse
rank: 243
publishedAt: 2026-12-14
image: [top-hat, up-right-arrow]
english: [take off, takes off, took off, taken off, taking off]
meanings:
  en: [to take off (clothes), to get out of the way]
  bg: [събличам, свалям, отдръпвам се]
  de: [ausziehen (Kleidung), abnehmen (Hut), aus dem Weg gehen]
  fr: [enlever (un vêtement), se pousser]
  it: [togliersi]
  pt: [tirar (a roupa), sair da frente]
  ru: [снимать с себя, отходить]
synonyms: [apartarse]
antonyms: [ponerse]
examples:
  - form: present nosotros
    es: Siempre _nos quitamos_ los zapatos al entrar.
    en: We always take our shoes off when we come in.
    bg: Винаги си събуваме обувките на влизане.
    de: Wir ziehen beim Hereinkommen immer die Schuhe aus.
    fr: Nous enlevons toujours nos chaussures en entrant.
    it: Ci togliamo sempre le scarpe quando entriamo.
    pt: Sempre tiramos os sapatos ao entrar.
    ru: Мы всегда снимаем обувь, когда заходим.
  - form: preterite el
    es: La jueza _se quitó_ las gafas y suspiró.
    en: The judge took off her glasses and sighed.
    bg: Съдийката свали очилата си и въздъхна.
    de: Die Richterin nahm die Brille ab und seufzte.
    fr: La juge a enlevé ses lunettes et a soupiré.
    it: La giudice si è tolta gli occhiali e ha sospirato.
    pt: A juíza tirou os óculos e suspirou.
    ru: Судья сняла очки и вздохнула.
  - form: imperative tu
    es: _Quítate_ esa camiseta, que está empapada.
    en: Take that T-shirt off, it’s soaking wet.
    bg: Съблечи тази тениска, цялата е мокра.
    de: Zieh das T-Shirt aus, es ist klatschnass.
    fr: Enlève ce tee-shirt, il est trempé.
    it: Togliti quella maglietta, è fradicia.
    pt: Tire essa camiseta, está encharcada.
    ru: Сними эту футболку, она насквозь мокрая.
phrases:
  - es: quitarse un peso de encima
    en: to get a weight off one’s mind
    bg: пада ми камък от сърцето
    de: eine Last loswerden
    fr: se libérer d’un poids
    it: togliersi un peso
    pt: tirar um peso das costas
    ru: сбросить груз с плеч
