infinitive: ayudar
rank: 54
publishedAt: 2026-12-14
image: [handshake, mending-heart]
english: [help, helps, helped, helped, helping]
meanings:
  en: [to help]
  bg: [помагам]
  de: [helfen]
  fr: [aider]
  it: [aiutare]
  pt: [ajudar]
  ru: [помогать]
reflexive: ayudarse
synonyms: [apoyar, colaborar]
antonyms: [perjudicar, estorbar]
examples:
  - form: present vosotros
    es: ¿Me _ayudáis_ a mover el sofá?
    en: Will you all help me move the sofa?
    bg: Ще ми помогнете ли да преместя дивана?
    de: Helft ihr mir, das Sofa zu verschieben?
    fr: Vous m’aidez à déplacer le canapé ?
    it: Mi aiutate a spostare il divano?
    pt: Vocês me ajudam a mudar o sofá de lugar?
    ru: Поможете мне передвинуть диван?
  - form: preterite ellos
    es: Los vecinos nos _ayudaron_ con la mudanza.
    en: The neighbours helped us with the move.
    bg: Съседите ни помогнаха с преместването.
    de: Die Nachbarn haben uns beim Umzug geholfen.
    fr: Les voisins nous ont aidés à déménager.
    it: I vicini ci hanno aiutato con il trasloco.
    pt: Os vizinhos nos ajudaram com a mudança.
    ru: Соседи помогли нам с переездом.
  - form: imperfect yo
    es: En verano _ayudaba_ a mi tío en el taller.
    en: In summer I used to help my uncle in the workshop.
    bg: През лятото помагах на чичо си в работилницата.
    de: Im Sommer half ich immer meinem Onkel in der Werkstatt.
    fr: L’été, j’aidais mon oncle à l’atelier.
    it: D’estate aiutavo mio zio in officina.
    pt: No verão, eu ajudava meu tio na oficina.
    ru: Летом я помогал дяде в мастерской.
  - form: future el
    es: Esta infusión te _ayudará_ a dormir.
    en: This herbal tea will help you sleep.
    bg: Този билков чай ще ти помогне да заспиш.
    de: Dieser Kräutertee wird dir beim Einschlafen helfen.
    fr: Cette tisane t’aidera à dormir.
    it: Questa tisana ti aiuterà a dormire.
    pt: Este chá vai te ajudar a dormir.
    ru: Этот травяной чай поможет тебе уснуть.
  - form: presentProgressive nosotros
    es: _Estamos ayudando_ a Elena a buscar piso.
    en: We’re helping Elena look for a flat.
    bg: Помагаме на Елена да си търси апартамент.
    de: Wir helfen Elena gerade bei der Wohnungssuche.
    fr: Nous aidons Elena à chercher un appartement.
    it: Stiamo aiutando Elena a cercare casa.
    pt: Estamos ajudando a Elena a procurar apartamento.
    ru: Мы помогаем Елене искать квартиру.
  - form: presentSubjunctive tu
    es: Solo te pido que _ayudes_ más en casa.
    en: I’m only asking you to help more around the house.
    bg: Само те моля да помагаш повече вкъщи.
    de: Ich bitte dich nur, mehr im Haushalt zu helfen.
    fr: Je te demande juste d’aider davantage à la maison.
    it: Ti chiedo solo di aiutare di più in casa.
    pt: Só peço que você ajude mais em casa.
    ru: Я лишь прошу тебя больше помогать по дому.
phrases:
  - es: ¿En qué puedo ayudarle?
    en: How can I help you?
    bg: С какво мога да ви помогна?
    de: Wie kann ich Ihnen helfen?
    fr: En quoi puis-je vous aider ?
    it: Come posso aiutarla?
    pt: Em que posso ajudar?
    ru: Чем я могу вам помочь?
  - es: A quien madruga, Dios le ayuda.
    en: The early bird catches the worm.
    bg: Рано пиле рано пее.
    de: Morgenstund hat Gold im Mund.
    fr: L’avenir appartient à ceux qui se lèvent tôt.
    it: Il mattino ha l’oro in bocca.
    pt: Deus ajuda quem cedo madruga.
    ru: Кто рано встаёт, тому Бог подаёт.
