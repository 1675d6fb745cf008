infinitive: arreglar
rank: 362
publishedAt: 2026-12-14
image: [wrench, bicycle]
english: [fix, fixes, fixed, fixed, fixing]
meanings:
  en: [to fix, to sort out, to tidy]
  bg: [поправям, уреждам, подреждам]
  de: [reparieren, regeln, aufräumen]
  fr: [réparer, arranger, ranger]
  it: [aggiustare, sistemare]
  pt: [consertar, resolver, arrumar]
  ru: [чинить, улаживать, приводить в порядок]
reflexive: arreglarse
synonyms: [reparar, solucionar, ordenar]
antonyms: [romper, estropear]
examples:
  - form: present tu
    es: Gritando no _arreglas_ nada.
    en: You won’t fix anything by shouting.
    bg: С викане нищо няма да оправиш.
    de: Mit Schreien löst du gar nichts.
    fr: Tu n’arranges rien en criant.
    it: Urlando non risolvi niente.
    pt: Gritando você não resolve nada.
    ru: Криком ты ничего не решишь.
  - form: preterite el
    es: El fontanero _arregló_ el grifo en cinco minutos.
    en: The plumber fixed the tap in five minutes.
    bg: Водопроводчикът поправи крана за пет минути.
    de: Der Klempner hat den Wasserhahn in fünf Minuten repariert.
    fr: Le plombier a réparé le robinet en cinq minutes.
    it: L’idraulico ha aggiustato il rubinetto in cinque minuti.
    pt: O encanador consertou a torneira em cinco minutos.
    ru: Сантехник починил кран за пять минут.
  - form: nearFuture nosotros
    es: _Vamos a arreglar_ el tejado antes del invierno.
    en: We’re going to fix the roof before winter.
    bg: Ще поправим покрива преди зимата.
    de: Wir werden das Dach vor dem Winter reparieren.
    fr: Nous allons réparer le toit avant l’hiver.
    it: Ripareremo il tetto prima dell’inverno.
    pt: Vamos consertar o telhado antes do inverno.
    ru: Мы собираемся починить крышу до зимы.
phrases:
  - es: arreglárselas solo
    en: to manage on one’s own
    bg: оправям се сам
    de: allein zurechtkommen
    fr: se débrouiller seul
    it: cavarsela da solo
    pt: virar-se sozinho
    ru: справляться самому
