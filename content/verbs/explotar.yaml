infinitive: explotar
rank: 500
publishedAt: 2026-12-14
image: [collision, bomb]
english: [explode, explodes, exploded, exploded, exploding]
meanings:
  en: [to explode, to burst, to exploit]
  bg: [избухвам, пръскам се, експлоатирам]
  de: [explodieren, platzen, ausbeuten]
  fr: [exploser, éclater, exploiter]
  it: [esplodere, scoppiare, sfruttare]
  pt: [explodir, estourar, explorar (tirar proveito)]
  ru: [взрываться, лопаться, эксплуатировать]
synonyms: [estallar, reventar]
examples:
  - form: present ellos
    es: Algunas empresas _explotan_ a sus trabajadores.
    en: Some companies exploit their workers.
    bg: Някои фирми експлоатират работниците си.
    de: Manche Firmen beuten ihre Arbeiter aus.
    fr: Certaines entreprises exploitent leurs salariés.
    it: Alcune aziende sfruttano i loro lavoratori.
    pt: Algumas empresas exploram seus trabalhadores.
    ru: Некоторые компании эксплуатируют своих работников.
  - form: preterite el
    es: El globo _explotó_ y todos nos asustamos.
    en: The balloon burst and we all got a fright.
    bg: Балонът се спука и всички се стреснахме.
    de: Der Luftballon platzte, und wir erschraken alle.
    fr: Le ballon a éclaté et nous avons tous eu peur.
    it: Il palloncino è scoppiato e ci siamo spaventati tutti.
    pt: O balão estourou e todos nos assustamos.
    ru: Шарик лопнул, и мы все испугались.
  - form: nearFuture yo
    es: Si como un bocado más, _voy a explotar_.
    en: If I eat one more bite, I’m going to explode.
    bg: Ако изям още една хапка, ще се пръсна.
    de: Wenn ich noch einen Bissen esse, platze ich.
    fr: Si je mange une bouchée de plus, je vais exploser.
    it: Se mangio un altro boccone, scoppio.
    pt: Se eu comer mais um pedaço, vou explodir.
    ru: Если я съем ещё кусочек, то лопну.
phrases:
  - es: explotar de rabia
    en: to explode with rage
    bg: избухвам от гняв
    de: vor Wut platzen
    fr: exploser de rage
    it: esplodere di rabbia
    pt: explodir de raiva
    ru: взорваться от ярости
