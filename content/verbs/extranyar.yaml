infinitive: extrañar
rank: 568
publishedAt: 2026-12-14
image: [face-with-raised-eyebrow, thought-balloon]
english: [surprise, surprises, surprised, surprised, surprising]
note:
  en: In Spain it mostly means “to surprise” and works like gustar (me extraña). The sense “to miss” is commoner in Latin America; Spain prefers echar de menos.
  bg: В Испания най-често значи „учудвам“ и се употребява като gustar (me extraña). Значението „липсва ми“ е по-често в Латинска Америка, а в Испания се предпочита echar de menos.
  de: In Spanien bedeutet es meist „wundern“ und wird wie gustar gebraucht (me extraña). „Vermissen“ heißt es vor allem in Lateinamerika; in Spanien sagt man eher echar de menos.
  fr: En Espagne, il signifie surtout « étonner » et se construit comme gustar (me extraña). Le sens « regretter l’absence de » est plus courant en Amérique latine ; l’Espagne préfère echar de menos.
  it: In Spagna significa soprattutto «stupire» e si costruisce come gustar (me extraña). Il senso di «sentire la mancanza» è più comune in America Latina; in Spagna si preferisce echar de menos.
  pt: Na Espanha, significa sobretudo “causar estranheza” e funciona como gustar (me extraña). O sentido de “sentir falta” é mais comum na América Latina; na Espanha prefere-se echar de menos.
  ru: В Испании обычно значит «удивлять» и употребляется как gustar (me extraña). Значение «скучать» чаще встречается в Латинской Америке, а в Испании предпочитают echar de menos.
meanings:
  en: [to surprise, to miss (someone or something)]
  bg: [учудвам, тъгувам за]
  de: [wundern, vermissen]
  fr: [étonner, regretter l’absence de]
  it: [stupire, sentire la mancanza di]
  pt: [causar estranheza, sentir falta de]
  ru: [удивлять, скучать (по кому-либо)]
reflexive: extrañarse
synonyms: [sorprender, añorar]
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
    es: A nadie le _extrañaban_ ya sus excusas.
    en: His excuses no longer surprised anyone.
    bg: Оправданията му вече не учудваха никого.
    de: Seine Ausreden wunderten niemanden mehr.
    fr: Ses excuses n’étonnaient plus personne.
    it: Le sue scuse non stupivano più nessuno.
    pt: As desculpas dele já não causavam estranheza a ninguém.
    ru: Его отговорки уже никого не удивляли.
phrases:
  - es: no es de extrañar
    en: it’s no wonder
    bg: не е чудно
    de: kein Wunder
    fr: ce n’est pas étonnant
    it: non c’è da stupirsi
    pt: não é de estranhar
    ru: неудивительно
