infinitive: jurar
rank: 558
publishedAt: 2026-12-14
image: [raised-hand, scroll]
english: [swear, swears, swore, sworn, swearing]
meanings:
  en: [to swear (an oath), to vow]
  bg: [кълна се, заклевам се]
  de: [schwören]
  fr: [jurer]
  it: [giurare]
  pt: [jurar]
  ru: [клясться, присягать]
synonyms: [prometer, asegurar]
examples:
  - form: present el
    es: Marcos _jura_ que no rompió el jarrón.
    en: Marcos swears he didn’t break the vase.
    bg: Маркос се кълне, че не е счупил вазата.
    de: Marcos schwört, dass er die Vase nicht zerbrochen hat.
    fr: Marcos jure qu’il n’a pas cassé le vase.
    it: Marcos giura di non aver rotto il vaso.
    pt: Marcos jura que não quebrou o vaso.
    ru: Маркос клянётся, что не разбивал вазу.
  - form: preterite tu
    es: Me _juraste_ que guardarías el secreto.
    en: You swore to me that you’d keep the secret.
    bg: Ти ми се закле, че ще пазиш тайната.
    de: Du hast mir geschworen, das Geheimnis zu bewahren.
    fr: Tu m’as juré que tu garderais le secret.
    it: Mi hai giurato che avresti mantenuto il segreto.
    pt: Você me jurou que guardaria o segredo.
    ru: Ты поклялся мне, что сохранишь тайну.
  - form: conditional yo
    es: _Juraría_ que dejé las gafas aquí.
    en: I could swear I left my glasses here.
    bg: Бих се заклел, че оставих очилата си тук.
    de: Ich könnte schwören, dass ich die Brille hier gelassen habe.
    fr: Je jurerais que j’ai laissé mes lunettes ici.
    it: Giurerei di aver lasciato gli occhiali qui.
    pt: Eu poderia jurar que deixei os óculos aqui.
    ru: Я готов поклясться, что оставил очки здесь.
phrases:
  - es: ¡Te lo juro!
    en: I swear!
    bg: Кълна ти се!
    de: Ich schwöre es dir!
    fr: Je te le jure !
    it: Te lo giuro!
    pt: Eu juro!
    ru: Клянусь тебе!
