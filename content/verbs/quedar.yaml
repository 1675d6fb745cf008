infinitive: quedar
rank: 23
publishedAt: 2026-12-14
image: [clinking-beer-mugs, round-pushpin]
english: [remain, remains, remained, remained, remaining]
meanings:
  en: [to be left, to arrange to meet, to suit (of clothes)]
  bg: [оставам, уговарям си среща, стоя (за дреха)]
  de: [übrig bleiben, sich verabreden, stehen (Kleidung)]
  fr: [rester, se donner rendez-vous, aller (vêtement)]
  it: [rimanere, darsi appuntamento, stare (di abiti)]
  pt: [sobrar, marcar um encontro, ficar]
  ru: [оставаться, договариваться о встрече, сидеть (об одежде)]
reflexive: quedarse
synonyms: [sobrar, citarse]
examples:
  - form: present ellos
    es: Solo _quedan_ dos huevos en la nevera.
    en: There are only two eggs left in the fridge.
    bg: В хладилника са останали само две яйца.
    de: Im Kühlschrank sind nur noch zwei Eier.
    fr: Il ne reste que deux œufs dans le frigo.
    it: In frigo rimangono solo due uova.
    pt: Só restam dois ovos na geladeira.
    ru: В холодильнике осталось только два яйца.
  - form: preterite yo
    es: El sábado _quedé_ con Lucía para desayunar.
    en: On Saturday I met up with Lucía for breakfast.
    bg: В събота се видях с Лусия за закуска.
    de: Am Samstag habe ich mich mit Lucía zum Frühstück getroffen.
    fr: Samedi, j’ai retrouvé Lucía pour le petit-déjeuner.
    it: Sabato mi sono visto con Lucía per fare colazione.
    pt: No sábado me encontrei com a Lucía para tomar café da manhã.
    ru: В субботу я встретился с Лусией за завтраком.
  - form: imperfect nosotros
    es: Siempre _quedábamos_ en la puerta del instituto.
    en: We always used to meet at the school entrance.
    bg: Винаги се срещахме пред входа на гимназията.
    de: Wir trafen uns immer am Schuleingang.
    fr: Nous nous retrouvions toujours devant le lycée.
    it: Ci trovavamo sempre davanti al liceo.
    pt: Sempre nos encontrávamos na porta do colégio.
    ru: Мы всегда встречались у входа в школу.
  - form: future el
    es: Ese vestido te _quedará_ genial.
    en: That dress will look great on you.
    bg: Тази рокля ще ти стои страхотно.
    de: Das Kleid wird dir super stehen.
    fr: Cette robe t’ira à merveille.
    it: Quel vestito ti starà benissimo.
    pt: Esse vestido vai ficar ótimo em você.
    ru: Это платье будет отлично на тебе сидеть.
  - form: presentProgressive el
    es: Últimamente Marcos _está quedando_ mucho con sus primos.
    en: Marcos is meeting up with his cousins a lot these days.
    bg: Напоследък Маркос често се вижда с братовчедите си.
    de: In letzter Zeit trifft sich Marcos oft mit seinen Cousins.
    fr: Ces derniers temps, Marcos voit souvent ses cousins.
    it: Ultimamente Marcos si sta vedendo spesso con i suoi cugini.
    pt: Ultimamente o Marcos tem se encontrado muito com os primos.
    ru: В последнее время Маркос часто видится с двоюродными братьями.
  - form: presentSubjunctive vosotros
    es: La próxima vez que _quedéis_, llamadme.
    en: Next time you all meet up, give me a ring.
    bg: Следващия път, когато се събирате, ми се обадете.
    de: Wenn ihr euch das nächste Mal trefft, ruft mich an.
    fr: La prochaine fois que vous vous voyez, appelez-moi.
    it: La prossima volta che vi vedete, chiamatemi.
    pt: Da próxima vez que vocês se encontrarem, me liguem.
    ru: В следующий раз, когда будете встречаться, позвоните мне.
phrases:
  - es: quedar bien con alguien
    en: to make a good impression on someone
    bg: правя добро впечатление на някого
    de: bei jemandem einen guten Eindruck machen
    fr: faire bonne impression à quelqu’un
    it: fare bella figura con qualcuno
    pt: ficar bem com alguém
    ru: произвести на кого-то хорошее впечатление
  - es: quedar en algo
    en: to agree on something
    bg: разбирам се за нещо
    de: etwas vereinbaren
    fr: convenir de quelque chose
    it: accordarsi su qualcosa
    pt: combinar algo
    ru: договориться о чём-то
