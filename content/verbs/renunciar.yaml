infinitive: renunciar
rank: 438
publishedAt: 2026-12-14
image: [person-gesturing-no, crown]
english: [give up, gives up, gave up, given up, giving up]
meanings:
  en: [to give up, to renounce, to resign]
  bg: [отказвам се, подавам оставка]
  de: [verzichten, zurücktreten]
  fr: [renoncer, démissionner]
  it: [rinunciare, dimettersi]
  pt: [renunciar, abrir mão]
  ru: [отказываться, уходить в отставку]
synonyms: [abandonar, dimitir]
antonyms: [aceptar]
examples:
  - form: present yo
    es: No _renuncio_ a la siesta por nada del mundo.
    en: I won’t give up my siesta for anything in the world.
    bg: За нищо на света не се отказвам от следобедния сън.
    de: Auf meinen Mittagsschlaf verzichte ich um nichts in der Welt.
    fr: Je ne renonce à la sieste pour rien au monde.
    it: Non rinuncio al pisolino per niente al mondo.
    pt: Não abro mão da sesta por nada neste mundo.
    ru: Я ни за что на свете не откажусь от сиесты.
  - form: preterite el
    es: El presidente del club _renunció_ a su cargo.
    en: The club’s president resigned from his post.
    bg: Президентът на клуба се отказа от поста си.
    de: Der Vereinspräsident trat von seinem Amt zurück.
    fr: Le président du club a démissionné de son poste.
    it: Il presidente del club ha rinunciato al suo incarico.
    pt: O presidente do clube renunciou ao cargo.
    ru: Президент клуба ушёл со своего поста.
  - form: conditional tu
    es: ¿_Renunciarías_ a un buen sueldo por vivir aquí?
    en: Would you give up a good salary to live here?
    bg: Би ли се отказал от добра заплата, за да живееш тук?
    de: Würdest du auf ein gutes Gehalt verzichten, um hier zu leben?
    fr: Tu renoncerais à un bon salaire pour vivre ici ?
    it: Rinunceresti a un buono stipendio per vivere qui?
    pt: Você abriria mão de um bom salário para morar aqui?
    ru: Ты бы отказался от хорошей зарплаты, чтобы жить здесь?
phrases:
  - es: renunciar a una herencia
    en: to renounce an inheritance
    bg: отказвам се от наследство
    de: ein Erbe ausschlagen
    fr: renoncer à un héritage
    it: rinunciare a un’eredità
    pt: renunciar a uma herança
    ru: отказываться от наследства
