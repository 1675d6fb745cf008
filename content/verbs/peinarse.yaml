infinitive: peinarse
rank: 281
publishedAt: 2026-12-14
image: [woman-curly-hair, hair-pick]
english:
  [comb one's hair, combs one's hair, combed one's hair, combed one's hair, combing one's hair]
meanings:
  en: [to comb one’s hair, to do one’s hair]
  bg: [реша се, правя си прическа]
  de: [sich kämmen, sich frisieren]
  fr: [se peigner, se coiffer]
  it: [pettinarsi]
  pt: [pentear-se]
  ru: [причёсываться]
antonyms: [despeinarse]
examples:
  - form: present yo
    es: Cuando tengo prisa, _me peino_ en el ascensor.
    en: When I’m in a hurry, I comb my hair in the lift.
    bg: Когато бързам, се реша в асансьора.
    de: Wenn ich es eilig habe, kämme ich mich im Aufzug.
    fr: Quand je suis pressé, je me coiffe dans l’ascenseur.
    it: Quando ho fretta, mi pettino in ascensore.
    pt: Quando estou com pressa, me penteio no elevador.
    ru: Когда я спешу, я причёсываюсь в лифте.
  - form: preterite ellos
    es: Las gemelas _se peinaron_ igual para la foto.
    en: The twins did their hair the same way for the photo.
    bg: Близначките си направиха еднакви прически за снимката.
    de: Die Zwillinge haben sich für das Foto gleich frisiert.
    fr: Les jumelles se sont coiffées de la même façon pour la photo.
    it: Le gemelle si sono pettinate allo stesso modo per la foto.
    pt: As gêmeas se pentearam do mesmo jeito para a foto.
    ru: Близняшки одинаково причесались для фотографии.
  - form: imperative tu
    es: _Péinate_ un poco antes de salir.
    en: Give your hair a quick comb before you go out.
    bg: Среши се малко, преди да излезеш.
    de: Kämm dich ein bisschen, bevor du rausgehst.
    fr: Donne-toi un coup de peigne avant de sortir.
    it: Pettinati un po’ prima di uscire.
    pt: Penteie um pouco o cabelo antes de sair.
    ru: Причешись немного перед выходом.
phrases:
  - es: peinarse con raya en medio
    en: to part one’s hair in the middle
    bg: реша се на път по средата
    de: einen Mittelscheitel tragen
    fr: se coiffer avec la raie au milieu
    it: pettinarsi con la riga in mezzo
    pt: repartir o cabelo ao meio
    ru: причёсываться на прямой пробор
