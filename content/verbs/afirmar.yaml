infinitive: afirmar
rank: 118
publishedAt: 2026-12-14
image: [speaking-head, check-mark]
english: [state, states, stated, stated, stating]
meanings:
  en: [to state, to claim, to affirm]
  bg: [твърдя, заявявам]
  de: [behaupten, versichern]
  fr: [affirmer]
  it: [affermare]
  pt: [afirmar]
  ru: [утверждать, заявлять]
synonyms: [asegurar, declarar]
antonyms: [negar]
examples:
  - form: present ellos
    es: Dos testigos _afirman_ que el semáforo estaba en rojo.
    en: Two witnesses state that the light was red.
    bg: Двама свидетели твърдят, че светофарът е светел червено.
    de: Zwei Zeugen behaupten, die Ampel sei rot gewesen.
    fr: Deux témoins affirment que le feu était rouge.
    it: Due testimoni affermano che il semaforo era rosso.
    pt: Duas testemunhas afirmam que o sinal estava vermelho.
    ru: Два свидетеля утверждают, что горел красный.
  - form: preterite el
    es: La ministra _afirmó_ que no subirían los impuestos.
    en: The minister stated that taxes would not rise.
    bg: Министърката заяви, че данъците няма да се повишат.
    de: Die Ministerin versicherte, die Steuern würden nicht steigen.
    fr: La ministre a affirmé que les impôts n’augmenteraient pas.
    it: La ministra ha affermato che le tasse non sarebbero aumentate.
    pt: A ministra afirmou que os impostos não subiriam.
    ru: Министр заявила, что налоги не вырастут.
  - form: conditional yo
    es: Yo no _afirmaría_ algo así sin pruebas.
    en: I wouldn’t claim such a thing without proof.
    bg: Аз не бих твърдял такова нещо без доказателства.
    de: Ich würde so etwas nicht ohne Beweise behaupten.
    fr: Je n’affirmerais pas une chose pareille sans preuves.
    it: Io non affermerei una cosa simile senza prove.
    pt: Eu não afirmaria uma coisa dessas sem provas.
    ru: Я бы не стал утверждать такое без доказательств.
phrases:
  - es: afirmar con la cabeza
    en: to nod
    bg: кимам утвърдително
    de: zustimmend nicken
    fr: faire oui de la tête
    it: annuire
    pt: fazer que sim com a cabeça
    ru: утвердительно кивать
