infinitive: publicar
rank: 161
publishedAt: 2026-12-14
image: [newspaper, outbox-tray]
english: [publish, publishes, published, published, publishing]
meanings:
  en: [to publish, to post]
  bg: [публикувам, издавам]
  de: [veröffentlichen, posten]
  fr: [publier]
  it: [pubblicare]
  pt: [publicar, postar]
  ru: [публиковать, издавать]
synonyms: [editar, difundir]
examples:
  - form: present tu
    es: ¿Por qué _publicas_ tantas fotos de tu gato?
    en: Why do you post so many photos of your cat?
    bg: Защо публикуваш толкова много снимки на котката си?
    de: Warum postest du so viele Fotos von deiner Katze?
    fr: Pourquoi tu publies autant de photos de ton chat ?
    it: Perché pubblichi così tante foto del tuo gatto?
    pt: Por que você posta tantas fotos do seu gato?
    ru: Зачем ты выкладываешь столько фотографий своего кота?
  - form: preterite el
    es: El periódico _publicó_ mi carta el domingo.
    en: The newspaper published my letter on Sunday.
    bg: Вестникът публикува писмото ми в неделя.
    de: Die Zeitung hat am Sonntag meinen Brief veröffentlicht.
    fr: Le journal a publié ma lettre dimanche.
    it: Il giornale ha pubblicato la mia lettera domenica.
    pt: O jornal publicou minha carta no domingo.
    ru: В воскресенье газета опубликовала моё письмо.
  - form: presentPerfect ellos
    es: Todavía no _han publicado_ las notas del examen.
    en: They haven’t published the exam results yet.
    bg: Още не са публикували оценките от изпита.
    de: Sie haben die Prüfungsnoten noch nicht veröffentlicht.
    fr: Ils n’ont pas encore publié les notes de l’examen.
    it: Non hanno ancora pubblicato i voti dell’esame.
    pt: Ainda não publicaram as notas da prova.
    ru: Оценки за экзамен ещё не опубликовали.
phrases:
  - es: publicar un anuncio
    en: to place an advert
    bg: пускам обява
    de: eine Anzeige aufgeben
    fr: publier une annonce
    it: pubblicare un annuncio
    pt: publicar um anúncio
    ru: разместить объявление
