infinitive: almorzar
rank: 210
publishedAt: 2026-12-14
image: [sandwich, green-salad]
english: [have lunch, has lunch, had lunch, had lunch, having lunch]
note:
  en: In Spain the usual verb for having lunch is comer; almorzar often means having a mid-morning snack.
  bg: В Испания за „обядвам“ обикновено се казва comer, а almorzar често означава „хапвам между закуската и обяда“.
  de: In Spanien sagt man für das Mittagessen meist comer; almorzar bezeichnet oft das zweite Frühstück.
  fr: En Espagne, « déjeuner » se dit généralement comer ; almorzar désigne souvent la collation du milieu de matinée.
  it: In Spagna «pranzare» si dice di solito comer; almorzar indica spesso lo spuntino di metà mattina.
  pt: Na Espanha, “almoçar” costuma ser comer; almorzar muitas vezes significa fazer um lanche no meio da manhã.
  ru: В Испании в значении «обедать» обычно говорят comer, а almorzar часто означает «есть второй завтрак».
meanings:
  en: [to have lunch, to have a mid-morning snack]
  bg: [обядвам, хапвам преди обяд]
  de: [zu Mittag essen, ein zweites Frühstück essen]
  fr: [déjeuner, prendre une collation]
  it: [pranzare, fare uno spuntino]
  pt: [almoçar, fazer um lanche]
  ru: [обедать, есть второй завтрак]
synonyms: [comer]
examples:
  - form: present ellos
    es: Los albañiles _almuerzan_ un bocadillo a las once.
    en: The builders have a sandwich at eleven.
    bg: Строителите хапват по сандвич в единайсет.
    de: Die Maurer essen um elf ein belegtes Brötchen.
    fr: Les maçons mangent un sandwich à onze heures.
    it: I muratori fanno uno spuntino con un panino alle undici.
    pt: Os pedreiros lancham um sanduíche às onze.
    ru: В одиннадцать строители перекусывают бутербродом.
  - form: preterite yo
    es: El martes _almorcé_ con unos clientes.
    en: On Tuesday I had lunch with some clients.
    bg: Във вторник обядвах с едни клиенти.
    de: Am Dienstag habe ich mit Kunden zu Mittag gegessen.
    fr: Mardi, j’ai déjeuné avec des clients.
    it: Martedì ho pranzato con dei clienti.
    pt: Na terça-feira, almocei com uns clientes.
    ru: Во вторник я обедал с клиентами.
  - form: future nosotros
    es: Después de la visita _almorzaremos_ en el puerto.
    en: After the tour we’ll have lunch at the harbour.
    bg: След обиколката ще обядваме на пристанището.
    de: Nach der Besichtigung werden wir am Hafen zu Mittag essen.
    fr: Après la visite, nous déjeunerons sur le port.
    it: Dopo la visita pranzeremo al porto.
    pt: Depois da visita, almoçaremos no porto.
    ru: После экскурсии мы пообедаем в порту.
phrases:
  - es: almorzar fuera
    en: to have lunch out
    bg: обядвам навън
    de: auswärts zu Mittag essen
    fr: déjeuner à l’extérieur
    it: pranzare fuori
    pt: almoçar fora
    ru: обедать не дома
