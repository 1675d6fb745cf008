infinitive: incluir
rank: 93
publishedAt: 2026-12-14
image: [bento-box, plus]
english: [include, includes, included, included, including]
meanings:
  en: [to include]
  bg: [включвам (в състава), съдържам]
  de: [enthalten, einschließen, aufnehmen (in eine Liste)]
  fr: [inclure, comprendre]
  it: [includere, comprendere]
  pt: [incluir]
  ru: [включать (в состав), содержать]
synonyms: [contener, incorporar]
antonyms: [excluir]
examples:
  - form: present el
    es: El menú del día _incluye_ bebida y postre.
    en: The set menu includes a drink and dessert.
    bg: Обедното меню включва напитка и десерт.
    de: Im Tagesmenü sind Getränk und Nachtisch enthalten.
    fr: Le menu du jour comprend une boisson et un dessert.
    it: Il menù del giorno include bevanda e dolce.
    pt: O menu do dia inclui bebida e sobremesa.
    ru: В комплексный обед входят напиток и десерт.
  - form: preterite ellos
    es: No me _incluyeron_ en la lista de invitados.
    en: They didn’t include me on the guest list.
    bg: Не ме включиха в списъка с гостите.
    de: Sie haben mich nicht auf die Gästeliste gesetzt.
    fr: Ils ne m’ont pas inclus dans la liste des invités.
    it: Non mi hanno incluso nella lista degli invitati.
    pt: Não me incluíram na lista de convidados.
    ru: Меня не включили в список гостей.
  - form: imperfect el
    es: Mi antiguo alquiler _incluía_ la calefacción.
    en: My old rent included heating.
    bg: Предишният ми наем включваше отоплението.
    de: In meiner alten Miete war die Heizung inbegriffen.
    fr: Mon ancien loyer comprenait le chauffage.
    it: Il mio vecchio affitto includeva il riscaldamento.
    pt: Meu antigo aluguel incluía o aquecimento.
    ru: В мою прежнюю арендную плату входило отопление.
  - form: future nosotros
    es: _Incluiremos_ tus fotos en el próximo catálogo.
    en: We’ll include your photos in the next catalogue.
    bg: Ще включим снимките ти в следващия каталог.
    de: Wir werden deine Fotos in den nächsten Katalog aufnehmen.
    fr: Nous inclurons tes photos dans le prochain catalogue.
    it: Includeremo le tue foto nel prossimo catalogo.
    pt: Vamos incluir suas fotos no próximo catálogo.
    ru: Мы включим твои фотографии в следующий каталог.
  - form: presentProgressive yo
    es: Últimamente _estoy incluyendo_ más legumbres en mi dieta.
    en: Lately I’ve been including more pulses in my diet.
    bg: Напоследък включвам повече бобови храни в менюто си.
    de: In letzter Zeit baue ich mehr Hülsenfrüchte in meine Ernährung ein.
    fr: Ces derniers temps, j’inclus plus de légumes secs dans mon alimentation.
    it: Ultimamente sto includendo più legumi nella mia dieta.
    pt: Ultimamente estou incluindo mais leguminosas na minha dieta.
    ru: В последнее время я включаю в рацион больше бобовых.
  - form: presentSubjunctive tu
    es: No hace falta que _incluyas_ tu dirección.
    en: There’s no need for you to include your address.
    bg: Не е нужно да посочваш адреса си.
    de: Du brauchst deine Adresse nicht anzugeben.
    fr: Il n’est pas nécessaire que tu indiques ton adresse.
    it: Non c’è bisogno che tu inserisca il tuo indirizzo.
    pt: Não é preciso que você inclua seu endereço.
    ru: Тебе не нужно указывать свой адрес.
phrases:
  - es: todo incluido
    en: all-inclusive
    bg: всичко включено
    de: alles inklusive
    fr: tout compris
    it: tutto compreso
    pt: tudo incluído
    ru: всё включено
  - es: incluir en el precio
    en: to include in the price
    bg: включвам в цената
    de: in den Preis einrechnen
    fr: inclure dans le prix
    it: includere nel prezzo
    pt: incluir no preço
    ru: включать в стоимость
