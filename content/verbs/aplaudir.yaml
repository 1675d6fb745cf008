infinitive: aplaudir
rank: 511
publishedAt: 2027-03-29
image: [clapping-hands, performing-arts]
english: [applaud, applauds, applauded, applauded, applauding]
meanings:
  en: [to applaud, to clap]
  bg: [ръкопляскам, аплодирам]
  de: [applaudieren, klatschen]
  fr: [applaudir]
  it: [applaudire]
  pt: [aplaudir]
  ru: [аплодировать, хлопать]
synonyms: [ovacionar]
antonyms: [abuchear]
examples:
  - form: present ellos
    es: Algunos pasajeros _aplauden_ cuando aterriza el avión.
    en: Some passengers clap when the plane lands.
    bg: Някои пътници ръкопляскат, когато самолетът кацне.
    de: Manche Passagiere klatschen, wenn das Flugzeug landet.
    fr: Certains passagers applaudissent quand l’avion atterrit.
    it: Alcuni passeggeri applaudono quando l’aereo atterra.
    pt: Alguns passageiros aplaudem quando o avião pousa.
    ru: Некоторые пассажиры аплодируют, когда самолёт приземляется.
  - form: preterite nosotros
    es: _Aplaudimos_ tanto que la cantante volvió al escenario.
    en: We applauded so much that the singer came back on stage.
    bg: Толкова ръкопляскахме, че певицата се върна на сцената.
    de: Wir klatschten so lange, dass die Sängerin auf die Bühne zurückkam.
    fr: Nous avons tant applaudi que la chanteuse est revenue sur scène.
    it: Abbiamo applaudito così tanto che la cantante è tornata sul palco.
    pt: Aplaudimos tanto que a cantora voltou ao palco.
    ru: Мы так аплодировали, что певица вернулась на сцену.
  - form: negativeImperative vosotros
    es: _No aplaudáis_ hasta que termine la sinfonía.
    en: Don’t clap until the symphony ends.
    bg: Не ръкопляскайте, докато не свърши симфонията.
    de: Klatscht nicht, bevor die Sinfonie zu Ende ist.
    fr: N’applaudissez pas avant la fin de la symphonie.
    it: Non applaudite finché non finisce la sinfonia.
    pt: Não aplaudam até a sinfonia terminar.
    ru: Не хлопайте, пока не закончится симфония.
phrases:
  - es: aplaudir a rabiar
    en: to applaud wildly
    bg: ръкопляскам бурно
    de: stürmisch applaudieren
    fr: applaudir à tout rompre
    it: spellarsi le mani
    pt: aplaudir freneticamente
    ru: бурно аплодировать
