infinitive: irse
rank: 31
publishedAt: 2026-12-14
image: [waving-hand, luggage]
english: [leave, leaves, left, left, leaving]
meanings:
  en: [to leave, to go away]
  bg: [тръгвам си, заминавам]
  de: [weggehen, wegfahren]
  fr: [partir, s’en aller]
  it: [andarsene, andare via]
  pt: [ir embora, partir]
  ru: [уходить, уезжать]
synonyms: [marcharse]
antonyms: [quedarse, llegar]
examples:
  - form: present yo
    es: _Me voy_, que pierdo el tren.
    en: I’m off, or I’ll miss the train.
    bg: Тръгвам, че ще изпусна влака.
    de: Ich gehe, sonst verpasse ich den Zug.
    fr: Je m’en vais, sinon je vais rater mon train.
    it: Me ne vado, se no perdo il treno.
    pt: Vou embora, senão perco o trem.
    ru: Я ухожу, а то опоздаю на поезд.
  - form: preterite vosotros
    es: ¿Por qué _os fuisteis_ tan pronto anoche?
    en: Why did you all leave so early last night?
    bg: Защо си тръгнахте толкова рано снощи?
    de: Warum seid ihr gestern Abend so früh gegangen?
    fr: Pourquoi êtes-vous partis si tôt hier soir ?
    it: Perché ve ne siete andati così presto ieri sera?
    pt: Por que vocês foram embora tão cedo ontem à noite?
    ru: Почему вы вчера вечером так рано ушли?
  - form: imperfect nosotros
    es: Ya _nos íbamos_ cuando sonó el teléfono.
    en: We were just leaving when the phone rang.
    bg: Тъкмо си тръгвахме, когато звънна телефонът.
    de: Wir wollten gerade gehen, als das Telefon klingelte.
    fr: Nous partions quand le téléphone a sonné.
    it: Ce ne stavamo andando quando è squillato il telefono.
    pt: Já estávamos indo embora quando o telefone tocou.
    ru: Мы уже уходили, когда зазвонил телефон.
  - form: future el
    es: Mi hija _se irá_ a Salamanca en septiembre.
    en: My daughter will leave for Salamanca in September.
    bg: Дъщеря ми ще замине за Саламанка през септември.
    de: Meine Tochter wird im September nach Salamanca gehen.
    fr: Ma fille partira à Salamanque en septembre.
    it: Mia figlia se ne andrà a Salamanca a settembre.
    pt: Minha filha vai embora para Salamanca em setembro.
    ru: Моя дочь уедет в Саламанку в сентябре.
  - form: presentProgressive ellos
    es: Muchos jóvenes _se están yendo_ al extranjero.
    en: Many young people are moving abroad.
    bg: Много млади хора заминават за чужбина.
    de: Viele junge Leute gehen zurzeit ins Ausland.
    fr: Beaucoup de jeunes partent à l’étranger en ce moment.
    it: Molti giovani se ne stanno andando all’estero.
    pt: Muitos jovens estão indo para o exterior.
    ru: Многие молодые люди сейчас уезжают за границу.
  - form: presentSubjunctive tu
    es: Apaga las luces cuando _te vayas_.
    en: Turn off the lights when you leave.
    bg: Изгаси лампите, когато си тръгваш.
    de: Mach das Licht aus, wenn du gehst.
    fr: Éteins les lumières quand tu partiras.
    it: Spegni le luci quando te ne vai.
    pt: Apague as luzes quando for embora.
    ru: Выключи свет, когда будешь уходить.
phrases:
  - es: irse de vacaciones
    en: to go on holiday
    bg: заминавам на почивка
    de: in Urlaub fahren
    fr: partir en vacances
    it: andare in vacanza
    pt: sair de férias
    ru: уезжать в отпуск
  - es: irse por las ramas
    en: to go off on a tangent
    bg: отклонявам се от темата
    de: vom Thema abschweifen
    fr: s’écarter du sujet
    it: divagare
    pt: fugir do assunto
    ru: уходить от темы
