infinitive: comportarse
rank: 569
publishedAt: 2027-05-03
image: [smiling-face-with-halo, necktie]
english: [behave, behaves, behaved, behaved, behaving]
meanings:
  en: [to behave]
  bg: [държа се]
  de: [sich benehmen, sich verhalten]
  fr: [se comporter, se conduire]
  it: [comportarsi]
  pt: [comportar-se]
  ru: [вести себя]
synonyms: [portarse, actuar]
examples:
  - form: present el
    es: Delante del jefe _se comporta_ de otra manera.
    en: He behaves differently in front of the boss.
    bg: Пред шефа той се държи другояче.
    de: Vor dem Chef verhält er sich anders.
    fr: Devant le patron, il se comporte autrement.
    it: Davanti al capo si comporta in un altro modo.
    pt: Na frente do chefe ele se comporta de outro jeito.
    ru: При начальнике он ведёт себя иначе.
  - form: preterite yo
    es: Perdona, ayer _me comporté_ como un crío.
    en: Sorry, I behaved like a child yesterday.
    bg: Извинявай, вчера се държах като хлапе.
    de: Entschuldige, gestern habe ich mich wie ein Kind benommen.
    fr: Pardon, hier je me suis comporté comme un gamin.
    it: Scusa, ieri mi sono comportato come un bambino.
    pt: Desculpe, ontem me comportei como uma criança.
    ru: Прости, вчера я вёл себя как ребёнок.
  - form: presentSubjunctive vosotros
    es: Espero que _os comportéis_ durante la ceremonia.
    en: I hope you all behave during the ceremony.
    bg: Надявам се да се държите прилично по време на церемонията.
    de: Ich hoffe, ihr benehmt euch während der Zeremonie.
    fr: J’espère que vous vous tiendrez bien pendant la cérémonie.
    it: Spero che vi comportiate bene durante la cerimonia.
    pt: Espero que vocês se comportem durante a cerimônia.
    ru: Надеюсь, вы будете хорошо себя вести во время церемонии.
phrases:
  - es: comportarse como es debido
    en: to behave properly
    bg: държа се както подобава
    de: sich anständig benehmen
    fr: se comporter comme il faut
    it: comportarsi come si deve
    pt: comportar-se como se deve
    ru: вести себя как подобает
