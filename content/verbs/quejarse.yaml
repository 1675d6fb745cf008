infinitive: quejarse
rank: 193
publishedAt: 2026-12-14
image: [unamused-face, right-anger-bubble]
english: [complain, complains, complained, complained, complaining]
meanings:
  en: [to complain]
  bg: [оплаквам се]
  de: [sich beschweren, klagen]
  fr: [se plaindre]
  it: [lamentarsi]
  pt: [queixar-se, reclamar]
  ru: [жаловаться]
synonyms: [protestar, lamentarse]
antonyms: [conformarse]
examples:
  - form: present tu
    es: En verano siempre _te quejas_ del calor.
    en: In summer you always complain about the heat.
    bg: През лятото все се оплакваш от жегата.
    de: Im Sommer beschwerst du dich immer über die Hitze.
    fr: En été, tu te plains toujours de la chaleur.
    it: D’estate ti lamenti sempre del caldo.
    pt: No verão, você sempre reclama do calor.
    ru: Летом ты вечно жалуешься на жару.
  - form: preterite ellos
    es: Los de abajo _se quejaron_ de la música.
    en: The people downstairs complained about the music.
    bg: Съседите отдолу се оплакаха от музиката.
    de: Die Leute von unten haben sich über die Musik beschwert.
    fr: Les voisins du dessous se sont plaints de la musique.
    it: Quelli di sotto si sono lamentati della musica.
    pt: Os vizinhos de baixo reclamaram da música.
    ru: Соседи снизу пожаловались на музыку.
  - form: negativeImperative vosotros
    es: _No os quejéis_ tanto, que ya llegamos.
    en: Don’t complain so much, you lot, we’re nearly there.
    bg: Не се оплаквайте толкова, почти стигнахме.
    de: Jammert nicht so viel, wir sind gleich da.
    fr: Ne vous plaignez pas tant, on arrive.
    it: Non lamentatevi tanto, siamo quasi arrivati.
    pt: Não reclamem tanto, que já estamos chegando.
    ru: Не жалуйтесь так, мы уже почти на месте.
phrases:
  - es: no me puedo quejar
    en: I can’t complain
    bg: не мога да се оплача
    de: ich kann nicht klagen
    fr: je n’ai pas à me plaindre
    it: non mi posso lamentare
    pt: não posso reclamar
    ru: грех жаловаться
