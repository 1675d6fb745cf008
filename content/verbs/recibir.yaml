infinitive: recibir
rank: 47
publishedAt: 2026-12-14
image: [open-mailbox-with-raised-flag, package]
english: [receive, receives, received, received, receiving]
meanings:
  en: [to receive, to welcome]
  bg: [получавам, посрещам]
  de: [bekommen, empfangen]
  fr: [recevoir, accueillir]
  it: [ricevere, accogliere]
  pt: [receber]
  ru: [получать, принимать, встречать]
synonyms: [obtener, acoger]
antonyms: [enviar, dar]
examples:
  - form: present yo
    es: _Recibo_ unos cincuenta correos al día.
    en: I get about fifty emails a day.
    bg: Получавам около петдесет имейла на ден.
    de: Ich bekomme etwa fünfzig E-Mails am Tag.
    fr: Je reçois une cinquantaine de mails par jour.
    it: Ricevo una cinquantina di email al giorno.
    pt: Recebo uns cinquenta e-mails por dia.
    ru: Я получаю около пятидесяти писем в день.
  - form: preterite tu
    es: ¿_Recibiste_ la postal que te mandé?
    en: Did you get the postcard I sent you?
    bg: Получи ли картичката, която ти пратих?
    de: Hast du die Postkarte bekommen, die ich dir geschickt habe?
    fr: Tu as reçu la carte postale que je t’ai envoyée ?
    it: Hai ricevuto la cartolina che ti ho mandato?
    pt: Você recebeu o cartão-postal que eu te mandei?
    ru: Ты получил открытку, которую я тебе отправил?
  - form: imperfect el
    es: El perro siempre nos _recibía_ dando saltos.
    en: The dog always used to greet us by jumping up and down.
    bg: Кучето винаги ни посрещаше с подскоци.
    de: Der Hund begrüßte uns immer mit Freudensprüngen.
    fr: Le chien nous accueillait toujours en sautant.
    it: Il cane ci accoglieva sempre saltando.
    pt: O cachorro sempre nos recebia aos pulos.
    ru: Собака всегда встречала нас, прыгая от радости.
  - form: future ellos
    es: Los ganadores _recibirán_ un diploma y mil euros.
    en: The winners will receive a certificate and a thousand euros.
    bg: Победителите ще получат грамота и хиляда евро.
    de: Die Gewinner werden eine Urkunde und tausend Euro erhalten.
    fr: Les gagnants recevront un diplôme et mille euros.
    it: I vincitori riceveranno un attestato e mille euro.
    pt: Os vencedores receberão um diploma e mil euros.
    ru: Победители получат диплом и тысячу евро.
  - form: presentProgressive nosotros
    es: _Estamos recibiendo_ muchas quejas por el ruido.
    en: We’re getting a lot of complaints about the noise.
    bg: Получаваме много оплаквания заради шума.
    de: Wir bekommen gerade viele Beschwerden wegen des Lärms.
    fr: Nous recevons beaucoup de plaintes à cause du bruit.
    it: Stiamo ricevendo molte lamentele per il rumore.
    pt: Estamos recebendo muitas reclamações por causa do barulho.
    ru: Мы получаем много жалоб на шум.
  - form: presentSubjunctive vosotros
    es: No paguéis hasta que _recibáis_ la factura.
    en: Don’t pay until you receive the invoice.
    bg: Не плащайте, докато не получите фактурата.
    de: Zahlt erst, wenn ihr die Rechnung bekommt.
    fr: Ne payez pas avant de recevoir la facture.
    it: Non pagate finché non ricevete la fattura.
    pt: Não paguem até receberem a fatura.
    ru: Не платите, пока не получите счёт.
phrases:
  - es: recibir con los brazos abiertos
    en: to welcome with open arms
    bg: посрещам с отворени обятия
    de: mit offenen Armen empfangen
    fr: accueillir à bras ouverts
    it: accogliere a braccia aperte
    pt: receber de braços abertos
    ru: встречать с распростёртыми объятиями
  - es: recibir visitas
    en: to have visitors
    bg: приемам гости
    de: Besuch empfangen
    fr: recevoir de la visite
    it: ricevere visite
    pt: receber visitas
    ru: принимать гостей
