infinitive: disminuir
rank: 423
publishedAt: 2027-02-01
image: [low-battery, down-right-arrow]
english: [decrease, decreases, decreased, decreased, decreasing]
englishSubject: it
meanings:
  en: [to decrease, to reduce]
  bg: [намалявам]
  de: [sich verringern, verringern, nachlassen]
  fr: [diminuer]
  it: [diminuire]
  pt: [diminuir]
  ru: [уменьшаться, уменьшать]
synonyms: [reducir, bajar]
antonyms: [aumentar, crecer]
examples:
  - form: present el
    es: En agosto el tráfico _disminuye_ bastante en Madrid.
    en: In August the traffic decreases quite a lot in Madrid.
    bg: През август трафикът в Мадрид доста намалява.
    de: Im August nimmt der Verkehr in Madrid deutlich ab.
    fr: En août, la circulation diminue nettement à Madrid.
    it: Ad agosto il traffico a Madrid diminuisce parecchio.
    pt: Em agosto o trânsito diminui bastante em Madri.
    ru: В августе машин в Мадриде становится заметно меньше.
  - form: preterite ellos
    es: Los accidentes _disminuyeron_ gracias a la nueva rotonda.
    en: Accidents decreased thanks to the new roundabout.
    bg: Катастрофите намаляха благодарение на новото кръгово кръстовище.
    de: Dank des neuen Kreisverkehrs gingen die Unfälle zurück.
    fr: Les accidents ont diminué grâce au nouveau rond-point.
    it: Gli incidenti sono diminuiti grazie alla nuova rotonda.
    pt: Os acidentes diminuíram graças à nova rotatória.
    ru: Благодаря новой кольцевой развязке аварий стало меньше.
  - form: future nosotros
    es: Si todo va bien, _disminuiremos_ la dosis.
    en: If all goes well, we’ll reduce the dose.
    bg: Ако всичко върви добре, ще намалим дозата.
    de: Wenn alles gut geht, werden wir die Dosis verringern.
    fr: Si tout va bien, nous diminuerons la dose.
    it: Se tutto va bene, diminuiremo la dose.
    pt: Se tudo correr bem, vamos diminuir a dose.
    ru: Если всё пойдёт хорошо, мы уменьшим дозу.
phrases:
  - es: disminuir la velocidad
    en: to slow down
    bg: намалявам скоростта
    de: die Geschwindigkeit verringern
    fr: ralentir
    it: ridurre la velocità
    pt: diminuir a velocidade
    ru: снизить скорость
