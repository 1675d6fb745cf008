infinitive: intentar
rank: 76
publishedAt: 2026-12-14
image: [person-juggling, crossed-fingers]
english: [try, tries, tried, tried, trying]
meanings:
  en: [to try, to attempt]
  bg: [опитвам се, опитвам]
  de: [versuchen]
  fr: [essayer, tenter]
  it: [tentare, provare a, cercare di]
  pt: [tentar]
  ru: [пытаться, стараться]
synonyms: [procurar, tratar]
examples:
  - form: present nosotros
    es: Entre semana _intentamos_ cenar temprano.
    en: On weekdays we try to have dinner early.
    bg: През седмицата се опитваме да вечеряме рано.
    de: Unter der Woche versuchen wir, früh zu Abend zu essen.
    fr: En semaine, nous essayons de dîner tôt.
    it: In settimana cerchiamo di cenare presto.
    pt: Durante a semana tentamos jantar cedo.
    ru: По будням мы стараемся ужинать рано.
  - form: preterite ellos
    es: Unos ladrones _intentaron_ entrar por el garaje.
    en: Some burglars tried to get in through the garage.
    bg: Крадци се опитаха да влязат през гаража.
    de: Einbrecher versuchten, durch die Garage hineinzukommen.
    fr: Des voleurs ont essayé d’entrer par le garage.
    it: Dei ladri hanno tentato di entrare dal garage.
    pt: Uns ladrões tentaram entrar pela garagem.
    ru: Воры попытались проникнуть через гараж.
  - form: imperfect el
    es: No te enfades, Pablo solo _intentaba_ ayudar.
    en: Don’t be cross, Pablo was only trying to help.
    bg: Не се сърди, Пабло само се опитваше да помогне.
    de: Sei nicht böse, Pablo hat nur versucht zu helfen.
    fr: Ne te fâche pas, Pablo essayait seulement d’aider.
    it: Non arrabbiarti, Pablo cercava solo di aiutare.
    pt: Não fique bravo, o Pablo só estava tentando ajudar.
    ru: Не сердись, Пабло просто пытался помочь.
  - form: future yo
    es: _Intentaré_ salir antes de la oficina.
    en: I’ll try to leave the office early.
    bg: Ще се опитам да си тръгна по-рано от офиса.
    de: Ich werde versuchen, früher aus dem Büro zu gehen.
    fr: J’essaierai de quitter le bureau plus tôt.
    it: Cercherò di uscire prima dall’ufficio.
    pt: Vou tentar sair mais cedo do escritório.
    ru: Я постараюсь уйти из офиса пораньше.
  - form: presentProgressive tu
    es: ¿Qué _estás intentando_ decirme?
    en: What are you trying to tell me?
    bg: Какво се опитваш да ми кажеш?
    de: Was versuchst du mir gerade zu sagen?
    fr: Qu’est-ce que tu essaies de me dire ?
    it: Che cosa stai cercando di dirmi?
    pt: O que você está tentando me dizer?
    ru: Что ты пытаешься мне сказать?
  - form: presentSubjunctive vosotros
    es: Quiero que _intentéis_ resolverlo sin calculadora.
    en: I want you all to try to solve it without a calculator.
    bg: Искам да се опитате да го решите без калкулатор.
    de: Ich möchte, dass ihr versucht, es ohne Taschenrechner zu lösen.
    fr: Je veux que vous essayiez de le résoudre sans calculatrice.
    it: Voglio che proviate a risolverlo senza calcolatrice.
    pt: Quero que vocês tentem resolver isso sem calculadora.
    ru: Я хочу, чтобы вы попробовали решить это без калькулятора.
phrases:
  - es: intentarlo de nuevo
    en: to try again
    bg: опитвам отново
    de: es noch einmal versuchen
    fr: réessayer
    it: riprovarci
    pt: tentar de novo
    ru: пробовать снова
  - es: intentar por todos los medios
    en: to try every possible way
    bg: опитвам по всякакъв начин
    de: mit allen Mitteln versuchen
    fr: essayer par tous les moyens
    it: tentare con ogni mezzo
    pt: tentar de todas as formas
    ru: пытаться всеми способами
