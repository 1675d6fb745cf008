infinitive: cambiar
rank: 72
publishedAt: 2026-12-14
image: [clockwise-vertical-arrows, butterfly]
english: [change, changes, changed, changed, changing]
meanings:
  en: [to change, to exchange]
  bg: [променям, сменям]
  de: [ändern, wechseln, tauschen]
  fr: [changer, échanger]
  it: [cambiare, scambiare]
  pt: [mudar, trocar]
  ru: [менять, меняться]
reflexive: cambiarse
synonyms: [modificar, transformar, variar]
antonyms: [mantener]
examples:
  - form: present el
    es: En la montaña el tiempo _cambia_ muy rápido.
    en: The weather changes very quickly in the mountains.
    bg: В планината времето се променя много бързо.
    de: In den Bergen ändert sich das Wetter sehr schnell.
    fr: En montagne, le temps change très vite.
    it: In montagna il tempo cambia molto in fretta.
    pt: Na montanha, o tempo muda muito rápido.
    ru: В горах погода меняется очень быстро.
  - form: preterite yo
    es: _Cambié_ de trabajo el año pasado.
    en: I changed jobs last year.
    bg: Смених работата си миналата година.
    de: Ich habe letztes Jahr die Stelle gewechselt.
    fr: J’ai changé de travail l’année dernière.
    it: Ho cambiato lavoro l’anno scorso.
    pt: Mudei de emprego no ano passado.
    ru: В прошлом году я сменил работу.
  - form: imperfect nosotros
    es: En el recreo _cambiábamos_ cromos de fútbol.
    en: At break we used to swap football stickers.
    bg: В междучасието си разменяхме футболни картички.
    de: In der Pause tauschten wir immer Fußballbilder.
    fr: À la récréation, nous échangions des vignettes de foot.
    it: All’intervallo ci scambiavamo le figurine dei calciatori.
    pt: No recreio, trocávamos figurinhas de futebol.
    ru: На перемене мы обменивались футбольными наклейками.
  - form: future vosotros
    es: _Cambiaréis_ de tren en Zaragoza.
    en: You’ll all change trains in Zaragoza.
    bg: Ще смените влака в Сарагоса.
    de: Ihr werdet in Saragossa umsteigen.
    fr: Vous changerez de train à Saragosse.
    it: Cambierete treno a Saragozza.
    pt: Vocês vão trocar de trem em Saragoça.
    ru: Вы пересядете на другой поезд в Сарагосе.
  - form: presentProgressive ellos
    es: Los mecánicos _están cambiando_ las ruedas del coche.
    en: The mechanics are changing the car’s tyres.
    bg: Механиците сменят гумите на колата.
    de: Die Mechaniker wechseln gerade die Reifen am Auto.
    fr: Les mécaniciens sont en train de changer les pneus de la voiture.
    it: I meccanici stanno cambiando le gomme della macchina.
    pt: Os mecânicos estão trocando os pneus do carro.
    ru: Механики меняют колёса у машины.
  - form: presentSubjunctive tu
    es: Te aconsejo que _cambies_ la contraseña.
    en: I advise you to change your password.
    bg: Съветвам те да смениш паролата.
    de: Ich rate dir, das Passwort zu ändern.
    fr: Je te conseille de changer de mot de passe.
    it: Ti consiglio di cambiare la password.
    pt: Aconselho que você troque a senha.
    ru: Советую тебе сменить пароль.
phrases:
  - es: cambiar de opinión
    en: to change one’s mind
    bg: променям мнението си
    de: seine Meinung ändern
    fr: changer d’avis
    it: cambiare idea
    pt: mudar de ideia
    ru: передумать
  - es: cambiar de aires
    en: to have a change of scene
    bg: сменям обстановката
    de: einen Tapetenwechsel machen
    fr: changer d’air
    it: cambiare aria
    pt: mudar de ares
    ru: сменить обстановку
