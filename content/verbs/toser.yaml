infinitive: toser
rank: 390
publishedAt: 2026-12-14
image: [face-with-medical-mask, lungs]
english: [cough, coughs, coughed, coughed, coughing]
meanings:
  en: [to cough]
  bg: [кашлям]
  de: [husten]
  fr: [tousser]
  it: [tossire]
  pt: [tossir]
  ru: [кашлять]
examples:
  - form: present yo
    es: Doctora, me duele el pecho cuando _toso_.
    en: Doctor, my chest hurts when I cough.
    bg: Докторе, болят ме гърдите, когато кашлям.
    de: Frau Doktor, mir tut die Brust weh, wenn ich huste.
    fr: Docteur, j’ai mal à la poitrine quand je tousse.
    it: Dottoressa, mi fa male il petto quando tossisco.
    pt: Doutora, meu peito dói quando eu tusso.
    ru: Доктор, у меня болит грудь, когда я кашляю.
  - form: preterite el
    es: Alguien _tosió_ en mitad del concierto.
    en: Someone coughed in the middle of the concert.
    bg: Някой се изкашля по средата на концерта.
    de: Jemand hustete mitten im Konzert.
    fr: Quelqu’un a toussé au milieu du concert.
    it: Qualcuno ha tossito nel bel mezzo del concerto.
    pt: Alguém tossiu no meio do concerto.
    ru: Кто-то кашлянул посреди концерта.
  - form: presentProgressive tu
    es: _Estás tosiendo_ mucho, ¿quieres un poco de agua?
    en: You’re coughing a lot; do you want some water?
    bg: Много кашляш, искаш ли малко вода?
    de: Du hustest viel, möchtest du etwas Wasser?
    fr: Tu tousses beaucoup, tu veux un peu d’eau ?
    it: Stai tossendo molto, vuoi un po’ d’acqua?
    pt: Você está tossindo muito, quer um pouco de água?
    ru: Ты сильно кашляешь, хочешь воды?
phrases:
  - es: No hay quien le tosa.
    en: Nobody dares to challenge him.
    bg: Никой не смее да му се опре.
    de: Mit ihm kann es keiner aufnehmen.
    fr: Personne n’ose lui tenir tête.
    it: Nessuno osa tenergli testa.
    pt: Ninguém pode com ele.
    ru: Никто не смеет ему перечить.
