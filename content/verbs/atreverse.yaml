infinitive: atreverse
rank: 206
publishedAt: 2026-12-14
image: [parachute, flexed-biceps]
english: [dare, dares, dared, dared, daring]
meanings:
  en: [to dare]
  bg: [осмелявам се, смея]
  de: [sich trauen, wagen]
  fr: [oser]
  it: [osare, avere il coraggio]
  pt: [atrever-se, ousar]
  ru: [осмеливаться, решаться]
synonyms: [osar, arriesgarse]
antonyms: [acobardarse]
examples:
  - form: present yo
    es: No _me atrevo_ a conducir de noche.
    en: I don’t dare drive at night.
    bg: Не смея да шофирам нощем.
    de: Ich traue mich nicht, nachts zu fahren.
    fr: Je n’ose pas conduire la nuit.
    it: Non ho il coraggio di guidare di notte.
    pt: Não me atrevo a dirigir à noite.
    ru: Я не решаюсь водить ночью.
  - form: preterite el
    es: Solo Irene _se atrevió_ a contradecir al jefe.
    en: Only Irene dared to contradict the boss.
    bg: Само Ирене се осмели да противоречи на шефа.
    de: Nur Irene wagte es, dem Chef zu widersprechen.
    fr: Seule Irene a osé contredire le chef.
    it: Solo Irene ha osato contraddire il capo.
    pt: Só Irene se atreveu a contradizer o chefe.
    ru: Только Ирене осмелилась возразить начальнику.
  - form: conditional vosotros
    es: ¿_Os atreveríais_ a saltar en paracaídas?
    en: Would you all dare to do a parachute jump?
    bg: Бихте ли се осмелили да скочите с парашут?
    de: Würdet ihr euch trauen, mit dem Fallschirm zu springen?
    fr: Vous oseriez sauter en parachute ?
    it: Avreste il coraggio di lanciarvi col paracadute?
    pt: Vocês teriam coragem de pular de paraquedas?
    ru: Вы бы решились прыгнуть с парашютом?
phrases:
  - es: ¿cómo te atreves?
    en: how dare you?
    bg: как смееш?
    de: wie kannst du es wagen?
    fr: comment oses-tu ?
    it: come osi?
    pt: como você se atreve?
    ru: как ты смеешь?
