infinitive: ser
rank: 1
publishedAt: 2026-12-14
image: [woman-health-worker, identification-card]
english: [be, is, was, been, being]
note:
  en: Ser says who or what someone or something is, where they are from and what time it is. For states and for the location of people and things, use estar.
  bg: Ser казва кой или какъв е някой, откъде е и колко е часът. За състояния и за местоположението на хора и предмети се използва estar.
  de: Ser sagt, wer oder was jemand ist, woher er kommt und wie spät es ist. Für Zustände und den Ort von Personen und Dingen steht estar.
  fr: Ser exprime l’identité, les caractéristiques, l’origine et l’heure. Pour un état ou pour situer une personne ou une chose, on emploie estar.
  it: Ser esprime identità, caratteristiche, origine e ora. Per gli stati e per la posizione di persone e cose si usa estar.
  pt: Ser expressa identidade, características, origem e horas. Para estados e para a localização de pessoas e coisas, usa-se estar.
  ru: Ser указывает, кто или что это, какое оно, откуда и который час. Для состояний и местонахождения людей и предметов используется estar.
meanings:
  en: [to be]
  bg: [съм]
  de: [sein]
  fr: [être]
  it: [essere]
  pt: [ser]
  ru: [быть, являться]
examples:
  - form: present yo
    es: _Soy_ enfermera en un hospital de Sevilla.
    en: I am a nurse at a hospital in Seville.
    bg: Медицинска сестра съм в една болница в Севиля.
    de: Ich bin Krankenschwester in einem Krankenhaus in Sevilla.
    fr: Je suis infirmière dans un hôpital de Séville.
    it: Sono infermiera in un ospedale di Siviglia.
    pt: Sou enfermeira em um hospital de Sevilha.
    ru: Я медсестра в одной из больниц Севильи.
  - form: preterite el
    es: La boda _fue_ preciosa, a pesar del frío.
    en: The wedding was beautiful, despite the cold.
    bg: Сватбата беше прекрасна въпреки студа.
    de: Die Hochzeit war trotz der Kälte wunderschön.
    fr: Le mariage a été magnifique, malgré le froid.
    it: Il matrimonio è stato bellissimo, nonostante il freddo.
    pt: O casamento foi lindo, apesar do frio.
    ru: Свадьба была чудесной, несмотря на холод.
  - form: imperfect nosotros
    es: En el colegio _éramos_ inseparables.
    en: We were inseparable at school.
    bg: В училище бяхме неразделни.
    de: In der Schule waren wir unzertrennlich.
    fr: À l’école, nous étions inséparables.
    it: A scuola eravamo inseparabili.
    pt: Na escola, éramos inseparáveis.
    ru: В школе мы были неразлучны.
  - form: future ellos
    es: Ana y Luis _serán_ padres en marzo.
    en: Ana and Luis will become parents in March.
    bg: Ана и Луис ще станат родители през март.
    de: Ana und Luis werden im März Eltern.
    fr: Ana et Luis seront parents en mars.
    it: Ana e Luis diventeranno genitori a marzo.
    pt: Ana e Luis serão pais em março.
    ru: Ана и Луис станут родителями в марте.
  - form: presentProgressive tu
    es: _Estás siendo_ muy injusto con tu hermano.
    en: You are being very unfair to your brother.
    bg: В момента си много несправедлив към брат си.
    de: Du bist gerade sehr ungerecht zu deinem Bruder.
    fr: Là, tu es très injuste avec ton frère.
    it: Ti stai comportando in modo molto ingiusto con tuo fratello.
    pt: Você está sendo muito injusto com seu irmão.
    ru: Ты сейчас очень несправедлив к брату.
  - form: presentSubjunctive vosotros
    es: Solo os pido que _seáis_ puntuales.
    en: All I ask is that you all be on time.
    bg: Моля ви само да бъдете точни.
    de: Ich bitte euch nur, pünktlich zu sein.
    fr: Je vous demande seulement d’être à l’heure.
    it: Vi chiedo solo di essere puntuali.
    pt: Só peço que vocês sejam pontuais.
    ru: Я прошу вас только не опаздывать.
phrases:
  - es: ser pan comido
    en: to be a piece of cake
    bg: фасулска работа е
    de: ein Kinderspiel sein
    fr: être un jeu d’enfant
    it: essere un gioco da ragazzi
    pt: ser moleza
    ru: быть проще простого
  - es: o sea
    en: that is, I mean
    bg: тоест
    de: das heißt, also
    fr: c’est-à-dire
    it: cioè
    pt: ou seja
    ru: то есть
