infinitive: relajarse
rank: 550
publishedAt: 2026-12-14
image: [person-in-lotus-position, candle]
english: [relax, relaxes, relaxed, relaxed, relaxing]
meanings:
  en: [to relax]
  bg: [отпускам се]
  de: [sich entspannen]
  fr: [se détendre]
  it: [rilassarsi]
  pt: [relaxar]
  ru: [расслабляться]
synonyms: [calmarse, descansar]
antonyms: [estresarse, tensarse]
examples:
  - form: present yo
    es: _Me relajo_ cuidando las plantas de la terraza.
    en: I relax by tending the plants on the terrace.
    bg: Отпускам се, като се грижа за растенията на терасата.
    de: Ich entspanne mich bei der Pflege der Terrassenpflanzen.
    fr: Je me détends en m’occupant des plantes de la terrasse.
    it: Mi rilasso curando le piante del terrazzo.
    pt: Eu relaxo cuidando das plantas do terraço.
    ru: Я расслабляюсь, ухаживая за растениями на террасе.
  - form: preterite ellos
    es: Tras el segundo gol, los jugadores _se relajaron_ demasiado.
    en: After the second goal, the players relaxed too much.
    bg: След втория гол играчите се отпуснаха прекалено.
    de: Nach dem zweiten Tor ließen es die Spieler zu locker angehen.
    fr: Après le deuxième but, les joueurs se sont trop relâchés.
    it: Dopo il secondo gol i giocatori si sono rilassati troppo.
    pt: Depois do segundo gol, os jogadores relaxaram demais.
    ru: После второго гола игроки слишком расслабились.
  - form: imperative el
    es: _Relájese_, no le va a doler.
    en: Relax, it isn’t going to hurt.
    bg: Отпуснете се, няма да ви боли.
    de: Entspannen Sie sich, es wird nicht wehtun.
    fr: Détendez-vous, ça ne va pas faire mal.
    it: Si rilassi, non le farà male.
    pt: Relaxe, não vai doer.
    ru: Расслабьтесь, вам не будет больно.
phrases:
  - es: relajarse y desconectar
    en: to relax and switch off
    bg: отпускам се и се откъсвам от всичко
    de: entspannen und abschalten
    fr: se détendre et décrocher
    it: rilassarsi e staccare la spina
    pt: relaxar e se desligar
    ru: расслабиться и отключиться от дел
