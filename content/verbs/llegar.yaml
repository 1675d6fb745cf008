infinitive: llegar
rank: 16
publishedAt: 2026-12-14
image: [train, round-pushpin]
english: [arrive, arrives, arrived, arrived, arriving]
meanings:
  en: [to arrive, to reach]
  bg: [пристигам, стигам]
  de: [ankommen, erreichen]
  fr: [arriver, atteindre]
  it: [arrivare, raggiungere]
  pt: [chegar, alcançar]
  ru: [прибывать, приходить, достигать]
synonyms: [alcanzar]
antonyms: [salir, partir]
examples:
  - form: present el
    es: El tren de Sevilla _llega_ a las nueve.
    en: The train from Seville arrives at nine.
    bg: Влакът от Севиля пристига в девет.
    de: Der Zug aus Sevilla kommt um neun an.
    fr: Le train de Séville arrive à neuf heures.
    it: Il treno da Siviglia arriva alle nove.
    pt: O trem de Sevilha chega às nove.
    ru: Поезд из Севильи прибывает в девять.
  - form: preterite yo
    es: Ayer _llegué_ a casa empapado.
    en: I got home soaked yesterday.
    bg: Вчера се прибрах вир-вода.
    de: Gestern kam ich klatschnass nach Hause.
    fr: Hier, je suis arrivé trempé à la maison.
    it: Ieri sono arrivato a casa fradicio.
    pt: Ontem cheguei em casa encharcado.
    ru: Вчера я пришёл домой промокший до нитки.
  - form: imperfect tu
    es: En el instituto siempre _llegabas_ tarde a clase.
    en: At secondary school you were always late for class.
    bg: В гимназията винаги закъсняваше за час.
    de: In der Schule kamst du immer zu spät zum Unterricht.
    fr: Au lycée, tu arrivais toujours en retard en cours.
    it: Al liceo arrivavi sempre tardi a lezione.
    pt: No colégio, você sempre chegava atrasado à aula.
    ru: В школе ты всегда опаздывал на уроки.
  - form: future ellos
    es: Los muebles _llegarán_ la semana que viene.
    en: The furniture will arrive next week.
    bg: Мебелите ще пристигнат следващата седмица.
    de: Die Möbel werden nächste Woche ankommen.
    fr: Les meubles arriveront la semaine prochaine.
    it: I mobili arriveranno la settimana prossima.
    pt: Os móveis chegarão na semana que vem.
    ru: Мебель привезут на следующей неделе.
  - form: presentProgressive nosotros
    es: Despierta, que ya _estamos llegando_ al pueblo.
    en: Wake up, we’re just coming into the village.
    bg: Събуди се, вече стигаме до селото.
    de: Wach auf, wir kommen gleich im Dorf an.
    fr: Réveille-toi, nous arrivons au village.
    it: Svegliati, stiamo arrivando in paese.
    pt: Acorde, já estamos chegando ao povoado.
    ru: Просыпайся, мы уже подъезжаем к деревне.
  - form: presentSubjunctive vosotros
    es: Avisadme cuando _lleguéis_ al hotel.
    en: Let me know when you all get to the hotel.
    bg: Обадете ми се, когато пристигнете в хотела.
    de: Sagt mir Bescheid, wenn ihr im Hotel ankommt.
    fr: Prévenez-moi quand vous arriverez à l’hôtel.
    it: Avvisatemi quando arrivate in albergo.
    pt: Avisem-me quando chegarem ao hotel.
    ru: Сообщите мне, когда доберётесь до гостиницы.
phrases:
  - es: llegar a tiempo
    en: to arrive on time
    bg: пристигам навреме
    de: rechtzeitig ankommen
    fr: arriver à temps
    it: arrivare in tempo
    pt: chegar a tempo
    ru: приходить вовремя
  - es: llegar a fin de mes
    en: to make ends meet
    bg: свързвам двата края
    de: über die Runden kommen
    fr: joindre les deux bouts
    it: arrivare a fine mese
    pt: fechar as contas do mês
    ru: сводить концы с концами
