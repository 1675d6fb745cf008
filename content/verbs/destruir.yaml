infinitive: destruir
rank: 318
publishedAt: 2026-12-14
image: [derelict-house, collision]
english: [destroy, destroys, destroyed, destroyed, destroying]
meanings:
  en: [to destroy]
  bg: [унищожавам, разрушавам]
  de: [zerstören, vernichten]
  fr: [détruire]
  it: [distruggere]
  pt: [destruir]
  ru: [разрушать, уничтожать]
synonyms: [destrozar, arrasar]
antonyms: [construir, crear]
examples:
  - form: present ellos
    es: Los incendios _destruyen_ miles de hectáreas cada verano.
    en: Fires destroy thousands of hectares every summer.
    bg: Пожарите унищожават хиляди хектари всяко лято.
    de: Brände vernichten jeden Sommer Tausende Hektar.
    fr: Les incendies détruisent des milliers d’hectares chaque été.
    it: Gli incendi distruggono migliaia di ettari ogni estate.
    pt: Os incêndios destroem milhares de hectares todo verão.
    ru: Каждое лето пожары уничтожают тысячи гектаров.
  - form: preterite el
    es: Una ola _destruyó_ nuestro castillo de arena.
    en: A wave destroyed our sandcastle.
    bg: Една вълна разруши пясъчния ни замък.
    de: Eine Welle hat unsere Sandburg zerstört.
    fr: Une vague a détruit notre château de sable.
    it: Un’onda ha distrutto il nostro castello di sabbia.
    pt: Uma onda destruiu nosso castelo de areia.
    ru: Волна разрушила наш песочный замок.
  - form: presentProgressive nosotros
    es: _Estamos destruyendo_ los océanos con tanto plástico.
    en: We’re destroying the oceans with all this plastic.
    bg: Унищожаваме океаните с толкова пластмаса.
    de: Mit so viel Plastik zerstören wir die Ozeane.
    fr: Nous sommes en train de détruire les océans avec tout ce plastique.
    it: Stiamo distruggendo gli oceani con tutta questa plastica.
    pt: Estamos destruindo os oceanos com tanto plástico.
    ru: Всем этим пластиком мы губим океаны.
phrases:
  - es: destruir pruebas
    en: to destroy evidence
    bg: унищожавам доказателства
    de: Beweise vernichten
    fr: détruire des preuves
    it: distruggere le prove
    pt: destruir provas
    ru: уничтожать улики
