infinitive: amanecer
rank: 553
publishedAt: 2027-04-26
image: [sunrise, rooster]
english: [get light, gets light, got light, got light, getting light]
kind: impersonal
meanings:
  en: [to get light, to dawn]
  bg: [съмва се, зазорява се]
  de: [hell werden, dämmern]
  fr: [commencer à faire jour, se lever (en parlant du jour)]
  it: [albeggiare, fare giorno]
  pt: [amanhecer]
  ru: [светать, рассветать]
synonyms: [clarear]
antonyms: [anochecer, atardecer]
examples:
  - form: present el
    es: En invierno _amanece_ después de las ocho.
    en: In winter it gets light after eight.
    bg: През зимата се съмва след осем.
    de: Im Winter wird es nach acht hell.
    fr: En hiver, le jour se lève après huit heures.
    it: D’inverno fa giorno dopo le otto.
    pt: No inverno, amanhece depois das oito.
    ru: Зимой светает после восьми.
  - form: preterite el
    es: Estuvimos charlando hasta que _amaneció_.
    en: We chatted until it got light.
    bg: Говорихме си, докато се съмна.
    de: Wir haben geplaudert, bis es hell wurde.
    fr: Nous avons bavardé jusqu’à ce que le jour se lève.
    it: Abbiamo chiacchierato finché non si è fatto giorno.
    pt: Ficamos conversando até amanhecer.
    ru: Мы болтали, пока не рассвело.
  - form: presentSubjunctive el
    es: Quiero llegar a la cima antes de que _amanezca_.
    en: I want to reach the summit before it gets light.
    bg: Искам да стигна до върха, преди да се съмне.
    de: Ich will den Gipfel erreichen, bevor es hell wird.
    fr: Je veux arriver au sommet avant que le jour se lève.
    it: Voglio arrivare in cima prima che faccia giorno.
    pt: Quero chegar ao topo antes que amanheça.
    ru: Я хочу добраться до вершины, пока не рассвело.
phrases:
  - es: no por mucho madrugar amanece más temprano
    en: some things can’t be rushed
    bg: всяко нещо с времето си
    de: gut Ding will Weile haben
    fr: rien ne sert de courir
    it: ogni cosa a suo tempo
    pt: não é por muito madrugar que amanhece mais cedo
    ru: всему своё время
