infinitive: juntar
rank: 586
publishedAt: 2026-12-14
image: [puzzle-piece, magnet]
english: [put together, puts together, put together, put together, putting together]
meanings:
  en: [to put together, to gather]
  bg: [събирам, съединявам]
  de: [zusammenfügen, sammeln]
  fr: [rassembler, joindre]
  it: [unire, mettere insieme]
  pt: [juntar, reunir]
  ru: [соединять, собирать]
reflexive: juntarse
synonyms: [unir, reunir]
antonyms: [separar]
examples:
  - form: present nosotros
    es: Si _juntamos_ dos mesas, cabemos todos.
    en: If we put two tables together, we’ll all fit.
    bg: Ако съединим две маси, ще се съберем всички.
    de: Wenn wir zwei Tische zusammenstellen, haben wir alle Platz.
    fr: Si nous rapprochons deux tables, nous aurons tous de la place.
    it: Se uniamo due tavoli, ci stiamo tutti.
    pt: Se juntarmos duas mesas, cabe todo mundo.
    ru: Если мы сдвинем два стола, все поместимся.
  - form: preterite ellos
    es: Los hermanos _juntaron_ sus ahorros para el regalo.
    en: The brothers pooled their savings for the present.
    bg: Братята събраха спестяванията си за подаръка.
    de: Die Brüder legten ihr Erspartes für das Geschenk zusammen.
    fr: Les frères ont mis leurs économies en commun pour le cadeau.
    it: I fratelli hanno messo insieme i risparmi per il regalo.
    pt: Os irmãos juntaram as economias para o presente.
    ru: Братья объединили свои сбережения, чтобы купить подарок.
  - form: imperative vosotros
    es: _Juntad_ los pies y estirad los brazos.
    en: Put your feet together and stretch out your arms.
    bg: Съберете стъпалата и изпънете ръцете.
    de: Stellt die Füße zusammen und streckt die Arme aus.
    fr: Joignez les pieds et tendez les bras.
    it: Unite i piedi e stendete le braccia.
    pt: Juntem os pés e estiquem os braços.
    ru: Поставьте ноги вместе и вытяните руки.
phrases:
  - es: juntar dinero
    en: to get money together
    bg: събирам пари
    de: Geld zusammensparen
    fr: réunir de l’argent
    it: mettere da parte i soldi
    pt: juntar dinheiro
    ru: копить деньги
