infinitive: reducir
rank: 205
publishedAt: 2026-12-14
image: [chart-decreasing, pinching-hand]
english: [reduce, reduces, reduced, reduced, reducing]
meanings:
  en: [to reduce, to cut down]
  bg: [намалявам, съкращавам]
  de: [verringern, reduzieren]
  fr: [réduire]
  it: [ridurre]
  pt: [reduzir]
  ru: [сокращать, уменьшать, снижать]
reflexive: reducirse
synonyms: [disminuir, rebajar]
antonyms: [aumentar, ampliar]
examples:
  - form: present el
    es: Caminar a diario _reduce_ el estrés.
    en: Walking every day reduces stress.
    bg: Ежедневното ходене намалява стреса.
    de: Tägliches Spazierengehen verringert Stress.
    fr: Marcher tous les jours réduit le stress.
    it: Camminare ogni giorno riduce lo stress.
    pt: Caminhar todo dia reduz o estresse.
    ru: Ежедневная ходьба снижает стресс.
  - form: preterite yo
    es: _Reduje_ mi jornada cuando nació mi hijo.
    en: I reduced my working hours when my son was born.
    bg: Намалих работното си време, когато се роди синът ми.
    de: Ich habe meine Arbeitszeit reduziert, als mein Sohn geboren wurde.
    fr: J’ai réduit mon temps de travail à la naissance de mon fils.
    it: Ho ridotto l’orario di lavoro quando è nato mio figlio.
    pt: Reduzi minha jornada quando meu filho nasceu.
    ru: Я сократила рабочий день, когда родился сын.
  - form: imperative el
    es: _Reduzca_ la velocidad al entrar en el túnel.
    en: Reduce your speed as you enter the tunnel.
    bg: Намалете скоростта при влизане в тунела.
    de: Verringern Sie bei der Einfahrt in den Tunnel die Geschwindigkeit.
    fr: Réduisez votre vitesse en entrant dans le tunnel.
    it: Riduca la velocità entrando in galleria.
    pt: Reduza a velocidade ao entrar no túnel.
    ru: Снизьте скорость при въезде в тоннель.
phrases:
  - es: reducir gastos
    en: to cut costs
    bg: съкращавам разходите
    de: Kosten senken
    fr: réduire les dépenses
    it: ridurre le spese
    pt: cortar gastos
    ru: сокращать расходы
