infinitive: poner
rank: 22
publishedAt: 2026-12-14
image: [palm-down-hand, potted-plant]
english: [put, puts, put, put, putting]
meanings:
  en: [to put, to place, to switch on]
  bg: [слагам, поставям, пускам (уред)]
  de: [stellen, legen, einschalten]
  fr: [mettre, poser, allumer]
  it: [mettere, porre, accendere]
  pt: [pôr, colocar, ligar]
  ru: [класть, ставить, включать]
reflexive: ponerse
synonyms: [colocar, situar]
antonyms: [quitar]
examples:
  - form: present yo
    es: Nunca le _pongo_ azúcar al café.
    en: I never put sugar in my coffee.
    bg: Никога не слагам захар в кафето.
    de: Ich tue nie Zucker in den Kaffee.
    fr: Je ne mets jamais de sucre dans mon café.
    it: Non metto mai lo zucchero nel caffè.
    pt: Nunca ponho açúcar no café.
    ru: Я никогда не кладу сахар в кофе.
  - form: preterite tu
    es: ¿Dónde _pusiste_ las llaves del coche?
    en: Where did you put the car keys?
    bg: Къде сложи ключовете от колата?
    de: Wo hast du die Autoschlüssel hingelegt?
    fr: Où as-tu mis les clés de la voiture ?
    it: Dove hai messo le chiavi della macchina?
    pt: Onde você pôs as chaves do carro?
    ru: Куда ты положил ключи от машины?
  - form: imperfect el
    es: Mi abuelo _ponía_ la radio nada más levantarse.
    en: My grandfather used to put the radio on as soon as he got up.
    bg: Дядо ми пускаше радиото веднага щом станеше.
    de: Mein Opa schaltete gleich nach dem Aufstehen das Radio ein.
    fr: Mon grand-père allumait la radio dès son lever.
    it: Mio nonno accendeva la radio appena alzato.
    pt: Meu avô ligava o rádio assim que se levantava.
    ru: Мой дедушка включал радио, как только вставал.
  - form: future nosotros
    es: _Pondremos_ el sofá debajo de la ventana.
    en: We’ll put the sofa under the window.
    bg: Ще сложим дивана под прозореца.
    de: Wir werden das Sofa unter das Fenster stellen.
    fr: Nous mettrons le canapé sous la fenêtre.
    it: Metteremo il divano sotto la finestra.
    pt: Vamos pôr o sofá embaixo da janela.
    ru: Мы поставим диван под окном.
  - form: presentProgressive ellos
    es: Ya _están poniendo_ las luces de Navidad.
    en: They are already putting up the Christmas lights.
    bg: Вече слагат коледните светлини.
    de: Sie hängen schon die Weihnachtsbeleuchtung auf.
    fr: Ils sont déjà en train d’installer les lumières de Noël.
    it: Stanno già mettendo le luci di Natale.
    pt: Já estão colocando as luzes de Natal.
    ru: Уже развешивают рождественские гирлянды.
  - form: presentSubjunctive vosotros
    es: No quiero que _pongáis_ los pies en la mesa.
    en: I don’t want you all putting your feet on the table.
    bg: Не искам да си слагате краката на масата.
    de: Ich will nicht, dass ihr die Füße auf den Tisch legt.
    fr: Je ne veux pas que vous mettiez les pieds sur la table.
    it: Non voglio che mettiate i piedi sul tavolo.
    pt: Não quero que vocês ponham os pés na mesa.
    ru: Я не хочу, чтобы вы клали ноги на стол.
phrases:
  - es: poner la mesa
    en: to lay the table
    bg: слагам масата
    de: den Tisch decken
    fr: mettre la table
    it: apparecchiare la tavola
    pt: pôr a mesa
    ru: накрывать на стол
  - es: poner en marcha
    en: to start up
    bg: задействам
    de: in Gang setzen
    fr: mettre en marche
    it: mettere in moto
    pt: pôr em funcionamento
    ru: запускать
