infinitive: entrar
rank: 66
publishedAt: 2026-12-14
image: [house, woman-walking]
english: [enter, enters, entered, entered, entering]
meanings:
  en: [to enter, to go in, to come in]
  bg: [влизам]
  de: [eintreten, hineingehen]
  fr: [entrer]
  it: [entrare]
  pt: [entrar]
  ru: [входить]
synonyms: [pasar, acceder]
antonyms: [salir]
examples:
  - form: present yo
    es: _Entro_ a trabajar a las ocho.
    en: I start work at eight.
    bg: Започвам работа в осем.
    de: Ich fange um acht an zu arbeiten.
    fr: Je commence le travail à huit heures.
    it: Entro al lavoro alle otto.
    pt: Entro no trabalho às oito.
    ru: Я начинаю работу в восемь.
  - form: preterite ellos
    es: Los ladrones _entraron_ por la ventana del baño.
    en: The burglars got in through the bathroom window.
    bg: Крадците влязоха през прозореца на банята.
    de: Die Einbrecher sind durch das Badezimmerfenster eingestiegen.
    fr: Les cambrioleurs sont entrés par la fenêtre de la salle de bains.
    it: I ladri sono entrati dalla finestra del bagno.
    pt: Os ladrões entraram pela janela do banheiro.
    ru: Воры проникли через окно ванной.
  - form: imperfect el
    es: En aquel piso _entraba_ muy poca luz.
    en: Very little light came into that flat.
    bg: В онзи апартамент влизаше много малко светлина.
    de: In diese Wohnung kam damals sehr wenig Licht.
    fr: Très peu de lumière entrait dans cet appartement.
    it: In quell’appartamento entrava pochissima luce.
    pt: Naquele apartamento entrava muito pouca luz.
    ru: В ту квартиру попадало очень мало света.
  - form: future vosotros
    es: Con este pase _entraréis_ gratis en el museo.
    en: With this pass you’ll all get into the museum free.
    bg: С този пропуск ще влезете безплатно в музея.
    de: Mit diesem Pass werdet ihr kostenlos ins Museum kommen.
    fr: Avec ce pass, vous entrerez gratuitement au musée.
    it: Con questo pass entrerete gratis al museo.
    pt: Com este passe, vocês vão entrar de graça no museu.
    ru: С этим пропуском вы пройдёте в музей бесплатно.
  - form: presentProgressive nosotros
    es: Luego te llamo, que _estamos entrando_ en un túnel.
    en: I’ll call you later, we’re going into a tunnel.
    bg: Ще ти звънна после, че влизаме в тунел.
    de: Ich rufe dich später an, wir fahren gerade in einen Tunnel.
    fr: Je te rappelle, nous entrons dans un tunnel.
    it: Ti chiamo dopo, stiamo entrando in galleria.
    pt: Depois te ligo, estamos entrando em um túnel.
    ru: Я тебе перезвоню, мы въезжаем в тоннель.
  - form: presentSubjunctive tu
    es: Cierra la puerta cuando _entres_.
    en: Close the door when you come in.
    bg: Затвори вратата, когато влезеш.
    de: Mach die Tür zu, wenn du hereinkommst.
    fr: Ferme la porte quand tu entreras.
    it: Chiudi la porta quando entri.
    pt: Feche a porta quando você entrar.
    ru: Закрой дверь, когда войдёшь.
phrases:
  - es: entrar en calor
    en: to warm up
    bg: стоплям се
    de: sich aufwärmen
    fr: se réchauffer
    it: scaldarsi
    pt: aquecer-se
    ru: согреваться
  - es: entrar en razón
    en: to see reason
    bg: вразумявам се
    de: zur Vernunft kommen
    fr: entendre raison
    it: intendere ragione
    pt: cair em si
    ru: образумиться
