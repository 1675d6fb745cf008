infinitive: acudir
rank: 338
publishedAt: 2026-12-14
image: [man-running mirrored, hospital]
english: [turn up, turns up, turned up, turned up, turning up]
meanings:
  en: [to turn up, to go (to a place), to turn to (for help)]
  bg: [явявам се, отивам, обръщам се (за помощ)]
  de: [hingehen, erscheinen, sich wenden an]
  fr: [se rendre, accourir, s’adresser à]
  it: [recarsi, accorrere, rivolgersi]
  pt: [comparecer, acudir, recorrer]
  ru: [приходить, являться, обращаться (за помощью)]
synonyms: [asistir, presentarse, recurrir]
antonyms: [faltar]
examples:
  - form: present yo
    es: Cuando necesito consejo, _acudo_ a mi tía.
    en: When I need advice, I turn to my aunt.
    bg: Когато имам нужда от съвет, се обръщам към леля си.
    de: Wenn ich Rat brauche, wende ich mich an meine Tante.
    fr: Quand j’ai besoin d’un conseil, je m’adresse à ma tante.
    it: Quando ho bisogno di un consiglio, mi rivolgo a mia zia.
    pt: Quando preciso de conselho, recorro à minha tia.
    ru: Когда мне нужен совет, я обращаюсь к тёте.
  - form: preterite ellos
    es: Miles de personas _acudieron_ a la manifestación.
    en: Thousands of people turned up for the demonstration.
    bg: Хиляди хора дойдоха на демонстрацията.
    de: Tausende Menschen kamen zur Demonstration.
    fr: Des milliers de personnes se sont rendues à la manifestation.
    it: Migliaia di persone sono accorse alla manifestazione.
    pt: Milhares de pessoas compareceram à manifestação.
    ru: На демонстрацию пришли тысячи людей.
  - form: imperative el
    es: Si el dolor continúa, _acuda_ a su médico.
    en: If the pain continues, see your doctor.
    bg: Ако болката продължава, обърнете се към лекаря си.
    de: Wenn die Schmerzen anhalten, suchen Sie Ihren Arzt auf.
    fr: Si la douleur persiste, consultez votre médecin.
    it: Se il dolore continua, si rivolga al suo medico.
    pt: Se a dor continuar, procure seu médico.
    ru: Если боль не пройдёт, обратитесь к врачу.
phrases:
  - es: acudir a una cita
    en: to keep an appointment
    bg: явявам се на среща
    de: zu einem Termin erscheinen
    fr: se rendre à un rendez-vous
    it: presentarsi a un appuntamento
    pt: comparecer a um compromisso
    ru: прийти на встречу
