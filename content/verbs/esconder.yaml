infinitive: esconder
rank: 354
publishedAt: 2027-01-04
image: [shushing-face, wrapped-gift]
english: [hide, hides, hid, hidden, hiding]
meanings:
  en: [to hide]
  bg: [крия, скривам]
  de: [verstecken, verbergen]
  fr: [cacher]
  it: [nascondere]
  pt: [esconder]
  ru: [прятать, скрывать]
reflexive: esconderse
synonyms: [ocultar]
antonyms: [mostrar, enseñar]
examples:
  - form: present tu
    es: ¿Qué _escondes_ detrás de la espalda?
    en: What are you hiding behind your back?
    bg: Какво криеш зад гърба си?
    de: Was versteckst du hinter dem Rücken?
    fr: Qu’est-ce que tu caches derrière ton dos ?
    it: Che cosa nascondi dietro la schiena?
    pt: O que você está escondendo atrás das costas?
    ru: Что ты прячешь за спиной?
  - form: preterite nosotros
    es: Anoche _escondimos_ los regalos encima del armario.
    en: Last night we hid the presents on top of the wardrobe.
    bg: Снощи скрихме подаръците върху гардероба.
    de: Gestern Abend haben wir die Geschenke auf dem Schrank versteckt.
    fr: Hier soir, nous avons caché les cadeaux sur l’armoire.
    it: Ieri sera abbiamo nascosto i regali sopra l’armadio.
    pt: Ontem à noite, escondemos os presentes em cima do armário.
    ru: Вчера вечером мы спрятали подарки на шкафу.
  - form: pluperfect el
    es: El perro _había escondido_ mi zapatilla bajo la cama.
    en: The dog had hidden my slipper under the bed.
    bg: Кучето беше скрило чехъла ми под леглото.
    de: Der Hund hatte meinen Hausschuh unter dem Bett versteckt.
    fr: Le chien avait caché ma pantoufle sous le lit.
    it: Il cane aveva nascosto la mia pantofola sotto il letto.
    pt: O cachorro tinha escondido meu chinelo debaixo da cama.
    ru: Собака спрятала мой тапок под кроватью.
phrases:
  - es: esconder la cabeza bajo el ala
    en: to bury one’s head in the sand
    bg: заравям си главата в пясъка
    de: den Kopf in den Sand stecken
    fr: faire l’autruche
    it: nascondere la testa sotto la sabbia
    pt: enfiar a cabeça na areia
    ru: прятать голову в песок
