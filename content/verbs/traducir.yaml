infinitive: traducir
rank: 495
publishedAt: 2027-03-22
image: [globe-with-meridians, input-latin-lowercase]
english: [translate, translates, translated, translated, translating]
meanings:
  en: [to translate]
  bg: [превеждам]
  de: [übersetzen]
  fr: [traduire]
  it: [tradurre]
  pt: [traduzir]
  ru: [переводить]
synonyms: [interpretar]
examples:
  - form: present yo
    es: _Traduzco_ manuales técnicos del alemán al español.
    en: I translate technical manuals from German into Spanish.
    bg: Превеждам технически ръководства от немски на испански.
    de: Ich übersetze technische Handbücher aus dem Deutschen ins Spanische.
    fr: Je traduis des manuels techniques de l’allemand vers l’espagnol.
    it: Traduco manuali tecnici dal tedesco allo spagnolo.
    pt: Traduzo manuais técnicos do alemão para o espanhol.
    ru: Я перевожу технические руководства с немецкого на испанский.
  - form: preterite el
    es: El camarero nos _tradujo_ toda la carta.
    en: The waiter translated the whole menu for us.
    bg: Сервитьорът ни преведе цялото меню.
    de: Der Kellner hat uns die ganze Speisekarte übersetzt.
    fr: Le serveur nous a traduit toute la carte.
    it: Il cameriere ci ha tradotto tutto il menù.
    pt: O garçom traduziu o cardápio inteiro para nós.
    ru: Официант перевёл нам всё меню.
  - form: conditional tu
    es: ¿Cómo _traducirías_ este refrán al inglés?
    en: How would you translate this proverb into English?
    bg: Как би превел тази поговорка на английски?
    de: Wie würdest du dieses Sprichwort ins Englische übersetzen?
    fr: Comment traduirais-tu ce proverbe en anglais ?
    it: Come tradurresti questo proverbio in inglese?
    pt: Como você traduziria este ditado para o inglês?
    ru: Как бы ты перевёл эту пословицу на английский?
phrases:
  - es: traducir al pie de la letra
    en: to translate word for word
    bg: превеждам буквално
    de: wörtlich übersetzen
    fr: traduire mot à mot
    it: tradurre alla lettera
    pt: traduzir ao pé da letra
    ru: переводить дословно
