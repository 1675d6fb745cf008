infinitive: secar
rank: 340
publishedAt: 2026-12-14
image: [socks, sun]
english: [dry, dries, dried, dried, drying]
meanings:
  en: [to dry]
  bg: [суша, подсушавам]
  de: [trocknen, abtrocknen]
  fr: [sécher, essuyer]
  it: [asciugare, seccare]
  pt: [secar, enxugar]
  ru: [сушить, вытирать]
reflexive: secarse
synonyms: [enjugar]
antonyms: [mojar]
examples:
  - form: present tu
    es: Yo friego y tú _secas_ los platos.
    en: I’ll wash and you dry the dishes.
    bg: Аз мия, а ти подсушаваш чиниите.
    de: Ich spüle und du trocknest die Teller ab.
    fr: Je lave et tu essuies les assiettes.
    it: Io lavo e tu asciughi i piatti.
    pt: Eu lavo e você enxuga os pratos.
    ru: Я мою, а ты вытираешь тарелки.
  - form: preterite yo
    es: _Sequé_ al perro con una toalla vieja.
    en: I dried the dog with an old towel.
    bg: Подсуших кучето със стара кърпа.
    de: Ich habe den Hund mit einem alten Handtuch abgetrocknet.
    fr: J’ai séché le chien avec une vieille serviette.
    it: Ho asciugato il cane con un vecchio asciugamano.
    pt: Sequei o cachorro com uma toalha velha.
    ru: Я вытер собаку старым полотенцем.
  - form: imperfect ellos
    es: Mis abuelos _secaban_ los pimientos en el balcón.
    en: My grandparents used to dry peppers on the balcony.
    bg: Баба ми и дядо ми сушаха чушките на балкона.
    de: Meine Großeltern trockneten die Paprika auf dem Balkon.
    fr: Mes grands-parents faisaient sécher les poivrons sur le balcon.
    it: I miei nonni facevano seccare i peperoni sul balcone.
    pt: Meus avós secavam os pimentões na varanda.
    ru: Мои бабушка и дедушка сушили перцы на балконе.
phrases:
  - es: poner a secar
    en: to put out to dry
    bg: слагам да съхне
    de: zum Trocknen auslegen
    fr: mettre à sécher
    it: mettere ad asciugare
    pt: pôr para secar
    ru: вешать сушиться
