infinitive: sacar
rank: 84
publishedAt: 2026-12-14
image: [top-hat, rabbit]
english: [take out, takes out, took out, taken out, taking out]
meanings:
  en: [to take out, to get (a mark or a ticket)]
  bg: [изваждам, изкарвам]
  de: [herausnehmen, herausholen, bekommen]
  fr: [sortir (quelque chose), retirer, obtenir]
  it: [tirare fuori, ottenere]
  pt: [tirar, sacar]
  ru: [вынимать, доставать, получать]
reflexive: sacarse
synonyms: [extraer, obtener]
antonyms: [meter]
examples:
  - form: present tu
    es: ¿_Sacas_ tú la basura esta noche?
    en: Will you take the rubbish out tonight?
    bg: Ти ли ще изхвърлиш боклука довечера?
    de: Bringst du heute Abend den Müll raus?
    fr: C’est toi qui sors la poubelle ce soir ?
    it: Porti fuori tu la spazzatura stasera?
    pt: Você leva o lixo para fora hoje à noite?
    ru: Ты вынесешь мусор сегодня вечером?
  - form: preterite yo
    es: _Saqué_ cincuenta euros del cajero.
    en: I took fifty euros out of the cash machine.
    bg: Изтеглих петдесет евро от банкомата.
    de: Ich habe fünfzig Euro am Automaten abgehoben.
    fr: J’ai retiré cinquante euros au distributeur.
    it: Ho prelevato cinquanta euro al bancomat.
    pt: Saquei cinquenta euros no caixa eletrônico.
    ru: Я снял пятьдесят евро в банкомате.
  - form: imperfect ellos
    es: Las vecinas _sacaban_ las sillas a la calle.
    en: The women next door used to take their chairs out into the street.
    bg: Съседките изнасяха столовете на улицата.
    de: Die Nachbarinnen stellten immer die Stühle auf die Straße.
    fr: Les voisines sortaient les chaises dans la rue.
    it: Le vicine portavano le sedie fuori in strada.
    pt: As vizinhas levavam as cadeiras para a rua.
    ru: Соседки выносили стулья на улицу.
  - form: future nosotros
    es: _Sacaremos_ las entradas en la taquilla.
    en: We’ll get the tickets at the box office.
    bg: Ще вземем билетите от касата.
    de: Wir werden die Karten an der Kasse holen.
    fr: Nous prendrons les billets au guichet.
    it: Prenderemo i biglietti al botteghino.
    pt: Vamos comprar os ingressos na bilheteria.
    ru: Мы возьмём билеты в кассе.
  - form: presentProgressive el
    es: Papá _está sacando_ el pan del horno.
    en: Dad is taking the bread out of the oven.
    bg: Татко вади хляба от фурната.
    de: Papa holt gerade das Brot aus dem Ofen.
    fr: Papa est en train de sortir le pain du four.
    it: Papà sta tirando fuori il pane dal forno.
    pt: O papai está tirando o pão do forno.
    ru: Папа достаёт хлеб из духовки.
  - form: presentSubjunctive vosotros
    es: Ojalá _saquéis_ buenas notas este trimestre.
    en: I hope you all get good marks this term.
    bg: Дано изкарате добри оценки този срок.
    de: Hoffentlich bekommt ihr in diesem Trimester gute Noten.
    fr: Pourvu que vous ayez de bonnes notes ce trimestre.
    it: Speriamo che prendiate bei voti questo trimestre.
    pt: Tomara que vocês tirem boas notas neste trimestre.
    ru: Надеюсь, вы получите хорошие оценки в этом триместре.
phrases:
  - es: sacar una foto
    en: to take a photo
    bg: правя снимка
    de: ein Foto machen
    fr: prendre une photo
    it: scattare una foto
    pt: tirar uma foto
    ru: сделать снимок
  - es: sacar de quicio a alguien
    en: to drive someone up the wall
    bg: изкарвам някого извън нерви
    de: jemanden auf die Palme bringen
    fr: faire sortir quelqu’un de ses gonds
    it: far uscire qualcuno dai gangheri
    pt: tirar alguém do sério
    ru: выводить кого-либо из себя
