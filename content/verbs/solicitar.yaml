infinitive: solicitar
rank: 305
publishedAt: 2026-12-14
image: [clipboard, incoming-envelope]
english: [request, requests, requested, requested, requesting]
meanings:
  en: [to request, to apply for]
  bg: [заявявам (искане), кандидатствам за]
  de: [beantragen, sich bewerben um]
  fr: [demander, solliciter]
  it: [richiedere, fare domanda di]
  pt: [solicitar, requerer]
  ru: [запрашивать, подавать заявку]
synonyms: [pedir]
examples:
  - form: present ellos
    es: Cada año miles de estudiantes _solicitan_ esta beca.
    en: Every year thousands of students apply for this grant.
    bg: Всяка година хиляди студенти кандидатстват за тази стипендия.
    de: Jedes Jahr bewerben sich Tausende Studierende um dieses Stipendium.
    fr: Chaque année, des milliers d’étudiants demandent cette bourse.
    it: Ogni anno migliaia di studenti richiedono questa borsa di studio.
    pt: Todo ano milhares de estudantes solicitam esta bolsa.
    ru: Каждый год тысячи студентов подают заявку на эту стипендию.
  - form: preterite el
    es: El piloto _solicitó_ permiso para aterrizar.
    en: The pilot requested permission to land.
    bg: Пилотът поиска разрешение за кацане.
    de: Der Pilot bat um Landeerlaubnis.
    fr: Le pilote a demandé l’autorisation d’atterrir.
    it: Il pilota ha chiesto il permesso di atterrare.
    pt: O piloto solicitou permissão para pousar.
    ru: Пилот запросил разрешение на посадку.
  - form: presentPerfect tu
    es: ¿_Has solicitado_ ya el visado?
    en: Have you applied for the visa yet?
    bg: Подаде ли вече документи за виза?
    de: Hast du das Visum schon beantragt?
    fr: Tu as déjà demandé le visa ?
    it: Hai già richiesto il visto?
    pt: Você já solicitou o visto?
    ru: Ты уже подал документы на визу?
phrases:
  - es: solicitar cita previa
    en: to book an appointment
    bg: записвам си час
    de: einen Termin vereinbaren
    fr: prendre rendez-vous
    it: prenotare un appuntamento
    pt: agendar um horário
    ru: записаться на приём
