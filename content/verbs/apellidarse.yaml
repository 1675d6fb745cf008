infinitive: apellidarse
rank: 306
publishedAt: 2026-12-14
image: [identification-card, deciduous-tree]
english: [have the surname, has the surname, had the surname, had the surname, having the surname]
omitTenses: [presentProgressive, imperfectProgressive]
meanings:
  en: [to have the surname]
  bg: [нося фамилията]
  de: [mit Nachnamen heißen]
  fr: [avoir pour nom de famille]
  it: [chiamarsi di cognome]
  pt: [ter o sobrenome]
  ru: [носить фамилию]
examples:
  - form: present yo
    es: _Me apellido_ Vega, con uve.
    en: My surname is Vega, with a V.
    bg: Фамилията ми е Вега, пише се с испанската буква „уве“.
    de: Ich heiße mit Nachnamen Vega, mit V.
    fr: Mon nom de famille est Vega, avec un V.
    it: Di cognome mi chiamo Vega, con la V.
    pt: Meu sobrenome é Vega, com V.
    ru: Моя фамилия Вега, пишется через испанскую букву «уве».
  - form: preterite el
    es: _Se apellidó_ Ruiz hasta que lo adoptaron.
    en: His surname was Ruiz until he was adopted.
    bg: Фамилията му беше Руис, докато не го осиновиха.
    de: Er hieß mit Nachnamen Ruiz, bis er adoptiert wurde.
    fr: Il a porté le nom de Ruiz jusqu’à son adoption.
    it: Ha portato il cognome Ruiz finché non è stato adottato.
    pt: Ele teve o sobrenome Ruiz até ser adotado.
    ru: Он носил фамилию Руис, пока его не усыновили.
  - form: imperfect ellos
    es: En mi clase, tres chicos _se apellidaban_ García.
    en: Three boys in my class had the surname García.
    bg: В моя клас три момчета носеха фамилията Гарсия.
    de: In meiner Klasse hießen drei Jungen mit Nachnamen García.
    fr: Dans ma classe, trois garçons s’appelaient García.
    it: Nella mia classe tre ragazzi facevano García di cognome.
    pt: Na minha turma, três meninos tinham o sobrenome García.
    ru: В моём классе три мальчика носили фамилию Гарсия.
phrases:
  - es: ¿Cómo te apellidas?
    en: What’s your surname?
    bg: Как ти е фамилията?
    de: Wie heißt du mit Nachnamen?
    fr: Quel est ton nom de famille ?
    it: Come ti chiami di cognome?
    pt: Qual é o seu sobrenome?
    ru: Как твоя фамилия?
