infinitive: establecer
rank: 137
publishedAt: 2026-12-14
image: [classical-building, triangular-flag]
english: [establish, establishes, established, established, establishing]
meanings:
  en: [to establish, to set]
  bg: [установявам, определям]
  de: [festlegen, aufstellen, errichten]
  fr: [établir, fixer]
  it: [stabilire]
  pt: [estabelecer]
  ru: [устанавливать, учреждать]
reflexive: establecerse
synonyms: [fijar, fundar]
antonyms: [abolir]
examples:
  - form: present el
    es: El contrato _establece_ un plazo de seis meses.
    en: The contract sets a period of six months.
    bg: Договорът определя срок от шест месеца.
    de: Der Vertrag legt eine Frist von sechs Monaten fest.
    fr: Le contrat fixe un délai de six mois.
    it: Il contratto stabilisce un termine di sei mesi.
    pt: O contrato estabelece um prazo de seis meses.
    ru: Договор устанавливает срок в шесть месяцев.
  - form: preterite nosotros
    es: Al irnos a vivir juntos, _establecimos_ turnos de limpieza.
    en: When we moved in together, we set up a cleaning rota.
    bg: Когато заживяхме заедно, определихме график за чистене.
    de: Als wir zusammenzogen, haben wir einen Putzplan aufgestellt.
    fr: En emménageant ensemble, nous avons établi des tours de ménage.
    it: Quando siamo andati a vivere insieme, abbiamo stabilito dei turni di pulizia.
    pt: Quando fomos morar juntos, estabelecemos turnos de limpeza.
    ru: Съехавшись, мы установили график уборки.
  - form: presentSubjunctive tu
    es: Es importante que _establezcas_ tus prioridades.
    en: It’s important that you set your priorities.
    bg: Важно е да определиш приоритетите си.
    de: Es ist wichtig, dass du deine Prioritäten festlegst.
    fr: Il est important que tu établisses tes priorités.
    it: È importante che tu stabilisca le tue priorità.
    pt: É importante que você estabeleça suas prioridades.
    ru: Важно, чтобы ты расставил приоритеты.
phrases:
  - es: establecer contacto
    en: to make contact
    bg: установявам контакт
    de: Kontakt aufnehmen
    fr: établir le contact
    it: stabilire un contatto
    pt: estabelecer contato
    ru: установить контакт
