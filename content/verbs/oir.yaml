infinitive: oír
rank: 123
publishedAt: 2026-12-14
image: [ear, bell]
english: [hear, hears, heard, heard, hearing]
meanings:
  en: [to hear]
  bg: [чувам]
  de: [hören]
  fr: [entendre]
  it: [sentire, udire]
  pt: [ouvir]
  ru: [слышать]
synonyms: [escuchar]
examples:
  - form: present yo
    es: Habla más alto, que no te _oigo_.
    en: Speak up, I can’t hear you.
    bg: Говори по-силно, не те чувам.
    de: Sprich lauter, ich höre dich nicht.
    fr: Parle plus fort, je ne t’entends pas.
    it: Parla più forte, non ti sento.
    pt: Fale mais alto, não estou ouvindo você.
    ru: Говори громче, я тебя не слышу.
  - form: preterite ellos
    es: Los vecinos _oyeron_ un golpe de madrugada.
    en: The neighbours heard a bang in the early hours.
    bg: Съседите чуха трясък посред нощ.
    de: Die Nachbarn hörten mitten in der Nacht einen Knall.
    fr: Les voisins ont entendu un coup en pleine nuit.
    it: I vicini hanno sentito un colpo nel cuore della notte.
    pt: Os vizinhos ouviram um estrondo de madrugada.
    ru: Соседи услышали удар посреди ночи.
  - form: presentPerfect tu
    es: ¿_Has oído_ el trueno de hace un momento?
    en: Did you hear that thunder a moment ago?
    bg: Чу ли гръмотевицата преди малко?
    de: Hast du eben den Donner gehört?
    fr: Tu as entendu le coup de tonnerre à l’instant ?
    it: Hai sentito il tuono di poco fa?
    pt: Você ouviu o trovão agora há pouco?
    ru: Ты слышал, как только что прогремел гром?
phrases:
  - es: oír hablar de
    en: to hear of
    bg: чувам за
    de: hören von
    fr: entendre parler de
    it: sentir parlare di
    pt: ouvir falar de
    ru: слышать о
