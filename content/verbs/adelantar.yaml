infinitive: adelantar
rank: 460
publishedAt: 2026-12-14
image: [racing-car, tractor]
english: [overtake, overtakes, overtook, overtaken, overtaking]
meanings:
  en: [to overtake, to bring forward, to put forward (a clock)]
  bg: [изпреварвам, премествам за по-рано]
  de: [überholen, vorverlegen, vorstellen (Uhr)]
  fr: [dépasser, avancer]
  it: [sorpassare, anticipare]
  pt: [ultrapassar, adiantar]
  ru: [обгонять, переносить на более ранний срок]
reflexive: adelantarse
synonyms: [anticipar, rebasar]
antonyms: [retrasar, atrasar]
examples:
  - form: present nosotros
    es: Cada marzo _adelantamos_ los relojes una hora.
    en: Every March we put the clocks forward an hour.
    bg: Всеки март местим часовниците с час напред.
    de: Jeden März stellen wir die Uhren eine Stunde vor.
    fr: Chaque année en mars, nous avançons les montres d’une heure.
    it: Ogni marzo mettiamo gli orologi avanti di un’ora.
    pt: Todo mês de março adiantamos os relógios uma hora.
    ru: Каждый март мы переводим часы на час вперёд.
  - form: preterite el
    es: Una furgoneta nos _adelantó_ por la derecha.
    en: A van overtook us on the right.
    bg: Един микробус ни изпревари отдясно.
    de: Ein Lieferwagen hat uns rechts überholt.
    fr: Une camionnette nous a doublés par la droite.
    it: Un furgone ci ha sorpassato a destra.
    pt: Uma van nos ultrapassou pela direita.
    ru: Фургон обогнал нас справа.
  - form: presentPerfect ellos
    es: Me _han adelantado_ la cita al martes.
    en: They have brought my appointment forward to Tuesday.
    bg: Преместиха часа ми за по-рано, във вторник.
    de: Sie haben meinen Termin auf Dienstag vorverlegt.
    fr: Ils ont avancé mon rendez-vous à mardi.
    it: Mi hanno anticipato l’appuntamento a martedì.
    pt: Adiantaram minha consulta para terça-feira.
    ru: Мне перенесли приём на более ранний срок — на вторник.
phrases:
  - es: adelantar acontecimientos
    en: to get ahead of oneself
    bg: изпреварвам събитията
    de: den Ereignissen vorgreifen
    fr: anticiper sur les événements
    it: precorrere gli eventi
    pt: antecipar os acontecimentos
    ru: опережать события
