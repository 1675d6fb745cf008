infinitive: vaciar
rank: 602
publishedAt: 2026-12-14
image: [wastebasket, right-arrow-curving-down]
english: [empty, empties, emptied, emptied, emptying]
meanings:
  en: [to empty]
  bg: [изпразвам]
  de: [leeren, ausräumen]
  fr: [vider]
  it: [svuotare]
  pt: [esvaziar]
  ru: [опорожнять, освобождать (от содержимого)]
reflexive: vaciarse
synonyms: [desocupar]
antonyms: [llenar]
examples:
  - form: present yo
    es: Yo _vacío_ el lavavajillas y tú barres.
    en: I’ll empty the dishwasher and you sweep.
    bg: Аз изпразвам съдомиялната, а ти метеш.
    de: Ich räume die Spülmaschine aus, und du fegst.
    fr: Je vide le lave-vaisselle et toi, tu balaies.
    it: Io svuoto la lavastoviglie e tu spazzi.
    pt: Eu esvazio a lava-louças e você varre.
    ru: Я разгружаю посудомойку, а ты подметаешь.
  - form: preterite ellos
    es: _Vaciaron_ la piscina al terminar el verano.
    en: They emptied the pool at the end of the summer.
    bg: Изпразниха басейна в края на лятото.
    de: Am Ende des Sommers leerten sie das Schwimmbecken.
    fr: Ils ont vidé la piscine à la fin de l’été.
    it: Hanno svuotato la piscina alla fine dell’estate.
    pt: Esvaziaram a piscina no fim do verão.
    ru: В конце лета они спустили воду из бассейна.
  - form: imperative el
    es: _Vacíe_ los bolsillos antes de pasar el control.
    en: Empty your pockets before going through security.
    bg: Изпразнете джобовете си, преди да минете през проверката.
    de: Leeren Sie Ihre Taschen, bevor Sie durch die Kontrolle gehen.
    fr: Videz vos poches avant de passer le contrôle.
    it: Svuoti le tasche prima di passare il controllo.
    pt: Esvazie os bolsos antes de passar pela inspeção.
    ru: Выньте всё из карманов перед досмотром.
phrases:
  - es: vaciar la papelera
    en: to empty the bin
    bg: изпразвам кошчето
    de: den Papierkorb leeren
    fr: vider la corbeille
    it: svuotare il cestino
    pt: esvaziar a lixeira
    ru: очистить корзину
