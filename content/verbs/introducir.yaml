infinitive: introducir
rank: 415
publishedAt: 2027-01-25
image: [ballot-box-with-ballot, down-arrow]
english: [insert, inserts, inserted, inserted, inserting]
meanings:
  en: [to insert, to enter (data), to bring in]
  bg: [вкарвам, въвеждам]
  de: [einführen, eingeben]
  fr: [introduire, saisir]
  it: [introdurre, inserire]
  pt: [introduzir, inserir]
  ru: [вводить, вставлять]
reflexive: introducirse
synonyms: [meter, insertar]
antonyms: [sacar, extraer]
examples:
  - form: present yo
    es: Cuando _introduzco_ la contraseña, me da error.
    en: When I enter the password, I get an error.
    bg: Когато въвеждам паролата, ми дава грешка.
    de: Wenn ich das Passwort eingebe, bekomme ich eine Fehlermeldung.
    fr: Quand je saisis le mot de passe, j’ai un message d’erreur.
    it: Quando inserisco la password, mi dà errore.
    pt: Quando digito a senha, dá erro.
    ru: Когда я ввожу пароль, появляется ошибка.
  - form: preterite ellos
    es: Los árabes _introdujeron_ el arroz en España.
    en: The Arabs brought rice to Spain.
    bg: Арабите са пренесли ориза в Испания.
    de: Die Araber führten den Reis in Spanien ein.
    fr: Les Arabes ont introduit le riz en Espagne.
    it: Gli arabi introdussero il riso in Spagna.
    pt: Os árabes introduziram o arroz na Espanha.
    ru: Арабы завезли рис в Испанию.
  - form: imperative el
    es: _Introduzca_ la tarjeta en la ranura.
    en: Insert the card into the slot.
    bg: Поставете картата в отвора.
    de: Führen Sie die Karte in den Schlitz ein.
    fr: Introduisez la carte dans la fente.
    it: Inserisca la carta nella fessura.
    pt: Insira o cartão na abertura.
    ru: Вставьте карту в прорезь.
phrases:
  - es: introducir cambios
    en: to make changes
    bg: въвеждам промени
    de: Änderungen vornehmen
    fr: apporter des changements
    it: introdurre modifiche
    pt: introduzir mudanças
    ru: вносить изменения
