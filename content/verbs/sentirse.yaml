infinitive: sentirse
rank: 64
publishedAt: 2026-12-14
image: [smiling-face-with-smiling-eyes, face-with-thermometer]
english: [feel, feels, felt, felt, feeling]
meanings:
  en: [to feel]
  bg: [чувствам се]
  de: [sich fühlen]
  fr: [se sentir]
  it: [sentirsi]
  pt: [sentir-se]
  ru: [чувствовать себя]
synonyms: [encontrarse]
examples:
  - form: present tu
    es: ¿_Te sientes_ mejor después de la siesta?
    en: Do you feel better after your nap?
    bg: По-добре ли се чувстваш след дрямката?
    de: Fühlst du dich nach dem Mittagsschlaf besser?
    fr: Tu te sens mieux après la sieste ?
    it: Ti senti meglio dopo il pisolino?
    pt: Você se sente melhor depois do cochilo?
    ru: Ты лучше себя чувствуешь после дневного сна?
  - form: preterite el
    es: Marta _se sintió_ mal durante el vuelo.
    en: Marta felt ill during the flight.
    bg: Марта се почувства зле по време на полета.
    de: Marta fühlte sich während des Flugs schlecht.
    fr: Marta s’est sentie mal pendant le vol.
    it: Marta si è sentita male durante il volo.
    pt: Marta se sentiu mal durante o voo.
    ru: Во время полёта Марта почувствовала себя плохо.
  - form: imperfect nosotros
    es: En aquel barrio _nos sentíamos_ muy seguros.
    en: We felt very safe in that neighbourhood.
    bg: В онзи квартал се чувствахме в пълна безопасност.
    de: In jenem Viertel fühlten wir uns sehr sicher.
    fr: Dans ce quartier, nous nous sentions tout à fait en sécurité.
    it: In quel quartiere ci sentivamo molto sicuri.
    pt: Naquele bairro nos sentíamos muito seguros.
    ru: В том районе мы чувствовали себя в полной безопасности.
  - form: future ellos
    es: Tus padres _se sentirán_ orgullosos de ti.
    en: Your parents will feel proud of you.
    bg: Родителите ти ще се гордеят с теб.
    de: Deine Eltern werden stolz auf dich sein.
    fr: Tes parents seront fiers de toi.
    it: I tuoi genitori si sentiranno fieri di te.
    pt: Seus pais vão se sentir orgulhosos de você.
    ru: Твои родители будут тобой гордиться.
  - form: presentProgressive yo
    es: _Me estoy sintiendo_ cada vez más cómoda aquí.
    en: I’m feeling more and more comfortable here.
    bg: Чувствам се все по-комфортно тук.
    de: Ich fühle mich hier immer wohler.
    fr: Je me sens de plus en plus à l’aise ici.
    it: Mi sto sentendo sempre più a mio agio qui.
    pt: Estou me sentindo cada vez mais à vontade aqui.
    ru: Я чувствую себя здесь всё комфортнее.
  - form: presentSubjunctive vosotros
    es: Es normal que _os sintáis_ solos al principio.
    en: It’s normal for you all to feel lonely at first.
    bg: Нормално е в началото да се чувствате самотни.
    de: Es ist normal, dass ihr euch am Anfang einsam fühlt.
    fr: C’est normal que vous vous sentiez seuls au début.
    it: È normale che all’inizio vi sentiate soli.
    pt: É normal que vocês se sintam sozinhos no começo.
    ru: Это нормально, что поначалу вы чувствуете себя одиноко.
phrases:
  - es: sentirse como en casa
    en: to feel at home
    bg: чувствам се като у дома
    de: sich wie zu Hause fühlen
    fr: se sentir comme chez soi
    it: sentirsi a casa
    pt: sentir-se em casa
    ru: чувствовать себя как дома
  - es: sentirse culpable
    en: to feel guilty
    bg: чувствам се виновен
    de: sich schuldig fühlen
    fr: se sentir coupable
    it: sentirsi in colpa
    pt: sentir-se culpado
    ru: чувствовать себя виноватым
