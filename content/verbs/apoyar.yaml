infinitive: apoyar
rank: 196
publishedAt: 2026-12-14
image: [people-hugging, flexed-biceps]
english: [support, supports, supported, supported, supporting]
meanings:
  en: [to support, to lean, to rest (something on)]
  bg: [подкрепям, облягам]
  de: [unterstützen, anlehnen]
  fr: [soutenir, appuyer]
  it: [sostenere, appoggiare]
  pt: [apoiar, encostar]
  ru: [поддерживать, прислонять]
reflexive: apoyarse
synonyms: [respaldar, ayudar]
antonyms: [oponerse]
examples:
  - form: present ellos
    es: Mis amigas me _apoyan_ en todo.
    en: My friends support me in everything.
    bg: Приятелките ми ме подкрепят във всичко.
    de: Meine Freundinnen unterstützen mich bei allem.
    fr: Mes amies me soutiennent en tout.
    it: Le mie amiche mi sostengono in tutto.
    pt: Minhas amigas me apoiam em tudo.
    ru: Подруги поддерживают меня во всём.
  - form: preterite yo
    es: _Apoyé_ la bici contra la pared.
    en: I leant the bike against the wall.
    bg: Подпрях колелото на стената.
    de: Ich lehnte das Fahrrad an die Wand.
    fr: J’ai appuyé le vélo contre le mur.
    it: Ho appoggiato la bici al muro.
    pt: Encostei a bicicleta na parede.
    ru: Я прислонил велосипед к стене.
  - form: future nosotros
    es: Hagas lo que hagas, te _apoyaremos_.
    en: Whatever you do, we’ll support you.
    bg: Каквото и да направиш, ще те подкрепим.
    de: Was du auch tust, wir werden dich unterstützen.
    fr: Quoi que tu fasses, nous te soutiendrons.
    it: Qualunque cosa tu faccia, ti sosterremo.
    pt: Faça o que fizer, vamos apoiar você.
    ru: Что бы ты ни сделал, мы тебя поддержим.
phrases:
  - es: apoyar una causa
    en: to support a cause
    bg: подкрепям кауза
    de: eine Sache unterstützen
    fr: soutenir une cause
    it: sostenere una causa
    pt: apoiar uma causa
    ru: поддерживать общее дело
