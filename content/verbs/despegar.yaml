infinitive: despegar
rank: 386
publishedAt: 2026-12-14
image: [airplane-departure, cloud]
english: [take off, takes off, took off, taken off, taking off]
meanings:
  en: [to take off (of an aircraft), to unstick]
  bg: [излитам, отлепям]
  de: [abheben (Flugzeug), ablösen]
  fr: [décoller]
  it: [decollare, staccare]
  pt: [decolar, descolar]
  ru: [взлетать, отклеивать]
reflexive: despegarse
synonyms: [desprender]
antonyms: [aterrizar, pegar]
examples:
  - form: present el
    es: Nuestro vuelo _despega_ dentro de media hora.
    en: Our flight takes off in half an hour.
    bg: Самолетът ни излита след половин час.
    de: Unser Flug startet in einer halben Stunde.
    fr: Notre vol décolle dans une demi-heure.
    it: Il nostro volo decolla tra mezz’ora.
    pt: Nosso voo decola daqui a meia hora.
    ru: Наш самолёт взлетает через полчаса.
  - form: preterite yo
    es: _Despegué_ la etiqueta con agua caliente.
    en: I got the label off with hot water.
    bg: Отлепих етикета с гореща вода.
    de: Ich habe das Etikett mit heißem Wasser abgelöst.
    fr: J’ai décollé l’étiquette à l’eau chaude.
    it: Ho staccato l’etichetta con l’acqua calda.
    pt: Descolei a etiqueta com água quente.
    ru: Я отклеил этикетку горячей водой.
  - form: future nosotros
    es: _Despegaremos_ en cuanto se levante la niebla.
    en: We’ll take off as soon as the fog lifts.
    bg: Ще излетим веднага щом се вдигне мъглата.
    de: Wir werden abheben, sobald sich der Nebel lichtet.
    fr: Nous décollerons dès que le brouillard se lèvera.
    it: Decolleremo appena si alzerà la nebbia.
    pt: Decolaremos assim que a neblina se dissipar.
    ru: Мы взлетим, как только рассеется туман.
phrases:
  - es: no despegar los labios
    en: not to say a word
    bg: не обелвам нито дума
    de: den Mund nicht aufmachen
    fr: ne pas desserrer les dents
    it: non aprire bocca
    pt: não abrir a boca
    ru: не проронить ни слова
