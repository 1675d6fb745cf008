infinitive: perderse
rank: 302
publishedAt: 2026-12-14
image: [confused-face, world-map]
english: [get lost, gets lost, got lost, got lost, getting lost]
meanings:
  en: [to get lost, to miss (an event)]
  bg: [изгубвам се, пропускам]
  de: [sich verlaufen, verpassen]
  fr: [se perdre, rater]
  it: [perdersi]
  pt: [perder-se, perder]
  ru: [теряться, сбиваться с пути, пропускать]
synonyms: [extraviarse, desorientarse]
antonyms: [orientarse]
examples:
  - form: present yo
    es: Sin mapa _me pierdo_ en cualquier ciudad.
    en: Without a map I get lost in any city.
    bg: Без карта се губя във всеки град.
    de: Ohne Stadtplan verlaufe ich mich in jeder Stadt.
    fr: Sans plan, je me perds dans n’importe quelle ville.
    it: Senza mappa mi perdo in qualsiasi città.
    pt: Sem mapa eu me perco em qualquer cidade.
    ru: Без карты я теряюсь в любом городе.
  - form: preterite ellos
    es: Dos excursionistas _se perdieron_ en la niebla.
    en: Two hikers got lost in the fog.
    bg: Двама туристи се изгубиха в мъглата.
    de: Zwei Wanderer verirrten sich im Nebel.
    fr: Deux randonneurs se sont perdus dans le brouillard.
    it: Due escursionisti si sono persi nella nebbia.
    pt: Dois trilheiros se perderam na neblina.
    ru: Двое туристов заблудились в тумане.
  - form: negativeImperative tu
    es: _No te pierdas_ el último capítulo de la serie.
    en: Don’t miss the last episode of the series.
    bg: Не пропускай последния епизод на сериала.
    de: Verpass nicht die letzte Folge der Serie.
    fr: Ne rate pas le dernier épisode de la série.
    it: Non perderti l’ultima puntata della serie.
    pt: Não perca o último episódio da série.
    ru: Не пропусти последний эпизод сериала.
phrases:
  - es: tú te lo pierdes
    en: it’s your loss
    bg: ти губиш
    de: dein Pech
    fr: tant pis pour toi
    it: peggio per te
    pt: azar o seu
    ru: тебе же хуже
