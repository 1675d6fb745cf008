infinitive: soplar
rank: 578
publishedAt: 2026-12-14
image: [wind-face, birthday-cake]
english: [blow, blows, blew, blown, blowing]
meanings:
  en: [to blow, to whisper (an answer)]
  bg: [духам, подсказвам]
  de: [blasen, wehen, vorsagen]
  fr: [souffler]
  it: [soffiare, suggerire (una risposta)]
  pt: [soprar]
  ru: [дуть, подсказывать]
examples:
  - form: present el
    es: Hoy _sopla_ un viento helado del norte.
    en: An icy wind is blowing from the north today.
    bg: Днес духа леден вятър от север.
    de: Heute weht ein eisiger Wind aus Norden.
    fr: Aujourd’hui, un vent glacial souffle du nord.
    it: Oggi soffia un vento gelido da nord.
    pt: Hoje sopra um vento gelado do norte.
    ru: Сегодня дует ледяной северный ветер.
  - form: preterite ellos
    es: Mis compañeros me _soplaron_ la respuesta.
    en: My classmates whispered the answer to me.
    bg: Съучениците ми ми подсказаха отговора.
    de: Meine Mitschüler haben mir die Antwort vorgesagt.
    fr: Mes camarades m’ont soufflé la réponse.
    it: I miei compagni mi hanno suggerito la risposta.
    pt: Meus colegas me sopraram a resposta.
    ru: Одноклассники подсказали мне ответ.
  - form: imperative tu
    es: _Sopla_ un poco, que el puré está muy caliente.
    en: Blow on it a little; the purée is very hot.
    bg: Духни малко, пюрето е много горещо.
    de: Puste ein bisschen, das Püree ist sehr heiß.
    fr: Souffle un peu, la purée est très chaude.
    it: Soffia un po’, il purè è molto caldo.
    pt: Sopre um pouco, o purê está muito quente.
    ru: Подуй немного, пюре очень горячее.
phrases:
  - es: soplar las velas
    en: to blow out the candles
    bg: духам свещичките
    de: die Kerzen ausblasen
    fr: souffler les bougies
    it: spegnere le candeline
    pt: soprar as velas
    ru: задувать свечи
