infinitive: disparar
rank: 246
publishedAt: 2026-12-14
image: [water-pistol mirrored, bullseye]
english: [shoot, shoots, shot, shot, shooting]
meanings:
  en: [to shoot, to fire]
  bg: [стрелям]
  de: [schießen, abfeuern]
  fr: [tirer (avec une arme)]
  it: [sparare, tirare (in porta)]
  pt: [disparar, atirar]
  ru: [стрелять]
reflexive: dispararse
synonyms: [tirar]
examples:
  - form: present tu
    es: Primero apuntas bien y luego _disparas_.
    en: First you take careful aim and then you shoot.
    bg: Първо се прицелваш добре и после стреляш.
    de: Zuerst zielst du genau und dann schießt du.
    fr: D’abord tu vises bien, et ensuite tu tires.
    it: Prima prendi bene la mira e poi spari.
    pt: Primeiro você mira bem e depois atira.
    ru: Сначала ты хорошо целишься, а потом стреляешь.
  - form: preterite el
    es: El delantero _disparó_ desde fuera del área.
    en: The striker shot from outside the box.
    bg: Нападателят стреля отдалеч, извън наказателното поле.
    de: Der Stürmer schoss von außerhalb des Strafraums.
    fr: L’attaquant a tiré de l’extérieur de la surface.
    it: L’attaccante ha tirato da fuori area.
    pt: O atacante chutou de fora da área.
    ru: Нападающий пробил из-за пределов штрафной.
  - form: imperfect ellos
    es: Los arqueros _disparaban_ flechas desde la muralla.
    en: The archers were shooting arrows from the city wall.
    bg: Стрелците пускаха стрели от крепостната стена.
    de: Die Bogenschützen schossen Pfeile von der Stadtmauer.
    fr: Les archers tiraient des flèches depuis les remparts.
    it: Gli arcieri scoccavano frecce dalle mura.
    pt: Os arqueiros disparavam flechas da muralha.
    ru: Лучники пускали стрелы с крепостной стены.
phrases:
  - es: disparar al aire
    en: to fire into the air
    bg: стрелям във въздуха
    de: in die Luft schießen
    fr: tirer en l’air
    it: sparare in aria
    pt: atirar para o alto
    ru: стрелять в воздух
