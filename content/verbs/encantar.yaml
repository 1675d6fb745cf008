infinitive: encantar
rank: 299
publishedAt: 2026-12-14
image: [smiling-face-with-heart-eyes, strawberry]
english: [delight, delights, delighted, delighted, delighting]
kind: gustar
note:
  en: 'Works like gustar: the thing loved is the subject, and the person is me, te, le, nos, os or les. Me encanta el mar means “I love the sea”; it never takes mucho.'
  bg: 'Употребява се като gustar: харесваното е подлог, а лицето се изразява с me, te, le, nos, os или les. Me encanta el mar значи „обожавам морето“; не се съчетава с mucho.'
  de: 'Funktioniert wie gustar: Was gefällt, ist das Subjekt, die Person steht als me, te, le, nos, os oder les. Me encanta el mar heißt „Ich liebe das Meer“; mucho steht nie dabei.'
  fr: 'Se construit comme gustar : ce qu’on adore est le sujet, et la personne est me, te, le, nos, os ou les. Me encanta el mar signifie « j’adore la mer » ; on n’ajoute jamais mucho.'
  it: 'Si costruisce come gustar: ciò che piace è il soggetto e la persona è me, te, le, nos, os o les. Me encanta el mar significa «adoro il mare»; non si aggiunge mai mucho.'
  pt: 'Funciona como gustar: aquilo que se adora é o sujeito, e a pessoa é me, te, le, nos, os ou les. Me encanta el mar significa “adoro o mar”; nunca leva mucho.'
  ru: 'Употребляется как gustar: то, что нравится, служит подлежащим, а человек обозначается через me, te, le, nos, os или les. Me encanta el mar значит «я обожаю море»; mucho не добавляют.'
meanings:
  en: [to delight, to love (me encanta)]
  bg: [много се харесвам, очаровам]
  de: [sehr gefallen, begeistern]
  fr: [plaire beaucoup, enchanter]
  it: [piacere moltissimo, incantare]
  pt: [encantar, adorar (me encanta)]
  ru: [очень нравиться, очаровывать]
synonyms: [fascinar, entusiasmar, gustar]
antonyms: [disgustar, horrorizar]
examples:
  - form: present ellos
    es: Me _encantan_ las fresas con nata.
    en: I love strawberries and cream.
    bg: Обожавам ягоди със сметана.
    de: Ich liebe Erdbeeren mit Sahne.
    fr: J’adore les fraises à la chantilly.
    it: Adoro le fragole con la panna.
    pt: Adoro morangos com chantili.
    ru: Я обожаю клубнику со сливками.
  - form: preterite el
    es: A mis padres les _encantó_ Toledo.
    en: My parents loved Toledo.
    bg: Родителите ми много харесаха Толедо.
    de: Meine Eltern waren von Toledo begeistert.
    fr: Mes parents ont adoré Tolède.
    it: Ai miei genitori Toledo è piaciuta moltissimo.
    pt: Meus pais adoraram Toledo.
    ru: Моим родителям очень понравился Толедо.
  - form: conditional el
    es: Nos _encantaría_ volver a veros pronto.
    en: We’d love to see you all again soon.
    bg: Много бихме искали да ви видим пак скоро.
    de: Wir würden euch sehr gern bald wiedersehen.
    fr: Nous serions ravis de vous revoir bientôt.
    it: Ci piacerebbe moltissimo rivedervi presto.
    pt: Adoraríamos ver vocês de novo em breve.
    ru: Мы были бы очень рады вскоре снова вас увидеть.
phrases:
  - es: encantado de conocerte
    en: pleased to meet you
    bg: приятно ми е да се запознаем
    de: schön, dich kennenzulernen
    fr: ravi de te rencontrer
    it: piacere di conoscerti
    pt: prazer em te conhecer
    ru: приятно познакомиться
