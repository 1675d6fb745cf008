infinitive: sonar
rank: 245
publishedAt: 2026-12-14
image: [bell, musical-note]
english: [sound, sounds, sounded, sounded, sounding]
englishSubject: it
meanings:
  en: [to sound, to ring, to seem familiar]
  bg: [звуча, звъня, струвам се познат]
  de: [klingen, klingeln, bekannt vorkommen]
  fr: [sonner, sembler familier]
  it: [suonare, squillare, sembrare familiare]
  pt: [soar, tocar, parecer familiar]
  ru: [звучать, звонить, казаться знакомым]
reflexive: sonarse
synonyms: [resonar]
examples:
  - form: present el
    es: Tu cara me _suena_ de algo.
    en: Your face looks familiar somehow.
    bg: Лицето ти ми е познато отнякъде.
    de: Dein Gesicht kommt mir irgendwie bekannt vor.
    fr: Ton visage me dit quelque chose.
    it: La tua faccia non mi è nuova.
    pt: Seu rosto não me é estranho.
    ru: Твоё лицо мне откуда-то знакомо.
  - form: preterite ellos
    es: A medianoche _sonaron_ las campanas de la catedral.
    en: At midnight the cathedral bells rang.
    bg: В полунощ забиха камбаните на катедралата.
    de: Um Mitternacht läuteten die Glocken der Kathedrale.
    fr: À minuit, les cloches de la cathédrale ont sonné.
    it: A mezzanotte hanno suonato le campane della cattedrale.
    pt: À meia-noite, os sinos da catedral tocaram.
    ru: В полночь зазвонили колокола собора.
  - form: presentPerfect el
    es: Esta mañana no _ha sonado_ el despertador.
    en: The alarm didn’t go off this morning.
    bg: Тази сутрин будилникът не звънна.
    de: Heute Morgen hat der Wecker nicht geklingelt.
    fr: Ce matin, le réveil n’a pas sonné.
    it: Stamattina la sveglia non ha suonato.
    pt: Hoje de manhã o despertador não tocou.
    ru: Сегодня утром будильник не зазвонил.
phrases:
  - es: sonar a chino
    en: to be all Greek to someone
    bg: звучи ми като на китайски
    de: für jemanden böhmische Dörfer sein
    fr: être du chinois
    it: sembrare arabo
    pt: parecer grego
    ru: быть китайской грамотой
