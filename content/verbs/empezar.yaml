infinitive: empezar
rank: 51
publishedAt: 2026-12-14
image: [person-running, triangular-flag]
english: [start, starts, started, started, starting]
meanings:
  en: [to start, to begin]
  bg: [започвам]
  de: [anfangen, beginnen]
  fr: [commencer]
  it: [cominciare, iniziare]
  pt: [começar]
  ru: [начинать, начинаться]
synonyms: [comenzar, iniciar]
antonyms: [terminar, acabar]
examples:
  - form: present el
    es: ¿A qué hora _empieza_ el partido?
    en: What time does the match start?
    bg: В колко часа започва мачът?
    de: Um wie viel Uhr fängt das Spiel an?
    fr: À quelle heure commence le match ?
    it: A che ora comincia la partita?
    pt: A que horas começa o jogo?
    ru: Во сколько начинается матч?
  - form: preterite yo
    es: _Empecé_ a tocar el piano con seis años.
    en: I started playing the piano when I was six.
    bg: Започнах да свиря на пиано на шест години.
    de: Ich habe mit sechs Jahren angefangen, Klavier zu spielen.
    fr: J’ai commencé le piano à six ans.
    it: Ho cominciato a suonare il pianoforte a sei anni.
    pt: Comecei a tocar piano aos seis anos.
    ru: Я начал играть на пианино в шесть лет.
  - form: imperfect nosotros
    es: En la panadería _empezábamos_ a trabajar a las cuatro.
    en: At the bakery we used to start work at four.
    bg: В пекарната започвахме работа в четири.
    de: In der Bäckerei fingen wir um vier Uhr an zu arbeiten.
    fr: À la boulangerie, nous commencions à travailler à quatre heures.
    it: Al panificio cominciavamo a lavorare alle quattro.
    pt: Na padaria, começávamos a trabalhar às quatro.
    ru: В пекарне мы начинали работать в четыре.
  - form: future tu
    es: Pronto _empezarás_ a soñar en español.
    en: You’ll soon start dreaming in Spanish.
    bg: Скоро ще започнеш да сънуваш на испански.
    de: Bald wirst du anfangen, auf Spanisch zu träumen.
    fr: Bientôt, tu commenceras à rêver en espagnol.
    it: Presto comincerai a sognare in spagnolo.
    pt: Logo você vai começar a sonhar em espanhol.
    ru: Скоро ты начнёшь видеть сны на испанском.
  - form: presentProgressive ellos
    es: Los almendros ya _están empezando_ a florecer.
    en: The almond trees are already starting to blossom.
    bg: Бадемите вече започват да цъфтят.
    de: Die Mandelbäume fangen schon an zu blühen.
    fr: Les amandiers commencent déjà à fleurir.
    it: I mandorli stanno già cominciando a fiorire.
    pt: As amendoeiras já estão começando a florescer.
    ru: Миндальные деревья уже начинают цвести.
  - form: presentSubjunctive vosotros
    es: Prefiero que _empecéis_ a comer sin mí.
    en: I’d rather you all started eating without me.
    bg: Предпочитам да започнете да ядете без мен.
    de: Mir ist es lieber, wenn ihr ohne mich anfangt zu essen.
    fr: Je préfère que vous commenciez à manger sans moi.
    it: Preferisco che cominciate a mangiare senza di me.
    pt: Prefiro que vocês comecem a comer sem mim.
    ru: Лучше начинайте есть без меня.
phrases:
  - es: empezar de cero
    en: to start from scratch
    bg: започвам от нулата
    de: bei null anfangen
    fr: repartir de zéro
    it: ricominciare da zero
    pt: começar do zero
    ru: начать с нуля
  - es: empezar la casa por el tejado
    en: to put the cart before the horse
    bg: слагам каруцата пред коня
    de: das Pferd von hinten aufzäumen
    fr: mettre la charrue avant les bœufs
    it: mettere il carro davanti ai buoi
    pt: pôr o carro na frente dos bois
    ru: ставить телегу впереди лошади
