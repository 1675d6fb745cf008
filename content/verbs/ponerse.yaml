infinitive: ponerse
rank: 75
publishedAt: 2026-12-14
image: [coat, scarf]
english: [put on, puts on, put on, put on, putting on]
meanings:
  en: [to put on (clothes), to become, to start (doing)]
  bg: [обличам, ставам (някакъв), захващам се]
  de: [anziehen (Kleidung), werden, anfangen]
  fr: [mettre (un vêtement), devenir, se mettre à]
  it: [mettersi, diventare]
  pt: [vestir, ficar, pôr-se a]
  ru: [надевать, становиться, приниматься]
synonyms: [vestirse, volverse]
antonyms: [quitarse]
examples:
  - form: present yo
    es: _Me pongo_ nervioso cuando hablo en público.
    en: I get nervous when I speak in public.
    bg: Притеснявам се, когато говоря пред публика.
    de: Ich werde nervös, wenn ich vor Publikum spreche.
    fr: Je deviens nerveux quand je parle en public.
    it: Mi agito quando parlo in pubblico.
    pt: Fico nervoso quando falo em público.
    ru: Я начинаю нервничать, когда выступаю на публике.
  - form: preterite el
    es: Lucía _se puso_ el abrigo y salió corriendo.
    en: Lucía put on her coat and ran out.
    bg: Лусия облече палтото си и изтича навън.
    de: Lucía zog ihren Mantel an und rannte hinaus.
    fr: Lucía a mis son manteau et est sortie en courant.
    it: Lucía si è messa il cappotto ed è corsa fuori.
    pt: Lucía vestiu o casaco e saiu correndo.
    ru: Лусия надела пальто и выбежала.
  - form: imperfect nosotros
    es: Los domingos _nos poníamos_ nuestra mejor ropa.
    en: On Sundays we used to put on our best clothes.
    bg: В неделя обличахме най-хубавите си дрехи.
    de: Sonntags zogen wir unsere besten Sachen an.
    fr: Le dimanche, nous mettions nos plus beaux habits.
    it: La domenica ci mettevamo i vestiti migliori.
    pt: Aos domingos vestíamos nossas melhores roupas.
    ru: По воскресеньям мы надевали свою лучшую одежду.
  - form: future tu
    es: ¿Qué _te pondrás_ para la boda?
    en: What will you wear to the wedding?
    bg: Какво ще облечеш за сватбата?
    de: Was wirst du zur Hochzeit anziehen?
    fr: Qu’est-ce que tu mettras pour le mariage ?
    it: Cosa ti metterai per il matrimonio?
    pt: O que você vai vestir no casamento?
    ru: Что ты наденешь на свадьбу?
  - form: presentProgressive ellos
    es: Los plátanos _se están poniendo_ negros.
    en: The bananas are going black.
    bg: Бананите почерняват.
    de: Die Bananen werden langsam schwarz.
    fr: Les bananes sont en train de noircir.
    it: Le banane stanno diventando nere.
    pt: As bananas estão ficando pretas.
    ru: Бананы чернеют.
  - form: presentSubjunctive vosotros
    es: No arranco hasta que _os pongáis_ el cinturón.
    en: I’m not driving off until you all put your seat belts on.
    bg: Няма да тръгна, докато не си сложите коланите.
    de: Ich fahre erst los, wenn ihr euch anschnallt.
    fr: Je ne démarre pas tant que vous n’avez pas mis votre ceinture.
    it: Non parto finché non vi mettete la cintura.
    pt: Não dou a partida até vocês colocarem o cinto.
    ru: Я не поеду, пока вы не пристегнётесь.
phrases:
  - es: ponerse de acuerdo
    en: to come to an agreement
    bg: споразумявам се
    de: sich einigen
    fr: se mettre d’accord
    it: mettersi d’accordo
    pt: chegar a um acordo
    ru: договориться
  - es: ponerse las pilas
    en: to get one’s act together
    bg: стягам се
    de: sich ins Zeug legen
    fr: se secouer
    it: darsi una mossa
    pt: arregaçar as mangas
    ru: взяться за дело
