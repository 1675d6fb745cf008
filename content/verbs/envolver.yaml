infinitive: envolver
rank: 528
publishedAt: 2026-12-14
image: [wrapped-gift, scissors]
english: [wrap, wraps, wrapped, wrapped, wrapping]
meanings:
  en: [to wrap, to envelop]
  bg: [увивам, опаковам]
  de: [einwickeln, einpacken]
  fr: [emballer, envelopper]
  it: [avvolgere, incartare]
  pt: [embrulhar, envolver]
  ru: [заворачивать, окутывать]
reflexive: envolverse
synonyms: [empaquetar]
antonyms: [desenvolver]
examples:
  - form: present yo
    es: _Envuelvo_ los bocadillos en papel de aluminio.
    en: I wrap the sandwiches in tin foil.
    bg: Увивам сандвичите в алуминиево фолио.
    de: Ich wickle die belegten Brötchen in Alufolie ein.
    fr: J’emballe les sandwichs dans du papier aluminium.
    it: Avvolgo i panini nella carta stagnola.
    pt: Embrulho os sanduíches em papel-alumínio.
    ru: Я заворачиваю бутерброды в фольгу.
  - form: preterite el
    es: La enfermera _envolvió_ al bebé en una manta.
    en: The nurse wrapped the baby in a blanket.
    bg: Медицинската сестра уви бебето в одеяло.
    de: Die Krankenschwester wickelte das Baby in eine Decke.
    fr: L’infirmière a enveloppé le bébé dans une couverture.
    it: L’infermiera ha avvolto il neonato in una coperta.
    pt: A enfermeira enrolou o bebê em um cobertor.
    ru: Медсестра завернула малыша в одеяло.
  - form: presentPerfect vosotros
    es: ¿_Habéis envuelto_ ya el regalo de mamá?
    en: Have you all wrapped Mum’s present yet?
    bg: Опаковахте ли вече подаръка за мама?
    de: Habt ihr Mamas Geschenk schon eingepackt?
    fr: Vous avez déjà emballé le cadeau de maman ?
    it: Avete già incartato il regalo della mamma?
    pt: Vocês já embrulharam o presente da mamãe?
    ru: Вы уже упаковали мамин подарок?
phrases:
  - es: envolver para regalo
    en: to gift-wrap
    bg: опаковам за подарък
    de: als Geschenk einpacken
    fr: faire un paquet-cadeau
    it: fare un pacchetto regalo
    pt: embrulhar para presente
    ru: упаковывать в подарочную бумагу
