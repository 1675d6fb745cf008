infinitive: pasar
rank: 14
publishedAt: 2026-12-14
image: [person-walking mirrored, door]
english: [pass, passes, passed, passed, passing]
meanings:
  en: [to pass, to happen, to spend (time)]
  bg: [минавам, случвам се, прекарвам (време)]
  de: [vorbeigehen, passieren, verbringen]
  fr: [passer, se passer]
  it: [passare, succedere, trascorrere]
  pt: [passar, acontecer]
  ru: [проходить, случаться, проводить (время)]
reflexive: pasarse
synonyms: [ocurrir, suceder, cruzar]
examples:
  - form: present tu
    es: ¿Me _pasas_ el pan, por favor?
    en: Can you pass me the bread, please?
    bg: Ще ми подадеш ли хляба, моля?
    de: Reichst du mir bitte das Brot?
    fr: Tu me passes le pain, s’il te plaît ?
    it: Mi passi il pane, per favore?
    pt: Você me passa o pão, por favor?
    ru: Ты не передашь мне хлеб?
  - form: preterite el
    es: Nadie sabe qué _pasó_ aquella noche.
    en: Nobody knows what happened that night.
    bg: Никой не знае какво се е случило онази нощ.
    de: Niemand weiß, was in jener Nacht passiert ist.
    fr: Personne ne sait ce qui s’est passé cette nuit-là.
    it: Nessuno sa che cosa sia successo quella notte.
    pt: Ninguém sabe o que aconteceu naquela noite.
    ru: Никто не знает, что случилось той ночью.
  - form: imperfect nosotros
    es: De pequeños _pasábamos_ los veranos en el pueblo.
    en: As children we used to spend our summers in the village.
    bg: Като малки прекарвахме летата на село.
    de: Als Kinder verbrachten wir die Sommer auf dem Dorf.
    fr: Petits, nous passions nos étés au village.
    it: Da piccoli passavamo le estati al paese.
    pt: Quando crianças, passávamos os verões no interior.
    ru: В детстве мы проводили лето в деревне.
  - form: future yo
    es: _Pasaré_ por tu casa después del trabajo.
    en: I’ll come by your house after work.
    bg: Ще мина през вас след работа.
    de: Ich komme nach der Arbeit bei dir vorbei.
    fr: Je passerai chez toi après le travail.
    it: Passerò da te dopo il lavoro.
    pt: Vou passar na sua casa depois do trabalho.
    ru: Я зайду к тебе после работы.
  - form: presentProgressive ellos
    es: Los ciclistas _están pasando_ ahora por el puente.
    en: The cyclists are crossing the bridge now.
    bg: Колоездачите сега минават по моста.
    de: Die Radfahrer fahren gerade über die Brücke.
    fr: Les cyclistes sont en train de passer sur le pont.
    it: I ciclisti stanno passando adesso sul ponte.
    pt: Os ciclistas estão passando pela ponte agora.
    ru: Велосипедисты сейчас проезжают по мосту.
  - form: presentSubjunctive vosotros
    es: ¡Que _paséis_ un buen fin de semana!
    en: Have a good weekend, all of you!
    bg: Да прекарате хубав уикенд!
    de: Ich wünsche euch ein schönes Wochenende!
    fr: Passez un bon week-end !
    it: Passate un buon fine settimana!
    pt: Tenham um bom fim de semana!
    ru: Хороших вам выходных!
phrases:
  - es: pasarlo bien
    en: to have a good time
    bg: прекарвам си добре
    de: Spaß haben
    fr: bien s’amuser
    it: divertirsi
    pt: divertir-se
    ru: хорошо проводить время
  - es: no pasa nada
    en: it’s all right, never mind
    bg: няма нищо
    de: das macht nichts
    fr: ce n’est pas grave
    it: non fa niente
    pt: não tem problema
    ru: ничего страшного
