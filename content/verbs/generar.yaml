infinitive: generar
rank: 165
publishedAt: 2026-12-14
image: [high-voltage, gear]
english: [generate, generates, generated, generated, generating]
meanings:
  en: [to generate, to create]
  bg: [генерирам, пораждам, създавам]
  de: [erzeugen, hervorrufen]
  fr: [générer, produire]
  it: [generare, produrre]
  pt: [gerar]
  ru: [вырабатывать, порождать, создавать]
synonyms: [producir, crear, causar]
examples:
  - form: present nosotros
    es: En casa _generamos_ muy poca basura.
    en: We generate very little rubbish at home.
    bg: Вкъщи генерираме много малко боклук.
    de: Zu Hause erzeugen wir sehr wenig Müll.
    fr: À la maison, nous produisons très peu de déchets.
    it: In casa produciamo pochissimi rifiuti.
    pt: Em casa geramos muito pouco lixo.
    ru: Дома мы производим очень мало мусора.
  - form: preterite el
    es: La decisión del árbitro _generó_ mucha polémica.
    en: The referee’s decision generated a lot of controversy.
    bg: Решението на съдията породи много спорове.
    de: Die Entscheidung des Schiedsrichters löste heftige Diskussionen aus.
    fr: La décision de l’arbitre a suscité une vive polémique.
    it: La decisione dell’arbitro ha generato molte polemiche.
    pt: A decisão do árbitro gerou muita polêmica.
    ru: Решение судьи вызвало много споров.
  - form: future ellos
    es: Estos molinos _generarán_ electricidad para toda la comarca.
    en: These wind turbines will generate electricity for the whole district.
    bg: Тези вятърни турбини ще произвеждат ток за цялата област.
    de: Diese Windräder werden Strom für die ganze Gegend erzeugen.
    fr: Ces éoliennes produiront de l’électricité pour toute la région.
    it: Queste pale eoliche genereranno elettricità per tutta la zona.
    pt: Estas turbinas eólicas vão gerar eletricidade para toda a região.
    ru: Эти ветряки будут вырабатывать электричество для всей округи.
phrases:
  - es: generar empleo
    en: to create jobs
    bg: създавам работни места
    de: Arbeitsplätze schaffen
    fr: créer des emplois
    it: creare posti di lavoro
    pt: gerar empregos
    ru: создавать рабочие места
