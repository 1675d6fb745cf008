infinitive: divertirse
rank: 489
publishedAt: 2027-03-15
image: [partying-face, roller-coaster]
english: [have fun, has fun, had fun, had fun, having fun]
meanings:
  en: [to have fun, to enjoy oneself]
  bg: [забавлявам се]
  de: [sich amüsieren, Spaß haben]
  fr: [s’amuser]
  it: [divertirsi]
  pt: [divertir-se]
  ru: [веселиться, развлекаться]
synonyms: [disfrutar, entretenerse]
antonyms: [aburrirse]
examples:
  - form: present yo
    es: Contigo _me divierto_ hasta haciendo la compra.
    en: With you I have fun even doing the shopping.
    bg: С теб се забавлявам дори когато пазаруваме.
    de: Mit dir habe ich sogar beim Einkaufen Spaß.
    fr: Avec toi, je m’amuse même en faisant les courses.
    it: Con te mi diverto perfino a fare la spesa.
    pt: Com você eu me divirto até fazendo compras no mercado.
    ru: С тобой мне весело даже ходить за продуктами.
  - form: preterite ellos
    es: Los pequeños _se divirtieron_ mucho en el circo.
    en: The little ones had a lot of fun at the circus.
    bg: Малчуганите много се забавляваха в цирка.
    de: Die Kleinen hatten im Zirkus viel Spaß.
    fr: Les petits se sont beaucoup amusés au cirque.
    it: I piccoli si sono divertiti molto al circo.
    pt: Os pequenos se divertiram muito no circo.
    ru: Малыши здорово повеселились в цирке.
  - form: presentSubjunctive vosotros
    es: ¡Que _os divirtáis_ en la feria!
    en: Have fun at the fair, all of you!
    bg: Забавлявайте се на панаира!
    de: Amüsiert euch gut auf dem Jahrmarkt!
    fr: Amusez-vous bien à la fête foraine !
    it: Divertitevi alla fiera!
    pt: Divirtam-se na festa!
    ru: Повеселитесь на ярмарке!
phrases:
  - es: divertirse a lo grande
    en: to have a whale of a time
    bg: забавлявам се страхотно
    de: sich prächtig amüsieren
    fr: s’amuser comme un fou
    it: divertirsi un mondo
    pt: divertir-se à beça
    ru: веселиться от души
