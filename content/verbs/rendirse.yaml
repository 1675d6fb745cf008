infinitive: rendirse
rank: 426
publishedAt: 2026-12-14
image: [white-flag, weary-face]
english: [give up, gives up, gave up, given up, giving up]
meanings:
  en: [to give up, to surrender]
  bg: [предавам се]
  de: [aufgeben, sich ergeben]
  fr: [abandonner, se rendre (capituler)]
  it: [arrendersi]
  pt: [desistir, render-se]
  ru: [сдаваться]
synonyms: [desistir, ceder]
antonyms: [resistir, luchar]
examples:
  - form: present yo
    es: Vale, _me rindo_, dime la respuesta.
    en: All right, I give up, tell me the answer.
    bg: Добре, предавам се, кажи ми отговора.
    de: Okay, ich gebe auf, sag mir die Antwort.
    fr: D’accord, j’abandonne, donne-moi la réponse.
    it: Va bene, mi arrendo, dimmi la risposta.
    pt: Tá bom, eu desisto, me diga a resposta.
    ru: Ладно, сдаюсь, скажи мне ответ.
  - form: preterite el
    es: La ciudad _se rindió_ tras meses de asedio.
    en: The city surrendered after months of siege.
    bg: Градът се предаде след месеци обсада.
    de: Die Stadt ergab sich nach monatelanger Belagerung.
    fr: La ville s’est rendue après des mois de siège.
    it: La città si arrese dopo mesi di assedio.
    pt: A cidade se rendeu após meses de cerco.
    ru: Город сдался после многомесячной осады.
  - form: negativeImperative tu
    es: _No te rindas_, ya falta muy poco.
    en: Don’t give up, you’re nearly there.
    bg: Не се предавай, остава съвсем малко.
    de: Gib nicht auf, es fehlt nicht mehr viel.
    fr: N’abandonne pas, tu y es presque.
    it: Non arrenderti, ormai manca pochissimo.
    pt: Não desista, falta muito pouco.
    ru: Не сдавайся, осталось совсем чуть-чуть.
phrases:
  - es: rendirse a la evidencia
    en: to bow to the evidence
    bg: признавам очевидното
    de: sich den Tatsachen beugen
    fr: se rendre à l’évidence
    it: arrendersi all’evidenza
    pt: render-se às evidências
    ru: признать очевидное
