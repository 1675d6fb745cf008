infinitive: levantar
rank: 148
publishedAt: 2026-12-14
image: [person-lifting-weights, up-arrow]
english: [lift, lifts, lifted, lifted, lifting]
meanings:
  en: [to lift, to raise]
  bg: [вдигам, повдигам]
  de: [heben, hochheben]
  fr: [lever, soulever]
  it: [alzare, sollevare]
  pt: [levantar, erguer]
  ru: [поднимать]
reflexive: levantarse
synonyms: [alzar, elevar]
antonyms: [bajar]
examples:
  - form: present el
    es: Mi hermana _levanta_ pesas tres veces por semana.
    en: My sister lifts weights three times a week.
    bg: Сестра ми вдига тежести три пъти седмично.
    de: Meine Schwester stemmt dreimal pro Woche Gewichte.
    fr: Ma sœur soulève des poids trois fois par semaine.
    it: Mia sorella solleva pesi tre volte a settimana.
    pt: Minha irmã levanta pesos três vezes por semana.
    ru: Моя сестра три раза в неделю поднимает штангу.
  - form: preterite nosotros
    es: Ayer _levantamos_ el piano entre cuatro.
    en: Yesterday four of us lifted the piano.
    bg: Вчера четиримата вдигнахме пианото.
    de: Gestern haben wir das Klavier zu viert hochgehoben.
    fr: Hier, nous avons soulevé le piano à quatre.
    it: Ieri abbiamo sollevato il pianoforte in quattro.
    pt: Ontem nós quatro levantamos o piano.
    ru: Вчера мы вчетвером подняли пианино.
  - form: imperative vosotros
    es: Si tenéis alguna duda, _levantad_ la mano.
    en: If any of you have a question, raise your hand.
    bg: Ако имате въпрос, вдигнете ръка.
    de: Wenn ihr eine Frage habt, hebt die Hand.
    fr: Si vous avez une question, levez la main.
    it: Se avete qualche dubbio, alzate la mano.
    pt: Se tiverem alguma dúvida, levantem a mão.
    ru: Если у вас есть вопросы, поднимите руку.
phrases:
  - es: levantar la voz
    en: to raise one’s voice
    bg: повишавам тон
    de: die Stimme erheben
    fr: hausser le ton
    it: alzare la voce
    pt: levantar a voz
    ru: повышать голос
  - es: levantar el ánimo
    en: to lift someone’s spirits
    bg: повдигам духа
    de: aufmuntern
    fr: remonter le moral
    it: tirare su il morale
    pt: levantar o ânimo
    ru: поднимать настроение
