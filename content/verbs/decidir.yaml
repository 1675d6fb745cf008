infinitive: decidir
rank: 88
publishedAt: 2026-12-14
image: [thinking-face, left-right-arrow]
english: [decide, decides, decided, decided, deciding]
meanings:
  en: [to decide]
  bg: [решавам]
  de: [entscheiden, beschließen]
  fr: [décider]
  it: [decidere]
  pt: [decidir]
  ru: [решать]
reflexive: decidirse
synonyms: [determinar, resolver]
antonyms: [dudar]
examples:
  - form: present tu
    es: Playa o montaña, esta vez _decides_ tú.
    en: Beach or mountains, this time you decide.
    bg: Море или планина, този път ти решаваш.
    de: Strand oder Berge, diesmal entscheidest du.
    fr: Mer ou montagne, cette fois c’est toi qui décides.
    it: Mare o montagna, stavolta decidi tu.
    pt: Praia ou montanha, desta vez você decide.
    ru: Море или горы — на этот раз решаешь ты.
  - form: preterite yo
    es: A los treinta años _decidí_ cambiar de profesión.
    en: At thirty I decided to change careers.
    bg: На трийсет години реших да сменя професията си.
    de: Mit dreißig beschloss ich, den Beruf zu wechseln.
    fr: À trente ans, j’ai décidé de changer de métier.
    it: A trent’anni ho deciso di cambiare mestiere.
    pt: Aos trinta anos, decidi mudar de profissão.
    ru: В тридцать лет я решил сменить профессию.
  - form: imperfect el
    es: En casa, mi madre lo _decidía_ todo.
    en: At home, my mother used to decide everything.
    bg: Вкъщи майка ми решаваше всичко.
    de: Zu Hause entschied meine Mutter alles.
    fr: À la maison, ma mère décidait de tout.
    it: In casa decideva tutto mia madre.
    pt: Em casa, minha mãe decidia tudo.
    ru: Дома всё решала моя мама.
  - form: future ellos
    es: Los socios _decidirán_ el futuro del club.
    en: The members will decide the club’s future.
    bg: Членовете ще решат бъдещето на клуба.
    de: Die Mitglieder werden über die Zukunft des Vereins entscheiden.
    fr: Les membres décideront de l’avenir du club.
    it: I soci decideranno il futuro del club.
    pt: Os sócios decidirão o futuro do clube.
    ru: Будущее клуба решат его члены.
  - form: presentProgressive nosotros
    es: Aún _estamos decidiendo_ el nombre del bebé.
    en: We’re still deciding on the baby’s name.
    bg: Още решаваме как да кръстим бебето.
    de: Wir überlegen noch, wie das Baby heißen soll.
    fr: Nous sommes encore en train de choisir le prénom du bébé.
    it: Stiamo ancora decidendo il nome del bambino.
    pt: Ainda estamos decidindo o nome do bebê.
    ru: Мы ещё решаем, как назвать малыша.
  - form: presentSubjunctive vosotros
    es: Me parecerá bien lo que _decidáis_.
    en: I’ll be happy with whatever you all decide.
    bg: Ще съм съгласен, каквото и да решите.
    de: Mir ist alles recht, was ihr entscheidet.
    fr: Ce que vous déciderez m’ira très bien.
    it: Mi andrà bene qualunque cosa decidiate.
    pt: O que vocês decidirem estará bom para mim.
    ru: Меня устроит всё, что вы решите.
phrases:
  - es: decidir por unanimidad
    en: to decide unanimously
    bg: решавам единодушно
    de: einstimmig beschließen
    fr: décider à l’unanimité
    it: decidere all’unanimità
    pt: decidir por unanimidade
    ru: решать единогласно
  - es: decidir sobre la marcha
    en: to play it by ear
    bg: решавам в движение
    de: spontan entscheiden
    fr: décider au fur et à mesure
    it: decidere strada facendo
    pt: decidir na hora
    ru: решать по ходу дела
