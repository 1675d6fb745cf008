infinitive: descansar
rank: 443
publishedAt: 2027-02-15
image: [relieved-face, couch-and-lamp]
english: [rest, rests, rested, rested, resting]
meanings:
  en: [to rest, to have a break]
  bg: [почивам си]
  de: [sich ausruhen, Pause machen]
  fr: [se reposer]
  it: [riposare, riposarsi]
  pt: [descansar]
  ru: [отдыхать]
synonyms: [reposar, relajarse]
antonyms: [trabajar, cansarse]
examples:
  - form: present ellos
    es: Los camareros de este bar _descansan_ los lunes.
    en: The waiters at this bar have Mondays off.
    bg: Сервитьорите в този бар почиват в понеделник.
    de: Die Kellner dieser Bar haben montags frei.
    fr: Les serveurs de ce bar sont de repos le lundi.
    it: I camerieri di questo bar riposano il lunedì.
    pt: Os garçons deste bar folgam às segundas.
    ru: Официанты этого бара отдыхают по понедельникам.
  - form: preterite nosotros
    es: Tras la subida, _descansamos_ bajo una encina.
    en: After the climb, we rested under an oak tree.
    bg: След изкачването си починахме под един дъб.
    de: Nach dem Aufstieg ruhten wir uns unter einer Steineiche aus.
    fr: Après la montée, nous nous sommes reposés sous un chêne vert.
    it: Dopo la salita ci siamo riposati sotto un leccio.
    pt: Depois da subida, descansamos debaixo de um carvalho.
    ru: После подъёма мы отдохнули под дубом.
  - form: imperative el
    es: _Descanse_ unos días y beba mucha agua.
    en: Rest for a few days and drink plenty of water.
    bg: Починете си няколко дни и пийте много вода.
    de: Ruhen Sie sich ein paar Tage aus und trinken Sie viel Wasser.
    fr: Reposez-vous quelques jours et buvez beaucoup d’eau.
    it: Si riposi qualche giorno e beva molta acqua.
    pt: Descanse alguns dias e beba muita água.
    ru: Отдохните несколько дней и пейте много воды.
phrases:
  - es: ¡Que descanses!
    en: Sleep well!
    bg: Лека нощ!
    de: Schlaf gut!
    fr: Repose-toi bien !
    it: Buon riposo!
    pt: Bom descanso!
    ru: Спокойной ночи!
