infinitive: suponer
rank: 80
publishedAt: 2026-12-14
image: [face-with-raised-eyebrow, crystal-ball]
english: [suppose, supposes, supposed, supposed, supposing]
meanings:
  en: [to suppose, to assume, to entail]
  bg: [предполагам, означавам]
  de: [vermuten, annehmen, bedeuten]
  fr: [supposer, impliquer]
  it: [supporre, comportare]
  pt: [supor, implicar]
  ru: [предполагать, означать]
synonyms: [imaginar, implicar]
examples:
  - form: present yo
    es: _Supongo_ que ya conoces a mi marido.
    en: I suppose you already know my husband.
    bg: Предполагам, че вече познаваш съпруга ми.
    de: Ich nehme an, du kennst meinen Mann schon.
    fr: Je suppose que tu connais déjà mon mari.
    it: Suppongo che tu conosca già mio marito.
    pt: Suponho que você já conheça meu marido.
    ru: Полагаю, ты уже знаешь моего мужа.
  - form: preterite nosotros
    es: Como no contestabas, _supusimos_ que dormías.
    en: As you weren’t answering, we assumed you were asleep.
    bg: Понеже не отговаряше, предположихме, че спиш.
    de: Da du nicht geantwortet hast, nahmen wir an, dass du schläfst.
    fr: Comme tu ne répondais pas, nous avons supposé que tu dormais.
    it: Siccome non rispondevi, abbiamo supposto che dormissi.
    pt: Como você não atendia, supusemos que estivesse dormindo.
    ru: Ты не отвечал, и мы предположили, что ты спишь.
  - form: imperfect tu
    es: Tal como _suponías_, no quedan entradas.
    en: Just as you supposed, there are no tickets left.
    bg: Точно както предполагаше, няма останали билети.
    de: Wie du vermutet hast, gibt es keine Karten mehr.
    fr: Comme tu le supposais, il ne reste plus de billets.
    it: Proprio come supponevi, non ci sono più biglietti.
    pt: Como você supunha, não há mais ingressos.
    ru: Как ты и предполагал, билетов не осталось.
  - form: future el
    es: La mudanza _supondrá_ un gran cambio para todos.
    en: The move will mean a big change for everyone.
    bg: Преместването ще означава голяма промяна за всички.
    de: Der Umzug wird für alle eine große Veränderung bedeuten.
    fr: Le déménagement représentera un grand changement pour tout le monde.
    it: Il trasloco comporterà un grande cambiamento per tutti.
    pt: A mudança vai significar uma grande transformação para todos.
    ru: Переезд станет большой переменой для всех.
  - form: presentProgressive vosotros
    es: _Estáis suponiendo_ que el banco dirá que sí.
    en: You’re all assuming the bank will say yes.
    bg: Вие предполагате, че банката ще се съгласи.
    de: Ihr geht davon aus, dass die Bank Ja sagt.
    fr: Vous supposez que la banque dira oui.
    it: State supponendo che la banca dirà di sì.
    pt: Vocês estão supondo que o banco vai dizer que sim.
    ru: Вы исходите из того, что банк согласится.
  - form: presentSubjunctive ellos
    es: No creo que estos cambios _supongan_ un problema.
    en: I don’t think these changes will pose a problem.
    bg: Не мисля, че тези промени ще представляват проблем.
    de: Ich glaube nicht, dass diese Änderungen ein Problem darstellen.
    fr: Je ne pense pas que ces changements posent un problème.
    it: Non credo che questi cambiamenti rappresentino un problema.
    pt: Não acho que essas mudanças representem um problema.
    ru: Не думаю, что эти изменения создадут проблему.
phrases:
  - es: por supuesto
    en: of course
    bg: разбира се
    de: selbstverständlich
    fr: bien sûr
    it: certamente
    pt: claro
    ru: разумеется
  - es: era de suponer
    en: it was to be expected
    bg: можеше да се предположи
    de: das war zu erwarten
    fr: il fallait s’y attendre
    it: c’era da aspettarselo
    pt: era de se esperar
    ru: этого следовало ожидать
