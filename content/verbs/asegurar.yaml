infinitive: asegurar
rank: 62
publishedAt: 2026-12-14
image: [shield, ok-hand]
english: [assure, assures, assured, assured, assuring]
meanings:
  en: [to assure, to secure, to insure]
  bg: [уверявам, осигурявам, застраховам]
  de: [versichern, sichern]
  fr: [assurer, garantir]
  it: [assicurare, garantire]
  pt: [assegurar, garantir, pôr no seguro]
  ru: [уверять, обеспечивать, страховать]
reflexive: asegurarse
synonyms: [garantizar, afirmar]
examples:
  - form: present yo
    es: Te _aseguro_ que no sabía nada.
    en: I assure you I knew nothing.
    bg: Уверявам те, че не знаех нищо.
    de: Ich versichere dir, dass ich nichts wusste.
    fr: Je t’assure que je ne savais rien.
    it: Ti assicuro che non sapevo niente.
    pt: Eu te garanto que não sabia de nada.
    ru: Уверяю тебя, я ничего не знал.
  - form: preterite tu
    es: Me _aseguraste_ que llegarías a tiempo.
    en: You assured me you’d arrive on time.
    bg: Ти ме увери, че ще дойдеш навреме.
    de: Du hast mir versichert, dass du pünktlich kommen würdest.
    fr: Tu m’as assuré que tu arriverais à l’heure.
    it: Mi hai assicurato che saresti arrivato in tempo.
    pt: Você me garantiu que chegaria a tempo.
    ru: Ты заверил меня, что придёшь вовремя.
  - form: imperfect el
    es: El testigo _aseguraba_ que el coche era rojo.
    en: The witness insisted that the car was red.
    bg: Свидетелят твърдеше, че колата е била червена.
    de: Der Zeuge versicherte, das Auto sei rot gewesen.
    fr: Le témoin assurait que la voiture était rouge.
    it: Il testimone assicurava che l’auto era rossa.
    pt: A testemunha garantia que o carro era vermelho.
    ru: Свидетель уверял, что машина была красной.
  - form: future nosotros
    es: _Aseguraremos_ la casa contra incendios y robos.
    en: We’ll insure the house against fire and theft.
    bg: Ще застраховаме къщата срещу пожар и кражба.
    de: Wir werden das Haus gegen Feuer und Diebstahl versichern.
    fr: Nous assurerons la maison contre l’incendie et le vol.
    it: Assicureremo la casa contro incendi e furti.
    pt: Vamos fazer o seguro da casa contra incêndio e roubo.
    ru: Мы застрахуем дом от пожара и кражи.
  - form: presentProgressive ellos
    es: Los marineros _están asegurando_ la carga con cuerdas.
    en: The sailors are securing the cargo with ropes.
    bg: Моряците укрепват товара с въжета.
    de: Die Matrosen sichern gerade die Ladung mit Seilen.
    fr: Les marins sont en train d’arrimer la cargaison avec des cordes.
    it: I marinai stanno assicurando il carico con delle corde.
    pt: Os marinheiros estão prendendo a carga com cordas.
    ru: Матросы закрепляют груз верёвками.
  - form: presentSubjunctive vosotros
    es: Conviene que _aseguréis_ bien la tienda de campaña.
    en: You’d better secure the tent properly.
    bg: Добре е да закрепите здраво палатката.
    de: Ihr solltet das Zelt gut sichern.
    fr: Il vaut mieux que vous fixiez bien la tente.
    it: Conviene che fissiate bene la tenda.
    pt: É bom vocês prenderem bem a barraca.
    ru: Вам стоит как следует закрепить палатку.
phrases:
  - es: asegurar a todo riesgo
    en: to take out comprehensive insurance
    bg: правя пълна застраховка
    de: vollkaskoversichern
    fr: assurer tous risques
    it: assicurare contro tutti i rischi
    pt: fazer seguro total
    ru: застраховать от всех рисков
  - es: asegurar el futuro
    en: to secure the future
    bg: подсигурявам бъдещето
    de: die Zukunft sichern
    fr: assurer l’avenir
    it: assicurare il futuro
    pt: garantir o futuro
    ru: обеспечить будущее
