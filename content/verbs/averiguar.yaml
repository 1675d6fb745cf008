infinitive: averiguar
rank: 474
publishedAt: 2026-12-14
image: [woman-detective, red-question-mark]
english: [find out, finds out, found out, found out, finding out]
meanings:
  en: [to find out]
  bg: [узнавам, установявам, разбирам]
  de: [herausfinden]
  fr: [découvrir, se renseigner sur]
  it: [scoprire, accertare]
  pt: [descobrir, averiguar]
  ru: [выяснять, узнавать]
synonyms: [descubrir, indagar]
examples:
  - form: present tu
    es: Si _averiguas_ algo, llámame enseguida.
    en: If you find anything out, call me straight away.
    bg: Ако разбереш нещо, обади ми се веднага.
    de: Wenn du etwas herausfindest, ruf mich sofort an.
    fr: Si tu découvres quelque chose, appelle-moi tout de suite.
    it: Se scopri qualcosa, chiamami subito.
    pt: Se você descobrir alguma coisa, me ligue na hora.
    ru: Если что-нибудь выяснишь, сразу позвони мне.
  - form: preterite yo
    es: Al final _averigüé_ quién mandaba las flores.
    en: In the end I found out who was sending the flowers.
    bg: Накрая разбрах кой изпраща цветята.
    de: Am Ende habe ich herausgefunden, wer die Blumen schickte.
    fr: J’ai fini par découvrir qui envoyait les fleurs.
    it: Alla fine ho scoperto chi mandava i fiori.
    pt: No fim, descobri quem mandava as flores.
    ru: В конце концов я выяснил, кто присылал цветы.
  - form: future nosotros
    es: Tarde o temprano _averiguaremos_ qué pasó.
    en: Sooner or later we’ll find out what happened.
    bg: Рано или късно ще разберем какво се е случило.
    de: Früher oder später werden wir herausfinden, was passiert ist.
    fr: Tôt ou tard, nous découvrirons ce qui s’est passé.
    it: Prima o poi scopriremo che cosa è successo.
    pt: Mais cedo ou mais tarde, descobriremos o que aconteceu.
    ru: Рано или поздно мы выясним, что произошло.
phrases:
  - es: averiguar la verdad
    en: to find out the truth
    bg: разбирам истината
    de: die Wahrheit herausfinden
    fr: découvrir la vérité
    it: scoprire la verità
    pt: descobrir a verdade
    ru: выяснять правду
