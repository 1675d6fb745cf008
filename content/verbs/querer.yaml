infinitive: querer
rank: 11
publishedAt: 2026-12-14
image: [pleading-face, red-heart]
english: [want, wants, wanted, wanted, wanting]
omitTenses: [presentProgressive, imperfectProgressive]
meanings:
  en: [to want, to love]
  bg: [искам, обичам]
  de: [wollen, lieben]
  fr: [vouloir, aimer]
  it: [volere, voler bene, amare]
  pt: [querer, amar]
  ru: [хотеть, любить]
reflexive: quererse
synonyms: [desear, amar]
antonyms: [odiar]
examples:
  - form: present yo
    es: _Quiero_ aprender a tocar el piano.
    en: I want to learn to play the piano.
    bg: Искам да се науча да свиря на пиано.
    de: Ich will Klavier spielen lernen.
    fr: Je veux apprendre à jouer du piano.
    it: Voglio imparare a suonare il pianoforte.
    pt: Quero aprender a tocar piano.
    ru: Я хочу научиться играть на пианино.
  - form: preterite el
    es: El niño no _quiso_ probar las lentejas.
    en: The boy refused to try the lentils.
    bg: Детето не пожела да опита лещата.
    de: Der Junge wollte die Linsen nicht probieren.
    fr: Le petit n’a pas voulu goûter les lentilles.
    it: Il bambino non ha voluto assaggiare le lenticchie.
    pt: O menino não quis provar a lentilha.
    ru: Мальчик не захотел пробовать чечевицу.
  - form: imperfect ellos
    es: Todos en el barrio _querían_ mucho a mi abuela.
    en: Everyone in the neighbourhood loved my grandmother dearly.
    bg: Всички в квартала много обичаха баба ми.
    de: Alle im Viertel hatten meine Oma sehr gern.
    fr: Tout le monde dans le quartier aimait beaucoup ma grand-mère.
    it: Nel quartiere tutti volevano molto bene a mia nonna.
    pt: Todos no bairro gostavam muito da minha avó.
    ru: Все в районе очень любили мою бабушку.
  - form: future vosotros
    es: Después del viaje _querréis_ daros una ducha.
    en: You’ll all want to have a shower after the journey.
    bg: След пътуването ще искате да си вземете душ.
    de: Nach der Reise werdet ihr duschen wollen.
    fr: Après le voyage, vous voudrez prendre une douche.
    it: Dopo il viaggio vorrete farvi una doccia.
    pt: Depois da viagem, vocês vão querer tomar um banho.
    ru: После дороги вы захотите принять душ.
  - form: presentSubjunctive tu
    es: Pide lo que _quieras_, que invito yo.
    en: Order whatever you want, it’s my treat.
    bg: Поръчай си каквото искаш, аз черпя.
    de: Bestell, was du willst, ich lade dich ein.
    fr: Commande ce que tu veux, c’est moi qui invite.
    it: Ordina quello che vuoi, offro io.
    pt: Peça o que você quiser, é por minha conta.
    ru: Заказывай что хочешь, я угощаю.
phrases:
  - es: querer decir
    en: to mean
    bg: означавам, имам предвид
    de: bedeuten, meinen
    fr: vouloir dire
    it: voler dire
    pt: querer dizer
    ru: значить, иметь в виду
  - es: sin querer
    en: by accident
    bg: без да искам
    de: aus Versehen
    fr: sans le faire exprès
    it: senza volerlo
    pt: sem querer
    ru: нечаянно
