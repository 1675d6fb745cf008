infinitive: adelgazar
rank: 399
publishedAt: 2027-01-11
image: [green-salad, chart-decreasing]
english: [lose weight, loses weight, lost weight, lost weight, losing weight]
meanings:
  en: [to lose weight, to slim]
  bg: [отслабвам]
  de: [abnehmen (an Gewicht)]
  fr: [maigrir, mincir]
  it: [dimagrire]
  pt: [emagrecer]
  ru: [худеть]
antonyms: [engordar]
examples:
  - form: present ellos
    es: Los osos _adelgazan_ mucho durante el invierno.
    en: Bears lose a lot of weight over the winter.
    bg: Мечките отслабват много през зимата.
    de: Bären nehmen im Winter stark ab.
    fr: Les ours maigrissent beaucoup pendant l’hiver.
    it: Gli orsi dimagriscono molto durante l’inverno.
    pt: Os ursos emagrecem muito durante o inverno.
    ru: За зиму медведи сильно худеют.
  - form: preterite yo
    es: _Adelgacé_ tres kilos haciendo el Camino de Santiago.
    en: I lost three kilos walking the Camino de Santiago.
    bg: Отслабнах с три килограма, докато вървях по Пътя на Сантяго.
    de: Auf dem Jakobsweg habe ich drei Kilo abgenommen.
    fr: J’ai perdu trois kilos en faisant le chemin de Compostelle.
    it: Sono dimagrito di tre chili facendo il Cammino di Santiago.
    pt: Emagreci três quilos fazendo o Caminho de Santiago.
    ru: Я похудел на три килограмма, пока шёл по Пути Сантьяго.
  - form: presentSubjunctive el
    es: La veterinaria quiere que el gato _adelgace_ un poco.
    en: The vet wants the cat to lose a little weight.
    bg: Ветеринарката иска котаракът да отслабне малко.
    de: Die Tierärztin möchte, dass der Kater etwas abnimmt.
    fr: La vétérinaire veut que le chat maigrisse un peu.
    it: La veterinaria vuole che il gatto dimagrisca un po’.
    pt: A veterinária quer que o gato emagreça um pouco.
    ru: Ветеринар хочет, чтобы кот немного похудел.
phrases:
  - es: dieta para adelgazar
    en: slimming diet
    bg: диета за отслабване
    de: Diät zum Abnehmen
    fr: régime amaigrissant
    it: dieta dimagrante
    pt: dieta para emagrecer
    ru: диета для похудения
