infinitive: rodear
rank: 414
publishedAt: 2026-12-14
image: [hollow-red-circle, castle]
english: [surround, surrounds, surrounded, surrounded, surrounding]
meanings:
  en: [to surround, to go round]
  bg: [обграждам, заобикалям]
  de: [umgeben, umringen, umgehen]
  fr: [entourer, contourner]
  it: [circondare, aggirare]
  pt: [rodear, cercar, contornar]
  ru: [окружать, обходить]
reflexive: rodearse
synonyms: [cercar, bordear]
examples:
  - form: present el
    es: Una muralla medieval _rodea_ el casco antiguo.
    en: A medieval wall surrounds the old town.
    bg: Средновековна стена обгражда стария град.
    de: Eine mittelalterliche Mauer umgibt die Altstadt.
    fr: Une muraille médiévale entoure la vieille ville.
    it: Una cinta muraria medievale circonda il centro storico.
    pt: Uma muralha medieval cerca o centro histórico.
    ru: Старый город окружает средневековая стена.
  - form: preterite ellos
    es: Los periodistas _rodearon_ al ministro a la salida.
    en: The journalists surrounded the minister on his way out.
    bg: Журналистите наобиколиха министъра на излизане.
    de: Die Journalisten umringten den Minister am Ausgang.
    fr: Les journalistes ont entouré le ministre à la sortie.
    it: I giornalisti hanno circondato il ministro all’uscita.
    pt: Os jornalistas cercaram o ministro na saída.
    ru: Журналисты окружили министра на выходе.
  - form: imperative vosotros
    es: _Rodead_ la respuesta correcta con un círculo.
    en: Circle the correct answer.
    bg: Оградете верния отговор с кръгче.
    de: Kreist die richtige Antwort ein.
    fr: Entourez la bonne réponse.
    it: Cerchiate la risposta corretta.
    pt: Circulem a resposta correta.
    ru: Обведите правильный ответ кружком.
phrases:
  - es: rodear con los brazos
    en: to put one’s arms around
    bg: обгръщам с ръце
    de: die Arme legen um
    fr: entourer de ses bras
    it: cingere con le braccia
    pt: envolver com os braços
    ru: обхватывать руками
