infinitive: matricularse
rank: 424
publishedAt: 2026-12-14
image: [school, memo]
english: [enrol, enrols, enrolled, enrolled, enrolling]
meanings:
  en: [to enrol, to register]
  bg: [записвам се (за обучение)]
  de: [sich einschreiben, sich anmelden]
  fr: [s’inscrire]
  it: [iscriversi, immatricolarsi]
  pt: [matricular-se]
  ru: [записываться (на курс), поступать (в учебное заведение)]
synonyms: [inscribirse, apuntarse]
examples:
  - form: present ellos
    es: Cada año _se matriculan_ más alumnos extranjeros.
    en: More foreign students enrol every year.
    bg: Всяка година се записват все повече чуждестранни студенти.
    de: Jedes Jahr schreiben sich mehr ausländische Studierende ein.
    fr: Chaque année, davantage d’étudiants étrangers s’inscrivent.
    it: Ogni anno si iscrivono più studenti stranieri.
    pt: A cada ano, mais alunos estrangeiros se matriculam.
    ru: С каждым годом поступает всё больше иностранных студентов.
  - form: preterite tu
    es: ¿Al final _te matriculaste_ en Derecho?
    en: Did you enrol in law in the end?
    bg: В крайна сметка записа ли право?
    de: Hast du dich am Ende für Jura eingeschrieben?
    fr: Finalement, tu t’es inscrit en droit ?
    it: Alla fine ti sei iscritto a Giurisprudenza?
    pt: Afinal, você se matriculou em Direito?
    ru: Ты в итоге поступил на юридический?
  - form: nearFuture yo
    es: En septiembre _me voy a matricular_ en la autoescuela.
    en: In September I’m going to enrol at the driving school.
    bg: През септември ще се запиша на шофьорски курс.
    de: Im September werde ich mich in der Fahrschule anmelden.
    fr: En septembre, je vais m’inscrire à l’auto-école.
    it: A settembre mi iscriverò a scuola guida.
    pt: Em setembro vou me matricular na autoescola.
    ru: В сентябре я собираюсь записаться в автошколу.
phrases:
  - es: matricularse en un curso
    en: to enrol on a course
    bg: записвам се на курс
    de: sich für einen Kurs anmelden
    fr: s’inscrire à un cours
    it: iscriversi a un corso
    pt: matricular-se em um curso
    ru: записываться на курс
