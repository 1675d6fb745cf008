infinitive: eliminar
rank: 321
publishedAt: 2026-12-14
image: [wastebasket, cross-mark]
english: [eliminate, eliminates, eliminated, eliminated, eliminating]
meanings:
  en: [to eliminate, to remove, to delete]
  bg: [премахвам, елиминирам, изтривам]
  de: [beseitigen, entfernen, löschen]
  fr: [éliminer, supprimer]
  it: [eliminare]
  pt: [eliminar, excluir]
  ru: [устранять, удалять, исключать]
synonyms: [suprimir, borrar, quitar]
antonyms: [añadir, conservar]
examples:
  - form: present el
    es: El vinagre _elimina_ las manchas de cal.
    en: Vinegar removes limescale stains.
    bg: Оцетът премахва петната от котлен камък.
    de: Essig entfernt Kalkflecken.
    fr: Le vinaigre élimine les traces de calcaire.
    it: L’aceto elimina le macchie di calcare.
    pt: O vinagre elimina as manchas de calcário.
    ru: Уксус удаляет известковый налёт.
  - form: preterite ellos
    es: Los portugueses nos _eliminaron_ en cuartos de final.
    en: The Portuguese knocked us out in the quarter-finals.
    bg: Португалците ни елиминираха на четвъртфинала.
    de: Die Portugiesen haben uns im Viertelfinale aus dem Turnier geworfen.
    fr: Les Portugais nous ont éliminés en quart de finale.
    it: I portoghesi ci hanno eliminato ai quarti di finale.
    pt: Os portugueses nos eliminaram nas quartas de final.
    ru: Португальцы выбили нас в четвертьфинале.
  - form: presentPerfect yo
    es: _He eliminado_ tu correo sin querer.
    en: I’ve deleted your email by accident.
    bg: Изтрих имейла ти, без да искам.
    de: Ich habe deine E-Mail aus Versehen gelöscht.
    fr: J’ai supprimé ton mail sans le faire exprès.
    it: Ho eliminato la tua mail per sbaglio.
    pt: Excluí seu e-mail sem querer.
    ru: Я нечаянно удалил твоё письмо.
phrases:
  - es: eliminar de raíz
    en: to root out
    bg: изкоренявам
    de: mit der Wurzel ausrotten
    fr: éliminer à la racine
    it: eliminare alla radice
    pt: eliminar pela raiz
    ru: искоренить
