infinitive: solucionar
rank: 521
publishedAt: 2027-04-05
image: [wrench, check-box-with-check]
english: [solve, solves, solved, solved, solving]
meanings:
  en: [to solve, to sort out]
  bg: [решавам, разрешавам]
  de: [lösen, beheben]
  fr: [résoudre, régler]
  it: [risolvere]
  pt: [solucionar, resolver]
  ru: [решать, улаживать]
reflexive: solucionarse
synonyms: [resolver, arreglar]
antonyms: [complicar]
examples:
  - form: present tu
    es: Gritando no _solucionas_ nada.
    en: You don’t solve anything by shouting.
    bg: С викане нищо не решаваш.
    de: Mit Schreien löst du gar nichts.
    fr: Tu ne règles rien en criant.
    it: Urlando non risolvi niente.
    pt: Gritando você não resolve nada.
    ru: Криком ты ничего не решишь.
  - form: preterite el
    es: El técnico _solucionó_ la avería por teléfono.
    en: The technician sorted out the fault over the phone.
    bg: Техникът отстрани повредата по телефона.
    de: Der Techniker behob die Störung am Telefon.
    fr: Le technicien a résolu la panne par téléphone.
    it: Il tecnico ha risolto il guasto per telefono.
    pt: O técnico resolveu o defeito por telefone.
    ru: Мастер устранил неполадку по телефону.
  - form: future nosotros
    es: Tranquila, lo _solucionaremos_ entre todos.
    en: Don’t worry, we’ll sort it out together.
    bg: Спокойно, ще го решим заедно.
    de: Keine Sorge, wir werden das gemeinsam lösen.
    fr: Ne t’inquiète pas, nous réglerons ça tous ensemble.
    it: Tranquilla, lo risolveremo tutti insieme.
    pt: Fique tranquila, vamos resolver isso juntos.
    ru: Не волнуйся, вместе мы это уладим.
phrases:
  - es: solucionar un malentendido
    en: to clear up a misunderstanding
    bg: изглаждам недоразумение
    de: ein Missverständnis ausräumen
    fr: dissiper un malentendu
    it: chiarire un malinteso
    pt: resolver um mal-entendido
    ru: уладить недоразумение
