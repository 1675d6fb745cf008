infinitive: realizar
rank: 44
publishedAt: 2026-12-14
image: [gear, check-mark]
english: [carry out, carries out, carried out, carried out, carrying out]
meanings:
  en: [to carry out, to perform, to fulfil]
  bg: [извършвам, осъществявам]
  de: [durchführen, verwirklichen]
  fr: [réaliser, effectuer]
  it: [realizzare, effettuare]
  pt: [realizar, efetuar]
  ru: [выполнять, осуществлять]
reflexive: realizarse
synonyms: [hacer, efectuar, ejecutar]
examples:
  - form: present el
    es: Este tren _realiza_ parada en todas las estaciones.
    en: This train stops at every station.
    bg: Този влак спира на всички гари.
    de: Dieser Zug hält an allen Bahnhöfen.
    fr: Ce train s’arrête dans toutes les gares.
    it: Questo treno effettua tutte le fermate.
    pt: Este trem faz parada em todas as estações.
    ru: Этот поезд следует со всеми остановками.
  - form: preterite yo
    es: _Realicé_ el pago con tarjeta el lunes.
    en: I made the payment by card on Monday.
    bg: Извърших плащането с карта в понеделник.
    de: Ich habe die Zahlung am Montag per Karte vorgenommen.
    fr: J’ai effectué le paiement par carte lundi.
    it: Ho effettuato il pagamento con la carta lunedì.
    pt: Realizei o pagamento com cartão na segunda-feira.
    ru: Я произвёл оплату картой в понедельник.
  - form: imperfect tu
    es: ¿Qué tareas _realizabas_ en tu anterior puesto?
    en: What tasks did you carry out in your previous job?
    bg: Какви задачи изпълняваше на предишната си длъжност?
    de: Welche Aufgaben hast du in deiner vorigen Position ausgeführt?
    fr: Quelles tâches effectuais-tu à ton poste précédent ?
    it: Quali mansioni svolgevi nel tuo impiego precedente?
    pt: Que tarefas você realizava no seu cargo anterior?
    ru: Какие задачи ты выполнял на прежней должности?
  - form: future nosotros
    es: El viernes _realizaremos_ un simulacro de incendio.
    en: We’ll carry out a fire drill on Friday.
    bg: В петък ще проведем противопожарно учение.
    de: Am Freitag werden wir eine Brandschutzübung durchführen.
    fr: Vendredi, nous effectuerons un exercice d’incendie.
    it: Venerdì effettueremo un’esercitazione antincendio.
    pt: Na sexta-feira realizaremos uma simulação de incêndio.
    ru: В пятницу мы проведём пожарные учения.
  - form: presentProgressive ellos
    es: Los científicos _están realizando_ un estudio sobre el sueño.
    en: The scientists are carrying out a study on sleep.
    bg: Учените провеждат изследване на съня.
    de: Die Wissenschaftler führen gerade eine Schlafstudie durch.
    fr: Les scientifiques réalisent une étude sur le sommeil.
    it: Gli scienziati stanno conducendo uno studio sul sonno.
    pt: Os cientistas estão realizando um estudo sobre o sono.
    ru: Учёные проводят исследование сна.
  - form: presentSubjunctive vosotros
    es: Ojalá _realicéis_ todos vuestros proyectos.
    en: I hope you carry out all your plans.
    bg: Дано осъществите всичките си планове.
    de: Hoffentlich verwirklicht ihr all eure Pläne.
    fr: J’espère que vous réaliserez tous vos projets.
    it: Spero che realizziate tutti i vostri progetti.
    pt: Tomara que vocês realizem todos os seus projetos.
    ru: Надеюсь, вы осуществите все свои планы.
phrases:
  - es: realizar un sueño
    en: to fulfil a dream
    bg: сбъдвам мечта
    de: einen Traum verwirklichen
    fr: réaliser un rêve
    it: realizzare un sogno
    pt: realizar um sonho
    ru: осуществить мечту
  - es: realizar un pedido
    en: to place an order
    bg: правя поръчка
    de: eine Bestellung aufgeben
    fr: passer une commande
    it: effettuare un ordine
    pt: fazer um pedido
    ru: оформить заказ
