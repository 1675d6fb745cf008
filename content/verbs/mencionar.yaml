infinitive: mencionar
rank: 207
publishedAt: 2026-12-14
image: [left-speech-bubble, label]
english: [mention, mentions, mentioned, mentioned, mentioning]
meanings:
  en: [to mention]
  bg: [споменавам]
  de: [erwähnen]
  fr: [mentionner]
  it: [menzionare, accennare]
  pt: [mencionar]
  ru: [упоминать]
synonyms: [nombrar, citar]
antonyms: [omitir]
examples:
  - form: present el
    es: El contrato no _menciona_ las horas extra.
    en: The contract doesn’t mention overtime.
    bg: Договорът не споменава извънредния труд.
    de: Der Vertrag erwähnt die Überstunden nicht.
    fr: Le contrat ne mentionne pas les heures supplémentaires.
    it: Il contratto non menziona gli straordinari.
    pt: O contrato não menciona as horas extras.
    ru: В договоре не упоминаются сверхурочные.
  - form: preterite ellos
    es: Ayer _mencionaron_ nuestro pueblo en la radio.
    en: They mentioned our village on the radio yesterday.
    bg: Вчера споменаха нашето село по радиото.
    de: Gestern haben sie unser Dorf im Radio erwähnt.
    fr: Hier, ils ont mentionné notre village à la radio.
    it: Ieri hanno menzionato il nostro paese alla radio.
    pt: Ontem mencionaram nosso vilarejo no rádio.
    ru: Вчера нашу деревню упомянули по радио.
  - form: pluperfect tu
    es: Nunca _habías mencionado_ que tenías un hermano gemelo.
    en: You had never mentioned that you had a twin brother.
    bg: Никога не беше споменавал, че имаш брат близнак.
    de: Du hattest nie erwähnt, dass du einen Zwillingsbruder hast.
    fr: Tu n’avais jamais mentionné que tu avais un frère jumeau.
    it: Non avevi mai accennato di avere un fratello gemello.
    pt: Você nunca tinha mencionado que tinha um irmão gêmeo.
    ru: Ты никогда не упоминал, что у тебя есть брат-близнец.
phrases:
  - es: mencionar de pasada
    en: to mention in passing
    bg: споменавам между другото
    de: beiläufig erwähnen
    fr: mentionner en passant
    it: accennare di sfuggita
    pt: mencionar de passagem
    ru: упомянуть вскользь
