infinitive: luchar
rank: 274
publishedAt: 2026-12-14
image: [raised-fist, crossed-swords]
english: [fight, fights, fought, fought, fighting]
meanings:
  en: [to fight, to struggle]
  bg: [боря се]
  de: [kämpfen]
  fr: [lutter, se battre]
  it: [lottare, combattere]
  pt: [lutar]
  ru: [бороться, сражаться]
synonyms: [pelear, combatir]
antonyms: [rendirse]
examples:
  - form: present nosotros
    es: _Luchamos_ cada día por un sueldo digno.
    en: We fight every day for a decent wage.
    bg: Всеки ден се борим за достойна заплата.
    de: Wir kämpfen jeden Tag für einen fairen Lohn.
    fr: Nous luttons chaque jour pour un salaire décent.
    it: Lottiamo ogni giorno per uno stipendio dignitoso.
    pt: Lutamos todos os dias por um salário digno.
    ru: Мы каждый день боремся за достойную зарплату.
  - form: preterite ellos
    es: Aquellas mujeres _lucharon_ por el derecho al voto.
    en: Those women fought for the right to vote.
    bg: Онези жени са се борили за правото на глас.
    de: Jene Frauen kämpften für das Wahlrecht.
    fr: Ces femmes ont lutté pour le droit de vote.
    it: Quelle donne lottarono per il diritto di voto.
    pt: Aquelas mulheres lutaram pelo direito ao voto.
    ru: Те женщины боролись за право голоса.
  - form: presentSubjunctive tu
    es: Quiero que _luches_ por tus sueños.
    en: I want you to fight for your dreams.
    bg: Искам да се бориш за мечтите си.
    de: Ich will, dass du für deine Träume kämpfst.
    fr: Je veux que tu te battes pour tes rêves.
    it: Voglio che tu lotti per i tuoi sogni.
    pt: Quero que você lute pelos seus sonhos.
    ru: Я хочу, чтобы ты боролся за свои мечты.
phrases:
  - es: luchar contra viento y marea
    en: to fight against all odds
    bg: боря се въпреки всичко
    de: allen Widrigkeiten trotzen
    fr: lutter contre vents et marées
    it: lottare contro tutto e tutti
    pt: lutar contra tudo e contra todos
    ru: бороться вопреки всему
