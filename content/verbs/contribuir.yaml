infinitive: contribuir
rank: 377
publishedAt: 2026-12-14
image: [jar, coin]
english: [contribute, contributes, contributed, contributed, contributing]
meanings:
  en: [to contribute]
  bg: [допринасям, давам своя дял]
  de: [beitragen, beisteuern]
  fr: [contribuer]
  it: [contribuire]
  pt: [contribuir]
  ru: [вносить вклад, способствовать]
synonyms: [colaborar, aportar]
examples:
  - form: present ellos
    es: Los árboles _contribuyen_ a refrescar las ciudades.
    en: Trees help to keep cities cool.
    bg: Дърветата допринасят за охлаждането на градовете.
    de: Bäume tragen dazu bei, die Städte zu kühlen.
    fr: Les arbres contribuent à rafraîchir les villes.
    it: Gli alberi contribuiscono a rinfrescare le città.
    pt: As árvores contribuem para refrescar as cidades.
    ru: Деревья помогают охлаждать города.
  - form: preterite el
    es: Cada compañero _contribuyó_ con diez euros.
    en: Each colleague contributed ten euros.
    bg: Всеки колега участва с по десет евро.
    de: Jeder Kollege steuerte zehn Euro bei.
    fr: Chaque collègue a contribué à hauteur de dix euros.
    it: Ogni collega ha contribuito con dieci euro.
    pt: Cada colega contribuiu com dez euros.
    ru: Каждый коллега внёс по десять евро.
  - form: presentPerfect vosotros
    es: Todos _habéis contribuido_ al éxito del festival.
    en: You have all contributed to the success of the festival.
    bg: Всички вие допринесохте за успеха на фестивала.
    de: Ihr habt alle zum Erfolg des Festivals beigetragen.
    fr: Vous avez tous contribué au succès du festival.
    it: Avete contribuito tutti al successo del festival.
    pt: Todos vocês contribuíram para o sucesso do festival.
    ru: Вы все внесли вклад в успех фестиваля.
phrases:
  - es: contribuir con su granito de arena
    en: to do one’s bit
    bg: давам своя скромен принос
    de: sein Scherflein beitragen
    fr: apporter sa pierre à l’édifice
    it: dare il proprio piccolo contributo
    pt: fazer a sua parte
    ru: внести свою лепту
