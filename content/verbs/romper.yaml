infinitive: romper
rank: 190
publishedAt: 2026-12-14
image: [broken-chain, collision]
english: [break, breaks, broke, broken, breaking]
meanings:
  en: [to break, to tear, to break up (with someone)]
  bg: [чупя, късам]
  de: [zerbrechen, zerreißen, Schluss machen]
  fr: [casser, déchirer, rompre]
  it: [rompere, strappare]
  pt: [quebrar, rasgar, romper]
  ru: [ломать, разбивать, рвать]
reflexive: romperse
synonyms: [quebrar, partir]
antonyms: [arreglar, reparar]
examples:
  - form: present tu
    es: Cada vez que friegas, _rompes_ un vaso.
    en: Every time you wash up, you break a glass.
    bg: Всеки път, когато миеш чиниите, чупиш по една чаша.
    de: Jedes Mal, wenn du abwäschst, zerbrichst du ein Glas.
    fr: Chaque fois que tu fais la vaisselle, tu casses un verre.
    it: Ogni volta che lavi i piatti, rompi un bicchiere.
    pt: Toda vez que lava a louça, você quebra um copo.
    ru: Каждый раз, когда моешь посуду, ты разбиваешь стакан.
  - form: preterite el
    es: Nuria _rompió_ con su novio en verano.
    en: Nuria broke up with her boyfriend in the summer.
    bg: Нурия скъса с приятеля си през лятото.
    de: Nuria hat im Sommer mit ihrem Freund Schluss gemacht.
    fr: Nuria a rompu avec son copain pendant l’été.
    it: Nuria ha rotto con il suo ragazzo in estate.
    pt: Nuria terminou com o namorado no verão.
    ru: Летом Нурия рассталась со своим парнем.
  - form: presentPerfect ellos
    es: Unos chavales _han roto_ el cristal con un balón.
    en: Some kids have broken the window with a ball.
    bg: Някакви хлапета са счупили стъклото с топка.
    de: Ein paar Jungs haben die Scheibe mit einem Ball zerschossen.
    fr: Des gamins ont cassé la vitre avec un ballon.
    it: Dei ragazzi hanno rotto il vetro con una pallonata.
    pt: Uns garotos quebraram o vidro com uma bolada.
    ru: Какие-то ребята разбили стекло мячом.
phrases:
  - es: romper el hielo
    en: to break the ice
    bg: разчупвам леда
    de: das Eis brechen
    fr: briser la glace
    it: rompere il ghiaccio
    pt: quebrar o gelo
    ru: растопить лёд
  - es: romper a llorar
    en: to burst into tears
    bg: избухвам в плач
    de: in Tränen ausbrechen
    fr: fondre en larmes
    it: scoppiare a piangere
    pt: cair no choro
    ru: расплакаться
