infinitive: secarse
rank: 298
publishedAt: 2026-12-14
image: [person-curly-hair, wind-face mirrored]
english: [dry oneself, dries oneself, dried oneself, dried oneself, drying oneself]
meanings:
  en: [to dry oneself, to dry up]
  bg: [подсушавам се, изсъхвам]
  de: [sich abtrocknen, austrocknen]
  fr: [se sécher, sécher]
  it: [asciugarsi, seccarsi]
  pt: [secar-se, enxugar-se, secar]
  ru: [вытираться, сохнуть]
antonyms: [mojarse]
examples:
  - form: present yo
    es: Nunca _me seco_ el pelo con secador.
    en: I never dry my hair with a hairdryer.
    bg: Никога не си суша косата със сешоар.
    de: Ich trockne mir die Haare nie mit dem Föhn.
    fr: Je ne me sèche jamais les cheveux au sèche-cheveux.
    it: Non mi asciugo mai i capelli con il fon.
    pt: Nunca seco o cabelo com secador.
    ru: Я никогда не сушу волосы феном.
  - form: preterite ellos
    es: Los geranios _se secaron_ durante las vacaciones.
    en: The geraniums dried up during the holidays.
    bg: Мушкатата изсъхнаха през ваканцията.
    de: Die Geranien sind während des Urlaubs vertrocknet.
    fr: Les géraniums se sont desséchés pendant les vacances.
    it: I gerani si sono seccati durante le vacanze.
    pt: Os gerânios secaram durante as férias.
    ru: Герани засохли за время отпуска.
  - form: imperative tu
    es: _Sécate_ bien antes de entrar en casa.
    en: Dry yourself properly before you come indoors.
    bg: Подсуши се добре, преди да влезеш вкъщи.
    de: Trockne dich gut ab, bevor du ins Haus kommst.
    fr: Sèche-toi bien avant d’entrer dans la maison.
    it: Asciugati bene prima di entrare in casa.
    pt: Seque-se bem antes de entrar em casa.
    ru: Вытрись как следует, прежде чем входить в дом.
phrases:
  - es: secarse las lágrimas
    en: to dry one’s tears
    bg: избърсвам си сълзите
    de: sich die Tränen trocknen
    fr: sécher ses larmes
    it: asciugarsi le lacrime
    pt: enxugar as lágrimas
    ru: вытирать слёзы
