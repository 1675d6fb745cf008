infinitive: inscribirse
rank: 595
publishedAt: 2027-05-31
image: [clipboard, school]
english: [sign up, signs up, signed up, signed up, signing up]
meanings:
  en: [to sign up, to enrol, to register]
  bg: [записвам се, регистрирам се]
  de: [sich anmelden, sich einschreiben]
  fr: [s’inscrire]
  it: [iscriversi]
  pt: [inscrever-se]
  ru: [записываться, регистрироваться]
synonyms: [apuntarse, matricularse, registrarse]
antonyms: [borrarse]
examples:
  - form: present ellos
    es: Cada año _se inscriben_ más mujeres en el torneo.
    en: More women sign up for the tournament every year.
    bg: Всяка година все повече жени се записват за турнира.
    de: Jedes Jahr melden sich mehr Frauen für das Turnier an.
    fr: Chaque année, plus de femmes s’inscrivent au tournoi.
    it: Ogni anno si iscrivono più donne al torneo.
    pt: A cada ano, mais mulheres se inscrevem no torneio.
    ru: С каждым годом на турнир записывается всё больше женщин.
  - form: preterite yo
    es: En octubre _me inscribí_ en un curso de cerámica.
    en: In October I enrolled on a pottery course.
    bg: През октомври се записах на курс по керамика.
    de: Im Oktober habe ich mich für einen Töpferkurs angemeldet.
    fr: En octobre, je me suis inscrit à un cours de poterie.
    it: A ottobre mi sono iscritto a un corso di ceramica.
    pt: Em outubro, eu me inscrevi em um curso de cerâmica.
    ru: В октябре я записался на курсы керамики.
  - form: presentPerfect tu
    es: ¿Ya _te has inscrito_ en la maratón?
    en: Have you signed up for the marathon yet?
    bg: Записа ли се вече за маратона?
    de: Hast du dich schon für den Marathon angemeldet?
    fr: Tu t’es déjà inscrit au marathon ?
    it: Ti sei già iscritto alla maratona?
    pt: Você já se inscreveu na maratona?
    ru: Ты уже записался на марафон?
phrases:
  - es: inscribirse en el paro
    en: to register as unemployed
    bg: регистрирам се като безработен
    de: sich arbeitslos melden
    fr: s’inscrire au chômage
    it: iscriversi alle liste di disoccupazione
    pt: cadastrar-se como desempregado
    ru: вставать на учёт по безработице
