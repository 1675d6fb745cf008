infinitive: repetir
rank: 263
publishedAt: 2026-12-14
image: [parrot, clockwise-vertical-arrows]
english: [repeat, repeats, repeated, repeated, repeating]
meanings:
  en: [to repeat, to have a second helping]
  bg: [повтарям, вземам си допълнително]
  de: [wiederholen, Nachschlag nehmen]
  fr: [répéter, se resservir]
  it: [ripetere, fare il bis]
  pt: [repetir]
  ru: [повторять, брать добавку]
reflexive: repetirse
synonyms: [reiterar]
examples:
  - form: present el
    es: El loro _repite_ todo lo que oye.
    en: The parrot repeats everything it hears.
    bg: Папагалът повтаря всичко, което чуе.
    de: Der Papagei wiederholt alles, was er hört.
    fr: Le perroquet répète tout ce qu’il entend.
    it: Il pappagallo ripete tutto quello che sente.
    pt: O papagaio repete tudo o que ouve.
    ru: Попугай повторяет всё, что слышит.
  - form: preterite ellos
    es: El guiso estaba tan rico que todos _repitieron_.
    en: The stew was so good that everyone had seconds.
    bg: Яхнията беше толкова вкусна, че всички си сипаха пак.
    de: Der Eintopf war so lecker, dass alle Nachschlag nahmen.
    fr: Le ragoût était si bon que tous se sont resservis.
    it: Lo stufato era così buono che tutti hanno fatto il bis.
    pt: O ensopado estava tão gostoso que todos repetiram.
    ru: Рагу было таким вкусным, что все взяли добавку.
  - form: imperative vosotros
    es: _Repetid_ la frase conmigo, más despacio.
    en: Repeat the sentence with me, more slowly.
    bg: Повторете изречението с мен, по-бавно.
    de: Wiederholt den Satz mit mir, langsamer.
    fr: Répétez la phrase avec moi, plus lentement.
    it: Ripetete la frase con me, più lentamente.
    pt: Repitam a frase comigo, mais devagar.
    ru: Повторите фразу вместе со мной, помедленнее.
phrases:
  - es: repetir curso
    en: to repeat a school year
    bg: повтарям класа
    de: sitzen bleiben
    fr: redoubler
    it: ripetere l’anno
    pt: repetir de ano
    ru: остаться на второй год
