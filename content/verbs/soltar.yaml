infinitive: soltar
rank: 452
publishedAt: 2026-12-14
image: [hand-with-fingers-splayed, balloon]
english: [let go, lets go, let go, let go, letting go]
meanings:
  en: [to let go of, to release]
  bg: [пускам, освобождавам]
  de: [loslassen, freilassen]
  fr: [lâcher, relâcher]
  it: [lasciare andare, mollare, liberare]
  pt: [soltar, largar]
  ru: [отпускать, выпускать]
reflexive: soltarse
synonyms: [liberar, desatar]
antonyms: [agarrar, sujetar]
examples:
  - form: present yo
    es: En el monte _suelto_ al perro para que corra.
    en: In the hills I let the dog off the lead so he can run.
    bg: В планината пускам кучето да потича.
    de: In den Bergen lasse ich den Hund frei laufen.
    fr: En montagne, je lâche le chien pour qu’il coure.
    it: In montagna lascio libero il cane perché corra.
    pt: Na montanha solto o cachorro para ele correr.
    ru: В горах я отпускаю собаку побегать.
  - form: preterite ellos
    es: Los biólogos _soltaron_ dos linces en el parque.
    en: The biologists released two lynxes in the park.
    bg: Биолозите пуснаха два риса в парка.
    de: Die Biologen ließen im Park zwei Luchse frei.
    fr: Les biologistes ont relâché deux lynx dans le parc.
    it: I biologi hanno liberato due linci nel parco.
    pt: Os biólogos soltaram dois linces no parque.
    ru: Биологи выпустили в парке двух рысей.
  - form: negativeImperative tu
    es: Pase lo que pase, _no sueltes_ la cuerda.
    en: Whatever happens, don’t let go of the rope.
    bg: Каквото и да стане, не пускай въжето.
    de: Was auch passiert, lass das Seil nicht los.
    fr: Quoi qu’il arrive, ne lâche pas la corde.
    it: Qualunque cosa succeda, non mollare la corda.
    pt: Aconteça o que acontecer, não solte a corda.
    ru: Что бы ни случилось, не отпускай верёвку.
phrases:
  - es: soltar una carcajada
    en: to burst out laughing
    bg: избухвам в смях
    de: laut auflachen
    fr: éclater de rire
    it: scoppiare a ridere
    pt: soltar uma gargalhada
    ru: расхохотаться
