infinitive: despedir
rank: 381
publishedAt: 2026-12-14
image: [briefcase, waving-hand]
english: [dismiss, dismisses, dismissed, dismissed, dismissing]
meanings:
  en: [to dismiss, to see off, to give off (a smell)]
  bg: [уволнявам, изпращам (на тръгване), излъчвам]
  de: [entlassen, verabschieden, verströmen]
  fr: [licencier, dire au revoir à, dégager (une odeur)]
  it: [licenziare, salutare, emanare]
  pt: [demitir, despedir-se de, exalar]
  ru: [увольнять, провожать, испускать]
reflexive: despedirse
synonyms: [echar, desprender]
antonyms: [contratar, recibir]
examples:
  - form: present el
    es: El jazmín _despide_ un aroma intenso por la noche.
    en: Jasmine gives off a strong scent at night.
    bg: Нощем жасминът излъчва силен аромат.
    de: Jasmin verströmt nachts einen intensiven Duft.
    fr: Le jasmin dégage un parfum intense la nuit.
    it: Di notte il gelsomino emana un profumo intenso.
    pt: O jasmim exala um aroma intenso à noite.
    ru: Ночью жасмин источает сильный аромат.
  - form: preterite ellos
    es: Lo _despidieron_ por llegar siempre tarde.
    en: They dismissed him for always being late.
    bg: Уволниха го, защото все закъсняваше.
    de: Sie haben ihn entlassen, weil er immer zu spät kam.
    fr: Ils l’ont licencié parce qu’il arrivait toujours en retard.
    it: Lo hanno licenziato perché arrivava sempre in ritardo.
    pt: Eles o demitiram por chegar sempre atrasado.
    ru: Его уволили за постоянные опоздания.
  - form: future nosotros
    es: Mañana _despediremos_ a los abuelos en la estación.
    en: Tomorrow we’ll see our grandparents off at the station.
    bg: Утре ще изпратим баба и дядо на гарата.
    de: Morgen werden wir die Großeltern am Bahnhof verabschieden.
    fr: Demain, nous dirons au revoir aux grands-parents à la gare.
    it: Domani saluteremo i nonni alla stazione.
    pt: Amanhã vamos nos despedir dos avós na estação.
    ru: Завтра мы проводим бабушку с дедушкой на вокзале.
phrases:
  - es: despedir el año
    en: to see out the old year
    bg: изпращам старата година
    de: das alte Jahr verabschieden
    fr: fêter la fin de l’année
    it: salutare l’anno vecchio
    pt: despedir-se do ano velho
    ru: провожать старый год
