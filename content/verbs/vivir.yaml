infinitive: vivir
rank: 41
publishedAt: 2026-12-14
image: [house-with-garden, person-standing]
english: [live, lives, lived, lived, living]
meanings:
  en: [to live, to experience]
  bg: [живея, преживявам]
  de: [leben, wohnen, erleben]
  fr: [vivre, habiter]
  it: [vivere, abitare]
  pt: [viver, morar]
  ru: [жить, переживать]
synonyms: [residir, habitar]
antonyms: [morir]
examples:
  - form: present nosotros
    es: _Vivimos_ en un cuarto piso sin ascensor.
    en: We live on the fourth floor with no lift.
    bg: Живеем на четвъртия етаж без асансьор.
    de: Wir wohnen im vierten Stock ohne Aufzug.
    fr: Nous habitons au quatrième étage sans ascenseur.
    it: Abitiamo al quarto piano senza ascensore.
    pt: Moramos no quarto andar, sem elevador.
    ru: Мы живём на четвёртом этаже без лифта.
  - form: preterite el
    es: Mi bisabuela _vivió_ hasta los cien años.
    en: My great-grandmother lived to be a hundred.
    bg: Прабаба ми доживя до сто години.
    de: Meine Urgroßmutter wurde hundert Jahre alt.
    fr: Mon arrière-grand-mère a vécu jusqu’à cent ans.
    it: La mia bisnonna è vissuta fino a cent’anni.
    pt: Minha bisavó viveu até os cem anos.
    ru: Моя прабабушка дожила до ста лет.
  - form: imperfect vosotros
    es: ¿Dónde _vivíais_ antes de venir a Valencia?
    en: Where did you all live before coming to Valencia?
    bg: Къде живеехте, преди да дойдете във Валенсия?
    de: Wo habt ihr gewohnt, bevor ihr nach Valencia kamt?
    fr: Où habitiez-vous avant de venir à Valence ?
    it: Dove abitavate prima di venire a Valencia?
    pt: Onde vocês moravam antes de vir para Valência?
    ru: Где вы жили до переезда в Валенсию?
  - form: future ellos
    es: Nuestros nietos _vivirán_ en un mundo muy distinto.
    en: Our grandchildren will live in a very different world.
    bg: Внуците ни ще живеят в съвсем различен свят.
    de: Unsere Enkel werden in einer ganz anderen Welt leben.
    fr: Nos petits-enfants vivront dans un monde très différent.
    it: I nostri nipoti vivranno in un mondo molto diverso.
    pt: Nossos netos viverão num mundo muito diferente.
    ru: Наши внуки будут жить в совсем другом мире.
  - form: presentProgressive yo
    es: De momento _estoy viviendo_ con mis tíos.
    en: For now I’m living with my aunt and uncle.
    bg: Засега живея при леля и чичо.
    de: Vorerst wohne ich bei meiner Tante und meinem Onkel.
    fr: Pour l’instant, j’habite chez mon oncle et ma tante.
    it: Per il momento sto vivendo con i miei zii.
    pt: Por enquanto estou morando com meus tios.
    ru: Пока что я живу у дяди с тётей.
  - form: presentSubjunctive tu
    es: ¡Qué pena que _vivas_ tan lejos!
    en: What a shame you live so far away!
    bg: Колко жалко, че живееш толкова далеч!
    de: Wie schade, dass du so weit weg wohnst!
    fr: Quel dommage que tu habites si loin !
    it: Che peccato che tu viva così lontano!
    pt: Que pena que você mora tão longe!
    ru: Как жаль, что ты живёшь так далеко!
phrases:
  - es: vivir al día
    en: to live from hand to mouth
    bg: живея ден за ден
    de: von der Hand in den Mund leben
    fr: vivre au jour le jour
    it: vivere alla giornata
    pt: viver com o dinheiro contado
    ru: жить от зарплаты до зарплаты
  - es: vivir de alquiler
    en: to live in rented accommodation
    bg: живея под наем
    de: zur Miete wohnen
    fr: être locataire
    it: vivere in affitto
    pt: morar de aluguel
    ru: снимать жильё
