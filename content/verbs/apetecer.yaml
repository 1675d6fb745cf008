infinitive: apetecer
rank: 252
publishedAt: 2026-12-14
image: [face-savoring-food, ice-cream]
english: [be appealing, is appealing, was appealing, been appealing, appealing]
kind: gustar
note:
  en: 'Works like gustar: the thing you fancy is the subject, and the person is me, te, le, nos, os or les. Me apetece un café means “I feel like a coffee”.'
  bg: 'Употребява се като gustar: желаното нещо е подлог, а човекът се означава с me, te, le, nos, os или les. Me apetece un café означава „пие ми се кафе“.'
  de: 'Funktioniert wie gustar: Das Gewünschte ist das Subjekt, die Person steht als me, te, le, nos, os oder les. Me apetece un café heißt „Ich habe Lust auf einen Kaffee“.'
  fr: 'Se construit comme gustar : la chose désirée est le sujet, et la personne est me, te, le, nos, os ou les. Me apetece un café signifie « j’ai envie d’un café ».'
  it: 'Si costruisce come gustar: la cosa desiderata è il soggetto e la persona è me, te, le, nos, os o les. Me apetece un café significa «mi va un caffè».'
  pt: 'Funciona como gustar: a coisa desejada é o sujeito, e a pessoa é me, te, le, nos, os ou les. Me apetece un café significa “estou com vontade de tomar um café”.'
  ru: 'Употребляется как gustar: желаемое служит подлежащим, а человек обозначается местоимением me, te, le, nos, os или les. Me apetece un café значит «мне хочется кофе».'
meanings:
  en: [to appeal to, to feel like (me apetece)]
  bg: [привличам, иска ми се]
  de: [Lust machen, Lust haben auf (me apetece)]
  fr: [faire envie, avoir envie de (me apetece)]
  it: [fare voglia, avere voglia di (me apetece)]
  pt: [dar vontade, ter vontade de (me apetece)]
  ru: [вызывать желание, хотеться]
synonyms: [antojarse]
examples:
  - form: present el
    es: ¿Te _apetece_ un helado de limón?
    en: Do you fancy a lemon ice cream?
    bg: Яде ли ти се лимонов сладолед?
    de: Hast du Lust auf ein Zitroneneis?
    fr: Tu as envie d’une glace au citron ?
    it: Ti va un gelato al limone?
    pt: Você está a fim de um sorvete de limão?
    ru: Хочешь лимонного мороженого?
  - form: preterite el
    es: De repente me _apeteció_ darme un baño.
    en: I suddenly felt like going for a swim.
    bg: Изведнъж ми се прииска да се изкъпя.
    de: Plötzlich bekam ich Lust, baden zu gehen.
    fr: Tout à coup, j’ai eu envie de me baigner.
    it: All’improvviso mi è venuta voglia di fare un bagno.
    pt: De repente, me deu vontade de dar um mergulho.
    ru: Мне вдруг захотелось искупаться.
  - form: imperfect ellos
    es: Con tanto calor no nos _apetecían_ las lentejas.
    en: In that heat we didn’t feel like lentils.
    bg: В тази жега не ни се ядеше леща.
    de: Bei der Hitze hatten wir keine Lust auf Linsen.
    fr: Avec cette chaleur, les lentilles ne nous faisaient pas envie.
    it: Con quel caldo non ci andavano le lenticchie.
    pt: Com tanto calor, não tínhamos vontade de comer lentilha.
    ru: В такую жару нам не хотелось чечевицы.
phrases:
  - es: No me apetece nada.
    en: I don’t feel like it at all.
    bg: Никак не ми се иска.
    de: Ich habe überhaupt keine Lust.
    fr: Je n’en ai pas du tout envie.
    it: Non mi va per niente.
    pt: Não estou nem um pouco a fim.
    ru: Мне совсем не хочется.
