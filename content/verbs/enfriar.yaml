infinitive: enfriar
rank: 486
publishedAt: 2026-12-14
image: [ice, bottle-with-popping-cork]
english: [cool, cools, cooled, cooled, cooling]
meanings:
  en: [to cool, to chill]
  bg: [охлаждам, изстудявам]
  de: [kühlen, abkühlen]
  fr: [refroidir, rafraîchir]
  it: [raffreddare]
  pt: [esfriar, resfriar, gelar]
  ru: [охлаждать, остужать]
reflexive: enfriarse
synonyms: [refrescar, refrigerar]
antonyms: [calentar]
examples:
  - form: present el
    es: Esta nevera ya no _enfría_ como antes.
    en: This fridge doesn’t cool like it used to.
    bg: Този хладилник вече не охлажда както преди.
    de: Dieser Kühlschrank kühlt nicht mehr so wie früher.
    fr: Ce frigo ne refroidit plus comme avant.
    it: Questo frigo non raffredda più come prima.
    pt: Esta geladeira já não gela como antes.
    ru: Этот холодильник уже не охлаждает как раньше.
  - form: preterite ellos
    es: Los pastores _enfriaron_ la sandía en el río.
    en: The shepherds chilled the watermelon in the river.
    bg: Овчарите изстудиха динята в реката.
    de: Die Hirten kühlten die Wassermelone im Fluss.
    fr: Les bergers ont rafraîchi la pastèque dans la rivière.
    it: I pastori hanno raffreddato l’anguria nel fiume.
    pt: Os pastores gelaram a melancia no rio.
    ru: Пастухи охладили арбуз в реке.
  - form: nearFuture yo
    es: _Voy a enfriar_ el cava para el brindis.
    en: I’m going to chill the cava for the toast.
    bg: Ще изстудя кавата за наздравицата.
    de: Ich werde den Cava zum Anstoßen kalt stellen.
    fr: Je vais mettre le cava au frais pour trinquer.
    it: Metterò in fresco il cava per il brindisi.
    pt: Vou gelar o espumante para o brinde.
    ru: Я охлажу каву для тоста.
phrases:
  - es: dejar enfriar
    en: to leave to cool
    bg: оставям да изстине
    de: abkühlen lassen
    fr: laisser refroidir
    it: lasciar raffreddare
    pt: deixar esfriar
    ru: дать остыть
