infinitive: reunirse
rank: 154
publishedAt: 2026-12-14
image: [busts-in-silhouette, spiral-calendar]
english: [meet, meets, met, met, meeting]
meanings:
  en: [to meet, to get together]
  bg: [събирам се, срещам се]
  de: [sich treffen, sich versammeln]
  fr: [se réunir, se retrouver]
  it: [riunirsi, incontrarsi]
  pt: [reunir-se]
  ru: [собираться (вместе), встречаться]
synonyms: [juntarse, encontrarse]
antonyms: [separarse]
examples:
  - form: present el
    es: Toda la familia _se reúne_ en Nochebuena.
    en: The whole family gets together on Christmas Eve.
    bg: Цялото семейство се събира на Бъдни вечер.
    de: An Heiligabend kommt die ganze Familie zusammen.
    fr: Toute la famille se réunit la veille de Noël.
    it: Tutta la famiglia si riunisce la vigilia di Natale.
    pt: A família toda se reúne na véspera de Natal.
    ru: В сочельник собирается вся семья.
  - form: preterite yo
    es: El martes _me reuní_ con mi abogada.
    en: I met with my lawyer on Tuesday.
    bg: Във вторник се срещнах с адвокатката си.
    de: Am Dienstag habe ich mich mit meiner Anwältin getroffen.
    fr: Mardi, j’ai rencontré mon avocate.
    it: Martedì ho incontrato la mia avvocata.
    pt: Na terça me reuni com minha advogada.
    ru: Во вторник я встретился со своим адвокатом.
  - form: imperfect nosotros
    es: Antes _nos reuníamos_ en el café de la esquina.
    en: We used to meet at the café on the corner.
    bg: Преди се събирахме в кафенето на ъгъла.
    de: Früher trafen wir uns im Café an der Ecke.
    fr: Avant, nous nous retrouvions au café du coin.
    it: Prima ci riunivamo al bar all’angolo.
    pt: Antes nos reuníamos no café da esquina.
    ru: Раньше мы собирались в кафе на углу.
phrases:
  - es: reunirse a puerta cerrada
    en: to meet behind closed doors
    bg: заседавам при закрити врати
    de: hinter verschlossenen Türen tagen
    fr: se réunir à huis clos
    it: riunirsi a porte chiuse
    pt: reunir-se a portas fechadas
    ru: заседать за закрытыми дверями
