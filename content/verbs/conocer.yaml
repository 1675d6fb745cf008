infinitive: conocer
rank: 27
publishedAt: 2026-12-14
image: [handshake, slightly-smiling-face]
english: [know, knows, knew, known, getting to know]
englishByTense: { preterite: met, imperative: get to know, negativeImperative: get to know }
note:
  en: Use conocer for people, places and things you are familiar with, and saber for facts and skills. In the preterite it often means “met for the first time”.
  bg: Conocer се използва за хора, места и неща, които познаваме, а saber – за факти и умения. В минало свършено време често означава „запознах се“.
  de: Conocer steht für Menschen, Orte und Dinge, die man kennt, saber für Wissen und Können. Im Indefinido bedeutet es oft „kennenlernen“.
  fr: Conocer s’emploie pour les personnes, les lieux et les choses que l’on connaît, saber pour les faits et les savoir-faire. Au passé simple, il signifie souvent « faire la connaissance de ».
  it: Conocer si usa per persone, luoghi e cose che si conoscono, saber per fatti e abilità. Al passato remoto significa spesso «incontrare per la prima volta».
  pt: Conocer é usado para pessoas, lugares e coisas que conhecemos, e saber para fatos e habilidades. No pretérito, costuma significar “encontrar pela primeira vez”.
  ru: Conocer употребляют, когда речь идёт о знакомых людях, местах и вещах, а saber — о фактах и умениях. В простом прошедшем времени часто значит «познакомиться».
meanings:
  en: [to know, to meet]
  bg: [познавам, запознавам се]
  de: [kennen, kennenlernen]
  fr: [connaître, faire la connaissance de]
  it: [conoscere]
  pt: [conhecer]
  ru: [знать, быть знакомым, знакомиться]
reflexive: conocerse
antonyms: [desconocer, ignorar]
examples:
  - form: present yo
    es: _Conozco_ un bar donde hacen unas croquetas buenísimas.
    en: I know a bar where they make really good croquettes.
    bg: Знам един бар, където правят страхотни крокети.
    de: Ich kenne eine Bar, in der es richtig gute Kroketten gibt.
    fr: Je connais un bar où on fait d’excellentes croquettes.
    it: Conosco un bar dove fanno delle crocchette buonissime.
    pt: Conheço um bar onde fazem uns croquetes ótimos.
    ru: Я знаю бар, где готовят отличные крокеты.
  - form: preterite tu
    es: ¿Cómo _conociste_ a tu marido?
    en: How did you meet your husband?
    bg: Как се запозна със съпруга си?
    de: Wie hast du deinen Mann kennengelernt?
    fr: Comment as-tu rencontré ton mari ?
    it: Come hai conosciuto tuo marito?
    pt: Como você conheceu seu marido?
    ru: Как ты познакомилась с мужем?
  - form: imperfect el
    es: El cartero _conocía_ a todo el pueblo.
    en: The postman knew everyone in the village.
    bg: Пощальонът познаваше цялото село.
    de: Der Briefträger kannte das ganze Dorf.
    fr: Le facteur connaissait tout le village.
    it: Il postino conosceva tutto il paese.
    pt: O carteiro conhecia todo mundo no vilarejo.
    ru: Почтальон знал всех в деревне.
  - form: future vosotros
    es: El domingo _conoceréis_ por fin a mi novia.
    en: On Sunday you’ll all finally meet my girlfriend.
    bg: В неделя най-после ще се запознаете с приятелката ми.
    de: Am Sonntag werdet ihr endlich meine Freundin kennenlernen.
    fr: Dimanche, vous ferez enfin la connaissance de ma copine.
    it: Domenica conoscerete finalmente la mia ragazza.
    pt: No domingo vocês finalmente vão conhecer minha namorada.
    ru: В воскресенье вы наконец познакомитесь с моей девушкой.
  - form: presentProgressive nosotros
    es: _Estamos conociendo_ a mucha gente en este viaje.
    en: We’re meeting lots of people on this trip.
    bg: По време на това пътуване се запознаваме с много хора.
    de: Wir lernen auf dieser Reise viele Leute kennen.
    fr: Nous rencontrons beaucoup de monde pendant ce voyage.
    it: Stiamo conoscendo molta gente in questo viaggio.
    pt: Estamos conhecendo muita gente nesta viagem.
    ru: В этой поездке мы знакомимся со многими людьми.
  - form: presentSubjunctive ellos
    es: No creo que tus padres _conozcan_ esta canción.
    en: I don’t think your parents know this song.
    bg: Не мисля, че родителите ти знаят тази песен.
    de: Ich glaube nicht, dass deine Eltern dieses Lied kennen.
    fr: Je ne crois pas que tes parents connaissent cette chanson.
    it: Non credo che i tuoi genitori conoscano questa canzone.
    pt: Não acho que seus pais conheçam esta música.
    ru: Не думаю, что твои родители знают эту песню.
phrases:
  - es: conocer de vista
    en: to know by sight
    bg: познавам по физиономия
    de: vom Sehen kennen
    fr: connaître de vue
    it: conoscere di vista
    pt: conhecer de vista
    ru: знать в лицо
  - es: dar a conocer
    en: to make known
    bg: оповестявам
    de: bekannt geben
    fr: faire connaître
    it: rendere noto
    pt: divulgar
    ru: обнародовать
