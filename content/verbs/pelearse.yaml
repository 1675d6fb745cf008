infinitive: pelearse
rank: 375
publishedAt: 2027-01-04
image: [person-wrestling, anger-symbol]
english: [fight, fights, fought, fought, fighting]
meanings:
  en: [to fight, to fall out (with someone)]
  bg: [карам се, бия се]
  de: [sich streiten, sich prügeln]
  fr: [se disputer, se battre]
  it: [litigare, azzuffarsi]
  pt: [brigar]
  ru: [ссориться, драться]
synonyms: [discutir, reñir]
antonyms: [reconciliarse]
examples:
  - form: present ellos
    es: Los mellizos siempre _se pelean_ por el mando.
    en: The twins always fight over the remote.
    bg: Близнаците винаги се карат за дистанционното.
    de: Die Zwillinge streiten sich immer um die Fernbedienung.
    fr: Les jumeaux se disputent toujours la télécommande.
    it: I gemelli litigano sempre per il telecomando.
    pt: Os gêmeos sempre brigam pelo controle remoto.
    ru: Двойняшки вечно ссорятся из-за пульта.
  - form: preterite yo
    es: _Me peleé_ con mi mejor amiga por una tontería.
    en: I fell out with my best friend over something silly.
    bg: Скарах се с най-добрата си приятелка за една глупост.
    de: Ich habe mich wegen einer Kleinigkeit mit meiner besten Freundin gestritten.
    fr: Je me suis disputée avec ma meilleure amie pour une bêtise.
    it: Ho litigato con la mia migliore amica per una sciocchezza.
    pt: Briguei com minha melhor amiga por uma bobagem.
    ru: Я поссорилась с лучшей подругой из-за ерунды.
  - form: negativeImperative vosotros
    es: _No os peleéis_, que hay helado para todos.
    en: Don’t fight, there’s enough ice cream for everyone.
    bg: Не се карайте, има сладолед за всички.
    de: Streitet euch nicht, es gibt genug Eis für alle.
    fr: Ne vous disputez pas, il y a de la glace pour tout le monde.
    it: Non litigate, c’è gelato per tutti.
    pt: Não briguem, tem sorvete para todo mundo.
    ru: Не ссорьтесь, мороженого хватит на всех.
phrases:
  - es: pelearse como el perro y el gato
    en: to fight like cat and dog
    bg: караме се като куче и котка
    de: sich streiten wie Hund und Katze
    fr: se disputer comme chien et chat
    it: litigare come cane e gatto
    pt: brigar como cão e gato
    ru: ссориться как кошка с собакой
