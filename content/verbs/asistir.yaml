infinitive: asistir
rank: 328
publishedAt: 2026-12-14
image: [seat, admission-tickets]
english: [attend, attends, attended, attended, attending]
meanings:
  en: [to attend, to assist]
  bg: [присъствам, оказвам помощ]
  de: [teilnehmen, beistehen]
  fr: [assister à, porter assistance]
  it: [assistere, partecipare]
  pt: [comparecer, assistir a, prestar assistência]
  ru: [присутствовать, посещать, оказывать помощь]
synonyms: [acudir, ayudar]
antonyms: [faltar]
examples:
  - form: present yo
    es: Los jueves _asisto_ a un taller de cerámica.
    en: On Thursdays I attend a pottery workshop.
    bg: В четвъртък посещавам курс по керамика.
    de: Donnerstags besuche ich einen Töpferkurs.
    fr: Le jeudi, je participe à un atelier de poterie.
    it: Il giovedì frequento un laboratorio di ceramica.
    pt: Às quintas, frequento uma oficina de cerâmica.
    ru: По четвергам я посещаю занятия по керамике.
  - form: preterite ellos
    es: Más de mil personas _asistieron_ al estreno.
    en: Over a thousand people attended the premiere.
    bg: Над хиляда души присъстваха на премиерата.
    de: Über tausend Menschen besuchten die Premiere.
    fr: Plus de mille personnes ont assisté à la première.
    it: Più di mille persone hanno assistito alla prima.
    pt: Mais de mil pessoas compareceram à estreia.
    ru: На премьере присутствовало более тысячи человек.
  - form: future vosotros
    es: ¿_Asistiréis_ a la reunión de padres?
    en: Will you all attend the parents’ meeting?
    bg: Ще присъствате ли на родителската среща?
    de: Werdet ihr am Elternabend teilnehmen?
    fr: Assisterez-vous à la réunion de parents ?
    it: Parteciperete alla riunione dei genitori?
    pt: Vocês vão comparecer à reunião de pais?
    ru: Вы придёте на родительское собрание?
phrases:
  - es: asistir a clase
    en: to attend class
    bg: посещавам занятия
    de: am Unterricht teilnehmen
    fr: assister aux cours
    it: frequentare le lezioni
    pt: assistir à aula
    ru: посещать занятия
