infinitive: suceder
rank: 99
publishedAt: 2026-12-14
image: [newspaper, high-voltage]
english: [happen, happens, happened, happened, happening]
kind: thirdPerson
meanings:
  en: [to happen, to occur]
  bg: [случва се, става]
  de: [geschehen, passieren]
  fr: [se passer, arriver]
  it: [succedere, accadere]
  pt: [acontecer, suceder]
  ru: [происходить, случаться]
synonyms: [ocurrir, pasar]
examples:
  - form: present ellos
    es: Estas cosas _suceden_ cuando menos te lo esperas.
    en: These things happen when you least expect it.
    bg: Тези неща се случват, когато най-малко очакваш.
    de: So etwas passiert, wenn man es am wenigsten erwartet.
    fr: Ces choses-là arrivent quand on s’y attend le moins.
    it: Queste cose succedono quando meno te lo aspetti.
    pt: Essas coisas acontecem quando você menos espera.
    ru: Такие вещи случаются, когда меньше всего этого ждёшь.
  - form: preterite el
    es: Todo _sucedió_ en cuestión de segundos.
    en: It all happened in a matter of seconds.
    bg: Всичко се случи за броени секунди.
    de: Alles geschah innerhalb von Sekunden.
    fr: Tout s’est passé en quelques secondes.
    it: È successo tutto in pochi secondi.
    pt: Tudo aconteceu em questão de segundos.
    ru: Всё произошло за считаные секунды.
  - form: imperfect ellos
    es: En aquel castillo _sucedían_ cosas muy extrañas.
    en: Very strange things used to happen in that castle.
    bg: В онзи замък се случваха много странни неща.
    de: In jener Burg geschahen sehr seltsame Dinge.
    fr: Il se passait des choses très étranges dans ce château.
    it: In quel castello succedevano cose molto strane.
    pt: Naquele castelo aconteciam coisas muito estranhas.
    ru: В том замке происходили очень странные вещи.
  - form: future el
    es: Nadie sabe qué _sucederá_ tras las elecciones.
    en: Nobody knows what will happen after the election.
    bg: Никой не знае какво ще се случи след изборите.
    de: Niemand weiß, was nach den Wahlen geschehen wird.
    fr: Personne ne sait ce qui se passera après les élections.
    it: Nessuno sa cosa succederà dopo le elezioni.
    pt: Ninguém sabe o que acontecerá após as eleições.
    ru: Никто не знает, что произойдёт после выборов.
  - form: presentProgressive el
    es: ¿Alguien puede explicarme qué _está sucediendo_ aquí?
    en: Can someone explain to me what is happening here?
    bg: Може ли някой да ми обясни какво става тук?
    de: Kann mir jemand erklären, was hier gerade passiert?
    fr: Quelqu’un peut m’expliquer ce qui se passe ici ?
    it: Qualcuno può spiegarmi cosa sta succedendo qui?
    pt: Alguém pode me explicar o que está acontecendo aqui?
    ru: Кто-нибудь может мне объяснить, что здесь происходит?
  - form: presentSubjunctive el
    es: Tomaremos medidas para que esto no _suceda_ más.
    en: We’ll take steps so that this doesn’t happen again.
    bg: Ще вземем мерки, за да не се случва това повече.
    de: Wir werden Maßnahmen ergreifen, damit das nicht mehr passiert.
    fr: Nous prendrons des mesures pour que cela n’arrive plus.
    it: Prenderemo provvedimenti perché questo non succeda più.
    pt: Vamos tomar medidas para que isso não aconteça mais.
    ru: Мы примем меры, чтобы такого больше не случалось.
phrases:
  - es: suceda lo que suceda
    en: whatever happens
    bg: каквото и да се случи
    de: was auch geschieht
    fr: quoi qu’il arrive
    it: qualunque cosa succeda
    pt: aconteça o que acontecer
    ru: что бы ни случилось
  - es: lo que sucede es que
    en: the thing is that
    bg: работата е там, че
    de: die Sache ist die, dass
    fr: ce qui se passe, c’est que
    it: il fatto è che
    pt: o que acontece é que
    ru: дело в том, что
