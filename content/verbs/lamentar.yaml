infinitive: lamentar
rank: 514
publishedAt: 2026-12-14
image: [disappointed-face, wilted-flower]
english: [regret, regrets, regretted, regretted, regretting]
meanings:
  en: [to regret, to be sorry]
  bg: [съжалявам]
  de: [bedauern, bereuen]
  fr: [regretter, déplorer]
  it: [rammaricarsi, dispiacersi, rimpiangere]
  pt: [lamentar]
  ru: [сожалеть, жалеть]
reflexive: lamentarse
synonyms: [sentir, deplorar]
antonyms: [celebrar, alegrarse]
examples:
  - form: present yo
    es: _Lamento_ mucho lo de tu abuelo.
    en: I’m very sorry about your grandfather.
    bg: Много съжалявам за дядо ти.
    de: Das mit deinem Opa tut mir sehr leid.
    fr: Je suis vraiment désolé pour ton grand-père.
    it: Mi dispiace molto per tuo nonno.
    pt: Lamento muito pelo seu avô.
    ru: Я очень сожалею о том, что случилось с твоим дедушкой.
  - form: preterite el
    es: Mi madre siempre _lamentó_ no haber estudiado.
    en: My mother always regretted not having studied.
    bg: Майка ми винаги съжаляваше, че не е учила.
    de: Meine Mutter hat immer bereut, nicht studiert zu haben.
    fr: Ma mère a toujours regretté de ne pas avoir fait d’études.
    it: Mia madre ha sempre rimpianto di non aver studiato.
    pt: Minha mãe sempre lamentou não ter estudado.
    ru: Моя мама всегда жалела, что не получила образования.
  - form: future tu
    es: Si vendes la casa, lo _lamentarás_.
    en: If you sell the house, you’ll regret it.
    bg: Ако продадеш къщата, ще съжаляваш.
    de: Wenn du das Haus verkaufst, wirst du es bereuen.
    fr: Si tu vends la maison, tu le regretteras.
    it: Se vendi la casa, te ne pentirai.
    pt: Se vender a casa, você vai se arrepender.
    ru: Если продашь дом, ты об этом пожалеешь.
phrases:
  - es: lamentamos las molestias
    en: we apologise for the inconvenience
    bg: извиняваме се за неудобството
    de: wir bedauern die Unannehmlichkeiten
    fr: veuillez nous excuser pour la gêne occasionnée
    it: ci scusiamo per il disagio
    pt: lamentamos o transtorno
    ru: приносим извинения за неудобства
