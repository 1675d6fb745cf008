infinitive: pescar
rank: 374
publishedAt: 2026-12-14
image: [fishing-pole, canoe]
english: [fish, fishes, fished, fished, fishing]
meanings:
  en: [to fish, to catch]
  bg: [ловя (риба), хващам]
  de: [angeln, fischen, fangen]
  fr: [pêcher, attraper]
  it: [pescare]
  pt: [pescar]
  ru: [рыбачить, ловить (рыбу)]
synonyms: [capturar, atrapar]
examples:
  - form: present ellos
    es: Los osos _pescan_ salmones en este río.
    en: The bears catch salmon in this river.
    bg: Мечките ловят сьомга в тази река.
    de: Die Bären fangen in diesem Fluss Lachse.
    fr: Les ours pêchent le saumon dans cette rivière.
    it: Gli orsi pescano i salmoni in questo fiume.
    pt: Os ursos pescam salmões neste rio.
    ru: Медведи ловят лосося в этой реке.
  - form: preterite yo
    es: El domingo _pesqué_ una trucha enorme.
    en: On Sunday I caught a huge trout.
    bg: В неделя хванах огромна пъстърва.
    de: Am Sonntag habe ich eine riesige Forelle geangelt.
    fr: Dimanche, j’ai pêché une énorme truite.
    it: Domenica ho pescato una trota enorme.
    pt: No domingo pesquei uma truta enorme.
    ru: В воскресенье я поймал огромную форель.
  - form: imperfect nosotros
    es: Mi abuelo y yo _pescábamos_ desde el muelle.
    en: My grandfather and I used to fish from the pier.
    bg: С дядо ми ловяхме риба от кея.
    de: Mein Großvater und ich angelten früher vom Kai aus.
    fr: Mon grand-père et moi pêchions depuis le quai.
    it: Io e mio nonno pescavamo dal molo.
    pt: Meu avô e eu pescávamos no cais.
    ru: Мы с дедушкой рыбачили с причала.
phrases:
  - es: caña de pescar
    en: fishing rod
    bg: въдица
    de: Angelrute
    fr: canne à pêche
    it: canna da pesca
    pt: vara de pescar
    ru: удочка
