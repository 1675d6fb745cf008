infinitive: apuntar
rank: 238
publishedAt: 2026-12-14
image: [spiral-notepad, pencil]
english: [note down, notes down, noted down, noted down, noting down]
meanings:
  en: [to note down, to point, to aim]
  bg: [записвам, соча, целя се]
  de: [aufschreiben, zeigen, zielen]
  fr: [noter, pointer, viser]
  it: [annotare, puntare, mirare]
  pt: [anotar, apontar]
  ru: [записывать, указывать, целиться]
reflexive: apuntarse
synonyms: [anotar, señalar]
examples:
  - form: present el
    es: La brújula siempre _apunta_ al norte.
    en: The compass always points north.
    bg: Компасът винаги сочи на север.
    de: Der Kompass zeigt immer nach Norden.
    fr: La boussole indique toujours le nord.
    it: La bussola punta sempre a nord.
    pt: A bússola sempre aponta para o norte.
    ru: Компас всегда указывает на север.
  - form: preterite yo
    es: _Apunté_ su teléfono en una servilleta.
    en: I noted down her number on a napkin.
    bg: Записах телефона ѝ на салфетка.
    de: Ich habe ihre Nummer auf einer Serviette notiert.
    fr: J’ai noté son numéro sur une serviette.
    it: Ho annotato il suo numero su un tovagliolo.
    pt: Anotei o telefone dela em um guardanapo.
    ru: Я записал её телефон на салфетке.
  - form: imperative vosotros
    es: _Apuntad_ la fecha del examen en la agenda.
    en: Note down the date of the exam in your diaries.
    bg: Запишете датата на изпита в бележника си.
    de: Schreibt den Prüfungstermin in den Kalender.
    fr: Notez la date de l’examen dans votre agenda.
    it: Annotate la data dell’esame sul diario.
    pt: Anotem a data da prova na agenda.
    ru: Запишите дату экзамена в ежедневник.
phrases:
  - es: apuntar alto
    en: to aim high
    bg: целя се високо
    de: sich hohe Ziele setzen
    fr: viser haut
    it: puntare in alto
    pt: mirar alto
    ru: высоко метить
