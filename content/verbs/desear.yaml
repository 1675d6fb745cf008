infinitive: desear
rank: 174
publishedAt: 2026-12-14
image: [shooting-star, crossed-fingers]
english: [wish, wishes, wished, wished, wishing]
meanings:
  en: [to wish, to want, to desire]
  bg: [желая, пожелавам]
  de: [wünschen]
  fr: [souhaiter, désirer]
  it: [desiderare, augurare]
  pt: [desejar]
  ru: [желать]
synonyms: [querer, anhelar]
examples:
  - form: present nosotros
    es: Os _deseamos_ mucha suerte en la nueva casa.
    en: We wish you all the best of luck in your new home.
    bg: Желаем ви много късмет в новия дом.
    de: Wir wünschen euch viel Glück im neuen Zuhause.
    fr: Nous vous souhaitons bonne chance dans votre nouvelle maison.
    it: Vi auguriamo tanta fortuna nella nuova casa.
    pt: Desejamos a vocês muita sorte na casa nova.
    ru: Желаем вам удачи в новом доме.
  - form: preterite el
    es: La azafata nos _deseó_ un buen vuelo.
    en: The flight attendant wished us a good flight.
    bg: Стюардесата ни пожела приятен полет.
    de: Die Flugbegleiterin wünschte uns einen guten Flug.
    fr: L’hôtesse nous a souhaité un bon vol.
    it: L’assistente di volo ci ha augurato buon viaggio.
    pt: A comissária nos desejou um bom voo.
    ru: Стюардесса пожелала нам приятного полёта.
  - form: presentProgressive yo
    es: _Estoy deseando_ conocer a tu familia.
    en: I can’t wait to meet your family.
    bg: Нямам търпение да се запозная със семейството ти.
    de: Ich kann es kaum erwarten, deine Familie kennenzulernen.
    fr: J’ai hâte de rencontrer ta famille.
    it: Non vedo l’ora di conoscere la tua famiglia.
    pt: Não vejo a hora de conhecer a sua família.
    ru: Мне не терпится познакомиться с твоей семьёй.
phrases:
  - es: dejar mucho que desear
    en: to leave a lot to be desired
    bg: оставям много да се желае
    de: viel zu wünschen übrig lassen
    fr: laisser beaucoup à désirer
    it: lasciare molto a desiderare
    pt: deixar muito a desejar
    ru: оставлять желать лучшего
