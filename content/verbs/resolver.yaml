infinitive: resolver
rank: 195
publishedAt: 2026-12-14
image: [puzzle-piece, check-mark]
english: [solve, solves, solved, solved, solving]
meanings:
  en: [to solve, to resolve]
  bg: [решавам, разрешавам]
  de: [lösen, klären]
  fr: [résoudre]
  it: [risolvere]
  pt: [resolver]
  ru: [решать, разрешать]
synonyms: [solucionar, aclarar]
examples:
  - form: present el
    es: El dinero no lo _resuelve_ todo.
    en: Money doesn’t solve everything.
    bg: Парите не решават всичко.
    de: Geld löst nicht alle Probleme.
    fr: L’argent ne résout pas tout.
    it: I soldi non risolvono tutto.
    pt: O dinheiro não resolve tudo.
    ru: Деньги решают не всё.
  - form: preterite tu
    es: ¿Cómo _resolviste_ la última ecuación?
    en: How did you solve the last equation?
    bg: Как реши последното уравнение?
    de: Wie hast du die letzte Gleichung gelöst?
    fr: Comment as-tu résolu la dernière équation ?
    it: Come hai risolto l’ultima equazione?
    pt: Como você resolveu a última equação?
    ru: Как ты решил последнее уравнение?
  - form: presentPerfect ellos
    es: Los detectives por fin _han resuelto_ el caso.
    en: The detectives have finally solved the case.
    bg: Детективите най-после разрешиха случая.
    de: Die Detektive haben den Fall endlich gelöst.
    fr: Les détectives ont enfin résolu l’affaire.
    it: Gli investigatori hanno finalmente risolto il caso.
    pt: Os detetives finalmente resolveram o caso.
    ru: Детективы наконец раскрыли дело.
phrases:
  - es: resolver una duda
    en: to answer a query
    bg: изяснявам въпрос
    de: eine Frage klären
    fr: éclaircir un point
    it: chiarire un dubbio
    pt: tirar uma dúvida
    ru: прояснить вопрос
