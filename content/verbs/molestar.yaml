infinitive: molestar
rank: 367
publishedAt: 2026-12-14
image: [mosquito, confounded-face]
english: [bother, bothers, bothered, bothered, bothering]
meanings:
  en: [to bother, to annoy, to disturb]
  bg: [безпокоя, дразня, преча]
  de: [stören, ärgern]
  fr: [déranger, gêner, agacer]
  it: [disturbare, dare fastidio]
  pt: [incomodar, perturbar]
  ru: [мешать, беспокоить, раздражать]
reflexive: molestarse
synonyms: [fastidiar, incomodar]
antonyms: [agradar]
examples:
  - form: present el
    es: ¿Te _molesta_ si bajo la persiana?
    en: Do you mind if I lower the blind?
    bg: Ще ти пречи ли, ако спусна щората?
    de: Stört es dich, wenn ich den Rollladen herunterlasse?
    fr: Ça te dérange si je baisse le volet ?
    it: Ti dà fastidio se abbasso la tapparella?
    pt: Você se incomoda se eu abaixar a persiana?
    ru: Ты не против, если я опущу жалюзи?
  - form: preterite ellos
    es: Me _molestaron_ mucho sus comentarios.
    en: His comments really annoyed me.
    bg: Коментарите му много ме подразниха.
    de: Seine Bemerkungen haben mich sehr geärgert.
    fr: Ses remarques m’ont beaucoup agacé.
    it: I suoi commenti mi hanno dato molto fastidio.
    pt: Os comentários dele me incomodaram muito.
    ru: Меня сильно задели его замечания.
  - form: negativeImperative vosotros
    es: _No molestéis_ al abuelo, que está durmiendo.
    en: Don’t disturb Grandad, any of you, he’s sleeping.
    bg: Не безпокойте дядо, спи.
    de: Stört Opa nicht, er schläft.
    fr: Ne dérangez pas papi, il dort.
    it: Non disturbate il nonno, sta dormendo.
    pt: Não incomodem o vovô, que ele está dormindo.
    ru: Не мешайте дедушке, он спит.
phrases:
  - es: perdone que le moleste
    en: sorry to bother you
    bg: извинете за безпокойството
    de: entschuldigen Sie die Störung
    fr: excusez-moi de vous déranger
    it: scusi se la disturbo
    pt: desculpe incomodar
    ru: извините за беспокойство
