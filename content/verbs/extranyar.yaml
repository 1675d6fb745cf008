infinitive: extrañar
rank: 568
publishedAt: 2026-12-14
image: [face-with-raised-eyebrow, thought-balloon]
english: [miss, misses, missed, missed, missing]
note:
  en: In Spain it mostly means “to surprise” and works like gustar (me extraña). The sense “to miss” is commoner in Latin America; Spain prefers echar de menos.
  bg: В Испания най-често значи „учудвам“ и се употребява като gustar (me extraña). Значението „липсва ми“ е по-често в Латинска Америка, а в Испания се предпочита echar de menos.
  de: In Spanien bedeutet es meist „wundern“ und wird wie gustar gebraucht (me extraña). „Vermissen“ heißt es vor allem in Lateinamerika; in Spanien sagt man eher echar de menos.
  fr: En Espagne, il signifie surtout « étonner » et se construit comme gustar (me extraña). Le sens « regretter l’absence de » est plus courant en Amérique latine ; l’Espagne préfère echar de menos.
  it: In Spagna significa soprattutto «stupire» e si costruisce come gustar (me extraña). Il senso di «sentire la mancanza» è più comune in America Latina; in Spagna si preferisce echar de menos.
  pt: Na Espanha, significa sobretudo “causar estranheza” e funciona como gustar (me extraña). O sentido de “sentir falta” é mais comum na América Latina; na Espanha prefere-se echar de menos.
  ru: В Испании чаще значит «удивлять» и употребляется как gustar (me extraña). Значение «скучать» обычнее в Латинской Америке, а в Испании предпочитают echar de menos.
meanings:
  en: [to miss, to surprise]
  bg: [липсва ми, учудвам]
  de: [vermissen, wundern]
  fr: [regretter l’absence de, étonner]
  it: [sentire la mancanza, stupire]
  pt: [sentir falta, causar estranheza]
  ru: [скучать, удивлять]
reflexive: extrañarse
synonyms: [añorar, sorprender]
examples:
  - form: present el
    es: Me _extraña_ que Luis no haya llamado.
    en: I’m surprised that Luis hasn’t called.
    bg: Учудва ме, че Луис не се е обадил.
    de: Es wundert mich, dass Luis nicht angerufen hat.
    fr: Ça m’étonne que Luis n’ait pas appelé.
    it: Mi stupisce che Luis non abbia chiamato.
    pt: Acho estranho o Luis não ter ligado.
    ru: Меня удивляет, что Луис не позвонил.
  - form: preterite yo
    es: La primera noche _extrañé_ mi cama.
    en: The first night I missed my own bed.
    bg: Първата нощ ми липсваше моето легло.
    de: In der ersten Nacht habe ich mein Bett vermisst.
    fr: La première nuit, mon lit m’a manqué.
    it: La prima notte mi è mancato il mio letto.
    pt: Na primeira noite, senti falta da minha cama.
    ru: В первую ночь мне не хватало моей кровати.
  - form: imperfect ellos
    es: Lejos de casa, los marineros _extrañaban_ a sus familias.
    en: Far from home, the sailors missed their families.
    bg: Далеч от дома моряците тъгуваха за семействата си.
    de: Fern der Heimat vermissten die Seeleute ihre Familien.
    fr: Loin de chez eux, les marins s’ennuyaient de leur famille.
    it: Lontano da casa, i marinai sentivano la mancanza delle loro famiglie.
    pt: Longe de casa, os marinheiros sentiam falta da família.
    ru: Вдали от дома моряки скучали по своим семьям.
phrases:
  - es: no es de extrañar
    en: it’s no wonder
    bg: не е чудно
    de: kein Wunder
    fr: ce n’est pas étonnant
    it: non c’è da stupirsi
    pt: não é de estranhar
    ru: неудивительно
