infinitive: llamarse
rank: 42
publishedAt: 2026-12-14
image: [waving-hand, identification-card]
english: [be called, is called, was called, been called, being called]
omitTenses: [presentProgressive, imperfectProgressive]
meanings:
  en: [to be called, to be named]
  bg: [казвам се, наричам се]
  de: [heißen]
  fr: [s’appeler]
  it: [chiamarsi]
  pt: [chamar-se]
  ru: [зваться, называться]
synonyms: [denominarse]
examples:
  - form: present yo
    es: _Me llamo_ Lucía y soy de Granada.
    en: My name is Lucía and I’m from Granada.
    bg: Казвам се Лусия и съм от Гранада.
    de: Ich heiße Lucía und komme aus Granada.
    fr: Je m’appelle Lucía et je viens de Grenade.
    it: Mi chiamo Lucía e sono di Granada.
    pt: Eu me chamo Lucía e sou de Granada.
    ru: Меня зовут Лусия, я из Гранады.
  - form: preterite el
    es: Esta calle _se llamó_ así hasta los años ochenta.
    en: This street had that name until the eighties.
    bg: Тази улица се е наричала така до осемдесетте години.
    de: Diese Straße hieß bis in die Achtzigerjahre so.
    fr: Cette rue s’est appelée ainsi jusqu’aux années quatre-vingt.
    it: Questa via si è chiamata così fino agli anni Ottanta.
    pt: Esta rua se chamou assim até os anos oitenta.
    ru: Эта улица так называлась до восьмидесятых годов.
  - form: imperfect ellos
    es: Mis dos gatos _se llamaban_ Sol y Sombra.
    en: My two cats were called Sol and Sombra.
    bg: Двете ми котки се казваха Сол и Сомбра.
    de: Meine beiden Katzen hießen Sol und Sombra.
    fr: Mes deux chats s’appelaient Sol et Sombra.
    it: I miei due gatti si chiamavano Sol e Sombra.
    pt: Meus dois gatos se chamavam Sol e Sombra.
    ru: Двух моих котов звали Соль и Сомбра.
  - form: future el
    es: Si es niña, _se llamará_ Carmen.
    en: If it’s a girl, she’ll be called Carmen.
    bg: Ако е момиче, ще се казва Кармен.
    de: Wenn es ein Mädchen wird, wird sie Carmen heißen.
    fr: Si c’est une fille, elle s’appellera Carmen.
    it: Se è femmina, si chiamerà Carmen.
    pt: Se for menina, vai se chamar Carmen.
    ru: Если будет девочка, её будут звать Кармен.
  - form: presentSubjunctive tu
    es: ¡Qué casualidad que _te llames_ como mi padre!
    en: What a coincidence that you have the same name as my father!
    bg: Какво съвпадение, че се казваш като баща ми!
    de: Was für ein Zufall, dass du wie mein Vater heißt!
    fr: Quelle coïncidence que tu t’appelles comme mon père !
    it: Che coincidenza che ti chiami come mio padre!
    pt: Que coincidência você se chamar como o meu pai!
    ru: Какое совпадение, что тебя зовут так же, как моего отца!
phrases:
  - es: ¿Cómo te llamas?
    en: What’s your name?
    bg: Как се казваш?
    de: Wie heißt du?
    fr: Comment tu t’appelles ?
    it: Come ti chiami?
    pt: Como você se chama?
    ru: Как тебя зовут?
  - es: ¡Eso se llama suerte!
    en: That’s what you call luck!
    bg: На това му се казва късмет!
    de: Das nennt man Glück!
    fr: C’est ce qui s’appelle avoir de la chance !
    it: Questa si chiama fortuna!
    pt: Isso é que é sorte!
    ru: Вот это называется повезло!
