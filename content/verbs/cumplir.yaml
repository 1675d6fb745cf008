infinitive: cumplir
rank: 97
publishedAt: 2026-12-14
image: [birthday-cake, check-box-with-check]
english: [fulfil, fulfils, fulfilled, fulfilled, fulfilling]
meanings:
  en: [to fulfil, to turn (an age), to comply with]
  bg: [изпълнявам, навършвам, спазвам]
  de: [erfüllen, vollenden (Lebensjahr), einhalten]
  fr: [accomplir, avoir (un âge), respecter]
  it: [compiere, mantenere (una promessa), rispettare]
  pt: [cumprir, fazer (anos)]
  ru: [выполнять, достигать (возраста), соблюдать]
reflexive: cumplirse
synonyms: [realizar, respetar]
antonyms: [incumplir]
examples:
  - form: present yo
    es: Hoy _cumplo_ treinta años.
    en: I turn thirty today.
    bg: Днес навършвам трийсет години.
    de: Heute werde ich dreißig.
    fr: J’ai trente ans aujourd’hui.
    it: Oggi compio trent’anni.
    pt: Hoje faço trinta anos.
    ru: Сегодня мне исполняется тридцать лет.
  - form: preterite el
    es: Elena _cumplió_ su sueño de ser piloto.
    en: Elena fulfilled her dream of becoming a pilot.
    bg: Елена сбъдна мечтата си да стане пилот.
    de: Elena hat sich ihren Traum erfüllt, Pilotin zu werden.
    fr: Elena a réalisé son rêve de devenir pilote.
    it: Elena ha realizzato il suo sogno di diventare pilota.
    pt: Elena realizou o sonho de ser piloto.
    ru: Элена осуществила свою мечту стать пилотом.
  - form: imperfect ellos
    es: Solo dos candidatos _cumplían_ los requisitos.
    en: Only two candidates met the requirements.
    bg: Само двама кандидати отговаряха на изискванията.
    de: Nur zwei Bewerber erfüllten die Voraussetzungen.
    fr: Seuls deux candidats remplissaient les conditions.
    it: Solo due candidati soddisfacevano i requisiti.
    pt: Só dois candidatos cumpriam os requisitos.
    ru: Только два кандидата отвечали требованиям.
  - form: future nosotros
    es: A este ritmo, no _cumpliremos_ los plazos.
    en: At this rate, we won’t meet the deadlines.
    bg: С това темпо няма да спазим сроковете.
    de: Bei diesem Tempo werden wir die Fristen nicht einhalten.
    fr: À ce rythme, nous ne tiendrons pas les délais.
    it: Di questo passo non rispetteremo le scadenze.
    pt: Neste ritmo, não cumpriremos os prazos.
    ru: Такими темпами мы не уложимся в сроки.
  - form: presentProgressive vosotros
    es: No _estáis cumpliendo_ vuestra parte del trato.
    en: You lot are not keeping your side of the deal.
    bg: Не изпълнявате своята част от уговорката.
    de: Ihr haltet euren Teil der Abmachung nicht ein.
    fr: Vous ne respectez pas votre part du marché.
    it: Non state rispettando la vostra parte dell’accordo.
    pt: Vocês não estão cumprindo sua parte do acordo.
    ru: Вы не выполняете свою часть уговора.
  - form: presentSubjunctive tu
    es: Podrás conducir cuando _cumplas_ los dieciocho.
    en: You will be able to drive when you turn eighteen.
    bg: Ще можеш да шофираш, когато навършиш осемнайсет.
    de: Du darfst Auto fahren, wenn du achtzehn bist.
    fr: Tu pourras conduire quand tu auras dix-huit ans.
    it: Potrai guidare quando compirai diciotto anni.
    pt: Você vai poder dirigir quando fizer dezoito anos.
    ru: Ты сможешь водить, когда тебе исполнится восемнадцать.
phrases:
  - es: cumplir años
    en: to have a birthday
    bg: имам рожден ден
    de: Geburtstag haben
    fr: fêter son anniversaire
    it: compiere gli anni
    pt: fazer aniversário
    ru: отмечать день рождения
  - es: cumplir una promesa
    en: to keep a promise
    bg: спазвам обещание
    de: ein Versprechen halten
    fr: tenir une promesse
    it: mantenere una promessa
    pt: cumprir uma promessa
    ru: выполнять обещание
