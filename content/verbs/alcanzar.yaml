infinitive: alcanzar
rank: 120
publishedAt: 2026-12-14
image: [person-climbing, triangular-flag]
english: [reach, reaches, reached, reached, reaching]
meanings:
  en: [to reach, to achieve, to catch up with]
  bg: [достигам, постигам, настигам]
  de: [erreichen, einholen]
  fr: [atteindre, rattraper]
  it: [raggiungere]
  pt: [alcançar, atingir]
  ru: [достигать, догонять]
synonyms: [lograr, conseguir, llegar]
examples:
  - form: present el
    es: Este tren _alcanza_ los trescientos kilómetros por hora.
    en: This train reaches three hundred kilometres an hour.
    bg: Този влак достига триста километра в час.
    de: Dieser Zug erreicht dreihundert Stundenkilometer.
    fr: Ce train atteint les trois cents kilomètres à l’heure.
    it: Questo treno raggiunge i trecento chilometri all’ora.
    pt: Este trem atinge trezentos quilômetros por hora.
    ru: Этот поезд развивает скорость триста километров в час.
  - form: preterite yo
    es: _Alcancé_ al grupo cerca de la cima.
    en: I caught up with the group near the summit.
    bg: Настигнах групата близо до върха.
    de: Ich habe die Gruppe kurz vor dem Gipfel eingeholt.
    fr: J’ai rattrapé le groupe près du sommet.
    it: Ho raggiunto il gruppo vicino alla cima.
    pt: Alcancei o grupo perto do cume.
    ru: Я догнал группу недалеко от вершины.
  - form: presentPerfect nosotros
    es: Este año _hemos alcanzado_ todos nuestros objetivos.
    en: We’ve achieved all our goals this year.
    bg: Тази година постигнахме всичките си цели.
    de: Dieses Jahr haben wir alle unsere Ziele erreicht.
    fr: Cette année, nous avons atteint tous nos objectifs.
    it: Quest’anno abbiamo raggiunto tutti i nostri obiettivi.
    pt: Este ano alcançamos todos os nossos objetivos.
    ru: В этом году мы достигли всех своих целей.
phrases:
  - es: alcanzar un acuerdo
    en: to reach an agreement
    bg: постигам споразумение
    de: eine Einigung erzielen
    fr: parvenir à un accord
    it: raggiungere un accordo
    pt: chegar a um acordo
    ru: достичь соглашения
