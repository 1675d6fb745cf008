infinitive: distribuir
rank: 544
publishedAt: 2026-12-14
image: [articulated-lorry, world-map]
english: [distribute, distributes, distributed, distributed, distributing]
meanings:
  en: [to distribute, to share out]
  bg: [разпределям, разпространявам]
  de: [verteilen, vertreiben]
  fr: [distribuer, répartir]
  it: [distribuire]
  pt: [distribuir]
  ru: [распределять, распространять]
synonyms: [repartir]
examples:
  - form: present el
    es: Nuestra cooperativa _distribuye_ aceite por toda Europa.
    en: Our cooperative distributes olive oil throughout Europe.
    bg: Нашата кооперация доставя зехтин в цяла Европа.
    de: Unsere Genossenschaft vertreibt Olivenöl in ganz Europa.
    fr: Notre coopérative distribue de l’huile dans toute l’Europe.
    it: La nostra cooperativa distribuisce olio in tutta Europa.
    pt: Nossa cooperativa distribui azeite por toda a Europa.
    ru: Наш кооператив поставляет оливковое масло по всей Европе.
  - form: preterite ellos
    es: Los voluntarios _distribuyeron_ mantas entre los afectados.
    en: The volunteers distributed blankets among those affected.
    bg: Доброволците раздадоха одеяла на пострадалите.
    de: Die Freiwilligen verteilten Decken an die Betroffenen.
    fr: Les bénévoles ont distribué des couvertures aux sinistrés.
    it: I volontari hanno distribuito coperte alle persone colpite.
    pt: Os voluntários distribuíram cobertores entre os atingidos.
    ru: Волонтёры раздали одеяла пострадавшим.
  - form: future nosotros
    es: _Distribuiremos_ a los invitados en ocho mesas.
    en: We’ll spread the guests across eight tables.
    bg: Ще разпределим гостите на осем маси.
    de: Wir werden die Gäste auf acht Tische verteilen.
    fr: Nous répartirons les invités sur huit tables.
    it: Distribuiremo gli invitati su otto tavoli.
    pt: Vamos distribuir os convidados em oito mesas.
    ru: Мы рассадим гостей за восемь столов.
phrases:
  - es: distribuir las tareas
    en: to share out the tasks
    bg: разпределям задачите
    de: die Aufgaben verteilen
    fr: répartir les tâches
    it: distribuire i compiti
    pt: distribuir as tarefas
    ru: распределять обязанности
