infinitive: representar
rank: 136
publishedAt: 2026-12-14
image: [performing-arts, bust-in-silhouette]
english: [represent, represents, represented, represented, representing]
meanings:
  en: [to represent, to perform (a play)]
  bg: [представлявам, представям]
  de: [vertreten, darstellen, aufführen]
  fr: [représenter, jouer (une pièce)]
  it: [rappresentare]
  pt: [representar, encenar]
  ru: [представлять, изображать, играть (на сцене)]
synonyms: [simbolizar, interpretar]
examples:
  - form: present el
    es: La paloma blanca _representa_ la paz.
    en: The white dove represents peace.
    bg: Белият гълъб символизира мира.
    de: Die weiße Taube steht für den Frieden.
    fr: La colombe blanche représente la paix.
    it: La colomba bianca rappresenta la pace.
    pt: A pomba branca representa a paz.
    ru: Белый голубь символизирует мир.
  - form: preterite ellos
    es: Los alumnos _representaron_ una obra de Lorca.
    en: The pupils performed a play by Lorca.
    bg: Учениците представиха пиеса на Лорка.
    de: Die Schüler führten ein Stück von Lorca auf.
    fr: Les élèves ont joué une pièce de Lorca.
    it: Gli alunni hanno rappresentato un’opera di Lorca.
    pt: Os alunos encenaram uma peça de Lorca.
    ru: Ученики сыграли пьесу Лорки.
  - form: future tu
    es: _Representarás_ a la empresa en la feria.
    en: You will represent the company at the trade fair.
    bg: Ще представляваш фирмата на изложението.
    de: Du wirst die Firma auf der Messe vertreten.
    fr: Tu représenteras l’entreprise au salon.
    it: Rappresenterai l’azienda alla fiera.
    pt: Você vai representar a empresa na feira.
    ru: Ты будешь представлять компанию на выставке.
phrases:
  - es: representar un papel
    en: to play a part
    bg: играя роля
    de: eine Rolle spielen
    fr: jouer un rôle
    it: interpretare un ruolo
    pt: representar um papel
    ru: исполнять роль
