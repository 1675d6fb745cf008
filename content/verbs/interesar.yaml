infinitive: interesar
rank: 271
publishedAt: 2026-12-14
image: [face-with-monocle, open-book]
english: [be of interest, is of interest, was of interest, been of interest, proving of interest]
kind: gustar
note:
  en: Interesar works like gustar. The interesting thing is the subject, and the person is me, te, le and so on (me interesa el arte, me interesan los idiomas).
  bg: Interesar се употребява като gustar. Подлог е интересното нещо, а човекът се означава с me, te, le и т.н. (me interesa el arte, me interesan los idiomas).
  de: Interesar funktioniert wie gustar. Was interessiert, ist das Subjekt, und die Person steht als me, te, le usw. (me interesa el arte, me interesan los idiomas).
  fr: Interesar se construit comme gustar. Ce qui intéresse est le sujet, et la personne est exprimée par me, te, le, etc. (me interesa el arte, me interesan los idiomas).
  it: Interesar si costruisce come gustar. Ciò che interessa è il soggetto, e la persona si esprime con me, te, le ecc. (me interesa el arte, me interesan los idiomas).
  pt: Interesar funciona como gustar. O que interessa é o sujeito, e a pessoa é indicada por me, te, le etc. (me interesa el arte, me interesan los idiomas).
  ru: Interesar употребляется как gustar. Подлежащее — то, что интересует, а человек обозначается местоимениями me, te, le и т. д. (me interesa el arte, me interesan los idiomas).
meanings:
  en: [to interest, to be of interest]
  bg: [интересувам]
  de: [interessieren]
  fr: [intéresser]
  it: [interessare]
  pt: [interessar]
  ru: [интересовать]
reflexive: interesarse
synonyms: [atraer, importar]
antonyms: [aburrir]
examples:
  - form: present el
    es: Me _interesa_ mucho la historia de Granada.
    en: I am very interested in the history of Granada.
    bg: Много ме интересува историята на Гранада.
    de: Die Geschichte Granadas interessiert mich sehr.
    fr: L’histoire de Grenade m’intéresse beaucoup.
    it: Mi interessa molto la storia di Granada.
    pt: A história de Granada me interessa muito.
    ru: Меня очень интересует история Гранады.
  - form: preterite ellos
    es: A mi hermano nunca le _interesaron_ los coches.
    en: My brother was never interested in cars.
    bg: Брат ми никога не се е интересувал от коли.
    de: Autos haben meinen Bruder nie interessiert.
    fr: Les voitures n’ont jamais intéressé mon frère.
    it: A mio fratello non sono mai interessate le macchine.
    pt: Meu irmão nunca se interessou por carros.
    ru: Моего брата никогда не интересовали машины.
  - form: conditional el
    es: ¿Te _interesaría_ trabajar con nosotros?
    en: Would you be interested in working with us?
    bg: Би ли ти било интересно да работиш с нас?
    de: Hättest du Interesse, bei uns zu arbeiten?
    fr: Ça t’intéresserait de travailler avec nous ?
    it: Ti interesserebbe lavorare con noi?
    pt: Você teria interesse em trabalhar conosco?
    ru: Тебе было бы интересно работать с нами?
phrases:
  - es: por si te interesa
    en: in case you are interested
    bg: ако те интересува
    de: falls es dich interessiert
    fr: au cas où ça t’intéresserait
    it: se ti può interessare
    pt: caso lhe interesse
    ru: если тебе интересно
