infinitive: cuidar
rank: 236
publishedAt: 2026-12-14
image: [person-feeding-baby, pink-heart]
english: [look after, looks after, looked after, looked after, looking after]
meanings:
  en: [to look after, to take care of]
  bg: [грижа се, пазя]
  de: [sich kümmern, pflegen, aufpassen]
  fr: [s’occuper de, prendre soin de]
  it: [prendersi cura, badare]
  pt: [cuidar]
  ru: [заботиться, ухаживать, присматривать]
reflexive: cuidarse
synonyms: [atender, proteger]
antonyms: [descuidar]
examples:
  - form: present el
    es: ¿Quién _cuida_ de tu perro cuando viajas?
    en: Who looks after your dog when you travel?
    bg: Кой се грижи за кучето ти, когато пътуваш?
    de: Wer kümmert sich um deinen Hund, wenn du verreist?
    fr: Qui s’occupe de ton chien quand tu voyages ?
    it: Chi bada al tuo cane quando viaggi?
    pt: Quem cuida do seu cachorro quando você viaja?
    ru: Кто присматривает за твоей собакой, когда ты уезжаешь?
  - form: preterite ellos
    es: Las enfermeras me _cuidaron_ con mucho cariño.
    en: The nurses looked after me very kindly.
    bg: Медицинските сестри се грижиха за мен с много обич.
    de: Die Krankenschwestern haben mich sehr liebevoll gepflegt.
    fr: Les infirmières ont pris soin de moi avec beaucoup de gentillesse.
    it: Le infermiere si sono prese cura di me con molto affetto.
    pt: As enfermeiras cuidaram de mim com muito carinho.
    ru: Медсёстры ухаживали за мной с большой теплотой.
  - form: nearFuture yo
    es: Este sábado _voy a cuidar_ a mis sobrinos.
    en: I’m going to look after my nephews this Saturday.
    bg: Тази събота ще гледам племенниците си.
    de: Diesen Samstag werde ich auf meine Neffen aufpassen.
    fr: Ce samedi, je vais garder mes neveux.
    it: Questo sabato baderò ai miei nipoti.
    pt: Neste sábado vou cuidar dos meus sobrinhos.
    ru: В эту субботу я буду сидеть с племянниками.
phrases:
  - es: ¡cuídate!
    en: take care!
    bg: пази се!
    de: pass auf dich auf!
    fr: prends soin de toi !
    it: abbi cura di te!
    pt: cuide-se!
    ru: береги себя!
