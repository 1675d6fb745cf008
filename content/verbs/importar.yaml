infinitive: importar
rank: 112
publishedAt: 2026-12-14
image: [red-exclamation-mark, red-heart]
english: [matter, matters, mattered, mattered, mattering]
kind: gustar
omitTenses: [presentProgressive, imperfectProgressive]
note:
  en: It works like gustar, so the thing that matters is the subject (me importa tu opinión), and ¿te importa…? means “do you mind…?”. In the sense “to import” it is an ordinary verb.
  bg: Употребява се като gustar, тоест подлогът е това, което е важно (me importa tu opinión), а ¿te importa…? значи „имаш ли нещо против…?“. В значение „внасям“ е обикновен глагол.
  de: Wie bei gustar ist das, was wichtig ist, das Subjekt (me importa tu opinión), und ¿te importa…? heißt „macht es dir etwas aus…?“. In der Bedeutung „importieren“ ist es ein gewöhnliches Verb.
  fr: Comme avec gustar, ce qui compte est le sujet (me importa tu opinión), et ¿te importa…? veut dire « ça te dérange… ? ». Au sens d’« importer des biens », c’est un verbe ordinaire.
  it: Come con gustar, il soggetto è ciò che importa (me importa tu opinión), e ¿te importa…? significa «ti dispiace…?». Nel senso di «importare merci» è un verbo ordinario.
  pt: Como em gustar, o sujeito é aquilo que importa (me importa tu opinión), e ¿te importa…? significa “você se importa…?”. No sentido de “importar mercadorias”, é um verbo comum.
  ru: Как и у gustar, подлежащее — то, что важно (me importa tu opinión), а ¿te importa…? значит «ты не против…?». В значении «импортировать» это обычный глагол.
meanings:
  en: [to matter, to mind (me importa), to import]
  bg: [имам значение, преча, внасям (стоки)]
  de: [wichtig sein, etwas ausmachen, importieren]
  fr: [importer, compter, déranger]
  it: [importare, dispiacere]
  pt: [importar, incomodar]
  ru: [иметь значение, волновать, импортировать]
synonyms: [interesar, preocupar]
examples:
  - form: present tu
    es: Te lo digo porque me _importas_.
    en: I’m telling you because you matter to me.
    bg: Казвам ти го, защото си важен за мен.
    de: Ich sage es dir, weil du mir wichtig bist.
    fr: Je te le dis parce que tu comptes pour moi.
    it: Te lo dico perché mi importa di te.
    pt: Digo isso porque me importo com você.
    ru: Я говорю это, потому что ты мне дорог.
  - form: preterite ellos
    es: Nunca le _importaron_ las críticas.
    en: Criticism never mattered to her.
    bg: Критиките никога не са имали значение за нея.
    de: Kritik hat ihr nie etwas ausgemacht.
    fr: Les critiques ne l’ont jamais dérangée.
    it: Non le è mai importato delle critiche.
    pt: Ela nunca se importou com as críticas.
    ru: Критика её никогда не волновала.
  - form: conditional el
    es: ¿Le _importaría_ cambiarme el asiento?
    en: Would you mind swapping seats with me?
    bg: Бихте ли имали нещо против да си сменим местата?
    de: Würde es Ihnen etwas ausmachen, mit mir den Platz zu tauschen?
    fr: Cela vous dérangerait-il de changer de place avec moi ?
    it: Le dispiacerebbe scambiare il posto con me?
    pt: O senhor se importaria de trocar de lugar comigo?
    ru: Вы не могли бы поменяться со мной местами?
phrases:
  - es: no importa
    en: it doesn’t matter
    bg: няма значение
    de: das macht nichts
    fr: ce n’est pas grave
    it: non importa
    pt: não importa
    ru: неважно
  - es: me importa un pimiento
    en: I couldn’t care less
    bg: хич не ме е грижа
    de: das ist mir wurst
    fr: je m’en fiche
    it: non me ne importa un fico secco
    pt: não dou a mínima
    ru: мне до лампочки
