infinitive: obedecer
rank: 589
publishedAt: 2027-05-17
image: [saluting-face, dog]
english: [obey, obeys, obeyed, obeyed, obeying]
meanings:
  en: [to obey]
  bg: [подчинявам се, слушам (някого)]
  de: [gehorchen, befolgen]
  fr: [obéir]
  it: [obbedire]
  pt: [obedecer]
  ru: [слушаться, подчиняться]
synonyms: [acatar, cumplir]
antonyms: [desobedecer]
examples:
  - form: present el
    es: Este caballo solo _obedece_ a su dueña.
    en: This horse only obeys its owner.
    bg: Този кон се подчинява само на стопанката си.
    de: Dieses Pferd gehorcht nur seiner Besitzerin.
    fr: Ce cheval n’obéit qu’à sa propriétaire.
    it: Questo cavallo obbedisce solo alla sua padrona.
    pt: Este cavalo só obedece à dona.
    ru: Этот конь слушается только свою хозяйку.
  - form: preterite ellos
    es: Los marineros _obedecieron_ las órdenes del capitán.
    en: The sailors obeyed the captain’s orders.
    bg: Моряците се подчиниха на заповедите на капитана.
    de: Die Matrosen befolgten die Befehle des Kapitäns.
    fr: Les marins ont obéi aux ordres du capitaine.
    it: I marinai hanno obbedito agli ordini del capitano.
    pt: Os marinheiros obedeceram às ordens do capitão.
    ru: Матросы подчинились приказам капитана.
  - form: presentSubjunctive vosotros
    es: Quiero que _obedezcáis_ a los monitores del campamento.
    en: I want you all to obey the camp leaders.
    bg: Искам да слушате ръководителите в лагера.
    de: Ich möchte, dass ihr den Betreuern im Ferienlager gehorcht.
    fr: Je veux que vous obéissiez aux moniteurs de la colonie.
    it: Voglio che obbediate agli animatori del campo estivo.
    pt: Quero que vocês obedeçam aos monitores do acampamento.
    ru: Я хочу, чтобы вы слушались вожатых в лагере.
phrases:
  - es: obedecer sin rechistar
    en: to obey without a murmur
    bg: подчинявам се безропотно
    de: ohne Widerrede gehorchen
    fr: obéir sans broncher
    it: obbedire senza fiatare
    pt: obedecer sem dar um pio
    ru: беспрекословно подчиняться
