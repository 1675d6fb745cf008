infinitive: aclarar
rank: 350
publishedAt: 2026-12-14
image: [light-bulb, red-question-mark]
english: [clarify, clarifies, clarified, clarified, clarifying]
meanings:
  en: [to clarify, to rinse, to lighten]
  bg: [изяснявам, изплаквам, изсветлявам]
  de: [klären, ausspülen, aufhellen]
  fr: [clarifier, rincer, éclaircir]
  it: [chiarire, sciacquare, schiarire]
  pt: [esclarecer, enxaguar, clarear]
  ru: [прояснять, ополаскивать, осветлять]
reflexive: aclararse
synonyms: [explicar, enjuagar]
antonyms: [confundir, oscurecer]
examples:
  - form: present el
    es: El sol me _aclara_ el pelo en verano.
    en: The sun lightens my hair in summer.
    bg: Слънцето ми изсветлява косата през лятото.
    de: Die Sonne hellt im Sommer meine Haare auf.
    fr: Le soleil m’éclaircit les cheveux en été.
    it: D’estate il sole mi schiarisce i capelli.
    pt: O sol clareia meu cabelo no verão.
    ru: Летом волосы у меня светлеют от солнца.
  - form: preterite nosotros
    es: Al final _aclaramos_ el malentendido con una llamada.
    en: In the end we cleared up the misunderstanding with a phone call.
    bg: Накрая изяснихме недоразумението с едно обаждане.
    de: Am Ende haben wir das Missverständnis mit einem Anruf geklärt.
    fr: Finalement, nous avons dissipé le malentendu par un coup de fil.
    it: Alla fine abbiamo chiarito il malinteso con una telefonata.
    pt: No fim esclarecemos o mal-entendido com um telefonema.
    ru: В итоге мы уладили недоразумение одним звонком.
  - form: imperative tu
    es: _Aclara_ bien los vasos, que tienen jabón.
    en: Rinse the glasses well; they’re soapy.
    bg: Изплакни добре чашите, по тях има препарат.
    de: Spül die Gläser gut aus, da ist noch Spülmittel dran.
    fr: Rince bien les verres, ils sont pleins de savon.
    it: Sciacqua bene i bicchieri, sono insaponati.
    pt: Enxágue bem os copos, estão com sabão.
    ru: Хорошо ополосни стаканы, они в мыле.
phrases:
  - es: aclarar una duda
    en: to clear up a query
    bg: изяснявам въпрос
    de: eine Frage klären
    fr: éclaircir un point
    it: chiarire un dubbio
    pt: esclarecer uma dúvida
    ru: прояснить вопрос
