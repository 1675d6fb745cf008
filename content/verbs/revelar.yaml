infinitive: revelar
rank: 303
publishedAt: 2026-12-14
image: [unlocked, astonished-face]
english: [reveal, reveals, revealed, revealed, revealing]
meanings:
  en: [to reveal, to develop (photos)]
  bg: [разкривам, проявявам (снимки)]
  de: [enthüllen, verraten, entwickeln (Fotos)]
  fr: [révéler, développer (des photos)]
  it: [rivelare, sviluppare (foto)]
  pt: [revelar]
  ru: [раскрывать, проявлять (плёнку)]
synonyms: [desvelar, descubrir]
antonyms: [ocultar]
examples:
  - form: present el
    es: Un buen mago nunca _revela_ sus trucos.
    en: A good magician never reveals his tricks.
    bg: Добрият фокусник никога не разкрива номерата си.
    de: Ein guter Zauberer verrät nie seine Tricks.
    fr: Un bon magicien ne révèle jamais ses tours.
    it: Un bravo mago non rivela mai i suoi trucchi.
    pt: Um bom mágico nunca revela seus truques.
    ru: Хороший фокусник никогда не раскрывает своих трюков.
  - form: preterite ellos
    es: Los análisis _revelaron_ una falta de hierro.
    en: The tests revealed an iron deficiency.
    bg: Изследванията показаха недостиг на желязо.
    de: Die Untersuchungen ergaben einen Eisenmangel.
    fr: Les analyses ont révélé un manque de fer.
    it: Le analisi hanno rivelato una carenza di ferro.
    pt: Os exames revelaram falta de ferro.
    ru: Анализы выявили нехватку железа.
  - form: imperfect yo
    es: Antes _revelaba_ yo mismo mis fotos en casa.
    en: I used to develop my photos myself at home.
    bg: Преди сам си проявявах снимките вкъщи.
    de: Früher entwickelte ich meine Fotos selbst zu Hause.
    fr: Avant, je développais moi-même mes photos à la maison.
    it: Prima sviluppavo io stesso le mie foto in casa.
    pt: Antes eu mesmo revelava minhas fotos em casa.
    ru: Раньше я сам проявлял свои фотографии дома.
phrases:
  - es: revelar un secreto
    en: to reveal a secret
    bg: разкривам тайна
    de: ein Geheimnis lüften
    fr: révéler un secret
    it: rivelare un segreto
    pt: revelar um segredo
    ru: раскрыть тайну
