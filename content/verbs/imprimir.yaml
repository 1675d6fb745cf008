infinitive: imprimir
rank: 353
publishedAt: 2026-12-14
image: [printer, page-facing-up]
english: [print, prints, printed, printed, printing]
meanings:
  en: [to print]
  bg: [печатам, разпечатвам]
  de: [drucken, ausdrucken]
  fr: [imprimer]
  it: [stampare]
  pt: [imprimir]
  ru: [печатать, распечатывать]
examples:
  - form: present el
    es: Esta impresora solo _imprime_ en blanco y negro.
    en: This printer only prints in black and white.
    bg: Този принтер печата само черно-бяло.
    de: Dieser Drucker druckt nur schwarz-weiß.
    fr: Cette imprimante n’imprime qu’en noir et blanc.
    it: Questa stampante stampa solo in bianco e nero.
    pt: Esta impressora só imprime em preto e branco.
    ru: Этот принтер печатает только в чёрно-белом режиме.
  - form: preterite yo
    es: _Imprimí_ los billetes por si acaso.
    en: I printed the tickets just in case.
    bg: Разпечатах билетите за всеки случай.
    de: Ich habe die Tickets vorsichtshalber ausgedruckt.
    fr: J’ai imprimé les billets au cas où.
    it: Ho stampato i biglietti per sicurezza.
    pt: Imprimi as passagens por via das dúvidas.
    ru: Я распечатал билеты на всякий случай.
  - form: negativeImperative vosotros
    es: _No imprimáis_ el informe, que tiene erratas.
    en: Don’t print the report, it has typos in it.
    bg: Не разпечатвайте доклада, има печатни грешки.
    de: Druckt den Bericht nicht aus, er enthält Tippfehler.
    fr: N’imprimez pas le rapport, il y a des coquilles.
    it: Non stampate la relazione, ci sono dei refusi.
    pt: Não imprimam o relatório, ele tem erros de digitação.
    ru: Не распечатывайте отчёт, в нём опечатки.
phrases:
  - es: imprimir a doble cara
    en: to print double-sided
    bg: печатам двустранно
    de: beidseitig drucken
    fr: imprimer recto verso
    it: stampare fronte-retro
    pt: imprimir frente e verso
    ru: печатать с двух сторон
