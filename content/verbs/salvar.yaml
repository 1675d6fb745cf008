infinitive: salvar
rank: 186
publishedAt: 2026-12-14
image: [ring-buoy, water-wave]
english: [save, saves, saved, saved, saving]
meanings:
  en: [to save (from danger), to rescue]
  bg: [спасявам]
  de: [retten]
  fr: [sauver]
  it: [salvare]
  pt: [salvar]
  ru: [спасать]
reflexive: salvarse
synonyms: [rescatar]
examples:
  - form: present ellos
    es: Los donantes de sangre _salvan_ muchas vidas.
    en: Blood donors save many lives.
    bg: Кръводарителите спасяват много животи.
    de: Blutspender retten viele Leben.
    fr: Les donneurs de sang sauvent de nombreuses vies.
    it: I donatori di sangue salvano molte vite.
    pt: Os doadores de sangue salvam muitas vidas.
    ru: Доноры крови спасают много жизней.
  - form: preterite el
    es: La socorrista _salvó_ a un niño en la playa.
    en: The lifeguard saved a boy at the beach.
    bg: Спасителката спаси едно момче на плажа.
    de: Die Rettungsschwimmerin rettete am Strand einen Jungen.
    fr: La sauveteuse a sauvé un enfant à la plage.
    it: La bagnina ha salvato un bambino in spiaggia.
    pt: A salva-vidas salvou um menino na praia.
    ru: Спасательница вытащила из воды мальчика на пляже.
  - form: presentPerfect tu
    es: ¡Me _has salvado_ con este cargador!
    en: You’ve saved me with this charger!
    bg: Спаси ме с това зарядно!
    de: Du hast mich mit diesem Ladegerät gerettet!
    fr: Tu m’as sauvé avec ce chargeur !
    it: Mi hai salvato con questo caricabatterie!
    pt: Você me salvou com este carregador!
    ru: Ты меня спас этой зарядкой!
phrases:
  - es: salvar el pellejo
    en: to save one’s skin
    bg: спасявам си кожата
    de: seine Haut retten
    fr: sauver sa peau
    it: salvare la pelle
    pt: salvar a pele
    ru: спасать свою шкуру
