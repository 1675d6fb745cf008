infinitive: escribir
rank: 78
publishedAt: 2026-12-14
image: [writing-hand, page-facing-up]
english: [write, writes, wrote, written, writing]
meanings:
  en: [to write]
  bg: [пиша]
  de: [schreiben]
  fr: [écrire]
  it: [scrivere]
  pt: [escrever]
  ru: [писать]
reflexive: escribirse
synonyms: [redactar, anotar]
examples:
  - form: present vosotros
    es: ¿Los dos _escribís_ con la mano izquierda?
    en: Do you both write with your left hand?
    bg: И двамата ли пишете с лявата ръка?
    de: Schreibt ihr beide mit der linken Hand?
    fr: Vous écrivez tous les deux de la main gauche ?
    it: Scrivete tutti e due con la mano sinistra?
    pt: Vocês dois escrevem com a mão esquerda?
    ru: Вы оба пишете левой рукой?
  - form: preterite el
    es: Lorca _escribió_ este poema en Granada.
    en: Lorca wrote this poem in Granada.
    bg: Лорка е написал това стихотворение в Гранада.
    de: Lorca schrieb dieses Gedicht in Granada.
    fr: Lorca a écrit ce poème à Grenade.
    it: Lorca scrisse questa poesia a Granada.
    pt: Lorca escreveu este poema em Granada.
    ru: Лорка написал это стихотворение в Гранаде.
  - form: imperfect ellos
    es: Mis tíos nos _escribían_ postales desde Canarias.
    en: My aunt and uncle used to write us postcards from the Canaries.
    bg: Леля и чичо ни пишеха картички от Канарските острови.
    de: Meine Tante und mein Onkel schrieben uns immer Postkarten von den Kanaren.
    fr: Mon oncle et ma tante nous écrivaient des cartes postales des Canaries.
    it: I miei zii ci scrivevano cartoline dalle Canarie.
    pt: Meus tios nos escreviam cartões-postais das Canárias.
    ru: Дядя и тётя писали нам открытки с Канарских островов.
  - form: future nosotros
    es: Te _escribiremos_ en cuanto lleguemos al hotel.
    en: We’ll write to you as soon as we get to the hotel.
    bg: Ще ти пишем веднага щом стигнем в хотела.
    de: Wir werden dir schreiben, sobald wir im Hotel sind.
    fr: Nous t’écrirons dès que nous arriverons à l’hôtel.
    it: Ti scriveremo appena arriveremo in albergo.
    pt: Vamos te escrever assim que chegarmos ao hotel.
    ru: Мы напишем тебе, как только приедем в гостиницу.
  - form: presentProgressive yo
    es: _Estoy escribiendo_ una novela sobre mi pueblo.
    en: I’m writing a novel about my village.
    bg: Пиша роман за моето село.
    de: Ich schreibe gerade einen Roman über mein Dorf.
    fr: Je suis en train d’écrire un roman sur mon village.
    it: Sto scrivendo un romanzo sul mio paese.
    pt: Estou escrevendo um romance sobre a minha cidadezinha.
    ru: Я пишу роман о своей деревне.
  - form: presentSubjunctive tu
    es: Prefiero que _escribas_ la dirección en mayúsculas.
    en: I’d rather you wrote the address in capitals.
    bg: Предпочитам да напишеш адреса с главни букви.
    de: Mir ist es lieber, wenn du die Adresse in Großbuchstaben schreibst.
    fr: Je préfère que tu écrives l’adresse en majuscules.
    it: Preferisco che tu scriva l’indirizzo in maiuscolo.
    pt: Prefiro que você escreva o endereço em maiúsculas.
    ru: Лучше, если ты напишешь адрес заглавными буквами.
phrases:
  - es: escribir a mano
    en: to write by hand
    bg: пиша на ръка
    de: mit der Hand schreiben
    fr: écrire à la main
    it: scrivere a mano
    pt: escrever à mão
    ru: писать от руки
  - es: ¿Cómo se escribe?
    en: How do you spell it?
    bg: Как се пише?
    de: Wie schreibt man das?
    fr: Comment ça s’écrit ?
    it: Come si scrive?
    pt: Como se escreve?
    ru: Как это пишется?
