infinitive: emplear
rank: 454
publishedAt: 2026-12-14
image: [toolbox, factory-worker]
english: [use, uses, used, used, using]
meanings:
  en: [to use, to employ]
  bg: [използвам, наемам]
  de: [verwenden, beschäftigen]
  fr: [employer, utiliser]
  it: [impiegare, usare]
  pt: [empregar, usar]
  ru: [использовать, нанимать]
synonyms: [usar, utilizar, contratar]
antonyms: [despedir]
examples:
  - form: present el
    es: La bodega _emplea_ a cuarenta personas.
    en: The winery employs forty people.
    bg: Винарната дава работа на четирийсет души.
    de: Das Weingut beschäftigt vierzig Personen.
    fr: Le domaine viticole emploie quarante personnes.
    it: La cantina impiega quaranta persone.
    pt: A vinícola emprega quarenta pessoas.
    ru: На винодельне работает сорок человек.
  - form: preterite yo
    es: _Empleé_ mis ahorros en abrir una librería.
    en: I used my savings to open a bookshop.
    bg: Използвах спестяванията си, за да отворя книжарница.
    de: Ich habe meine Ersparnisse verwendet, um eine Buchhandlung zu eröffnen.
    fr: J’ai utilisé mes économies pour ouvrir une librairie.
    it: Ho impiegato i miei risparmi per aprire una libreria.
    pt: Usei minhas economias para abrir uma livraria.
    ru: Я потратил свои сбережения на открытие книжного магазина.
  - form: negativeImperative el
    es: _No emplee_ lejía para limpiar la madera.
    en: Do not use bleach to clean wood.
    bg: Не използвайте белина за почистване на дърво.
    de: Verwenden Sie zum Reinigen von Holz kein Bleichmittel.
    fr: N’utilisez pas d’eau de Javel pour nettoyer le bois.
    it: Non usi la candeggina per pulire il legno.
    pt: Não use água sanitária para limpar a madeira.
    ru: Не используйте отбеливатель для чистки дерева.
phrases:
  - es: emplear la fuerza
    en: to use force
    bg: прилагам сила
    de: Gewalt anwenden
    fr: employer la force
    it: usare la forza
    pt: empregar a força
    ru: применять силу
