infinitive: sumar
rank: 266
publishedAt: 2026-12-14
image: [abacus, plus]
english: [add up, adds up, added up, added up, adding up]
meanings:
  en: [to add up, to add, to total]
  bg: [събирам (числа), прибавям, възлизам на]
  de: [addieren, hinzufügen, ergeben]
  fr: [additionner, ajouter, totaliser]
  it: [sommare, aggiungere, ammontare a]
  pt: [somar, totalizar]
  ru: [складывать (числа), прибавлять, составлять в сумме]
reflexive: sumarse
synonyms: [añadir, agregar]
antonyms: [restar]
examples:
  - form: present ellos
    es: Las dos facturas _suman_ trescientos euros.
    en: The two bills add up to three hundred euros.
    bg: Двете фактури възлизат общо на триста евро.
    de: Die beiden Rechnungen ergeben zusammen dreihundert Euro.
    fr: Les deux factures s’élèvent à trois cents euros.
    it: Le due fatture ammontano a trecento euro.
    pt: As duas contas somam trezentos euros.
    ru: Два счёта в сумме составляют триста евро.
  - form: preterite el
    es: El camarero _sumó_ mal la cuenta.
    en: The waiter added the bill up wrong.
    bg: Сервитьорът пресметна грешно сметката.
    de: Der Kellner hat die Rechnung falsch zusammengezählt.
    fr: Le serveur s’est trompé dans l’addition.
    it: Il cameriere ha sbagliato a fare il conto.
    pt: O garçom somou errado a conta.
    ru: Официант неправильно подсчитал общую сумму.
  - form: imperative tu
    es: _Suma_ los puntos y dime quién gana.
    en: Add up the points and tell me who’s winning.
    bg: Събери точките и ми кажи кой печели.
    de: Zähl die Punkte zusammen und sag mir, wer gewinnt.
    fr: Additionne les points et dis-moi qui gagne.
    it: Somma i punti e dimmi chi vince.
    pt: Some os pontos e me diga quem está ganhando.
    ru: Подсчитай очки и скажи, кто выигрывает.
phrases:
  - es: sumar fuerzas
    en: to join forces
    bg: обединявам сили
    de: die Kräfte bündeln
    fr: unir ses forces
    it: unire le forze
    pt: somar forças
    ru: объединить усилия
