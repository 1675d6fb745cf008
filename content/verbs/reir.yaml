infinitive: reír
rank: 372
publishedAt: 2026-12-14
image: [face-with-tears-of-joy, sparkles]
english: [laugh, laughs, laughed, laughed, laughing]
meanings:
  en: [to laugh]
  bg: [смея се]
  de: [lachen]
  fr: [rire]
  it: [ridere]
  pt: [rir]
  ru: [смеяться]
reflexive: reírse
antonyms: [llorar]
examples:
  - form: present el
    es: El bebé _ríe_ cuando le hacen cosquillas.
    en: The baby laughs when he’s tickled.
    bg: Бебето се смее, когато го гъделичкат.
    de: Das Baby lacht, wenn man es kitzelt.
    fr: Le bébé rit quand on le chatouille.
    it: Il bimbo ride quando gli fanno il solletico.
    pt: O bebê ri quando fazem cócegas nele.
    ru: Малыш смеётся, когда его щекочут.
  - form: preterite nosotros
    es: Aquella noche _reímos_ y cantamos hasta el amanecer.
    en: That night we laughed and sang until dawn.
    bg: Онази нощ се смяхме и пяхме до зори.
    de: In jener Nacht lachten und sangen wir bis zum Morgengrauen.
    fr: Cette nuit-là, nous avons ri et chanté jusqu’à l’aube.
    it: Quella notte abbiamo riso e cantato fino all’alba.
    pt: Naquela noite, rimos e cantamos até o amanhecer.
    ru: В ту ночь мы смеялись и пели до рассвета.
  - form: imperfect ellos
    es: Los niños _reían_ sin parar con el payaso.
    en: The children were laughing non-stop at the clown.
    bg: Децата се смееха без спир на клоуна.
    de: Die Kinder lachten pausenlos über den Clown.
    fr: Les enfants riaient sans arrêt devant le clown.
    it: I bambini ridevano senza sosta davanti al pagliaccio.
    pt: As crianças riam sem parar com o palhaço.
    ru: Дети без умолку смеялись, глядя на клоуна.
phrases:
  - es: reír a carcajadas
    en: to roar with laughter
    bg: смея се с глас
    de: schallend lachen
    fr: rire aux éclats
    it: ridere a crepapelle
    pt: rir às gargalhadas
    ru: хохотать
  - es: Quien ríe el último ríe mejor.
    en: He who laughs last laughs longest.
    bg: Най-добре се смее този, който се смее последен.
    de: Wer zuletzt lacht, lacht am besten.
    fr: Rira bien qui rira le dernier.
    it: Ride bene chi ride ultimo.
    pt: Quem ri por último ri melhor.
    ru: Хорошо смеётся тот, кто смеётся последним.
