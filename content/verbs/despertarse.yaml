infinitive: despertarse
rank: 286
publishedAt: 2026-12-14
image: [yawning-face, alarm-clock]
english: [wake up, wakes up, woke up, woken up, waking up]
meanings:
  en: [to wake up]
  bg: [събуждам се]
  de: [aufwachen]
  fr: [se réveiller]
  it: [svegliarsi]
  pt: [acordar, despertar]
  ru: [просыпаться]
synonyms: [despertar]
antonyms: [dormirse]
examples:
  - form: present el
    es: El bebé _se despierta_ cada tres horas.
    en: The baby wakes up every three hours.
    bg: Бебето се събужда на всеки три часа.
    de: Das Baby wacht alle drei Stunden auf.
    fr: Le bébé se réveille toutes les trois heures.
    it: Il bambino si sveglia ogni tre ore.
    pt: O bebê acorda a cada três horas.
    ru: Малыш просыпается каждые три часа.
  - form: preterite nosotros
    es: Anoche _nos despertamos_ con los truenos.
    en: The thunder woke us up last night.
    bg: Снощи се събудихме от гръмотевиците.
    de: Letzte Nacht sind wir vom Donner aufgewacht.
    fr: Cette nuit, nous avons été réveillés par le tonnerre.
    it: Stanotte ci siamo svegliati per i tuoni.
    pt: Ontem à noite acordamos com os trovões.
    ru: Прошлой ночью мы проснулись от грома.
  - form: imperative tu
    es: ¡_Despiértate_, que son casi las nueve!
    en: Wake up, it’s nearly nine!
    bg: Събуди се, почти девет е!
    de: Wach auf, es ist fast neun!
    fr: Réveille-toi, il est presque neuf heures !
    it: Svegliati, sono quasi le nove!
    pt: Acorde, são quase nove horas!
    ru: Просыпайся, уже почти девять!
phrases:
  - es: despertarse de golpe
    en: to wake with a start
    bg: събуждам се внезапно
    de: aus dem Schlaf hochschrecken
    fr: se réveiller en sursaut
    it: svegliarsi di colpo
    pt: acordar de repente
    ru: резко просыпаться
