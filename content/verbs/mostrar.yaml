infinitive: mostrar
rank: 67
publishedAt: 2026-12-14
image: [framed-picture, backhand-index-pointing-left]
english: [show, shows, showed, shown, showing]
meanings:
  en: [to show, to display]
  bg: [показвам, проявявам]
  de: [zeigen]
  fr: [montrer]
  it: [mostrare]
  pt: [mostrar]
  ru: [показывать, проявлять]
reflexive: mostrarse
synonyms: [enseñar, exhibir]
antonyms: [ocultar, esconder]
examples:
  - form: present el
    es: Este mapa _muestra_ todas las rutas del parque.
    en: This map shows all the trails in the park.
    bg: Тази карта показва всички маршрути в парка.
    de: Diese Karte zeigt alle Wanderwege des Parks.
    fr: Cette carte montre tous les sentiers du parc.
    it: Questa mappa mostra tutti i percorsi del parco.
    pt: Este mapa mostra todas as trilhas do parque.
    ru: На этой карте показаны все маршруты парка.
  - form: preterite nosotros
    es: Al llegar a la frontera, _mostramos_ los pasaportes.
    en: When we reached the border, we showed our passports.
    bg: Когато стигнахме до границата, показахме паспортите си.
    de: An der Grenze zeigten wir unsere Pässe.
    fr: En arrivant à la frontière, nous avons montré nos passeports.
    it: Arrivati al confine, abbiamo mostrato i passaporti.
    pt: Ao chegar à fronteira, mostramos os passaportes.
    ru: Подъехав к границе, мы показали паспорта.
  - form: imperfect tu
    es: Antes nunca _mostrabas_ tus sentimientos.
    en: You never used to show your feelings.
    bg: Преди никога не показваше чувствата си.
    de: Früher hast du nie deine Gefühle gezeigt.
    fr: Avant, tu ne montrais jamais tes sentiments.
    it: Prima non mostravi mai i tuoi sentimenti.
    pt: Antes você nunca mostrava seus sentimentos.
    ru: Раньше ты никогда не показывал своих чувств.
  - form: future yo
    es: A continuación les _mostraré_ la sala del trono.
    en: Next I will show you the throne room.
    bg: Сега ще ви покажа тронната зала.
    de: Als Nächstes werde ich Ihnen den Thronsaal zeigen.
    fr: Je vous montrerai ensuite la salle du trône.
    it: Ora vi mostrerò la sala del trono.
    pt: A seguir, mostrarei aos senhores a sala do trono.
    ru: Далее я покажу вам тронный зал.
  - form: presentProgressive ellos
    es: Los niños _están mostrando_ mucho interés por el ajedrez.
    en: The children are showing a lot of interest in chess.
    bg: Децата проявяват голям интерес към шаха.
    de: Die Kinder zeigen zurzeit großes Interesse an Schach.
    fr: Les enfants montrent beaucoup d’intérêt pour les échecs.
    it: I bambini stanno mostrando molto interesse per gli scacchi.
    pt: As crianças estão mostrando muito interesse pelo xadrez.
    ru: Дети проявляют большой интерес к шахматам.
  - form: presentSubjunctive vosotros
    es: Os pedirán que _mostréis_ el billete al subir.
    en: They will ask you all to show your tickets as you board.
    bg: Ще ви помолят да покажете билета си при качване.
    de: Man wird euch bitten, beim Einsteigen die Fahrkarte zu zeigen.
    fr: On vous demandera de montrer votre billet en montant.
    it: Vi chiederanno di mostrare il biglietto quando salite.
    pt: Vão pedir que vocês mostrem a passagem ao embarcar.
    ru: При посадке вас попросят показать билет.
phrases:
  - es: mostrar respeto
    en: to show respect
    bg: проявявам уважение
    de: Respekt zeigen
    fr: faire preuve de respect
    it: mostrare rispetto
    pt: mostrar respeito
    ru: проявлять уважение
  - es: mostrar el camino
    en: to show the way
    bg: показвам пътя
    de: den Weg zeigen
    fr: montrer le chemin
    it: mostrare la strada
    pt: mostrar o caminho
    ru: показывать дорогу
