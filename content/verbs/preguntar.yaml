infinitive: preguntar
rank: 89
publishedAt: 2026-12-14
image: [person-raising-hand, red-question-mark]
english: [ask, asks, asked, asked, asking]
meanings:
  en: [to ask]
  bg: [питам]
  de: [fragen]
  fr: [demander, poser une question]
  it: [chiedere, domandare]
  pt: [perguntar]
  ru: [спрашивать]
reflexive: preguntarse
synonyms: [interrogar, consultar]
antonyms: [responder, contestar]
examples:
  - form: present el
    es: Mi madre siempre _pregunta_ por ti.
    en: My mother always asks after you.
    bg: Майка ми винаги пита за теб.
    de: Meine Mutter fragt immer nach dir.
    fr: Ma mère demande toujours de tes nouvelles.
    it: Mia madre chiede sempre di te.
    pt: Minha mãe sempre pergunta por você.
    ru: Моя мама всегда о тебе спрашивает.
  - form: preterite nosotros
    es: Le _preguntamos_ el camino a un pastor.
    en: We asked a shepherd the way.
    bg: Попитахме един овчар за пътя.
    de: Wir haben einen Hirten nach dem Weg gefragt.
    fr: Nous avons demandé notre chemin à un berger.
    it: Abbiamo chiesto la strada a un pastore.
    pt: Perguntamos o caminho a um pastor de ovelhas.
    ru: Мы спросили дорогу у пастуха.
  - form: imperfect tu
    es: De pequeño _preguntabas_ el porqué de todo.
    en: When you were little you asked why about everything.
    bg: Като малък питаше „защо“ за всичко.
    de: Als Kind hast du bei allem nach dem Warum gefragt.
    fr: Petit, tu demandais le pourquoi de tout.
    it: Da piccolo chiedevi il perché di tutto.
    pt: Quando pequeno, você perguntava o porquê de tudo.
    ru: В детстве ты обо всём спрашивал «почему».
  - form: future yo
    es: Mañana _preguntaré_ si quedan plazas.
    en: Tomorrow I’ll ask if there are any places left.
    bg: Утре ще попитам дали има свободни места.
    de: Morgen werde ich fragen, ob noch Plätze frei sind.
    fr: Demain, je demanderai s’il reste des places.
    it: Domani chiederò se ci sono ancora posti.
    pt: Amanhã vou perguntar se ainda há vagas.
    ru: Завтра я спрошу, остались ли места.
  - form: presentProgressive ellos
    es: Los invitados _están preguntando_ dónde está la novia.
    en: The guests are asking where the bride is.
    bg: Гостите питат къде е булката.
    de: Die Gäste fragen, wo die Braut ist.
    fr: Les invités demandent où est la mariée.
    it: Gli invitati stanno chiedendo dov’è la sposa.
    pt: Os convidados estão perguntando onde está a noiva.
    ru: Гости спрашивают, где невеста.
  - form: presentSubjunctive vosotros
    es: Es mejor que _preguntéis_ en recepción.
    en: You’d better ask at reception.
    bg: По-добре попитайте на рецепцията.
    de: Am besten fragt ihr an der Rezeption.
    fr: Il vaut mieux que vous demandiez à la réception.
    it: È meglio che chiediate alla reception.
    pt: É melhor vocês perguntarem na recepção.
    ru: Вам лучше спросить на стойке регистрации.
phrases:
  - es: preguntar por alguien
    en: to ask after someone
    bg: питам за някого
    de: nach jemandem fragen
    fr: demander des nouvelles de quelqu’un
    it: chiedere di qualcuno
    pt: perguntar por alguém
    ru: спрашивать о ком-то
  - es: preguntar la hora
    en: to ask the time
    bg: питам колко е часът
    de: nach der Uhrzeit fragen
    fr: demander l’heure
    it: chiedere l’ora
    pt: perguntar as horas
    ru: спросить, который час
