infinitive: firmar
rank: 287
publishedAt: 2026-12-14
image: [fountain-pen, page-with-curl]
english: [sign, signs, signed, signed, signing]
meanings:
  en: [to sign]
  bg: [подписвам, подписвам се]
  de: [unterschreiben, signieren]
  fr: [signer]
  it: [firmare]
  pt: [assinar]
  ru: [подписывать, расписываться]
synonyms: [suscribir]
examples:
  - form: present el
    es: La autora _firma_ ejemplares hoy en la feria.
    en: The author is signing copies at the fair today.
    bg: Авторката дава автографи днес на панаира.
    de: Die Autorin signiert heute Bücher auf der Messe.
    fr: L’autrice dédicace son livre aujourd’hui au salon.
    it: L’autrice firma le copie oggi in fiera.
    pt: A autora autografa exemplares hoje na feira.
    ru: Сегодня писательница подписывает книги на ярмарке.
  - form: preterite nosotros
    es: El lunes _firmamos_ la hipoteca y ya tenemos las llaves.
    en: We signed the mortgage on Monday and now have the keys.
    bg: В понеделник подписахме ипотеката и вече имаме ключовете.
    de: Wir haben am Montag den Kreditvertrag unterschrieben und haben schon die Schlüssel.
    fr: Lundi, nous avons signé le prêt et nous avons déjà les clés.
    it: Lunedì abbiamo firmato il mutuo e abbiamo già le chiavi.
    pt: Na segunda assinamos o financiamento e já temos as chaves.
    ru: В понедельник мы подписали договор ипотеки, и ключи уже у нас.
  - form: imperative el
    es: _Firme_ aquí abajo, junto a la fecha.
    en: Sign down here, next to the date.
    bg: Подпишете се тук долу, до датата.
    de: Unterschreiben Sie hier unten neben dem Datum.
    fr: Signez ici en bas, à côté de la date.
    it: Firmi qui sotto, accanto alla data.
    pt: Assine aqui embaixo, ao lado da data.
    ru: Распишитесь здесь внизу, рядом с датой.
phrases:
  - es: firmar la paz
    en: to sign a peace treaty
    bg: сключвам мир
    de: Frieden schließen
    fr: signer la paix
    it: firmare la pace
    pt: selar a paz
    ru: заключить мир
