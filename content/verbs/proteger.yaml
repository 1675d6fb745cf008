infinitive: proteger
rank: 184
publishedAt: 2026-12-14
image: [shield, baby-chick]
english: [protect, protects, protected, protected, protecting]
meanings:
  en: [to protect]
  bg: [защитавам, пазя]
  de: [schützen, beschützen]
  fr: [protéger]
  it: [proteggere]
  pt: [proteger]
  ru: [защищать, охранять]
reflexive: protegerse
synonyms: [defender, resguardar]
antonyms: [atacar]
examples:
  - form: present yo
    es: En invierno _protejo_ las plantas con un plástico.
    en: In winter I protect the plants with plastic sheeting.
    bg: През зимата пазя растенията с найлон.
    de: Im Winter schütze ich die Pflanzen mit einer Folie.
    fr: En hiver, je protège les plantes avec une bâche.
    it: D’inverno proteggo le piante con un telo di plastica.
    pt: No inverno, protejo as plantas com um plástico.
    ru: Зимой я защищаю растения плёнкой.
  - form: preterite el
    es: El casco lo _protegió_ del golpe.
    en: The helmet protected him from the impact.
    bg: Каската го предпази от удара.
    de: Der Helm schützte ihn vor dem Aufprall.
    fr: Le casque l’a protégé du choc.
    it: Il casco lo ha protetto dall’urto.
    pt: O capacete o protegeu da pancada.
    ru: Шлем защитил его от удара.
  - form: imperfect ellos
    es: Estas murallas _protegían_ la ciudad de los piratas.
    en: These walls used to protect the city from pirates.
    bg: Тези стени са защитавали града от пиратите.
    de: Diese Mauern schützten die Stadt vor Piraten.
    fr: Ces remparts protégeaient la ville des pirates.
    it: Queste mura proteggevano la città dai pirati.
    pt: Estas muralhas protegiam a cidade dos piratas.
    ru: Эти стены защищали город от пиратов.
phrases:
  - es: proteger el medio ambiente
    en: to protect the environment
    bg: опазвам околната среда
    de: die Umwelt schützen
    fr: protéger l’environnement
    it: proteggere l’ambiente
    pt: proteger o meio ambiente
    ru: охранять окружающую среду
