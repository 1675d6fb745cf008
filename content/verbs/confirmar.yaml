infinitive: confirmar
rank: 216
publishedAt: 2026-12-14
image: [check-mark, e-mail]
english: [confirm, confirms, confirmed, confirmed, confirming]
meanings:
  en: [to confirm]
  bg: [потвърждавам]
  de: [bestätigen]
  fr: [confirmer]
  it: [confermare]
  pt: [confirmar]
  ru: [подтверждать]
synonyms: [corroborar, ratificar]
antonyms: [desmentir, negar]
examples:
  - form: present yo
    es: Mañana te _confirmo_ la hora de la cena.
    en: I’ll confirm the time of the dinner with you tomorrow.
    bg: Утре ще ти потвърдя часа на вечерята.
    de: Morgen bestätige ich dir die Uhrzeit für das Abendessen.
    fr: Je te confirme demain l’heure du dîner.
    it: Domani ti confermo l’ora della cena.
    pt: Amanhã te confirmo o horário do jantar.
    ru: Завтра я подтвержу тебе время ужина.
  - form: preterite ellos
    es: Los análisis _confirmaron_ el diagnóstico.
    en: The tests confirmed the diagnosis.
    bg: Изследванията потвърдиха диагнозата.
    de: Die Tests bestätigten die Diagnose.
    fr: Les analyses ont confirmé le diagnostic.
    it: Le analisi hanno confermato la diagnosi.
    pt: Os exames confirmaram o diagnóstico.
    ru: Анализы подтвердили диагноз.
  - form: presentPerfect vosotros
    es: ¿Ya _habéis confirmado_ la reserva del hotel?
    en: Have you all confirmed the hotel booking yet?
    bg: Потвърдихте ли вече резервацията за хотела?
    de: Habt ihr die Hotelbuchung schon bestätigt?
    fr: Vous avez déjà confirmé la réservation de l’hôtel ?
    it: Avete già confermato la prenotazione dell’albergo?
    pt: Vocês já confirmaram a reserva do hotel?
    ru: Вы уже подтвердили бронь в гостинице?
phrases:
  - es: la excepción que confirma la regla
    en: the exception that proves the rule
    bg: изключението, което потвърждава правилото
    de: die Ausnahme, die die Regel bestätigt
    fr: l’exception qui confirme la règle
    it: l’eccezione che conferma la regola
    pt: a exceção que confirma a regra
    ru: исключение, подтверждающее правило
