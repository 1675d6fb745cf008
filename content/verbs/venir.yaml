infinitive: venir
rank: 30
publishedAt: 2026-12-14
image: [person-walking mirrored, waving-hand]
english: [come, comes, came, come, coming]
meanings:
  en: [to come]
  bg: [идвам]
  de: [kommen]
  fr: [venir]
  it: [venire]
  pt: [vir]
  ru: [приходить, приезжать]
reflexive: venirse
synonyms: [llegar, acudir]
antonyms: [ir, irse]
examples:
  - form: present tu
    es: ¿_Vienes_ conmigo a la piscina?
    en: Are you coming to the pool with me?
    bg: Идваш ли с мен на басейн?
    de: Kommst du mit mir ins Schwimmbad?
    fr: Tu viens à la piscine avec moi ?
    it: Vieni con me in piscina?
    pt: Você vem comigo à piscina?
    ru: Пойдёшь со мной в бассейн?
  - form: preterite yo
    es: _Vine_ a Madrid con dieciocho años.
    en: I came to Madrid when I was eighteen.
    bg: Дойдох в Мадрид на осемнайсет години.
    de: Ich bin mit achtzehn nach Madrid gekommen.
    fr: Je suis venu à Madrid à dix-huit ans.
    it: Sono venuto a Madrid a diciotto anni.
    pt: Vim para Madri com dezoito anos.
    ru: Я приехал в Мадрид в восемнадцать лет.
  - form: imperfect nosotros
    es: Antes _veníamos_ a esta playa cada verano.
    en: We used to come to this beach every summer.
    bg: Преди идвахме на този плаж всяко лято.
    de: Früher kamen wir jeden Sommer an diesen Strand.
    fr: Avant, nous venions sur cette plage chaque été.
    it: Prima venivamo su questa spiaggia ogni estate.
    pt: Antes vínhamos a esta praia todo verão.
    ru: Раньше мы приезжали на этот пляж каждое лето.
  - form: future el
    es: El fontanero _vendrá_ mañana a primera hora.
    en: The plumber will come first thing tomorrow.
    bg: Водопроводчикът ще дойде утре рано сутринта.
    de: Der Klempner wird gleich morgen früh kommen.
    fr: Le plombier viendra demain à la première heure.
    it: L’idraulico verrà domattina presto.
    pt: O encanador virá amanhã bem cedo.
    ru: Сантехник придёт завтра с самого утра.
  - form: presentProgressive ellos
    es: Este año _están viniendo_ más turistas que nunca.
    en: More tourists than ever are coming this year.
    bg: Тази година идват повече туристи от всякога.
    de: Dieses Jahr kommen mehr Touristen als je zuvor.
    fr: Cette année, les touristes viennent plus nombreux que jamais.
    it: Quest’anno stanno venendo più turisti che mai.
    pt: Este ano estão vindo mais turistas do que nunca.
    ru: В этом году туристов приезжает как никогда много.
  - form: presentSubjunctive vosotros
    es: Me encanta que _vengáis_ a vernos.
    en: I love it when you all come to see us.
    bg: Много се радвам, че ни идвате на гости.
    de: Ich finde es schön, dass ihr uns besuchen kommt.
    fr: Je suis ravi que vous veniez nous voir.
    it: Mi fa molto piacere che veniate a trovarci.
    pt: Adoro que vocês venham nos ver.
    ru: Я очень рад, что вы приходите к нам в гости.
phrases:
  - es: venir bien
    en: to suit, to come in handy
    bg: идвам добре, удобен съм
    de: gut passen, gelegen kommen
    fr: convenir, tomber bien
    it: fare comodo
    pt: vir a calhar
    ru: подходить, быть кстати
  - es: la semana que viene
    en: next week
    bg: следващата седмица
    de: nächste Woche
    fr: la semaine prochaine
    it: la settimana prossima
    pt: a semana que vem
    ru: на следующей неделе
