infinitive: bastar
rank: 280
publishedAt: 2026-12-14
image: [ok-hand, glass-of-milk]
english: [be enough, is enough, was enough, been enough, being enough]
englishSubject: it
omitTenses: [presentProgressive, imperfectProgressive]
meanings:
  en: [to be enough, to suffice]
  bg: [достатъчен съм, стигам]
  de: [genügen, reichen]
  fr: [suffire]
  it: [bastare]
  pt: [bastar, ser suficiente]
  ru: [быть достаточным, хватать]
synonyms: [alcanzar]
antonyms: [faltar]
examples:
  - form: present el
    es: Para reservar _basta_ con una llamada.
    en: One phone call is enough to book.
    bg: За резервация е достатъчно едно обаждане.
    de: Zum Reservieren genügt ein Anruf.
    fr: Pour réserver, il suffit d’un appel.
    it: Per prenotare basta una telefonata.
    pt: Para reservar, basta um telefonema.
    ru: Для бронирования достаточно одного звонка.
  - form: preterite ellos
    es: Cinco minutos le _bastaron_ para convencerme.
    en: Five minutes were enough for her to convince me.
    bg: Пет минути ѝ стигнаха, за да ме убеди.
    de: Fünf Minuten genügten ihr, um mich zu überzeugen.
    fr: Cinq minutes lui ont suffi pour me convaincre.
    it: Le sono bastati cinque minuti per convincermi.
    pt: Cinco minutos bastaram para ela me convencer.
    ru: Ей хватило пяти минут, чтобы меня убедить.
  - form: future ellos
    es: ¿_Bastarán_ dos barras de pan para todos?
    en: Will two loaves be enough for everyone?
    bg: Ще стигнат ли два хляба за всички?
    de: Werden zwei Stangen Brot für alle reichen?
    fr: Deux baguettes suffiront-elles pour tout le monde ?
    it: Basteranno due filoni di pane per tutti?
    pt: Será que duas baguetes vão bastar para todos?
    ru: Хватит ли на всех двух батонов?
phrases:
  - es: ¡Basta ya!
    en: That’s enough!
    bg: Стига вече!
    de: Jetzt reicht es!
    fr: Ça suffit !
    it: Adesso basta!
    pt: Já chega!
    ru: Хватит уже!
