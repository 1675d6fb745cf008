infinitive: ducharse
rank: 176
publishedAt: 2026-12-14
image: [shower, soap]
english: [shower, showers, showered, showered, showering]
meanings:
  en: [to have a shower]
  bg: [вземам душ, къпя се]
  de: [duschen]
  fr: [se doucher, prendre une douche]
  it: [farsi la doccia]
  pt: [tomar banho]
  ru: [принимать душ]
examples:
  - form: present yo
    es: En verano _me ducho_ con agua fría.
    en: In summer I have cold showers.
    bg: През лятото се къпя със студена вода.
    de: Im Sommer dusche ich kalt.
    fr: En été, je me douche à l’eau froide.
    it: D’estate mi faccio la doccia con l’acqua fredda.
    pt: No verão tomo banho de água fria.
    ru: Летом я принимаю холодный душ.
  - form: preterite ellos
    es: Los jugadores _se ducharon_ después del entrenamiento.
    en: The players showered after training.
    bg: Играчите взеха душ след тренировката.
    de: Die Spieler duschten nach dem Training.
    fr: Les joueurs se sont douchés après l’entraînement.
    it: I giocatori si sono fatti la doccia dopo l’allenamento.
    pt: Os jogadores tomaram banho depois do treino.
    ru: Игроки приняли душ после тренировки.
  - form: imperative vosotros
    es: _Duchaos_ antes de entrar en la piscina.
    en: Have a shower before you get into the pool.
    bg: Вземете душ, преди да влезете в басейна.
    de: Duscht, bevor ihr ins Becken geht.
    fr: Douchez-vous avant d’entrer dans la piscine.
    it: Fatevi la doccia prima di entrare in piscina.
    pt: Tomem uma ducha antes de entrar na piscina.
    ru: Примите душ, прежде чем заходить в бассейн.
phrases:
  - es: ducharse con agua caliente
    en: to have a hot shower
    bg: вземам горещ душ
    de: heiß duschen
    fr: prendre une douche chaude
    it: farsi una doccia calda
    pt: tomar banho quente
    ru: принимать горячий душ
