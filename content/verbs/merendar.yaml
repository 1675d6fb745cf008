infinitive: merendar
rank: 315
publishedAt: 2026-12-14
image: [sandwich, beverage-box]
english: [have a snack, has a snack, had a snack, had a snack, having a snack]
meanings:
  en: [to have an afternoon snack]
  bg: [хапвам следобедна закуска]
  de: [nachmittags etwas essen, vespern]
  fr: [prendre le goûter, goûter]
  it: [fare merenda]
  pt: [lanchar]
  ru: [полдничать]
examples:
  - form: present ellos
    es: Mis hijos _meriendan_ al salir del colegio.
    en: My children have a snack when they come out of school.
    bg: Децата ми хапват следобедна закуска след училище.
    de: Meine Kinder essen nach der Schule eine Kleinigkeit.
    fr: Mes enfants goûtent à la sortie de l’école.
    it: I miei figli fanno merenda all’uscita da scuola.
    pt: Meus filhos lancham ao sair da escola.
    ru: Мои дети полдничают после школы.
  - form: preterite nosotros
    es: El sábado pasado _merendamos_ chocolate con churros.
    en: Last Saturday we had hot chocolate and churros in the afternoon.
    bg: Миналата събота следобед хапнахме чурос с горещ шоколад.
    de: Letzten Samstag haben wir nachmittags Churros mit heißer Schokolade gegessen.
    fr: Samedi dernier, nous avons pris du chocolat chaud et des churros au goûter.
    it: Sabato scorso abbiamo fatto merenda con cioccolata e churros.
    pt: No sábado passado lanchamos churros com chocolate quente.
    ru: В прошлую субботу мы ели на полдник чуррос с горячим шоколадом.
  - form: presentPerfect tu
    es: ¿_Has merendado_ o te preparo algo?
    en: Have you had a snack, or shall I make you something?
    bg: Хапвал ли си следобед, или да ти приготвя нещо?
    de: Hast du heute Nachmittag schon etwas gegessen, oder soll ich dir etwas machen?
    fr: Tu as goûté ou je te prépare quelque chose ?
    it: Hai fatto merenda o ti preparo qualcosa?
    pt: Você já lanchou ou quer que eu prepare alguma coisa?
    ru: Ты пополдничал или тебе что-нибудь приготовить?
phrases:
  - es: la hora de merendar
    en: teatime
    bg: време за следобедна закуска
    de: die Kaffeezeit
    fr: l’heure du goûter
    it: l’ora della merenda
    pt: a hora do lanche
    ru: время полдника
