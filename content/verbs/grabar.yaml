infinitive: grabar
rank: 433
publishedAt: 2027-02-08
image: [video-camera, red-circle]
english: [record, records, recorded, recorded, recording]
meanings:
  en: [to record, to engrave]
  bg: [записвам, гравирам]
  de: [aufnehmen (Ton oder Bild), gravieren]
  fr: [enregistrer, graver]
  it: [registrare, incidere]
  pt: [gravar]
  ru: [записывать (звук или видео), гравировать]
reflexive: grabarse
synonyms: [filmar, registrar]
antonyms: [borrar]
examples:
  - form: present el
    es: Mi vecina _graba_ vídeos de cocina.
    en: My neighbour records cookery videos.
    bg: Съседката ми записва кулинарни клипове.
    de: Meine Nachbarin nimmt Kochvideos auf.
    fr: Ma voisine enregistre des vidéos de cuisine.
    it: La mia vicina registra video di cucina.
    pt: Minha vizinha grava vídeos de culinária.
    ru: Моя соседка снимает кулинарные видео.
  - form: preterite ellos
    es: _Grabaron_ su primer disco en un sótano.
    en: They recorded their first album in a basement.
    bg: Записаха първия си албум в едно мазе.
    de: Sie nahmen ihr erstes Album in einem Keller auf.
    fr: Ils ont enregistré leur premier album dans une cave.
    it: Hanno registrato il loro primo disco in una cantina.
    pt: Eles gravaram o primeiro disco em um porão.
    ru: Они записали свой первый альбом в подвале.
  - form: presentProgressive tu
    es: Espera, ¿ya me _estás grabando_?
    en: Wait, are you recording me already?
    bg: Чакай, вече ли ме записваш?
    de: Warte, nimmst du mich schon auf?
    fr: Attends, tu es déjà en train de me filmer ?
    it: Aspetta, mi stai già registrando?
    pt: Espere, você já está me gravando?
    ru: Подожди, ты меня уже снимаешь?
phrases:
  - es: grabar en directo
    en: to record live
    bg: записвам на живо
    de: live aufnehmen
    fr: enregistrer en public
    it: registrare dal vivo
    pt: gravar ao vivo
    ru: записывать вживую
