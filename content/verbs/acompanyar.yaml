infinitive: acompañar
rank: 163
publishedAt: 2026-12-14
image: [busts-in-silhouette, footprints]
english: [accompany, accompanies, accompanied, accompanied, accompanying]
meanings:
  en: [to accompany, to go with]
  bg: [придружавам, изпращам]
  de: [begleiten]
  fr: [accompagner]
  it: [accompagnare]
  pt: [acompanhar]
  ru: [сопровождать, провожать]
synonyms: [escoltar]
examples:
  - form: present tu
    es: ¿Me _acompañas_ a la farmacia?
    en: Will you come with me to the chemist’s?
    bg: Ще ме придружиш ли до аптеката?
    de: Begleitest du mich zur Apotheke?
    fr: Tu m’accompagnes à la pharmacie ?
    it: Mi accompagni in farmacia?
    pt: Você me acompanha até a farmácia?
    ru: Сходишь со мной в аптеку?
  - form: preterite yo
    es: _Acompañé_ a mi abuela al oculista.
    en: I went with my grandmother to the eye doctor.
    bg: Придружих баба си до очния лекар.
    de: Ich habe meine Großmutter zum Augenarzt begleitet.
    fr: J’ai accompagné ma grand-mère chez l’ophtalmologue.
    it: Ho accompagnato mia nonna dall’oculista.
    pt: Acompanhei minha avó ao oftalmologista.
    ru: Я сходил с бабушкой к окулисту.
  - form: future ellos
    es: Dos profesores _acompañarán_ al grupo durante la excursión.
    en: Two teachers will accompany the group on the trip.
    bg: Двама учители ще придружават групата по време на екскурзията.
    de: Zwei Lehrer werden die Gruppe auf dem Ausflug begleiten.
    fr: Deux professeurs accompagneront le groupe pendant l’excursion.
    it: Due insegnanti accompagneranno il gruppo durante la gita.
    pt: Dois professores acompanharão o grupo durante a excursão.
    ru: Во время экскурсии группу будут сопровождать два учителя.
phrases:
  - es: te acompaño en el sentimiento
    en: I am sorry for your loss
    bg: моите съболезнования
    de: mein Beileid
    fr: toutes mes condoléances
    it: ti faccio le mie condoglianze
    pt: meus pêsames
    ru: прими мои соболезнования
