infinitive: recordar
rank: 56
publishedAt: 2026-12-14
image: [brain, framed-picture]
english: [remember, remembers, remembered, remembered, remembering]
meanings:
  en: [to remember, to remind]
  bg: [помня, спомням си, напомням]
  de: [sich erinnern, erinnern (jemanden)]
  fr: [se souvenir, rappeler]
  it: [ricordare]
  pt: [lembrar, recordar]
  ru: [помнить, вспоминать, напоминать]
synonyms: [acordarse]
antonyms: [olvidar]
examples:
  - form: present yo
    es: No _recuerdo_ dónde he aparcado el coche.
    en: I don’t remember where I parked the car.
    bg: Не помня къде паркирах колата.
    de: Ich weiß nicht mehr, wo ich das Auto geparkt habe.
    fr: Je ne me rappelle pas où j’ai garé la voiture.
    it: Non ricordo dove ho parcheggiato la macchina.
    pt: Não lembro onde estacionei o carro.
    ru: Я не помню, где припарковал машину.
  - form: preterite el
    es: De repente, Luis _recordó_ la contraseña.
    en: Suddenly Luis remembered the password.
    bg: Изведнъж Луис си спомни паролата.
    de: Plötzlich erinnerte sich Luis an das Passwort.
    fr: Soudain, Luis s’est souvenu du mot de passe.
    it: All’improvviso Luis si è ricordato la password.
    pt: De repente, Luis lembrou a senha.
    ru: Вдруг Луис вспомнил пароль.
  - form: imperfect ellos
    es: Aquellas montañas me _recordaban_ a mi tierra.
    en: Those mountains reminded me of home.
    bg: Онези планини ми напомняха за родния край.
    de: Jene Berge erinnerten mich an meine Heimat.
    fr: Ces montagnes me rappelaient mon pays.
    it: Quelle montagne mi ricordavano la mia terra.
    pt: Aquelas montanhas me lembravam a minha terra.
    ru: Те горы напоминали мне родные края.
  - form: future vosotros
    es: _Recordaréis_ este viaje toda la vida.
    en: You’ll all remember this trip for the rest of your lives.
    bg: Ще помните това пътуване цял живот.
    de: Ihr werdet euch euer Leben lang an diese Reise erinnern.
    fr: Vous vous souviendrez de ce voyage toute votre vie.
    it: Ricorderete questo viaggio per tutta la vita.
    pt: Vocês vão se lembrar desta viagem a vida toda.
    ru: Вы будете помнить эту поездку всю жизнь.
  - form: presentProgressive nosotros
    es: _Estamos recordando_ nuestros años de universidad.
    en: We’re reminiscing about our university years.
    bg: Припомняме си студентските години.
    de: Wir erinnern uns gerade an unsere Studienzeit.
    fr: Nous sommes en train d’évoquer nos années de fac.
    it: Stiamo ricordando i nostri anni di università.
    pt: Estamos relembrando nossos anos de faculdade.
    ru: Мы вспоминаем наши студенческие годы.
  - form: presentSubjunctive tu
    es: Me sorprende que aún _recuerdes_ mi nombre.
    en: I’m surprised you still remember my name.
    bg: Учудвам се, че още помниш името ми.
    de: Es überrascht mich, dass du dich noch an meinen Namen erinnerst.
    fr: Ça m’étonne que tu te souviennes encore de mon nom.
    it: Mi sorprende che tu ricordi ancora il mio nome.
    pt: Fico surpreso que você ainda lembre o meu nome.
    ru: Удивительно, что ты до сих пор помнишь моё имя.
phrases:
  - es: si mal no recuerdo
    en: if I remember rightly
    bg: ако не ме лъже паметта
    de: wenn ich mich recht erinnere
    fr: si je me souviens bien
    it: se non ricordo male
    pt: se bem me lembro
    ru: если мне не изменяет память
  - es: recordar viejos tiempos
    en: to remember the old days
    bg: спомням си старите времена
    de: an alte Zeiten zurückdenken
    fr: se rappeler le bon vieux temps
    it: ricordare i vecchi tempi
    pt: relembrar os velhos tempos
    ru: вспоминать былые времена
