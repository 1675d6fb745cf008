infinitive: crear
rank: 95
publishedAt: 2026-12-14
image: [artist-palette, sparkles]
english: [create, creates, created, created, creating]
meanings:
  en: [to create, to set up]
  bg: [създавам, творя]
  de: [schaffen, erstellen, gründen]
  fr: [créer]
  it: [creare]
  pt: [criar]
  ru: [создавать, творить]
synonyms: [inventar, fundar]
antonyms: [destruir]
examples:
  - form: present ellos
    es: Las velas _crean_ un ambiente muy acogedor.
    en: Candles create a very cosy atmosphere.
    bg: Свещите създават много уютна атмосфера.
    de: Kerzen schaffen eine sehr gemütliche Atmosphäre.
    fr: Les bougies créent une ambiance très chaleureuse.
    it: Le candele creano un’atmosfera molto accogliente.
    pt: As velas criam um ambiente muito aconchegante.
    ru: Свечи создают очень уютную атмосферу.
  - form: preterite nosotros
    es: _Creamos_ esta asociación hace diez años.
    en: We set up this association ten years ago.
    bg: Създадохме това сдружение преди десет години.
    de: Wir haben diesen Verein vor zehn Jahren gegründet.
    fr: Nous avons créé cette association il y a dix ans.
    it: Abbiamo creato questa associazione dieci anni fa.
    pt: Criamos esta associação há dez anos.
    ru: Мы создали эту ассоциацию десять лет назад.
  - form: imperfect el
    es: El escultor _creaba_ sus obras con chatarra.
    en: The sculptor created his works out of scrap metal.
    bg: Скулпторът създаваше творбите си от старо желязо.
    de: Der Bildhauer schuf seine Werke aus Schrott.
    fr: Le sculpteur créait ses œuvres avec de la ferraille.
    it: Lo scultore creava le sue opere con i rottami.
    pt: O escultor criava suas obras com sucata.
    ru: Скульптор создавал свои работы из металлолома.
  - form: future el
    es: La nueva fábrica _creará_ doscientos empleos.
    en: The new factory will create two hundred jobs.
    bg: Новата фабрика ще създаде двеста работни места.
    de: Die neue Fabrik wird zweihundert Arbeitsplätze schaffen.
    fr: La nouvelle usine créera deux cents emplois.
    it: La nuova fabbrica creerà duecento posti di lavoro.
    pt: A nova fábrica criará duzentos empregos.
    ru: Новый завод создаст двести рабочих мест.
  - form: presentProgressive yo
    es: _Estoy creando_ un videojuego con dos amigos.
    en: I’m creating a video game with two friends.
    bg: Създавам видеоигра с двама приятели.
    de: Ich entwickle gerade mit zwei Freunden ein Videospiel.
    fr: Je suis en train de créer un jeu vidéo avec deux amis.
    it: Sto creando un videogioco con due amici.
    pt: Estou criando um videogame com dois amigos.
    ru: Я создаю видеоигру с двумя друзьями.
  - form: presentSubjunctive tu
    es: Te recomiendo que _crees_ una contraseña más segura.
    en: I recommend that you create a stronger password.
    bg: Препоръчвам ти да създадеш по-сигурна парола.
    de: Ich empfehle dir, ein sichereres Passwort zu erstellen.
    fr: Je te conseille de créer un mot de passe plus sûr.
    it: Ti consiglio di creare una password più sicura.
    pt: Recomendo que você crie uma senha mais segura.
    ru: Советую тебе создать более надёжный пароль.
phrases:
  - es: crear una cuenta
    en: to create an account
    bg: създавам профил
    de: ein Konto erstellen
    fr: créer un compte
    it: creare un account
    pt: criar uma conta
    ru: создать учётную запись
  - es: crear adicción
    en: to be addictive
    bg: водя до пристрастяване
    de: süchtig machen
    fr: créer une dépendance
    it: creare dipendenza
    pt: causar dependência
    ru: вызывать зависимость
