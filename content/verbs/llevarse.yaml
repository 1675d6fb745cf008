infinitive: llevarse
rank: 264
publishedAt: 2026-12-14
image: [person-walking mirrored, takeout-box]
english: [take away, takes away, took away, taken away, taking away]
meanings:
  en: [to take away, to get on (with someone)]
  bg: [вземам със себе си, отнасям, разбирам се (с някого)]
  de: [mitnehmen, sich verstehen (mit jemandem)]
  fr: [emporter, s’entendre (avec quelqu’un)]
  it: [portare via, andare d’accordo]
  pt: [levar embora, dar-se (bem ou mal)]
  ru: [уносить, забирать, ладить]
antonyms: [traer, dejar]
examples:
  - form: present yo
    es: _Me llevo_ muy bien con mi suegra.
    en: I get on very well with my mother-in-law.
    bg: Разбирам се много добре със свекърва си.
    de: Ich verstehe mich sehr gut mit meiner Schwiegermutter.
    fr: Je m’entends très bien avec ma belle-mère.
    it: Vado molto d’accordo con mia suocera.
    pt: Eu me dou muito bem com a minha sogra.
    ru: Я очень хорошо лажу со свекровью.
  - form: preterite el
    es: La grúa _se llevó_ nuestro coche.
    en: The tow truck took our car away.
    bg: Паякът ни вдигна колата.
    de: Der Abschleppwagen hat unser Auto mitgenommen.
    fr: La fourrière a enlevé notre voiture.
    it: Il carro attrezzi ha portato via la nostra macchina.
    pt: O guincho levou o nosso carro.
    ru: Эвакуатор увёз нашу машину.
  - form: imperative tu
    es: _Llévate_ una chaqueta, que luego refresca.
    en: Take a jacket with you, it gets chilly later.
    bg: Вземи си яке, че после захладнява.
    de: Nimm eine Jacke mit, später wird es frisch.
    fr: Emporte une veste, ça se rafraîchit plus tard.
    it: Portati una giacca, che poi rinfresca.
    pt: Leve um casaco, que mais tarde esfria.
    ru: Возьми с собой куртку, потом похолодает.
phrases:
  - es: llevarse un susto
    en: to get a fright
    bg: изплашвам се
    de: einen Schreck bekommen
    fr: avoir une frayeur
    it: prendersi uno spavento
    pt: levar um susto
    ru: испугаться
  - es: llevarse como el perro y el gato
    en: to fight like cat and dog
    bg: живеем като куче и котка
    de: wie Hund und Katze sein
    fr: s’entendre comme chien et chat
    it: essere come cane e gatto
    pt: viver como cão e gato
    ru: жить как кошка с собакой
