infinitive: gustar
rank: 58
publishedAt: 2026-12-14
image: [thumbs-up, ice-cream]
english: [be pleasing, is pleasing, was pleasing, been pleasing, pleasing]
kind: gustar
note:
  en: The thing liked is the subject, so the verb agrees with it (me gusta el mar, me gustan los gatos). The person who likes it is shown by me, te, le, nos, os or les.
  bg: Подлогът е това, което се харесва, и глаголът се съгласува с него (me gusta el mar, me gustan los gatos). На кого му харесва, показват me, te, le, nos, os или les.
  de: Wie bei „gefallen“ ist das, was man mag, das Subjekt (me gusta el mar, me gustan los gatos). Die Person steht im Dativ, also me, te, le, nos, os oder les.
  fr: Comme avec « plaire », ce que l’on aime est le sujet (me gusta el mar, me gustan los gatos). La personne est indiquée par me, te, le, nos, os ou les.
  it: Come con «piacere», il soggetto è ciò che piace (me gusta el mar, me gustan los gatos). La persona si indica con me, te, le, nos, os o les.
  pt: Como em “agradar”, o sujeito é aquilo de que se gosta (me gusta el mar, me gustan los gatos). Quem gosta é indicado por me, te, le, nos, os ou les.
  ru: Как и у глагола «нравиться», подлежащее — то, что нравится (me gusta el mar, me gustan los gatos). Кому нравится, показывают me, te, le, nos, os или les.
meanings:
  en: [to please, to like (me gusta)]
  bg: [харесвам се, нравя се]
  de: [gefallen, schmecken, mögen (me gusta)]
  fr: [plaire, aimer (me gusta)]
  it: [piacere]
  pt: [agradar, gostar de (me gusta)]
  ru: [нравиться]
synonyms: [agradar, encantar]
antonyms: [disgustar, desagradar]
examples:
  - form: present el
    es: Me _gusta_ el olor a pan recién hecho.
    en: I like the smell of freshly baked bread.
    bg: Харесва ми миризмата на прясно изпечен хляб.
    de: Ich mag den Duft von frisch gebackenem Brot.
    fr: J’aime l’odeur du pain frais.
    it: Mi piace il profumo del pane appena sfornato.
    pt: Gosto do cheiro de pão fresquinho.
    ru: Мне нравится запах свежего хлеба.
  - form: preterite ellos
    es: Nos _gustaron_ mucho las playas de Cádiz.
    en: We really liked the beaches in Cádiz.
    bg: Много ни харесаха плажовете на Кадис.
    de: Die Strände von Cádiz haben uns sehr gefallen.
    fr: Les plages de Cadix nous ont beaucoup plu.
    it: Ci sono piaciute molto le spiagge di Cadice.
    pt: Gostamos muito das praias de Cádis.
    ru: Нам очень понравились пляжи Кадиса.
  - form: imperfect tu
    es: En la universidad ya me _gustabas_.
    en: I already fancied you at university.
    bg: Ти ми харесваше още в университета.
    de: Du hast mir schon an der Uni gefallen.
    fr: À la fac, tu me plaisais déjà.
    it: All’università mi piacevi già.
    pt: Na faculdade eu já gostava de você.
    ru: Ты нравилась мне ещё в университете.
  - form: future ellos
    es: Seguro que a tu madre le _gustarán_ las flores.
    en: Your mother is sure to like the flowers.
    bg: Цветята със сигурност ще харесат на майка ти.
    de: Die Blumen werden deiner Mutter bestimmt gefallen.
    fr: Les fleurs plairont sûrement à ta mère.
    it: A tua madre piaceranno di sicuro i fiori.
    pt: Com certeza sua mãe vai gostar das flores.
    ru: Цветы наверняка понравятся твоей маме.
  - form: presentProgressive el
    es: ¿Te _está gustando_ la serie?
    en: Are you enjoying the series?
    bg: Харесва ли ти сериалът досега?
    de: Gefällt dir die Serie bisher?
    fr: La série te plaît, pour l’instant ?
    it: Ti sta piacendo la serie?
    pt: Você está gostando da série?
    ru: Ну как, тебе нравится сериал?
  - form: presentSubjunctive ellos
    es: Espero que os _gusten_ las lentejas.
    en: I hope you all like lentils.
    bg: Надявам се, че обичате леща.
    de: Ich hoffe, ihr mögt Linsen.
    fr: J’espère que vous aimez les lentilles.
    it: Spero che vi piacciano le lenticchie.
    pt: Espero que vocês gostem de lentilha.
    ru: Надеюсь, вы любите чечевицу.
phrases:
  - es: me gustaría
    en: I would like
    bg: бих искал
    de: ich würde gern
    fr: j’aimerais
    it: mi piacerebbe
    pt: eu gostaria
    ru: мне хотелось бы
  - es: te guste o no
    en: like it or not
    bg: искаш или не
    de: ob es dir gefällt oder nicht
    fr: que ça te plaise ou non
    it: che ti piaccia o no
    pt: goste você ou não
    ru: нравится тебе это или нет
