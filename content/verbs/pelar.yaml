infinitive: pelar
rank: 478
publishedAt: 2026-12-14
image: [banana, kitchen-knife]
english: [peel, peels, peeled, peeled, peeling]
meanings:
  en: [to peel]
  bg: [беля]
  de: [schälen]
  fr: [éplucher, peler]
  it: [sbucciare, pelare]
  pt: [descascar]
  ru: [очищать (от кожуры), чистить (овощи)]
reflexive: pelarse
synonyms: [mondar]
examples:
  - form: present tu
    es: ¿_Pelas_ la manzana antes de comértela?
    en: Do you peel an apple before you eat it?
    bg: Белиш ли ябълката, преди да я изядеш?
    de: Schälst du den Apfel, bevor du ihn isst?
    fr: Tu épluches ta pomme avant de la manger ?
    it: Sbucci la mela prima di mangiarla?
    pt: Você descasca a maçã antes de comer?
    ru: Ты чистишь яблоко, прежде чем его съесть?
  - form: preterite yo
    es: _Pelé_ dos kilos de patatas para la tortilla.
    en: I peeled two kilos of potatoes for the omelette.
    bg: Обелих два килограма картофи за тортилята.
    de: Ich habe zwei Kilo Kartoffeln für die Tortilla geschält.
    fr: J’ai épluché deux kilos de pommes de terre pour la tortilla.
    it: Ho pelato due chili di patate per la tortilla.
    pt: Descasquei dois quilos de batata para a tortilha.
    ru: Я почистил два килограмма картошки для тортильи.
  - form: presentProgressive el
    es: Papá _está pelando_ las gambas en la cocina.
    en: Dad is peeling the prawns in the kitchen.
    bg: Татко бели скаридите в кухнята.
    de: Papa schält gerade in der Küche die Garnelen.
    fr: Papa est en train de décortiquer les crevettes dans la cuisine.
    it: Papà sta sgusciando i gamberi in cucina.
    pt: O papai está descascando os camarões na cozinha.
    ru: Папа чистит креветки на кухне.
phrases:
  - es: hace un frío que pela
    en: it’s freezing cold
    bg: кучешки студ е
    de: es ist bitterkalt
    fr: il fait un froid de canard
    it: fa un freddo cane
    pt: está um frio de rachar
    ru: стоит собачий холод
