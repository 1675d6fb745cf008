infinitive: saludar
rank: 529
publishedAt: 2026-12-14
image: [waving-hand, grinning-face]
english: [greet, greets, greeted, greeted, greeting]
meanings:
  en: [to greet, to say hello]
  bg: [поздравявам]
  de: [grüßen, begrüßen]
  fr: [saluer, dire bonjour]
  it: [salutare]
  pt: [cumprimentar, saudar]
  ru: [здороваться, приветствовать]
reflexive: saludarse
antonyms: [despedirse]
examples:
  - form: present el
    es: El cartero siempre me _saluda_ con una sonrisa.
    en: The postman always greets me with a smile.
    bg: Пощальонът винаги ме поздравява с усмивка.
    de: Der Briefträger grüßt mich immer mit einem Lächeln.
    fr: Le facteur me salue toujours avec un sourire.
    it: Il postino mi saluta sempre con un sorriso.
    pt: O carteiro sempre me cumprimenta com um sorriso.
    ru: Почтальон всегда здоровается со мной с улыбкой.
  - form: preterite ellos
    es: Los campeones _saludaron_ a la afición desde el balcón.
    en: The champions greeted the fans from the balcony.
    bg: Шампионите поздравиха феновете от балкона.
    de: Die Sieger grüßten die Fans vom Balkon.
    fr: Les champions ont salué les supporters depuis le balcon.
    it: I campioni hanno salutato i tifosi dal balcone.
    pt: Os campeões saudaram a torcida da sacada.
    ru: Чемпионы поприветствовали болельщиков с балкона.
  - form: imperative tu
    es: _Saluda_ a tu madre de mi parte.
    en: Say hello to your mother from me.
    bg: Поздрави майка си от мен.
    de: Grüß deine Mutter von mir.
    fr: Salue ta mère de ma part.
    it: Saluta tua madre da parte mia.
    pt: Mande lembranças minhas à sua mãe.
    ru: Передай от меня привет маме.
phrases:
  - es: saludar con la mano
    en: to wave hello
    bg: махам за поздрав
    de: zuwinken
    fr: saluer de la main
    it: salutare con la mano
    pt: acenar
    ru: махать рукой в знак приветствия
