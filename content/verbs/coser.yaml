infinitive: coser
rank: 469
publishedAt: 2027-03-01
image: [sewing-needle, thread]
english: [sew, sews, sewed, sewn, sewing]
meanings:
  en: [to sew, to stitch]
  bg: [шия, зашивам]
  de: [nähen, annähen]
  fr: [coudre]
  it: [cucire]
  pt: [costurar]
  ru: [шить, пришивать]
synonyms: [remendar, zurcir]
antonyms: [descoser]
examples:
  - form: present tu
    es: ¿Me _coses_ este botón, por favor?
    en: Will you sew this button on for me, please?
    bg: Ще ми зашиеш ли това копче, моля те?
    de: Nähst du mir bitte diesen Knopf an?
    fr: Tu me recouds ce bouton, s’il te plaît ?
    it: Mi cuci questo bottone, per favore?
    pt: Você costura este botão para mim, por favor?
    ru: Ты не пришьёшь мне эту пуговицу?
  - form: preterite yo
    es: Yo misma _cosí_ las cortinas del salón.
    en: I sewed the living-room curtains myself.
    bg: Сама уших пердетата за хола.
    de: Ich habe die Wohnzimmervorhänge selbst genäht.
    fr: J’ai cousu moi-même les rideaux du salon.
    it: Ho cucito io stessa le tende del soggiorno.
    pt: Eu mesma costurei as cortinas da sala.
    ru: Я сама сшила шторы для гостиной.
  - form: imperfect ellos
    es: Los pescadores _cosían_ las redes en el puerto.
    en: The fishermen were mending their nets in the harbour.
    bg: Рибарите кърпеха мрежите на пристанището.
    de: Die Fischer flickten im Hafen die Netze.
    fr: Les pêcheurs recousaient leurs filets sur le port.
    it: I pescatori ricucivano le reti al porto.
    pt: Os pescadores costuravam as redes no porto.
    ru: Рыбаки зашивали сети в порту.
phrases:
  - es: ser coser y cantar
    en: to be child’s play
    bg: детска игра е
    de: kinderleicht sein
    fr: être simple comme bonjour
    it: essere una passeggiata
    pt: ser mamão com açúcar
    ru: быть легче лёгкого
