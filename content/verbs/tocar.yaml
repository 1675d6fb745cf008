infinitive: tocar
rank: 110
publishedAt: 2026-12-14
image: [backhand-index-pointing-down, musical-keyboard]
english: [touch, touches, touched, touched, touching]
meanings:
  en: [to touch, to play (an instrument), to be one’s turn]
  bg: [докосвам, свиря, на ред съм]
  de: [berühren, spielen (Instrument), an der Reihe sein]
  fr: [toucher, jouer (d’un instrument), être au tour de]
  it: [toccare, suonare]
  pt: [tocar, ser a vez de]
  ru: [трогать, играть (на инструменте), подходить (об очереди)]
synonyms: [palpar, rozar]
examples:
  - form: present el
    es: Mi hija _toca_ el violín en una orquesta.
    en: My daughter plays the violin in an orchestra.
    bg: Дъщеря ми свири на цигулка в оркестър.
    de: Meine Tochter spielt Geige in einem Orchester.
    fr: Ma fille joue du violon dans un orchestre.
    it: Mia figlia suona il violino in un’orchestra.
    pt: Minha filha toca violino numa orquestra.
    ru: Моя дочь играет на скрипке в оркестре.
  - form: preterite yo
    es: Le _toqué_ la frente y tenía fiebre.
    en: I touched his forehead and he had a temperature.
    bg: Пипнах му челото и имаше температура.
    de: Ich fasste ihm an die Stirn, und er hatte Fieber.
    fr: Je lui ai touché le front et il avait de la fièvre.
    it: Gli ho toccato la fronte e aveva la febbre.
    pt: Toquei a testa dele e ele estava com febre.
    ru: 'Я потрогала ему лоб: у него был жар.'
  - form: negativeImperative tu
    es: _No toques_ la sartén, que quema.
    en: Don’t touch the frying pan; it’s hot.
    bg: Не пипай тигана, пари.
    de: Fass die Pfanne nicht an, sie ist heiß.
    fr: Ne touche pas la poêle, elle est brûlante.
    it: Non toccare la padella, scotta.
    pt: Não toque na frigideira, está quente.
    ru: Не трогай сковородку, она горячая.
phrases:
  - es: te toca a ti
    en: it’s your turn
    bg: твой ред е
    de: du bist dran
    fr: c’est ton tour
    it: tocca a te
    pt: é a sua vez
    ru: твоя очередь
  - es: tocar madera
    en: to touch wood
    bg: чукам на дърво
    de: auf Holz klopfen
    fr: toucher du bois
    it: toccare ferro
    pt: bater na madeira
    ru: постучать по дереву
