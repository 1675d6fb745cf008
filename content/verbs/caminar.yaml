infinitive: caminar
rank: 288
publishedAt: 2026-12-14
image: [man-walking, hiking-boot]
english: [walk, walks, walked, walked, walking]
meanings:
  en: [to walk]
  bg: [вървя, ходя пеша]
  de: [gehen, zu Fuß gehen]
  fr: [marcher]
  it: [camminare]
  pt: [caminhar, andar]
  ru: [ходить, идти пешком]
synonyms: [andar, pasear]
examples:
  - form: present el
    es: Mi madre _camina_ una hora cada mañana.
    en: My mother walks for an hour every morning.
    bg: Майка ми ходи пеша по един час всяка сутрин.
    de: Meine Mutter geht jeden Morgen eine Stunde zu Fuß.
    fr: Ma mère marche une heure chaque matin.
    it: Mia madre cammina un’ora ogni mattina.
    pt: Minha mãe caminha uma hora toda manhã.
    ru: Моя мама каждое утро час ходит пешком.
  - form: preterite nosotros
    es: El primer día _caminamos_ veinte kilómetros.
    en: On the first day we walked twenty kilometres.
    bg: Първия ден извървяхме двайсет километра.
    de: Am ersten Tag sind wir zwanzig Kilometer gelaufen.
    fr: Le premier jour, nous avons marché vingt kilomètres.
    it: Il primo giorno abbiamo camminato per venti chilometri.
    pt: No primeiro dia, caminhamos vinte quilômetros.
    ru: В первый день мы прошли двадцать километров.
  - form: negativeImperative vosotros
    es: _No caminéis_ tan deprisa, que me quedo atrás.
    en: Don’t walk so fast, I’m falling behind.
    bg: Не вървете толкова бързо, че изоставам.
    de: Geht nicht so schnell, ich komme nicht mit.
    fr: Ne marchez pas si vite, je n’arrive pas à suivre.
    it: Non camminate così in fretta, che resto indietro.
    pt: Não andem tão depressa, que eu fico para trás.
    ru: Не идите так быстро, я отстаю.
phrases:
  - es: caminar de puntillas
    en: to walk on tiptoe
    bg: ходя на пръсти
    de: auf Zehenspitzen gehen
    fr: marcher sur la pointe des pieds
    it: camminare in punta di piedi
    pt: andar na ponta dos pés
    ru: ходить на цыпочках
