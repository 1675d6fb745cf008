infinitive: considerar
rank: 49
publishedAt: 2026-12-14
image: [thinking-face, balance-scale]
english: [consider, considers, considered, considered, considering]
meanings:
  en: [to consider, to regard as]
  bg: [смятам, обмислям]
  de: [halten für, erwägen]
  fr: [considérer, envisager]
  it: [considerare, ritenere]
  pt: [considerar]
  ru: [считать, рассматривать]
reflexive: considerarse
synonyms: [estimar, valorar]
examples:
  - form: present yo
    es: Te _considero_ parte de la familia.
    en: I consider you part of the family.
    bg: Смятам те за част от семейството.
    de: Ich betrachte dich als Teil der Familie.
    fr: Je te considère comme un membre de la famille.
    it: Ti considero parte della famiglia.
    pt: Considero você parte da família.
    ru: Я считаю тебя членом семьи.
  - form: preterite el
    es: La jueza _consideró_ que no había pruebas suficientes.
    en: The judge considered that there was not enough evidence.
    bg: Съдията прецени, че няма достатъчно доказателства.
    de: Die Richterin befand, dass es nicht genug Beweise gab.
    fr: La juge a considéré qu’il n’y avait pas assez de preuves.
    it: La giudice ha ritenuto che non ci fossero prove sufficienti.
    pt: A juíza considerou que não havia provas suficientes.
    ru: Судья сочла, что доказательств недостаточно.
  - form: imperfect ellos
    es: Sus profesores lo _consideraban_ un genio.
    en: His teachers considered him a genius.
    bg: Учителите му го смятаха за гений.
    de: Seine Lehrer hielten ihn für ein Genie.
    fr: Ses professeurs le considéraient comme un génie.
    it: I suoi insegnanti lo consideravano un genio.
    pt: Seus professores o consideravam um gênio.
    ru: Учителя считали его гением.
  - form: future nosotros
    es: _Consideraremos_ su oferta con mucho interés.
    en: We will consider your offer with great interest.
    bg: Ще разгледаме предложението Ви с голям интерес.
    de: Wir werden Ihr Angebot mit großem Interesse prüfen.
    fr: Nous étudierons votre offre avec beaucoup d’intérêt.
    it: Valuteremo la sua offerta con molto interesse.
    pt: Consideraremos sua oferta com muito interesse.
    ru: Мы рассмотрим ваше предложение с большим интересом.
  - form: presentProgressive vosotros
    es: ¿De verdad _estáis considerando_ vender el piso?
    en: Are you really considering selling the flat?
    bg: Наистина ли обмисляте да продадете апартамента?
    de: Erwägt ihr wirklich, die Wohnung zu verkaufen?
    fr: Vous envisagez vraiment de vendre l’appartement ?
    it: State davvero pensando di vendere l’appartamento?
    pt: Vocês estão mesmo considerando vender o apartamento?
    ru: Вы правда подумываете продать квартиру?
  - form: presentSubjunctive tu
    es: Haz los cambios que _consideres_ necesarios.
    en: Make whatever changes you consider necessary.
    bg: Направи промените, които сметнеш за нужни.
    de: Nimm die Änderungen vor, die du für nötig hältst.
    fr: Fais les changements que tu jugeras nécessaires.
    it: Fai le modifiche che ritieni necessarie.
    pt: Faça as mudanças que considerar necessárias.
    ru: Внеси изменения, которые сочтёшь нужными.
phrases:
  - es: considerar oportuno
    en: to see fit
    bg: смятам за уместно
    de: für angebracht halten
    fr: juger opportun
    it: ritenere opportuno
    pt: considerar oportuno
    ru: считать уместным
  - es: considerar los pros y los contras
    en: to weigh up the pros and cons
    bg: претеглям плюсовете и минусите
    de: das Für und Wider abwägen
    fr: peser le pour et le contre
    it: valutare i pro e i contro
    pt: pesar os prós e os contras
    ru: взвешивать все за и против
