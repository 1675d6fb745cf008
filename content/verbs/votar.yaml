infinitive: votar
rank: 388
publishedAt: 2026-12-14
image: [ballot-box-with-ballot, raised-hand]
english: [vote, votes, voted, voted, voting]
meanings:
  en: [to vote]
  bg: [гласувам]
  de: [abstimmen, wählen]
  fr: [voter]
  it: [votare]
  pt: [votar]
  ru: [голосовать]
antonyms: [abstenerse]
examples:
  - form: present yo
    es: Yo _voto_ por quedarnos en casa.
    en: I vote we stay at home.
    bg: Аз гласувам да си останем вкъщи.
    de: Ich stimme dafür, dass wir zu Hause bleiben.
    fr: Moi, je vote pour qu’on reste à la maison.
    it: Io voto per restare a casa.
    pt: Eu voto por ficarmos em casa.
    ru: Я голосую за то, чтобы остаться дома.
  - form: preterite ellos
    es: Solo tres diputados _votaron_ en contra.
    en: Only three MPs voted against.
    bg: Само трима депутати гласуваха против.
    de: Nur drei Abgeordnete stimmten dagegen.
    fr: Seuls trois députés ont voté contre.
    it: Solo tre deputati hanno votato contro.
    pt: Só três deputados votaram contra.
    ru: Только три депутата проголосовали против.
  - form: future el
    es: Mi hija _votará_ por primera vez en mayo.
    en: My daughter will vote for the first time in May.
    bg: Дъщеря ми ще гласува за първи път през май.
    de: Meine Tochter wird im Mai zum ersten Mal wählen.
    fr: Ma fille votera pour la première fois en mai.
    it: Mia figlia voterà per la prima volta a maggio.
    pt: Minha filha vai votar pela primeira vez em maio.
    ru: Моя дочь впервые будет голосовать в мае.
phrases:
  - es: votar en blanco
    en: to cast a blank vote
    bg: пускам празна бюлетина
    de: einen leeren Stimmzettel abgeben
    fr: voter blanc
    it: votare scheda bianca
    pt: votar em branco
    ru: опускать пустой бюллетень
