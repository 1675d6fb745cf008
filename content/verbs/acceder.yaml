infinitive: acceder
rank: 401
publishedAt: 2027-01-18
image: [unlocked, laptop]
english: [gain access, gains access, gained access, gained access, gaining access]
meanings:
  en: [to access, to enter, to agree to]
  bg: [получавам достъп, влизам, съгласявам се]
  de: [Zugang erhalten, zugreifen (auf Daten), einwilligen]
  fr: [accéder, consentir]
  it: [accedere, acconsentire]
  pt: [acessar, entrar, concordar]
  ru: [получать доступ, входить, соглашаться]
synonyms: [entrar, consentir]
antonyms: [negarse]
examples:
  - form: present yo
    es: ¿Cómo _accedo_ a mi cuenta sin la contraseña?
    en: How do I access my account without the password?
    bg: Как да вляза в профила си без паролата?
    de: Wie greife ich ohne Passwort auf mein Konto zu?
    fr: Comment j’accède à mon compte sans le mot de passe ?
    it: Come accedo al mio account senza la password?
    pt: Como acesso minha conta sem a senha?
    ru: Как мне войти в свой аккаунт без пароля?
  - form: preterite el
    es: Al final, el casero _accedió_ a bajar el alquiler.
    en: In the end, the landlord agreed to lower the rent.
    bg: Накрая хазяинът се съгласи да намали наема.
    de: Schließlich willigte der Vermieter ein, die Miete zu senken.
    fr: Finalement, le propriétaire a consenti à baisser le loyer.
    it: Alla fine il padrone di casa ha acconsentito ad abbassare l’affitto.
    pt: No fim, o proprietário concordou em baixar o aluguel.
    ru: В конце концов хозяин согласился снизить арендную плату.
  - form: future ellos
    es: Los visitantes _accederán_ al palacio por el jardín.
    en: Visitors will enter the palace through the garden.
    bg: Посетителите ще влизат в двореца през градината.
    de: Die Besucher werden den Palast durch den Garten betreten.
    fr: Les visiteurs accéderont au palais par le jardin.
    it: I visitatori accederanno al palazzo dal giardino.
    pt: Os visitantes entrarão no palácio pelo jardim.
    ru: Посетители будут проходить во дворец через сад.
phrases:
  - es: acceder a una petición
    en: to grant a request
    bg: удовлетворявам молба
    de: einer Bitte nachkommen
    fr: accéder à une demande
    it: accogliere una richiesta
    pt: atender a um pedido
    ru: удовлетворить просьбу
