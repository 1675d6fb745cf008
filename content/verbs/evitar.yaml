infinitive: evitar
rank: 104
publishedAt: 2026-12-14
image: [rightwards-pushing-hand, warning]
english: [avoid, avoids, avoided, avoided, avoiding]
meanings:
  en: [to avoid, to prevent]
  bg: [избягвам, предотвратявам]
  de: [vermeiden, verhindern]
  fr: [éviter]
  it: [evitare]
  pt: [evitar]
  ru: [избегать, предотвращать]
synonyms: [impedir, esquivar]
antonyms: [provocar]
examples:
  - form: present yo
    es: _Evito_ el café por las tardes.
    en: I avoid coffee in the afternoon.
    bg: Избягвам кафето следобед.
    de: Nachmittags meide ich Kaffee.
    fr: J’évite le café l’après-midi.
    it: Evito il caffè di pomeriggio.
    pt: Evito café à tarde.
    ru: Я стараюсь не пить кофе после обеда.
  - form: preterite el
    es: La conductora _evitó_ el choque en el último momento.
    en: The driver avoided the crash at the last moment.
    bg: Шофьорката избегна сблъсъка в последния момент.
    de: Die Fahrerin verhinderte den Zusammenstoß im letzten Moment.
    fr: La conductrice a évité la collision au dernier moment.
    it: La conducente ha evitato lo scontro all’ultimo momento.
    pt: A motorista evitou a batida no último momento.
    ru: Женщина за рулём в последний момент избежала столкновения.
  - form: future vosotros
    es: Si salís temprano, _evitaréis_ los atascos.
    en: If you leave early, you’ll avoid the traffic jams.
    bg: Ако тръгнете рано, ще избегнете задръстванията.
    de: Wenn ihr früh losfahrt, vermeidet ihr die Staus.
    fr: Si vous partez tôt, vous éviterez les bouchons.
    it: Se partite presto, eviterete gli ingorghi.
    pt: Se saírem cedo, vocês vão evitar os engarrafamentos.
    ru: Если выедете рано, вы избежите пробок.
phrases:
  - es: no puedo evitarlo
    en: I can’t help it
    bg: по-силно е от мен
    de: ich kann nicht anders
    fr: c’est plus fort que moi
    it: è più forte di me
    pt: não consigo evitar
    ru: ничего не могу с собой поделать
