infinitive: aburrirse
rank: 227
publishedAt: 2026-12-14
image: [expressionless-face, mantelpiece-clock]
english: [get bored, gets bored, got bored, got bored, getting bored]
meanings:
  en: [to get bored]
  bg: [скучая, отегчавам се]
  de: [sich langweilen]
  fr: [s’ennuyer]
  it: [annoiarsi]
  pt: [ficar entediado, entediar-se]
  ru: [скучать]
synonyms: [cansarse, hartarse]
antonyms: [divertirse, entretenerse]
examples:
  - form: present yo
    es: Contigo nunca _me aburro_.
    en: I never get bored with you.
    bg: С теб никога не скучая.
    de: Mit dir langweile ich mich nie.
    fr: Avec toi, je ne m’ennuie jamais.
    it: Con te non mi annoio mai.
    pt: Com você eu nunca fico entediado.
    ru: С тобой мне никогда не скучно.
  - form: preterite ellos
    es: Los niños _se aburrieron_ mucho en la ópera.
    en: The children got very bored at the opera.
    bg: На децата им беше много скучно на операта.
    de: Die Kinder haben sich in der Oper sehr gelangweilt.
    fr: Les enfants se sont beaucoup ennuyés à l’opéra.
    it: I bambini si sono annoiati molto all’opera.
    pt: As crianças ficaram muito entediadas na ópera.
    ru: Детям было очень скучно в опере.
  - form: presentSubjunctive tu
    es: Llévate un libro para que no _te aburras_.
    en: Take a book so you don’t get bored.
    bg: Вземи си книга, за да не скучаеш.
    de: Nimm ein Buch mit, damit du dich nicht langweilst.
    fr: Prends un livre pour ne pas t’ennuyer.
    it: Portati un libro, così non ti annoi.
    pt: Leve um livro para você não ficar entediado.
    ru: Возьми с собой книгу, чтобы не скучать.
phrases:
  - es: aburrirse como una ostra
    en: to be bored stiff
    bg: умирам от скука
    de: sich zu Tode langweilen
    fr: s’ennuyer comme un rat mort
    it: annoiarsi a morte
    pt: morrer de tédio
    ru: умирать от скуки
