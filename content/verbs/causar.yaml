infinitive: causar
rank: 240
publishedAt: 2026-12-14
image: [bowling, collision]
english: [cause, causes, caused, caused, causing]
meanings:
  en: [to cause]
  bg: [причинявам, предизвиквам]
  de: [verursachen]
  fr: [causer, provoquer]
  it: [causare]
  pt: [causar]
  ru: [вызывать, причинять]
synonyms: [provocar, producir, ocasionar]
examples:
  - form: present ellos
    es: Las distracciones al volante _causan_ muchos accidentes.
    en: Distractions at the wheel cause many accidents.
    bg: Разсейването зад волана причинява много катастрофи.
    de: Ablenkungen am Steuer verursachen viele Unfälle.
    fr: Les distractions au volant causent de nombreux accidents.
    it: Le distrazioni al volante causano molti incidenti.
    pt: As distrações ao volante causam muitos acidentes.
    ru: Невнимательность за рулём становится причиной многих аварий.
  - form: preterite el
    es: El granizo _causó_ graves daños en los viñedos.
    en: The hail caused serious damage to the vineyards.
    bg: Градушката нанесе сериозни щети на лозята.
    de: Der Hagel verursachte schwere Schäden in den Weinbergen.
    fr: La grêle a causé de gros dégâts dans les vignes.
    it: La grandine ha causato gravi danni ai vigneti.
    pt: O granizo causou graves danos aos vinhedos.
    ru: Град причинил серьёзный ущерб виноградникам.
  - form: presentPerfect yo
    es: Siento las molestias que os _he causado_.
    en: I’m sorry for the trouble I’ve caused you all.
    bg: Съжалявам за неудобствата, които ви причиних.
    de: Entschuldigt die Umstände, die ich euch gemacht habe.
    fr: Je suis désolé du dérangement que je vous ai causé.
    it: Mi dispiace per il disturbo che vi ho causato.
    pt: Sinto muito pelo incômodo que causei a vocês.
    ru: Простите за неудобства, которые я вам причинил.
phrases:
  - es: causar buena impresión
    en: to make a good impression
    bg: правя добро впечатление
    de: einen guten Eindruck machen
    fr: faire bonne impression
    it: fare buona impressione
    pt: causar boa impressão
    ru: производить хорошее впечатление
