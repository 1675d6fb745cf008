infinitive: visitar
rank: 251
publishedAt: 2026-12-14
image: [castle, camera]
english: [visit, visits, visited, visited, visiting]
meanings:
  en: [to visit]
  bg: [посещавам, гостувам]
  de: [besuchen, besichtigen]
  fr: [visiter, rendre visite]
  it: [visitare, fare visita]
  pt: [visitar]
  ru: [посещать, навещать]
examples:
  - form: present yo
    es: _Visito_ a mi abuelo todos los jueves.
    en: I visit my grandfather every Thursday.
    bg: Ходя при дядо си всеки четвъртък.
    de: Ich besuche meinen Opa jeden Donnerstag.
    fr: Je rends visite à mon grand-père tous les jeudis.
    it: Vado a trovare mio nonno ogni giovedì.
    pt: Visito meu avô toda quinta-feira.
    ru: Я навещаю дедушку каждый четверг.
  - form: preterite vosotros
    es: ¿_Visitasteis_ la Alhambra cuando fuisteis a Granada?
    en: Did you visit the Alhambra when you went to Granada?
    bg: Посетихте ли Алхамбра, когато бяхте в Гранада?
    de: Habt ihr die Alhambra besichtigt, als ihr in Granada wart?
    fr: Vous avez visité l’Alhambra quand vous êtes allés à Grenade ?
    it: Avete visitato l’Alhambra quando siete andati a Granada?
    pt: Vocês visitaram a Alhambra quando foram a Granada?
    ru: Вы посетили Альгамбру, когда ездили в Гранаду?
  - form: nearFuture nosotros
    es: Esta tarde _vamos a visitar_ una bodega.
    en: This afternoon we’re going to visit a winery.
    bg: Днес следобед ще посетим винарска изба.
    de: Heute Nachmittag besichtigen wir ein Weingut.
    fr: Cet après-midi, nous allons visiter une cave.
    it: Oggi pomeriggio visiteremo una cantina.
    pt: Hoje à tarde vamos visitar uma vinícola.
    ru: Сегодня днём мы собираемся посетить винодельню.
phrases:
  - es: visitar un museo
    en: to visit a museum
    bg: посещавам музей
    de: ein Museum besuchen
    fr: visiter un musée
    it: visitare un museo
    pt: visitar um museu
    ru: сходить в музей
