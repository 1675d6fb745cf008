infinitive: servir
rank: 92
publishedAt: 2026-12-14
image: [person-tipping-hand, steaming-bowl]
english: [serve, serves, served, served, serving]
meanings:
  en: [to serve, to be useful]
  bg: [сервирам, служа]
  de: [servieren, dienen]
  fr: [servir]
  it: [servire]
  pt: [servir]
  ru: [подавать (на стол), служить, годиться]
reflexive: servirse
synonyms: [valer, atender]
examples:
  - form: present el
    es: ¿Para qué _sirve_ este botón?
    en: What is this button for?
    bg: За какво служи това копче?
    de: Wozu dient dieser Knopf?
    fr: À quoi sert ce bouton ?
    it: A che cosa serve questo pulsante?
    pt: Para que serve este botão?
    ru: Для чего нужна эта кнопка?
  - form: preterite ellos
    es: Tus consejos me _sirvieron_ de mucho.
    en: Your advice was very useful to me.
    bg: Съветите ти ми бяха много полезни.
    de: Deine Ratschläge haben mir sehr geholfen.
    fr: Tes conseils m’ont beaucoup servi.
    it: I tuoi consigli mi sono serviti molto.
    pt: Seus conselhos me ajudaram muito.
    ru: Твои советы мне очень пригодились.
  - form: imperfect yo
    es: De estudiante _servía_ copas en un bar.
    en: As a student I used to serve drinks in a bar.
    bg: Като студент сервирах напитки в един бар.
    de: Als Student servierte ich Getränke in einer Bar.
    fr: Quand j’étais étudiant, je servais des verres dans un bar.
    it: Da studente servivo da bere in un bar.
    pt: Quando era estudante, eu servia bebidas num bar.
    ru: Студентом я подавал напитки в баре.
  - form: future nosotros
    es: _Serviremos_ el postre en la terraza.
    en: We’ll serve dessert on the terrace.
    bg: Ще сервираме десерта на терасата.
    de: Wir werden den Nachtisch auf der Terrasse servieren.
    fr: Nous servirons le dessert sur la terrasse.
    it: Serviremo il dolce in terrazza.
    pt: Serviremos a sobremesa no terraço.
    ru: Мы подадим десерт на террасе.
  - form: presentProgressive vosotros
    es: ¿Todavía _estáis sirviendo_ desayunos?
    en: Are you still serving breakfast?
    bg: Още ли сервирате закуска?
    de: Serviert ihr noch Frühstück?
    fr: Vous servez encore le petit-déjeuner ?
    it: State ancora servendo la colazione?
    pt: Vocês ainda estão servindo café da manhã?
    ru: Вы ещё подаёте завтраки?
  - form: presentSubjunctive tu
    es: Prefiero que me _sirvas_ poco arroz.
    en: I’d rather you served me just a little rice.
    bg: Предпочитам да ми сипеш малко ориз.
    de: Mir ist es lieber, wenn du mir nur wenig Reis gibst.
    fr: Je préfère que tu me serves peu de riz.
    it: Preferisco che tu mi serva poco riso.
    pt: Prefiro que você me sirva pouco arroz.
    ru: Лучше положи мне поменьше риса.
phrases:
  - es: no servir de nada
    en: to be no use
    bg: няма никаква полза
    de: nichts nützen
    fr: ne servir à rien
    it: non servire a niente
    pt: não adiantar nada
    ru: быть бесполезным
  - es: servir de ejemplo
    en: to serve as an example
    bg: служа за пример
    de: als Beispiel dienen
    fr: servir d’exemple
    it: servire da esempio
    pt: servir de exemplo
    ru: служить примером
