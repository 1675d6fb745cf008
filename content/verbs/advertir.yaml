infinitive: advertir
rank: 247
publishedAt: 2026-12-14
image: [warning, index-pointing-up]
english: [warn, warns, warned, warned, warning]
meanings:
  en: [to warn, to notice]
  bg: [предупреждавам, забелязвам]
  de: [warnen, bemerken]
  fr: [avertir, remarquer]
  it: [avvertire, notare]
  pt: [advertir, avisar, notar]
  ru: [предупреждать, замечать]
synonyms: [avisar, prevenir, notar]
examples:
  - form: present yo
    es: Te _advierto_ que la salsa pica mucho.
    en: I warn you, the sauce is very hot.
    bg: Предупреждавам те, че сосът е много лют.
    de: Ich warne dich, die Soße ist sehr scharf.
    fr: Je te préviens, la sauce est très piquante.
    it: Ti avverto che la salsa è molto piccante.
    pt: Já aviso que o molho é muito picante.
    ru: Предупреждаю тебя, соус очень острый.
  - form: preterite el
    es: El socorrista nos _advirtió_ del peligro.
    en: The lifeguard warned us of the danger.
    bg: Спасителят ни предупреди за опасността.
    de: Der Rettungsschwimmer warnte uns vor der Gefahr.
    fr: Le maître-nageur nous a avertis du danger.
    it: Il bagnino ci ha avvertiti del pericolo.
    pt: O salva-vidas nos advertiu do perigo.
    ru: Спасатель предупредил нас об опасности.
  - form: pluperfect ellos
    es: Los médicos ya le _habían advertido_ de los riesgos.
    en: The doctors had already warned him of the risks.
    bg: Лекарите вече го бяха предупредили за рисковете.
    de: Die Ärzte hatten ihn schon vor den Risiken gewarnt.
    fr: Les médecins l’avaient déjà averti des risques.
    it: I medici lo avevano già avvertito dei rischi.
    pt: Os médicos já o tinham advertido dos riscos.
    ru: Врачи к тому времени уже предупредили его о рисках.
phrases:
  - es: te lo advertí
    en: I warned you
    bg: предупредих те
    de: ich habe dich gewarnt
    fr: je t’avais prévenu
    it: ti avevo avvertito
    pt: eu avisei
    ru: я же тебя предупреждал
