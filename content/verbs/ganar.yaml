infinitive: ganar
rank: 50
publishedAt: 2026-12-14
image: [trophy, confetti-ball]
english: [win, wins, won, won, winning]
meanings:
  en: [to win, to earn, to gain]
  bg: [печеля, побеждавам]
  de: [gewinnen, verdienen]
  fr: [gagner]
  it: [vincere, guadagnare]
  pt: [ganhar, vencer]
  ru: [выигрывать, зарабатывать]
reflexive: ganarse
synonyms: [vencer, triunfar]
antonyms: [perder]
examples:
  - form: present tu
    es: ¡Siempre _ganas_ cuando jugamos al ajedrez!
    en: You always win when we play chess!
    bg: Винаги печелиш, когато играем шах!
    de: Du gewinnst immer, wenn wir Schach spielen!
    fr: Tu gagnes toujours quand nous jouons aux échecs !
    it: Vinci sempre quando giochiamo a scacchi!
    pt: Você sempre ganha quando jogamos xadrez!
    ru: Ты всегда выигрываешь, когда мы играем в шахматы!
  - form: preterite el
    es: Mi prima _ganó_ un concurso de poesía.
    en: My cousin won a poetry competition.
    bg: Братовчедка ми спечели конкурс за поезия.
    de: Meine Cousine hat einen Lyrikwettbewerb gewonnen.
    fr: Ma cousine a gagné un concours de poésie.
    it: Mia cugina ha vinto un concorso di poesia.
    pt: Minha prima ganhou um concurso de poesia.
    ru: Моя двоюродная сестра выиграла поэтический конкурс.
  - form: imperfect yo
    es: En mi primer trabajo _ganaba_ muy poco.
    en: I earned very little in my first job.
    bg: На първата си работа печелех много малко.
    de: In meinem ersten Job verdiente ich sehr wenig.
    fr: Dans mon premier emploi, je gagnais très peu.
    it: Nel mio primo lavoro guadagnavo pochissimo.
    pt: No meu primeiro emprego eu ganhava muito pouco.
    ru: На первой работе я зарабатывал очень мало.
  - form: future vosotros
    es: Si jugáis así, _ganaréis_ la liga.
    en: If you play like that, you’ll win the league.
    bg: Ако играете така, ще спечелите първенството.
    de: Wenn ihr so spielt, werdet ihr die Meisterschaft gewinnen.
    fr: Si vous jouez comme ça, vous gagnerez le championnat.
    it: Se giocate così, vincerete il campionato.
    pt: Se jogarem assim, vocês vão ganhar o campeonato.
    ru: Если будете так играть, вы выиграете чемпионат.
  - form: presentProgressive ellos
    es: Los coches eléctricos _están ganando_ popularidad.
    en: Electric cars are gaining popularity.
    bg: Електрическите коли набират популярност.
    de: Elektroautos gewinnen an Beliebtheit.
    fr: Les voitures électriques gagnent en popularité.
    it: Le auto elettriche stanno guadagnando popolarità.
    pt: Os carros elétricos estão ganhando popularidade.
    ru: Электромобили набирают популярность.
  - form: presentSubjunctive nosotros
    es: No creo que _ganemos_ sin nuestro portero.
    en: I don’t think we’ll win without our goalkeeper.
    bg: Не вярвам да спечелим без вратаря си.
    de: Ich glaube nicht, dass wir ohne unseren Torwart gewinnen.
    fr: Je ne pense pas que nous gagnions sans notre gardien.
    it: Non credo che vinceremo senza il nostro portiere.
    pt: Não acho que vamos ganhar sem o nosso goleiro.
    ru: Не думаю, что мы выиграем без нашего вратаря.
phrases:
  - es: ganarse la vida
    en: to earn a living
    bg: изкарвам си прехраната
    de: seinen Lebensunterhalt verdienen
    fr: gagner sa vie
    it: guadagnarsi da vivere
    pt: ganhar a vida
    ru: зарабатывать на жизнь
  - es: ganar tiempo
    en: to buy time
    bg: печеля време
    de: Zeit gewinnen
    fr: gagner du temps
    it: guadagnare tempo
    pt: ganhar tempo
    ru: выиграть время
