infinitive: rechazar
rank: 334
publishedAt: 2026-12-14
image: [person-gesturing-no, money-bag]
english: [reject, rejects, rejected, rejected, rejecting]
meanings:
  en: [to reject, to turn down]
  bg: [отхвърлям, отказвам]
  de: [ablehnen, zurückweisen]
  fr: [rejeter, refuser]
  it: [rifiutare, respingere]
  pt: [rejeitar, recusar]
  ru: [отвергать, отклонять]
synonyms: [rehusar, denegar]
antonyms: [aceptar, admitir]
examples:
  - form: present el
    es: La máquina _rechaza_ mi tarjeta una y otra vez.
    en: The machine keeps rejecting my card.
    bg: Машината отхвърля картата ми отново и отново.
    de: Der Automat lehnt meine Karte immer wieder ab.
    fr: La machine refuse ma carte à chaque fois.
    it: La macchina continua a rifiutare la mia carta.
    pt: A máquina recusa meu cartão toda vez.
    ru: Автомат раз за разом отклоняет мою карту.
  - form: preterite ellos
    es: Siete editoriales _rechazaron_ su primera novela.
    en: Seven publishers rejected her first novel.
    bg: Седем издателства отхвърлиха първия ѝ роман.
    de: Sieben Verlage lehnten ihren ersten Roman ab.
    fr: Sept maisons d’édition ont refusé son premier roman.
    it: Sette case editrici hanno rifiutato il suo primo romanzo.
    pt: Sete editoras rejeitaram o primeiro romance dela.
    ru: Семь издательств отвергли её первый роман.
  - form: presentPerfect tu
    es: ¿Por qué _has rechazado_ una beca tan buena?
    en: Why have you turned down such a good scholarship?
    bg: Защо си отказал толкова добра стипендия?
    de: Warum hast du ein so gutes Stipendium abgelehnt?
    fr: Pourquoi as-tu refusé une si bonne bourse ?
    it: Perché hai rifiutato una borsa di studio così buona?
    pt: Por que você recusou uma bolsa tão boa?
    ru: Почему ты отказался от такой хорошей стипендии?
phrases:
  - es: rechazar de plano
    en: to reject outright
    bg: отхвърлям категорично
    de: rundweg ablehnen
    fr: rejeter catégoriquement
    it: rifiutare categoricamente
    pt: rejeitar categoricamente
    ru: категорически отвергать
