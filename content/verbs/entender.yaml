infinitive: entender
rank: 59
publishedAt: 2026-12-14
image: [head-shaking-vertically, light-bulb]
english: [understand, understands, understood, understood, understanding]
meanings:
  en: [to understand]
  bg: [разбирам]
  de: [verstehen]
  fr: [comprendre]
  it: [capire]
  pt: [entender]
  ru: [понимать]
reflexive: entenderse
synonyms: [comprender]
antonyms: [malinterpretar]
examples:
  - form: present yo
    es: No _entiendo_ la letra del médico.
    en: I can’t read the doctor’s handwriting.
    bg: Не разбирам почерка на лекаря.
    de: Ich kann die Schrift des Arztes nicht lesen.
    fr: Je ne comprends pas l’écriture du médecin.
    it: Non capisco la calligrafia del medico.
    pt: Não entendo a letra do médico.
    ru: Я не понимаю почерк врача.
  - form: preterite el
    es: Nadie _entendió_ el chiste de Pablo.
    en: Nobody got Pablo’s joke.
    bg: Никой не разбра вица на Пабло.
    de: Niemand hat Pablos Witz verstanden.
    fr: Personne n’a compris la blague de Pablo.
    it: Nessuno ha capito la barzelletta di Pablo.
    pt: Ninguém entendeu a piada do Pablo.
    ru: Никто не понял шутку Пабло.
  - form: imperfect nosotros
    es: Al principio no _entendíamos_ el acento andaluz.
    en: At first we didn’t understand the Andalusian accent.
    bg: В началото не разбирахме андалуския акцент.
    de: Anfangs verstanden wir den andalusischen Akzent nicht.
    fr: Au début, nous ne comprenions pas l’accent andalou.
    it: All’inizio non capivamo l’accento andaluso.
    pt: No começo não entendíamos o sotaque andaluz.
    ru: Поначалу мы не понимали андалузский акцент.
  - form: future tu
    es: Lo _entenderás_ cuando tengas hijos.
    en: You’ll understand when you have children.
    bg: Ще го разбереш, когато имаш деца.
    de: Du wirst es verstehen, wenn du Kinder hast.
    fr: Tu comprendras quand tu auras des enfants.
    it: Lo capirai quando avrai dei figli.
    pt: Você vai entender quando tiver filhos.
    ru: Ты поймёшь это, когда у тебя будут дети.
  - form: presentProgressive vosotros
    es: Creo que no me _estáis entendiendo_.
    en: I don’t think you’re following me.
    bg: Мисля, че не ме разбирате.
    de: Ich glaube, ihr versteht mich gerade nicht.
    fr: Je crois que vous ne me comprenez pas.
    it: Credo che non mi stiate capendo.
    pt: Acho que vocês não estão me entendendo.
    ru: По-моему, вы меня не понимаете.
  - form: presentSubjunctive ellos
    es: Habla despacio para que te _entiendan_.
    en: Speak slowly so that they understand you.
    bg: Говори бавно, за да те разберат.
    de: Sprich langsam, damit sie dich verstehen.
    fr: Parle lentement pour qu’ils te comprennent.
    it: Parla lentamente perché ti capiscano.
    pt: Fale devagar para que eles te entendam.
    ru: Говори медленно, чтобы тебя поняли.
phrases:
  - es: dar a entender
    en: to imply
    bg: давам да се разбере
    de: zu verstehen geben
    fr: laisser entendre
    it: lasciare intendere
    pt: dar a entender
    ru: дать понять
  - es: no entender ni jota
    en: not to understand a word
    bg: не разбирам и бъкел
    de: nur Bahnhof verstehen
    fr: ne pas comprendre un traître mot
    it: non capire un’acca
    pt: não entender patavina
    ru: ничегошеньки не понимать
