infinitive: mezclar
rank: 534
publishedAt: 2026-12-14
image: [bowl-with-spoon, cyclone]
english: [mix, mixes, mixed, mixed, mixing]
meanings:
  en: [to mix]
  bg: [смесвам, разбърквам]
  de: [mischen, vermischen]
  fr: [mélanger]
  it: [mescolare, mischiare]
  pt: [misturar]
  ru: [смешивать]
reflexive: mezclarse
synonyms: [combinar, juntar]
antonyms: [separar]
examples:
  - form: present nosotros
    es: En casa _mezclamos_ el español con el gallego.
    en: At home we mix Spanish with Galician.
    bg: Вкъщи смесваме испански с галисийски.
    de: Zu Hause mischen wir Spanisch mit Galicisch.
    fr: À la maison, nous mélangeons l’espagnol et le galicien.
    it: A casa mescoliamo lo spagnolo con il galiziano.
    pt: Em casa, misturamos espanhol com galego.
    ru: Дома мы смешиваем испанский с галисийским.
  - form: preterite el
    es: El pintor _mezcló_ el azul con el amarillo.
    en: The painter mixed the blue with the yellow.
    bg: Художникът смеси синьото с жълтото.
    de: Der Maler mischte das Blau mit dem Gelb.
    fr: Le peintre a mélangé le bleu et le jaune.
    it: Il pittore ha mescolato il blu con il giallo.
    pt: O pintor misturou o azul com o amarelo.
    ru: Художник смешал синий с жёлтым.
  - form: negativeImperative tu
    es: _No mezcles_ la ropa blanca con la de color.
    en: Don’t mix white laundry with colours.
    bg: Не смесвай белите дрехи с цветните.
    de: Misch die weiße Wäsche nicht mit der bunten.
    fr: Ne mélange pas le linge blanc et le linge de couleur.
    it: Non mischiare i capi bianchi con quelli colorati.
    pt: Não misture a roupa branca com a colorida.
    ru: Не смешивай белое бельё с цветным.
phrases:
  - es: mezclar churras con merinas
    en: to mix apples and oranges
    bg: смесвам ябълки с круши
    de: Äpfel mit Birnen vergleichen
    fr: mélanger les torchons et les serviettes
    it: confondere le mele con le pere
    pt: misturar alhos com bugalhos
    ru: путать божий дар с яичницей
