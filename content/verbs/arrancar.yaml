infinitive: arrancar
rank: 418
publishedAt: 2026-12-14
image: [motorcycle, key]
english: [start up, starts up, started up, started up, starting up]
meanings:
  en: [to start (an engine), to pull out, to tear off]
  bg: [паля (двигател), изтръгвам, откъсвам]
  de: [starten (Motor), anspringen, ausreißen]
  fr: [démarrer, arracher]
  it: [mettere in moto, partire, strappare]
  pt: [dar a partida, arrancar]
  ru: [заводить (двигатель), заводиться, вырывать]
synonyms: [extraer, encender]
antonyms: [parar]
examples:
  - form: present el
    es: Con este frío, el coche no _arranca_.
    en: The car won’t start in this cold.
    bg: В този студ колата не пали.
    de: Bei dieser Kälte springt das Auto nicht an.
    fr: Avec ce froid, la voiture ne démarre pas.
    it: Con questo freddo la macchina non parte.
    pt: Com este frio, o carro não pega.
    ru: В такой холод машина не заводится.
  - form: preterite yo
    es: _Arranqué_ una hoja del cuaderno.
    en: I tore a page out of the notebook.
    bg: Откъснах лист от тетрадката.
    de: Ich riss ein Blatt aus dem Heft.
    fr: J’ai arraché une page du cahier.
    it: Ho strappato un foglio dal quaderno.
    pt: Arranquei uma folha do caderno.
    ru: Я вырвал лист из тетради.
  - form: presentProgressive nosotros
    es: _Estamos arrancando_ las malas hierbas del huerto.
    en: We’re pulling up the weeds in the vegetable garden.
    bg: Скубем плевелите в зеленчуковата градина.
    de: Wir jäten gerade das Unkraut im Gemüsegarten.
    fr: Nous sommes en train d’arracher les mauvaises herbes du potager.
    it: Stiamo strappando le erbacce dell’orto.
    pt: Estamos arrancando o mato da horta.
    ru: Мы выдёргиваем сорняки на огороде.
phrases:
  - es: arrancar de raíz
    en: to uproot
    bg: изкоренявам
    de: mit der Wurzel ausreißen
    fr: déraciner
    it: sradicare
    pt: arrancar pela raiz
    ru: вырывать с корнем
