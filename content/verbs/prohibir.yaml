infinitive: prohibir
rank: 539
publishedAt: 2027-04-12
image: [prohibited, person-gesturing-no]
english: [forbid, forbids, forbade, forbidden, forbidding]
meanings:
  en: [to forbid, to ban]
  bg: [забранявам]
  de: [verbieten]
  fr: [interdire]
  it: [vietare, proibire]
  pt: [proibir]
  ru: [запрещать]
synonyms: [vetar, impedir]
antonyms: [permitir, autorizar]
examples:
  - form: present el
    es: La ley _prohíbe_ fumar en los restaurantes.
    en: The law bans smoking in restaurants.
    bg: Законът забранява пушенето в ресторантите.
    de: Das Gesetz verbietet das Rauchen in Restaurants.
    fr: La loi interdit de fumer dans les restaurants.
    it: La legge vieta di fumare nei ristoranti.
    pt: A lei proíbe fumar nos restaurantes.
    ru: Закон запрещает курить в ресторанах.
  - form: preterite ellos
    es: Mis padres me _prohibieron_ ir al concierto.
    en: My parents forbade me to go to the concert.
    bg: Родителите ми забраниха да ходя на концерта.
    de: Meine Eltern haben mir verboten, zum Konzert zu gehen.
    fr: Mes parents m’ont interdit d’aller au concert.
    it: I miei genitori mi hanno proibito di andare al concerto.
    pt: Meus pais me proibiram de ir ao show.
    ru: Родители запретили мне идти на концерт.
  - form: conditional yo
    es: Yo _prohibiría_ los móviles en la mesa.
    en: I would ban phones at the table.
    bg: Аз бих забранил телефоните на масата.
    de: Ich würde Handys am Tisch verbieten.
    fr: Moi, j’interdirais les portables à table.
    it: Io vieterei i cellulari a tavola.
    pt: Eu proibiria os celulares à mesa.
    ru: Я бы запретил телефоны за столом.
phrases:
  - es: prohibido el paso
    en: no entry
    bg: влизането забранено
    de: Zutritt verboten
    fr: entrée interdite
    it: vietato l’accesso
    pt: entrada proibida
    ru: проход запрещён
