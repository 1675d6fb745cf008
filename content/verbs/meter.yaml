infinitive: meter
rank: 147
publishedAt: 2026-12-14
image: [backpack, down-arrow]
english: [put in, puts in, put in, put in, putting in]
meanings:
  en: [to put in, to insert]
  bg: [пъхам, вкарвам, слагам]
  de: [hineinstecken, hineintun]
  fr: [mettre dans, introduire]
  it: [mettere dentro, infilare]
  pt: [colocar dentro, enfiar, meter]
  ru: [класть внутрь, засовывать]
reflexive: meterse
synonyms: [introducir]
antonyms: [sacar]
examples:
  - form: present yo
    es: ¿_Meto_ ya el pollo en el horno?
    en: Shall I put the chicken in the oven now?
    bg: Да слагам ли вече пилето във фурната?
    de: Soll ich das Hähnchen schon in den Ofen schieben?
    fr: Je mets déjà le poulet au four ?
    it: Metto già il pollo in forno?
    pt: Já coloco o frango no forno?
    ru: Мне уже ставить курицу в духовку?
  - form: preterite el
    es: Sara _metió_ las llaves en el bolso.
    en: Sara put the keys in her bag.
    bg: Сара пъхна ключовете в чантата си.
    de: Sara hat die Schlüssel in die Handtasche gesteckt.
    fr: Sara a mis les clés dans son sac.
    it: Sara ha messo le chiavi nella borsa.
    pt: Sara colocou as chaves na bolsa.
    ru: Сара положила ключи в сумку.
  - form: imperative vosotros
    es: _Meted_ las mochilas en el maletero.
    en: Put your rucksacks in the boot.
    bg: Сложете раниците в багажника.
    de: Legt die Rucksäcke in den Kofferraum.
    fr: Mettez les sacs à dos dans le coffre.
    it: Mettete gli zaini nel bagagliaio.
    pt: Coloquem as mochilas no porta-malas.
    ru: Положите рюкзаки в багажник.
phrases:
  - es: meter la pata
    en: to put one’s foot in it
    bg: правя гаф
    de: ins Fettnäpfchen treten
    fr: faire une gaffe
    it: fare una gaffe
    pt: dar um fora
    ru: сесть в лужу
  - es: meter un gol
    en: to score a goal
    bg: вкарвам гол
    de: ein Tor schießen
    fr: marquer un but
    it: segnare un gol
    pt: marcar um gol
    ru: забить гол
