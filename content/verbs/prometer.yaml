infinitive: prometer
rank: 226
publishedAt: 2026-12-14
image: [raised-hand, ring]
english: [promise, promises, promised, promised, promising]
meanings:
  en: [to promise]
  bg: [обещавам]
  de: [versprechen]
  fr: [promettre]
  it: [promettere]
  pt: [prometer]
  ru: [обещать]
synonyms: [jurar, asegurar]
examples:
  - form: present yo
    es: Te _prometo_ que no diré nada.
    en: I promise you I won’t say anything.
    bg: Обещавам ти, че няма да кажа нищо.
    de: Ich verspreche dir, dass ich nichts sagen werde.
    fr: Je te promets que je ne dirai rien.
    it: Ti prometto che non dirò niente.
    pt: Prometo a você que não vou dizer nada.
    ru: Обещаю тебе, что ничего не скажу.
  - form: preterite vosotros
    es: Me _prometisteis_ que iríamos al zoo.
    en: You all promised me we would go to the zoo.
    bg: Обещахте ми, че ще отидем в зоопарка.
    de: Ihr habt mir versprochen, dass wir in den Zoo gehen.
    fr: Vous m’avez promis que nous irions au zoo.
    it: Mi avete promesso che saremmo andati allo zoo.
    pt: Vocês me prometeram que iríamos ao zoológico.
    ru: Вы обещали мне, что мы пойдём в зоопарк.
  - form: pluperfect el
    es: El alcalde _había prometido_ construir un hospital.
    en: The mayor had promised to build a hospital.
    bg: Кметът беше обещал да построи болница.
    de: Der Bürgermeister hatte versprochen, ein Krankenhaus zu bauen.
    fr: Le maire avait promis de construire un hôpital.
    it: Il sindaco aveva promesso di costruire un ospedale.
    pt: O prefeito tinha prometido construir um hospital.
    ru: Мэр ранее обещал построить больницу.
phrases:
  - es: prometer el oro y el moro
    en: to promise the earth
    bg: обещавам златни планини
    de: das Blaue vom Himmel versprechen
    fr: promettre monts et merveilles
    it: promettere mari e monti
    pt: prometer mundos e fundos
    ru: сулить золотые горы
