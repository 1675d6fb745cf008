infinitive: sostener
rank: 191
publishedAt: 2026-12-14
image: [palms-up-together, globe-showing-europe-africa]
english: [hold, holds, held, held, holding]
meanings:
  en: [to hold, to support, to maintain (an opinion)]
  bg: [държа, крепя, твърдя]
  de: [halten, stützen, behaupten]
  fr: [tenir, soutenir]
  it: [sostenere, reggere]
  pt: [segurar, sustentar]
  ru: [держать, поддерживать, утверждать]
reflexive: sostenerse
synonyms: [sujetar, mantener]
antonyms: [soltar]
examples:
  - form: present ellos
    es: Cuatro columnas de piedra _sostienen_ el techo.
    en: Four stone columns hold up the roof.
    bg: Четири каменни колони крепят покрива.
    de: Vier Steinsäulen tragen das Dach.
    fr: Quatre colonnes de pierre soutiennent le toit.
    it: Quattro colonne di pietra sostengono il tetto.
    pt: Quatro colunas de pedra sustentam o teto.
    ru: Крышу поддерживают четыре каменные колонны.
  - form: preterite yo
    es: Ayer _sostuve_ a mi sobrina en brazos.
    en: Yesterday I held my niece in my arms.
    bg: Вчера държах племенницата си на ръце.
    de: Gestern habe ich meine Nichte im Arm gehalten.
    fr: Hier, j’ai tenu ma nièce dans mes bras.
    it: Ieri ho tenuto in braccio mia nipote.
    pt: Ontem segurei minha sobrinha no colo.
    ru: Вчера я держал племянницу на руках.
  - form: imperfect el
    es: El testigo _sostenía_ que no había visto nada.
    en: The witness maintained that he had seen nothing.
    bg: Свидетелят твърдеше, че не е видял нищо.
    de: Der Zeuge behauptete, nichts gesehen zu haben.
    fr: Le témoin soutenait qu’il n’avait rien vu.
    it: Il testimone sosteneva di non aver visto nulla.
    pt: A testemunha afirmava que não tinha visto nada.
    ru: Свидетель утверждал, что ничего не видел.
phrases:
  - es: sostener la mirada
    en: to hold someone’s gaze
    bg: издържам на погледа
    de: dem Blick standhalten
    fr: soutenir le regard
    it: sostenere lo sguardo
    pt: sustentar o olhar
    ru: выдержать взгляд
