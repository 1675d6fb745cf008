infinitive: jugar
rank: 57
publishedAt: 2026-12-14
image: [soccer-ball, game-die]
english: [play, plays, played, played, playing]
meanings:
  en: [to play, to gamble]
  bg: [играя]
  de: [spielen]
  fr: [jouer]
  it: [giocare]
  pt: [jogar, brincar]
  ru: [играть]
reflexive: jugarse
examples:
  - form: present yo
    es: Los martes _juego_ al tenis con mi cuñado.
    en: On Tuesdays I play tennis with my brother-in-law.
    bg: Всеки вторник играя тенис със зет си.
    de: Dienstags spiele ich mit meinem Schwager Tennis.
    fr: Le mardi, je joue au tennis avec mon beau-frère.
    it: Il martedì gioco a tennis con mio cognato.
    pt: Às terças jogo tênis com meu cunhado.
    ru: По вторникам я играю в теннис с шурином.
  - form: preterite vosotros
    es: Ayer _jugasteis_ mucho mejor que ellos.
    en: You all played much better than them yesterday.
    bg: Вчера играхте много по-добре от тях.
    de: Gestern habt ihr viel besser gespielt als sie.
    fr: Hier, vous avez beaucoup mieux joué qu’eux.
    it: Ieri avete giocato molto meglio di loro.
    pt: Ontem vocês jogaram muito melhor do que eles.
    ru: Вчера вы играли гораздо лучше, чем они.
  - form: imperfect nosotros
    es: De pequeños _jugábamos_ en la calle hasta la noche.
    en: As children we used to play in the street until dark.
    bg: Като малки играехме на улицата до тъмно.
    de: Als Kinder spielten wir bis zum Abend auf der Straße.
    fr: Petits, nous jouions dans la rue jusqu’à la nuit.
    it: Da piccoli giocavamo in strada fino a sera.
    pt: Quando crianças, brincávamos na rua até anoitecer.
    ru: В детстве мы играли на улице дотемна.
  - form: future el
    es: La selección _jugará_ la final en Sevilla.
    en: The national team will play the final in Seville.
    bg: Националният отбор ще играе финала в Севиля.
    de: Die Nationalmannschaft wird das Finale in Sevilla spielen.
    fr: L’équipe nationale jouera la finale à Séville.
    it: La nazionale giocherà la finale a Siviglia.
    pt: A seleção vai jogar a final em Sevilha.
    ru: Сборная сыграет финал в Севилье.
  - form: presentProgressive ellos
    es: Mis tíos _están jugando_ a las cartas en la terraza.
    en: My aunt and uncle are playing cards on the terrace.
    bg: Леля ми и чичо ми играят карти на терасата.
    de: Meine Tante und mein Onkel spielen gerade auf der Terrasse Karten.
    fr: Mon oncle et ma tante sont en train de jouer aux cartes sur la terrasse.
    it: I miei zii stanno giocando a carte in terrazza.
    pt: Meus tios estão jogando cartas no terraço.
    ru: Мои дядя и тётя играют в карты на террасе.
  - form: presentSubjunctive tu
    es: No me gusta que _juegues_ con la comida.
    en: I don’t like you playing with your food.
    bg: Не ми харесва да си играеш с храната.
    de: Ich mag es nicht, wenn du mit dem Essen spielst.
    fr: Je n’aime pas que tu joues avec la nourriture.
    it: Non mi piace che giochi con il cibo.
    pt: Não gosto que você brinque com a comida.
    ru: Мне не нравится, когда ты играешь с едой.
phrases:
  - es: jugar con fuego
    en: to play with fire
    bg: играя си с огъня
    de: mit dem Feuer spielen
    fr: jouer avec le feu
    it: scherzare col fuoco
    pt: brincar com fogo
    ru: играть с огнём
  - es: jugar al escondite
    en: to play hide-and-seek
    bg: играя на криеница
    de: Verstecken spielen
    fr: jouer à cache-cache
    it: giocare a nascondino
    pt: brincar de esconde-esconde
    ru: играть в прятки
