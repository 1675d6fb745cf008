infinitive: declarar
rank: 188
publishedAt: 2026-12-14
image: [raised-hand, judge]
english: [declare, declares, declared, declared, declaring]
meanings:
  en: [to declare, to state, to testify]
  bg: [декларирам, заявявам, давам показания]
  de: [verkünden, aussagen, deklarieren]
  fr: [déclarer, témoigner]
  it: [dichiarare, deporre]
  pt: [declarar, depor]
  ru: [заявлять, декларировать, давать показания]
reflexive: declararse
synonyms: [manifestar, afirmar, testificar]
examples:
  - form: present yo
    es: Siempre _declaro_ todos mis ingresos.
    en: I always declare all my income.
    bg: Винаги декларирам всичките си доходи.
    de: Ich gebe immer alle meine Einkünfte an.
    fr: Je déclare toujours tous mes revenus.
    it: Dichiaro sempre tutti i miei redditi.
    pt: Sempre declaro todos os meus rendimentos.
    ru: Я всегда декларирую все свои доходы.
  - form: preterite el
    es: El jurado lo _declaró_ inocente.
    en: The jury found him not guilty.
    bg: Съдебните заседатели го обявиха за невинен.
    de: Die Geschworenen erklärten ihn für unschuldig.
    fr: Le jury l’a déclaré innocent.
    it: La giuria lo ha dichiarato innocente.
    pt: O júri o declarou inocente.
    ru: Присяжные признали его невиновным.
  - form: future ellos
    es: Los testigos _declararán_ mañana ante la jueza.
    en: The witnesses will testify before the judge tomorrow.
    bg: Свидетелите ще дадат показания пред съдията утре.
    de: Die Zeugen werden morgen vor der Richterin aussagen.
    fr: Les témoins déposeront demain devant la juge.
    it: I testimoni deporranno domani davanti alla giudice.
    pt: As testemunhas vão depor amanhã perante a juíza.
    ru: Завтра свидетели дадут показания судье.
phrases:
  - es: nada que declarar
    en: nothing to declare
    bg: нищо за деклариране
    de: nichts zu verzollen
    fr: rien à déclarer
    it: niente da dichiarare
    pt: nada a declarar
    ru: нечего декларировать
