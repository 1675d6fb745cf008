infinitive: nevar
rank: 235
publishedAt: 2026-12-14
image: [cloud-with-snow, snowman]
english: [snow, snows, snowed, snowed, snowing]
kind: impersonal
meanings:
  en: [to snow]
  bg: [вали (за сняг)]
  de: [schneien]
  fr: [neiger]
  it: [nevicare]
  pt: [nevar]
  ru: [идти (о снеге)]
examples:
  - form: present el
    es: En Málaga casi nunca _nieva_.
    en: It hardly ever snows in Málaga.
    bg: В Малага почти никога не вали сняг.
    de: In Málaga schneit es fast nie.
    fr: À Malaga, il ne neige presque jamais.
    it: A Malaga non nevica quasi mai.
    pt: Em Málaga quase nunca neva.
    ru: В Малаге почти никогда не идёт снег.
  - form: preterite el
    es: _Nevó_ tanto que cerraron los colegios.
    en: It snowed so much that they closed the schools.
    bg: Наваля толкова сняг, че затвориха училищата.
    de: Es schneite so stark, dass die Schulen geschlossen wurden.
    fr: Il a tellement neigé qu’on a fermé les écoles.
    it: Ha nevicato così tanto che hanno chiuso le scuole.
    pt: Nevou tanto que fecharam as escolas.
    ru: Выпало столько снега, что школы закрыли.
  - form: presentProgressive el
    es: ¡Mira por la ventana, _está nevando_!
    en: Look out of the window, it’s snowing!
    bg: Погледни през прозореца, вали сняг!
    de: Schau aus dem Fenster, es schneit!
    fr: Regarde par la fenêtre, il neige !
    it: Guarda dalla finestra, sta nevicando!
    pt: Olhe pela janela, está nevando!
    ru: Посмотри в окно, снег идёт!
phrases:
  - es: llueva o nieve
    en: come rain or shine
    bg: в дъжд и сняг
    de: bei Wind und Wetter
    fr: qu’il pleuve ou qu’il neige
    it: che piova o che nevichi
    pt: faça chuva ou faça sol
    ru: в любую погоду
