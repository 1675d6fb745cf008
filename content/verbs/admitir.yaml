infinitive: admitir
rank: 310
publishedAt: 2026-12-14
image: [door, check-mark]
english: [admit, admits, admitted, admitted, admitting]
meanings:
  en: [to admit, to allow, to accept]
  bg: [признавам, допускам, приемам]
  de: [zugeben, zulassen, aufnehmen (als Mitglied)]
  fr: [admettre, accepter]
  it: [ammettere, accettare]
  pt: [admitir, aceitar]
  ru: [признавать, допускать, принимать]
synonyms: [reconocer, aceptar]
antonyms: [negar, rechazar]
examples:
  - form: present el
    es: Este hotel no _admite_ mascotas.
    en: This hotel doesn’t allow pets.
    bg: Този хотел не приема домашни любимци.
    de: Dieses Hotel erlaubt keine Haustiere.
    fr: Cet hôtel n’accepte pas les animaux.
    it: Questo albergo non ammette animali.
    pt: Este hotel não aceita animais de estimação.
    ru: В эту гостиницу не пускают с животными.
  - form: preterite ellos
    es: Me _admitieron_ en el conservatorio a la primera.
    en: They admitted me to the conservatoire on my first try.
    bg: Приеха ме в консерваторията от първия път.
    de: Sie haben mich auf Anhieb am Konservatorium aufgenommen.
    fr: Ils m’ont admis au conservatoire du premier coup.
    it: Mi hanno ammesso al conservatorio al primo tentativo.
    pt: Eles me admitiram no conservatório de primeira.
    ru: Меня приняли в консерваторию с первого раза.
  - form: imperative tu
    es: Venga, _admite_ que te has perdido.
    en: Come on, admit that you’re lost.
    bg: Хайде, признай, че си се загубил.
    de: Komm, gib zu, dass du dich verirrt hast.
    fr: Allez, admets que tu es perdu.
    it: Dai, ammetti che ti sei perso.
    pt: Vamos, admita que você se perdeu.
    ru: Ну же, признай, что ты заблудился.
phrases:
  - es: admitir un error
    en: to admit a mistake
    bg: признавам грешка
    de: einen Fehler zugeben
    fr: admettre une erreur
    it: ammettere un errore
    pt: admitir um erro
    ru: признавать ошибку
