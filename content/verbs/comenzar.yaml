infinitive: comenzar
rank: 63
publishedAt: 2026-12-14
image: [clapper-board, sunrise]
english: [begin, begins, began, begun, beginning]
meanings:
  en: [to begin, to start]
  bg: [започвам]
  de: [beginnen, anfangen]
  fr: [commencer, débuter]
  it: [cominciare, iniziare]
  pt: [começar, iniciar]
  ru: [начинать, начинаться]
synonyms: [empezar, iniciar]
antonyms: [terminar, finalizar]
examples:
  - form: present ellos
    es: Las rebajas _comienzan_ el siete de enero.
    en: The sales begin on the seventh of January.
    bg: Разпродажбите започват на седми януари.
    de: Der Schlussverkauf beginnt am siebten Januar.
    fr: Les soldes commencent le sept janvier.
    it: I saldi cominciano il sette gennaio.
    pt: As liquidações começam no dia sete de janeiro.
    ru: Распродажи начинаются седьмого января.
  - form: preterite yo
    es: _Comencé_ mi carrera en un periódico local.
    en: I began my career at a local newspaper.
    bg: Започнах кариерата си в местен вестник.
    de: Ich habe meine Laufbahn bei einer Lokalzeitung begonnen.
    fr: J’ai commencé ma carrière dans un journal local.
    it: Ho iniziato la mia carriera in un giornale locale.
    pt: Comecei minha carreira em um jornal local.
    ru: Я начал карьеру в местной газете.
  - form: imperfect el
    es: El maestro _comenzaba_ cada clase con una adivinanza.
    en: The teacher used to begin every lesson with a riddle.
    bg: Учителят започваше всеки час с гатанка.
    de: Der Lehrer begann jede Stunde mit einem Rätsel.
    fr: Le maître commençait chaque cours par une devinette.
    it: Il maestro cominciava ogni lezione con un indovinello.
    pt: O professor começava cada aula com uma adivinha.
    ru: Учитель начинал каждый урок с загадки.
  - form: future nosotros
    es: _Comenzaremos_ la visita por el patio del palacio.
    en: We’ll begin the tour in the palace courtyard.
    bg: Ще започнем обиколката от двора на двореца.
    de: Wir werden die Führung im Innenhof des Palastes beginnen.
    fr: Nous commencerons la visite par la cour du palais.
    it: Cominceremo la visita dal cortile del palazzo.
    pt: Começaremos a visita pelo pátio do palácio.
    ru: Мы начнём экскурсию со двора дворца.
  - form: presentProgressive vosotros
    es: _Estáis comenzando_ una nueva etapa de vuestra vida.
    en: You are all beginning a new stage in your lives.
    bg: Започвате нов етап от живота си.
    de: Ihr beginnt gerade einen neuen Lebensabschnitt.
    fr: Vous commencez une nouvelle étape de votre vie.
    it: State iniziando una nuova fase della vostra vita.
    pt: Vocês estão começando uma nova etapa da vida.
    ru: Вы начинаете новый этап своей жизни.
  - form: presentSubjunctive tu
    es: Conviene que _comiences_ el tratamiento cuanto antes.
    en: You should begin the treatment as soon as possible.
    bg: Добре е да започнеш лечението възможно най-скоро.
    de: Du solltest so bald wie möglich mit der Behandlung beginnen.
    fr: Il vaut mieux que tu commences le traitement au plus vite.
    it: Conviene che tu cominci la cura al più presto.
    pt: Convém que você comece o tratamento o quanto antes.
    ru: Тебе стоит начать лечение как можно скорее.
phrases:
  - es: comenzar con buen pie
    en: to get off to a good start
    bg: започвам успешно
    de: einen guten Start haben
    fr: partir du bon pied
    it: partire con il piede giusto
    pt: começar com o pé direito
    ru: удачно начать
  - es: comenzar por el principio
    en: to begin at the beginning
    bg: започвам от самото начало
    de: ganz vorne beginnen
    fr: commencer par le commencement
    it: cominciare dall’inizio
    pt: começar pelo começo
    ru: начать с самого начала
