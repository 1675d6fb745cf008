infinitive: afeitarse
rank: 285
publishedAt: 2026-12-14
image: [man-beard, razor]
english: [shave, shaves, shaved, shaved, shaving]
meanings:
  en: [to shave]
  bg: [бръсна се]
  de: [sich rasieren]
  fr: [se raser]
  it: [radersi, farsi la barba]
  pt: [barbear-se, fazer a barba]
  ru: [бриться]
synonyms: [rasurarse]
examples:
  - form: present yo
    es: Los fines de semana no _me afeito_.
    en: I don’t shave at weekends.
    bg: През уикендите не се бръсна.
    de: Am Wochenende rasiere ich mich nicht.
    fr: Le week-end, je ne me rase pas.
    it: Nel fine settimana non mi faccio la barba.
    pt: Nos fins de semana não faço a barba.
    ru: По выходным я не бреюсь.
  - form: preterite tu
    es: ¿Cuándo _te afeitaste_ el bigote?
    en: When did you shave off your moustache?
    bg: Кога си обръсна мустаците?
    de: Wann hast du dir den Schnurrbart abrasiert?
    fr: Quand est-ce que tu t’es rasé la moustache ?
    it: Quando ti sei tagliato i baffi?
    pt: Quando você raspou o bigode?
    ru: Когда ты сбрил усы?
  - form: imperfect el
    es: Mi abuelo _se afeitaba_ con navaja y brocha.
    en: My grandfather used to shave with a cut-throat razor and a brush.
    bg: Дядо ми се бръснеше с бръснач и четка.
    de: Mein Opa rasierte sich mit Rasiermesser und Pinsel.
    fr: Mon grand-père se rasait au coupe-chou et au blaireau.
    it: Mio nonno si radeva con rasoio a mano libera e pennello.
    pt: Meu avô se barbeava com navalha e pincel.
    ru: Мой дедушка брился опасной бритвой с помазком.
phrases:
  - es: afeitarse la cabeza
    en: to shave one’s head
    bg: бръсна си главата
    de: sich den Kopf rasieren
    fr: se raser la tête
    it: rasarsi la testa
    pt: raspar a cabeça
    ru: бриться наголо
