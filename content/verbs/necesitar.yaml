infinitive: necesitar
rank: 40
publishedAt: 2026-12-14
image: [pleading-face, electric-plug]
english: [need, needs, needed, needed, needing]
meanings:
  en: [to need]
  bg: [нуждая се, имам нужда]
  de: [brauchen, benötigen]
  fr: [avoir besoin de]
  it: [avere bisogno di]
  pt: [precisar, necessitar]
  ru: [нуждаться]
synonyms: [precisar, requerir]
examples:
  - form: present yo
    es: _Necesito_ un cargador para el móvil.
    en: I need a charger for my phone.
    bg: Трябва ми зарядно за телефона.
    de: Ich brauche ein Ladegerät fürs Handy.
    fr: J’ai besoin d’un chargeur pour mon portable.
    it: Ho bisogno di un caricatore per il cellulare.
    pt: Preciso de um carregador para o celular.
    ru: Мне нужна зарядка для телефона.
  - form: preterite ellos
    es: Los bomberos _necesitaron_ horas para apagar el fuego.
    en: The firefighters needed hours to put out the fire.
    bg: На пожарникарите им трябваха часове, за да угасят огъня.
    de: Die Feuerwehrleute brauchten Stunden, um das Feuer zu löschen.
    fr: Il a fallu des heures aux pompiers pour éteindre le feu.
    it: I pompieri hanno avuto bisogno di ore per spegnere l’incendio.
    pt: Os bombeiros precisaram de horas para apagar o fogo.
    ru: Пожарным понадобилось несколько часов, чтобы потушить огонь.
  - form: imperfect nosotros
    es: Esto es justo lo que _necesitábamos_.
    en: This is just what we needed.
    bg: Точно от това имахме нужда.
    de: Das ist genau das, was wir brauchten.
    fr: C’est exactement ce dont nous avions besoin.
    it: È proprio quello di cui avevamo bisogno.
    pt: Era exatamente disso que precisávamos.
    ru: Это как раз то, что нам было нужно.
  - form: future vosotros
    es: Para esa ruta _necesitaréis_ unas buenas botas.
    en: You will all need good boots for that route.
    bg: За този маршрут ще ви трябват добри обувки.
    de: Für diese Tour werdet ihr gute Stiefel brauchen.
    fr: Pour cette randonnée, vous aurez besoin de bonnes chaussures.
    it: Per quel percorso avrete bisogno di buoni scarponi.
    pt: Para essa trilha vocês vão precisar de boas botas.
    ru: Для этого маршрута вам понадобятся хорошие ботинки.
  - form: presentProgressive el
    es: El paciente _está necesitando_ cada vez menos oxígeno.
    en: The patient needs less and less oxygen.
    bg: Пациентът се нуждае от все по-малко кислород.
    de: Der Patient braucht immer weniger Sauerstoff.
    fr: Le patient a de moins en moins besoin d’oxygène.
    it: Il paziente ha sempre meno bisogno di ossigeno.
    pt: O paciente está precisando de cada vez menos oxigênio.
    ru: Пациенту требуется всё меньше кислорода.
  - form: presentSubjunctive tu
    es: Coge todo lo que _necesites_.
    en: Take whatever you need.
    bg: Вземи всичко, което ти трябва.
    de: Nimm alles, was du brauchst.
    fr: Prends tout ce dont tu as besoin.
    it: Prendi tutto quello che ti serve.
    pt: Pegue tudo o que você precisar.
    ru: Бери всё, что тебе нужно.
phrases:
  - es: necesitar ayuda
    en: to need help
    bg: имам нужда от помощ
    de: Hilfe brauchen
    fr: avoir besoin d’aide
    it: avere bisogno di aiuto
    pt: precisar de ajuda
    ru: нуждаться в помощи
  - es: necesitar un respiro
    en: to need a breather
    bg: имам нужда от глътка въздух
    de: eine Verschnaufpause brauchen
    fr: avoir besoin de souffler
    it: avere bisogno di una pausa
    pt: precisar de uma pausa
    ru: нуждаться в передышке
