infinitive: agarrar
rank: 488
publishedAt: 2026-12-14
image: [right-facing-fist, handbag]
english: [grab, grabs, grabbed, grabbed, grabbing]
meanings:
  en: [to grab, to hold on to]
  bg: [хващам, сграбчвам]
  de: [packen, festhalten]
  fr: [saisir, attraper]
  it: [afferrare]
  pt: [agarrar, segurar]
  ru: [хватать, крепко держать]
reflexive: agarrarse
synonyms: [coger, sujetar]
antonyms: [soltar]
examples:
  - form: present el
    es: El bebé ya _agarra_ el biberón él solo.
    en: The baby can already hold the bottle by himself.
    bg: Бебето вече държи шишето самичко.
    de: Das Baby hält das Fläschchen schon allein.
    fr: Le bébé tient déjà son biberon tout seul.
    it: Il bimbo afferra già il biberon da solo.
    pt: O bebê já segura a mamadeira sozinho.
    ru: Малыш уже сам держит бутылочку.
  - form: preterite yo
    es: La _agarré_ del brazo para que no se cayera.
    en: I grabbed her by the arm so she wouldn’t fall.
    bg: Хванах я за ръката, за да не падне.
    de: Ich packte sie am Arm, damit sie nicht hinfiel.
    fr: Je l’ai attrapée par le bras pour qu’elle ne tombe pas.
    it: L’ho afferrata per il braccio perché non cadesse.
    pt: Eu a agarrei pelo braço para que não caísse.
    ru: Я схватил её за руку, чтобы она не упала.
  - form: imperative tu
    es: _Agarra_ el volante con las dos manos.
    en: Hold the steering wheel with both hands.
    bg: Хвани волана с две ръце.
    de: Halte das Lenkrad mit beiden Händen fest.
    fr: Tiens le volant à deux mains.
    it: Afferra il volante con tutte e due le mani.
    pt: Segure o volante com as duas mãos.
    ru: Держи руль обеими руками.
phrases:
  - es: agarrarse a un clavo ardiendo
    en: to clutch at straws
    bg: хващам се като удавник за сламка
    de: sich an einen Strohhalm klammern
    fr: se raccrocher à n’importe quoi
    it: aggrapparsi a qualsiasi cosa
    pt: agarrar-se a qualquer tábua de salvação
    ru: хвататься за соломинку
