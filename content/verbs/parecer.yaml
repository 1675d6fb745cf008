infinitive: parecer
rank: 28
publishedAt: 2026-12-14
image: [cloud, ewe]
english: [seem, seems, seemed, seemed, seeming]
meanings:
  en: [to seem, to look like]
  bg: [изглеждам, струвам се]
  de: [scheinen (den Anschein haben), aussehen wie]
  fr: [sembler, paraître]
  it: [sembrare, parere]
  pt: [parecer]
  ru: [казаться, выглядеть]
reflexive: parecerse
synonyms: [aparentar]
examples:
  - form: present tu
    es: Con esa barba _pareces_ mayor.
    en: You look older with that beard.
    bg: С тази брада изглеждаш по-възрастен.
    de: Mit dem Bart siehst du älter aus.
    fr: Avec cette barbe, tu parais plus âgé.
    it: Con quella barba sembri più grande.
    pt: Com essa barba você parece mais velho.
    ru: С этой бородой ты выглядишь старше.
  - form: preterite el
    es: ¿Qué te _pareció_ el concierto?
    en: What did you think of the concert?
    bg: Как ти се стори концертът?
    de: Wie fandest du das Konzert?
    fr: Comment as-tu trouvé le concert ?
    it: Come ti è sembrato il concerto?
    pt: O que você achou do show?
    ru: Каким тебе показался концерт?
  - form: imperfect ellos
    es: Desde el avión, las casas _parecían_ de juguete.
    en: From the plane, the houses looked like toys.
    bg: От самолета къщите изглеждаха като играчки.
    de: Vom Flugzeug aus sahen die Häuser wie Spielzeug aus.
    fr: Vues de l’avion, les maisons ressemblaient à des jouets.
    it: Dall’aereo le case sembravano giocattoli.
    pt: Do avião, as casas pareciam de brinquedo.
    ru: С самолёта дома казались игрушечными.
  - form: future el
    es: Pintado de blanco, el salón _parecerá_ más grande.
    en: Painted white, the living room will look bigger.
    bg: Боядисан в бяло, холът ще изглежда по-голям.
    de: Weiß gestrichen wird das Wohnzimmer größer wirken.
    fr: Peint en blanc, le salon paraîtra plus grand.
    it: Dipinto di bianco, il soggiorno sembrerà più grande.
    pt: Pintada de branco, a sala vai parecer maior.
    ru: Если покрасить гостиную в белый, она будет казаться больше.
  - form: presentProgressive el
    es: Esta novela me _está pareciendo_ un poco lenta.
    en: I’m finding this novel a bit slow.
    bg: Този роман засега ми се струва малко муден.
    de: Dieser Roman kommt mir bisher etwas zäh vor.
    fr: Pour l’instant, ce roman me semble un peu lent.
    it: Questo romanzo mi sta sembrando un po’ lento.
    pt: Estou achando este romance um pouco lento.
    ru: Пока этот роман кажется мне немного затянутым.
  - form: presentSubjunctive yo
    es: Aunque _parezca_ tranquila, estoy muy nerviosa.
    en: I may seem calm, but I’m very nervous.
    bg: Макар да изглеждам спокойна, много се притеснявам.
    de: Auch wenn ich ruhig wirke, bin ich sehr nervös.
    fr: Même si je parais calme, je suis très nerveuse.
    it: Anche se sembro tranquilla, sono molto nervosa.
    pt: Embora eu pareça tranquila, estou muito nervosa.
    ru: Хоть я и кажусь спокойной, я очень волнуюсь.
phrases:
  - es: al parecer
    en: apparently
    bg: както изглежда
    de: anscheinend
    fr: apparemment
    it: a quanto pare
    pt: ao que parece
    ru: по-видимому
  - es: parece mentira
    en: it’s hard to believe
    bg: не е за вярване
    de: kaum zu glauben
    fr: c’est à peine croyable
    it: non sembra vero
    pt: parece mentira
    ru: просто не верится
