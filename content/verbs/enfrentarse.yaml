infinitive: enfrentarse
rank: 144
publishedAt: 2026-12-14
image: [right-facing-fist, left-facing-fist]
english: [face, faces, faced, faced, facing]
meanings:
  en: [to face, to confront]
  bg: [изправям се срещу, сблъсквам се]
  de: [sich stellen (einer Sache), gegenüberstehen]
  fr: [affronter, faire face]
  it: [affrontare, scontrarsi]
  pt: [enfrentar]
  ru: [сталкиваться, противостоять]
synonyms: [afrontar, encarar]
antonyms: [huir, evitar]
examples:
  - form: present nosotros
    es: _Nos enfrentamos_ ahora a una sequía muy grave.
    en: We are now facing a very serious drought.
    bg: Сега сме изправени пред много тежка суша.
    de: Wir stehen jetzt vor einer sehr schweren Dürre.
    fr: Nous faisons maintenant face à une très grave sécheresse.
    it: Ora ci troviamo di fronte a una siccità molto grave.
    pt: Enfrentamos agora uma seca muito grave.
    ru: Сейчас мы имеем дело с очень сильной засухой.
  - form: preterite el
    es: Irene _se enfrentó_ a su jefe delante de todos.
    en: Irene stood up to her boss in front of everyone.
    bg: Ирене се опълчи на шефа си пред всички.
    de: Irene bot ihrem Chef vor allen die Stirn.
    fr: Irene a tenu tête à son chef devant tout le monde.
    it: Irene ha affrontato il suo capo davanti a tutti.
    pt: Irene enfrentou o chefe na frente de todos.
    ru: Ирене при всех дала отпор начальнику.
  - form: future ellos
    es: Los dos equipos _se enfrentarán_ en la final.
    en: The two teams will face each other in the final.
    bg: Двата отбора ще се изправят един срещу друг на финала.
    de: Die beiden Mannschaften werden im Finale aufeinandertreffen.
    fr: Les deux équipes s’affronteront en finale.
    it: Le due squadre si affronteranno in finale.
    pt: Os dois times se enfrentarão na final.
    ru: Две команды встретятся в финале.
phrases:
  - es: enfrentarse a la realidad
    en: to face reality
    bg: изправям се пред действителността
    de: sich der Realität stellen
    fr: affronter la réalité
    it: affrontare la realtà
    pt: encarar a realidade
    ru: смотреть правде в глаза
