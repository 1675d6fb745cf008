infinitive: robar
rank: 257
publishedAt: 2026-12-14
image: [ninja, purse]
english: [steal, steals, stole, stolen, stealing]
meanings:
  en: [to steal, to rob]
  bg: [крада, ограбвам]
  de: [stehlen, rauben]
  fr: [voler (dérober), cambrioler]
  it: [rubare, derubare]
  pt: [roubar, furtar]
  ru: [красть, грабить]
synonyms: [hurtar, atracar]
examples:
  - form: present tu
    es: ¿Por qué siempre me _robas_ las patatas fritas?
    en: Why do you always steal my chips?
    bg: Защо винаги ми крадеш пържените картофки?
    de: Warum klaust du mir immer die Pommes?
    fr: Pourquoi tu me voles toujours mes frites ?
    it: Perché mi rubi sempre le patatine?
    pt: Por que você sempre rouba minhas batatas fritas?
    ru: Почему ты вечно таскаешь у меня картошку фри?
  - form: preterite el
    es: Una gaviota le _robó_ el bocadillo a Luis.
    en: A seagull stole Luis’s sandwich.
    bg: Една чайка открадна сандвича на Луис.
    de: Eine Möwe hat Luis das belegte Brötchen gestohlen.
    fr: Une mouette a volé le sandwich de Luis.
    it: Un gabbiano ha rubato il panino a Luis.
    pt: Uma gaivota roubou o sanduíche do Luis.
    ru: Чайка украла у Луиса бутерброд.
  - form: presentPerfect ellos
    es: ¡Me _han robado_ la cartera en el metro!
    en: I’ve had my wallet stolen on the underground!
    bg: Откраднаха ми портфейла в метрото!
    de: Man hat mir in der U-Bahn den Geldbeutel gestohlen!
    fr: On m’a volé mon portefeuille dans le métro !
    it: Mi hanno rubato il portafoglio in metropolitana!
    pt: Roubaram minha carteira no metrô!
    ru: У меня украли кошелёк в метро!
phrases:
  - es: robar el corazón a alguien
    en: to steal someone’s heart
    bg: открадвам сърцето на някого
    de: jemandem das Herz stehlen
    fr: voler le cœur de quelqu’un
    it: rubare il cuore a qualcuno
    pt: roubar o coração de alguém
    ru: похитить чьё-то сердце
