infinitive: calentar
rank: 482
publishedAt: 2026-12-14
image: [teapot, fire]
english: [heat, heats, heated, heated, heating]
meanings:
  en: [to heat, to warm up]
  bg: [загрявам, топля]
  de: [erwärmen, aufwärmen]
  fr: [chauffer, réchauffer, s’échauffer]
  it: [scaldare, riscaldare]
  pt: [esquentar, aquecer]
  ru: [греть, разогревать, разминаться]
reflexive: calentarse
synonyms: [templar]
antonyms: [enfriar]
examples:
  - form: present el
    es: Esta estufa _calienta_ toda la casa.
    en: This heater warms the whole house.
    bg: Тази печка топли цялата къща.
    de: Dieser Ofen heizt das ganze Haus.
    fr: Ce poêle chauffe toute la maison.
    it: Questa stufa scalda tutta la casa.
    pt: Este aquecedor esquenta a casa toda.
    ru: Эта печка обогревает весь дом.
  - form: preterite yo
    es: _Calenté_ las lentejas en el microondas.
    en: I heated up the lentils in the microwave.
    bg: Стоплих лещата в микровълновата.
    de: Ich habe die Linsen in der Mikrowelle aufgewärmt.
    fr: J’ai réchauffé les lentilles au micro-ondes.
    it: Ho scaldato le lenticchie nel microonde.
    pt: Esquentei a lentilha no micro-ondas.
    ru: Я разогрел чечевицу в микроволновке.
  - form: presentProgressive ellos
    es: Los suplentes ya _están calentando_ en la banda.
    en: The substitutes are already warming up on the touchline.
    bg: Резервите вече загряват край тъчлинията.
    de: Die Ersatzspieler wärmen sich schon an der Seitenlinie auf.
    fr: Les remplaçants s’échauffent déjà au bord du terrain.
    it: Le riserve si stanno già scaldando a bordo campo.
    pt: Os reservas já estão se aquecendo na lateral.
    ru: Запасные уже разминаются у боковой линии.
phrases:
  - es: calentarse la cabeza
    en: to rack one’s brains
    bg: блъскам си главата
    de: sich den Kopf zerbrechen
    fr: se casser la tête
    it: scervellarsi
    pt: esquentar a cabeça
    ru: ломать голову
