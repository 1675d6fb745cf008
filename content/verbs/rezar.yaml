infinitive: rezar
rank: 576
publishedAt: 2026-12-14
image: [folded-hands, prayer-beads]
english: [pray, prays, prayed, prayed, praying]
meanings:
  en: [to pray]
  bg: [моля се]
  de: [beten]
  fr: [prier]
  it: [pregare]
  pt: [rezar]
  ru: [молиться]
synonyms: [orar]
examples:
  - form: present ellos
    es: Los monjes _rezan_ antes del amanecer.
    en: The monks pray before dawn.
    bg: Монасите се молят преди зазоряване.
    de: Die Mönche beten vor Sonnenaufgang.
    fr: Les moines prient avant l’aube.
    it: I monaci pregano prima dell’alba.
    pt: Os monges rezam antes do amanhecer.
    ru: Монахи молятся перед рассветом.
  - form: preterite yo
    es: _Recé_ para que la operación saliera bien.
    en: I prayed that the operation would go well.
    bg: Молих се операцията да мине добре.
    de: Ich betete, dass die Operation gut verlaufen würde.
    fr: J’ai prié pour que l’opération se passe bien.
    it: Ho pregato perché l’operazione andasse bene.
    pt: Rezei para que a cirurgia corresse bem.
    ru: Я молился, чтобы операция прошла хорошо.
  - form: imperfect el
    es: Mi tía _rezaba_ por nosotros todas las noches.
    en: My aunt used to pray for us every night.
    bg: Леля ми се молеше за нас всяка вечер.
    de: Meine Tante betete jeden Abend für uns.
    fr: Ma tante priait pour nous tous les soirs.
    it: Mia zia pregava per noi tutte le sere.
    pt: Minha tia rezava por nós todas as noites.
    ru: Моя тётя молилась за нас каждый вечер.
phrases:
  - es: rezar el rosario
    en: to say the rosary
    bg: моля се с броеница
    de: den Rosenkranz beten
    fr: réciter le chapelet
    it: recitare il rosario
    pt: rezar o terço
    ru: читать молитвы по чёткам
