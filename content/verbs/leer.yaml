infinitive: leer
rank: 90
publishedAt: 2026-12-14
image: [open-book, glasses]
english: [read, reads, read, read, reading]
meanings:
  en: [to read]
  bg: [чета]
  de: [lesen]
  fr: [lire]
  it: [leggere]
  pt: [ler]
  ru: [читать]
reflexive: leerse
examples:
  - form: present yo
    es: Siempre _leo_ un rato antes de dormir.
    en: I always read for a while before going to sleep.
    bg: Винаги чета малко преди сън.
    de: Ich lese vor dem Schlafen immer ein bisschen.
    fr: Je lis toujours un moment avant de dormir.
    it: Leggo sempre un po’ prima di dormire.
    pt: Sempre leio um pouco antes de dormir.
    ru: Я всегда немного читаю перед сном.
  - form: preterite ellos
    es: Firmaron el contrato, pero no lo _leyeron_.
    en: They signed the contract, but they didn’t read it.
    bg: Подписаха договора, но не го прочетоха.
    de: Sie haben den Vertrag unterschrieben, ihn aber nicht gelesen.
    fr: Ils ont signé le contrat, mais ils ne l’ont pas lu.
    it: Hanno firmato il contratto, ma non l’hanno letto.
    pt: Eles assinaram o contrato, mas não o leram.
    ru: Они подписали договор, но не прочитали его.
  - form: imperfect el
    es: Mi padre _leía_ el periódico en el bar.
    en: My father used to read the paper in the café.
    bg: Баща ми четеше вестника в кафенето.
    de: Mein Vater las die Zeitung immer im Café.
    fr: Mon père lisait le journal au café.
    it: Mio padre leggeva il giornale al bar.
    pt: Meu pai lia o jornal no bar.
    ru: Мой отец читал газету в кафе.
  - form: future nosotros
    es: Mañana _leeremos_ el último capítulo en clase.
    en: Tomorrow we’ll read the last chapter in class.
    bg: Утре ще прочетем последната глава в час.
    de: Morgen werden wir im Unterricht das letzte Kapitel lesen.
    fr: Demain, nous lirons le dernier chapitre en classe.
    it: Domani leggeremo l’ultimo capitolo in classe.
    pt: Amanhã leremos o último capítulo na aula.
    ru: Завтра мы прочитаем на уроке последнюю главу.
  - form: presentProgressive tu
    es: ¿De qué va el libro que _estás leyendo_?
    en: What’s the book you’re reading about?
    bg: За какво е книгата, която четеш?
    de: Worum geht es in dem Buch, das du gerade liest?
    fr: De quoi parle le livre que tu es en train de lire ?
    it: Di cosa parla il libro che stai leggendo?
    pt: Sobre o que é o livro que você está lendo?
    ru: О чём книга, которую ты читаешь?
  - form: presentSubjunctive vosotros
    es: Conviene que _leáis_ bien las instrucciones.
    en: You should all read the instructions carefully.
    bg: Добре е да прочетете внимателно инструкциите.
    de: Ihr solltet die Anleitung genau lesen.
    fr: Il vaut mieux que vous lisiez bien les instructions.
    it: Conviene che leggiate bene le istruzioni.
    pt: Convém que vocês leiam bem as instruções.
    ru: Вам стоит внимательно прочитать инструкцию.
phrases:
  - es: leer en voz alta
    en: to read aloud
    bg: чета на глас
    de: laut vorlesen
    fr: lire à voix haute
    it: leggere ad alta voce
    pt: ler em voz alta
    ru: читать вслух
  - es: leer entre líneas
    en: to read between the lines
    bg: чета между редовете
    de: zwischen den Zeilen lesen
    fr: lire entre les lignes
    it: leggere tra le righe
    pt: ler nas entrelinhas
    ru: читать между строк
