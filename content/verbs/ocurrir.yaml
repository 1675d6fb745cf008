infinitive: ocurrir
rank: 79
publishedAt: 2026-12-14
image: [collision, exclamation-question-mark]
english: [happen, happens, happened, happened, happening]
kind: thirdPerson
meanings:
  en: [to happen, to occur]
  bg: [случва се, става]
  de: [geschehen, passieren]
  fr: [se passer, arriver]
  it: [succedere, accadere]
  pt: [acontecer, ocorrer]
  ru: [происходить, случаться]
reflexive: ocurrirse
synonyms: [pasar, suceder]
examples:
  - form: present ellos
    es: Estas cosas solo me _ocurren_ a mí.
    en: These things only happen to me.
    bg: Такива неща се случват само на мен.
    de: Solche Dinge passieren nur mir.
    fr: Ces choses-là n’arrivent qu’à moi.
    it: Queste cose succedono solo a me.
    pt: Essas coisas só acontecem comigo.
    ru: Такие вещи случаются только со мной.
  - form: preterite el
    es: El accidente _ocurrió_ cerca de la rotonda.
    en: The accident happened near the roundabout.
    bg: Катастрофата стана близо до кръговото.
    de: Der Unfall geschah in der Nähe des Kreisverkehrs.
    fr: L’accident s’est produit près du rond-point.
    it: L’incidente è avvenuto vicino alla rotonda.
    pt: O acidente ocorreu perto da rotatória.
    ru: Авария произошла возле кольцевой развязки.
  - form: imperfect ellos
    es: En aquella casa _ocurrían_ cosas muy raras.
    en: Very strange things used to happen in that house.
    bg: В онази къща ставаха много странни неща.
    de: In jenem Haus geschahen sehr seltsame Dinge.
    fr: Il se passait des choses très étranges dans cette maison.
    it: In quella casa accadevano cose molto strane.
    pt: Naquela casa aconteciam coisas muito estranhas.
    ru: В том доме происходили очень странные вещи.
  - form: future el
    es: ¿Qué _ocurrirá_ si cierran la fábrica?
    en: What will happen if they close the factory?
    bg: Какво ще стане, ако затворят фабриката?
    de: Was wird passieren, wenn die Fabrik geschlossen wird?
    fr: Que se passera-t-il si on ferme l’usine ?
    it: Che cosa succederà se chiudono la fabbrica?
    pt: O que vai acontecer se fecharem a fábrica?
    ru: Что произойдёт, если фабрику закроют?
  - form: presentProgressive el
    es: Algo _está ocurriendo_ en la plaza.
    en: Something is happening in the square.
    bg: Нещо става на площада.
    de: Auf dem Platz passiert gerade etwas.
    fr: Il se passe quelque chose sur la place.
    it: Sta succedendo qualcosa in piazza.
    pt: Alguma coisa está acontecendo na praça.
    ru: На площади что-то происходит.
  - form: presentSubjunctive el
    es: No dejaré que te _ocurra_ nada malo.
    en: I won’t let anything bad happen to you.
    bg: Няма да позволя да ти се случи нищо лошо.
    de: Ich werde nicht zulassen, dass dir etwas Schlimmes passiert.
    fr: Je ne permettrai pas qu’il t’arrive du mal.
    it: Non lascerò che ti succeda niente di male.
    pt: Não vou deixar que nada de ruim aconteça com você.
    ru: Я не допущу, чтобы с тобой случилось что-то плохое.
phrases:
  - es: ¿Qué te ocurre?
    en: What’s the matter?
    bg: Какво ти е?
    de: Was ist mit dir los?
    fr: Qu’est-ce qui t’arrive ?
    it: Che cosa ti succede?
    pt: O que você tem?
    ru: Что с тобой?
  - es: ocurra lo que ocurra
    en: whatever happens
    bg: каквото и да стане
    de: was auch geschieht
    fr: quoi qu’il arrive
    it: qualunque cosa accada
    pt: aconteça o que acontecer
    ru: что бы ни случилось
