infinitive: ocultar
rank: 434
publishedAt: 2026-12-14
image: [sun-behind-large-cloud, shushing-face]
english: [hide, hides, hid, hidden, hiding]
meanings:
  en: [to hide, to conceal]
  bg: [крия, скривам]
  de: [verbergen, verheimlichen]
  fr: [cacher, dissimuler]
  it: [nascondere]
  pt: [ocultar, esconder]
  ru: [скрывать, прятать]
reflexive: ocultarse
synonyms: [esconder, tapar]
antonyms: [mostrar, revelar]
examples:
  - form: present tu
    es: Sé que me _ocultas_ algo.
    en: I know you’re hiding something from me.
    bg: Знам, че криеш нещо от мен.
    de: Ich weiß, dass du mir etwas verheimlichst.
    fr: Je sais que tu me caches quelque chose.
    it: So che mi nascondi qualcosa.
    pt: Sei que você está escondendo algo de mim.
    ru: Я знаю, что ты что-то от меня скрываешь.
  - form: preterite el
    es: La empresa _ocultó_ sus deudas durante años.
    en: The company concealed its debts for years.
    bg: Фирмата години наред кри дълговете си.
    de: Die Firma verheimlichte jahrelang ihre Schulden.
    fr: L’entreprise a dissimulé ses dettes pendant des années.
    it: L’azienda ha nascosto i suoi debiti per anni.
    pt: A empresa ocultou suas dívidas durante anos.
    ru: Компания годами скрывала свои долги.
  - form: imperfect ellos
    es: Las nubes _ocultaban_ la cima del volcán.
    en: The clouds hid the top of the volcano.
    bg: Облаците скриваха върха на вулкана.
    de: Die Wolken verbargen den Gipfel des Vulkans.
    fr: Les nuages cachaient le sommet du volcan.
    it: Le nuvole nascondevano la cima del vulcano.
    pt: As nuvens ocultavam o topo do vulcão.
    ru: Облака скрывали вершину вулкана.
phrases:
  - es: no tener nada que ocultar
    en: to have nothing to hide
    bg: нямам какво да крия
    de: nichts zu verbergen haben
    fr: n’avoir rien à cacher
    it: non avere niente da nascondere
    pt: não ter nada a esconder
    ru: нечего скрывать
