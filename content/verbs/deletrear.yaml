infinitive: deletrear
rank: 566
publishedAt: 2026-12-14
image: [input-latin-letters, speaking-head]
english: [spell, spells, spelt, spelt, spelling]
meanings:
  en: [to spell, to spell out]
  bg: [казвам буква по буква]
  de: [buchstabieren]
  fr: [épeler]
  it: [compitare, fare lo spelling]
  pt: [soletrar]
  ru: [произносить по буквам]
examples:
  - form: present tu
    es: ¿Me _deletreas_ tu apellido, por favor?
    en: Can you spell your surname for me, please?
    bg: Ще ми кажеш ли фамилията си буква по буква, моля?
    de: Buchstabierst du mir bitte deinen Nachnamen?
    fr: Tu peux m’épeler ton nom, s’il te plaît ?
    it: Mi fai lo spelling del tuo cognome, per favore?
    pt: Você soletra seu sobrenome para mim, por favor?
    ru: Ты не продиктуешь мне свою фамилию по буквам?
  - form: preterite el
    es: La alumna _deletreó_ la palabra sin un solo error.
    en: The pupil spelt the word without a single mistake.
    bg: Ученичката каза думата буква по буква без нито една грешка.
    de: Die Schülerin buchstabierte das Wort ohne einen einzigen Fehler.
    fr: L’élève a épelé le mot sans une seule faute.
    it: L’alunna ha compitato la parola senza un solo errore.
    pt: A aluna soletrou a palavra sem nenhum erro.
    ru: Ученица произнесла слово по буквам без единой ошибки.
  - form: presentPerfect yo
    es: Ya le _he deletreado_ mi correo dos veces.
    en: I’ve already spelt out my email address for him twice.
    bg: Вече два пъти му казах имейла си буква по буква.
    de: Ich habe ihm meine E-Mail-Adresse schon zweimal buchstabiert.
    fr: Je lui ai déjà épelé mon adresse e-mail deux fois.
    it: Gli ho già fatto lo spelling della mia email due volte.
    pt: Já soletrei meu e-mail para ele duas vezes.
    ru: Я уже дважды продиктовал ему свою почту по буквам.
phrases:
  - es: ¿cómo se deletrea?
    en: how do you spell it?
    bg: как се пише буква по буква?
    de: wie buchstabiert man das?
    fr: comment ça s’épelle ?
    it: come si scrive lettera per lettera?
    pt: como se soletra?
    ru: как это пишется по буквам?
