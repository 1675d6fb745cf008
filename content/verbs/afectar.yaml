infinitive: afectar
rank: 166
publishedAt: 2026-12-14
image: [wilted-flower, sun]
english: [affect, affects, affected, affected, affecting]
meanings:
  en: [to affect]
  bg: [засягам, влияя]
  de: [betreffen, beeinträchtigen]
  fr: [affecter, toucher]
  it: [influire su, colpire, riguardare]
  pt: [afetar]
  ru: [затрагивать, влиять]
synonyms: [influir, perjudicar]
examples:
  - form: present ellos
    es: Los cambios de tiempo me _afectan_ mucho.
    en: Changes in the weather affect me a lot.
    bg: Промените във времето ми влияят много.
    de: Wetterwechsel setzen mir sehr zu.
    fr: Les changements de temps m’affectent beaucoup.
    it: I cambi di tempo influiscono molto su di me.
    pt: As mudanças de tempo me afetam muito.
    ru: Перемены погоды сильно на меня влияют.
  - form: preterite el
    es: La sequía _afectó_ a toda la comarca.
    en: The drought affected the whole district.
    bg: Сушата засегна цялата област.
    de: Die Dürre traf die ganze Gegend.
    fr: La sécheresse a touché toute la région.
    it: La siccità ha colpito tutta la zona.
    pt: A seca afetou toda a região.
    ru: Засуха затронула весь район.
  - form: nearFuture el
    es: ¿La huelga _va a afectar_ a nuestro vuelo?
    en: Is the strike going to affect our flight?
    bg: Стачката ще засегне ли полета ни?
    de: Wird der Streik unseren Flug betreffen?
    fr: La grève va-t-elle affecter notre vol ?
    it: Lo sciopero avrà ripercussioni sul nostro volo?
    pt: A greve vai afetar o nosso voo?
    ru: Забастовка повлияет на наш рейс?
phrases:
  - es: afectar a la salud
    en: to affect one’s health
    bg: отразявам се на здравето
    de: die Gesundheit beeinträchtigen
    fr: affecter la santé
    it: incidere sulla salute
    pt: afetar a saúde
    ru: сказываться на здоровье
