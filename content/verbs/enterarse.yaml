infinitive: enterarse
rank: 409
publishedAt: 2027-01-18
image: [newspaper, face-with-open-mouth]
english: [find out, finds out, found out, found out, finding out]
meanings:
  en: [to find out, to hear about, to understand]
  bg: [узнавам, разбирам]
  de: [erfahren, mitbekommen]
  fr: [apprendre (une nouvelle), se rendre compte, comprendre]
  it: [venire a sapere, capire]
  pt: [ficar sabendo, entender]
  ru: [узнавать, понимать]
synonyms: [averiguar, descubrir]
antonyms: [ignorar]
examples:
  - form: present el
    es: La portera _se entera_ de todo.
    en: The caretaker finds out about everything.
    bg: Портиерката научава всичко.
    de: Die Hausmeisterin bekommt alles mit.
    fr: La concierge finit toujours par tout savoir.
    it: La portinaia viene a sapere tutto.
    pt: A zeladora fica sabendo de tudo.
    ru: Консьержка узнаёт обо всём.
  - form: preterite yo
    es: _Me enteré_ de la noticia por la radio.
    en: I heard the news on the radio.
    bg: Научих новината от радиото.
    de: Ich habe die Nachricht aus dem Radio erfahren.
    fr: J’ai appris la nouvelle à la radio.
    it: Ho saputo la notizia dalla radio.
    pt: Fiquei sabendo da notícia pelo rádio.
    ru: Я узнал эту новость по радио.
  - form: presentPerfect vosotros
    es: ¿_Os habéis enterado_ de que Irene se casa?
    en: Have you all heard that Irene is getting married?
    bg: Разбрахте ли, че Ирене се омъжва?
    de: Habt ihr mitbekommen, dass Irene heiratet?
    fr: Vous avez appris qu’Irene se marie ?
    it: Avete saputo che Irene si sposa?
    pt: Vocês ficaram sabendo que a Irene vai se casar?
    ru: Вы слышали, что Ирене выходит замуж?
phrases:
  - es: para que te enteres
    en: for your information
    bg: за твое сведение
    de: damit du es weißt
    fr: pour ta gouverne
    it: per tua informazione
    pt: para o seu governo
    ru: к твоему сведению
