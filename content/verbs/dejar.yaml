infinitive: dejar
rank: 15
publishedAt: 2026-12-14
image: [luggage, footprints]
english: [leave, leaves, left, left, leaving]
meanings:
  en: [to leave, to let, to stop doing]
  bg: [оставям, позволявам, преставам]
  de: [lassen, verlassen, aufhören]
  fr: [laisser, quitter, arrêter de]
  it: [lasciare, permettere, smettere]
  pt: [deixar, parar de]
  ru: [оставлять, позволять, переставать]
reflexive: dejarse
synonyms: [abandonar, permitir]
antonyms: [coger]
examples:
  - form: present yo
    es: Siempre _dejo_ la bici en el patio.
    en: I always leave my bike in the courtyard.
    bg: Винаги оставям колелото в двора.
    de: Ich lasse das Fahrrad immer im Hof.
    fr: Je laisse toujours mon vélo dans la cour.
    it: Lascio sempre la bici in cortile.
    pt: Sempre deixo a bicicleta no pátio.
    ru: Я всегда оставляю велосипед во дворе.
  - form: preterite tu
    es: ¿Dónde _dejaste_ anoche el cargador?
    en: Where did you leave the charger last night?
    bg: Къде остави зарядното снощи?
    de: Wo hast du gestern Abend das Ladegerät gelassen?
    fr: Où as-tu laissé le chargeur hier soir ?
    it: Dove hai lasciato il caricabatterie ieri sera?
    pt: Onde você deixou o carregador ontem à noite?
    ru: Где ты вчера вечером оставил зарядку?
  - form: imperfect ellos
    es: Mis padres no me _dejaban_ salir entre semana.
    en: My parents didn’t use to let me go out during the week.
    bg: Родителите ми не ме пускаха да излизам през седмицата.
    de: Meine Eltern ließen mich unter der Woche nicht ausgehen.
    fr: Mes parents ne me laissaient pas sortir en semaine.
    it: I miei non mi lasciavano uscire durante la settimana.
    pt: Meus pais não me deixavam sair durante a semana.
    ru: Родители не отпускали меня гулять по будням.
  - form: future nosotros
    es: _Dejaremos_ las maletas en recepción hasta la tarde.
    en: We’ll leave our suitcases at reception until the afternoon.
    bg: Ще оставим куфарите на рецепцията до следобед.
    de: Wir werden die Koffer bis zum Nachmittag an der Rezeption lassen.
    fr: Nous laisserons les valises à la réception jusqu’à cet après-midi.
    it: Lasceremo le valigie alla reception fino al pomeriggio.
    pt: Vamos deixar as malas na recepção até a tarde.
    ru: Мы оставим чемоданы на стойке регистрации до вечера.
  - form: presentProgressive el
    es: El perro _está dejando_ huellas por todo el pasillo.
    en: The dog is leaving paw prints all down the hall.
    bg: Кучето оставя следи по целия коридор.
    de: Der Hund hinterlässt gerade Spuren im ganzen Flur.
    fr: Le chien est en train de laisser des traces dans tout le couloir.
    it: Il cane sta lasciando impronte in tutto il corridoio.
    pt: O cachorro está deixando pegadas pelo corredor todo.
    ru: Собака оставляет следы по всему коридору.
  - form: presentSubjunctive vosotros
    es: Os pido que _dejéis_ de gritar.
    en: I’m asking you all to stop shouting.
    bg: Моля ви да спрете да викате.
    de: Ich bitte euch, mit dem Schreien aufzuhören.
    fr: Je vous demande d’arrêter de crier.
    it: Vi chiedo di smettere di urlare.
    pt: Peço que vocês parem de gritar.
    ru: Прошу вас перестать кричать.
phrases:
  - es: dejar en paz
    en: to leave alone
    bg: оставям на мира
    de: in Ruhe lassen
    fr: laisser tranquille
    it: lasciare in pace
    pt: deixar em paz
    ru: оставить в покое
  - es: dejar plantado a alguien
    en: to stand someone up
    bg: връзвам тенекия на някого
    de: jemanden versetzen
    fr: poser un lapin à quelqu’un
    it: dare buca a qualcuno
    pt: dar um bolo em alguém
    ru: не прийти на встречу с кем-либо
