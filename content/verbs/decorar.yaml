infinitive: decorar
rank: 524
publishedAt: 2026-12-14
image: [christmas-tree, ribbon]
english: [decorate, decorates, decorated, decorated, decorating]
meanings:
  en: [to decorate]
  bg: [украсявам, декорирам]
  de: [dekorieren, schmücken, einrichten]
  fr: [décorer]
  it: [decorare, arredare]
  pt: [decorar, enfeitar]
  ru: [украшать, оформлять]
synonyms: [adornar]
examples:
  - form: present ellos
    es: En mayo, los cordobeses _decoran_ sus patios con flores.
    en: In May, the people of Córdoba decorate their courtyards with flowers.
    bg: През май жителите на Кордоба украсяват дворовете си с цветя.
    de: Im Mai schmücken die Einwohner Córdobas ihre Innenhöfe mit Blumen.
    fr: En mai, les Cordouans décorent leurs patios de fleurs.
    it: A maggio gli abitanti di Cordova decorano i cortili con i fiori.
    pt: Em maio, os moradores de Córdoba decoram seus pátios com flores.
    ru: В мае жители Кордовы украшают свои дворики цветами.
  - form: preterite yo
    es: _Decoré_ la tarta con fresas y nata.
    en: I decorated the cake with strawberries and cream.
    bg: Украсих тортата с ягоди и сметана.
    de: Ich habe die Torte mit Erdbeeren und Sahne verziert.
    fr: J’ai décoré le gâteau avec des fraises et de la crème.
    it: Ho decorato la torta con fragole e panna.
    pt: Decorei o bolo com morangos e chantili.
    ru: Я украсила торт клубникой и сливками.
  - form: nearFuture vosotros
    es: ¿Cómo _vais a decorar_ el cuarto del bebé?
    en: How are you going to decorate the baby’s room?
    bg: Как ще декорирате стаята на бебето?
    de: Wie werdet ihr das Babyzimmer einrichten?
    fr: Comment allez-vous décorer la chambre du bébé ?
    it: Come arrederete la cameretta del bambino?
    pt: Como vocês vão decorar o quarto do bebê?
    ru: Как вы собираетесь оформить комнату малыша?
phrases:
  - es: decorar el árbol de Navidad
    en: to decorate the Christmas tree
    bg: украсявам коледната елха
    de: den Weihnachtsbaum schmücken
    fr: décorer le sapin de Noël
    it: addobbare l’albero di Natale
    pt: enfeitar a árvore de Natal
    ru: наряжать ёлку
