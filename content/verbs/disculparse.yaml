infinitive: disculparse
rank: 436
publishedAt: 2026-12-14
image: [pleading-face, bouquet]
english: [apologise, apologises, apologised, apologised, apologising]
meanings:
  en: [to apologise]
  bg: [извинявам се]
  de: [sich entschuldigen]
  fr: [s’excuser]
  it: [scusarsi]
  pt: [desculpar-se, pedir desculpas]
  ru: [извиняться]
synonyms: [excusarse]
examples:
  - form: present tu
    es: Nunca _te disculpas_ cuando te equivocas.
    en: You never apologise when you’re wrong.
    bg: Никога не се извиняваш, когато сгрешиш.
    de: Du entschuldigst dich nie, wenn du einen Fehler machst.
    fr: Tu ne t’excuses jamais quand tu as tort.
    it: Non ti scusi mai quando sbagli.
    pt: Você nunca se desculpa quando erra.
    ru: Ты никогда не извиняешься, когда неправ.
  - form: preterite el
    es: El piloto _se disculpó_ por el retraso.
    en: The pilot apologised for the delay.
    bg: Пилотът се извини за закъснението.
    de: Der Pilot entschuldigte sich für die Verspätung.
    fr: Le pilote s’est excusé du retard.
    it: Il pilota si è scusato per il ritardo.
    pt: O piloto se desculpou pelo atraso.
    ru: Пилот извинился за задержку.
  - form: conditional yo
    es: En tu lugar, yo _me disculparía_ con ella.
    en: If I were you, I would apologise to her.
    bg: На твое място бих ѝ се извинил.
    de: An deiner Stelle würde ich mich bei ihr entschuldigen.
    fr: À ta place, je m’excuserais auprès d’elle.
    it: Al posto tuo, mi scuserei con lei.
    pt: No seu lugar, eu pediria desculpas a ela.
    ru: На твоём месте я бы перед ней извинился.
phrases:
  - es: disculparse de antemano
    en: to apologise in advance
    bg: извинявам се предварително
    de: sich im Voraus entschuldigen
    fr: s’excuser d’avance
    it: scusarsi in anticipo
    pt: desculpar-se de antemão
    ru: заранее извиняться
