infinitive: conducir
rank: 220
publishedAt: 2026-12-14
image: [automobile, motorway]
english: [drive, drives, drove, driven, driving]
meanings:
  en: [to drive, to lead]
  bg: [шофирам, карам, водя]
  de: [fahren (ein Fahrzeug), führen]
  fr: [conduire, mener]
  it: [guidare, condurre]
  pt: [dirigir, conduzir]
  ru: [водить (машину), вести]
synonyms: [guiar, llevar]
examples:
  - form: present yo
    es: Casi nunca _conduzco_ de noche.
    en: I hardly ever drive at night.
    bg: Почти никога не шофирам нощем.
    de: Ich fahre fast nie nachts.
    fr: Je ne conduis presque jamais la nuit.
    it: Non guido quasi mai di notte.
    pt: Quase nunca dirijo à noite.
    ru: Я почти никогда не вожу машину ночью.
  - form: preterite el
    es: Ana _condujo_ hasta Bilbao sin parar.
    en: Ana drove to Bilbao without stopping.
    bg: Ана кара до Билбао, без да спира.
    de: Ana fuhr ohne Pause bis Bilbao.
    fr: Ana a conduit jusqu’à Bilbao sans s’arrêter.
    it: Ana ha guidato fino a Bilbao senza fermarsi.
    pt: Ana dirigiu até Bilbao sem parar.
    ru: Ана вела машину до Бильбао без остановок.
  - form: imperative tu
    es: _Conduce_ despacio, que hay hielo en la carretera.
    en: Drive slowly, there’s ice on the road.
    bg: Карай бавно, че има лед по пътя.
    de: Fahr langsam, die Straße ist vereist.
    fr: Conduis doucement, il y a du verglas sur la route.
    it: Guida piano, c’è ghiaccio sulla strada.
    pt: Dirija devagar, que há gelo na estrada.
    ru: Веди машину медленно, на дороге гололёд.
phrases:
  - es: carné de conducir
    en: driving licence
    bg: шофьорска книжка
    de: Führerschein
    fr: permis de conduire
    it: patente di guida
    pt: carteira de motorista
    ru: водительские права
