infinitive: acampar
rank: 378
publishedAt: 2026-12-14
image: [tent, evergreen-tree]
english: [camp, camps, camped, camped, camping]
meanings:
  en: [to camp]
  bg: [лагерувам, къмпингувам]
  de: [zelten, campen]
  fr: [camper]
  it: [campeggiare, accamparsi]
  pt: [acampar]
  ru: [разбивать лагерь, жить в палатке]
examples:
  - form: present vosotros
    es: ¿_Acampáis_ o dormís en el albergue?
    en: Are you all camping or sleeping at the hostel?
    bg: На палатка ли сте, или спите в хижата?
    de: Zeltet ihr oder schlaft ihr in der Herberge?
    fr: Vous campez ou vous dormez à l’auberge ?
    it: Campeggiate o dormite in ostello?
    pt: Vocês vão acampar ou dormir no albergue?
    ru: Вы ночуете в палатке или в хостеле?
  - form: preterite nosotros
    es: El verano pasado _acampamos_ junto a un lago.
    en: Last summer we camped by a lake.
    bg: Миналото лято лагерувахме край едно езеро.
    de: Letzten Sommer haben wir an einem See gezeltet.
    fr: L’été dernier, nous avons campé au bord d’un lac.
    it: L’estate scorsa abbiamo campeggiato vicino a un lago.
    pt: No verão passado, acampamos à beira de um lago.
    ru: Прошлым летом мы жили в палатке у озера.
  - form: future ellos
    es: Los montañeros _acamparán_ al pie del glaciar.
    en: The climbers will camp at the foot of the glacier.
    bg: Планинарите ще лагеруват в подножието на ледника.
    de: Die Bergsteiger werden am Fuß des Gletschers zelten.
    fr: Les alpinistes camperont au pied du glacier.
    it: Gli alpinisti si accamperanno ai piedi del ghiacciaio.
    pt: Os montanhistas acamparão ao pé da geleira.
    ru: Альпинисты разобьют лагерь у подножия ледника.
phrases:
  - es: prohibido acampar
    en: no camping
    bg: къмпингуването е забранено
    de: Zelten verboten
    fr: camping interdit
    it: divieto di campeggio
    pt: proibido acampar
    ru: ставить палатки запрещено
