infinitive: pronunciar
rank: 565
publishedAt: 2027-05-03
image: [mouth, input-latin-letters]
english: [pronounce, pronounces, pronounced, pronounced, pronouncing]
meanings:
  en: [to pronounce, to utter]
  bg: [произнасям]
  de: [aussprechen]
  fr: [prononcer]
  it: [pronunciare]
  pt: [pronunciar]
  ru: [произносить]
reflexive: pronunciarse
synonyms: [articular, decir]
examples:
  - form: present tu
    es: Ya _pronuncias_ muy bien la erre.
    en: You pronounce the letter r very well now.
    bg: Вече произнасяш много добре звука „р“.
    de: Du sprichst das R schon sehr gut aus.
    fr: Tu prononces déjà très bien le r.
    it: Ormai pronunci molto bene la erre.
    pt: Você já pronuncia muito bem o erre.
    ru: Ты уже очень хорошо произносишь звук «р».
  - form: preterite el
    es: Javier no _pronunció_ ni una palabra durante la cena.
    en: Javier didn’t utter a single word during dinner.
    bg: Хавиер не произнесе нито дума по време на вечерята.
    de: Javier sagte während des Abendessens kein einziges Wort.
    fr: Javier n’a pas prononcé un mot pendant le dîner.
    it: Javier non ha pronunciato una parola durante la cena.
    pt: Javier não pronunciou uma palavra durante o jantar.
    ru: За ужином Хавьер не произнёс ни слова.
  - form: presentPerfect yo
    es: ¿_He pronunciado_ bien su apellido?
    en: Have I pronounced your surname correctly?
    bg: Правилно ли произнесох фамилията Ви?
    de: Habe ich Ihren Nachnamen richtig ausgesprochen?
    fr: Ai-je bien prononcé votre nom ?
    it: Ho pronunciato bene il suo cognome?
    pt: Pronunciei bem o seu sobrenome?
    ru: Я правильно произнёс вашу фамилию?
phrases:
  - es: pronunciar un discurso
    en: to give a speech
    bg: произнасям реч
    de: eine Rede halten
    fr: prononcer un discours
    it: pronunciare un discorso
    pt: fazer um discurso
    ru: произносить речь
