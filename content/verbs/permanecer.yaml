infinitive: permanecer
rank: 261
publishedAt: 2026-12-14
image: [moai, anchor]
english: [remain, remains, remained, remained, remaining]
meanings:
  en: [to remain, to stay]
  bg: [оставам]
  de: [bleiben]
  fr: [rester, demeurer]
  it: [rimanere, restare]
  pt: [permanecer]
  ru: [оставаться, пребывать]
synonyms: [quedarse, mantenerse]
antonyms: [irse, marcharse]
examples:
  - form: present ellos
    es: Algunos recuerdos _permanecen_ intactos toda la vida.
    en: Some memories remain intact for a lifetime.
    bg: Някои спомени остават непокътнати цял живот.
    de: Manche Erinnerungen bleiben ein Leben lang unverändert.
    fr: Certains souvenirs restent intacts toute la vie.
    it: Alcuni ricordi rimangono intatti per tutta la vita.
    pt: Algumas lembranças permanecem intactas a vida toda.
    ru: Некоторые воспоминания остаются неизменными на всю жизнь.
  - form: preterite nosotros
    es: Aquella noche _permanecimos_ en el refugio hasta el amanecer.
    en: That night we stayed in the shelter until dawn.
    bg: Онази нощ останахме в заслона до зазоряване.
    de: In jener Nacht blieben wir bis zum Morgengrauen in der Hütte.
    fr: Cette nuit-là, nous sommes restés au refuge jusqu’à l’aube.
    it: Quella notte siamo rimasti nel rifugio fino all’alba.
    pt: Naquela noite permanecemos no abrigo até o amanhecer.
    ru: В ту ночь мы оставались в укрытии до рассвета.
  - form: future el
    es: La piscina _permanecerá_ cerrada por obras.
    en: The pool will remain closed for building work.
    bg: Басейнът ще остане затворен заради ремонт.
    de: Das Schwimmbad wird wegen Bauarbeiten geschlossen bleiben.
    fr: La piscine restera fermée pour travaux.
    it: La piscina rimarrà chiusa per lavori.
    pt: A piscina permanecerá fechada para obras.
    ru: Бассейн будет закрыт на ремонт.
phrases:
  - es: permanecer en silencio
    en: to remain silent
    bg: пазя мълчание
    de: schweigen
    fr: garder le silence
    it: rimanere in silenzio
    pt: permanecer em silêncio
    ru: хранить молчание
