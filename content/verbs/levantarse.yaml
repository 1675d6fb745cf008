infinitive: levantarse
rank: 86
publishedAt: 2026-12-14
image: [person-standing, alarm-clock]
english: [get up, gets up, got up, got up, getting up]
meanings:
  en: [to get up, to stand up]
  bg: [ставам, изправям се]
  de: [aufstehen]
  fr: [se lever]
  it: [alzarsi]
  pt: [levantar-se]
  ru: [вставать, подниматься]
synonyms: [incorporarse]
antonyms: [acostarse, sentarse]
examples:
  - form: present yo
    es: Entre semana _me levanto_ antes de las siete.
    en: On weekdays I get up before seven.
    bg: През седмицата ставам преди седем.
    de: Unter der Woche stehe ich vor sieben auf.
    fr: En semaine, je me lève avant sept heures.
    it: Durante la settimana mi alzo prima delle sette.
    pt: Durante a semana eu me levanto antes das sete.
    ru: По будням я встаю раньше семи.
  - form: preterite ellos
    es: Los espectadores _se levantaron_ para aplaudir.
    en: The audience stood up to applaud.
    bg: Зрителите станаха, за да ръкопляскат.
    de: Die Zuschauer standen auf, um zu applaudieren.
    fr: Les spectateurs se sont levés pour applaudir.
    it: Gli spettatori si sono alzati per applaudire.
    pt: Os espectadores se levantaram para aplaudir.
    ru: Зрители встали, чтобы поаплодировать.
  - form: imperfect el
    es: El panadero _se levantaba_ cuando aún era de noche.
    en: The baker used to get up while it was still dark.
    bg: Хлебарят ставаше още по тъмно.
    de: Der Bäcker stand auf, wenn es noch dunkel war.
    fr: Le boulanger se levait quand il faisait encore nuit.
    it: Il fornaio si alzava quando era ancora buio.
    pt: O padeiro se levantava quando ainda estava escuro.
    ru: Пекарь вставал ещё затемно.
  - form: future nosotros
    es: _Nos levantaremos_ temprano para ver el amanecer.
    en: We’ll get up early to see the sunrise.
    bg: Ще станем рано, за да видим изгрева.
    de: Wir werden früh aufstehen, um den Sonnenaufgang zu sehen.
    fr: Nous nous lèverons tôt pour voir le lever du soleil.
    it: Ci alzeremo presto per vedere l’alba.
    pt: Vamos nos levantar cedo para ver o sol nascer.
    ru: Мы встанем рано, чтобы увидеть рассвет.
  - form: presentProgressive tu
    es: Últimamente _te estás levantando_ muy tarde.
    en: You’ve been getting up very late recently.
    bg: Напоследък ставаш много късно.
    de: In letzter Zeit stehst du sehr spät auf.
    fr: Ces derniers temps, tu te lèves très tard.
    it: Ultimamente ti stai alzando molto tardi.
    pt: Ultimamente você está se levantando muito tarde.
    ru: В последнее время ты очень поздно встаёшь.
  - form: presentSubjunctive vosotros
    es: No hace falta que _os levantéis_, ya abro yo.
    en: There’s no need for you to get up; I’ll get the door.
    bg: Няма нужда да ставате, аз ще отворя.
    de: Ihr braucht nicht aufzustehen, ich mache schon auf.
    fr: Pas besoin de vous lever, je vais ouvrir.
    it: Non c’è bisogno che vi alziate, apro io.
    pt: Não precisam se levantar, eu abro.
    ru: Можете не вставать, я сам открою.
phrases:
  - es: levantarse con el pie izquierdo
    en: to get out of bed on the wrong side
    bg: ставам накриво
    de: mit dem linken Fuß aufstehen
    fr: se lever du pied gauche
    it: alzarsi con il piede sbagliato
    pt: acordar com o pé esquerdo
    ru: встать не с той ноги
  - es: levantarse de la mesa
    en: to leave the table
    bg: ставам от масата
    de: vom Tisch aufstehen
    fr: se lever de table
    it: alzarsi da tavola
    pt: levantar-se da mesa
    ru: встать из-за стола
