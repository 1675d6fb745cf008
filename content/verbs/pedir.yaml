infinitive: pedir
rank: 52
publishedAt: 2026-12-14
image: [person-raising-hand, hot-beverage]
english: [ask for, asks for, asked for, asked for, asking for]
meanings:
  en: [to ask for, to order (food or goods)]
  bg: [моля, искам, поръчвам]
  de: [bitten, bestellen]
  fr: [demander, commander]
  it: [chiedere, ordinare]
  pt: [pedir]
  ru: [просить, заказывать]
synonyms: [solicitar, rogar]
antonyms: [dar, ofrecer]
examples:
  - form: present yo
    es: En este bar siempre _pido_ tortilla.
    en: I always order the omelette in this bar.
    bg: В този бар винаги си поръчвам тортиля.
    de: In dieser Bar bestelle ich immer Tortilla.
    fr: Dans ce bar, je commande toujours de la tortilla.
    it: In questo bar ordino sempre la tortilla.
    pt: Neste bar eu sempre peço tortilha.
    ru: В этом баре я всегда заказываю тортилью.
  - form: preterite el
    es: La vecina me _pidió_ un poco de sal.
    en: The neighbour asked me for a little salt.
    bg: Съседката ми поиска малко сол.
    de: Die Nachbarin bat mich um etwas Salz.
    fr: La voisine m’a demandé un peu de sel.
    it: La vicina mi ha chiesto un po’ di sale.
    pt: A vizinha me pediu um pouco de sal.
    ru: Соседка попросила у меня немного соли.
  - form: imperfect tu
    es: De niña _pedías_ un perro en cada cumpleaños.
    en: As a girl you used to ask for a dog every birthday.
    bg: Като малка искаше куче за всеки рожден ден.
    de: Als Kind hast du dir zu jedem Geburtstag einen Hund gewünscht.
    fr: Petite, tu demandais un chien à chaque anniversaire.
    it: Da bambina chiedevi un cane a ogni compleanno.
    pt: Quando criança, você pedia um cachorro em todo aniversário.
    ru: В детстве ты на каждый день рождения просила собаку.
  - form: future nosotros
    es: _Pediremos_ un préstamo para reformar la cocina.
    en: We’ll ask for a loan to do up the kitchen.
    bg: Ще поискаме заем, за да ремонтираме кухнята.
    de: Wir werden einen Kredit beantragen, um die Küche zu renovieren.
    fr: Nous demanderons un prêt pour rénover la cuisine.
    it: Chiederemo un prestito per ristrutturare la cucina.
    pt: Vamos pedir um empréstimo para reformar a cozinha.
    ru: Мы обратимся за кредитом на ремонт кухни.
  - form: presentProgressive ellos
    es: Los trabajadores _están pidiendo_ un aumento de sueldo.
    en: The workers are asking for a pay rise.
    bg: Работниците искат увеличение на заплатите.
    de: Die Arbeiter fordern gerade eine Lohnerhöhung.
    fr: Les salariés demandent une augmentation.
    it: I lavoratori stanno chiedendo un aumento di stipendio.
    pt: Os trabalhadores estão pedindo um aumento de salário.
    ru: Работники просят повысить зарплату.
  - form: presentSubjunctive vosotros
    es: Os recomiendo que _pidáis_ el pulpo.
    en: I recommend you all order the octopus.
    bg: Препоръчвам ви да си поръчате октопода.
    de: Ich empfehle euch, den Oktopus zu bestellen.
    fr: Je vous conseille de commander le poulpe.
    it: Vi consiglio di ordinare il polpo.
    pt: Recomendo que vocês peçam o polvo.
    ru: Советую вам заказать осьминога.
phrases:
  - es: pedir perdón
    en: to apologise
    bg: искам прошка
    de: um Verzeihung bitten
    fr: demander pardon
    it: chiedere scusa
    pt: pedir perdão
    ru: просить прощения
  - es: pedir prestado
    en: to borrow
    bg: вземам назаем
    de: sich leihen
    fr: emprunter
    it: chiedere in prestito
    pt: pedir emprestado
    ru: брать взаймы
