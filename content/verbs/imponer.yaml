infinitive: imponer
rank: 300
publishedAt: 2026-12-14
image: [person-with-crown, backhand-index-pointing-down]
english: [impose, imposes, imposed, imposed, imposing]
meanings:
  en: [to impose]
  bg: [налагам]
  de: [auferlegen, aufzwingen, durchsetzen]
  fr: [imposer]
  it: [imporre]
  pt: [impor]
  ru: [навязывать, налагать]
reflexive: imponerse
synonyms: [exigir]
examples:
  - form: present tu
    es: Siempre _impones_ tus gustos a los demás.
    en: You always impose your tastes on everyone else.
    bg: Винаги налагаш вкусовете си на другите.
    de: Du zwingst den anderen immer deinen Geschmack auf.
    fr: Tu imposes toujours tes goûts aux autres.
    it: Imponi sempre i tuoi gusti agli altri.
    pt: Você sempre impõe seus gostos aos outros.
    ru: Ты всегда навязываешь свои вкусы другим.
  - form: preterite el
    es: El juez le _impuso_ una multa de mil euros.
    en: The judge imposed a fine of a thousand euros on him.
    bg: Съдията му наложи глоба от хиляда евро.
    de: Der Richter erlegte ihm eine Geldstrafe von tausend Euro auf.
    fr: Le juge lui a infligé une amende de mille euros.
    it: Il giudice gli ha inflitto una multa di mille euro.
    pt: O juiz lhe impôs uma multa de mil euros.
    ru: Судья наложил на него штраф в тысячу евро.
  - form: presentPerfect ellos
    es: Nos _han impuesto_ un horario nuevo sin consultarnos.
    en: They’ve imposed a new timetable on us without consulting us.
    bg: Наложиха ни нов график, без да ни питат.
    de: Sie haben uns neue Arbeitszeiten aufgezwungen, ohne uns zu fragen.
    fr: Ils nous ont imposé de nouveaux horaires sans nous consulter.
    it: Ci hanno imposto un nuovo orario senza consultarci.
    pt: Eles nos impuseram um novo horário sem nos consultar.
    ru: Нам навязали новый график, не посоветовавшись с нами.
phrases:
  - es: imponer respeto
    en: to command respect
    bg: вдъхвам уважение
    de: Respekt einflößen
    fr: imposer le respect
    it: incutere rispetto
    pt: impor respeito
    ru: внушать уважение
