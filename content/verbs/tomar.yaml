infinitive: tomar
rank: 24
publishedAt: 2026-12-14
image: [hot-beverage, pinching-hand]
english: [take, takes, took, taken, taking]
meanings:
  en: [to take, to have (food or drink), to drink]
  bg: [вземам, пия]
  de: [nehmen, trinken]
  fr: [prendre, boire]
  it: [prendere, bere]
  pt: [tomar, pegar]
  ru: [брать, принимать, пить]
reflexive: tomarse
synonyms: [coger, beber]
antonyms: [dejar]
examples:
  - form: present tu
    es: ¿_Tomas_ el café con azúcar?
    en: Do you take sugar in your coffee?
    bg: Със захар ли пиеш кафето?
    de: Trinkst du den Kaffee mit Zucker?
    fr: Tu prends ton café avec du sucre ?
    it: Prendi il caffè con lo zucchero?
    pt: Você toma café com açúcar?
    ru: Ты пьёшь кофе с сахаром?
  - form: preterite nosotros
    es: Anoche _tomamos_ unas cañas en la plaza.
    en: Last night we had a few beers in the square.
    bg: Снощи пихме по няколко бири на площада.
    de: Gestern Abend haben wir auf dem Platz ein paar Bier getrunken.
    fr: Hier soir, nous avons pris quelques bières sur la place.
    it: Ieri sera abbiamo preso qualche birra in piazza.
    pt: Ontem à noite tomamos uns chopes na praça.
    ru: Вчера вечером мы выпили пива на площади.
  - form: imperfect yo
    es: En la universidad _tomaba_ apuntes a mano.
    en: At university I used to take notes by hand.
    bg: В университета си водех записки на ръка.
    de: An der Uni schrieb ich immer von Hand mit.
    fr: À l’université, je prenais des notes à la main.
    it: All’università prendevo appunti a mano.
    pt: Na faculdade, eu fazia anotações à mão.
    ru: В университете я писал конспекты от руки.
  - form: future el
    es: La directora _tomará_ una decisión el lunes.
    en: The director will make a decision on Monday.
    bg: Директорката ще вземе решение в понеделник.
    de: Die Direktorin wird am Montag eine Entscheidung treffen.
    fr: La directrice prendra une décision lundi.
    it: La direttrice prenderà una decisione lunedì.
    pt: A diretora tomará uma decisão na segunda-feira.
    ru: Директор примет решение в понедельник.
  - form: presentProgressive ellos
    es: Mis primas _están tomando_ el sol en la terraza.
    en: My cousins are sunbathing on the terrace.
    bg: Братовчедките ми се пекат на слънце на терасата.
    de: Meine Cousinen sonnen sich gerade auf der Terrasse.
    fr: Mes cousines sont en train de bronzer sur la terrasse.
    it: Le mie cugine stanno prendendo il sole in terrazza.
    pt: Minhas primas estão tomando sol no terraço.
    ru: Мои двоюродные сёстры загорают на террасе.
  - form: presentSubjunctive vosotros
    es: Es mejor que _toméis_ la segunda salida.
    en: You’d all better take the second exit.
    bg: По-добре е да хванете втория изход.
    de: Ihr nehmt besser die zweite Ausfahrt.
    fr: Il vaut mieux que vous preniez la deuxième sortie.
    it: È meglio che prendiate la seconda uscita.
    pt: É melhor que vocês peguem a segunda saída.
    ru: Вам лучше свернуть на втором съезде.
phrases:
  - es: tomar el pelo a alguien
    en: to pull someone’s leg
    bg: будалкам някого
    de: jemanden auf den Arm nehmen
    fr: faire marcher quelqu’un
    it: prendere in giro qualcuno
    pt: tirar sarro de alguém
    ru: разыгрывать кого-либо
  - es: tomar algo
    en: to have a drink
    bg: пийвам нещо
    de: etwas trinken
    fr: prendre un verre
    it: bere qualcosa
    pt: tomar alguma coisa
    ru: выпить чего-нибудь
