infinitive: aceptar
rank: 124
publishedAt: 2026-12-14
image: [head-shaking-vertically, wrapped-gift]
english: [accept, accepts, accepted, accepted, accepting]
meanings:
  en: [to accept, to agree to]
  bg: [приемам, съгласявам се]
  de: [annehmen, akzeptieren]
  fr: [accepter]
  it: [accettare]
  pt: [aceitar]
  ru: [принимать, соглашаться]
synonyms: [admitir]
antonyms: [rechazar]
examples:
  - form: present nosotros
    es: Lo siento, no _aceptamos_ billetes tan grandes.
    en: I’m sorry, we don’t accept such large notes.
    bg: Съжалявам, не приемаме толкова едри банкноти.
    de: Tut mir leid, so große Scheine nehmen wir nicht an.
    fr: Désolé, nous n’acceptons pas de si gros billets.
    it: Mi dispiace, non accettiamo banconote così grosse.
    pt: Desculpe, não aceitamos notas tão altas.
    ru: Извините, мы не принимаем такие крупные купюры.
  - form: preterite el
    es: Elena _aceptó_ el puesto sin dudarlo.
    en: Elena accepted the job without hesitation.
    bg: Елена прие длъжността без колебание.
    de: Elena nahm die Stelle ohne Zögern an.
    fr: Elena a accepté le poste sans hésiter.
    it: Elena ha accettato il posto senza esitare.
    pt: Elena aceitou o cargo sem hesitar.
    ru: Елена без колебаний согласилась на эту должность.
  - form: imperative tu
    es: Por favor, _acepta_ mis disculpas.
    en: Please accept my apologies.
    bg: Моля те, приеми извиненията ми.
    de: Bitte nimm meine Entschuldigung an.
    fr: S’il te plaît, accepte mes excuses.
    it: Per favore, accetta le mie scuse.
    pt: Por favor, aceite minhas desculpas.
    ru: Пожалуйста, прими мои извинения.
phrases:
  - es: aceptar un reto
    en: to accept a challenge
    bg: приемам предизвикателство
    de: eine Herausforderung annehmen
    fr: relever un défi
    it: accettare una sfida
    pt: aceitar um desafio
    ru: принимать вызов
