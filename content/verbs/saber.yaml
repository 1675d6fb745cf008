infinitive: saber
rank: 13
publishedAt: 2026-12-14
image: [brain, graduation-cap]
english: [know, knows, knew, known, knowing]
englishByTense: { preterite: found out }
omitTenses: [presentProgressive, imperfectProgressive]
note:
  en: Use saber for facts and skills, and conocer for people and places. In the preterite, saber often means “to find out”.
  bg: Saber се използва за факти и умения, а conocer – за хора и места. В минало свършено време saber често означава „узнавам“.
  de: Saber steht für Wissen und Fertigkeiten, conocer für Personen und Orte. Im Indefinido bedeutet saber oft „erfahren“.
  fr: Saber s’emploie pour les faits et les savoir-faire, conocer pour les personnes et les lieux. Au passé simple, saber signifie souvent « apprendre ».
  it: Saber si usa per fatti e abilità, conocer per persone e luoghi. Al passato remoto saber significa spesso «venire a sapere».
  pt: Usa-se saber para fatos e habilidades, e conocer para pessoas e lugares. No pretérito, saber muitas vezes significa “ficar sabendo”.
  ru: Saber употребляется с фактами и умениями, а conocer — с людьми и местами. В простом прошедшем времени saber часто значит «узнать».
meanings:
  en: [to know, to know how to, to taste (of something)]
  bg: [зная, умея, имам вкус на]
  de: [wissen, können, schmecken]
  fr: [savoir, avoir un goût de]
  it: [sapere]
  pt: [saber, ter gosto de]
  ru: [знать, уметь, иметь вкус]
reflexive: saberse
synonyms: [conocer]
antonyms: [ignorar, desconocer]
examples:
  - form: present yo
    es: No _sé_ dónde he dejado las gafas.
    en: I don’t know where I have left my glasses.
    bg: Не знам къде съм си оставил очилата.
    de: Ich weiß nicht, wo ich meine Brille gelassen habe.
    fr: Je ne sais pas où j’ai laissé mes lunettes.
    it: Non so dove ho lasciato gli occhiali.
    pt: Não sei onde deixei os óculos.
    ru: Не знаю, где я оставил очки.
  - form: preterite tu
    es: ¿Cómo _supiste_ que era mi cumpleaños?
    en: How did you find out it was my birthday?
    bg: Как разбра, че имам рожден ден?
    de: Wie hast du erfahren, dass ich Geburtstag hatte?
    fr: Comment as-tu su que c’était mon anniversaire ?
    it: Come hai saputo che era il mio compleanno?
    pt: Como você soube que era meu aniversário?
    ru: Как ты узнал, что у меня день рождения?
  - form: imperfect el
    es: A los cuatro años, Lucía ya _sabía_ leer.
    en: At the age of four, Lucía already knew how to read.
    bg: На четири години Лусия вече знаеше да чете.
    de: Mit vier Jahren konnte Lucía schon lesen.
    fr: À quatre ans, Lucía savait déjà lire.
    it: A quattro anni Lucía sapeva già leggere.
    pt: Aos quatro anos, Lucía já sabia ler.
    ru: В четыре года Лусия уже умела читать.
  - form: future nosotros
    es: El lunes _sabremos_ las notas del examen.
    en: We will know the exam results on Monday.
    bg: В понеделник ще знаем оценките от изпита.
    de: Am Montag erfahren wir die Prüfungsnoten.
    fr: Lundi, nous connaîtrons les notes de l’examen.
    it: Lunedì sapremo i voti dell’esame.
    pt: Na segunda-feira, saberemos as notas da prova.
    ru: В понедельник мы узнаем оценки за экзамен.
  - form: presentSubjunctive ellos
    es: Buscamos camareros que _sepan_ hablar inglés.
    en: We are looking for waiters who can speak English.
    bg: Търсим сервитьори, които знаят английски.
    de: Wir suchen Kellner, die Englisch sprechen können.
    fr: Nous cherchons des serveurs qui sachent parler anglais.
    it: Cerchiamo camerieri che sappiano parlare inglese.
    pt: Procuramos garçons que saibam falar inglês.
    ru: Мы ищем официантов, которые умеют говорить по-английски.
phrases:
  - es: saber de memoria
    en: to know by heart
    bg: зная наизуст
    de: auswendig können
    fr: savoir par cœur
    it: sapere a memoria
    pt: saber de cor
    ru: знать наизусть
  - es: que yo sepa
    en: as far as I know
    bg: доколкото знам
    de: soviel ich weiß
    fr: que je sache
    it: che io sappia
    pt: que eu saiba
    ru: насколько я знаю
