infinitive: portarse
rank: 445
publishedAt: 2027-02-15
image: [child, smiling-face-with-halo]
english: [behave, behaves, behaved, behaved, behaving]
meanings:
  en: [to behave]
  bg: [държа се]
  de: [sich benehmen, sich verhalten]
  fr: [se comporter, se conduire]
  it: [comportarsi]
  pt: [comportar-se]
  ru: [вести себя]
synonyms: [comportarse, actuar]
examples:
  - form: present el
    es: Mi perro _se porta_ fatal en el veterinario.
    en: My dog behaves terribly at the vet’s.
    bg: Кучето ми се държи ужасно при ветеринаря.
    de: Mein Hund benimmt sich beim Tierarzt furchtbar.
    fr: Mon chien se comporte très mal chez le vétérinaire.
    it: Il mio cane si comporta malissimo dal veterinario.
    pt: Meu cachorro se comporta muito mal no veterinário.
    ru: Мой пёс ужасно ведёт себя у ветеринара.
  - form: preterite tu
    es: _Te portaste_ como un verdadero amigo.
    en: You behaved like a true friend.
    bg: Ти постъпи като истински приятел.
    de: Du hast dich wie ein echter Freund verhalten.
    fr: Tu t’es comporté en véritable ami.
    it: Ti sei comportato da vero amico.
    pt: Você se comportou como um verdadeiro amigo.
    ru: Ты повёл себя как настоящий друг.
  - form: imperative vosotros
    es: _Portaos_ bien en casa de los abuelos.
    en: Behave yourselves at your grandparents’ house.
    bg: Дръжте се добре при баба и дядо.
    de: Benehmt euch gut bei Oma und Opa.
    fr: Soyez sages chez vos grands-parents.
    it: Comportatevi bene a casa dei nonni.
    pt: Comportem-se na casa dos avós.
    ru: Ведите себя хорошо у бабушки с дедушкой.
phrases:
  - es: portarse bien con alguien
    en: to be good to someone
    bg: държа се добре с някого
    de: gut zu jemandem sein
    fr: être gentil avec quelqu’un
    it: comportarsi bene con qualcuno
    pt: tratar alguém bem
    ru: хорошо обходиться с кем-либо
