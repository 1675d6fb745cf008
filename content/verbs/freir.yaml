infinitive: freír
rank: 332
publishedAt: 2026-12-14
image: [cooking, french-fries]
english: [fry, fries, fried, fried, frying]
meanings:
  en: [to fry]
  bg: [пържа]
  de: [braten, frittieren]
  fr: [frire, faire frire]
  it: [friggere]
  pt: [fritar]
  ru: [жарить]
synonyms: [sofreír]
examples:
  - form: present yo
    es: Siempre _frío_ los huevos con el aceite muy caliente.
    en: I always fry eggs in very hot oil.
    bg: Винаги пържа яйцата в силно загрято олио.
    de: Ich brate Eier immer in sehr heißem Öl.
    fr: Je fais toujours frire les œufs dans une huile très chaude.
    it: Friggo sempre le uova nell’olio molto caldo.
    pt: Sempre frito os ovos com o óleo bem quente.
    ru: Я всегда жарю яйца в очень горячем масле.
  - form: preterite ellos
    es: Los pescadores _frieron_ unos boquerones en el barco.
    en: The fishermen fried some anchovies on the boat.
    bg: Рибарите изпържиха малко хамсия на лодката.
    de: Die Fischer brieten auf dem Boot ein paar Sardellen.
    fr: Les pêcheurs ont fait frire des anchois sur le bateau.
    it: I pescatori hanno fritto delle alici in barca.
    pt: Os pescadores fritaram umas anchovas no barco.
    ru: Рыбаки пожарили анчоусы прямо на лодке.
  - form: presentProgressive el
    es: Papá _está friendo_ pimientos para la cena.
    en: Dad is frying peppers for dinner.
    bg: Татко пържи чушки за вечеря.
    de: Papa brät gerade Paprika fürs Abendessen.
    fr: Papa est en train de faire frire des poivrons pour le dîner.
    it: Papà sta friggendo i peperoni per cena.
    pt: O papai está fritando pimentões para o jantar.
    ru: Папа жарит перец на ужин.
phrases:
  - es: mandar a freír espárragos
    en: to tell someone to get lost
    bg: пращам по дяволите
    de: jemanden zum Teufel schicken
    fr: envoyer promener
    it: mandare a quel paese
    pt: mandar plantar batatas
    ru: послать куда подальше
