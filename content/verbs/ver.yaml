infinitive: ver
rank: 10
publishedAt: 2026-12-14
image: [eyes mirrored, rainbow]
english: [see, sees, saw, seen, seeing]
meanings:
  en: [to see, to watch]
  bg: [виждам, гледам]
  de: [sehen, ansehen]
  fr: [voir, regarder]
  it: [vedere, guardare]
  pt: [ver, assistir a]
  ru: [видеть, смотреть]
reflexive: verse
synonyms: [mirar, observar]
examples:
  - form: present yo
    es: Sin gafas no _veo_ nada de lejos.
    en: Without glasses I can’t see anything in the distance.
    bg: Без очила не виждам нищо надалеч.
    de: Ohne Brille sehe ich in der Ferne nichts.
    fr: Sans lunettes, je ne vois rien de loin.
    it: Senza occhiali non vedo niente da lontano.
    pt: Sem óculos, não vejo nada de longe.
    ru: Без очков я ничего не вижу вдали.
  - form: preterite tu
    es: ¿_Viste_ el partido de anoche?
    en: Did you see last night’s match?
    bg: Гледа ли снощния мач?
    de: Hast du das Spiel gestern Abend gesehen?
    fr: Tu as vu le match d’hier soir ?
    it: Hai visto la partita di ieri sera?
    pt: Você viu o jogo de ontem à noite?
    ru: Ты смотрел вчерашний матч?
  - form: imperfect nosotros
    es: De pequeños _veíamos_ dibujos animados los sábados.
    en: As children we used to watch cartoons on Saturdays.
    bg: Като малки гледахме анимационни филми в събота.
    de: Als Kinder sahen wir samstags Zeichentrickfilme.
    fr: Petits, nous regardions des dessins animés le samedi.
    it: Da piccoli guardavamo i cartoni animati il sabato.
    pt: Quando crianças, víamos desenhos animados aos sábados.
    ru: В детстве по субботам мы смотрели мультфильмы.
  - form: future vosotros
    es: Desde la torre _veréis_ toda la ciudad.
    en: From the tower you will all see the whole city.
    bg: От кулата ще видите целия град.
    de: Vom Turm aus werdet ihr die ganze Stadt sehen.
    fr: Depuis la tour, vous verrez toute la ville.
    it: Dalla torre vedrete tutta la città.
    pt: Da torre vocês vão ver a cidade inteira.
    ru: С башни вы увидите весь город.
  - form: presentProgressive ellos
    es: Mis padres _están viendo_ las noticias.
    en: My parents are watching the news.
    bg: Родителите ми гледат новините.
    de: Meine Eltern sehen gerade die Nachrichten.
    fr: Mes parents sont en train de regarder les informations.
    it: I miei genitori stanno guardando il telegiornale.
    pt: Meus pais estão vendo o noticiário.
    ru: Мои родители сейчас смотрят новости.
  - form: presentSubjunctive el
    es: Esconde el regalo antes de que lo _vea_ Lucía.
    en: Hide the present before Lucía sees it.
    bg: Скрий подаръка, преди Лусия да го види.
    de: Versteck das Geschenk, bevor Lucía es sieht.
    fr: Cache le cadeau avant que Lucía ne le voie.
    it: Nascondi il regalo prima che lo veda Lucía.
    pt: Esconda o presente antes que a Lucía o veja.
    ru: Спрячь подарок, пока его не увидела Лусия.
phrases:
  - es: a ver
    en: let’s see
    bg: да видим
    de: mal sehen
    fr: voyons
    it: vediamo
    pt: vamos ver
    ru: посмотрим
  - es: tener que ver con
    en: to have to do with
    bg: имам общо с
    de: zu tun haben mit
    fr: avoir un rapport avec
    it: avere a che fare con
    pt: ter a ver com
    ru: иметь отношение к
