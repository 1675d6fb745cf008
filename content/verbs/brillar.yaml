infinitive: brillar
rank: 574
publishedAt: 2026-12-14
image: [sun-with-face, sparkles]
english: [shine, shines, shone, shone, shining]
englishSubject: it
meanings:
  en: [to shine, to sparkle]
  bg: [блестя, светя]
  de: [glänzen, scheinen, leuchten]
  fr: [briller]
  it: [brillare, splendere]
  pt: [brilhar]
  ru: [блестеть, сиять]
synonyms: [relucir, resplandecer]
examples:
  - form: present ellos
    es: Te _brillan_ los ojos cuando hablas de ella.
    en: Your eyes shine when you talk about her.
    bg: Очите ти блестят, когато говориш за нея.
    de: Deine Augen leuchten, wenn du von ihr sprichst.
    fr: Tes yeux brillent quand tu parles d’elle.
    it: Ti brillano gli occhi quando parli di lei.
    pt: Seus olhos brilham quando você fala dela.
    ru: У тебя блестят глаза, когда ты говоришь о ней.
  - form: preterite tu
    es: Anoche _brillaste_ en el escenario.
    en: You shone on stage last night.
    bg: Снощи ти блесна на сцената.
    de: Gestern Abend hast du auf der Bühne geglänzt.
    fr: Hier soir, tu as brillé sur scène.
    it: Ieri sera hai brillato sul palco.
    pt: Ontem à noite você brilhou no palco.
    ru: Вчера вечером ты блистала на сцене.
  - form: imperfect el
    es: La luna _brillaba_ sobre el lago.
    en: The moon was shining over the lake.
    bg: Луната светеше над езерото.
    de: Der Mond schien über dem See.
    fr: La lune brillait au-dessus du lac.
    it: La luna splendeva sul lago.
    pt: A lua brilhava sobre o lago.
    ru: Над озером сияла луна.
phrases:
  - es: brillar por su ausencia
    en: to be conspicuous by one’s absence
    bg: блестя с отсъствието си
    de: durch Abwesenheit glänzen
    fr: briller par son absence
    it: brillare per la propria assenza
    pt: brilhar pela ausência
    ru: блистать своим отсутствием
