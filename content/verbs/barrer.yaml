infinitive: barrer
rank: 327
publishedAt: 2026-12-14
image: [broom, fallen-leaf]
english: [sweep, sweeps, swept, swept, sweeping]
meanings:
  en: [to sweep]
  bg: [мета]
  de: [fegen, kehren]
  fr: [balayer]
  it: [spazzare]
  pt: [varrer]
  ru: [подметать, мести]
examples:
  - form: present tu
    es: Tú _barres_ y yo friego los platos.
    en: You sweep and I’ll do the dishes.
    bg: Ти метеш, а аз мия чиниите.
    de: Du fegst und ich spüle das Geschirr.
    fr: Toi, tu balaies, et moi, je fais la vaisselle.
    it: Tu spazzi e io lavo i piatti.
    pt: Você varre e eu lavo a louça.
    ru: Ты подметаешь, а я мою посуду.
  - form: preterite ellos
    es: Después de la fiesta, los vecinos _barrieron_ la plaza.
    en: After the party, the residents swept the square.
    bg: След празника жителите изметоха площада.
    de: Nach dem Fest fegten die Anwohner den Platz.
    fr: Après la fête, les habitants ont balayé la place.
    it: Dopo la festa gli abitanti hanno spazzato la piazza.
    pt: Depois da festa, os moradores varreram a praça.
    ru: После праздника жители подмели площадь.
  - form: presentProgressive el
    es: El jardinero _está barriendo_ las hojas secas.
    en: The gardener is sweeping up the dry leaves.
    bg: Градинарят мете сухите листа.
    de: Der Gärtner fegt gerade das trockene Laub zusammen.
    fr: Le jardinier est en train de balayer les feuilles mortes.
    it: Il giardiniere sta spazzando le foglie secche.
    pt: O jardineiro está varrendo as folhas secas.
    ru: Садовник сметает сухие листья.
phrases:
  - es: barrer para casa
    en: to look after one’s own interests
    bg: дърпам чергата към себе си
    de: auf den eigenen Vorteil bedacht sein
    fr: prêcher pour sa paroisse
    it: tirare l’acqua al proprio mulino
    pt: puxar a brasa para a sua sardinha
    ru: тянуть одеяло на себя
