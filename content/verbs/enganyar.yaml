infinitive: engañar
rank: 467
publishedAt: 2027-03-01
image: [lying-face, fox]
english: [deceive, deceives, deceived, deceived, deceiving]
meanings:
  en: [to deceive, to trick, to cheat on]
  bg: [мамя, заблуждавам, изневерявам]
  de: [täuschen, betrügen]
  fr: [tromper]
  it: [ingannare, tradire]
  pt: [enganar, trair]
  ru: [обманывать, изменять (кому-то)]
reflexive: engañarse
synonyms: [mentir, estafar, timar]
examples:
  - form: present tu
    es: A mí no me _engañas_ con esa sonrisa.
    en: You don’t fool me with that smile.
    bg: Мен не можеш да ме излъжеш с тази усмивка.
    de: Mich täuschst du mit diesem Lächeln nicht.
    fr: Tu ne me trompes pas avec ce sourire.
    it: Non mi inganni con quel sorriso.
    pt: Você não me engana com esse sorriso.
    ru: Меня ты этой улыбкой не обманешь.
  - form: preterite el
    es: El vendedor nos _engañó_ con el kilometraje del coche.
    en: The salesman deceived us about the car’s mileage.
    bg: Продавачът ни излъга за пробега на колата.
    de: Der Verkäufer hat uns beim Kilometerstand des Autos betrogen.
    fr: Le vendeur nous a trompés sur le kilométrage de la voiture.
    it: Il venditore ci ha ingannati sul chilometraggio dell’auto.
    pt: O vendedor nos enganou sobre a quilometragem do carro.
    ru: Продавец обманул нас с пробегом машины.
  - form: conditional yo
    es: Yo jamás _engañaría_ a mi pareja.
    en: I would never cheat on my partner.
    bg: Никога не бих изневерил на половинката си.
    de: Ich würde meinen Partner niemals betrügen.
    fr: Je ne tromperais jamais mon partenaire.
    it: Non tradirei mai il mio partner.
    pt: Eu jamais trairia meu parceiro.
    ru: Я бы никогда не изменил любимому человеку.
phrases:
  - es: las apariencias engañan
    en: appearances can be deceptive
    bg: външността лъже
    de: der Schein trügt
    fr: les apparences sont trompeuses
    it: l’apparenza inganna
    pt: as aparências enganam
    ru: внешность обманчива
