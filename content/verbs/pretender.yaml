infinitive: pretender
rank: 223
publishedAt: 2026-12-14
image: [bullseye, thought-balloon]
english: [intend, intends, intended, intended, intending]
note:
  en: Pretender means to intend or to try to achieve something. For “to pretend”, use fingir.
  bg: Pretender означава „възнамерявам“ или „стремя се“ и само понякога „претендирам“.
  de: Pretender bedeutet „beabsichtigen“ oder „anstreben“. Für „so tun, als ob“ verwendet man fingir.
  fr: Pretender signifie surtout « chercher à ». Pour « prétendre que », on dit plutôt afirmar.
  it: Pretender significa soprattutto «avere intenzione di». Per «pretendere» nel senso di esigere si usa exigir.
  pt: Pretender significa ter a intenção de conseguir algo. Com que e subjuntivo, equivale a “esperar que” ou “querer que”.
  ru: Pretender означает «намереваться» или «стремиться» и лишь иногда «претендовать».
meanings:
  en: [to intend, to try to, to expect]
  bg: [възнамерявам, стремя се]
  de: [beabsichtigen, anstreben]
  fr: [chercher à, avoir l’intention de]
  it: [avere intenzione di, pretendere]
  pt: [pretender]
  ru: [намереваться, стремиться]
synonyms: [intentar, aspirar]
examples:
  - form: present tu
    es: ¿_Pretendes_ aprobar sin abrir un libro?
    en: Do you expect to pass without opening a book?
    bg: Нима смяташ да вземеш изпита, без да отвориш учебник?
    de: Willst du etwa bestehen, ohne ein Buch aufzuschlagen?
    fr: Tu comptes réussir sans ouvrir un livre ?
    it: Pretendi di passare l’esame senza aprire un libro?
    pt: Você pretende passar sem abrir um livro?
    ru: Ты рассчитываешь сдать экзамен, не открыв ни одной книги?
  - form: preterite yo
    es: Nunca _pretendí_ ofender a nadie.
    en: I never intended to offend anyone.
    bg: Никога не съм искал да обидя никого.
    de: Ich hatte nie die Absicht, jemanden zu beleidigen.
    fr: Je n’ai jamais cherché à offenser qui que ce soit.
    it: Non ho mai avuto intenzione di offendere nessuno.
    pt: Nunca pretendi ofender ninguém.
    ru: Я никогда не хотел никого обидеть.
  - form: imperfect ellos
    es: Los ladrones _pretendían_ escapar por el tejado.
    en: The thieves intended to escape across the roof.
    bg: Крадците възнамеряваха да избягат през покрива.
    de: Die Diebe hatten vor, über das Dach zu fliehen.
    fr: Les voleurs comptaient s’enfuir par le toit.
    it: I ladri intendevano scappare dal tetto.
    pt: Os ladrões pretendiam fugir pelo telhado.
    ru: Воры намеревались сбежать через крышу.
phrases:
  - es: sin pretenderlo
    en: without meaning to
    bg: без да искам
    de: ohne es zu wollen
    fr: sans le vouloir
    it: senza volerlo
    pt: sem querer
    ru: сам того не желая
