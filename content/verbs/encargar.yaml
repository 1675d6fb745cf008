infinitive: encargar
rank: 345
publishedAt: 2026-12-14
image: [birthday-cake, spiral-notepad]
english: [order, orders, ordered, ordered, ordering]
meanings:
  en: [to order (goods), to commission, to entrust]
  bg: [поръчвам, възлагам]
  de: [bestellen, beauftragen]
  fr: [commander, charger de]
  it: [ordinare, incaricare]
  pt: [encomendar, encarregar]
  ru: [заказывать, поручать]
reflexive: encargarse
synonyms: [pedir, encomendar]
examples:
  - form: present el
    es: El jefe siempre me _encarga_ las tareas más aburridas.
    en: The boss always gives me the most boring jobs.
    bg: Шефът винаги ми възлага най-скучните задачи.
    de: Der Chef überträgt mir immer die langweiligsten Aufgaben.
    fr: Le chef me confie toujours les tâches les plus ennuyeuses.
    it: Il capo mi affida sempre i compiti più noiosi.
    pt: O chefe sempre me encarrega das tarefas mais chatas.
    ru: Начальник всегда поручает мне самые скучные задания.
  - form: preterite yo
    es: _Encargué_ el libro porque estaba agotado en la tienda.
    en: I ordered the book because it was sold out in the shop.
    bg: Поръчах книгата, защото беше изчерпана в магазина.
    de: Ich habe das Buch bestellt, weil es im Laden ausverkauft war.
    fr: J’ai commandé le livre parce qu’il n’y en avait plus en magasin.
    it: Ho ordinato il libro perché in negozio era esaurito.
    pt: Encomendei o livro porque estava esgotado na loja.
    ru: Я заказал книгу, потому что в магазине её раскупили.
  - form: nearFuture nosotros
    es: _Vamos a encargar_ una paella para ocho.
    en: We’re going to order a paella for eight.
    bg: Ще поръчаме паеля за осем души.
    de: Wir werden eine Paella für acht Personen bestellen.
    fr: Nous allons commander une paella pour huit.
    it: Ordineremo una paella per otto.
    pt: Vamos encomendar uma paella para oito.
    ru: Мы собираемся заказать паэлью на восьмерых.
phrases:
  - es: yo me encargo
    en: I’ll take care of it
    bg: аз ще се погрижа
    de: ich kümmere mich darum
    fr: je m’en charge
    it: ci penso io
    pt: deixa comigo
    ru: я этим займусь
