infinitive: escuchar
rank: 77
publishedAt: 2026-12-14
image: [headphone, musical-notes]
english: [listen, listens, listened, listened, listening]
meanings:
  en: [to listen, to hear]
  bg: [слушам, чувам]
  de: [zuhören, hören]
  fr: [écouter, entendre]
  it: [ascoltare, sentire]
  pt: [escutar, ouvir]
  ru: [слушать, слышать]
synonyms: [oír]
examples:
  - form: present yo
    es: _Escucho_ las noticias mientras preparo el café.
    en: I listen to the news while I make the coffee.
    bg: Слушам новините, докато правя кафето.
    de: Ich höre die Nachrichten, während ich Kaffee koche.
    fr: J’écoute les infos en préparant le café.
    it: Ascolto il notiziario mentre preparo il caffè.
    pt: Escuto as notícias enquanto faço o café.
    ru: Я слушаю новости, пока варю кофе.
  - form: preterite ellos
    es: Los niños _escucharon_ el cuento sin moverse.
    en: The children listened to the story without moving.
    bg: Децата изслушаха приказката, без да помръднат.
    de: Die Kinder hörten dem Märchen zu, ohne sich zu rühren.
    fr: Les enfants ont écouté l’histoire sans bouger.
    it: I bambini hanno ascoltato la favola senza muoversi.
    pt: As crianças escutaram a história sem se mexer.
    ru: Дети выслушали сказку, не шелохнувшись.
  - form: imperfect nosotros
    es: En el coche siempre _escuchábamos_ la misma cinta.
    en: In the car we always listened to the same tape.
    bg: В колата винаги слушахме една и съща касета.
    de: Im Auto hörten wir immer dieselbe Kassette.
    fr: En voiture, nous écoutions toujours la même cassette.
    it: In macchina ascoltavamo sempre la stessa cassetta.
    pt: No carro, sempre escutávamos a mesma fita.
    ru: В машине мы всегда слушали одну и ту же кассету.
  - form: future vosotros
    es: Ahora _escucharéis_ un diálogo entre dos vecinos.
    en: You will now hear a dialogue between two neighbours.
    bg: Сега ще чуете диалог между двама съседи.
    de: Jetzt werdet ihr einen Dialog zwischen zwei Nachbarn hören.
    fr: Vous allez maintenant écouter un dialogue entre deux voisins.
    it: Ora ascolterete un dialogo tra due vicini.
    pt: Agora vocês vão ouvir um diálogo entre dois vizinhos.
    ru: Сейчас вы услышите диалог двух соседей.
  - form: presentProgressive tu
    es: ¿Me _estás escuchando_ o miras el móvil?
    en: Are you listening to me or looking at your phone?
    bg: Слушаш ли ме, или си гледаш телефона?
    de: Hörst du mir zu oder schaust du aufs Handy?
    fr: Tu m’écoutes ou tu regardes ton portable ?
    it: Mi stai ascoltando o guardi il telefono?
    pt: Você está me escutando ou olhando o celular?
    ru: Ты меня слушаешь или в телефон смотришь?
  - form: presentSubjunctive el
    es: Solo necesito a alguien que me _escuche_.
    en: I just need someone to listen to me.
    bg: Просто имам нужда от някой, който да ме изслуша.
    de: Ich brauche nur jemanden, der mir zuhört.
    fr: J’ai juste besoin de quelqu’un qui m’écoute.
    it: Ho solo bisogno di qualcuno che mi ascolti.
    pt: Só preciso de alguém que me escute.
    ru: Мне просто нужен человек, который меня выслушает.
phrases:
  - es: escuchar con atención
    en: to listen carefully
    bg: слушам внимателно
    de: aufmerksam zuhören
    fr: écouter attentivement
    it: ascoltare con attenzione
    pt: escutar com atenção
    ru: внимательно слушать
  - es: escuchar a escondidas
    en: to eavesdrop
    bg: подслушвам
    de: heimlich lauschen
    fr: écouter en cachette
    it: origliare
    pt: escutar às escondidas
    ru: подслушивать
