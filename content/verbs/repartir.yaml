infinitive: repartir
rank: 546
publishedAt: 2026-12-14
image: [motor-scooter, package]
english: [hand out, hands out, handed out, handed out, handing out]
meanings:
  en: [to hand out, to share out, to deliver]
  bg: [раздавам, разпределям, разнасям]
  de: [verteilen, austeilen, ausliefern]
  fr: [distribuer, répartir, livrer]
  it: [distribuire, spartire, consegnare]
  pt: [distribuir, repartir, entregar]
  ru: [раздавать, распределять, доставлять]
reflexive: repartirse
synonyms: [distribuir, dividir]
antonyms: [recoger]
examples:
  - form: present tu
    es: Yo barajo y tú _repartes_ las cartas.
    en: I’ll shuffle and you deal the cards.
    bg: Аз разбърквам, а ти раздаваш картите.
    de: Ich mische und du teilst die Karten aus.
    fr: Je mélange et toi, tu distribues les cartes.
    it: Io mescolo e tu distribuisci le carte.
    pt: Eu embaralho e você distribui as cartas.
    ru: Я тасую, а ты сдаёшь карты.
  - form: preterite ellos
    es: Los Reyes Magos _repartieron_ caramelos entre los niños.
    en: The Three Kings handed out sweets to the children.
    bg: Тримата влъхви раздадоха бонбони на децата.
    de: Die Heiligen Drei Könige verteilten Bonbons an die Kinder.
    fr: Les Rois mages ont distribué des bonbons aux enfants.
    it: I Re Magi hanno distribuito caramelle ai bambini.
    pt: Os Reis Magos distribuíram balas para as crianças.
    ru: Волхвы раздали детям конфеты.
  - form: imperfect yo
    es: De estudiante _repartía_ paquetes en moto.
    en: As a student I used to deliver parcels by motorbike.
    bg: Като студент разнасях пратки с мотор.
    de: Als Student lieferte ich mit dem Motorrad Pakete aus.
    fr: Étudiant, je livrais des colis à moto.
    it: Da studente consegnavo pacchi in moto.
    pt: Quando era estudante, eu entregava encomendas de moto.
    ru: Студентом я развозил посылки на мотоцикле.
phrases:
  - es: repartir a partes iguales
    en: to share out equally
    bg: разпределям поравно
    de: zu gleichen Teilen aufteilen
    fr: répartir à parts égales
    it: dividere in parti uguali
    pt: repartir em partes iguais
    ru: делить поровну
