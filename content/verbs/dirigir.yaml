infinitive: dirigir
rank: 119
publishedAt: 2026-12-14
image: [clapper-board, megaphone]
english: [direct, directs, directed, directed, directing]
meanings:
  en: [to direct, to manage, to conduct (an orchestra)]
  bg: [ръководя, режисирам, насочвам]
  de: [leiten, Regie führen, richten]
  fr: [diriger, réaliser (un film), adresser]
  it: [dirigere, rivolgere]
  pt: [dirigir (uma empresa ou um filme), administrar, reger]
  ru: [руководить, режиссировать, направлять]
reflexive: dirigirse
synonyms: [gestionar, liderar, guiar]
examples:
  - form: present yo
    es: _Dirijo_ un pequeño hotel en la sierra.
    en: I run a small hotel in the mountains.
    bg: Управлявам малък хотел в планината.
    de: Ich leite ein kleines Hotel in den Bergen.
    fr: Je dirige un petit hôtel à la montagne.
    it: Dirigo un piccolo albergo in montagna.
    pt: Administro um pequeno hotel na serra.
    ru: Я управляю небольшой гостиницей в горах.
  - form: preterite el
    es: _Dirigió_ su primera película con veinte años.
    en: She directed her first film at twenty.
    bg: Тя режисира първия си филм на двайсет години.
    de: Mit zwanzig drehte sie ihren ersten Film.
    fr: Elle a réalisé son premier film à vingt ans.
    it: Ha diretto il suo primo film a vent’anni.
    pt: Ela dirigiu seu primeiro filme aos vinte anos.
    ru: Она сняла свой первый фильм в двадцать лет.
  - form: imperfectProgressive ellos
    es: Dos policías _estaban dirigiendo_ el tráfico en la rotonda.
    en: Two police officers were directing traffic at the roundabout.
    bg: Двама полицаи регулираха движението на кръговото.
    de: Zwei Polizisten regelten gerade den Verkehr am Kreisel.
    fr: Deux policiers réglaient la circulation au rond-point.
    it: Due poliziotti stavano dirigendo il traffico alla rotonda.
    pt: Dois policiais estavam orientando o trânsito na rotatória.
    ru: Двое полицейских регулировали движение на кольце.
phrases:
  - es: no dirigir la palabra a alguien
    en: not to speak to someone
    bg: не говоря на някого
    de: kein Wort mit jemandem reden
    fr: ne pas adresser la parole à quelqu’un
    it: non rivolgere la parola a qualcuno
    pt: não dirigir a palavra a alguém
    ru: не разговаривать с кем-то
