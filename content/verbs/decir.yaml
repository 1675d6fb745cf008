infinitive: decir
rank: 8
publishedAt: 2026-12-14
image: [mouth, speech-balloon]
english: [say, says, said, said, saying]
meanings:
  en: [to say, to tell]
  bg: [казвам]
  de: [sagen]
  fr: [dire]
  it: [dire]
  pt: [dizer]
  ru: [говорить, сообщать]
synonyms: [afirmar, expresar]
antonyms: [callar]
examples:
  - form: present ellos
    es: _Dicen_ que mañana va a nevar.
    en: They say it’s going to snow tomorrow.
    bg: Казват, че утре ще вали сняг.
    de: Man sagt, dass es morgen schneien wird.
    fr: On dit qu’il va neiger demain.
    it: Dicono che domani nevicherà.
    pt: Dizem que amanhã vai nevar.
    ru: Говорят, завтра пойдёт снег.
  - form: preterite el
    es: ¿Qué te _dijo_ el médico ayer?
    en: What did the doctor tell you yesterday?
    bg: Какво ти каза лекарят вчера?
    de: Was hat dir der Arzt gestern gesagt?
    fr: Que t’a dit le médecin hier ?
    it: Che cosa ti ha detto ieri il medico?
    pt: O que o médico te disse ontem?
    ru: Что тебе вчера сказал врач?
  - form: imperfect vosotros
    es: ¿No _decíais_ que el hotel era barato?
    en: Weren’t you all saying the hotel was cheap?
    bg: Нали казвахте, че хотелът е евтин?
    de: Sagtet ihr nicht, das Hotel sei billig?
    fr: Vous ne disiez pas que l’hôtel était bon marché ?
    it: Non dicevate che l’albergo era economico?
    pt: Vocês não diziam que o hotel era barato?
    ru: Разве вы не говорили, что гостиница дешёвая?
  - form: future yo
    es: Tranquila, no le _diré_ nada a mamá.
    en: Don’t worry, I won’t say anything to Mum.
    bg: Спокойно, няма да кажа нищо на мама.
    de: Keine Sorge, ich werde Mama nichts sagen.
    fr: Ne t’inquiète pas, je ne dirai rien à maman.
    it: Tranquilla, non dirò niente alla mamma.
    pt: Fique tranquila, não vou dizer nada para a mamãe.
    ru: Не волнуйся, я ничего не скажу маме.
  - form: presentProgressive nosotros
    es: En el fondo, los dos _estamos diciendo_ lo mismo.
    en: We’re both basically saying the same thing.
    bg: Всъщност и двамата казваме едно и също.
    de: Im Grunde sagen wir beide dasselbe.
    fr: Au fond, nous disons tous les deux la même chose.
    it: In fondo stiamo dicendo tutti e due la stessa cosa.
    pt: No fundo, nós dois estamos dizendo a mesma coisa.
    ru: По сути, мы оба говорим одно и то же.
  - form: presentSubjunctive tu
    es: Solo quiero que me _digas_ la verdad.
    en: I just want you to tell me the truth.
    bg: Искам само да ми кажеш истината.
    de: Ich will nur, dass du mir die Wahrheit sagst.
    fr: Je veux juste que tu me dises la vérité.
    it: Voglio solo che tu mi dica la verità.
    pt: Só quero que você me diga a verdade.
    ru: Я просто хочу, чтобы ты сказал мне правду.
phrases:
  - es: es decir
    en: that is to say
    bg: тоест
    de: das heißt
    fr: c’est-à-dire
    it: cioè
    pt: ou seja
    ru: то есть
  - es: dicho y hecho
    en: no sooner said than done
    bg: речено-сторено
    de: gesagt, getan
    fr: aussitôt dit, aussitôt fait
    it: detto fatto
    pt: dito e feito
    ru: сказано — сделано
