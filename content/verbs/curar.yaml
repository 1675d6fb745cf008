infinitive: curar
rank: 560
publishedAt: 2026-12-14
image: [mending-heart, pill]
english: [cure, cures, cured, cured, curing]
meanings:
  en: [to cure, to heal, to treat (an illness)]
  bg: [лекувам, изцелявам]
  de: [heilen, behandeln]
  fr: [guérir, soigner]
  it: [curare, guarire]
  pt: [curar, tratar]
  ru: [лечить, вылечивать]
reflexive: curarse
synonyms: [sanar, tratar]
antonyms: [herir]
examples:
  - form: present ellos
    es: Los antibióticos no _curan_ la gripe.
    en: Antibiotics don’t cure flu.
    bg: Антибиотиците не лекуват грипа.
    de: Antibiotika heilen keine Grippe.
    fr: Les antibiotiques ne guérissent pas la grippe.
    it: Gli antibiotici non curano l’influenza.
    pt: Antibióticos não curam a gripe.
    ru: Антибиотики не лечат грипп.
  - form: preterite el
    es: La veterinaria le _curó_ la pata al gato.
    en: The vet treated the cat’s paw.
    bg: Ветеринарката излекува лапата на котката.
    de: Die Tierärztin behandelte die Pfote der Katze.
    fr: La vétérinaire a soigné la patte du chat.
    it: La veterinaria ha curato la zampa al gatto.
    pt: A veterinária tratou a pata do gato.
    ru: Ветеринар вылечила коту лапу.
  - form: nearFuture yo
    es: Siéntate, que te _voy a curar_ esa herida.
    en: Sit down; I’m going to dress that wound for you.
    bg: Седни, ще ти обработя раната.
    de: Setz dich, ich versorge dir die Wunde.
    fr: Assieds-toi, je vais te soigner cette plaie.
    it: Siediti, ora ti medico quella ferita.
    pt: Sente-se, vou cuidar desse machucado.
    ru: Садись, я обработаю тебе рану.
phrases:
  - es: más vale prevenir que curar
    en: prevention is better than cure
    bg: по-добре да се предпазиш, отколкото да се лекуваш
    de: vorbeugen ist besser als heilen
    fr: mieux vaut prévenir que guérir
    it: prevenire è meglio che curare
    pt: é melhor prevenir do que remediar
    ru: лучше предупредить, чем лечить
